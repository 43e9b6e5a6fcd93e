import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  hint?: string;
}

/** A SwitchRow bound to a boolean value of a react-hook-form form. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
