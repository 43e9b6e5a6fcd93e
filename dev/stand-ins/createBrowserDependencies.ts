import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '@/package.json';
import type { Connectivity, Dependencies } from '@/services/dependencies';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { pickDocument } from '@/services/device/pickDocument';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing } from './fileSharing';
import { browserFileStore } from './fileStore';
import { browserLocation } from './location';
import { browserMap } from './map/browserMap';
import { browserTransport } from './transport';

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

export function createBrowserDependencies(apiBaseUrl: string | undefined): Dependencies {
  return {
    apiBaseUrl,
    appVersion: version,
    transport: browserTransport,
    connectivity: browserConnectivity,
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    fileStore: browserFileStore,
    fileSharing: browserFileSharing,
    photoPicker: devicePhotoPicker,
    location: browserLocation,
    haptics: { signalSuccess() {}, signalWarning() {}, signalSelection() {} },
    map: browserMap,
    pickDocument,
    openSettings: async () => window.alert("Allow access in the browser's site settings."),
    createId: () => crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
  };
}
