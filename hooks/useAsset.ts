import { useSyncExternalStore } from 'react';

import type { Asset, AssetSummary } from '@/types/api';

import type { OfflineRead } from './offlineRead';
import { useAssets } from './useAssets';
import { useAssetStore } from './useAssetStore';

export interface AssetRead extends OfflineRead<Asset> {
  /** Known for every marker, even one whose details are still loading or are not cached. */
  summary: AssetSummary | undefined;
  /** Whether data is older than summary, which the map refreshes from further out. */
  isOutdated: boolean;
}

export function useAsset(id: string): AssetRead {
  const assetStore = useAssetStore();
  const { data, error, refetch } = useAssets([id]);
  const summary = useSyncExternalStore(assetStore.subscribe, () => assetStore.getSummary(id));
  const asset = data?.[0];
  const isOutdated = !!asset && !!summary && asset.version < summary.version;
  return { data: asset, summary: isOutdated ? summary : (asset ?? summary), isOutdated, error, refetch };
}
