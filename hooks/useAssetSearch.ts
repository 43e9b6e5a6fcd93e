import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { AssetSearchResult } from '@/lib/assets/searchAssets';
import { MAX_SEARCH_LENGTH } from '@/lib/forms/textSchemas';

import { buildOfflineRead, type OfflineRead } from './offlineRead';
import { useAssetStore } from './useAssetStore';
import { useIsOnline } from './useIsOnline';

/** Does not debounce text. data is undefined for blank text, and the previous result while the next one loads. */
export function useAssetSearch(text: string): OfflineRead<AssetSearchResult> {
  const assetStore = useAssetStore();
  const isOnline = useIsOnline();
  const search = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const query = useQuery({
    queryKey: ['assets', 'search', search, isOnline],
    queryFn: () => (isOnline ? assetStore.searchServer(search) : assetStore.searchCache(search)),
    enabled: search !== '',
    placeholderData: search === '' ? undefined : keepPreviousData,
    staleTime: 0,
  });
  return buildOfflineRead(query.data, query);
}
