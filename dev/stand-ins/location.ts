import type { LocationFix, LocationService, PermissionState } from '@/services/dependencies';

const permissionStates = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' } as const;

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return permissionStates[state];
}

// expo-location's browser build returns a cached position of any age.
function getCurrentFix(): Promise<LocationFix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy }),
      reject,
      { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
    ),
  );
}

export const browserLocation: LocationService = {
  getPermission,
  // A browser prompts only when a position is requested.
  requestPermission: () =>
    getCurrentFix().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
    ),
  getCurrentFix,
};
