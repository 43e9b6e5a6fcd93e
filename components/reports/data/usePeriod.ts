import { useState } from 'react';

import { useLookups } from '@/hooks/useLookups';
import { toCalendarDate } from '@/lib/format/dates';
import { type DateRange, getCalendarPeriod } from '@/lib/reports/period';

const rangeBuilders = {
  thisMonth: (today) => getCalendarPeriod(today, 'month'),
  lastMonth: (today) => getCalendarPeriod(today, 'month', 1),
  thisQuarter: (today) => getCalendarPeriod(today, 'quarter'),
  lastQuarter: (today) => getCalendarPeriod(today, 'quarter', 1),
  thisYear: (today) => getCalendarPeriod(today, 'year'),
  lastYear: (today) => getCalendarPeriod(today, 'year', 1),
  custom: (today, currentRange) => currentRange ?? { ...getCalendarPeriod(today, 'month'), end_date: today },
} satisfies Record<string, (today: string, currentRange: DateRange | undefined) => DateRange>;

export type PeriodPreset = keyof typeof rangeBuilders;

export interface Period {
  /** Undefined for the report's default: all time, or one year of energy. */
  preset?: PeriodPreset;
  range?: DateRange;
  selectPreset: (preset: PeriodPreset | undefined) => void;
  setCustomRange: (range: DateRange) => void;
}

export function usePeriod(): Period {
  const { organisation } = useLookups();
  const [state, setState] = useState<Pick<Period, 'preset' | 'range'>>({});
  return {
    ...state,
    selectPreset: (preset) => {
      const today = toCalendarDate(new Date(), organisation.time_zone);
      setState({ preset, range: preset && rangeBuilders[preset](today, state.range) });
    },
    setCustomRange: (range) => setState({ preset: 'custom', range }),
  };
}
