import { createStore, type StoreApi } from 'zustand';

import { type MapFilter, NO_FILTER } from '@/lib/selection/assetFilter';
import type { Camera } from '@/map-page/messages';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';
import type { AssetSummary, Bounds, StreetMatch } from '@/types/api';

const CACHE_ENTRY_NAME = 'map-state';
const MAX_RECENT_RESULT_COUNT = 6;

export type SearchResult = { kind: 'asset'; asset: AssetSummary } | { kind: 'street'; street: StreetMatch };

/** A camera move that the Map screen makes once it is visible and knows the bounds. */
export interface CameraRequest {
  kind: 'fit' | 'reveal';
  /** Undefined for the bounds of the highlighted assets, or else of the selection. */
  bounds?: Bounds;
}

interface SavedMapState {
  camera: Camera | undefined;
  recentResults: SearchResult[];
}

export interface MapState extends SavedMapState {
  /** False until the saved state has been read. */
  isRestored: boolean;
  filter: MapFilter;
  /** The asset whose sheet is open. It is also the only highlighted one. */
  openAssetId: string | undefined;
  highlightedAssetIds: string[];
  cameraRequest: CameraRequest | undefined;
  saveCamera: (camera: Camera) => void;
  saveRecentResult: (result: SearchResult) => void;
  updateFilter: (change: Partial<MapFilter>) => void;
  openAsset: (assetId: string, cameraMove: CameraRequest['kind']) => void;
  highlightAssets: (assetIds: string[]) => void;
  /** Also closes the open asset. */
  clearHighlight: () => void;
  setCameraRequest: (request: CameraRequest | undefined) => void;
}

export function getSearchResultKey(result: SearchResult): string {
  return result.kind === 'asset' ? result.asset.id : `street:${result.street.name}`;
}

export function createMapStore(cache: OfflineCache): StoreApi<MapState> {
  return createStore<MapState>((set, get) => {
    function saveState(change: Partial<SavedMapState>): void {
      set(change);
      const { camera, recentResults } = get();
      void cache.writeEntries({ [CACHE_ENTRY_NAME]: { camera, recentResults } });
    }

    cache.pinEntries(() => [CACHE_ENTRY_NAME]);
    void cache
      .readEntry<SavedMapState>(CACHE_ENTRY_NAME)
      .then((saved) => set({ ...saved, isRestored: true }));

    return {
      isRestored: false,
      camera: undefined,
      recentResults: [],
      filter: NO_FILTER,
      openAssetId: undefined,
      highlightedAssetIds: [],
      cameraRequest: undefined,

      saveCamera: ({ centre, zoom }) => saveState({ camera: { centre, zoom } }),
      saveRecentResult(result) {
        const others = get().recentResults.filter(
          (other) => getSearchResultKey(other) !== getSearchResultKey(result),
        );
        saveState({ recentResults: [result, ...others].slice(0, MAX_RECENT_RESULT_COUNT) });
      },
      updateFilter: (change) => set({ filter: { ...get().filter, ...change } }),
      openAsset: (assetId, kind) =>
        set({ openAssetId: assetId, highlightedAssetIds: [assetId], cameraRequest: { kind } }),
      highlightAssets: (assetIds) =>
        set({ openAssetId: undefined, highlightedAssetIds: assetIds, cameraRequest: { kind: 'fit' } }),
      clearHighlight: () =>
        set({ openAssetId: undefined, highlightedAssetIds: [], cameraRequest: undefined }),
      setCameraRequest: (cameraRequest) => set({ cameraRequest }),
    };
  });
}
