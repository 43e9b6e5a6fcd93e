import { format, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getChartColor } from '@/constants/design/chartColors';
import { radii } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { sumValues } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import type { MonthlyFaultCount } from '@/types/api';

import { ChartCard } from '../charts/ChartCard';
import { ColumnChart, type ColumnSeries } from '../charts/ColumnChart';

export function MonthlyFaultsChart({ months }: { months: MonthlyFaultCount[] }) {
  const { colors, scheme } = useTheme();
  if (months.every((month) => month.raised_count === 0 && month.fixed_count === 0)) {
    return null;
  }
  const series: ColumnSeries[] = [
    { name: 'raised', color: getChartColor(scheme, 0), values: months.map((month) => month.raised_count) },
    { name: 'fixed', color: colors.success.fill, values: months.map((month) => month.fixed_count) },
  ];
  const legend = (
    <Row gap="lg">
      {series.map(({ name, color, values }) => (
        <Row key={name}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="secondary">
            {`${formatNumber(sumValues(values))} ${name}`}
          </Text>
        </Row>
      ))}
    </Row>
  );
  return (
    <ChartCard title="Faults in the last 12 months" accessory={legend}>
      <ColumnChart labels={months.map(({ month }) => format(parseISO(month), 'MMM'))} series={series} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: radii.full } });
