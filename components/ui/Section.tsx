import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';

import { Row } from './Row';
import { Text, type TextColor } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: TextColor;
  action?: ReactNode;
  /** Adds space above a header that is a row of a list. */
  isInList?: boolean;
}

export function SectionHeader({ title, color = 'tertiary', action, isInList }: SectionHeaderProps) {
  return (
    <Row style={isInList && styles.listHeader}>
      <Text role="heading" aria-level={2} variant="overline" color={color} style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  /** The space between children. List rows need none. */
  gap?: keyof typeof spacing;
}

export function Section({ children, gap, ...headerProps }: SectionProps) {
  return (
    <View style={{ gap: gap ? spacing.sm : spacing.xs }}>
      <SectionHeader {...headerProps} />
      <View style={gap && { gap: spacing[gap] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, listHeader: { paddingTop: spacing.sm } });
