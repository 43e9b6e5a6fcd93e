import { StyleSheet, Switch, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <Touchable
        role="none"
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <View>
          <Text variant="bodyStrong">{label}</Text>
          {!!hint && (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          )}
        </View>
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary.fill }}
        thumbColor={colors.textOnFill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
