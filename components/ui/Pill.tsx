import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { radii, spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export type PillAppearance = Required<Pick<PillProps, 'tone' | 'icon'>>;

/** A status label. It is as wide as its text inside a row. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[tone].soft }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="smallStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
