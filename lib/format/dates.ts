import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatCount } from './numbers';

/** A point in time: a Date or an ISO 8601 timestamp. A calendar date is a YYYY-MM-DD string. */
export type Instant = Date | string;

/** Holds undefined for a time zone that this device does not know. */
const wallClockFormats = new Map<string, Intl.DateTimeFormat | undefined>();

function createWallClockFormat(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    return undefined;
  }
}

/** Returns the name as the time zone database spells it, or undefined if this device does not know it. */
export function resolveTimeZone(name: string): string | undefined {
  return createWallClockFormat(name.replaceAll(' ', '_'))?.resolvedOptions().timeZone;
}

/** A device whose system is too old to know timeZone uses its own, and names the offset: "16:30 GMT+2". */
function getWallClock(instant: Instant, timeZone: string): { date: string; time: string } {
  if (!wallClockFormats.has(timeZone)) {
    wallClockFormats.set(timeZone, createWallClockFormat(timeZone));
  }
  const wallClockFormat = wallClockFormats.get(timeZone);
  const localDate = new Date(instant);
  if (!wallClockFormat) {
    return { date: toIsoDate(localDate), time: format(localDate, 'HH:mm O') };
  }
  // Hermes does not support the "longOffset" zone names that time zone libraries read, so this parses digits.
  const [day, month, year, hour, minute] = wallClockFormat.format(localDate).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function toCalendarDate(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).date;
}

/** The calendar date of a Date that date-fns or a date picker built in the device's own time zone. */
export function toIsoDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

/** "2024-05-03" gives "3 May 2024". */
export function formatDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}

/** "16:30". */
export function formatTime(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).time;
}

/** "5 Jan 2027, 16:30". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  return `${formatDate(date)}, ${time}`;
}

const relativeDayNames: Record<number, string | undefined> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow", "14 Nov", or in another year "14 Nov 2025". */
export function formatRelativeDay(instant: Instant, timeZone: string, now: Date): string {
  const date = parseISO(toCalendarDate(instant, timeZone));
  const today = parseISO(toCalendarDate(now, timeZone));
  const pattern = date.getFullYear() === today.getFullYear() ? 'd MMM' : 'd MMM yyyy';
  return relativeDayNames[differenceInCalendarDays(date, today)] ?? format(date, pattern);
}

/** "Today, 16:30" or "5 Jan, 16:30". */
export function formatRelativeDateTime(instant: Instant, timeZone: string, now: Date): string {
  return `${formatRelativeDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** "40 min", "5 hours" or "2 days", rounded down and never below "1 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < millisecondsInHour) {
    return `${Math.max(1, Math.floor(durationMs / millisecondsInMinute))} min`;
  }
  if (durationMs < millisecondsInDay) {
    return formatCount(Math.floor(durationMs / millisecondsInHour), 'hour');
  }
  return formatCount(Math.floor(durationMs / millisecondsInDay), 'day');
}
