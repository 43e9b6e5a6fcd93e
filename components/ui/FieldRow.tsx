import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

interface FieldRowProps {
  children: ReactNode;
  /** An input moves to the next line rather than become narrower than this. */
  minFieldWidth?: number;
}

/** Inputs that share a line where they fit. */
export function FieldRow({ children, minFieldWidth = 240 }: FieldRowProps) {
  return (
    <Row wraps gap="md" style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={[styles.cell, { flexBasis: minFieldWidth }]}>{field}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
