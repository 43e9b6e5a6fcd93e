import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Option } from '@/components/ui/OptionDialog';
import { spacing } from '@/constants/design/tokens';

interface ChipFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  values: Value[];
  onPress: (value: Value) => void;
}

export function ChipField<Value extends string>({
  options,
  values,
  onPress,
  ...fieldProps
}: ChipFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={values.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});
