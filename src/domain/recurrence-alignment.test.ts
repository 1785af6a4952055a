import { createRecurrence } from './recurrence';
import { alignStartToRecurrence, moveRecurrence } from './recurrence-alignment';

const WEDNESDAY_EVENING = {
  allDay: false,
  start: '2027-03-10T23:00:00.000Z',
  end: '2027-03-11T00:30:00.000Z',
  timeZone: 'America/New_York',
};

describe('alignStartToRecurrence', () => {
  test('moves the start to the next selected day and keeps its wall-clock time across daylight saving', () => {
    const recurrence = createRecurrence('weekly', { interval: 2, weekdays: [1] });
    expect(alignStartToRecurrence({ ...WEDNESDAY_EVENING, recurrence })).toMatchObject({
      start: '2027-03-15T22:00:00.000Z',
      end: '2027-03-15T23:30:00.000Z',
    });
  });

  test('keeps the length of a multi-day event', () => {
    const recurrence = createRecurrence('monthly', { monthDays: [-1] });
    const schedule = { allDay: true, start: '2027-02-03', end: '2027-02-05', timeZone: 'UTC', recurrence };
    expect(alignStartToRecurrence(schedule)).toMatchObject({ start: '2027-02-28', end: '2027-03-02' });
  });

  test.each([null, createRecurrence('daily'), createRecurrence('weekly', { weekdays: [1, 3] })])(
    'keeps a start that already matches, case %#',
    (recurrence) => {
      expect(alignStartToRecurrence({ ...WEDNESDAY_EVENING, recurrence })).toMatchObject(WEDNESDAY_EVENING);
    },
  );
});

test.each([
  ['weekly', { weekdays: [1] }, '2027-03-08', '2027-03-09', { weekdays: [2] }],
  ['weekly', { weekdays: [1, 3] }, '2027-03-08', '2027-03-17', { weekdays: [1, 3] }],
  ['weekly', { weekdays: [1, 3] }, '2027-03-08', '2027-03-12', { weekdays: [3, 5] }],
  ['weekly', {}, '2027-03-08', '2027-03-12', {}],
  ['monthly', { monthDays: [1, 15] }, '2027-03-15', '2027-03-16', { monthDays: [1, 16] }],
  ['monthly', { monthDays: [-1] }, '2027-03-31', '2027-03-20', { monthDays: [20] }],
  ['monthly', { weekdays: [2], weekOrdinals: [2] }, '2027-03-09', '2027-03-18', { weekdays: [4], weekOrdinals: [3] }],
  ['monthly', { weekdays: [2], weekOrdinals: [2] }, '2027-03-09', '2027-03-30', { weekdays: [2], weekOrdinals: [-1] }],
  ['monthly', { weekdays: [5], weekOrdinals: [-1] }, '2027-03-26', '2027-03-25', { weekdays: [4], weekOrdinals: [-1] }],
])('moveRecurrence adapts a %s rule with %j from %s to %s', (frequency, days, previousDate, nextDate, expectedDays) => {
  expect(moveRecurrence(createRecurrence(frequency, days), previousDate, nextDate)).toEqual(
    createRecurrence(frequency, expectedDays),
  );
});
