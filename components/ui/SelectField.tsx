import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { FieldProps } from './Field';
import { type Option, OptionDialog } from './OptionDialog';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
