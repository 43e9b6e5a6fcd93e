import { formatCount } from '@/lib/format/numbers';
import type { Lookups, ReportResult, RunReportRequest } from '@/types/api';

import { describeCondition } from './filters';
import { formatDateRange } from './period';

/** Everything that limits a result, in the user's words. */
export function listCriteria(
  request: RunReportRequest,
  result: ReportResult,
  { organisation, asset_types }: Pick<Lookups, 'organisation' | 'asset_types'>,
): string[] {
  const assetType = asset_types.find(({ id }) => id === request.definition?.type_id);
  return [
    request.asset_ids && formatCount(request.asset_ids.length, 'selected asset'),
    describePeriod(request, result),
    assetType && `Asset type is ${assetType.name}`,
    ...result.filters.map((filter) => `${filter.column.label} ${describeCondition(filter, organisation)}`),
  ].filter((criterion) => criterion !== undefined);
}

function describePeriod(
  { start_date, end_date }: RunReportRequest,
  result: ReportResult,
): string | undefined {
  if (start_date && end_date) {
    return `${result.period_label ?? ''} ${formatDateRange({ start_date, end_date })}`.trim();
  }
  return result.energy_basis && 'One year';
}
