import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getChartColor } from '@/constants/design/chartColors';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/lib/reports/charts';
import type { RunReportRequest } from '@/types/api';

import { useReportCharts } from '../../data/useReportCharts';
import { BarList } from './BarList';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { ShareChart } from './ShareChart';

export function ReportCharts({ request }: { request: RunReportRequest }) {
  const charts = useReportCharts(request);
  if (charts.length === 0) {
    return null;
  }
  return (
    <Row wraps gap="md" style={styles.charts}>
      {charts.map((chart, index) => (
        <ChartCard
          key={index}
          title={chart.title}
          accessory={
            <Text variant="caption" color="tertiary">
              {chart.note}
            </Text>
          }
          style={styles.card}
        >
          <ChartContent chart={chart} />
        </ChartCard>
      ))}
    </Row>
  );
}

function ChartContent({ chart }: { chart: Chart }) {
  const { scheme } = useTheme();
  switch (chart.kind) {
    case 'shares':
      return <ShareChart chart={chart} />;
    case 'ranking':
      return <BarList chart={chart} />;
    case 'months':
      return (
        <ColumnChart
          labels={chart.items.map((item) => item.label)}
          series={[
            {
              name: 'in total',
              color: getChartColor(scheme, 0),
              values: chart.items.map((item) => item.value),
            },
          ]}
        />
      );
  }
}

const styles = StyleSheet.create({
  charts: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
