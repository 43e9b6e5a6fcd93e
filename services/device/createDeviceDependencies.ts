import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Dependencies } from '@/services/dependencies';
import { deviceMap } from '@/services/map/deviceMap';

import { deviceFileSharing } from './fileSharing';
import { deviceFileStore } from './fileStore';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { devicePhotoPicker } from './photoPicker';
import { pickDocument } from './pickDocument';
import { deviceTransport } from './transport';

/** The entry point adds DatePicker, which is built from UI primitives. */
export function createDeviceDependencies(): Omit<Dependencies, 'DatePicker'> {
  // By default NetInfo polls a third party's host. Only the app's own server decides whether it is online.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    transport: deviceTransport,
    connectivity: {
      subscribe: (listener) => addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
    },
    keyValueStore: AsyncStorage,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    fileStore: deviceFileStore,
    fileSharing: deviceFileSharing,
    photoPicker: devicePhotoPicker,
    location: deviceLocation,
    haptics: deviceHaptics,
    map: deviceMap,
    pickDocument,
    openSettings,
    createId: randomUUID,
  };
}
