import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AppRoot } from '@/components/shell/AppRoot';
import logins from '@/dev/demo/logins.json';
import { createInMemoryApi, createInMemoryClient } from '@/dev/in-memory-api/createInMemoryApi';
import { addAssetType, type ApiState, createState } from '@/dev/in-memory-api/state';
import type { Dependencies } from '@/services/dependencies';
import type { CreateAssetRequest, Role } from '@/types/api';

import { createTestDependencies } from './createTestDependencies';
import { storeSession } from './storeSession';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A device with empty storage, connected to an in-memory organisation. */
export function createTestDevice(state: ApiState = createState()) {
  const inMemoryApi = createInMemoryApi(state);
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isOnline = true;
  const dependencies: Dependencies = {
    ...createTestDependencies(inMemoryApi.transport),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
  };

  return {
    state,
    dependencies,
    /** The API as the user with role calls it from another device. */
    getApi: (role: Role) => createInMemoryClient(state, role),
    /** Adds an asset, by default a Column on High Street. */
    addAsset(asset: Partial<CreateAssetRequest> & { reference: string }) {
      const getColumnType = () =>
        state.asset_types.find(({ name }) => name === 'Column') ?? addAssetType(state, { name: 'Column' });
      const body = {
        street: 'High Street',
        ...state.organisation.default_centre,
        ...asset,
        type_id: asset.type_id ?? getColumnType().id,
      };
      return createInMemoryClient(state, 'admin').post('/assets', { body });
    },
    /** Reports a fault as the clerk. Without code, it is the default fault of the asset's type. */
    reportFault(assetId: string, { code, note }: { code?: string; note?: string } = {}) {
      const fault_code_id = state.fault_codes.find((faultCode) => faultCode.code === code)?.id;
      const body = { device_created_id: randomUUID(), asset_id: assetId, fault_code_id, note };
      return createInMemoryClient(state, 'clerk').post('/faults', { body });
    },
    async setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      await act(async () => {
        inMemoryApi.setOnline(isOnline);
        connectivityListeners.forEach((listener) => listener(isOnline));
      });
    },
  };
}

/** Starts the app with whatever the device has stored. To restart it, call screen.unmount() first. */
export async function launchApp(device: TestDevice) {
  render(<AppRoot dependencies={device.dependencies} initialPath="/" />);
  await act(async () => {});
}

export async function submitSignIn(email: string, password = logins.password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await act(async () => fireEvent.press(screen.getByText('Sign in')));
}

/** Waits for the signed-in navigation and opens path on top of the visible screen. */
export async function openPath(path: string) {
  await screen.findByLabelText(/^More(,|$)/, { includeHiddenElements: true });
  await act(async () => router.navigate(path));
}

/** Starts the app with a stored session of the user with role, and opens path. */
export async function renderApp({ device = createTestDevice(), role = 'admin' as Role, path = '/' } = {}) {
  const session = await device.getApi(role).post('/auth/refresh');
  await storeSession(device.dependencies, device.dependencies.apiBaseUrl!, session);
  await launchApp(device);
  await openPath(path);
  return device;
}

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}
