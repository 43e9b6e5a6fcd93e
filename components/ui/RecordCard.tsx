import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Card } from './Card';
import { CheckMark } from './CheckMark';
import { Row } from './Row';
import { Text } from './Text';

export interface RecordCardState {
  onPress?: () => void;
  /** Marks the card whose detail is open beside the list. */
  isSelected?: boolean;
  /** Makes the card a checkbox, which onPress toggles. */
  isChecked?: boolean;
}

interface RecordCardProps extends RecordCardState {
  title: string;
  subtitle: string;
  /** A pill in the top corner. */
  badge?: ReactNode;
  pills?: ReactNode;
  /** Text in the bottom corner. */
  footnote?: string;
  isUrgent?: boolean;
}

/** One record of a list, such as a fault or a claim. */
export function RecordCard({
  title,
  subtitle,
  badge,
  pills,
  footnote,
  isUrgent,
  ...cardState
}: RecordCardProps) {
  const styles = useStyles();
  return (
    <Card {...cardState} style={[styles.card, isUrgent && styles.urgentCard]}>
      {cardState.isChecked !== undefined && <CheckMark isChecked={cardState.isChecked} />}
      <View style={styles.body}>
        <View>
          <Row>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            {badge}
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Row wraps>
          {pills}
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.footnote}>
            {footnote}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  urgentCard: { borderColor: colors.danger.fill },
  body: { flex: 1, gap: spacing.sm },
  fill: { flex: 1 },
  footnote: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
