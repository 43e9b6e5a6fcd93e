import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { formatDate, toIsoDate } from '@/lib/format/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string | undefined;
  onChange: (date: string) => void;
  onClear?: () => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={value ? formatDate(value) : undefined}
        placeholder="Choose a date"
        icon={Calendar}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          initialDate={value || toIsoDate(new Date())}
          onPick={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
