import { getCalendarPeriod, setRangeEnd } from './period';

test('the month before 31 March is all of February', () => {
  expect(getCalendarPeriod('2028-03-31', 'month', 1)).toEqual({
    start_date: '2028-02-01',
    end_date: '2028-02-29',
  });
});

test('the quarter before January is in the previous year', () => {
  expect(getCalendarPeriod('2027-01-08', 'quarter', 1)).toEqual({
    start_date: '2026-10-01',
    end_date: '2026-12-31',
  });
});

test('a start after the end moves the end', () => {
  const range = setRangeEnd({ start_date: '2027-01-01', end_date: '2027-01-08' }, 'start_date', '2027-02-01');

  expect(range).toEqual({ start_date: '2027-02-01', end_date: '2027-02-01' });
});
