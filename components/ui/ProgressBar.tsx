import { View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { radii } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[tone].fill }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.full },
}));
