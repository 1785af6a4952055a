import { extractRows, TIMING, TITLE } from '../../../test/support/extract-flyer';

describe('timing', () => {
  test.each([
    ['stacked date', ['SAT', 'MAR', '[70] 20', '7-9PM']],
    ['day beside its month', ['SAT || [90] 20 || MAR || 7-9PM']],
    ['stacked range', ['March 20', '', '7PM', 'TILL', '9PM']],
    ['range without a dash', ['March 20', '', '7PM', '9PM']],
    ['wrapped sentence', ['Dance with us on Saturday 20th', 'March from 7pm until', '9pm in good company.']],
    ['date below an unrelated preposition', ['Eat in at night or drive through', 'March 20, 7-9pm']],
    ['dotted date', ['[40] 03.20', '19.00-21.00']],
    ['range with decimal commas', ['March 20', '7,00-9,00 pm']],
    ['bare range below the date', ['March 20', '7-9']],
    ['bare range below a label', ['Date || Time', '20 March || 7.00 - 9.00']],
    ['labelled start and end', ['March 20', 'Start: 7pm', 'End: 9pm']],
    ['time across the page', ['March 20', '', '', '', '', '', '7-9pm']],
    ['larger deadline', ['[50] Register by March 10', '', 'March 20, 7-9pm']],
    ['deadline with a time', ['Entries close March 10 at 5pm', '', 'March 20', '', '7-9pm']],
    ['deadline below its label', ['RSVP before', 'March 10', '', 'March 20', '', '7-9pm']],
    ['stacked numeric date', ['[70] 20', '[70] 03', '[70] 27', '', '7-9pm']],
    ['stacked numeric date with slashes', ['[70] 20 /', '[70] 03 /', '[70] 27', '', '7-9pm']],
    ['row of dates above their labels', ['March 10 || March 20', 'RSVP deadline || Event day', '', '7-9pm']],
    ['column of dates above their labels', ['March 10', 'Entries close', 'March 20', 'Gala night', '', '7-9pm']],
    ['row of times above their labels', ['March 20', '', '6 PM || 7 PM || 9 PM', 'Doors || Show || Close']],
    [
      'date that ends something else',
      ['The city says its long public consultation ends March 28', '', 'March 20, 7-9pm'],
    ],
    ['larger date after "by"', ['[40] Enter by March 10', '', 'March 20', '', '7-9pm']],
    ['later activity', ['March 20', 'After party 10pm-1am', '', '7-9pm']],
    ['box office time', ['March 20', 'Box office 10am-4pm', '', '7-9pm']],
    ['bare range after a label', ['March 20', 'Time: 7-9']],
    ['rain date', ['Rain date: March 21', 'March 20', '7-9pm']],
    ['check-in time', ['March 20', 'Check-in 6-6:45pm', 'Games 7-9pm']],
    ['office hours', ['Office hours: Mon-Fri 8am-5pm', 'March 20', '', '7-9pm']],
    ['date below a numbered room', ['Studio 2', 'March 20, 7-9pm']],
    ['day above its time', ['MARCH', '[60] 20', '7pm-9pm']],
    ['bare range before a venue', ['March 20', '7-9 in the gym']],
    ['ticket sale', ['Tickets available from March 5', '', 'March 20', '', '7-9pm']],
    ['ticket price with a last day', ['Tickets $10 through March 5', '', 'March 20', '', '7-9pm']],
    ['larger date of a past year', ['[50] First held May 2, 1998', '', 'March 20', '', '7-9pm']],
    ['time of refreshments', ['March 20', 'Refreshments 6:30-7pm', 'Lecture 7-9pm']],
    ['doors time with a curfew', ['March 20', 'Doors 7.00pm Curfew 9.00pm']],
    ['agenda of ranges', ['March 20', 'Dinner 7-8pm', 'Dancing 8-9pm']],
    ['agenda with a closing time', ['March 20', '7pm Welcome', '8pm Dinner', '9pm Close']],
  ])('resolves a %s', (_name, rows) => {
    expect(extractRows([...TITLE, ...rows])).toMatchObject([
      { start: '2027-03-20T19:00', end: '2027-03-20T21:00', recurrence: null },
    ]);
  });

  test.each([
    ['Registration 9-11:30am', '2027-03-20T09:00', '2027-03-20T10:00', 'time-approximate'],
    ['1 AM - 3 PM', '2027-03-20T11:00', '2027-03-20T15:00', 'text-repaired'],
  ])('reinterprets and flags %s', (row, start, end, code) => {
    expect(extractRows([...TITLE, 'March 20', '', row])).toMatchObject([
      { start, end, fields: { start: { reason: { code } } } },
    ]);
  });

  test.each([
    [['March 20', '', 'John 3:16', '', '7pm'], '2027-03-20T19:00'],
    [['Third Friday 7pm'], '2027-03-19T19:00'],
    [['First Friday 7pm', '', 'April 2'], '2027-04-02T19:00'],
    [['Saturday T3*" March', '7pm'], '2027-03-13T19:00'],
  ])('resolves %j to %s', (rows, start) => {
    expect(extractRows([...TITLE, ...rows])).toMatchObject([{ start }]);
  });

  test.each([[['March 20, 6 PM', 'to', 'March 21, 12 PM']], [['STARTS || ENDS', 'March 20, 6 PM || March 21, 12 PM']]])(
    'resolves %j to one event over two days',
    (rows) => {
      expect(extractRows([...TITLE, ...rows])).toMatchObject([{ start: '2027-03-20T18:00', end: '2027-03-21T12:00' }]);
    },
  );

  test('offers the time of doors whose label trails it', () => {
    const [event] = extractRows([...TITLE, 'March 20', '6pm doors | 7pm music']);
    expect(event.start).toBe('2027-03-20T19:00');
    expect(event.fields.start).toMatchObject({ reason: null, alternatives: [{ start: '2027-03-20T18:00' }] });
  });

  test.each([
    ['multiple-dates', ['March 20', '', '', 'April 3', '', '', '7pm']],
    ['multiple-times', ['March 20', '', '6pm Cocktails', '7pm Dinner']],
    ['time-missing', ['March 20']],
    ['date-approximate', ['Saturday 7pm']],
    ['date-missing', ['7pm']],
  ])('flags the start with %s', (code, rows) => {
    expect(extractRows([...TITLE, ...rows])[0].fields.start.reason).toEqual({ code });
  });
});

