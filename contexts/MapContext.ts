import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAssetStore } from '@/hooks/useAssetStore';
import { createMapStore, type MapState } from '@/stores/mapStore';
import { createSelectionStore } from '@/stores/selectionStore';

import { useSessionServices } from './SessionContext';

/** Above the navigator, so that the map's state and the selection survive rotation and other screens. */
export const [MapProvider, useMapStores] = createContextHook(() => {
  const { cache } = useSessionServices();
  const assetStore = useAssetStore();
  const [stores] = useState(() => ({
    mapStore: createMapStore(cache),
    selectionStore: createSelectionStore(),
  }));

  useEffect(
    () =>
      assetStore.subscribe((changes) => {
        stores.selectionStore.getState().applyAssetChanges(changes);
        const { openAssetId, clearHighlight } = stores.mapStore.getState();
        if (openAssetId && changes.removedIds.includes(openAssetId)) {
          clearHighlight();
        }
      }),
    [assetStore, stores],
  );

  return stores;
});

export function useMapState<Value>(selector: (state: MapState) => Value): Value {
  return useStore(useMapStores().mapStore, selector);
}
