import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addField } from '@/dev/in-memory-api/fields';
import { enterText, pressControl, pressLabel } from '@/test/formActions';
import { createTestDevice, launchApp, openPath, pressText, renderApp } from '@/test/renderApp';
import { addFaultyColumn, getTicket, raiseTicket } from '@/test/tickets/ticketActions';

async function openCompleteWork({ references = ['A1'], device = createTestDevice() } = {}) {
  const assetIds = await Promise.all(references.map((reference) => addFaultyColumn(device, reference)));
  addField(device.state, device.state.asset_types[0].id, { label: 'Owner', kind: 'text' });
  const ticketId = await raiseTicket(device, assetIds);
  const path = `/ticket/complete/${ticketId}`;
  await renderApp({ device, role: 'operative', path });
  await screen.findByText('Work type');

  return {
    device,
    ticketId,
    assetIds,
    expectTicket: (expectedTicket) =>
      waitFor(async () => expect(await getTicket(device, ticketId)).toMatchObject(expectedTicket)),
    async restartApp() {
      screen.unmount();
      await launchApp(device);
      await openPath(path);
    },
  };
}

function createDeviceWithPermissions(permissions) {
  const device = createTestDevice();
  device.dependencies.photoPicker.getPermission.mockImplementation(async (source) => permissions[source]);
  return device;
}

test('opening the form starts the ticket', async () => {
  const { expectTicket } = await openCompleteWork();

  await expectTicket({ status: 'in_progress' });
});

test('a like-for-like lantern swap takes two taps', async () => {
  const { expectTicket } = await openCompleteWork();

  await pressText('Lantern replaced');
  await pressText('Submit work');

  const new_component = { make: 'Aurora', wattage_w: 70, supplier: 'Brightway', guarantee_months: 24 };
  await expectTicket({ status: 'completed', work_records: [{ component_changes: [{ new_component }] }] });
});

test('correcting the work type withdraws the suggested lantern swap', async () => {
  const { expectTicket } = await openCompleteWork();
  await pressText('Lantern replaced');

  await pressText('Inspected');
  await pressText('Submit work');

  await expectTicket({ work_records: [{ work_type: 'Inspected', component_changes: [] }] });
});

test('submitting without an asset that has its own entry asks first', async () => {
  await openCompleteWork({ references: ['A1', 'A2'] });
  await pressText('Repaired');
  await pressText('Same for all');
  await pressText('Made safe');
  await pressControl('checkbox', /A1/);

  await pressText('Submit work for 1 asset');

  expect(await screen.findByText('Leave out the entry for A1?')).toBeOnTheScreen();
});

test("the ticket list leads to the draft of a ticket that is no longer the user's", async () => {
  const { device, ticketId } = await openCompleteWork();
  await enterText('Notes', 'Fuse replaced');
  await openPath('/tickets');
  await device.getApi('supervisor').post('/tickets/{id}/cancel', { path: { id: ticketId }, body: {} });

  await pressText('Continue');

  expect(await screen.findByDisplayValue('Fuse replaced')).toBeOnTheScreen();
});

