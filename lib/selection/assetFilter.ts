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

/** values without value if it is among them, else with it. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
