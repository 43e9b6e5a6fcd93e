import { formatNumber } from '@/lib/format/numbers';
import type { ReportColumn, ReportResult } from '@/types/api';

import type { Chart } from './charts';
import { formatReportValue, listTableColumns, type ReportLocale, type ReportTotal } from './values';

/** The largest page that the API returns, and so the row limit of a PDF. It covers the largest selection. */
export const MAX_PAGE_SIZE = 2000;

export interface DocumentTable {
  title: string;
  columns: { label: string; isNumeric: boolean }[];
  rows: string[][];
  totalRow?: string[];
}

/** The content of a PDF, as plain text. */
export interface ReportDocument {
  organisationName: string;
  title: string;
  criteria: string[];
  producedAt: string;
  totals: ReportTotal[];
  notes: string[];
  charts: Chart[];
  tables: DocumentTable[];
}

export function isNumericColumn(column: ReportColumn): boolean {
  return column.kind === 'number' || column.kind === 'money';
}

export function buildDocumentTable(
  title: string,
  result: ReportResult,
  locale: ReportLocale,
  omittedKeys: string[] = [],
): DocumentTable {
  const columns = listTableColumns(result).filter((column) => !omittedKeys.includes(column.key));
  const totalCells = columns.map((column) =>
    column.key in result.totals ? formatReportValue(result.totals[column.key], column, locale) : '',
  );
  return {
    title,
    columns: columns.map((column) => ({ label: column.label, isNumeric: isNumericColumn(column) })),
    rows: result.rows.map((row) =>
      columns.map((column) => formatReportValue(row.values[column.key], column, locale)),
    ),
    totalRow: result.layout === 'groups' ? ['Total', ...totalCells.slice(1)] : undefined,
  };
}

/** Says that the table named title lacks rows; undefined when it is complete. */
export function describeTruncation(title: string, { rows, row_count }: ReportResult): string | undefined {
  if (rows.length === row_count) {
    return undefined;
  }
  return (
    `The table “${title}” has the first ${formatNumber(rows.length)} of ${formatNumber(row_count)} rows. ` +
    'The totals cover them all, and the CSV export has every row.'
  );
}
