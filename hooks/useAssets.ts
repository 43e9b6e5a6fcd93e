import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildStoreQuery } from '@/services/session/storeQueries';
import type { Asset } from '@/types/api';

import { buildOfflineRead, type OfflineRead } from './offlineRead';
import { useAssetStore } from './useAssetStore';
import { useShallowSnapshot } from './useShallowSnapshot';

/** In the order of ids. Offline, data holds only those that are cached. */
export function useAssets(ids: readonly string[]): OfflineRead<Asset[]> {
  const assetStore = useAssetStore();
  const query = useQuery(buildStoreQuery(['assets', 'details', ids], () => assetStore.loadAssets(ids)));
  const assets = useShallowSnapshot(assetStore.subscribeToDetails, () =>
    ids.flatMap((id) => assetStore.getAsset(id) ?? []),
  );
  useEffect(() => assetStore.retainAssets(ids), [assetStore, ids]);

  const isLoaded = assets.length === ids.length || (query.isFetched && assets.length > 0);
  return buildOfflineRead(isLoaded ? assets : undefined, query);
}
