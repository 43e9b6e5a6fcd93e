import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { addAssetType } from '@/dev/in-memory-api/state';
import { drawStroke, getMapPage, listMarkerReferences, panMap, tapMarker } from '@/test/map/mapActions';
import { buildLoopAround, offsetPosition } from '@/test/map/screenGeometry';
import { createTestDevice, launchApp, renderApp } from '@/test/renderApp';
import type { Position, Role } from '@/types/api';

const expectMarkers = (references: string[]) =>
  waitFor(() => expect(listMarkerReferences()).toEqual(references));

/** The columns C-1 and C-2, of which C-2 is faulty, and the tree T-1, 40 m apart from west to east. */
async function createStreet() {
  const device = createTestDevice();
  const centre = device.state.organisation.default_centre;
  const treeType = addAssetType(device.state, { name: 'Tree' });
  const assets = [
    await device.addAsset({ reference: 'C-1' }),
    await device.addAsset({ reference: 'C-2', ...offsetPosition(centre, 40, 0) }),
    await device.addAsset({ reference: 'T-1', type_id: treeType.id, ...offsetPosition(centre, 80, 0) }),
  ];
  await device.reportFault(assets[1].id);
  return { device, centre, assets };
}

async function openStreet(role: Role = 'supervisor') {
  const street = await createStreet();
  await renderApp({ device: street.device, role });
  await expectMarkers(['C-1', 'C-2', 'T-1']);
  return street;
}

async function selectAround(positions: Position[]) {
  fireEvent.press(screen.getByText('Select area'));
  await drawStroke(buildLoopAround(positions));
}

