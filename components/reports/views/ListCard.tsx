import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

/** Rows that each open a screen. */
export function ListCard({ rows }: { rows: ListRowProps[] }) {
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <ListRow key={index} hasChevron hasDivider={index < rows.length - 1} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
