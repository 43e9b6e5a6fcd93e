import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addAssetType } from '@/dev/in-memory-api/state';
import { enterText, pressLabel } from '@/test/formActions';
import { getMarkerStatus, tapMarker } from '@/test/map/mapActions';
import { createTestDevice, openPath, pressText, renderApp, type TestDevice } from '@/test/renderApp';
import { resetWindowWidth, setWindowWidth } from '@/test/windowSize';

async function openColumn(role = 'operative') {
  const device = createTestDevice();
  const asset = await device.addAsset({ reference: '7001' });
  await renderApp({ device, role });
  await tapMarker('7001');
  await screen.findByText('No faults or work yet.');
  return { device, asset };
}

async function listFaults(device: TestDevice, query = {}) {
  return (await device.getApi('admin').get('/faults', { query })).items;
}

async function addFault(device: TestDevice, asset, code = 'OUT') {
  const { id } = await device.addAsset(asset);
  return device.reportFault(id, { code });
}

describe('Report fault', () => {
  afterEach(resetWindowWidth);

  test('recolours the marker without a connection', async () => {
    const { device } = await openColumn();
    await device.setOnline(false);

    await pressText('Report fault');

    await waitFor(() => expect(getMarkerStatus('7001')).toBe('faulty'));
  });

  test('Undo cancels the fault', async () => {
    const { device } = await openColumn();
    await pressText('Report fault');

    await pressText('Undo');

    await waitFor(async () => expect(await listFaults(device, { status: 'cancelled' })).toHaveLength(1));
  });

  test("a clerk can still undo the report from the fault's screen", async () => {
    const { device } = await openColumn('clerk');
    await pressText('Report fault');
    await pressText('Add note');

    await pressText('Undo report');
    await pressText('Cancel fault');

    await waitFor(async () => expect(await listFaults(device, { status: 'cancelled' })).toHaveLength(1));
  });

  test('a rotation keeps the code picker and its note', async () => {
    await openColumn();
    await pressLabel('Choose another fault');
    fireEvent.changeText(await screen.findByLabelText(/^Note/), 'Door on the pavement');

    await setWindowWidth(1133);

    expect(screen.getByDisplayValue('Door on the pavement')).toBeOnTheScreen();
  });

  test('Add note stores the note on the new fault', async () => {
    const { device } = await openColumn('clerk');
    await pressText('Report fault');
    await pressText('Add note');

    await enterText('Note', 'Dark since Monday');
    await pressText('Save note');

    await waitFor(async () =>
      expect(await listFaults(device)).toMatchObject([{ notes: [{ text: 'Dark since Monday' }] }]),
    );
  });

  test('a long press reports another code', async () => {
    const { device } = await openColumn();

    fireEvent(screen.getByText('Report fault'), 'longPress');
    await pressText('Door missing');

    await waitFor(async () => expect(await listFaults(device)).toMatchObject([{ priority: 'p1' }]));
  });

  test('the picked source applies to the next single tap', async () => {
    const { device } = await openColumn();
    await pressLabel('Choose another fault');
    await pressText('Inspection');
    await pressText('Flickering');

    await pressText('Report fault');

    await waitFor(async () =>
      expect((await listFaults(device)).map(({ source }) => source)).toEqual(['inspection', 'inspection']),
    );
  });

  test('a report that cannot be stored says so', async () => {
    const { device } = await openColumn();
    jest.spyOn(device.dependencies.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

    await pressText('Report fault');

    expect(await screen.findByText(/could not be saved/)).toBeVisible();
  });

  test('a queued report is listed in the Faults tab', async () => {
    const { device } = await openColumn();
    await device.setOnline(false);
    await pressText('Report fault');

    await openPath('/faults');

    expect(await screen.findByText('New fault · 7001 · High Street')).toBeVisible();
  });

  test('a queued report that was undone leaves no section in the Faults tab', async () => {
    const { device } = await openColumn();
    await device.setOnline(false);
    await pressText('Report fault');
    await pressText('Undo');

    await openPath('/faults');

    await screen.findByText('All faults');
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('closing the code picker with a typed note asks first', async () => {
    await openColumn('clerk');
    await pressLabel('Choose another fault');
    await enterText('Note', 'Dark since Monday');

    fireEvent(screen.getByLabelText('What is wrong?'), 'requestClose');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an offline report on an asset whose details are not cached', () => {
  async function reportWithoutDetails() {
    const device = createTestDevice();
    await device.addAsset({ reference: '7001' });
    const { fetch } = device.dependencies.transport;
    device.dependencies.transport.fetch = async (request) =>
      request.url.endsWith('/assets/details') ? new Response('{}', { status: 503 }) : fetch(request);
    await renderApp({ device, role: 'operative' });
    await tapMarker('7001');
    await device.setOnline(false);
    await pressText('Report fault');
  }

  test('takes a note', async () => {
    await reportWithoutDetails();
    await pressText('Add note');

    await enterText('Note', 'Dark since Monday');
    await pressText('Save note');

    expect(await screen.findByText('Dark since Monday')).toBeVisible();
  });

  test('is listed in the Faults tab', async () => {
    await reportWithoutDetails();

    await openPath('/faults');

    expect(await screen.findByText('New fault · 7001 · High Street')).toBeVisible();
  });
});

describe('Faults tab', () => {
  test('lists an emergency before an older routine fault', async () => {
    const device = createTestDevice();
    await addFault(device, { reference: '7001' }, 'OUT');
    await addFault(device, { reference: '7002' }, 'DOOR');

    await renderApp({ device, role: 'clerk', path: '/faults' });

    const titles = await screen.findAllByText(/^(Lamp out|Door missing)$/);
    expect(titles.map((title) => title.props.children)).toEqual(['Door missing', 'Lamp out']);
  });

  test('the badge counts only unticketed faults', async () => {
    const device = createTestDevice();
    await addFault(device, { reference: '7001' });
    const { asset_id } = await addFault(device, { reference: '7002' });
    await device.getApi('admin').post('/tickets', { body: { asset_ids: [asset_id], grouping: 'per_asset' } });

    await renderApp({ device, role: 'clerk' });

    expect(await screen.findByLabelText('Faults, 1 waiting')).toBeVisible();
  });

  test('search narrows the list to a street', async () => {
    const device = createTestDevice();
    await addFault(device, { reference: '7001' });
    await addFault(device, { reference: '7002', street: 'Parkway' });
    await renderApp({ device, role: 'clerk', path: '/faults' });

    await enterText('Number, reference or street', 'parkway');

    await waitFor(() => expect(screen.getByText(/^F-\d/)).toHaveTextContent('F-2 · 7002 · Parkway'));
  });

  test('a supervisor cancels several faults with one reason', async () => {
    const device = createTestDevice();
    await addFault(device, { reference: '7001' });
    await addFault(device, { reference: '7002' });
    await renderApp({ device, role: 'supervisor', path: '/faults' });
    await pressText('Select');
    await pressText('Select 2');
    await pressText('Cancel faults');

    await enterText('Reason', 'Power cut');
    await pressText('Cancel 2 faults');

    await screen.findByText('2 faults cancelled');
    expect(
      (await listFaults(device, { status: 'cancelled' })).map(({ cancel_reason }) => cancel_reason),
    ).toEqual(['Power cut', 'Power cut']);
  });

  describe('on a tablet', () => {
    afterEach(resetWindowWidth);

    test('the side pane lists the assets of the ticked faults', async () => {
      const device = createTestDevice();
      await addFault(device, { reference: '7001' });
      await addFault(device, { reference: '7002' });
      await renderApp({ device, role: 'supervisor', path: '/faults' });
      await setWindowWidth(1194);
      await pressText('Select');

      await pressText(/^F-2 · /);

      expect(screen.getByText(/^700\d$/)).toHaveTextContent('7002');
    });
  });

  test("a clerk reads the number of a fault's ticket", async () => {
    const device = createTestDevice();
    const fault = await addFault(device, { reference: '7001' });
    await device
      .getApi('admin')
      .post('/tickets', { body: { asset_ids: [fault.asset_id], grouping: 'per_asset' } });

    await renderApp({ device, role: 'clerk', path: `/fault/${fault.id}` });

    expect(await screen.findByText('T-1')).toBeVisible();
  });
});

async function addCableFault(device: TestDevice) {
  const assets = [
    await device.addAsset({ reference: '7001' }),
    await device.addAsset({ reference: '7002', lat: 51.5395 }),
  ];
  return device
    .getApi('admin')
    .post('/cable-faults', { body: { asset_ids: assets.map(({ id }) => id), authority_ref: 'DNO-5521' } });
}

test("editing a cable fault keeps another user's change to a different field", async () => {
  const device = createTestDevice();
  const { id } = await addCableFault(device);
  const adminApi = device.getApi('admin');
  await renderApp({ device, role: 'supervisor', path: `/cable-fault/edit/${id}` });
  await enterText('Suspected section', 'Outside 41');
  await adminApi.patch('/cable-faults/{id}', { path: { id }, body: { authority_ref: 'DNO-6000' } });

  await pressText('Save changes');

  await waitFor(async () =>
    expect(await adminApi.get('/cable-faults/{id}', { path: { id } })).toMatchObject({
      section_note: 'Outside 41',
      authority_ref: 'DNO-6000',
    }),
  );
});

test('Back from "Change on map" returns to the cable fault form', async () => {
  const device = createTestDevice();
  const { id } = await addCableFault(device);
  await renderApp({ device, role: 'supervisor', path: `/cable-fault/edit/${id}` });
  await enterText('Suspected section', 'Outside 41');
  await pressText('Change on map');

  await pressLabel('Back');

  expect(screen.getByLabelText('Suspected section')).toHaveDisplayValue('Outside 41');
});

test("an affected asset's sheet leads to its cable fault", async () => {
  const device = createTestDevice();
  await addCableFault(device);
  await renderApp({ device, role: 'operative' });
  await tapMarker('7001');

  await pressText('View');

  expect(await screen.findByText('DNO-5521')).toBeVisible();
});

test('a cable fault is listed in a section of its own', async () => {
  const device = createTestDevice();
  const assets = [await device.addAsset({ reference: '1' }), await device.addAsset({ reference: '2' })];
  await device.getApi('admin').post('/cable-faults', { body: { asset_ids: assets.map(({ id }) => id) } });

  await renderApp({ device, role: 'clerk', path: '/faults' });

  expect(await screen.findByRole('heading', { name: 'Cable faults' })).toBeOnTheScreen();
});

test('an edit between a lost reply and its retry reaches the new cable fault', async () => {
  const device = createTestDevice();
  const pillarType = addAssetType(device.state, { name: 'Pillar', is_feeder_pillar: true });
  await device.addAsset({ reference: 'FP-1', type_id: pillarType.id });
  const { fetch } = device.dependencies.transport;
  let creationCount = 0;
  device.dependencies.transport.fetch = async (request) => {
    const response = await fetch(request);
    const isCreation = request.method === 'POST' && request.url.endsWith('/cable-faults');
    return isCreation && ++creationCount === 1 ? Promise.reject(new Error('timeout')) : response;
  };
  await renderApp({ device, role: 'supervisor', path: '/cable-fault/new' });
  await tapMarker('FP-1');
  await pressText('Continue with 1 asset');
  await pressText('Create cable fault');

  fireEvent.changeText(await screen.findByLabelText('Supply authority reference'), 'DNO-7');
  await pressText('Create cable fault');

  await waitFor(async () =>
    expect((await device.getApi('admin').get('/cable-faults')).items).toMatchObject([
      { authority_ref: 'DNO-7' },
    ]),
  );
});
