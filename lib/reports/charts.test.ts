import type { ReportColumn, ReportResult, ReportValues } from '@/types/api';

import { buildCharts, formatPercentage, getAxisStep } from './charts';

const locale = { currency: 'GBP', time_zone: 'Europe/London' };
const count: ReportColumn = { key: 'count', label: 'Faults', kind: 'number' };
const street: ReportColumn = { key: 'street', label: 'Street', kind: 'text' };
const month: ReportColumn = { key: 'month', label: 'Raised', kind: 'month' };

function buildResult(
  groupColumns: ReportColumn[],
  rows: ReportValues[],
  rowCount = rows.length,
): ReportResult {
  return {
    subject: 'faults',
    layout: 'groups',
    columns: [...groupColumns, count],
    rows: rows.map((values) => ({ values })),
    row_count: rowCount,
    total_columns: [count],
    totals: { count: 100 },
    filters: [],
  };
}

function listItems(result: ReportResult) {
  return buildCharts(result, locale).map((chart) =>
    chart.items.map(({ label, value }) => `${label} ${value}`),
  );
}

test('each grouping field gets a chart that sums over the other', () => {
  const result = buildResult(
    [street, month],
    [
      { street: 'Oval Road', month: '2027-01', count: 4 },
      { street: 'Parkway', month: '2027-01', count: 3 },
      { street: 'Parkway', month: '2027-02', count: 2 },
    ],
  );

  expect(listItems(result)).toEqual([
    ['Parkway 5', 'Oval Road 4'],
    ['Jan 2027 7', 'Feb 2027 2'],
  ]);
});

test('a month without records is drawn as zero', () => {
  const result = buildResult(
    [month],
    [
      { month: '2026-12', count: 1 },
      { month: '2027-02', count: 2 },
    ],
  );

  expect(listItems(result)).toEqual([['Dec 2026 1', 'Jan 2027 0', 'Feb 2027 2']]);
});

test('the group without a value is named after its field', () => {
  expect(listItems(buildResult([street], [{ count: 2 }]))).toEqual([['Street: not set 2']]);
});

test('many groups give a ranking that says how many it shows', () => {
  const rows = Array.from({ length: 20 }, (_, index) => ({ street: `Street ${index}`, count: 5 }));

  expect(buildCharts(buildResult([street], rows), locale)).toMatchObject([
    { kind: 'ranking', note: 'Top 8' },
  ]);
});

test('no chart is drawn from sums over part of the groups', () => {
  expect(
    listItems(buildResult([street, month], [{ street: 'Parkway', month: '2027-01', count: 3 }], 2)),
  ).toEqual([]);
});

test.each([
  [1, 3, '33.3%'],
  [99_999, 100_000, '99.9%'],
  [1, 100_000, '0.1%'],
  [5, 5, '100%'],
])('%d of %d is %s', (part, whole, expected) => {
  expect(formatPercentage(part, whole)).toBe(expected);
});

test.each([
  [1, 1],
  [9, 3],
  [47, 15],
  [830, 250],
])('an axis of four sections up to %d has the step %d', (maxValue, expected) => {
  expect(getAxisStep(maxValue, 4)).toBe(expected);
});
