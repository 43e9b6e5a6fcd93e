import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useMapStores } from '@/contexts/MapContext';
import type { MapOverlay } from '@/map-page/messages';
import type { AssetSummary } from '@/types/api';

import { buildHighlightOverlay } from './buildHighlightOverlay';
import { useMarkerFactory } from './useMarkerFactory';

/** What the Map screen draws above the inventory: the highlighted assets or, without any, the selection. */
export function useMapOverlay(highlightedAssets: AssetSummary[]): MapOverlay {
  const { loops, selectedAssets } = useStore(useMapStores().selectionStore);
  const createMarker = useMarkerFactory();
  return useMemo(
    () =>
      loops.length > 0 && highlightedAssets.length === 0
        ? { loops, selectedMarkers: selectedAssets.map(createMarker) }
        : buildHighlightOverlay(highlightedAssets.map(createMarker)),
    [createMarker, highlightedAssets, loops, selectedAssets],
  );
}
