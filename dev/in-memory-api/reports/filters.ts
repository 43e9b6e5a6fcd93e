import { parseISO, sub } from 'date-fns';
import { toCalendarDate, toIsoDate } from '@/lib/format/dates';
import type { AppliedReportFilter, ReportOperator, ReportValueKind } from '@/types/api';

import type { ReportRecord } from './subject';

/** The part of the server's operators that matchesFilter implements. */
export const operatorsByKind: Record<ReportValueKind, ReportOperator[]> = {
  text: ['contains', 'equals', 'is_empty'],
  choice: ['any_of'],
  bool: ['equals'],
  number: ['equals', 'at_least', 'at_most', 'is_empty'],
  money: ['is_empty'],
  date: ['older_than', 'at_least', 'at_most', 'is_empty'],
  datetime: ['older_than', 'at_least', 'at_most'],
  month: [],
};

export function matchesFilter(
  { values }: ReportRecord,
  { column, filter }: AppliedReportFilter,
  timeZone: string,
): boolean {
  const storedValue = values[column.key] ?? '';
  if (storedValue === '') {
    return filter.operator === 'is_empty';
  }
  const value = column.kind === 'datetime' ? toCalendarDate(String(storedValue), timeZone) : storedValue;
  const operand = filter.value ?? '';
  switch (filter.operator) {
    case 'contains':
      return String(value).toLowerCase().includes(String(operand).toLowerCase());
    case 'equals':
      return String(value).toLowerCase() === String(operand).toLowerCase();
    case 'any_of':
      return filter.values?.includes(String(value)) ?? false;
    case 'at_least':
      return value >= operand;
    case 'at_most':
      return value <= operand;
    case 'older_than': {
      const today = parseISO(toCalendarDate(new Date(), timeZone));
      return String(value) < toIsoDate(sub(today, { [`${filter.unit}s`]: operand }));
    }
    default:
      return false;
  }
}
