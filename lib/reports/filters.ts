import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { AppliedReportFilter, ReportColumn, ReportOperator } from '@/types/api';

import { formatReportValue, type ReportLocale } from './values';

/** What the user enters after choosing an operator. "unit" is a calendar unit, "duration" a number of them. */
export type OperandKind =
  'none' | 'options' | 'unit' | 'duration' | 'date' | 'bool' | 'number' | 'money' | 'text';

const operatorLabels: Record<ReportOperator, string> = {
  equals: 'is',
  not_equals: 'is not',
  contains: 'contains',
  any_of: 'is',
  none_of: 'is not',
  less_than: 'is less than',
  at_most: 'is at most',
  at_least: 'is at least',
  greater_than: 'is more than',
  in_current: 'is this',
  in_previous: 'was last',
  within_last: 'is within the last',
  within_next: 'is within the next',
  older_than: 'is older than',
  is_empty: 'is not set',
  is_not_empty: 'is set',
};

const dateOperatorLabels: Record<ReportOperator, string> = {
  ...operatorLabels,
  equals: 'is on',
  at_most: 'is on or before',
  at_least: 'is on or after',
};

const operandKindsByOperator: Partial<Record<ReportOperator, OperandKind>> = {
  is_empty: 'none',
  is_not_empty: 'none',
  in_current: 'unit',
  in_previous: 'unit',
  within_last: 'duration',
  within_next: 'duration',
  older_than: 'duration',
};

const operandKindsByColumnKind: Record<ReportColumn['kind'], OperandKind> = {
  text: 'text',
  choice: 'options',
  bool: 'bool',
  number: 'number',
  money: 'money',
  date: 'date',
  datetime: 'date',
  month: 'date',
};

export function getOperandKind(operator: ReportOperator, column: ReportColumn): OperandKind {
  return operandKindsByOperator[operator] ?? operandKindsByColumnKind[column.kind];
}

export function getOperatorLabel(operator: ReportOperator, column: ReportColumn): string {
  return (operandKindsByColumnKind[column.kind] === 'date' ? dateOperatorLabels : operatorLabels)[operator];
}

/** "is older than 6 years". */
export function describeCondition(appliedFilter: AppliedReportFilter, locale: ReportLocale): string {
  const { filter, column } = appliedFilter;
  return `${getOperatorLabel(filter.operator, column)} ${describeOperand(appliedFilter, locale)}`.trim();
}

function describeOperand({ filter, column }: AppliedReportFilter, locale: ReportLocale): string {
  switch (getOperandKind(filter.operator, column)) {
    case 'none':
      return '';
    case 'unit':
      return String(filter.unit);
    case 'duration':
      return formatCount(Number(filter.value), String(filter.unit));
    case 'date':
      return formatDate(String(filter.value));
    case 'text':
      return `“${filter.value}”`;
    case 'options':
      return (filter.values ?? [])
        .map((value) => column.options?.find((option) => option.value === value)?.label ?? value)
        .join(' or ');
    default:
      return formatReportValue(filter.value, column, locale);
  }
}
