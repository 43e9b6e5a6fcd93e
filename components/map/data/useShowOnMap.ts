import { useRouter } from 'expo-router';

import { useMapStores } from '@/contexts/MapContext';
import type { Bounds } from '@/types/api';

interface ShowOnMap {
  /** Centres the asset and opens its sheet. */
  showAsset: (assetId: string) => void;
  /** Fits and highlights the assets. */
  showAssets: (assetIds: string[]) => void;
  showBounds: (bounds: Bounds) => void;
}

/** Each function leaves the current screen for the Map tab. */
export function useShowOnMap(): ShowOnMap {
  const router = useRouter();
  const { openAsset, highlightAssets, clearHighlight, setCameraRequest } = useMapStores().mapStore.getState();

  function openMapTab(): void {
    if (router.canDismiss()) {
      router.dismissTo('/');
    } else {
      router.navigate('/');
    }
  }

  return {
    showAsset(assetId) {
      openAsset(assetId, 'fit');
      openMapTab();
    },
    showAssets(assetIds) {
      highlightAssets(assetIds);
      openMapTab();
    },
    showBounds(bounds) {
      clearHighlight();
      setCameraRequest({ kind: 'fit', bounds });
      openMapTab();
    },
  };
}