test('a double tap on Submit queues the work once', async () => {
  const { device, expectTicket } = await openCompleteWork({ references: ['A1', 'A2'] });
  await pressText('Repaired');
  const button = screen.getByText('Submit work for 2 assets');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await expectTicket({ status: 'completed', needs_review: false });
  expect(device.dependencies.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('a missing work type is named until one is chosen', async () => {
  await openCompleteWork();

  await pressText('Submit work');
  expect(screen.getByText('Say what work was done.')).toBeOnTheScreen();

  await pressText('Repaired');
  expect(screen.queryByText('Say what work was done.')).toBeNull();
});

test('an unticked asset stays outstanding', async () => {
  const { expectTicket } = await openCompleteWork({ references: ['A1', 'A2'] });

  await pressText('A2');
  await pressText('Repaired');
  await pressText('Submit work for 1 asset');

  await expectTicket({ status: 'in_progress', assets: [{ status: 'ok' }, { status: 'in_work' }] });
});

test('one asset of a group can need a return visit', async () => {
  const { expectTicket } = await openCompleteWork({ references: ['A1', 'A2'] });
  await pressText('Repaired');

  await pressText('Same for all');
  await pressLabel('Next asset');
  await pressText('Needs a return visit');
  await pressText('Submit work for 2 assets');

  await expectTicket({ status: 'completed', assets: [{ status: 'ok' }, { status: 'faulty' }] });
});

test('a reading accepts a decimal comma', async () => {
  const { expectTicket } = await openCompleteWork();
  await pressText('Tested');

  await pressText('Earth loop impedance');
  await enterText('Value', '0,35');
  await pressText('Submit work');

  await expectTicket({
    work_records: [{ readings: [{ name: 'Earth loop impedance', value: 0.35, unit: 'Ω' }] }],
  });
});

test("the work updates the asset's custom fields", async () => {
  const { device, assetIds } = await openCompleteWork();
  await pressText('Inspected');

  await pressText('Update asset details');
  await enterText('Owner', 'Council');
  await pressText('Submit work');

  await waitFor(() => expect(device.state.assets.get(assetIds[0]).custom).toEqual({ owner: 'Council' }));
});

test('work can be submitted after the ticket is cancelled with the form open', async () => {
  const { device, ticketId, expectTicket } = await openCompleteWork();
  await pressText('Repaired');

  await act(() =>
    device.getApi('supervisor').post('/tickets/{id}/cancel', { path: { id: ticketId }, body: {} }),
  );
  await screen.findByText(/This ticket has been closed/);
  await pressText('Submit work');

  await expectTicket({ work_records: [{ review_reason: 'ticket_cancelled' }] });
});

test('a full device keeps the form open and says so', async () => {
  const { device } = await openCompleteWork();
  await pressText('Repaired');
  jest.spyOn(device.dependencies.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressText('Submit work');

  expect(await screen.findByText(/This could not be saved on the device/)).toBeOnTheScreen();
  expect(screen.getByText('Submit work')).toBeOnTheScreen();
});

describe('the draft', () => {
  test('returns with its notes, components and photos after the camera kills the app', async () => {
    const { device, restartApp } = await openCompleteWork();
    const { pickPhotos, recoverPhotos } = device.dependencies.photoPicker;
    await pressLabel('Replace LED lantern');
    await enterText('Wattage', '40');
    await enterText('Notes', 'Water in the bowl');
    await pressText('Take photo');
    await screen.findByText('Photos · 1 of 5');
    pickPhotos.mockReturnValue(new Promise(() => {}));
    recoverPhotos.mockResolvedValue(['file:///cache/second.jpg']);
    await pressText('Take photo');

    await restartApp();

    expect(await screen.findByText('Photos · 2 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Water in the bowl');
    expect(screen.getByLabelText('Wattage')).toHaveDisplayValue('40');
  });

  test('does not return after it is discarded', async () => {
    const { restartApp } = await openCompleteWork();
    await enterText('Notes', 'Water in the bowl');

    await pressLabel('Discard draft');
    await pressText('Discard');
    await restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });

  test('does not carry over to the assets that stay outstanding', async () => {
    const { restartApp } = await openCompleteWork({ references: ['A1', 'A2'] });
    await pressText('A2');
    await pressText('Repaired');
    await enterText('Notes', 'Water in the bowl');

    await pressText('Submit work for 1 asset');
    await restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });
});

describe('photos', () => {
  test('a sixth photo is refused and the work keeps five', async () => {
    const { device, expectTicket } = await openCompleteWork();
    device.dependencies.photoPicker.pickPhotos.mockResolvedValue(Array(6).fill('file:///cache/photo.jpg'));
    await pressText('Repaired');

    await pressText('Choose photos');

    expect(await screen.findByText('You can add up to 5 photos. 1 photo was left out.')).toBeOnTheScreen();
    await pressText('Submit work');
    await expectTicket({ work_records: [{ photos: [{}, {}, {}, {}, {}] }] });
  });

  test('refusing the camera leaves the gallery', async () => {
    const { device } = await openCompleteWork();
    device.dependencies.photoPicker.requestPermission.mockResolvedValue('denied');

    await pressText('Take photo');

    expect(screen.queryByText('Take photo')).toBeNull();
    expect(screen.getByText('Choose photos')).toBeOnTheScreen();
  });

  test('the work can be submitted with the camera and gallery both blocked', async () => {
    const device = createDeviceWithPermissions({ camera: 'blocked', gallery: 'blocked' });
    const { expectTicket } = await openCompleteWork({ device });
    await screen.findByText(/Camera and photo access are off/);

    await pressText('Repaired');
    await pressText('Submit work');

    await expectTicket({ status: 'completed' });
  });
});

describe('the photo viewer', () => {
  async function openSecondOfThreePhotos() {
    const { device } = await openCompleteWork();
    device.dependencies.photoPicker.pickPhotos.mockResolvedValue(Array(3).fill('file:///cache/photo.jpg'));
    await pressText('Choose photos');
    await pressLabel('View photo 2');
  }

  test.each([
    ['Next photo', 'Photo 3 of 3'],
    ['Previous photo', 'Photo 1 of 3'],
  ])('"%s" leads to "%s" and stops there', async (label, expectedTitle) => {
    await openSecondOfThreePhotos();

    await pressLabel(label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toBeDisabled();
  });

  test('shows the next photo after a swipe to the left', async () => {
    await openSecondOfThreePhotos();

    fireGestureHandler(getByGestureTestId('zoomable-pan'), [{ state: State.END, translationX: -120 }]);

    expect(await screen.findByText('Photo 3 of 3')).toBeOnTheScreen();
  });
});
