import { formatDate, formatDateTime, formatDuration, formatRelativeDay } from './dates';
import { formatCount, formatDistance, parseNumber } from './numbers';
import { buildFileName, formatFieldValue } from './text';
import { formatTypeCount } from './typeCount';

test("an instant is shown in the organisation's time zone after the clocks change", () => {
  expect(formatDateTime('2027-03-28T02:30:00Z', 'Europe/London')).toBe('28 Mar 2027, 03:30');
});

test('midnight is hour 00 of the new day', () => {
  expect(formatDateTime('2027-06-30T23:00:00Z', 'Europe/London')).toBe('1 Jul 2027, 00:00');
});

test("a time zone that the device lacks gives the device's time with its offset", () => {
  const deviceTime = new Date(2027, 0, 5, 16, 30);

  expect(formatDateTime(deviceTime, 'Europe/Unknown_To_Device')).toMatch(/^5 Jan 2027, 16:30 GMT[+-]\d/);
});

test('a calendar date does not shift', () => {
  expect(formatDate('2024-05-03')).toBe('3 May 2024');
});

test.each([
  ['2027-01-07T22:30:00Z', 'Today'],
  ['2027-01-07T21:30:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', '2 Jan'],
  ['2026-11-14T12:00:00Z', '14 Nov 2026'],
])('%s is %p in Helsinki on 8 January 2027', (instant, expectedText) => {
  expect(formatRelativeDay(instant, 'Europe/Helsinki', new Date('2027-01-08T12:00:00Z'))).toBe(expectedText);
});

test.each([
  [5_000, '1 min'],
  [3_600_000, '1 hour'],
  [180_000_000, '2 days'],
])('%d ms is %p', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [1, '1 asset'],
  [2000, '2,000 assets'],
])('a count of %d is %p', (count, expectedText) => {
  expect(formatCount(count, 'asset')).toBe(expectedText);
});

test.each([
  [1, 'Column', '1 column'],
  [3, 'Feeder pillar', '3 feeder pillars'],
  [3, 'Columns', '3 × Columns'],
  [3, 'Gully', '3 × Gully'],
  [3, 'LED sign', '3 × LED sign'],
  [3, 'Column with sign', '3 × Column with sign'],
  [3, undefined, '3 assets'],
])('%d of the type %p is %p', (count, typeName, expectedText) => {
  expect(formatTypeCount(count, typeName)).toBe(expectedText);
});

test.each([
  ['8.5', 8.5],
  ['8,5', 8.5],
  ['0,250', 0.25],
  ['1,250', undefined],
  ['1e3', undefined],
  ['', undefined],
])('the typed number %p is %p', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

test.each([
  [0, '0'],
  [false, 'No'],
  [1998, '1998'],
  [null, undefined],
])('the field value %p is shown as %p', (value, expectedText) => {
  expect(formatFieldValue(value)).toBe(expectedText);
});

test('a file name cannot name another directory', () => {
  expect(buildFileName('../Faults: "Q1/Q2"', 'csv')).toBe('Faults Q1 Q2.csv');
});

test.each([
  [347, '350 m'],
  [998, '1 km'],
  [1240, '1.2 km'],
])('%i metres reads "%s"', (metres, expectedText) => {
  expect(formatDistance(metres)).toBe(expectedText);
});
