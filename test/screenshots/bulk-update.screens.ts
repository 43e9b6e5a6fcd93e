import { signIn } from '@/test/e2e/fixtures';
import { getTextbox, pressButton, selectOption } from '@/test/e2e/form-actions';

import { expect, openFromMore, test } from './fixtures';

test('bulk update', async ({ page, context, organisation, capture }, { project }) => {
  const { api } = organisation.admin;
  const path = { id: (await organisation.getColumnType()).id };
  await api.post('/asset-types/{id}/fields', { path, body: { label: 'Owner', kind: 'text' } });
  const treeType = await api.post('/asset-types', { body: { name: 'Tree', icon: 'tree' } });
  await organisation.addAsset({ reference: 'T-014', type_id: treeType.id });
  const owners = [
    'Parish',
    'Parish',
    'Parish',
    null,
    null,
    'Council',
    'Northern Estates Housing Association',
  ];
  const [firstColumn] = await Promise.all(
    Array.from({ length: 28 }, (_, index) =>
      organisation.addAsset({
        reference: `C-${101 + index}`,
        custom: { owner: owners[index % owners.length] },
      }),
    ),
  );
  await signIn(page, organisation.admin);

  await context.setOffline(true);
  await openFromMore(page, 'Bulk update');
  await expect(page.getByText('It will open as soon as you are back online.')).toBeVisible();
  await capture('bulk-update-needs-connection');
  await context.setOffline(false);

  await pressButton(page, 'Preview changes');
  await expect(page.getByText('Choose the field to change.')).toBeVisible();
  await capture('bulk-update-validation');

  await getTextbox(page, 'Street').fill('Low Road');
  await selectOption(page, 'Field', 'Owner');
  await getTextbox(page, 'New value').fill('Council');
  await capture('bulk-update-form');

  await pressButton(page, 'Preview changes');
  await expect(page.getByText('No assets match')).toBeVisible();
  await capture('bulk-update-no-match');

  await pressButton(page, 'Change the update');
  await getTextbox(page, 'Street').fill('High Street');
  await pressButton(page, 'Preview changes');
  await expect(page.getByText('24 assets will change')).toBeVisible();
  await capture('bulk-update-preview');

  await pressButton(page, 'Confirm and update 24 assets');
  await expect(page.getByText('24 assets updated')).toBeVisible();
  await capture('bulk-update-result');

  await pressButton(page, 'Update another field');
  if (project.name.startsWith('phone')) {
    await page.getByRole('radio', { name: 'Recent updates' }).click();
  }
  await expect(page.getByText('23 hours left')).toBeVisible();
  await capture('bulk-update-batches');

  await api.patch('/assets/{id}', { path: { id: firstColumn.id }, body: { street: 'Low Road' } });
  await pressButton(page, 'Undo Owner set to Council');
  await pressButton(page, 'Undo update');
  await expect(page.getByText('This cannot be undone')).toBeVisible();
  await capture('bulk-update-undo-refused');
});
