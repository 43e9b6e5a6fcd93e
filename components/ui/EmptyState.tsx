import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { spacing } from '@/constants/design/tokens';

import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'primary', children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.centred}>
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {children && (
        <Row wraps style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { maxWidth: 360, gap: spacing.xs },
  centred: { textAlign: 'center' },
  actions: { justifyContent: 'center' },
});
