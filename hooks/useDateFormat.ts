import { useMemo } from 'react';

import {
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
  type Instant,
  toCalendarDate,
} from '@/lib/format/dates';

import { useLookups } from './useLookups';
import { useNow } from './useNow';

export interface DateFormat {
  now: Date;
  timeZone: string;
  /** The organisation's calendar date, as YYYY-MM-DD. */
  today: string;
  /** "Today" or "14 Nov". */
  formatDay: (instant: Instant) => string;
  /** "Today, 16:30" or "14 Nov, 16:30". */
  formatDateTime: (instant: Instant) => string;
  formatTime: (instant: Instant) => string;
}

/** Formats instants in the organisation's time zone, relative to the current minute. */
export function useDateFormat(): DateFormat {
  const timeZone = useLookups().organisation.time_zone;
  const now = useNow();
  return useMemo(
    () => ({
      now,
      timeZone,
      today: toCalendarDate(now, timeZone),
      formatDay: (instant) => formatRelativeDay(instant, timeZone, now),
      formatDateTime: (instant) => formatRelativeDateTime(instant, timeZone, now),
      formatTime: (instant) => formatTime(instant, timeZone),
    }),
    [now, timeZone],
  );
}
