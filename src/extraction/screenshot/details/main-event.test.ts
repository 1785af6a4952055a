import { extractScreenshotRows, STATUS_BAR } from '../../../../test/support/typeset-screenshot';

const EVENT_ROWS = [STATUS_BAR, '[50] Harbor Jazz Night', 'Friday, March 19, 7:30 PM', 'Oak Hall', 'Add to calendar'];
const MAIN_EVENT = { title: 'Harbor Jazz Night', start: '2027-03-19T19:30', fields: { start: { reason: null } } };

test.each([
  ['sale dates', ['Presale: March 10, 10:00 AM', 'Public onsale: March 12, 10:00 AM']],
  ['a deadline in a table', ['Registration closes || March 17, 5:00 PM']],
  ['a superseded time', ['Previous time: March 12, 9:00 AM']],
  ['related events', ['More events from this group', 'Blues Jam', 'April 2, 8 PM', 'Folk Club', 'April 9, 8 PM']],
  ['a discussion', ['[40] Discussion', 'Ken Ito', 'April 3 at 8 PM is on too']],
  ['past editions', ['March 20, 2026', 'March 21, 2025']],
  ['dates in another column', ['> [24] Apr 2, 8 PM', '> [24] Apr 9, 8 PM']],
])('an event page with %s yields only its main event', (_name, rows) => {
  expect(extractScreenshotRows([...EVENT_ROWS, ...rows])).toMatchObject([MAIN_EVENT]);
});

test('a deadline stays in the notes', () => {
  expect(extractScreenshotRows([...EVENT_ROWS, 'RSVP by March 15'])[0]?.notes).toContain('RSVP by March 15');
});

test('aligned dates of one size are a list', () => {
  const rows = [
    STATUS_BAR,
    '[50] My Appointments',
    '[38] Eye Exam',
    'Mar 16, 8:30 AM',
    '[38] Checkup',
    'Apr 2, 3:15 PM',
  ];
  expect(extractScreenshotRows(rows).map(({ start }) => start)).toEqual(['2027-03-16T08:30', '2027-04-02T15:15']);
});

test("a newsletter's date does not make its upcoming events an aside", () => {
  const rows = [STATUS_BAR, 'March 1, 2027', 'Upcoming events', 'Mar 16, 6 PM || Book Fair', 'Apr 2, 7 PM || Concert'];
  expect(extractScreenshotRows(rows).map(({ title }) => title)).toEqual(['Book Fair', 'Concert']);
});

test('a poster headed "Upcoming Events" keeps every labelled entry', () => {
  const rows = ['[50] Upcoming Events', '[38] Book Fair', 'When: Mar 16, 6 PM', '[38] Concert', 'When: Apr 2, 7 PM'];
  const events = extractScreenshotRows(rows.map((row) => `= ${row}`));
  expect(events.map(({ start }) => start)).toEqual(['2027-03-16T18:00', '2027-04-02T19:00']);
});

test('date badges are a list although one other line states a day', () => {
  const badges = ['MAR\n16 || Seed Swap\n1:00 PM', 'APR\n2 || Tax Clinic\n5:30 PM', 'APR\n9 || Story Hour\n10:00 AM'];
  const rows = [STATUS_BAR, '[50] My Bookings', 'Open today 9:30 am - 8 pm', ...badges];
  expect(extractScreenshotRows(rows).map(({ start }) => start)).toEqual([
    '2027-03-16T13:00',
    '2027-04-02T17:30',
    '2027-04-09T10:00',
  ]);
});

test('"History" in a timetable is a subject', () => {
  const rows = [STATUS_BAR, '[50] Exams', 'Maths || May 3, 9 AM', 'History || May 4, 9 AM', 'Physics || May 5, 9 AM'];
  expect(extractScreenshotRows(rows).map(({ title }) => title)).toEqual(['Maths', 'History', 'Physics']);
});

