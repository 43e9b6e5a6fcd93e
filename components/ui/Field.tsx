import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing, typography } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isRequired?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above an input and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  isRequired,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[{ gap: 6 }, containerStyle]}>
      <Text variant="captionStrong" color="secondary">
        {label}
        {isRequired && (
          <Text variant="caption" color="tertiary">
            {' (required)'}
          </Text>
        )}
      </Text>
      {children}
      {!!(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'tertiary'}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: MIN_TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary.fill, boxShadow: `0 0 0 1px ${colors.primary.fill}` },
  invalidBox: { borderColor: colors.danger.text },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.danger.text}` },
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
