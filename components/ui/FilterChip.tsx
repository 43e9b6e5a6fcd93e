import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from './Chip';
import { type Option, OptionDialog } from './OptionDialog';

interface FilterChipProps<Value> {
  label: string;
  /** The option that removes the filter, such as "All suppliers". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a list of values to filter by. */
export function FilterChip<Value>({ label, allLabel, options, value, onChange }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isHighlighted={selectedOption !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog<Value | undefined>
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
