import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';

import { createInMemoryApi } from '@/dev/in-memory-api/createInMemoryApi';
import '@/index';
import { deviceTransport } from '@/services/device/transport';

import { createMemoryKeyValueStore } from './memoryStores';
import { submitSignIn } from './renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'lampwright', extra: { apiBaseUrl: 'http://localhost' } },
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ text: async () => '<title>Map</title>' })) }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { Text } = jest.requireActual('react-native');
  return { WebView: ({ source }) => <Text>{source.html}</Text> };
});

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

async function launchRegisteredApp() {
  render(<RootComponent />);
  await act(async () => {});
}

beforeEach(async () => {
  const { transport } = createInMemoryApi();
  jest.spyOn(deviceTransport, 'fetch').mockImplementation(transport.fetch);
  jest.spyOn(deviceTransport, 'openSocket').mockImplementation(transport.openSocket);

  const keychain = createMemoryKeyValueStore();
  jest.mocked(SecureStore.getItemAsync).mockImplementation(keychain.getItem);
  jest.mocked(SecureStore.setItemAsync).mockImplementation(keychain.setItem);
  jest.mocked(Crypto.randomUUID).mockImplementation(randomUUID);
  await AsyncStorage.clear();
});

test('the first launch replaces the splash screen with Sign-in', async () => {
  await launchRegisteredApp();

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('signing in loads the bundled map page into the WebView', async () => {
  await launchRegisteredApp();

  await submitSignIn('operative@lampwright.test');

  expect(await screen.findByText('<title>Map</title>')).toBeOnTheScreen();
});

test('the next launch restores the session from device storage', async () => {
  await launchRegisteredApp();
  await submitSignIn('operative@lampwright.test');
  await screen.findByText('Select area');
  screen.unmount();

  await launchRegisteredApp();

  expect(await screen.findByText('Select area')).toBeOnTheScreen();
});
