import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAssetStore } from '@/hooks/useAssetStore';
import { containsPosition } from '@/lib/geometry/bounds';
import { DETAIL_CELL_ZOOM, expandToCells, getCellRange } from '@/lib/geometry/cells';
import { type MapFilter, matchesFilter } from '@/lib/selection/assetFilter';
import type { CellMarker } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';
import type { AssetStatus, AssetSummary, CellCount } from '@/types/api';

import { useMarkerFactory } from './useMarkerFactory';

export interface MarkerLoad {
  /** "incomplete" means that part of the view could not be loaded and is not on the device. */
  status: 'loading' | 'complete' | 'incomplete';
  retry: () => void;
}

function createCellMarkers(cells: CellCount[], statuses: readonly AssetStatus[]): CellMarker[] {
  return cells.flatMap((cell): CellMarker[] => {
    const okCount = statuses.includes('ok') ? cell.ok_count : 0;
    const inWorkCount = statuses.includes('in_work') ? cell.in_work_count : 0;
    const faultyCount = statuses.includes('faulty') ? cell.faulty_count : 0;
    const assetCount = okCount + inWorkCount + faultyCount;
    return assetCount > 0 ? [[cell.lng, cell.lat, assetCount, faultyCount, inWorkCount]] : [];
  });
}

/** Loads what the map has in view and keeps its markers equal to the asset store's. */
export function useAssetMarkers(controller: MapController, filter: MapFilter): MarkerLoad {
  const assetStore = useAssetStore();
  const createMarker = useMarkerFactory();
  const viewport = useStore(controller.store, (state) => state.viewport ?? state.predictedViewport);
  // Whole cells, so that a short pan changes no marker and no cluster.
  const markerBounds = useStore(
    controller.store,
    useShallow(() => viewport && expandToCells(viewport.bounds)),
  );

  // loadView gives the same result for views of the same cells and zoom level, such as the predicted and actual one.
  const viewKey = viewport && [getCellRange(viewport.bounds, DETAIL_CELL_ZOOM), Math.floor(viewport.zoom)];
  const { typeIds, statuses } = filter;
  const { data, isFetching, isPending, refetch } = useQuery({
    queryKey: ['assets', 'map-view', viewKey, typeIds],
    queryFn: viewport
      ? async () => {
          const view = await assetStore.loadView({ bounds: viewport.bounds, zoom: viewport.zoom, typeIds });
          return { ...view, isComplete: view.mode === 'cells' || assetStore.isAreaCached(viewport.bounds) };
        }
      : skipToken,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // The asset store is the cache; this query only asks it again after a move or an invalidation.
    staleTime: 0,
    gcTime: 0,
  });
  const cells = data?.mode === 'cells' ? data.cells : undefined;
  const hasCells = cells !== undefined;

  useEffect(
    () => controller.setCells(createCellMarkers(cells ?? [], statuses)),
    [controller, cells, statuses],
  );

  useEffect(() => {
    if (!markerBounds || hasCells) {
      controller.setMarkers([]);
      return;
    }
    const isShown = (asset: AssetSummary) =>
      containsPosition(markerBounds, asset) && matchesFilter(asset, filter);
    controller.setMarkers(assetStore.listSummaries(markerBounds).filter(isShown).map(createMarker));
    return assetStore.subscribe(({ upserted, removedIds }) => {
      const hiddenIds = upserted.filter((asset) => !isShown(asset)).map((asset) => asset.id);
      controller.updateMarkers(upserted.filter(isShown).map(createMarker), [...removedIds, ...hiddenIds]);
    });
  }, [assetStore, controller, createMarker, filter, hasCells, markerBounds]);

  const loadedStatus = data?.isComplete ? 'complete' : 'incomplete';
  return { status: isPending || isFetching ? 'loading' : loadedStatus, retry: () => void refetch() };
}
