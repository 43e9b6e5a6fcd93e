import type { ReportValueKind } from '@/types/api';

import { createFilterSchema, type FilterFormValues } from './filterForm';

function parseFilter(kind: ReportValueKind, form: Partial<FilterFormValues>) {
  const schema = createFilterSchema([{ column: { key: 'key', label: 'Label', kind }, operators: [] }]);
  return schema.safeParse({ field: 'key', operator: 'equals', value: '', values: [], unit: 'year', ...form });
}

test.each([
  ['number', { value: '7,5' }, { operator: 'equals', value: 7.5 }],
  ['money', { value: '120.50' }, { operator: 'equals', value: '120.5' }],
  ['bool', { value: 'false' }, { operator: 'equals', value: false }],
  ['text', { operator: 'is_empty', value: 'unused' }, { operator: 'is_empty' }],
  ['date', { operator: 'older_than', value: '6' }, { operator: 'older_than', value: 6, unit: 'year' }],
] as const)('a %s filter from %j holds %j', (kind, form, expected) => {
  expect(parseFilter(kind, form).data).toEqual({ field: 'key', ...expected });
});

test.each([
  ['text', { field: '' }, 'Choose a field.'],
  ['text', { value: ' ' }, 'Enter the text to match.'],
  ['number', { value: 'eight' }, 'Enter a number.'],
  ['money', { value: '-1' }, 'Enter an amount.'],
  ['bool', {}, 'Choose yes or no.'],
  ['choice', { operator: 'any_of' }, 'Choose at least one.'],
  ['date', {}, 'Choose a date.'],
  ['date', { operator: 'within_last', value: '1.5' }, 'Enter a whole number from 1 to 999.'],
] as const)('a %s filter from %j is refused with "%s"', (kind, form, expected) => {
  expect(parseFilter(kind, form).error?.issues[0].message).toBe(expected);
});
