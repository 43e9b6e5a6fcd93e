import { calculateBounds } from '@/lib/geometry/bounds';
import { selectInPolygon } from '@/lib/geometry/polygon';
import { type MapFilter, matchesFilter } from '@/lib/selection/assetFilter';
import { SelectionLimitError } from '@/lib/selection/selectionLimit';
import type { ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { AssetStore } from '@/services/asset-store/assetStore';
import type { AssetSummary, Position } from '@/types/api';

interface SelectionSources {
  api: ApiClient;
  assetStore: Pick<AssetStore, 'isAreaCached' | 'listSummaries' | 'mergeSummaries' | 'getSummary'>;
}

async function selectOnServer(
  { api, assetStore }: SelectionSources,
  polygon: Position[],
  typeIds: string[],
): Promise<AssetSummary[]> {
  try {
    const body = { polygon, type_ids: typeIds.length > 0 ? typeIds : undefined };
    const { items } = await api.post('/assets/select', { body });
    assetStore.mergeSummaries(items);
    // The store's copy has the pending writes applied.
    return items.map((asset) => assetStore.getSummary(asset.id) ?? asset);
  } catch (error) {
    throw hasErrorCode(error, 'too_many_assets') ? new SelectionLimitError(error.message) : error;
  }
}

/** The assets inside loop that match filter: from the device if it holds the whole area, else from the server. */
export async function selectAssetsInLoop(
  sources: SelectionSources,
  loop: Position[],
  filter: MapFilter,
): Promise<AssetSummary[]> {
  const bounds = calculateBounds(loop);
  const assets = sources.assetStore.isAreaCached(bounds)
    ? selectInPolygon(sources.assetStore.listSummaries(bounds), loop)
    : await selectOnServer(sources, loop, filter.typeIds);
  return assets.filter((asset) => matchesFilter(asset, filter));
}
