import { groupBy } from '@/lib/collections';
import type {
  ReportColumn,
  ReportResult,
  ReportRow,
  ReportSort,
  ReportValues,
  RunReportRequest,
} from '@/types/api';

import type { ApiState } from '../state';
import { getGroupValue, selectRecords } from './selectRecords';
import type { Measure, ReportRecord } from './subject';

/** The result with every row. */
export function runReport(state: ApiState, request: RunReportRequest): ReportResult {
  const { records, measures, definition, groupColumns, recordColumns, ...selection } = selectRecords(
    state,
    request,
  );
  const isGrouped =
    groupColumns.length > 0 && !request.group_key && (request.layout ?? definition.layout) !== 'records';
  const totalColumns = measures.map((measure) => measure.column);
  const rows = isGrouped
    ? listGroupRows(records, groupColumns, measures)
    : records.map((record) => ({ record_id: record.id, values: getValues(record, recordColumns) }));
  const defaultSort = { key: isGrouped ? totalColumns[0].key : recordColumns[0].key, descending: isGrouped };

  return {
    subject: definition.subject,
    layout: isGrouped ? 'groups' : 'records',
    columns: isGrouped ? [...groupColumns, ...totalColumns] : recordColumns,
    rows: sortRows(rows, request.sort ?? defaultSort),
    row_count: rows.length,
    total_columns: totalColumns,
    totals: calculateMeasures(records, measures),
    filters: selection.filters,
    period_label: selection.fields.find((field) => field.key === selection.periodKey)?.label,
    energy_basis: selection.energyBasis,
  };
}

function listGroupRows(records: ReportRecord[], columns: ReportColumn[], measures: Measure[]): ReportRow[] {
  const getKey = (record: ReportRecord) => columns.map((column) => getGroupValue(record, column));
  return [...groupBy(records, (record) => JSON.stringify(getKey(record))).values()].map((members) => ({
    group_key: getKey(members[0]),
    values: { ...getValues(members[0], columns), ...calculateMeasures(members, measures) },
  }));
}

function getValues(record: ReportRecord, columns: ReportColumn[]): ReportValues {
  const entries = columns.map((column) => {
    const value = getGroupValue(record, column);
    return [
      column.key,
      column.options?.find((option) => option.value === value)?.label ?? value ?? undefined,
    ];
  });
  return Object.fromEntries(entries);
}

function calculateMeasures(records: ReportRecord[], measures: Measure[]): ReportValues {
  return Object.fromEntries(measures.map(({ column, calculate }) => [column.key, calculate(records)]));
}

function sortRows(rows: ReportRow[], { key, descending }: ReportSort): ReportRow[] {
  const getText = (row: ReportRow) => String(row.values[key] ?? '');
  const direction = descending ? -1 : 1;
  return rows.sort(
    (first, second) => direction * getText(first).localeCompare(getText(second), 'en', { numeric: true }),
  );
}
