import { act, screen, waitFor } from '@testing-library/react-native';

import { addField } from '@/dev/in-memory-api/fields';
import { addAssetType } from '@/dev/in-memory-api/state';
import { enterText, pressButton, selectOption, setSwitch } from '@/test/formActions';
import { tapMap } from '@/test/map/mapActions';
import { createTestDevice, renderApp } from '@/test/renderApp';
import { resetWindowWidth, setWindowWidth } from '@/test/windowSize';

/** Opens a type whose field Owner holds a value and whose field Height holds none. */
async function openColumnType(device = createTestDevice()) {
  const columnType = addAssetType(device.state, { name: 'Column' });
  addField(device.state, columnType.id, { label: 'Owner', kind: 'text' });
  addField(device.state, columnType.id, { label: 'Height', kind: 'number' });
  await device.addAsset({ reference: 'C-1', custom: { owner: 'Council' } });
  await renderApp({ device, path: `/settings/asset-type/${columnType.id}` });
  return columnType;
}

test('a supervisor cannot open Settings by its path', async () => {
  await renderApp({ role: 'supervisor', path: '/settings/users' });

  expect(await screen.findByText('Your role does not include this')).toBeOnTheScreen();
});

test('the organisation takes new burning hours and a centre picked on the map', async () => {
  const { state } = await renderApp({ path: '/settings/edit-organisation' });
  await enterText('Burning hours', '3900');
  await pressButton(/^Where the map opens:/);
  await tapMap({ lat: 51.55, lng: -0.15 });
  await pressButton('Use this position');

  await pressButton('Save');

  await screen.findByText('Organisation saved');
  expect(state.organisation).toMatchObject({
    annual_burning_hours: 3900,
    default_centre: { lat: 51.55, lng: -0.15 },
  });
});

describe("a save keeps another admin's change to", () => {
  const patchElsewhere = (device, path, options) => act(() => device.getApi('admin').patch(path, options));

  test('the organisation', async () => {
    const device = await renderApp({ path: '/settings/edit-organisation' });
    await enterText('Burning hours', '3900');
    const body = { default_centre: { lat: 51.5, lng: -0.1 }, energy_price_per_kwh: '0.28' };
    await patchElsewhere(device, '/organisation', { body });

    await pressButton('Save');

    await waitFor(() =>
      expect(device.state.organisation).toMatchObject({ ...body, annual_burning_hours: 3900 }),
    );
  });

  test('an asset type', async () => {
    const device = createTestDevice();
    const columnType = await openColumnType(device);
    await pressButton(/^Edit/);
    await enterText('Name', 'Mast');
    await patchElsewhere(device, '/asset-types/{id}', {
      path: { id: columnType.id },
      body: { icon: 'sign' },
    });

    await pressButton('Save type');

    await waitFor(() => expect(columnType).toMatchObject({ name: 'Mast', icon: 'sign' }));
  });

  test('a field', async () => {
    const device = createTestDevice();
    const [, field] = (await openColumnType(device)).fields;
    await pressButton(/^Height/);
    await setSwitch('Required', true);
    const body = { kind: 'choice', options: ['6 m', '8 m'] };
    await patchElsewhere(device, '/fields/{id}', { path: { id: field.id }, body });

    await pressButton('Save field');

    await waitFor(() => expect(field).toMatchObject({ ...body, required: true }));
  });

  test('a fault code', async () => {
    const device = await renderApp({ path: '/settings/fault-codes' });
    const [faultCode] = device.state.fault_codes;
    await pressButton(/^Lamp out/);
    await enterText('Fault', 'Light out');
    const body = { default_priority: 'p1' };
    await patchElsewhere(device, '/fault-codes/{id}', { path: { id: faultCode.id }, body });

    await pressButton('Save code');

    await waitFor(() => expect(faultCode).toMatchObject({ ...body, label: 'Light out' }));
  });
});

test('a field moves up the order', async () => {
  const columnType = await openColumnType();

  await pressButton('Move Height up');

  await waitFor(() => expect(screen.getByLabelText('Move Height down')).toBeEnabled());
  expect(columnType.fields.map(({ label }) => label)).toEqual(['Height', 'Owner']);
});

test('deleting a field that holds values is refused with the alternative', async () => {
  await openColumnType();
  await pressButton(/^Owner/);

  await pressButton('Delete field');
  await pressButton('Delete');

  expect(await screen.findByText(/You can hide it instead/)).toBeOnTheScreen();
});

