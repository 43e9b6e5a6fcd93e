import { useController } from 'react-hook-form';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { emptyFieldInput } from '@/lib/bulk/bulkForm';

import type { BulkForm } from '../data/useBulkForm';
import { BulkValueInput, toFieldOptions } from './BulkValueInput';

const actionOptions = [
  { value: false, label: 'Set a value' },
  { value: true, label: 'Clear the value' },
];

export function BulkChangeSection({ form: { control, setValue, clearErrors }, fields }: BulkForm) {
  const fieldKey = useController({ control, name: 'fieldKey' });
  const isClearing = useController({ control, name: 'isClearing' }).field;
  const field = fields.find(({ key }) => key === fieldKey.field.value);

  function selectField(key: string): void {
    if (key !== field?.key) {
      setValue('newValue', emptyFieldInput);
      setValue('isClearing', false);
      clearErrors('newValue');
      fieldKey.field.onChange(key);
    }
  }

  return (
    <Section title="What to change" gap="md">
      <SelectField
        label="Field"
        placeholder="Choose a field"
        options={toFieldOptions(fields)}
        value={field?.key}
        onChange={selectField}
        error={fieldKey.fieldState.error?.message}
      />
      {field && (!field.required || isClearing.value) && (
        <SegmentedControl
          label="Action"
          options={actionOptions}
          value={isClearing.value}
          onChange={isClearing.onChange}
        />
      )}
      {field && !isClearing.value && (
        <BulkValueInput control={control} name="newValue" field={field} label="New value" isRequired />
      )}
    </Section>
  );
}
