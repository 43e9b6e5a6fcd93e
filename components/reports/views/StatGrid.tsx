import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { StatCard, type StatCardProps } from '@/components/ui/StatCard';

interface StatGridProps {
  stats: StatCardProps[];
  /** Cards grow from this width to fill each line. */
  cardBasis: number | `${number}%`;
}

export function StatGrid({ stats, cardBasis }: StatGridProps) {
  return (
    <Row wraps gap="md" style={styles.grid}>
      {stats.map((stat) => (
        <StatCard key={stat.label} {...stat} style={[styles.card, { flexBasis: cardBasis }, stat.style]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'stretch' }, card: { flexGrow: 1 } });
