import { formatDateTime } from '@/lib/format/dates';
import { buildCharts } from '@/lib/reports/charts';
import { listCriteria } from '@/lib/reports/criteria';
import { hasGroups, subjectLabels } from '@/lib/reports/definition';
import {
  buildDocumentTable,
  describeTruncation,
  MAX_PAGE_SIZE,
  type ReportDocument,
} from '@/lib/reports/document';
import { buildUnknownWattageRequest, describeEnergyBasis } from '@/lib/reports/energy';
import { listTotals } from '@/lib/reports/values';
import type { ApiClient } from '@/services/api/apiClient';
import type { Lookups, RunReportRequest } from '@/types/api';

const UNKNOWN_WATTAGE_TITLE = 'Unknown wattage, left out of the total';

export interface DocumentOptions {
  title: string;
  /** A paragraph above the charts. */
  introduction?: string;
  /** The keys of columns and totals that the reader does not need. */
  omittedKeys?: string[];
  hasCharts?: boolean;
}

/** Runs request afresh, with as many rows as a PDF holds. */
export async function loadReportDocument(
  api: ApiClient,
  lookups: Lookups,
  request: RunReportRequest,
  { title, introduction, omittedKeys = [], hasCharts = true }: DocumentOptions,
): Promise<ReportDocument> {
  const { organisation } = lookups;
  const runReport = (body: RunReportRequest) =>
    api.post('/reports/run', { body: { ...body, limit: MAX_PAGE_SIZE } });

  const [result, groups] = await Promise.all([
    runReport(request),
    hasCharts && hasGroups(request)
      ? runReport({ ...request, layout: 'groups', sort: undefined })
      : undefined,
  ]);
  const tableTitle = result.layout === 'groups' ? 'Summary' : subjectLabels[result.subject];
  const tables = [buildDocumentTable(tableTitle, result, organisation, omittedKeys)];
  const notes = [
    introduction,
    result.energy_basis && describeEnergyBasis(result.energy_basis, organisation.currency),
    describeTruncation(tableTitle, result),
  ];

  if (result.layout === 'groups' && Number(result.totals.unknown_count) > 0) {
    const unknownLights = await runReport(buildUnknownWattageRequest(request));
    tables.push(buildDocumentTable(UNKNOWN_WATTAGE_TITLE, unknownLights, organisation, ['wattage_w', 'kwh']));
    notes.push(describeTruncation(UNKNOWN_WATTAGE_TITLE, unknownLights));
  }

  return {
    organisationName: organisation.name,
    title,
    criteria: listCriteria(request, result, lookups),
    producedAt: `${formatDateTime(new Date(), organisation.time_zone)} (${organisation.time_zone})`,
    totals: listTotals(result, organisation).filter((total) => !omittedKeys.includes(total.key)),
    notes: notes.filter((note) => note !== undefined),
    charts: groups ? buildCharts(groups, organisation) : [],
    tables,
  };
}
