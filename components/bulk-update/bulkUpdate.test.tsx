import { act, screen } from '@testing-library/react-native';

import { addField } from '@/dev/in-memory-api/fields';
import { addAssetType } from '@/dev/in-memory-api/state';
import { enterText, pressButton, pressControl, selectOption } from '@/test/formActions';
import { createTestDevice, openPath, renderApp } from '@/test/renderApp';

/** C-1 and C-2 are on High Street and C-3 is on Low Road. Only C-1 has an owner. */
async function createDeviceWithColumns() {
  const device = createTestDevice();
  addField(device.state, addAssetType(device.state, { name: 'Column' }).id, { label: 'Owner', kind: 'text' });
  await device.addAsset({ reference: 'C-1', custom: { owner: 'Parish' } });
  await device.addAsset({ reference: 'C-2', components: [{ kind: 'Lantern', wattage_w: 70 }] });
  await device.addAsset({ reference: 'C-3', street: 'Low Road' });
  return device;
}

async function openBulkUpdate(device) {
  return renderApp({
    device: device ?? (await createDeviceWithColumns()),
    role: 'supervisor',
    path: '/bulk-update',
  });
}

async function previewUpdate(fieldLabel, newValue) {
  await selectOption('Field', fieldLabel);
  await enterText('New value', newValue);
  await pressButton('Preview changes');
}

async function applyOwnerUpdateElsewhere(device) {
  const api = device.getApi('admin');
  const body = { filter: {}, field_key: 'owner', new_value: 'Council' };
  const { preview_token } = await api.post('/bulk/preview', { body });
  await api.post('/bulk/apply', { body: { ...body, preview_token } });
}

function editFirstAssetElsewhere(device, body) {
  const [id] = device.state.assets.keys();
  return device.getApi('operative').patch('/assets/{id}', { path: { id }, body });
}

function listOwners(device) {
  return [...device.state.assets.values()].map((asset) => asset.custom.owner);
}

test('the preview shows each value before and after, and changes nothing', async () => {
  const device = await openBulkUpdate();

  await previewUpdate('Owner', 'Council');

  expect(await screen.findByText('3 assets will change')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 assets. Before: Not set. After: Council.')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 asset. Before: Parish. After: Council.')).toBeOnTheScreen();
  expect(listOwners(device)).toEqual(['Parish', undefined, undefined]);
});

test('confirming updates only the assets that match the filter', async () => {
  const device = await openBulkUpdate();
  await enterText('Street', 'high street');
  await selectOption('Only where', 'Owner');
  await previewUpdate('Owner', 'Council');

  await pressButton('Confirm and update 1 asset');

  expect(await screen.findByText('1 asset updated')).toBeOnTheScreen();
  expect(listOwners(device)).toEqual(['Parish', 'Council', undefined]);
});

test('part of a street name offers the whole name', async () => {
  await openBulkUpdate();
  await enterText('Street', 'low');

  await pressButton('Low Road');

  expect(screen.getByDisplayValue('Low Road')).toBeOnTheScreen();
});

test('an empty value is refused rather than clearing the field', async () => {
  await openBulkUpdate();

  await previewUpdate('Owner', ' ');

  expect(await screen.findByText('Enter the new value.')).toBeOnTheScreen();
});

test('"Clear the value" empties the field', async () => {
  const device = await openBulkUpdate();
  await selectOption('Field', 'Owner');
  await pressControl('radio', 'Clear the value');
  await pressButton('Preview changes');

  await pressButton('Confirm and update 1 asset');

  await screen.findByText('1 asset updated');
  expect(listOwners(device)).toEqual([undefined, undefined, undefined]);
});

test('the preview names the assets that have no lantern', async () => {
  await openBulkUpdate();

  await previewUpdate('Lantern wattage', '40');

  expect(await screen.findByText('This change does not apply to C-1, C-3.')).toBeOnTheScreen();
});

test('a wattage is previewed with its unit', async () => {
  await openBulkUpdate();

  await previewUpdate('Lantern wattage', '40');

  expect(await screen.findByLabelText('1 asset. Before: 70 W. After: 40 W.')).toBeOnTheScreen();
});

test('a circuit is chosen and previewed by the reference of its pillar', async () => {
  const device = await createDeviceWithColumns();
  await device.addAsset({
    reference: 'FP-1',
    type_id: addAssetType(device.state, { name: 'Pillar', is_feeder_pillar: true }).id,
  });
  await openBulkUpdate(device);
  await selectOption('Field', 'Circuit');
  await pressButton(/^New value:/);
  await pressButton(/^FP-1/);

  await pressButton('Preview changes');

  expect(await screen.findByLabelText('3 assets. Before: Not set. After: FP-1.')).toBeOnTheScreen();
});

test('an asset that changes after the preview leads to a new preview', async () => {
  const device = await openBulkUpdate();
  await previewUpdate('Owner', 'Council');
  await screen.findByText('3 assets will change');
  await act(() => editFirstAssetElsewhere(device, { custom: { owner: 'Council' } }));

  await pressButton('Confirm and update 3 assets');

  expect(await screen.findByText('2 assets will change')).toBeOnTheScreen();
  expect(screen.getByText(/changed after the preview/)).toBeOnTheScreen();
});

test('a recent update can be undone from the list', async () => {
  const device = await createDeviceWithColumns();
  await applyOwnerUpdateElsewhere(device);
  await openBulkUpdate(device);
  await pressControl('radio', 'Recent updates');
  expect(await screen.findByText('23 hours left')).toBeOnTheScreen();

  await pressButton('Undo Owner set to Council');
  await pressButton('Undo update');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(listOwners(device)).toEqual(['Parish', undefined, undefined]);
});

test('a refused undo names the asset that changed', async () => {
  const device = await createDeviceWithColumns();
  await applyOwnerUpdateElsewhere(device);
  await editFirstAssetElsewhere(device, { street: 'Edited Road' });
  await openBulkUpdate(device);
  await pressControl('radio', 'Recent updates');

  await pressButton('Undo Owner set to Council');
  await pressButton('Undo update');

  expect(
    await screen.findByText('This cannot be undone, because 1 asset has changed since: C-1.'),
  ).toBeOnTheScreen();
});

test('an update older than 24 hours offers no undo', async () => {
  const device = await createDeviceWithColumns();
  await applyOwnerUpdateElsewhere(device);
  device.state.bulkBatches[0].batch.undo_expires_at = '2020-01-01T00:00:00Z';
  await openBulkUpdate(device);

  await pressControl('radio', 'Recent updates');

  await screen.findByText('Owner set to Council');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('bulk update says that it needs a connection', async () => {
  const device = await renderApp({ role: 'supervisor' });
  await device.setOnline(false);

  await openPath('/bulk-update');

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