function typeSearch(text: string) {
  fireEvent(screen.getByLabelText('Search reference or street'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Search reference or street'), text);
}

describe('markers', () => {
  test('a type chip hides the other types', async () => {
    await openStreet();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Tree' }));
    await expectMarkers(['T-1']);
  });

  test('unticking OK in the legend leaves the faulty assets', async () => {
    await openStreet();
    fireEvent.press(screen.getByText('Status'));
    fireEvent.press(screen.getByText('No open faults'));
    await expectMarkers(['C-2']);
  });

  test('a page that the system ends is replaced, with its markers', async () => {
    await openStreet();
    const terminatedPage = getMapPage();
    await act(async () => terminatedPage.terminate());
    expect(getMapPage()).not.toBe(terminatedPage);
    await expectMarkers(['C-1', 'C-2', 'T-1']);
  });

  test('an area that is not on the device is named as such while offline', async () => {
    const { device, centre } = await openStreet();
    await device.setOnline(false);
    await panMap({ centre: offsetPosition(centre, 9000, 0), zoom: 16 });
    expect(await screen.findByText('Part of this area is not saved on this device.')).toBeOnTheScreen();
  });

  test('the back button closes the asset sheet', async () => {
    await openStreet();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await tapMarker('C-1');
    await screen.findByRole('heading', { name: 'C-1' });
    await act(async () => addListener.mock.lastCall![1]());
    expect(screen.queryByRole('heading', { name: 'C-1' })).toBeNull();
  });
});

describe('first run', () => {
  test('an empty map leads an administrator to add or import', async () => {
    await renderApp();
    await screen.findByText('No assets yet – add one or import');
    expect(screen.getAllByRole('button', { name: /^(Add an asset|Import)$/ })).toHaveLength(2);
  });

  test('an empty map offers a clerk no action', async () => {
    await renderApp({ role: 'clerk' });
    await screen.findByText('No assets yet');
    expect(screen.queryByRole('button', { name: /^(Add an asset|Add asset|Import)$/ })).toBeNull();
  });
});

describe('camera', () => {
  async function openWithFixAt(eastMetres: number) {
    const { device, centre } = await createStreet();
    const fix = { ...offsetPosition(centre, eastMetres, 0), accuracyMetres: 5 };
    let reportFix: (() => void) | undefined;
    device.dependencies.location.watchFixes = (listener) => {
      reportFix = () => listener(fix);
      return () => {};
    };
    await renderApp({ device });
    await expectMarkers(['C-1', 'C-2', 'T-1']);
    await act(async () => reportFix!());
    return { centre, fix };
  }

  test('opens at the position of a user who is on site', async () => {
    const { fix } = await openWithFixAt(3000);
    expect(getMapPage().viewport!.centre.lng).toBe(fix.lng);
  });

  test('stays at the default centre for a user who is far away', async () => {
    const { centre } = await openWithFixAt(300_000);
    expect(getMapPage().viewport!.centre).toEqual(centre);
  });

  test('a refused location prompt leads to Settings', async () => {
    const { device } = await createStreet();
    const openSettings = jest.fn();
    device.dependencies.openSettings = openSettings;
    device.dependencies.location.getPermission = async () => 'undetermined';
    device.dependencies.location.requestPermission = async () => 'blocked';
    await renderApp({ device });
    fireEvent.press(await screen.findByText('Open Settings'));
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('is restored after a restart', async () => {
    const { device } = await openStreet();
    await panMap({ centre: { lat: 60.2, lng: 25 }, zoom: 15 });
    screen.unmount();
    await launchApp(device);
    await waitFor(() =>
      expect(getMapPage().viewport).toMatchObject({ centre: { lat: 60.2, lng: 25 }, zoom: 15 }),
    );
  });
});

describe('search', () => {
  test('a street result moves the map to its assets', async () => {
    const { device, centre } = await openStreet();
    await act(() =>
      device.addAsset({ reference: 'M-1', street: 'Mill Lane', ...offsetPosition(centre, 9000, 0) }),
    );
    typeSearch('mill');
    fireEvent.press(await screen.findByText('Mill Lane'));
    await expectMarkers(['M-1']);
  });

  test('submitting an exact reference opens its asset', async () => {
    await openStreet();
    typeSearch(' t-1 ');
    fireEvent(screen.getByLabelText('Search reference or street'), 'submitEditing');
    expect(await screen.findByRole('heading', { name: 'T-1' })).toBeOnTheScreen();
  });

  test('a chosen result is offered as a recent one', async () => {
    await openStreet();
    typeSearch('T-1');
    fireEvent.press(await screen.findByText('T-1'));
    typeSearch('');
    await screen.findByText('Recent');
    expect(screen.getByRole('button', { name: /T-1/ })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('shows the count by type and status', async () => {
    await selectAround((await openStreet()).assets);
    await screen.findByText('3 assets selected');
    expect(screen.getByText('2 columns, 1 tree · 1 street')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(2 OK|1 faulty)$/)).toHaveLength(2);
  });

  test("a faulty asset's row names its fault", async () => {
    await selectAround((await openStreet()).assets);
    expect(await screen.findByText('Column · High Street · Lamp out')).toBeOnTheScreen();
  });

  test('respects the type filter', async () => {
    const { assets } = await openStreet();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Column' }));
    await selectAround(assets);
    expect(await screen.findByText('2 assets selected')).toBeOnTheScreen();
  });

  test('a straight stroke shows a hint and stays in drawing mode', async () => {
    const { assets } = await openStreet();
    fireEvent.press(screen.getByText('Select area'));
    await drawStroke(assets);
    await screen.findByText('That did not enclose an area. Draw all the way round the assets.');
    await drawStroke(buildLoopAround(assets));
    expect(await screen.findByText('3 assets selected')).toBeOnTheScreen();
  });

  test('everything in view can be selected without drawing', async () => {
    await openStreet();
    fireEvent.press(screen.getByText('Select area'));
    fireEvent.press(screen.getByText('All in view'));
    expect(await screen.findByText('3 assets selected')).toBeOnTheScreen();
  });

  test('another loop adds to the selection', async () => {
    const { assets } = await openStreet();
    await selectAround([assets[0]]);
    fireEvent.press(await screen.findByLabelText('Add another area'));
    await drawStroke(buildLoopAround([assets[2]]));
    expect(await screen.findByText('2 assets selected')).toBeOnTheScreen();
  });

  test('an unticked asset leaves the count but stays in the list', async () => {
    await selectAround((await openStreet()).assets);
    fireEvent.press(await screen.findByRole('checkbox', { name: /C-2/ }));
    expect(screen.getByText('2 assets selected')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /C-2/ })).not.toBeChecked();
  });

  test('an operative can only export', async () => {
    await selectAround((await openStreet('operative')).assets);
    await screen.findByText('Export list');
    expect(screen.queryByText(/^(Energy report|Raise tickets|Bulk update)$/)).toBeNull();
  });

  test('an area that has changed since it was cached is selected on the server', async () => {
    const { device, assets } = await openStreet();
    const { fetch } = device.dependencies.transport;
    device.dependencies.transport.fetch = (request) =>
      request.url.includes('/assets?bbox') ? Promise.reject(new Error('timeout')) : fetch(request);
    await device.setOnline(false);
    await device.addAsset({ reference: 'C-3' });
    await device.setOnline(true);

    await selectAround(assets);

    expect(await screen.findByText('4 assets selected')).toBeOnTheScreen();
  });

  test('a cached area is selected while offline', async () => {
    const { device, assets } = await openStreet();
    await device.setOnline(false);
    await selectAround(assets);
    expect(await screen.findByText('3 assets selected')).toBeOnTheScreen();
  });

  test('a partly cached area needs a connection', async () => {
    const { device, centre } = await openStreet();
    await device.setOnline(false);
    await panMap({ centre, zoom: 11 });
    await selectAround([centre, offsetPosition(centre, 5000, 0)]);
    expect(
      await screen.findByText('This area is not saved on this device, so selecting it needs a connection.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [2000, '2,000 assets selected'],
    [2001, 'You can select up to 2,000 assets. Narrow the area and try again.'],
  ])('a loop around %i assets shows "%s"', async (assetCount, expectedText) => {
    const device = createTestDevice();
    const firstAsset = await device.addAsset({ reference: '0' });
    for (let index = 1; index < assetCount; index++) {
      const id = device.dependencies.createId();
      device.state.assets.set(id, { ...firstAsset, id, reference: String(index) });
    }
    await renderApp({ device, role: 'operative' });
    await waitFor(() => expect(getMapPage().markers.size).toBe(assetCount));
    await selectAround([firstAsset]);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
