import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createInMemoryApi } from '@/dev/in-memory-api/createInMemoryApi';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { openWriteQueue } from '@/services/write-queue/writeQueue';
import { enterText } from '@/test/formActions';
import { createTestDevice, openPath, renderApp, type TestDevice } from '@/test/renderApp';
import { buildFaultReport, buildNewAsset } from '@/test/sync/writeBuilders';
import type { Asset } from '@/types/api';

let device: TestDevice;
let asset: Asset;

beforeEach(async () => {
  device = createTestDevice();
  asset = await device.addAsset({ reference: 'LC-1' });
});

/** Opens Sync as an operative who left writes in the queue. */
async function renderWithQueue(...writes: FieldWrite[]) {
  const userId = device.state.users.find((user) => user.role === 'operative')!.id;
  const queue = await openWriteQueue({ ...device.dependencies, userId });
  for (const write of writes) {
    await queue.enqueueWrite(write, [], { asset });
  }
  await renderApp({ device, role: 'operative', path: '/sync' });
}

/** Makes POST /sync fail, and returns a mock that counts the attempts. */
function failSyncRequests() {
  const { fetch } = createInMemoryApi(device.state).transport;
  const failRequest = jest.fn(async () => new Response('{}', { status: 503 }));
  device.dependencies.transport.fetch = (request) =>
    request.url.endsWith('/sync') ? failRequest() : fetch(request);
  return failRequest;
}

async function pressLastText(label: string) {
  const buttons = await screen.findAllByText(label);
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

test('a write that the server cannot take stays listed with its asset', async () => {
  failSyncRequests();

  await renderWithQueue(buildFaultReport(asset.id, { note: 'Dark all week' }));

  expect(await screen.findByText('Having trouble sending')).toBeOnTheScreen();
  expect(screen.getByText('LC-1 · High Street')).toBeOnTheScreen();
  expect(screen.getByText('Lamp out · Dark all week')).toBeOnTheScreen();
});

test('a taken reference can be corrected and sent', async () => {
  const newAsset = buildNewAsset(asset, 'LC-1');
  await renderWithQueue(newAsset);
  await screen.findByText('Another asset already has this reference.');

  await pressLastText('Change reference');
  await enterText('Reference', 'LC-2');
  await pressLastText('Save and retry');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  expect(device.state.assets.get(newAsset.payload.id)?.reference).toBe('LC-2');
});

test('Discard names the dependent items before deleting them', async () => {
  const newAsset = buildNewAsset(asset, 'LC-1');
  await renderWithQueue(newAsset, buildFaultReport(newAsset.payload.id));

  await pressLastText('Discard');
  expect(screen.getByText(/along with 1 later item that needs it/)).toBeOnTheScreen();
  await pressLastText('Discard');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('signing out with a pending write warns first and keeps the write', async () => {
  failSyncRequests();
  await renderWithQueue(buildFaultReport(asset.id));
  await openPath('/account');

  await pressLastText('Sign out');
  expect(screen.getByText('Sign out with 1 item not sent?')).toBeOnTheScreen();
  await pressLastText('Sign out anyway');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(await device.dependencies.keyValueStore.getAllKeys()).toContainEqual(
    expect.stringMatching(/^queue:/),
  );
});

test('returning to the foreground fetches what changed without an event', async () => {
  await renderApp({ device, role: 'operative', path: '/more' });
  device.state.organisation.name = 'Renamed Council';

  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') {
        listener('active');
      }
    }
  });

  await waitFor(() => expect(screen.getByText('Renamed Council')).toBeOnTheScreen());
});
