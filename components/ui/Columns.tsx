import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_GAP, spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side in a wide window and otherwise stacked. The tree is the same, so a rotation keeps their state. */
export function Columns({ first, second }: ColumnsProps) {
  const isSideBySide = useLayout().isWide;
  const columnStyle = [styles.stack, isSideBySide && styles.half];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      {(isSideBySide || !!second) && <View style={columnStyle}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  half: { flex: 1 },
});
