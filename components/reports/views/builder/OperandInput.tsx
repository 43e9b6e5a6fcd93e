import { type Control, useController } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { toOptions } from '@/components/ui/OptionDialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { toggleValue } from '@/lib/collections';
import type { OperandKind } from '@/lib/reports/filters';
import type { ReportColumn, ReportDateUnit, ReportFilter } from '@/types/api';

import type { FilterFormValues } from '../../data/filterForm';
import { ChipField } from './ChipField';

const calendarUnitOptions = toOptions({ week: 'Week', month: 'Month', year: 'Year' });
const durationUnitOptions = toOptions<ReportDateUnit>({
  day: 'Days',
  week: 'Weeks',
  month: 'Months',
  year: 'Years',
});
const boolOptions = toOptions({ true: 'Yes', false: 'No' });

interface OperandInputProps {
  control: Control<FilterFormValues, unknown, ReportFilter>;
  column: ReportColumn;
  kind: OperandKind;
}

export function OperandInput({ control, column, kind }: OperandInputProps) {
  const value = useController({ control, name: 'value' });
  const values = useController({ control, name: 'values' });
  const unit = useController({ control, name: 'unit' }).field;
  const error = value.fieldState.error?.message;
  const valueProps = { value: value.field.value, onChange: value.field.onChange };
  const textProps = { value: value.field.value, onChangeText: value.field.onChange, error };
  const unitProps = { label: 'Unit', value: unit.value, onChange: unit.onChange };

  switch (kind) {
    case 'none':
      return null;
    case 'text':
      return <TextField label="Text" autoCorrect={false} maxLength={200} {...textProps} />;
    case 'number':
      return <TextField label="Number" keyboardType="numbers-and-punctuation" {...textProps} />;
    case 'money':
      return <TextField label="Amount" inputMode="decimal" {...textProps} />;
    case 'date':
      return <DateField label="Date" error={error} {...valueProps} />;
    case 'bool':
      return (
        <Field label="Answer" error={error}>
          <SegmentedControl label="Answer" options={boolOptions} {...valueProps} />
        </Field>
      );
    case 'unit':
      return <SegmentedControl options={calendarUnitOptions} {...unitProps} />;
    case 'duration':
      return (
        <>
          <TextField label={`Number of ${unit.value}s`} inputMode="numeric" {...textProps} />
          <SegmentedControl options={durationUnitOptions} {...unitProps} />
        </>
      );
    case 'options':
      return (
        <ChipField
          label="Any of"
          error={values.fieldState.error?.message}
          options={column.options ?? []}
          values={values.field.value}
          onPress={(option) => values.field.onChange(toggleValue(values.field.value, option))}
        />
      );
  }
}
