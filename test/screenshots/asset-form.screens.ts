import { getTextbox, pressButton } from '@/test/e2e/form-actions';
import { waitForMap } from '@/test/e2e/map-driver';

import { createDemoApi, expect, signInToDemo, test, waitForTabletMap } from './fixtures';

test('new asset', async ({ page, capture }, { project }) => {
  await signInToDemo(page, 'operative');
  await pressButton(page, 'Add asset');
  await pressButton(page, 'Save');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await waitForTabletMap(page);
  await capture('asset-form-validation');

  await pressButton(page, 'Use GPS');
  await expect(page.getByText('From GPS')).toBeVisible();
  await getTextbox(page, 'Street').fill('Kaivokatu');
  await waitForMap(page);
  await capture('asset-form-new');

  if (project.name.startsWith('phone')) {
    await pressButton(page, 'Pick on map');
    await waitForMap(page);
    await capture('asset-form-position-picker');
    await page.keyboard.press('Escape');
  }

  await pressButton(page, /^Circuit:/);
  await expect(page.getByRole('button', { name: /^FP-/ }).first()).toBeVisible();
  await capture('asset-form-circuit');
  await page.getByRole('button', { name: /^FP-/ }).first().click();

  await pressButton(page, 'Add component');
  await page
    .getByRole('button', { name: /lantern ·/i })
    .first()
    .click();
  await capture('asset-form-component');
});

test('edit asset', async ({ page, capture }) => {
  const [ticket] = (await (await createDemoApi('admin')).get('/tickets')).items;
  await signInToDemo(page, 'admin');
  await page.goto(`/asset/edit/${ticket.first_asset.id}`);
  await expect(page.getByText('As recorded')).toBeVisible();
  await waitForMap(page);
  await capture('asset-form-edit');

  await page.getByRole('button', { name: 'Delete asset' }).scrollIntoViewIfNeeded();
  await capture('asset-form-edit-components');

  await pressButton(page, 'Delete asset');
  await capture('asset-form-delete');
  await pressButton(page, 'Cancel');

  await getTextbox(page, 'Street').fill('kaisan');
  await page.getByRole('button', { name: 'Kaisaniemenkatu' }).scrollIntoViewIfNeeded();
  await capture('asset-form-streets');
  await pressButton(page, 'Back');
  await page.getByRole('dialog').waitFor();
  await capture('asset-form-discard');
});

test('first asset', async ({ page, capture }) => {
  await signInToDemo(page, 'empty');
  await page.goto('/asset/new');
  await expect(page.getByText('Start with an asset type')).toBeVisible();
  await capture('asset-form-no-types');
});
