import { sumValues } from '@/lib/collections';
import { getCellId, getCellTile } from '@/lib/geometry/cells';
import type { AssetStatus, AssetSummary, CellCount } from '@/types/api';

/** The status counts and mean position of assets, which must be one or more in the same cell of zoom. */
export function countCellAssets(
  assets: Pick<AssetSummary, 'lat' | 'lng' | 'status'>[],
  zoom: number,
): CellCount {
  const countStatus = (status: AssetStatus) => assets.filter((asset) => asset.status === status).length;
  return {
    ...getCellTile(getCellId(assets[0], zoom), zoom),
    lat: sumValues(assets.map((asset) => asset.lat)) / assets.length,
    lng: sumValues(assets.map((asset) => asset.lng)) / assets.length,
    ok_count: countStatus('ok'),
    faulty_count: countStatus('faulty'),
    in_work_count: countStatus('in_work'),
  };
}
