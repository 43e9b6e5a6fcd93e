import { useSyncExternalStore } from 'react';

import type { Asset, AssetSummary } from '@/types/api';

import type { OfflineRead } from './offlineRead';
import { useAssets } from './useAssets';
import { useAssetStore } from './useAssetStore';

export interface AssetRead extends OfflineRead<Asset> {
  /** Known for every marker, even one whose details are still loading or are not cached. */
  summary: AssetSummary | undefined;
}

export function useAsset(id: string): AssetRead {
  const assetStore = useAssetStore();
  const { data, error, refetch } = useAssets([id]);
  const summary = useSyncExternalStore(assetStore.subscribe, () => assetStore.getSummary(id));
  return { data: data?.[0], summary: data?.[0] ?? summary, error, refetch };
}
