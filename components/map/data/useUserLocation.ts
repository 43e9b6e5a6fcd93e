import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useMapStores } from '@/contexts/MapContext';
import { useToast } from '@/contexts/ToastContext';
import { useLookups } from '@/hooks/useLookups';
import { useStoredChoice } from '@/hooks/useStoredChoice';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { MapPadding } from '@/map-page/messages';
import type { LocationFix } from '@/services/dependencies';
import type { MapController } from '@/services/map/mapController';

import { useLocationPermission } from './useLocationPermission';
import { DEFAULT_ZOOM } from './useMapController';

const LOCATE_ZOOM = 17;
/** A user farther than this from the default centre is not on site, and their surroundings would be blank. */
const MAX_ON_SITE_DISTANCE_METRES = 20_000;
const noticeChoices = ['shown', 'dismissed'] as const;

export interface UserLocation {
  isLocating: boolean;
  locateUser: () => void;
  showsDeniedNotice: boolean;
  dismissDeniedNotice: () => void;
}

/** Draws the user's position while the map is visible. A map that has never been moved opens there. */
export function useUserLocation(controller: MapController, padding: MapPadding): UserLocation {
  const { location } = useDependencies();
  const { mapStore } = useMapStores();
  const { organisation } = useLookups();
  const { showToast } = useToast();
  const { permission, requestAccess } = useLocationPermission();
  const [noticeChoice, setNoticeChoice] = useStoredChoice('location-notice', noticeChoices);
  const isWatching = useIsFocused() && permission === 'granted';
  const [wasOpenedAtRequest] = useState(() => mapStore.getState().cameraRequest !== undefined);

  const handleFix = useEffectEvent((fix: LocationFix) => {
    controller.setUserPosition(fix);
    const isOnSite = measureDistanceMetres(fix, organisation.default_centre) <= MAX_ON_SITE_DISTANCE_METRES;
    if (isOnSite && !wasOpenedAtRequest && !mapStore.getState().camera) {
      controller.moveCamera({ kind: 'centre', centre: fix, zoom: DEFAULT_ZOOM });
    }
  });
  useEffect(
    () => (isWatching ? location.watchFixes((fix) => handleFix(fix)) : undefined),
    [isWatching, location],
  );

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await requestAccess())) {
        setNoticeChoice('shown');
        return;
      }
      const fix = await location.getCurrentFix();
      const zoom = Math.max(controller.store.getState().viewport?.zoom ?? 0, LOCATE_ZOOM);
      controller.setUserPosition(fix);
      controller.moveCamera({ kind: 'centre', centre: fix, zoom, padding });
    },
    onError: () =>
      showToast({
        tone: 'warning',
        message: 'Your position could not be found. Check that location is switched on.',
      }),
  });

  return {
    isLocating: isPending,
    locateUser: () => mutate(),
    showsDeniedNotice: (permission === 'denied' || permission === 'blocked') && noticeChoice === 'shown',
    dismissDeniedNotice: () => setNoticeChoice('dismissed'),
  };
}
