import { test as baseTest, expect, type Page } from '@playwright/test';

import { getDatabaseUrl } from '@/dev/runner/server';
import { createTestOrganisation, type TestOrganisation } from '@/test/server/test-organisation';

export { expect };

export function getApiBaseUrl(): string {
  return process.env.API_BASE_URL!;
}

export const test = baseTest.extend<{ organisation: TestOrganisation }>({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  organisation: async ({}, provide) =>
    provide(await createTestOrganisation({ baseUrl: getApiBaseUrl(), databaseUrl: getDatabaseUrl() })),

  async page({ page }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app and signs in, which leads to the map. */
export async function signIn(page: Page, credentials: { email: string; password: string }) {
  await page.goto('/sign-in');
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Opens Guarantee claims, Bulk update, Import, Settings, Account or Sync, at any screen size. */
export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