describe('location', () => {
  test.each([
    [['Rudy’s'], 'Rudy’s', null],
    [['', 'KEMP 301'], 'KEMP 301', null],
    [['', 'Where: the old boathouse'], 'old boathouse', null],
    [['', 'AT LARCH PRIMARY', 'SCHOOL'], 'Larch Primary School', null],
    [['', 'Lecture Room 2,', 'Darwin Building'], 'Lecture Room 2, Darwin Building', null],
    [['', 'Moonrise', '48 TANNERY ROAD', 'DOVER, NH 03820'], 'Moonrise', '48 Tannery Road, Dover, NH 03820'],
    [['', 'Elm Hall, Mill Lane, Ripon HG4 1AB'], 'Elm Hall', 'Mill Lane, Ripon HG4 1AB'],
    [['', 'Moonrise', '48 SE TANNERY ROAD', 'SALEM OR 97301'], 'Moonrise', '48 SE Tannery Road, Salem OR 97301'],
    [['', 'Canal Street Plaza'], 'Canal Street Plaza', null],
    [['', 'Mill Road Gardens'], 'Mill Road Gardens', null],
    [['', 'Mill Lane Studios'], 'Mill Lane Studios', null],
    [['', 'at the Oak Avenue Community Center'], 'Oak Avenue Community Center', null],
    [['', 'Canal Street Plaza', '48 Canal Street'], 'Canal Street Plaza', '48 Canal Street'],
    [['', 'Mill Road Library, Ripon HG4 1AB'], 'Mill Road Library', 'Ripon HG4 1AB'],
    [['', 'Elm Hall', 'Sector 12, Noida'], 'Elm Hall', 'Sector 12, Noida'],
    [['Pike Place Market'], 'Pike Place Market', null],
    [['Craft Market'], null, null],
    [['', 'Room 802 | Darwin Center'], 'Room 802, Darwin Center', null],
    [['', 'Elm Hall (use the side door)'], 'Elm Hall', null],
    [['', 'Visitor Information Center'], 'Visitor Information Center', null],
    [['Elm Hall', '12K followers'], 'Elm Hall', null],
    [['• Lantern Making'], null, null],
    [['After party 10pm-1am'], null, null],
    [['Kemp G01'], 'Kemp G01', null],
    [['Red Door Cafe'], 'Red Door Cafe', null],
    [['', 'Dean Hall'], 'Dean Hall', null],
    [['', 'Darwin Center | Room 802'], 'Darwin Center, Room 802', null],
    [['', 'First Baptist Church', 'of Dover'], 'First Baptist Church of Dover', null],
    [['', 'Ada Brook', 'Community Center'], 'Ada Brook Community Center', null],
    [['', 'Moonrise', '2301 Tannery'], 'Moonrise', '2301 Tannery'],
    [['', 'Where: Elm Hall', 'Level 3, 50 Bridge St'], 'Elm Hall', 'Level 3, 50 Bridge St'],
    [['', 'Elm Hall', 'Mill Lane, London SWIA 2AA'], 'Elm Hall', 'Mill Lane, London SW1A 2AA'],
    [['', 'Elm Hall', 'Cash Bar'], 'Elm Hall', null],
    [['', 'Elm Hall', 'Tea, Coffee, Cake'], 'Elm Hall', null],
    [['', '@chessclub'], null, null],
    [['', 'Elm Hall', '48 N. IST ST'], 'Elm Hall', '48 N. 1st St'],
    [['w/ Velvet Moth'], null, null],
    [['Live Music'], null, null],
    [['With Ada Brook'], null, null],
    [['Location TBA'], null, null],
    [['', 'Sponsored by Grand Plaza Hotel'], null, null],
    [['', 'Dr. Ada Brook', 'Northfield University'], null, null],
    [['Elm Hall', '', '', 'Tickets from Corner Bookshop, 3 Mill Lane'], 'Elm Hall', null],
  ])('reads %j', (rows, locationName, address) => {
    expect(extractRows([...TITLE, ...TIMING, ...rows])).toMatchObject([{ locationName, address }]);
  });
});

