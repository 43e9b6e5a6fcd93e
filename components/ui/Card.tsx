import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Marks the card whose detail is open beside the list. */
  isSelected?: boolean;
  /** Makes the card a checkbox to screen readers. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isSelected, isChecked, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, style, isSelected && styles.selected];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary.fill, boxShadow: `inset 0 0 0 1px ${colors.primary.fill}` },
}));
