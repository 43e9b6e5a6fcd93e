import { Platform } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { Field, type FieldProps } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { FieldRule } from '@/lib/forms/customValues';

interface CustomFieldInputProps extends Pick<FieldProps, 'error' | 'hint' | 'containerStyle'> {
  field: FieldRule;
  /** The value as toFieldText gives it. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
}

const boolOptions = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];
const optionalBoolOptions = [...boolOptions, { value: '', label: 'Not set' }];

// The decimal pad on iOS has no minus sign.
const signedNumberKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The input that suits the kind of field. */
export function CustomFieldInput({ field, value, onChange, onBlur, ...otherProps }: CustomFieldInputProps) {
  const fieldProps = { label: field.label, isRequired: field.required, ...otherProps };
  const onClear = field.required ? undefined : () => onChange('');

  switch (field.kind) {
    case 'date':
      return <DateField value={value} onChange={onChange} onClear={onClear} {...fieldProps} />;
    case 'choice': {
      // A stored value stays visible after its option is removed.
      const labels =
        value === '' || field.options.includes(value) ? field.options : [...field.options, value];
      const options = labels.map((label) => ({ value: label, label }));
      return (
        <SelectField options={options} value={value} onChange={onChange} onClear={onClear} {...fieldProps} />
      );
    }
    case 'bool':
      return (
        <Field {...fieldProps}>
          <SegmentedControl
            label={field.label}
            options={field.required ? boolOptions : optionalBoolOptions}
            value={value}
            onChange={onChange}
          />
        </Field>
      );
    default:
      return (
        <TextField
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardType={field.kind === 'number' ? signedNumberKeyboard : 'default'}
          {...fieldProps}
        />
      );
  }
}
