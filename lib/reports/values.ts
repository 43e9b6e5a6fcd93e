import { format, parseISO } from 'date-fns';

import type { Tone } from '@/constants/design/colors';
import { formatDateTime } from '@/lib/format/dates';
import { formatMoney, formatNumber, formatWattage } from '@/lib/format/numbers';
import { formatFieldValue, joinDetails } from '@/lib/format/text';
import type { FieldValue, Organisation, ReportColumn, ReportResult, ReportRow } from '@/types/api';

import { formatEnergy } from './energy';

export type ReportLocale = Pick<Organisation, 'currency' | 'time_zone'>;

const tonesByOption: Record<string, Tone | undefined> = {
  ok: 'success',
  in_work: 'warning',
  faulty: 'danger',
  open: 'danger',
  ticketed: 'primary',
  fixed: 'success',
  assigned: 'primary',
  in_progress: 'warning',
  completed: 'success',
  flagged: 'warning',
  accepted: 'primary',
  recovered: 'success',
  p1: 'danger',
  p2: 'warning',
};

// A fixed number of decimals keeps the digits of a column in line.
const tenthsFormat = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export function isCustomField(key: string): boolean {
  return key.startsWith('custom.');
}

/** Returns the column's label for no value, or else an empty string. */
export function formatReportValue(
  value: FieldValue | undefined,
  column: ReportColumn,
  locale: ReportLocale,
): string {
  if (value === undefined || value === null) {
    return column.empty_label ?? '';
  }
  if (typeof value === 'number' && !isCustomField(column.key)) {
    return /(kwh|days)$/.test(column.key) ? tenthsFormat.format(value) : formatNumber(value, 2);
  }
  switch (column.kind) {
    case 'money':
      return formatMoney(String(value), locale.currency);
    case 'datetime':
      return formatDateTime(String(value), locale.time_zone);
    case 'month':
      return formatMonth(String(value));
    default:
      return formatFieldValue(value, column.kind === 'date' ? 'date' : undefined) ?? '';
  }
}

/** "2027-01" gives "Jan 2027". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

/** The tone of a status or priority; undefined in any other column. */
export function getValueTone(value: FieldValue | undefined, column: ReportColumn): Tone | undefined {
  if (column.key !== 'status' && column.key !== 'priority') {
    return undefined;
  }
  const option = column.options?.find(({ label }) => label === value);
  return (option && tonesByOption[option.value]) ?? 'neutral';
}

export function listGroupColumns(result: ReportResult): ReportColumn[] {
  return result.layout === 'groups' ? result.columns.slice(0, -result.total_columns.length) : [];
}

/** Lights of unknown wattage have rows of their own, so their count needs no column. */
export function listTableColumns(result: ReportResult): ReportColumn[] {
  return result.columns.filter((column) => column.key !== 'unknown_count');
}

/** Names a group so that it reads without the column headings: "Column · 70 W". */
export function formatGroupLabel(row: ReportRow, columns: ReportColumn[], locale: ReportLocale): string {
  return joinDetails(...columns.map((column) => formatGroupValue(row.values[column.key], column, locale)));
}

function formatGroupValue(value: FieldValue | undefined, column: ReportColumn, locale: ReportLocale): string {
  if (column.key === 'wattage_w') {
    return typeof value === 'number' ? formatWattage(value) : 'Unknown wattage';
  }
  const text = formatReportValue(value, column, locale);
  const needsLabel = text === '' || column.kind === 'bool' || column.kind === 'number';
  return needsLabel ? `${column.label}: ${text || 'not set'}` : text;
}

export interface ReportTotal {
  key: string;
  label: string;
  value: string;
}

export function listTotals({ total_columns, totals }: ReportResult, locale: ReportLocale): ReportTotal[] {
  return total_columns.map(({ key, ...column }) =>
    key === 'total_kwh'
      ? { key, label: 'Total energy', value: formatEnergy(Number(totals[key])) }
      : {
          key,
          label: column.label,
          value: formatReportValue(totals[key], { key, ...column }, locale) || '–',
        },
  );
}
