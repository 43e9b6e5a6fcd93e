import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/Text';
import { spacing, typography } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { formatNumber } from '@/lib/format/numbers';
import { getAxisStep } from '@/lib/reports/charts';

const PLOT_HEIGHT = 168;
const SECTION_COUNT = 4;
const AXIS_WIDTH = 44;
const MAX_BAR_WIDTH = 24;
const BAR_GAP = 2;
const LABEL_CHARACTER_WIDTH = 8;

export interface ColumnSeries {
  name: string;
  color: string;
  /** One for each label. */
  values: number[];
}

interface ColumnChartProps {
  labels: string[];
  series: ColumnSeries[];
}

export function ColumnChart({ labels, series }: ColumnChartProps) {
  const [width, setWidth] = useState(0);
  const description = labels
    .map(
      (label, index) =>
        `${label}: ${series.map(({ name, values }) => `${values[index]} ${name}`).join(', ')}`,
    )
    .join('. ');
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > AXIS_WIDTH && <Plot labels={labels} series={series} width={width - AXIS_WIDTH} />}
    </View>
  );
}

function Plot({ labels, series, width }: ColumnChartProps & { width: number }) {
  const { colors } = useTheme();
  const slotWidth = width / labels.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (slotWidth * 0.64) / series.length);
  const slotGap = slotWidth - series.length * barWidth - (series.length - 1) * BAR_GAP;
  const step = getAxisStep(Math.max(...series.flatMap(({ values }) => values)), SECTION_COUNT);
  // The library pads two nested views by initialSpacing, so its effect depends on the layout engine.
  const spacer = { value: 0, barWidth: slotGap / 2, spacing: 0, frontColor: 'transparent' };
  const bars = labels.flatMap((_, index) =>
    series.map(({ color, values }, seriesIndex) => ({
      value: values[index],
      frontColor: color,
      spacing: seriesIndex === series.length - 1 ? slotGap : BAR_GAP,
    })),
  );

  return (
    <>
      <BarChart
        data={[spacer, ...bars]}
        width={width}
        height={PLOT_HEIGHT}
        barWidth={barWidth}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        noOfSections={SECTION_COUNT}
        maxValue={step * SECTION_COUNT}
        formatYLabel={(label) => formatNumber(Number(label))}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisThickness={0}
        yAxisTextStyle={[typography.small, { color: colors.textTertiary }]}
        xAxisColor={colors.inputBorder}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.border}
        disableScroll
        disablePress
      />
      <AxisLabels labels={labels} slotWidth={slotWidth} />
    </>
  );
}

/** The library clips a label to its own bar, so the labels are drawn here and thinned out to fit. */
function AxisLabels({ labels, slotWidth }: { labels: string[]; slotWidth: number }) {
  const labelWidth = labels[0].length * LABEL_CHARACTER_WIDTH + spacing.lg;
  const interval = Math.ceil(labelWidth / slotWidth);
  const lastLabelIndex = labels.length - Math.ceil(interval / 2);
  return (
    <View style={styles.labels}>
      {labels.map(
        (label, index) =>
          (lastLabelIndex - index) % interval === 0 && (
            <Text
              key={index}
              variant="small"
              color="tertiary"
              numberOfLines={1}
              style={[styles.label, { width: labelWidth, left: (index + 0.5) * slotWidth - labelWidth / 2 }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: PLOT_HEIGHT + spacing.xxl },
  labels: { height: spacing.xl, marginLeft: AXIS_WIDTH },
  label: { position: 'absolute', top: spacing.sm, textAlign: 'center' },
});
