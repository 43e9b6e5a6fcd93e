import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { getTextColor, Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** "danger" confirms a destructive action, "dangerSoft" offers one, and "ghost" reads as a link. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSoft' | 'ghost';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

const labelColors: Record<ButtonVariant, TextColor> = {
  primary: 'onFill',
  secondary: 'default',
  danger: 'onFill',
  dangerSoft: 'danger',
  ghost: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = labelColors[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getTextColor(colors, color)} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary.fill },
  secondary: { backgroundColor: colors.sunken, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger.fill },
  dangerSoft: { backgroundColor: colors.danger.soft },
  ghost: { paddingHorizontal: spacing.md },
}));
