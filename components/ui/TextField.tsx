import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Field, type FieldProps, useInputStyles } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit such as "W", or a control, at the end of the input. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isRequired,
  containerStyle,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusedStyle = error ? inputStyles.focusedInvalidBox : inputStyles.focusedBox;

  return (
    <Field label={label} hint={hint} error={error} isRequired={isRequired} containerStyle={containerStyle}>
      <View style={[inputStyles.box, !!error && inputStyles.invalidBox, isFocused && focusedStyle]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          // iOS scrolls a multiline input clear of the keyboard only if the input does not scroll itself.
          scrollEnabled={false}
          placeholderTextColor={colors.textTertiary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <Text color="tertiary" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  unit: { paddingRight: spacing.md },
});
