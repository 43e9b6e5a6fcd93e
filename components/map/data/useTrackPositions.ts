import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { calculateBounds } from '@/lib/geometry/bounds';
import type { MapPadding } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';
import type { Position } from '@/types/api';

/** Fits or reveals positions, and does so again whenever their bounds or the map's width change. */
export function useTrackPositions(
  controller: MapController,
  kind: 'fit' | 'reveal',
  positions: readonly Position[],
  padding?: MapPadding,
): void {
  const width = useStore(controller.store, (state) => state.viewport?.size.width);
  const isEmpty = positions.length === 0;
  const { west, south, east, north } = useMemo(() => calculateBounds(positions), [positions]);

  useEffect(() => {
    if (!isEmpty) {
      controller.moveCamera({ kind, bounds: { west, south, east, north }, padding });
    }
  }, [controller, kind, width, isEmpty, west, south, east, north, padding]);
}
