import { createRecurrence, formatRecurrenceRule } from './recurrence';

test.each([
  [createRecurrence('daily'), 'FREQ=DAILY'],
  [
    createRecurrence('weekly', { interval: 2, weekdays: [1, 3], count: 8 }),
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE;COUNT=8',
  ],
  [createRecurrence('monthly', { weekdays: [5], weekOrdinals: [1, -1] }), 'FREQ=MONTHLY;BYDAY=1FR,-1FR'],
  [createRecurrence('monthly', { monthDays: [1, 15] }), 'FREQ=MONTHLY;BYMONTHDAY=1,15'],
  [createRecurrence('yearly', { until: '2030-02-28' }), 'FREQ=YEARLY;UNTIL=20300228'],
])('formatRecurrenceRule formats case %#', (recurrence, expected) => {
  expect(formatRecurrenceRule(recurrence)).toBe(expected);
});
