import { groupBy } from '@/lib/collections';
import type { AssetStatus, AssetSummary } from '@/types/api';

import { mapStatuses } from './assetFilter';

export interface SelectionSummary {
  /** The most common type first. */
  typeCounts: { typeId: string; count: number }[];
  /** Only the statuses that occur. */
  statusCounts: { status: AssetStatus; count: number }[];
  streetCount: number;
}

export function summariseSelection(assets: readonly AssetSummary[]): SelectionSummary {
  const assetsByStatus = groupBy(assets, (asset) => asset.status);
  return {
    typeCounts: [...groupBy(assets, (asset) => asset.type_id)]
      .map(([typeId, group]) => ({ typeId, count: group.length }))
      .sort((first, second) => second.count - first.count),
    statusCounts: mapStatuses
      .map((status) => ({ status, count: assetsByStatus.get(status)?.length ?? 0 }))
      .filter(({ count }) => count > 0),
    streetCount: new Set(assets.map((asset) => asset.street).filter(Boolean)).size,
  };
}

const statusRanks: Record<AssetStatus, number> = { faulty: 0, in_work: 1, ok: 2, removed: 3 };

/** Assets that need attention first, then by reference. localeCompare is too slow in Hermes for 2,000 assets. */
export function sortByUrgency(assets: readonly AssetSummary[]): AssetSummary[] {
  return [...assets].sort(
    (first, second) =>
      statusRanks[first.status] - statusRanks[second.status] ||
      first.reference.length - second.reference.length ||
      (first.reference < second.reference ? -1 : 1),
  );
}
