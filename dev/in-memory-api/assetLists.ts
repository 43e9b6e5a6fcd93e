import { countCellAssets } from '@/lib/assets/countCellAssets';
import { searchAssets } from '@/lib/assets/searchAssets';
import { groupBy } from '@/lib/collections';
import { containsPosition } from '@/lib/geometry/bounds';
import { getCellId } from '@/lib/geometry/cells';
import { selectInPolygon } from '@/lib/geometry/polygon';
import { MAX_SELECTION_SIZE } from '@/lib/selection/selectionLimit';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { Asset } from '@/types/api';

import { getPage } from './pagination';
import { listActiveAssets, sortByReference, toAssetResponse } from './queries';
import { getById, requireAssetLimit } from './refusals';
import { defineRoute } from './router';
import type { ApiState } from './state';

interface AssetFilter {
  bbox?: string;
  type_ids?: string[];
  circuit_id?: string;
}

export const assetListRoutes = [
  defineRoute('get', '/assets', 'read_assets', ({ state }, { query }) => {
    const summaries = filterAssets(state, query).map(toAssetSummary);
    if (query.search?.trim()) {
      return searchAssets(summaries, query.search);
    }
    return query.bbox
      ? { items: requireAssetLimit(summaries, 'bbox', 25_000) }
      : getPage(sortByReference(summaries), query);
  }),

  defineRoute('get', '/assets/cells', 'read_assets', ({ state }, { query }) => {
    const cells = groupBy(filterAssets(state, query), (asset) => getCellId(asset, query.zoom));
    return { items: [...cells.values()].map((assets) => countCellAssets(assets, query.zoom)) };
  }),

  defineRoute('post', '/assets/details', 'read_assets', ({ state }, { body }) => {
    const assets =
      body.asset_ids?.map((id) => getById(state.assets, 'asset', id)) ?? filterAssets(state, body);
    return { items: requireAssetLimit(assets, 'bbox', 5000).map(toAssetResponse) };
  }),

  defineRoute('post', '/assets/select', 'read_assets', ({ state }, { body }) => {
    const assets = selectInPolygon(filterAssets(state, body), body.polygon).filter(
      ({ status }) => body.statuses?.includes(status) ?? true,
    );
    return { items: requireAssetLimit(assets, 'polygon', MAX_SELECTION_SIZE).map(toAssetSummary) };
  }),
];

function filterAssets(
  state: ApiState,
  { bbox = '-180,-90,180,90', type_ids = [], circuit_id }: AssetFilter,
): Asset[] {
  const [west, south, east, north] = bbox.split(',').map(Number);
  return listActiveAssets(state).filter(
    (asset) =>
      containsPosition({ west, south, east, north }, asset) &&
      (type_ids.length === 0 || type_ids.includes(asset.type_id)) &&
      (!circuit_id || asset.circuit_id === circuit_id),
  );
}
