import { TEST_CENTRE } from '@/test/server/test-organisation';

import { expect, openTab, signIn, test } from './fixtures';
import { getTextbox, pressButton, selectOption } from './form-actions';
import { offsetPosition, selectAround } from './map-driver';

test('Owner is set to Council on 50 selected assets, and undo restores the prior values', async ({
  page,
  organisation,
}) => {
  const { api } = organisation.admin;
  await api.post('/asset-types/{id}/fields', {
    path: { id: (await organisation.getColumnType()).id },
    body: { label: 'Owner', kind: 'text' },
  });
  const priorOwners = Array.from({ length: 50 }, (_, index) => (index < 20 ? 'Parish' : undefined));
  const assets = await Promise.all(
    priorOwners.map((owner, index) =>
      organisation.addAsset({
        reference: `C-${index}`,
        custom: { owner },
        ...offsetPosition(TEST_CENTRE, (index % 10) * 6 - 27, Math.floor(index / 10) * 6),
      }),
    ),
  );
  const listOwners = () =>
    Promise.all(assets.map(async ({ id }) => (await api.get('/assets/{id}', { path: { id } })).custom.owner));
  await signIn(page, await organisation.addUser('supervisor'));
  await selectAround(page, assets);
  await pressButton(page, /^Bulk update/);

  await selectOption(page, 'Field', 'Owner');
  await getTextbox(page, 'New value').fill('Council');
  await pressButton(page, 'Preview changes');
  await expect(page.getByText('50 assets will change')).toBeVisible();
  await expect(page.getByLabel('20 assets. Before: Parish. After: Council.')).toBeVisible();

  await pressButton(page, 'Confirm and update 50 assets');
  await expect(page.getByText('50 assets updated')).toBeVisible();
  expect(await listOwners()).toEqual(Array(50).fill('Council'));

  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo update');
  await expect(page.getByText('Update undone')).toBeVisible();
  expect(await listOwners()).toEqual(priorOwners);

  await pressButton(page, 'Done');
  await expect(page.getByRole('heading', { name: '50 assets selected' })).toBeVisible();
});

test('Bulk update is hidden from an operative', async ({ page, organisation }) => {
  const asset = await organisation.addAsset({ reference: 'C-1' });
  await signIn(page, await organisation.addUser('operative'));

  await selectAround(page, [asset], 40);
  await expect(page.getByRole('button', { name: /^Export list/ })).toBeVisible();
  await expect(page.getByText('Bulk update')).toHaveCount(0);

  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: /^Account/ })).toBeVisible();
  await expect(page.getByText('Bulk update')).toHaveCount(0);

  await page.goto('/bulk-update');
  await expect(page.getByText('Your role does not include this')).toBeVisible();
});

test("the server refuses an operative's bulk update", async ({ organisation }) => {
  const asset = await organisation.addAsset({ reference: 'C-1' });
  const operative = await organisation.addUser('operative');
  const body = { asset_ids: [asset.id], field_key: 'street', new_value: 'Low Road', preview_token: '' };

  await expect(operative.api.post('/bulk/apply', { body })).rejects.toMatchObject({ status: 403 });
});
