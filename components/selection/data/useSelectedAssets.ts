import { useStore } from 'zustand';

import { useMapStores } from '@/contexts/MapContext';
import type { AssetSummary } from '@/types/api';

/** The ticked assets of the map's selection. */
export function useSelectedAssets(): AssetSummary[] {
  return useStore(useMapStores().selectionStore, (state) => state.selectedAssets);
}
