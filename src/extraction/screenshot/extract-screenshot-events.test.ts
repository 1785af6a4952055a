import { extractScreenshotEvents } from './extract-screenshot-events';
import { typesetFlyer } from '../../../test/support/typeset-flyer';
import { extractScreenshotRows, SCREENSHOT_CONTEXT, STATUS_BAR } from '../../../test/support/typeset-screenshot';
import { normalizeDocument } from '../layout/normalize-document';

const MAIL_HEADER = ['From: Ann Lee', 'Date: March 5, 2027 at 9:12 AM'];

function extractPhoneRows(rows: string[]) {
  return extractScreenshotRows([STATUS_BAR, ...rows]);
}

test.each([
  ['labelled flyer', ['[90] Spring Gala', 'Date: March 20', 'Time: 7pm', 'Venue: Oak Hall', 'Register']],
  ['flyer with questions', ['Bored?', 'Hungry?', '[90] Pizza Night', 'March 20, 7pm']],
  ['agenda that starts with a time', ['9:00 || Welcome address', '10:00 || Keynote', '12:00 || Lunch']],
])('a %s is no screenshot', (_name, rows) => {
  expect(extractScreenshotEvents(normalizeDocument(typesetFlyer(rows)), SCREENSHOT_CONTEXT)).toBeNull();
});

test.each([
  ['order receipt', ['[48] Order confirmed', 'Placed on March 7, 2027', 'Wireless Mouse', 'Total || $20.00']],
  ['cancelled event', ['[48] Jazz Night', 'Canceled', 'Friday, March 19 at 8 PM']],
  ['map listing', ['[48] Corner Cafe', 'Open · Closes 10 PM', 'Monday || 11 AM - 10 PM', 'Tuesday || 11 AM - 10 PM']],
  ['newest-first list', ['Ann || 2:41 PM', 'Book Club || Yesterday', 'Leo || Mar 3']],
])('a screenshot of a %s yields no event', (_name, rows) => {
  expect(extractPhoneRows(rows)).toEqual([]);
});

test.each([
  [
    'flyer with a left-aligned title',
    ['[70] Annual Members\nMeeting', '[40] and Potluck', 'March 20, 7pm', 'Oak Hall'],
  ],
  ['weekly timetable', ['[50] Classes', 'Judo || Sunday 9:00am', 'Yoga || Friday 6:00pm', 'Tango || Tuesday 7:00pm']],
  [
    'table with a "Home" column',
    ['Date || Home || Away', 'Apr 3 || Swifts || Owls', 'Apr 10 || Larks || Swifts', 'Apr 17 || Owls || Larks'],
  ],
])('a status bar does not change the events of a %s', (_name, rows) => {
  const expected = extractScreenshotRows(rows).map(({ title, start }) => ({ title, start }));
  expect(expected).not.toEqual([]);
  expect(extractPhoneRows(rows)).toMatchObject(expected);
});

test("a desktop's menu bar and clock are ignored", () => {
  const rows = ['Safari File Edit || Mon Mar 8 2:45 PM', '= [50] Jazz Night', '= March 19', '= Oak Hall', '= 7:30 PM'];
  expect(extractScreenshotRows(rows)).toMatchObject([{ title: 'Jazz Night', start: '2027-03-19T19:30' }]);
});

describe('emails', () => {
  test('the sent date anchors a weekday', () => {
    const rows = [...MAIL_HEADER, 'Subject: Re: Budget review', 'We will meet on Monday at 4pm.'];
    expect(extractScreenshotRows(rows)).toMatchObject([{ title: 'Budget review', start: '2027-03-08T16:00' }]);
  });

  test('the subject supplies a timing that the body omits', () => {
    const rows = [...MAIL_HEADER, 'Subject: Lunch Tuesday 12:30?', 'Does that work for you?'];
    expect(extractScreenshotRows(rows)).toMatchObject([{ title: 'Lunch', start: '2027-03-09T12:30' }]);
  });

  test('each sentence with its own activity and day is an event', () => {
    const body = 'The budget review is on March 11 at 2pm. The team lunch is on March 19 at noon.';
    expect(extractScreenshotRows([...MAIL_HEADER, 'Subject: Two dates', body])).toMatchObject([
      { title: 'Budget review', start: '2027-03-11T14:00' },
      { title: 'Team lunch', start: '2027-03-19T12:00' },
    ]);
  });
});

