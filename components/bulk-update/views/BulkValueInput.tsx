import { useController } from 'react-hook-form';

import { CircuitField } from '@/components/asset-form/views/CircuitField';
import { CustomFieldInput } from '@/components/asset-form/views/CustomFieldInput';
import type { Option } from '@/components/ui/OptionDialog';
import type { BulkField } from '@/lib/bulk/bulkFields';
import { emptyFieldInput } from '@/lib/bulk/bulkForm';

import type { BulkForm } from '../data/useBulkForm';

interface BulkValueInputProps {
  control: BulkForm['form']['control'];
  name: 'filterValue' | 'newValue';
  field: BulkField;
  label: string;
  hint?: string;
  isRequired?: boolean;
}

export function BulkValueInput({
  control,
  name,
  field,
  label,
  hint,
  isRequired = false,
}: BulkValueInputProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const messages = { hint, error: fieldState.error?.message };

  if (field.key === 'circuit_id') {
    return (
      <CircuitField
        label={label}
        isRequired={isRequired}
        value={value.text ? { id: value.text, reference: value.reference } : null}
        onChange={(pillar) =>
          onChange(pillar ? { text: pillar.id, reference: pillar.reference } : emptyFieldInput)
        }
        {...messages}
      />
    );
  }
  return (
    <CustomFieldInput
      field={{ ...field, label, required: isRequired }}
      value={value.text}
      onChange={(text) => onChange({ ...emptyFieldInput, text })}
      {...messages}
    />
  );
}

export function toFieldOptions(fields: BulkField[]): Option<string>[] {
  return fields.map(({ key, label, description }) => ({ value: key, label, description }));
}
