import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getChartColor } from '@/constants/design/chartColors';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { type Chart, formatPercentage } from '@/lib/reports/charts';

/** Labelled horizontal bars, which suit long names such as streets. */
export function BarList({ chart: { kind, items, total } }: { chart: Chart }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const fullValue = kind === 'shares' ? total : Math.max(...items.map((item) => item.value));
  return (
    <View style={styles.list}>
      {items.map(({ label, value, valueText, tone }, index) => (
        <View key={index} accessible style={styles.item}>
          <Row>
            <Text variant="caption" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <Text variant="captionStrong">{valueText}</Text>
            <Text variant="caption" color="tertiary" style={styles.percentage}>
              {formatPercentage(value, total)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(value / fullValue) * 100}%`,
                  backgroundColor: getChartColor(scheme, kind === 'shares' ? index : 0, tone),
                },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  item: { gap: spacing.xs },
  label: { flex: 1 },
  percentage: { minWidth: 52, textAlign: 'right' },
  track: { borderRadius: radii.full, backgroundColor: colors.sunken },
  bar: { height: 6, minWidth: 6, borderRadius: radii.full },
}));
