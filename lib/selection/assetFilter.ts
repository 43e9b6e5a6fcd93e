import type { AssetStatus, AssetSummary } from '@/types/api';

export const mapStatuses = ['ok', 'in_work', 'faulty'] as const satisfies AssetStatus[];

/** Which assets the map shows and a loop selects. */
export interface MapFilter {
  /** Empty for all types. */
  typeIds: string[];
  statuses: readonly AssetStatus[];
}

export const NO_FILTER: MapFilter = { typeIds: [], statuses: mapStatuses };

export function matchesFilter(asset: AssetSummary, { typeIds, statuses }: MapFilter): boolean {
  return statuses.includes(asset.status) && (typeIds.length === 0 || typeIds.includes(asset.type_id));
}

export function hasStatusFilter({ statuses }: MapFilter): boolean {
  return statuses.length < mapStatuses.length;
}
