import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './Field';
import type { Option } from './OptionDialog';
import { SelectField } from './SelectField';

interface FormSelectFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  options: readonly Option<string>[];
}

/** A SelectField bound to a string value of a react-hook-form form. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <SelectField value={value} onChange={onChange} error={fieldState.error?.message} {...fieldProps} />;
}
