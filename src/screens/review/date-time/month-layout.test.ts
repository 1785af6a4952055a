import { getMonthStart, listGridDates, listMonthStarts, listWeekdays } from './month-layout';
import { getWeekday } from '../../../domain/event-timing';

test.each([1, 2, 3, 4, 5, 6, 7] as const)('with first weekday %i, each date is under its weekday', (firstWeekday) => {
  const weekdays = listWeekdays(firstWeekday);
  expect(weekdays[0]).toBe(firstWeekday);
  const cells = listMonthStarts('2028-06-15').flatMap((monthStart) =>
    listGridDates(monthStart, firstWeekday).flatMap((date, index) => (date ? { date, columnIndex: index % 7 } : [])),
  );
  expect(new Set(cells.map(({ date }) => date)).size).toBe(366);
  expect(cells.map(({ date }) => getWeekday(date))).toEqual(cells.map(({ columnIndex }) => weekdays[columnIndex]));
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-31', -1, '2026-12-01'],
  ['2028-02-29', 12, '2029-02-01'],
])('getMonthStart(%s, %i) is %s', (date, monthOffset, expectedDate) => {
  expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
});
