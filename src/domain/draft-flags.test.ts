import { isEventPast } from './draft-flags';
import { createRecurrence } from './recurrence';

const TIME_ZONE = 'America/New_York';
/** 22:00 on 3 March in `TIME_ZONE`. */
const CURRENT_TIME = '2027-03-04T03:00:00.000Z';

test.each([
  ['2027-03-04T01:00:00.000Z', '2027-03-04T02:00:00.000Z', null, true],
  ['2027-03-04T02:00:00.000Z', '2027-03-04T04:00:00.000Z', null, false],
  ['2027-03-02', '2027-03-02', null, true],
  ['2027-03-02', '2027-03-03', null, false],
  ['2027-02-01', '2027-02-01', createRecurrence('weekly'), false],
  ['2027-02-01', '2027-02-01', createRecurrence('weekly', { count: 2 }), true],
])('isEventPast classifies case %#, from %s to %s', (start, end, recurrence, expected) => {
  const schedule = { allDay: !start.includes('T'), start, end, recurrence, timeZone: TIME_ZONE };
  expect(isEventPast(schedule, CURRENT_TIME, TIME_ZONE)).toBe(expected);
});