test('a field without values is deleted after confirming', async () => {
  await openColumnType();
  await pressButton(/^Height/);

  await pressButton('Delete field');
  await pressButton('Delete');

  await screen.findByText('Field deleted');
  expect(screen.queryByText(/Height/)).toBeNull();
});

test('a field that holds values can be hidden', async () => {
  const columnType = await openColumnType();
  await pressButton(/^Owner/);
  await setSwitch('Hidden', true);

  await pressButton('Save field');

  await waitFor(() => expect(screen.queryByText('Edit field')).toBeNull());
  expect(columnType.fields[0].hidden).toBe(true);
});

test('a new fault code appears in the list', async () => {
  await renderApp({ path: '/settings/fault-codes' });
  await pressButton('Add code');
  await enterText('Fault', 'Leaning column');
  await enterText('Short code', 'LEAN');

  await pressButton('Save code');

  expect(await screen.findByText('LEAN · Due in 3 days')).toBeOnTheScreen();
});

test('a save without a connection says so and keeps the input', async () => {
  const device = await renderApp({ path: '/settings/asset-types' });
  await pressButton('Add type');
  await enterText('Name', 'Tree');
  await device.setOnline(false);

  await pressButton('Save type');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tree');
});

test('a dialog asks before closing and keeps its input on "Keep editing"', async () => {
  await renderApp({ path: '/settings/asset-types' });
  await pressButton('Add type');
  await enterText('Name', 'Tree');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tree');
});

describe('a rotation from two panes to one', () => {
  afterEach(resetWindowWidth);

  async function rotateWithOpenDialog() {
    await renderApp({ path: '/settings' });
    await setWindowWidth(1133);
    await pressButton(/^Asset types/);
    await pressButton('Add type');
    await enterText('Name', 'Tree');
    await setWindowWidth(744);
  }

  test('keeps the input of an open dialog', async () => {
    await rotateWithOpenDialog();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tree');
  });

  test('leaves only the list once the dialog closes', async () => {
    await rotateWithOpenDialog();

    await pressButton('Save type');

    await screen.findByText('1 type · 0 custom fields');
    await waitFor(() => expect(screen.queryByText('Add type')).toBeNull());
  });
});

test('a new user appears under their role', async () => {
  await renderApp({ path: '/settings/users' });
  await pressButton('Add user');
  await enterText('Name', 'Sam Okoro');
  await enterText('Email', 'sam@example.test ');
  await enterText('First password', 'a first password');

  await pressButton('Save user');

  expect(await screen.findByText('Operatives · 2')).toBeOnTheScreen();
});

test('a deactivated user is marked in the list', async () => {
  await renderApp({ path: '/settings/users' });
  await pressButton(/^Clara Nyman/);
  await setSwitch('Active', false);

  await pressButton('Save user');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('the last administrator cannot take another role', async () => {
  await renderApp({ path: '/settings/users' });
  await pressButton(/^Aino Lehtonen/);
  await selectOption('Role', 'Clerk');

  await pressButton('Save user');

  expect(await screen.findByText(/There must always be an active administrator/)).toBeOnTheScreen();
});

describe('Remove map', () => {
  async function openRemoveMap() {
    const device = createTestDevice();
    const bounds = { west: -0.2, south: 51.5, east: -0.1, north: 51.6 };
    device.state.tileArchive = {
      id: 'camden',
      size_bytes: 4096,
      bounds,
      uploaded_at: '2027-01-05T10:00:00Z',
    };
    await renderApp({ device, path: '/settings/offline-map' });
    await pressButton('Remove map');
    return device;
  }

  test('returns to the built-in map after confirming', async () => {
    await openRemoveMap();

    await pressButton('Remove');

    expect(await screen.findByText('Built-in map')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const device = await openRemoveMap();
    await device.setOnline(false);

    await pressButton('Remove');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });
});

test('a clerk changes their password and stays signed in', async () => {
  const { state } = await renderApp({ role: 'clerk', path: '/account' });
  await pressButton('Change password');
  await enterText('Current password', 'lampwright-demo');
  await enterText('New password', 'a new password');

  await pressButton('Save password');

  await screen.findByText('Password changed');
  expect(state.users.find(({ role }) => role === 'clerk').password).toBe('a new password');
  expect(screen.getByText('Clara Nyman')).toBeOnTheScreen();
});
