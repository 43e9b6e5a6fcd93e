import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Option } from '@/components/ui/OptionDialog';
import { Row } from '@/components/ui/Row';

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
      <Row wraps style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={values.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -4 } });