test('a logo above the confirmation is no title', () => {
  const rows = [STATUS_BAR, '[48] SlotWise', '[48] Booking confirmed', '[38] Beard Trim', 'March 19 at 11:15 AM'];
  expect(extractScreenshotRows(rows)).toMatchObject([{ title: 'Beard Trim' }]);
});

test.each([
  ['"From" and "To"', ['From || Mar 19, 2:00 PM', 'To || Mar 20, 4:00 PM']],
  ['an arrival and a departure', ['Arrival || Mar 19, 2:00 PM', 'Departure || Mar 20, 4:00 PM']],
  ['a booking date', ['Booking date || Mar 9', 'Check-in || Mar 19, 2:00 PM', 'Check-out || Mar 20, 4:00 PM']],
  ['labelled times only', ['Mar 19 - Mar 20, 2027', 'Check-in: from 2:00 PM', 'Check-out: until 4:00 PM']],
  ['time windows', ['Check-in || Mar 19, 2:00 PM - 8:00 PM', 'Check-out || Mar 20, 1:00 PM - 4:00 PM']],
  [
    'a location under each label',
    ['Pick-up', 'Dover Airport', 'Mar 19, 2:00 PM', 'Drop-off', 'Dover Airport', 'Mar 20, 4:00 PM'],
  ],
  ['a wrapped range', ['March 19 2027 at 2:00 PM EDT to\nMarch 20 2027 at 4:00 PM EDT']],
])('a booking with %s is one interval', (_name, rows) => {
  expect(extractScreenshotRows([STATUS_BAR, 'Booking confirmed', '[48] Lakeside Cabin', ...rows])).toMatchObject([
    { title: 'Lakeside Cabin', start: '2027-03-19T14:00', end: '2027-03-20T16:00' },
  ]);
});

test.each([
  ['a weekday beside the time', ['Sat 7:00 PM - 9:00 PM', 'March 27']],
  ['a weekday below the date', ['[44] March 27', '[26] Saturday', '[26] 7:00 PM - 9:00 PM']],
  ['a time in a sentence', ['March 27', 'Join us for music on March 27, 7 to 9 PM']],
])('a page with %s keeps both parts of its timing', (_name, rows) => {
  expect(extractScreenshotRows([STATUS_BAR, '[50] Harbor Jazz Night', ...rows, 'Add to calendar'])).toMatchObject([
    { start: '2027-03-27T19:00', end: '2027-03-27T21:00' },
  ]);
});

test('an "End" column does not flag the rows of a table', () => {
  const rows = [
    'Class || Date || Start || End',
    'Judo || May 3 || 9:00 AM || 10:00 AM',
    'Yoga || May 4 || 6:00 PM || 7:00 PM',
  ];
  expect(extractScreenshotRows([STATUS_BAR, ...rows]).map(({ fields }) => fields.start.reason)).toEqual([null, null]);
});

test.each([
  ['three columns', ['9:00 AM || 9:30 AM || 10:00 AM']],
  ['two columns', ['9:00 - 9:30 AM || 9:30 - 10:00 AM', '10:00 - 10:30 AM || 10:30 - 11:00 AM']],
])('a slot picker with %s behind a confirmation is ignored', (_name, slotRows) => {
  const dialog = ['= [44] Booking confirmed', '= [38] Beard Trim', '= March 19 at 11:15 AM'];
  expect(
    extractScreenshotRows([STATUS_BAR, 'Select a time', 'March 18', ...slotRows, ...dialog, '1:00 PM || 1:30 PM']),
  ).toMatchObject([{ title: 'Beard Trim', start: '2027-03-19T11:15', fields: { start: { reason: null } } }]);
});

test('a poster title does not extend into the excluded line below it', () => {
  const rows = [STATUS_BAR, '[80] Jazz Night', 'Presale: March 10, 10:00 AM', 'March 19, 7:30 PM', 'Add to calendar'];
  expect(extractScreenshotRows(rows)).toMatchObject([{ title: 'Jazz Night', start: '2027-03-19T19:30' }]);
});
