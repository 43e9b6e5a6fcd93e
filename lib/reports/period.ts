import {
  eachMonthOfInterval,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  format,
  parseISO,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subMonths,
  subQuarters,
  subYears,
} from 'date-fns';

import { formatDate, toIsoDate } from '@/lib/format/dates';

/** Calendar dates, both included. */
export interface DateRange {
  start_date: string;
  end_date: string;
}

const calendarUnits = {
  month: { getStart: startOfMonth, getEnd: endOfMonth, subtract: subMonths },
  quarter: { getStart: startOfQuarter, getEnd: endOfQuarter, subtract: subQuarters },
  year: { getStart: startOfYear, getEnd: endOfYear, subtract: subYears },
};

/** The calendar month, quarter or year that is unitsAgo before the one that holds today. */
export function getCalendarPeriod(today: string, unit: keyof typeof calendarUnits, unitsAgo = 0): DateRange {
  const { getStart, getEnd, subtract } = calendarUnits[unit];
  const date = subtract(parseISO(today), unitsAgo);
  return { start_date: toIsoDate(getStart(date)), end_date: toIsoDate(getEnd(date)) };
}

/** Sets one end of range, and the other end too if the range would otherwise run backwards. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const updatedRange = { ...range, [end]: date };
  return updatedRange.start_date <= updatedRange.end_date
    ? updatedRange
    : { start_date: date, end_date: date };
}

export function formatDateRange({ start_date, end_date }: DateRange): string {
  return `${formatDate(start_date)} to ${formatDate(end_date)}`;
}

/** Every YYYY-MM from firstMonth to lastMonth. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months = eachMonthOfInterval({ start: parseISO(firstMonth), end: parseISO(lastMonth) });
  return months.map((month) => format(month, 'yyyy-MM'));
}
