import { test as baseTest, expect, type Page } from '@playwright/test';

import { getDatabaseUrl } from '@/dev/runner/server';
import { createMemoryKeyValueStore } from '@/test/memoryStores';
import { createTestOrganisation, type TestOrganisation } from '@/test/server/test-organisation';
import { storeSession } from '@/test/storeSession';
import type { Session } from '@/types/api';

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

/** Opens path on a device that holds only session. Unlike signIn, it does not load the map, which is slow. */
export async function openSignedIn(page: Page, session: Session, path: string) {
  const store = createMemoryKeyValueStore();
  await storeSession({ keyValueStore: store, secureStore: store }, getApiBaseUrl(), session);
  const localStorage = [...store.values].map(([name, value]) => ({ name, value }));
  // An app that is still running would write to the new storage.
  await page.goto('about:blank');
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: process.env.PREVIEW_URL!, localStorage }] });
  await page.goto(path);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Opens Guarantee claims, Bulk update, Import, Settings, Account or Sync, at any screen size. */
export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
