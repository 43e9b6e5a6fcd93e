import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';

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

/** Above this scale a single word can be wider than its column. */
const MAX_FIXED_WIDTH_FONT_SCALE = 1.15;

/** Light labels over semibold values. */
export function DetailGrid({ details, columnCount = 3 }: DetailGridProps) {
  const { fontScale } = useLayout();

  function getCellWidthStyle(columnSpan: number): ViewStyle {
    if (columnCount === 'auto') {
      return { flexGrow: 1 };
    }
    const width = `${Math.floor((1000 * columnSpan) / columnCount) / 10}%` as const;
    return fontScale > MAX_FIXED_WIDTH_FONT_SCALE ? { minWidth: width, flexGrow: 1 } : { width };
  }

  return (
    <View style={styles.grid}>
      {details.map(({ label, value, color, columnSpan = 1 }, index) => (
        <View key={index} accessible style={[styles.cell, getCellWidthStyle(columnSpan)]}>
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
  cell: { maxWidth: '100%', paddingRight: spacing.sm, gap: 1 },
});
