import { z } from 'zod';

import { createRequiredNumberSchema } from '@/lib/forms/textSchemas';
import { findField } from '@/lib/reports/definition';
import { getOperandKind, type OperandKind } from '@/lib/reports/filters';
import type { ReportDateUnit, ReportField, ReportFilter, ReportOperator } from '@/types/api';

const MAX_DURATION = 999;

export interface FilterFormValues {
  field: string;
  operator: ReportOperator;
  /** Text, a number, a date, or "true" or "false". */
  value: string;
  values: string[];
  unit: ReportDateUnit;
}

type Operand = Pick<ReportFilter, 'value' | 'values' | 'unit'>;

const unit = z.custom<ReportDateUnit>();

const operandSchemas: Record<OperandKind, z.ZodType<Operand>> = {
  none: z.object({}),
  unit: z.object({ unit }),
  duration: z.object({
    unit,
    value: createRequiredNumberSchema(
      `Enter a whole number from 1 to ${MAX_DURATION}.`,
      (value) => Number.isInteger(value) && value >= 1 && value <= MAX_DURATION,
    ),
  }),
  options: z.object({ values: z.array(z.string()).min(1, 'Choose at least one.') }),
  date: z.object({ value: z.iso.date('Choose a date.') }),
  bool: z.object({ value: z.stringbool('Choose yes or no.') }),
  number: z.object({ value: createRequiredNumberSchema('Enter a number.') }),
  money: z.object({
    value: createRequiredNumberSchema('Enter an amount.', (value) =>
      /^\d{1,10}(\.\d{1,4})?$/.test(String(value)),
    ).transform(String),
  }),
  text: z.object({ value: z.string().trim().min(1, 'Enter the text to match.') }),
};

export function createFilterSchema(fields: ReportField[]): z.ZodType<ReportFilter, FilterFormValues> {
  return z.custom<FilterFormValues>().transform((form, context) => {
    const field = findField(fields, form.field);
    if (!field) {
      context.addIssue({ code: 'custom', path: ['field'], message: 'Choose a field.' });
      return z.NEVER;
    }
    const operand = operandSchemas[getOperandKind(form.operator, field.column)].safeParse(form);
    operand.error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
    return { field: form.field, operator: form.operator, ...operand.data };
  });
}

export function toFilterFormValues(
  filter: ReportFilter = { field: '', operator: 'equals' },
): FilterFormValues {
  return {
    ...filter,
    value: String(filter.value ?? ''),
    values: filter.values ?? [],
    unit: filter.unit ?? 'year',
  };
}
