import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from '@/services/dependencies';

import { toPermissionState } from './permissions';

export const deviceLocation: LocationService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionState),
  async getCurrentFix() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.BestForNavigation });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy ?? undefined };
  },
};
