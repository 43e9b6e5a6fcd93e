import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

/** A card for rows that bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