describe('bookings', () => {
  test.each([
    ['time zone', ['Date || March 19', 'Time || 11:00 AM', 'Time zone || Pacific Time'], '2027-03-19T15:00'],
    ['duration', ['Date || March 19', 'Time || 2:00 PM', 'Duration || 45 min'], '2027-03-19T14:45'],
    ['end', ['Starts || Mar 19, 2027 || 2:00 PM', 'Ends || Mar 20, 2027 || 5:00 PM'], '2027-03-20T17:00'],
    ['purchase date', ['Booked on || March 2, 9:10 AM', 'Date || March 19', 'Time || 2:00 PM'], '2027-03-19T15:00'],
  ])('a booking with a labelled %s has the stated bounds', (_name, rows, end) => {
    expect(extractPhoneRows(['[48] Booking confirmed', 'Service || Oil change', ...rows])).toMatchObject([
      { title: 'Oil change', start: '2027-03-19T14:00', end },
    ]);
  });

  test.each([
    [{ title: 'Eye Exam' }, ['[48] Eye Exam is confirmed', 'March 19, 11:00 AM']],
    [{ locationName: 'Cedar 4' }, ['Booking confirmed', '[44] Design Review', 'Date || March 19', 'Room || Cedar 4']],
    [
      { title: 'Lakeside Cabin' },
      [
        "[44] You're all set for Dover",
        '[36] Lakeside Cabin',
        'Check-in || Mar 19, 2:00 PM',
        '48 Tannery Road, Dover, NH 03820',
      ],
    ],
  ])('a confirmation yields %j', (expected, rows) => {
    expect(extractPhoneRows(rows)).toMatchObject([expected]);
  });

  test('the events of a confirmation with several dates are flagged', () => {
    const rows = ['[44] Booking confirmed', 'Mar 16, 9:30 AM || Eye exam', 'Apr 2, 2:00 PM || Lens fitting'];
    const reasons = extractPhoneRows(rows).map(({ fields }) => fields.start.reason?.code);
    expect(reasons).toEqual(['layout-ambiguous', 'layout-ambiguous']);
  });

  test('a confirmation that names no event is titled by its provider', () => {
    const rows = ['[44] Appointment Confirmed', 'Doctor || Dr. Ana Rao', 'Date || 19 March 2027', 'Time || 10:30 AM'];
    expect(extractPhoneRows(rows)).toMatchObject([{ title: 'Appointment with Dr. Ana Rao' }]);
  });
});

describe('travel', () => {
  test("a flight's arrival is flagged, because its time zone is unknown", () => {
    const rows = ['[44] Your flight', 'Oakland to Chicago', 'Tue, Apr 6', '11:40 PM - 5:55 AM', 'Seat || 22A'];
    expect(extractPhoneRows(rows)).toMatchObject([
      {
        title: 'Flight to Chicago',
        start: '2027-04-06T23:40',
        end: '2027-04-07T05:55',
        notes: 'Seat: 22A',
        fields: { end: { reason: { code: 'time-zone-ambiguous' } } },
      },
    ]);
  });

  test('a boarding time replaces a missing departure and is flagged', () => {
    const rows = ['[50] BOS || [50] CLT', 'March 19, 2027', 'Boarding || 6:10 AM', 'Seat || 14C'];
    expect(extractPhoneRows(rows)).toMatchObject([
      {
        title: 'Flight to CLT',
        start: '2027-03-19T06:10',
        fields: { start: { reason: { code: 'time-approximate' } } },
      },
    ]);
  });

  test('the title names the city, and the location the airport', () => {
    const rows = ['Boston to Denver', 'March 19, 2027', '[50] BOS || [50] DEN', 'Departs || 6:40 AM'];
    expect(extractPhoneRows(rows)).toMatchObject([{ title: 'Flight to Denver', locationName: 'BOS' }]);
  });

  test('two stacked stops are a route', () => {
    const rows = ['Your trip', 'Fri 19 Mar', '08:30 || York', '10:52 || Edinburgh', 'Coach C, Seat 41'];
    expect(extractPhoneRows(rows)).toMatchObject([
      { title: 'Train to Edinburgh', start: '2027-03-19T08:30', end: '2027-03-19T10:52', locationName: 'York' },
    ]);
  });

  test('the date under "Return" is that of the second leg', () => {
    const outbound = ['Outbound', 'Fri 19 Mar', 'York to Leeds', '08:30 - 09:10'];
    const inbound = ['Return', 'Sun 21 Mar', 'Leeds to York', '18:30 - 19:10'];
    expect(extractPhoneRows(['[44] Train tickets', ...outbound, ...inbound]).map(({ start }) => start)).toEqual([
      '2027-03-19T08:30',
      '2027-03-21T18:30',
    ]);
  });

  test("a tour's departure is its start", () => {
    const rows = ['[44] Whale Cruise', 'Booking reference: G8', 'Date || April 3', 'Check-in time || 8:30 AM'];
    expect(extractPhoneRows([...rows, 'Departure time || 9:00 AM'])).toMatchObject([
      { title: 'Whale Cruise', start: '2027-04-03T09:00' },
    ]);
  });

  test('an event page with travel words is no journey', () => {
    const rows = ['[44] Wine Flight Night', 'Napa to Sonoma', 'Friday, March 19, 7 PM', 'Cork Wine Bar'];
    expect(extractPhoneRows(rows)).toMatchObject([{ title: 'Wine Flight Night', locationName: 'Cork Wine Bar' }]);
  });
});

test('a schedule with a "Departs" column is no journey', () => {
  const games = ['Otters', 'Herons', 'Foxes', 'Badgers', 'Wrens'].map(
    (name, index) => `4/${index + 5} || ${name} || 4:30 PM || 2:45 PM`,
  );
  const events = extractScreenshotRows([STATUS_BAR, 'Team bus', 'Date || Opponent || Time || Departs', ...games]);
  expect(events.map(({ start }) => start.slice(0, 10))).toEqual([5, 6, 7, 8, 9].map((day) => `2027-04-0${day}`));
});
