import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';

interface ChartCardProps {
  title: string;
  /** A legend or note beside the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChartCard({ title, accessory, style, children }: ChartCardProps) {
  return (
    <Card style={[styles.card, style]}>
      <Row wraps style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
