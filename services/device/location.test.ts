import { setImmediate as flushPromises } from 'node:timers/promises';

import { getCurrentPositionAsync, watchPositionAsync } from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test('a fix with null accuracy has no accuracyMetres', async () => {
  const coords = { latitude: 51.539, longitude: -0.1426, accuracy: null };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords });

  expect(await deviceLocation.getCurrentFix()).toEqual({ lat: 51.539, lng: -0.1426 });
});

test('unsubscribing before the native watch has started still removes it', async () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(watchPositionAsync).mockResolvedValue(subscription);

  const unsubscribe = deviceLocation.watchFixes(() => {});
  unsubscribe();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
