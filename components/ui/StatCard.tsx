import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { useLayout } from '@/hooks/useLayout';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export interface StatCardProps {
  label: string;
  value: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The average width of a figure's characters in the title variant. */
const CHARACTER_WIDTH = 13.5;

export function StatCard({ label, value, hint, icon, tone = 'primary', onPress, style }: StatCardProps) {
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(Infinity);
  // A figure shrinks rather than wrap between its digits.
  const isLongValue = value.length * CHARACTER_WIDTH * fontScale > width;
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <Row>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Text variant="caption" color="secondary" style={styles.label}>
          {label}
        </Text>
      </Row>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Text variant={isLongValue ? 'heading' : 'title'}>{value}</Text>
        {!!hint && (
          <Text variant="caption" color="tertiary">
            {hint}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'space-between' }, label: { flex: 1 } });
