import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

/** Turns a table of labels, such as roleLabels, into options in the same order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** The dialog calls onClose first. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export function OptionDialog<Value>({ title, options, value, onSelect, onClose }: OptionDialogProps<Value>) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label }) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <Dialog title={title} onClose={onClose}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup">
        {matchingOptions.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {option.icon && <Icon icon={option.icon} color={isSelected ? 'primary' : 'secondary'} />}
              <View style={styles.text}>
                <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'primary' : 'default'}>
                  {option.label}
                </Text>
                {!!option.description && (
                  <Text variant="caption" color="secondary">
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon icon={Check} color="primary" />}
            </Touchable>
          );
        })}
      </View>
      {matchingOptions.length === 0 && <Text color="secondary">Nothing to choose from.</Text>}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  selectedOption: { backgroundColor: colors.primary.soft },
  text: { flex: 1 },
}));
