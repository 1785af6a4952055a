import { addMonths, formatEpochDay, getEasterDay, getWeekday, parseEpochDay } from './calendar-math';

test('epoch days agree with Date from 1960 to 2110', () => {
  const mismatches = [];
  for (let epochDay = -3653; epochDay < 51_135; epochDay++) {
    const date = new Date(epochDay * 86_400_000);
    const expected = date.toISOString().slice(0, 10);
    const isEqual =
      formatEpochDay(epochDay) === expected &&
      parseEpochDay(expected) === epochDay &&
      getWeekday(epochDay) % 7 === date.getUTCDay();
    if (!isEqual) mismatches.push(expected);
  }
  expect(mismatches).toEqual([]);
});

test.each(['2000-04-23', '2008-03-23', '2024-03-31', '2025-04-20', '2038-04-25', '2049-04-18', '2076-04-19'])(
  'getEasterDay returns %s',
  (expected) => {
    expect(formatEpochDay(getEasterDay(Number(expected.slice(0, 4))))).toBe(expected);
  },
);

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -2, '2026-11-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(formatEpochDay(addMonths(parseEpochDay(date), monthCount))).toBe(expected);
});
