import type { Tone } from '@/constants/design/colors';
import { groupBy, sumValues } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import type { FieldValue, ReportColumn, ReportResult } from '@/types/api';

import { formatEnergy } from './energy';
import { listMonths } from './period';
import {
  formatGroupLabel,
  formatMonth,
  getValueTone,
  isCustomField,
  listGroupColumns,
  type ReportLocale,
} from './values';

const MAX_SHARE_COUNT = 6;
const MAX_RANKED_COUNT = 8;
const MAX_MONTH_COUNT = 24;

export interface ChartItem {
  label: string;
  value: number;
  valueText: string;
  tone?: Tone;
}

export interface Chart {
  /** "shares" holds every group, "ranking" the largest ones and "months" a sequence without gaps. */
  kind: 'shares' | 'ranking' | 'months';
  title: string;
  /** Says which groups are left out. */
  note?: string;
  total: number;
  items: ChartItem[];
}

/** Whether the charts of result depend on groups after its last row. */
export function needsMoreGroups(result: ReportResult): boolean {
  const columns = listGroupColumns(result);
  return result.rows.length < result.row_count && (columns.length > 1 || columns[0]?.kind === 'month');
}

/** One chart of the first measure for each grouping field. result must be in its default order. */
export function buildCharts(result: ReportResult, locale: ReportLocale): Chart[] {
  if (needsMoreGroups(result)) {
    return [];
  }
  return listGroupColumns(result)
    .map((column) => buildChart(result, column, locale))
    .filter((chart) => chart.items.length > 0);
}

function buildChart(result: ReportResult, column: ReportColumn, locale: ReportLocale): Chart {
  const [measure] = result.total_columns;
  const isEnergy = result.energy_basis !== undefined;
  const title = `${isEnergy ? 'Energy' : measure.label} by ${describeGrouping(column)}`;
  const total = Number(result.totals[measure.key]);
  const rowsByValue = groupBy(result.rows, (row) => row.values[column.key]);

  function measureGroup(groupValue: FieldValue): Pick<ChartItem, 'value' | 'valueText'> {
    const rows = rowsByValue.get(groupValue) ?? [];
    const value = sumValues(rows.map((row) => Number(row.values[measure.key] ?? 0)));
    return { value, valueText: isEnergy ? formatEnergy(value) : formatNumber(value) };
  }

  if (column.kind === 'month') {
    const groupMonths = [...rowsByValue.keys()].filter((value) => typeof value === 'string').sort();
    const months =
      groupMonths.length > 0 ? listMonths(groupMonths[0], groupMonths[groupMonths.length - 1]) : [];
    const items = months
      .slice(-MAX_MONTH_COUNT)
      .map((month) => ({ label: formatMonth(month), ...measureGroup(month) }));
    const note = months.length > items.length ? `Latest ${items.length} months` : undefined;
    return { kind: 'months', title, note, total, items };
  }

  const items = [...rowsByValue]
    .map(([value, [row]]) => ({
      label: formatGroupLabel(row, [column], locale),
      tone: getValueTone(value, column),
      ...measureGroup(value),
    }))
    .filter((item) => item.value > 0);
  // Statuses keep their workflow order.
  if (!items[0]?.tone) {
    items.sort((first, second) => second.value - first.value);
  }
  // A second ring would reuse the colours of the first for other groups.
  const hasShares = column === result.columns[0] && items.length > 1 && items.length <= MAX_SHARE_COUNT;
  return {
    kind: hasShares ? 'shares' : 'ranking',
    title,
    note: items.length > MAX_RANKED_COUNT ? `Top ${MAX_RANKED_COUNT}` : undefined,
    total,
    items: items.slice(0, MAX_RANKED_COUNT),
  };
}

/** The column's label as part of a sentence: "asset type". A custom label keeps its case. */
function describeGrouping({ key, kind, label }: ReportColumn): string {
  if (kind === 'month') {
    return 'month';
  }
  return isCustomField(key) ? label : label.replace(' (W)', '').toLowerCase();
}

/** Rounds towards the middle at the ends, so that only none gives "0%" and only all gives "100%". */
export function formatPercentage(part: number, whole: number): string {
  const percentage = (part / whole) * 100;
  const isPartial = part > 0 && whole - part > 0.01;
  return `${formatNumber(isPartial ? Math.min(99.9, Math.max(0.1, percentage)) : percentage, 1)}%`;
}

/** The smallest round whole step with which sectionCount steps reach maxValue. */
export function getAxisStep(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const precision = Math.max(1, magnitude / 2);
  return Math.ceil(minStep / precision) * precision;
}
