import { extractRows } from '../../../../test/support/extract-flyer';
import { formatRecurrenceRule } from '../../../domain/recurrence';

test.each([
  ['Fun Run', 'Registration 8:00, race starts 9:15', '09:15'],
  ['Developer Day', 'Check-in 9:00, talks start 10:00', '10:00'],
  ['Fun Run', 'Gates open 8:00, start 9:15', '09:15'],
  ['Copper Sky', 'Doors 8:00, show 9:15', '21:15'],
  ['Late Night Breakfast', '10:00 - 11:30', '22:00'],
])('"%s" with "%s" starts at %s', (title, times, startTime) => {
  expect(extractRows([`[110] ${title}`, '', 'Saturday, March 20', times])).toMatchObject([
    { start: `2027-03-20T${startTime}` },
  ]);
});

test.each([
  [['Wednesdays in April', '7-9pm'], '04-07T19:00', 'FREQ=WEEKLY;BYDAY=WE;UNTIL=20270430'],
  [['8 Tuesdays from 6 April', '7-9pm'], '04-06T19:00', 'FREQ=WEEKLY;BYDAY=TU;COUNT=8'],
  [['Until 14 May', 'Tue-Thu 10am-5pm'], '03-02T10:00', 'FREQ=WEEKLY;BYDAY=TU,WE,TH;UNTIL=20270514'],
  [['2nd & 4th Saturdays', 'May - October, 8am - 1pm'], '05-08T08:00', 'FREQ=MONTHLY;BYDAY=2SA,4SA;UNTIL=20271031'],
])('the lines %j start a series at %s with the rule %s', (rows, start, rule) => {
  const [event] = extractRows(['[110] Clay Club', '', ...rows]);

  expect(event).toMatchObject({ title: 'Clay Club', start: `2027-${start}`, locationName: null });
  expect(formatRecurrenceRule(event.recurrence)).toBe(rule);
});
