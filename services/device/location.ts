import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationFix, LocationService } from '@/services/dependencies';

import { toPermissionState } from './permissions';

function toLocationFix({ coords }: LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy ?? undefined };
}

export const deviceLocation: LocationService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionState),
  getCurrentFix: () => getCurrentPositionAsync({ accuracy: Accuracy.BestForNavigation }).then(toLocationFix),
  watchFixes(listener) {
    // With location services off, the watch is rejected and there is no fix to report.
    const subscription = watchPositionAsync(
      { accuracy: Accuracy.High, distanceInterval: 3, mayShowUserSettingsDialog: false },
      (location) => listener(toLocationFix(location)),
    ).catch(() => undefined);
    return () => void subscription.then((started) => started?.remove());
  },
};
