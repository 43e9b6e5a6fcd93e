import { useState } from 'react';

import { useApi } from '@/contexts/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Asset, HistoryEntry } from '@/types/api';

interface AssetHistory {
  entries: HistoryEntry[];
  hasMore: boolean;
  isLoadingMore: boolean;
  error: unknown;
  loadMore: () => void;
}

/** The entries that came with the asset, followed by older pages on request. */
export function useAssetHistory(asset: Asset): AssetHistory {
  const api = useApi();
  const [isExpanded, setIsExpanded] = useState(false);
  const firstCursor = asset.history_next_cursor;
  const olderEntries = usePagedQuery(
    ['assets', 'history', asset.id, firstCursor],
    (cursor = firstCursor) => api.get('/assets/{id}/history', { path: { id: asset.id }, query: { cursor } }),
    { enabled: isExpanded && firstCursor !== undefined },
  );

  function loadMore(): void {
    if (!isExpanded) {
      setIsExpanded(true);
    } else if (olderEntries.data) {
      olderEntries.loadMore();
    } else {
      void olderEntries.refetch();
    }
  }

  return {
    entries: [...asset.history, ...(olderEntries.data ?? [])],
    hasMore: olderEntries.data ? olderEntries.hasMore : firstCursor !== undefined,
    isLoadingMore: olderEntries.isLoadingMore || (isExpanded && !olderEntries.data && !olderEntries.error),
    error: olderEntries.error,
    loadMore,
  };
}
