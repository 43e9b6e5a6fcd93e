import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useMapState, useMapStores } from '@/contexts/MapContext';
import { calculateBounds } from '@/lib/geometry/bounds';
import type { MapPadding } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';
import type { Position } from '@/types/api';

const SAVE_DELAY_MS = 500;

interface MapCameraProps {
  controller: MapController;
  padding: MapPadding;
  /** What a request without bounds shows, or undefined while that is loading. */
  subjects: readonly Position[] | undefined;
}

/**
 * Carries out the map store's camera requests, keeps subjects in view on rotation, and saves the camera.
 * It is a component so that clearing a request does not render the whole screen again.
 */
export function MapCamera({ controller, padding, subjects }: MapCameraProps) {
  const { mapStore } = useMapStores();
  const { saveCamera, setCameraRequest } = mapStore.getState();
  const request = useMapState((state) => state.cameraRequest);
  const isFocused = useIsFocused();
  const saveCameraLater = useDebouncedCallback(saveCamera, SAVE_DELAY_MS, { leading: true });

  useEffect(() => {
    if (!request || !isFocused || !subjects) {
      return;
    }
    const bounds = request.bounds ?? (subjects.length > 0 ? calculateBounds(subjects) : undefined);
    if (bounds) {
      controller.moveCamera({ kind: request.kind, bounds, padding });
    }
    setCameraRequest(undefined);
  }, [controller, isFocused, padding, request, setCameraRequest, subjects]);

  useEffect(
    () =>
      controller.store.subscribe(({ viewport }, { viewport: previousViewport }) => {
        if (!viewport || !previousViewport || viewport === previousViewport) {
          return;
        }
        saveCameraLater(viewport);
        if (viewport.size.width !== previousViewport.size.width && !mapStore.getState().cameraRequest) {
          setCameraRequest({ kind: 'reveal' });
        }
      }),
    [controller, mapStore, saveCameraLater, setCameraRequest],
  );

  return null;
}
