import { useLookups } from '@/hooks/useLookups';
import { buildCharts, type Chart, needsMoreGroups } from '@/lib/reports/charts';
import { MAX_PAGE_SIZE } from '@/lib/reports/document';
import type { RunReportRequest } from '@/types/api';

import { useReportResult } from './useReportResult';

/** Shares the request of the table's first page of groups, and loads more only if a chart needs them. */
export function useReportCharts(request: RunReportRequest): Chart[] {
  const { organisation } = useLookups();
  const groupsRequest: RunReportRequest = { ...request, layout: 'groups', sort: undefined };
  const firstPage = useReportResult(groupsRequest).data;
  const isIncomplete = firstPage !== undefined && needsMoreGroups(firstPage);
  const allGroups = useReportResult({ ...groupsRequest, limit: MAX_PAGE_SIZE }, isIncomplete).data;
  const result = isIncomplete ? allGroups : firstPage;
  const charts = result ? buildCharts(result, organisation) : [];
  // Beside another chart, a single bar only repeats the total.
  const comparingCharts = charts.filter(({ items }) => items.length > 1);
  return comparingCharts.length > 0 ? comparingCharts : charts;
}
