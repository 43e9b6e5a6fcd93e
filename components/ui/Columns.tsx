import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_GAP, spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';

/** Side by side in a wide window and otherwise stacked. The tree is the same, so a rotation keeps their state. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayout();
  const columnStyle = [styles.stack, isWide && styles.half];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  half: { flex: 1 },
});
