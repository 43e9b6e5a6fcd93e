import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getChartColor } from '@/constants/design/chartColors';
import { spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { type Chart, formatPercentage } from '@/lib/reports/charts';

import { BarList } from './BarList';

const RADIUS = 76;
const INNER_RADIUS = 54;

/** A ring that names its largest share, and the bars as its legend. */
export function ShareChart({ chart }: { chart: Chart }) {
  const { colors, scheme } = useTheme();
  const largestItem = chart.items.reduce((largest, item) => (item.value > largest.value ? item : largest));
  return (
    <Row wraps gap="xl" style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <PieChart
          donut
          data={chart.items.map(({ value, tone }, index) => ({
            value,
            color: getChartColor(scheme, index, tone),
          }))}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          centerLabelComponent={() => (
            <View style={styles.centre}>
              <Text variant="heading">{formatPercentage(largestItem.value, chart.total)}</Text>
              <Text variant="small" color="secondary" numberOfLines={1}>
                {largestItem.label}
              </Text>
            </View>
          )}
        />
      </View>
      <View style={styles.legend}>
        <BarList chart={chart} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'center', alignContent: 'center' },
  ring: { pointerEvents: 'none' },
  centre: { maxWidth: 2 * INNER_RADIUS - spacing.lg, alignItems: 'center' },
  legend: { flexGrow: 1, flexBasis: 240 },
});
