import { submitSignIn } from '@/test/e2e/fixtures';

import { expect, getDemoCredentials, openTab, signInToDemo, test } from './fixtures';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText('Welcome back')).toBeVisible();
  await capture('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await capture('sign-in-validation');

  await submitSignIn(page, getDemoCredentials('no-access'));
  await expect(page.getByText('Ask your administrator for access')).toBeVisible();
  await capture('sign-in-no-organisation');

  await submitSignIn(page, getDemoCredentials('unknown'));
  await expect(page.getByText('That email and password do not match')).toBeVisible();
  await capture('sign-in-refused');

  // A request that no handler answers stays pending.
  await page.route('**/auth/login', () => {});
  await submitSignIn(page, getDemoCredentials('clerk'));
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await capture('sign-in-submitting');
});

test('more', async ({ page, capture }) => {
  await signInToDemo(page, 'admin');
  await openTab(page, 'More');
  await expect(page.getByText('Bulk update')).toBeVisible();
  await capture('more');
});

test('unavailable routes', async ({ page, capture }) => {
  await signInToDemo(page, 'clerk');
  await page.goto('/claims');
  await expect(page.getByText('Not permitted')).toBeVisible();
  await capture('not-permitted');

  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await capture('not-found');
});