test.each([
  ['Anchor Inn', ['[70] Quiz Night at the Anchor Inn', ...TIMING]],
  ['St Agatha’s', ['St Agatha’s', '', ...TITLE, ...TIMING, '', '48 Tannery Road']],
  ['Dover Chapel', ['Dover Chapel', '', ...TITLE, ...TIMING, '', '48 Tannery Road']],
])('the heading names the venue %s', (locationName, rows) => {
  expect(extractRows(rows)).toMatchObject([{ locationName }]);
});

test('notes keep prices, links and wrapped instructions, and omit slogans', () => {
  const details = ['A night to treasure', '', 'Bring a dish to', 'share with others', '', 'gala.example.org'];
  const [event] = extractRows([...TITLE, 'March 20, 7pm, $15', '', ...details]);
  expect(event.notes).toBe('$15\nBring a dish to share with others\ngala.example.org');
});

test.each([
  ['an invitation', ['Tern Records presents', ...TITLE]],
  ['a venue label', [...TITLE, 'Where: Elm Hall']],
  ['the remainder of a date', [...TITLE, '20th NRBCH']],
])('a flyer with an unreadable date and %s yields an event flagged date-missing', (_name, rows) => {
  expect(extractRows(rows)).toMatchObject([
    {
      title: 'Spring Gala',
      allDay: true,
      start: '2027-03-01',
      fields: { start: { reason: { code: 'date-missing' } } },
    },
  ]);
});

test.each([
  ['blank page', []],
  ['menu', ['[70] Corner Diner', 'Open Mon-Sat 7am - 3pm', 'Breakfast', 'Pancakes 7.50']],
  ['receipt', ['CORNER MART', '02/27/2027 14:32', 'MILK 3.49', 'TOTAL 3.49']],
  ['notice', ['[120] LOST CAT', 'Last seen February 20 near Oak Park']],
  ['teaser', ['[100] Spring Gala 2027', 'Coming soon']],
  ['book cover', ['[100] The Garden Party', 'Ada Brook']],
  ['call to action', ['[100] Love school events?', 'Join today!']],
])('a %s yields no event', (_name, rows) => {
  expect(extractRows(rows)).toEqual([]);
});

test('keeps the weekday of a title that its date follows', () => {
  expect(extractRows(['[80] Palm Sunday 21st March', '', '10am'])).toMatchObject([
    { title: 'Palm Sunday', start: '2027-03-21T10:00' },
  ]);
});
