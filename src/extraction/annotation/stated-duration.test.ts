import { extractRows, TITLE } from '../../../test/support/extract-flyer';
import { summarizeSchedule } from '../../../test/support/typeset-schedule';

test.each([
  [['March 20, 4pm (90 mins)'], '17:30'],
  [['March 20 at 4pm', 'Duration: 45 minutes'], '16:45'],
  [['March 20, 4-6pm (45 min)'], '18:00'],
  [['March 20 at 4pm', '3h'], '17:00'],
  [['March 20 at 4pm', '10 min walk from the station'], '17:00'],
  [['March 20 at 4pm', 'Doors close after 10 minutes'], '17:00'],
])('a flyer with the lines %j ends at %s', (rows, endTime) => {
  expect(extractRows([...TITLE, ...rows])).toMatchObject([{ start: '2027-03-20T16:00', end: `2027-03-20T${endTime}` }]);
});

test('a length beside the title of a schedule entry sets its end, and a length inside the title does not', () => {
  expect(
    summarizeSchedule(`
      Feb 3    9:00 am     Yoga (45 min)
      Feb 4    10:00 am    Forest Walk       2 hrs
      Feb 5    11:00 am    The 20 Minute Play`),
  ).toEqual([
    'Yoga | 2027-02-03T09:00/09:45',
    'Forest Walk | 2027-02-04T10:00/12:00',
    'The 20 Minute Play | 2027-02-05T11:00/12:00',
  ]);
});
