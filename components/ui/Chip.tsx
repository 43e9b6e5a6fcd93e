import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatNumber } from '@/lib/format/numbers';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With a value the chip is a checkbox to screen readers; without one it is a button. */
  isSelected?: boolean;
  /** Highlights a chip that stays a button, such as one that opens a list. */
  isHighlighted?: boolean;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isHighlighted = isSelected,
  count,
  icon,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const color = isHighlighted ? 'primary' : 'default';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isHighlighted && styles.highlightedChip]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={isHighlighted ? 'primary' : 'secondary'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** The parent's horizontal padding, which the row scrolls through. */
  inset?: number;
}

export function ChipRow({ children, inset = spacing.lg }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -inset }]}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: inset }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  target: { minHeight: MIN_TOUCH_TARGET, maxWidth: 300, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlightedChip: { borderColor: colors.primary.fill, backgroundColor: colors.primary.soft },
  label: { flexShrink: 1 },
}));
