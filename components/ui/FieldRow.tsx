import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Row } from './Row';

interface FieldRowProps {
  children: ReactNode;
  /** An input moves to the next line rather than become narrower than this, at the default text size. */
  minFieldWidth?: number;
}

/** Inputs that share a line where they fit. */
export function FieldRow({ children, minFieldWidth = 240 }: FieldRowProps) {
  const flexBasis = minFieldWidth * useLayout().fontScale;
  return (
    <Row wraps gap="md" style={styles.row}>
      {Children.map(children, (field) => field && <View style={[styles.cell, { flexBasis }]}>{field}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
