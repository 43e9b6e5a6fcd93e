import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';

import { Field, type FieldProps, useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
  disabled?: boolean;
}

/** An input that opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  const inputStyles = useInputStyles();
  const canClear = onClear !== undefined && valueText !== undefined;
  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, !!fieldProps.error && inputStyles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.trigger}
        >
          <Text
            color={valueText === undefined ? 'tertiary' : 'default'}
            numberOfLines={1}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon icon={icon} color="tertiary" />}
        </Touchable>
        {canClear && (
          <IconButton icon={X} label={`Clear ${fieldProps.label}`} color="tertiary" onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
