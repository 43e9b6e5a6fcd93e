import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/design/colors';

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

export function StatCard({ label, value, hint, icon, tone = 'primary', onPress, style }: StatCardProps) {
  return (
    <Card onPress={onPress} style={style}>
      <Row>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Text variant="caption" color="secondary" style={styles.label}>
          {label}
        </Text>
      </Row>
      <View>
        <Text variant="title">{value}</Text>
        {!!hint && (
          <Text variant="caption" color="tertiary">
            {hint}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
