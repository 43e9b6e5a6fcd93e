import { useMapState } from '@/contexts/MapContext';
import { useAssets } from '@/hooks/useAssets';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useShallowSnapshot } from '@/hooks/useShallowSnapshot';
import type { AssetSummary } from '@/types/api';

const NO_IDS: string[] = [];

/** The open asset, or the assets that another screen asked to show. Those outside loaded areas are fetched. */
export function useHighlightedAssets(): { assets: AssetSummary[]; isLoaded: boolean } {
  const assetStore = useAssetStore();
  const assetIds = useMapState((state) => state.highlightedAssetIds);
  const details = useAssets(assetIds.every(assetStore.getSummary) ? NO_IDS : assetIds);
  const assets = useShallowSnapshot(assetStore.subscribe, () =>
    assetIds.flatMap((assetId) => assetStore.getSummary(assetId) ?? assetStore.getAsset(assetId) ?? []),
  );
  return { assets, isLoaded: details.data !== undefined || !!details.error };
}
