import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';

import { Text, type TextColor } from './Text';

export interface Detail {
  label: string;
  value: string;
  color?: TextColor;
  columnSpan?: number;
}

export function buildOptionalDetail(label: string, value: string | undefined): Detail {
  return value ? { label, value } : { label, value: 'Not set', color: 'tertiary' };
}

interface DetailGridProps {
  details: Detail[];
  /** "auto" sizes each cell by its text, so a short value moves to the next row instead of wrapping. */
  columnCount?: number | 'auto';
}

/** Light labels over semibold values. */
export function DetailGrid({ details, columnCount = 3 }: DetailGridProps) {
  return (
    <View style={styles.grid}>
      {details.map(({ label, value, color, columnSpan = 1 }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.cell,
            columnCount === 'auto'
              ? styles.autoCell
              : { width: `${Math.floor((1000 * columnSpan) / columnCount) / 10}%` },
          ]}
        >
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="bodyStrong" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { paddingRight: spacing.sm, gap: 1 },
  autoCell: { flexGrow: 1, maxWidth: '100%' },
});
