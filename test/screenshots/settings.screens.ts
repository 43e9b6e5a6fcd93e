import { pressButton } from '@/test/e2e/form-actions';
import { waitForMap } from '@/test/e2e/map-driver';

import { expect, openFromMore, signInToDemo, test, waitForTabletMap } from './fixtures';

test('settings', async ({ page, capture }, { project }) => {
  async function switchSection(title: string) {
    if (project.name.startsWith('phone')) {
      await pressButton(page, 'Back');
    }
    await pressButton(page, new RegExp(`^${title}`));
  }

  await signInToDemo(page, 'admin');
  await openFromMore(page, 'Settings');
  await expect(page.getByText('The built-in map')).toBeVisible();
  await waitForTabletMap(page);
  await capture('settings');

  await pressButton(page, /^Organisation/);
  await waitForMap(page);
  await capture('settings-organisation');
  await pressButton(page, 'Edit');
  await expect(page.getByText('Edit organisation')).toBeVisible();
  await capture('settings-organisation-form');
  await pressButton(page, 'Back');

  await switchSection('Asset types');
  await capture('settings-asset-types');
  await pressButton(page, 'Add type');
  await pressButton(page, 'Save type');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await capture('settings-asset-type-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Column/);
  await capture('settings-fields');
  await pressButton(page, /^Material/);
  await capture('settings-field-form');
  await pressButton(page, 'Delete field');
  await pressButton(page, 'Delete');
  await expect(page.getByText('You can hide it instead')).toBeVisible();
  await capture('settings-field-delete-refused');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await switchSection('Fault codes');
  await capture('settings-fault-codes');
  await pressButton(page, /^Lamp out/);
  await capture('settings-fault-code-form');
  await pressButton(page, 'Cancel');

  await switchSection('Users');
  await expect(page.getByText('clerk@lampwright.test')).toBeVisible();
  await capture('settings-users');
  await pressButton(page, /^Priya Nair/);
  await capture('settings-user-form');
});

test('account', async ({ page, capture }) => {
  await signInToDemo(page, 'operative');
  await openFromMore(page, 'Account');
  await expect(page.getByText('Colour scheme')).toBeVisible();
  await capture('account');

  await pressButton(page, 'Change password');
  await pressButton(page, 'Save password');
  await expect(page.getByText('Enter your current password.')).toBeVisible();
  await capture('account-password');
});
