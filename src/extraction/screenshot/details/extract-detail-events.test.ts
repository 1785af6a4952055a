import { extractScreenshotRows, STATUS_BAR } from '../../../../test/support/typeset-screenshot';

function extractBooking(rows: string[]) {
  return extractScreenshotRows([STATUS_BAR, '[50] Harbor Tour', ...rows, 'Add to calendar']);
}

test.each([
  ['3 hours', '13:30'],
  ['50 mins with Kai', '11:20'],
  ['PG-13, 2 hr 15 min', '12:45'],
  ['12 min walk', '11:30'],
  ['3 hours ago', '11:30'],
  ['harbortours 3h', '11:30'],
])('a booking at 10:30 with the line %j ends at %s', (row, endTime) => {
  expect(extractBooking(['Friday, March 19, 10:30 AM', row])).toMatchObject([{ end: `2027-03-19T${endTime}` }]);
});

test('a drop-off before a pick-up is the start', () => {
  const rows = ['Drop-off: Mar 19, 6:00 PM', 'Pick-up: March 19, 11:00 PM'];
  expect(extractBooking(rows)).toMatchObject([{ start: '2027-03-19T18:00', end: '2027-03-19T23:00' }]);
});

test.each(['Price goes up March 12 at 11:59 PM', 'Fan presale\nFri, March 12, 10:00 AM'])(
  '%j does not replace a date without a time',
  (row) => {
    expect(extractBooking(['March 19 - 21, 2027', row])).toMatchObject([{ start: '2027-03-19', end: '2027-03-21' }]);
  },
);

test('an unknown label beside a known one is no value when values are below their labels', () => {
  const rows = ['Date || Time', 'March 19 || 6:00 PM', 'Venue || Seats Left', 'Oak Hall || 42'];
  expect(extractBooking(rows)).toMatchObject([{ locationName: 'Oak Hall' }]);
});

test.each([
  [['[60] Open Mic\nNight'], 'Open Mic Night'],
  [["You're invited to", "[38] Theo's Birthday Party"], "Theo's Birthday Party"],
  [['[40] 45 Minute Intro Call', 'Renee Albright'], '45 Minute Intro Call'],
])('the heading %j yields the title %j', (rows, title) => {
  const detailRows = ['Friday, March 19, 7:30 PM', 'Oak Hall', 'Add to calendar'];
  expect(extractScreenshotRows([STATUS_BAR, ...rows, ...detailRows])).toMatchObject([{ title }]);
});

test.each([
  ['Fri, Mar 12, 2027', '2027-03-12T15:30'],
  ['Sun, Mar 14, 2027', '2027-03-14T15:30'],
])('reads the unlabelled end row %s of a calendar form', (endDay, end) => {
  const rows = ['[50] Workshop', 'All-day', 'Fri, Mar 12, 2027 || 2:00 PM', `${endDay} || 3:30 PM`, 'Does not repeat'];
  expect(extractScreenshotRows([STATUS_BAR, ...rows])).toMatchObject([
    { title: 'Workshop', start: '2027-03-12T14:00', end },
  ]);
});
