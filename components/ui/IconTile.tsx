import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { radii } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: colors[tone].soft }]}>
      <Icon icon={icon} size={isLarge ? 28 : 18} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: radii.sm, alignItems: 'center', justifyContent: 'center' },
  largeTile: { width: 64, height: 64, borderRadius: radii.lg },
});
