import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/contexts/SessionContext';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useLookups } from '@/hooks/useLookups';
import { createAssetMatcher } from '@/lib/assets/searchAssets';
import { appendMissing } from '@/lib/collections';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { AssetSummary, Position } from '@/types/api';

const MAX_PILLAR_COUNT = 30;

/** Feeder pillars that match searchText: those on this device, nearest to origin first, and then the server's. */
export function usePillars(
  searchText: string,
  origin: Position | undefined,
): { pillars: AssetSummary[]; isLoading: boolean; error: Error | null } {
  const api = useApi();
  const assetStore = useAssetStore();
  const typeIds = useLookups()
    .asset_types.filter(({ is_feeder_pillar }) => is_feeder_pillar)
    .map(({ id }) => id);
  const search = useDebouncedSearch(searchText);
  const query = useQuery({
    queryKey: ['assets', 'pillars', typeIds, search],
    queryFn: () =>
      api.get('/assets', {
        query: { type_ids: typeIds, search: search || undefined, limit: MAX_PILLAR_COUNT },
      }),
    enabled: typeIds.length > 0,
    placeholderData: keepPreviousData,
  });
  const [cachedPillars] = useState(() =>
    assetStore
      .listSummaries()
      .filter(({ type_id }) => typeIds.includes(type_id))
      .sort((first, second) =>
        origin
          ? measureDistanceMetres(origin, first) - measureDistanceMetres(origin, second)
          : first.reference.localeCompare(second.reference),
      ),
  );

  const cachedMatches = cachedPillars.filter(createAssetMatcher(search));
  const pillars = appendMissing(cachedMatches, query.data?.items ?? []).slice(0, MAX_PILLAR_COUNT);
  return { pillars, isLoading: query.isLoading, error: query.error };
}
