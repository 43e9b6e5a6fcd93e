import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FilterChip } from '@/components/ui/FilterChip';
import { type Option, toOptions } from '@/components/ui/OptionDialog';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/design/tokens';
import { setRangeEnd } from '@/lib/reports/period';

import type { Period, PeriodPreset } from '../data/usePeriod';

const historyOptions = toOptions<PeriodPreset>({
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisQuarter: 'This quarter',
  lastQuarter: 'Last quarter',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Custom',
});

const energyOptions: Option<PeriodPreset | undefined>[] = [
  { value: undefined, label: 'Year' },
  { value: 'thisQuarter', label: 'Quarter' },
  { value: 'thisMonth', label: 'Month' },
  { value: 'custom', label: 'Custom' },
];

/** A row of chips that starts with the period, if the report has one. */
export function ReportChips({ period, children }: { period?: Period; children?: ReactNode }) {
  return (
    <View style={[styles.controls, styles.chips]}>
      <ChipRow>
        {period && (
          <FilterChip
            label="Period"
            allLabel="All time"
            options={historyOptions}
            value={period.preset}
            onChange={period.selectPreset}
          />
        )}
        {children}
      </ChipRow>
      {period && <CustomRangeFields period={period} />}
    </View>
  );
}

export function EnergyPeriodControl({ period }: { period: Period }) {
  return (
    <View style={[styles.controls, styles.narrow]}>
      <SegmentedControl
        label="Period"
        options={energyOptions}
        value={period.preset}
        onChange={period.selectPreset}
      />
      <CustomRangeFields period={period} />
    </View>
  );
}

function CustomRangeFields({ period: { preset, range, setCustomRange } }: { period: Period }) {
  if (preset !== 'custom' || !range) {
    return null;
  }
  return (
    <Row gap="md" style={styles.narrow}>
      <DateField
        label="From"
        value={range.start_date}
        onChange={(date) => setCustomRange(setRangeEnd(range, 'start_date', date))}
        containerStyle={styles.field}
      />
      <DateField
        label="To"
        value={range.end_date}
        onChange={(date) => setCustomRange(setRangeEnd(range, 'end_date', date))}
        containerStyle={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  // A chip's touch target is taller than the chip.
  chips: { marginVertical: -6 },
  narrow: { maxWidth: 440 },
  field: { flex: 1 },
});
