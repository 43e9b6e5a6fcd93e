import { indexById, upsertById } from '@/lib/collections';
import type { SavedReport, SaveReportRequest } from '@/types/api';

import { encodeCsv } from '../csv';
import { publishTopics } from '../events';
import { getPage } from '../pagination';
import { createConflictError, getById, requireAssetLimit } from '../refusals';
import { defineRoute } from '../router';
import { type ApiState, createId } from '../state';
import { operatorsByKind } from './filters';
import { getOverview } from './overview';
import { runReport } from './runReport';
import { selectRecords, subjectBuilders } from './selectRecords';

const MAX_LISTED_ASSETS = 2000;

/** Each subject has its main fields and measures, not all of the server's. */
export const reportRoutes = [
  defineRoute('get', '/reports/overview', 'run_reports', getOverview),

  defineRoute('get', '/reports/fields', 'run_reports', ({ state }, { query }) => {
    const { fields, defaultColumns } = subjectBuilders[query.subject](state, query.type_id);
    return {
      items: fields.map((column) => ({ column, operators: operatorsByKind[column.kind] })),
      default_columns: defaultColumns,
    };
  }),

  defineRoute('post', '/reports/run', 'run_reports', ({ state }, { body }) => {
    const result = runReport(state, body);
    const { items, next_cursor } = getPage(result.rows, body);
    return { ...result, rows: items, next_cursor };
  }),

  defineRoute('post', '/reports/export', 'run_reports', ({ state }, { body }) => {
    const { columns, rows } = runReport(state, body);
    return encodeCsv([
      columns.map((column) => column.label),
      ...rows.map((row) => columns.map((column) => row.values[column.key])),
    ]);
  }),

  defineRoute('post', '/reports/assets', 'run_reports', ({ state }, { body }) => {
    const assetsById = indexById(selectRecords(state, body).records.flatMap((record) => record.assets));
    const assets = [...assetsById.values()].filter((asset) => asset.status !== 'removed');
    return { items: requireAssetLimit(assets, 'result', MAX_LISTED_ASSETS) };
  }),

  defineRoute('get', '/reports/definitions', 'run_reports', ({ state }) => ({
    items: state.savedReports
      .map((report) => ({ ...report, unavailable_fields: findUnavailableFields(state, report) }))
      .sort((first, second) => first.name.localeCompare(second.name)),
  })),

  defineRoute('post', '/reports/definitions', 'run_reports', ({ state }, { body }) =>
    saveReport(state, createId(state), body),
  ),

  defineRoute('put', '/reports/definitions/{id}', 'run_reports', ({ state }, { path, body }) =>
    saveReport(state, getById(state.savedReports, 'report', path.id).id, body),
  ),

  defineRoute('delete', '/reports/definitions/{id}', 'run_reports', ({ state }, { path }) => {
    const report = getById(state.savedReports, 'report', path.id);
    state.savedReports = state.savedReports.filter((other) => other !== report);
    publishTopics(state, 'reports');
  }),
];

function saveReport(state: ApiState, id: string, request: SaveReportRequest): SavedReport {
  const report = { ...request, id, name: request.name.trim(), unavailable_fields: [] };
  if (
    state.savedReports.some(
      (other) => other.id !== id && other.name.toLowerCase() === report.name.toLowerCase(),
    )
  ) {
    throw createConflictError('report_name_taken', `name ${report.name} is used by another report`);
  }
  state.savedReports = upsertById(state.savedReports, [report]);
  publishTopics(state, 'reports');
  return report;
}

function findUnavailableFields(
  state: ApiState,
  { definition }: SavedReport,
): SavedReport['unavailable_fields'] {
  const { subject, type_id, filters = [], group_by, subgroup_by, columns = [] } = definition;
  const { fields } = subjectBuilders[subject](state, type_id);
  const customFields = state.asset_types.flatMap((assetType) => assetType.fields);
  return [...new Set([...filters.map((filter) => filter.field), group_by, subgroup_by, ...columns])]
    .filter((key) => key !== undefined)
    .filter((key) => !fields.some((field) => field.key === key))
    .map((key) => ({
      key,
      label: customFields.find((field) => `custom.${field.key}` === key)?.label ?? key,
    }));
}
