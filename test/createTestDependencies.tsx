import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import type { Transport } from '@/services/api/transport';
import type { DatePickerProps, Dependencies } from '@/services/dependencies';

import { createTestMap } from './map/createTestMap';
import { createMemoryFileStore, createMemoryKeyValueStore } from './memoryStores';

/** A test picks a date by entering it in the input labelled "Date". */
function TestDatePicker({ onPick }: DatePickerProps) {
  return <TextInput aria-label="Date" onChangeText={onPick} />;
}

export function createTestDependencies(transport: Transport): Dependencies {
  return {
    apiBaseUrl: 'http://localhost',
    appVersion: '1.0.0',
    transport,
    connectivity: { subscribe: () => () => {} },
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    fileSharing: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    photoPicker: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      pickPhotos: jest.fn(async () => ['data:image/jpeg;base64,/9j/2Q==']),
      recoverPhotos: jest.fn(async () => []),
    },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getCurrentFix: jest.fn(async () => ({ lat: 51.539, lng: -0.1426, accuracyMetres: 4 })),
      watchFixes: () => () => {},
    },
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn(), signalSelection: jest.fn() },
    pickDocument: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => {}),
    map: createTestMap(),
    createId: () => randomUUID(),
    DatePicker: TestDatePicker,
  };
}
