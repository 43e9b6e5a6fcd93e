import { act, screen, waitFor } from '@testing-library/react-native';

import { addField } from '@/dev/in-memory-api/fields';
import { addAssetType } from '@/dev/in-memory-api/state';
import { enterText, pressButton, pressControl } from '@/test/formActions';
import { listMarkerReferences, tapMap } from '@/test/map/mapActions';
import { createTestDevice, renderApp } from '@/test/renderApp';

let device;
let column;

beforeEach(async () => {
  device = createTestDevice();
  // Far from the default centre, so the map does not cache it.
  column = await device.addAsset({
    reference: 'C-017',
    lat: 52,
    components: [{ kind: 'Lantern', wattage_w: 70 }],
  });
});

const openNewAsset = () => renderApp({ device, role: 'operative', path: '/asset/new' });
const openEditAsset = (role = 'operative') => renderApp({ device, role, path: `/asset/edit/${column.id}` });
const findStoredAsset = (reference) =>
  [...device.state.assets.values()].find((asset) => asset.reference === reference);

async function takeGpsFix() {
  await pressButton('Use GPS');
  await screen.findByText(/^From GPS/);
}

test('a new asset takes the next reference and the position of a map tap', async () => {
  await openNewAsset();
  await pressButton('Pick on map');
  await tapMap({ lat: 51.54, lng: -0.143 });
  await pressButton('Use this position');

  await pressButton('Save');

  await waitFor(() => expect(findStoredAsset('C-018')).toMatchObject({ lat: 51.54, lng: -0.143 }));
});

test('choosing another type suggests the next reference of that type', async () => {
  await device.addAsset({ reference: 'T-9', type_id: addAssetType(device.state, { name: 'Tree' }).id });
  await openNewAsset();

  await pressControl('checkbox', 'Tree');

  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('T-10');
});

test('choosing another type keeps a typed reference', async () => {
  addAssetType(device.state, { name: 'Tree' });
  await openNewAsset();
  await enterText('Reference', 'OAK-1');

  await pressControl('checkbox', 'Tree');

  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('OAK-1');
});

test('the street of a neighbouring asset is offered once there is a position', async () => {
  await device.addAsset({ reference: 'C-001', street: 'Parkway' });
  await openNewAsset();
  await waitFor(() => expect(listMarkerReferences()).toContain('C-001'));
  await takeGpsFix();

  await pressButton('Parkway');

  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Parkway');
});

test('a feeder pillar is offered with its distance from the asset', async () => {
  const type_id = addAssetType(device.state, { name: 'Pillar', is_feeder_pillar: true }).id;
  await device.addAsset({ reference: 'FP-1', type_id, lat: 52.001 });
  await openEditAsset();

  await pressButton(/^Circuit:/);

  expect(await screen.findByText('110 m')).toBeOnTheScreen();
});

test('saving names the position and the required fields that are missing', async () => {
  addField(device.state, column.type_id, { label: 'Height', kind: 'number', required: true });
  await openNewAsset();

  await pressButton('Save');

  expect(await screen.findByText('Not saved yet. Check: Position, Height.')).toBeOnTheScreen();
});

test('a reference that the server already has is refused beside its field', async () => {
  await openNewAsset();
  await takeGpsFix();
  await enterText('Reference', 'c-017');

  await pressButton('Save');

  expect(
    await screen.findByText('Another asset on High Street already has this reference.'),
  ).toBeOnTheScreen();
});

test('a denied location permission offers the system settings', async () => {
  device.dependencies.location.requestPermission.mockResolvedValue('blocked');
  await openNewAsset();

  await pressButton('Use GPS');
  await pressButton('Open Settings');

  expect(device.dependencies.openSettings).toHaveBeenCalledTimes(1);
});

test('an inaccurate GPS fix shows a warning', async () => {
  device.dependencies.location.getCurrentFix.mockResolvedValue({
    lat: 51.54,
    lng: -0.14,
    accuracyMetres: 48,
  });
  await openNewAsset();

  await takeGpsFix();

  expect(screen.getByText(/This GPS fix is rough/)).toBeOnTheScreen();
});

test('assets added offline with "Save and add another" each arrive with their own component', async () => {
  await openNewAsset();
  await device.setOnline(false);
  await pressButton('Add component');
  await pressButton('Lantern · 70 W');
  await pressButton('Save component');
  await takeGpsFix();
  await pressButton('Save and add another');
  await screen.findByText('Not placed yet');
  await takeGpsFix();
  await pressButton('Save');
  await screen.findByText('C-019 saved on this device. It will sync later.');

  await device.setOnline(true);

  await waitFor(() => expect(findStoredAsset('C-019')?.components).toMatchObject([{ wattage_w: 70 }]));
  expect(findStoredAsset('C-018').components[0].id).not.toBe(findStoredAsset('C-019').components[0].id);
});

test('a save that the device cannot store keeps the form', async () => {
  await openNewAsset();
  await takeGpsFix();
  jest.spyOn(device.dependencies.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save');

  expect(await screen.findByText(/could not be saved on the device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('C-018');
});

test('leaving with unsaved input asks first', async () => {
  await openNewAsset();
  await enterText('Street', 'Low Road');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("an edit keeps another user's change to a different field", async () => {
  await openEditAsset();
  await enterText('Location', 'Outside 41');
  await act(() =>
    device.getApi('admin').patch('/assets/{id}', { path: { id: column.id }, body: { street: 'Low Road' } }),
  );

  await pressButton('Save');

  await waitFor(() =>
    expect(findStoredAsset('C-017')).toMatchObject({
      street: 'Low Road',
      location_description: 'Outside 41',
    }),
  );
});

test('a required field that was added later shows as missing', async () => {
  addField(device.state, column.type_id, { label: 'Height', kind: 'number', required: true });

  await openEditAsset();

  expect(await screen.findByText('Missing. Fill this in before you save.')).toBeOnTheScreen();
});

test('replacing a component keeps the old one as removed', async () => {
  await openEditAsset();
  await pressButton(/^Lantern · 70 W/);
  await pressControl('radio', 'Replace it');
  await enterText('Wattage', '40');
  await pressButton('Save component');

  await pressButton('Save');

  await waitFor(() =>
    expect(findStoredAsset('C-017').components).toMatchObject([
      { wattage_w: 40 },
      { wattage_w: 70, removed_on: expect.any(String) },
    ]),
  );
});

test('an operative is not offered Delete', async () => {
  await openEditAsset();

  await screen.findByText('Edit C-017');
  expect(screen.queryByText('Delete asset')).toBeNull();
});

test('an admin deletes an asset after confirming', async () => {
  await openEditAsset('admin');

  await pressButton('Delete asset');
  await pressButton('Delete');

  expect(await screen.findByText('C-017 deleted')).toBeOnTheScreen();
  expect(findStoredAsset('C-017').status).toBe('removed');
});

test('deleting an asset with an open ticket is refused and names the ticket', async () => {
  await device.getApi('admin').post('/tickets', { body: { asset_ids: [column.id], grouping: 'grouped' } });
  await openEditAsset('admin');

  await pressButton('Delete asset');
  await pressButton('Delete');

  expect(await screen.findByText(/Complete or cancel T-1 first/)).toBeOnTheScreen();
});
