import type { LocationFix, LocationService, PermissionState } from '@/services/dependencies';

const permissionStates = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' } as const;

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return permissionStates[state];
}

function toLocationFix({ coords }: GeolocationPosition): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
}

// expo-location's browser build returns a cached position of any age.
async function getCurrentFix(): Promise<LocationFix> {
  // Chromium times out a request made in the task that delivered the previous position, as after requestPermission.
  await new Promise((resolve) => setTimeout(resolve));
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((position) => resolve(toLocationFix(position)), reject, {
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: 15_000,
    }),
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
  watchFixes(listener) {
    const watchId = navigator.geolocation.watchPosition((position) => listener(toLocationFix(position)));
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
