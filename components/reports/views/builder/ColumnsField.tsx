import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { toggleValue } from '@/lib/collections';
import { findField, MAX_COLUMN_COUNT } from '@/lib/reports/definition';
import type { ReportField } from '@/types/api';

import { toFieldOption } from './fieldOptions';

interface ColumnsFieldProps {
  fields: ReportField[];
  keys: string[];
  isGrouped: boolean;
  onChange: (keys: string[]) => void;
}

export function ColumnsField({ fields, keys, isGrouped, onChange }: ColumnsFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function toggleColumn(key: string): void {
    const nextKeys = toggleValue(keys, key);
    if (nextKeys.length > 0 && nextKeys.length <= MAX_COLUMN_COUNT) {
      onChange(nextKeys);
    }
  }

  return (
    <>
      <PickerField
        label="Columns"
        placeholder="Choose"
        hint={isGrouped ? 'Shown when you open a group.' : undefined}
        valueText={keys.map((key) => findField(fields, key)?.column.label).join(', ')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Columns"
          subtitle={`From 1 to ${MAX_COLUMN_COUNT}, in the order that you tick them`}
          onClose={() => setIsOpen(false)}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        >
          <View>
            {fields.map(toFieldOption).map(({ value: key, label, description, icon }) => (
              <ListRow
                key={key}
                title={label}
                subtitle={description}
                icon={icon}
                trailing={keys.includes(key) ? String(keys.indexOf(key) + 1) : undefined}
                isChecked={keys.includes(key)}
                onPress={() => toggleColumn(key)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
