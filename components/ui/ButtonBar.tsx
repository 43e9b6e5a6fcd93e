import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

/** Buttons that share the width, and wrap when they do not fit. The main action goes last. */
export function ButtonBar({ children }: { children: ReactNode }) {
  return (
    <Row wraps>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
