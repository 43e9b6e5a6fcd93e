import { calculateBounds } from '@/lib/geometry/bounds';
import { selectInPolygon } from '@/lib/geometry/polygon';
import { type MapFilter, matchesFilter } from '@/lib/selection/assetFilter';
import { SelectionLimitError } from '@/lib/selection/selectionLimit';
import type { ApiClient } from '@/services/api/apiClient';
import { ConnectionError, hasErrorCode } from '@/services/api/errors';
import type { AssetStore } from '@/services/asset-store/assetStore';
import type { AssetSummary, Position } from '@/types/api';

interface SelectionSources {
  api: ApiClient;
  assetStore: Pick<
    AssetStore,
    'isAreaCached' | 'isAreaCurrent' | 'listSummaries' | 'mergeSummaries' | 'getSummary'
  >;
  isOnline: boolean;
}

async function selectOnServer(
  { api, assetStore }: SelectionSources,
  polygon: Position[],
  { typeIds, statuses }: MapFilter,
): Promise<AssetSummary[]> {
  try {
    const body = { polygon, type_ids: typeIds.length > 0 ? typeIds : undefined, statuses: [...statuses] };
    const { items } = await api.post('/assets/select', { body });
    assetStore.mergeSummaries(items);
    // The store's copy has the pending writes applied.
    return items.map((asset) => assetStore.getSummary(asset.id) ?? asset);
  } catch (error) {
    throw hasErrorCode(error, 'too_many_assets') ? new SelectionLimitError(error.message) : error;
  }
}

/** Resolves to undefined if the device's copy of the area is current, or is all that can be had. */
async function selectOnServerIfNeeded(
  sources: SelectionSources,
  loop: Position[],
  filter: MapFilter,
): Promise<AssetSummary[] | undefined> {
  const bounds = calculateBounds(loop);
  const isCached = sources.assetStore.isAreaCached(bounds);
  if (sources.isOnline ? sources.assetStore.isAreaCurrent(bounds) : isCached) {
    return undefined;
  }
  try {
    return await selectOnServer(sources, loop, filter);
  } catch (error) {
    if (isCached && error instanceof ConnectionError) {
      return undefined;
    }
    throw error;
  }
}

/** The assets inside loop that match filter. */
export async function selectAssetsInLoop(
  sources: SelectionSources,
  loop: Position[],
  filter: MapFilter,
): Promise<AssetSummary[]> {
  const assets =
    (await selectOnServerIfNeeded(sources, loop, filter)) ??
    selectInPolygon(sources.assetStore.listSummaries(calculateBounds(loop)), loop);
  return assets.filter((asset) => matchesFilter(asset, filter));
}
