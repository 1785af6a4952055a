import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

const QUIZ_AND_FILM = [
  'Quiz Night | 2027-03-12T19:00/20:00 | Main Hall',
  'Film Club | 2027-04-16T20:00/21:00 | Room 4',
];

test.each([
  ['one line per event', 'March 12, 7pm - Quiz Night - Main Hall\nApril 16, 8pm - Film Club - Room 4'],
  ['columns without a header', 'Quiz Night   March 12   7pm   Main Hall\nFilm Club    April 16   8pm   Room 4'],
  [
    'columns with a header',
    'Venue       Event        Date       Time\nMain Hall   Quiz Night   March 12   7pm\nRoom 4      Film Club    April 16   8pm',
  ],
  [
    'columns with two-word headers',
    'Event Location   Event Name   Event Date   Start Time\nMain Hall        Quiz Night   March 12     7pm\nRoom 4           Film Club    April 16     8pm',
  ],
  ['cards side by side', 'Quiz Night    Film Club\nMarch 12      April 16\n7pm           8pm\nMain Hall     Room 4'],
  ['titles above dates', 'Quiz Night\nMarch 12, 7pm\nMain Hall\n\nFilm Club\nApril 16, 8pm\nRoom 4'],
  ['titles above dates without gaps', 'Quiz Night\nMarch 12, 7pm\nMain Hall\nFilm Club\nApril 16, 8pm\nRoom 4'],
  ['titles below dates without gaps', 'March 12, 7pm\nQuiz Night\nMain Hall\nApril 16, 8pm\nFilm Club\nRoom 4'],
])('reads %s', (_description, text) => {
  expect(summarizeSchedule(text)).toEqual(QUIZ_AND_FILM);
});

test('inherits the title, hours and venue that are printed once', () => {
  expect(summarizeSchedule('Farmers Market\n\n9am-1pm\nDepot Plaza\n\nMay 8 | June 12')).toEqual([
    'Farmers Market | 2027-05-08T09:00/13:00 | Depot Plaza',
    'Farmers Market | 2027-06-12T09:00/13:00 | Depot Plaza',
  ]);
});

test('applies a shared time only on its weekday', () => {
  expect(summarizeSchedule('March 2  Glaciers\nMarch 6  Field Trip\n\nAll talks are on Tuesdays at 6pm.')).toEqual([
    'Glaciers | 2027-03-02T18:00/19:00',
    'Field Trip | 2027-03-06',
  ]);
});

test('creates one event per session under a day heading', () => {
  expect(summarizeSchedule('Friday, May 7\n6pm  Welcome\n8pm  Concert\n\nSaturday, May 8\n9am  Hike')).toEqual([
    'Welcome | 2027-05-07T18:00/19:00',
    'Concert | 2027-05-07T20:00/21:00',
    'Hike | 2027-05-08T09:00/10:00',
  ]);
});

test('titles the sessions of an agenda whose hours are a separate column', () => {
  expect(
    summarizeSchedule(
      'Program, May 7\n\n9:00-10:00    Keynote\n10:00-11:30   Panel\n1:00-2:00     Posters\n2:00-3:00     Awards',
    ),
  ).toEqual([
    'Keynote | 2027-05-07T09:00/10:00',
    'Panel | 2027-05-07T10:00/11:30',
    'Posters | 2027-05-07T13:00/14:00',
    'Awards | 2027-05-07T14:00/15:00',
  ]);
});

test('reads conjoined times as showings and adjacent times as a range', () => {
  expect(summarizeSchedule('March 12 Quiz 2pm & 7pm\nMarch 13 Fair 10am 4pm')).toEqual([
    'Quiz | 2027-03-12T14:00/15:00',
    'Quiz | 2027-03-12T19:00/20:00',
    'Fair | 2027-03-13T10:00/16:00',
  ]);
});

test('keeps a deadline that is one row among titled events', () => {
  expect(summarizeSchedule('March 1 Forms due\nMarch 5 Picture Day\nMarch 9 Book Fair')).toEqual([
    'Forms due | 2027-03-01',
    'Picture Day | 2027-03-05',
    'Book Fair | 2027-03-09',
  ]);
});

test('names the opponent of each game and skips a bye', () => {
  expect(summarizeSchedule('Date    Opponent\n3/13    Comets\n3/20    BYE\n3/27    Otters')).toEqual([
    'vs Comets | 2027-03-13',
    'vs Otters | 2027-03-27',
  ]);
});

test('reads the first code of a row as the course and the second as the room', () => {
  expect(
    summarizeSchedule('BIO 210   MWF    9:05am-9:55am   SCI 120\nART 115   TuTh   1pm-2:15pm      FAB 304'),
  ).toEqual([
    'BIO 210 | 2027-01-11T09:05/09:55 | SCI 120 | FREQ=WEEKLY;BYDAY=MO,WE,FR',
    'ART 115 | 2027-01-12T13:00/14:15 | FAB 304 | FREQ=WEEKLY;BYDAY=TU,TH',
  ]);
});

test('completes day numbers with the month heading above them', () => {
  expect(
    summarizeSchedule('March\n9       Hike\n15-17   Campout\n\nApril\n13      Food Drive\n20      Parade'),
  ).toEqual(['Hike | 2027-03-09', 'Campout | 2027-03-15/2027-03-17', 'Food Drive | 2027-04-13', 'Parade | 2027-04-20']);
});

test('keeps and flags the event of a date badge whose digit is missing', () => {
  const events = extractSchedule('MAR   Quiz\n12\n\nAPR   Picnic\n\n\nMAY   Fair\n15');
  expect(events?.map(({ title, fields }) => [title, fields.start.reason?.code])).toEqual([
    ['Quiz', undefined],
    ['Picnic', 'date-approximate'],
    ['Fair', undefined],
  ]);
});

test('keeps the sentence-case titles of consecutive rows apart', () => {
  expect(
    summarizeSchedule('Jan 29   Last day to add classes\nFeb 12   Last day to drop\nMar 1    Spring break begins'),
  ).toEqual([
    'Last day to add classes | 2027-01-29',
    'Last day to drop | 2027-02-12',
    'Spring break begins | 2027-03-01',
  ]);
});

test('dates weekday rows from a date list above them', () => {
  expect(summarizeSchedule('Blood Drive\n\nFebruary 9 & 10\n\nTuesday 10am-4pm\nWednesday 12pm-6pm')).toEqual([
    'Blood Drive | 2027-02-09T10:00/16:00',
    'Blood Drive | 2027-02-10T12:00/18:00',
  ]);
});

test('reads "Today" and "Tomorrow" as days of a list', () => {
  expect(summarizeSchedule('Today\n1pm Haircut\n\nTomorrow\n7pm Choir\n\nWed, Jan 13\n6pm Tennis')).toEqual([
    'Haircut | 2027-01-10T13:00/14:00',
    'Choir | 2027-01-11T19:00/20:00',
    'Tennis | 2027-01-13T18:00/19:00',
  ]);
});

test('moves a session after midnight to the next day', () => {
  expect(summarizeSchedule('May 8\n11pm     Karaoke\n12:30am  Pizza\n\nMay 9\n9am      Demos')?.[1]).toBe(
    'Pizza | 2027-05-09T00:30/01:30',
  );
});

test('assigns sessions to a day label that is centered beside them', () => {
  const events = extractSchedule(`
            9am    Welcome
    May 7   11am   Tour
            2pm    Advising
            9am    Breakfast
    May 8   1pm    Fair
            7pm    Concert`);
  expect(events?.map((event) => event.start.slice(8, 13))).toEqual([
    '07T09',
    '07T11',
    '07T14',
    '08T09',
    '08T13',
    '08T19',
  ]);
});

test('yields no event for a row whose date is to be announced', () => {
  expect(summarizeSchedule('Date     Subject\nMay 10   Biology\nMay 12   French\nTBA      Physics')).toEqual([
    'Biology | 2027-05-10',
    'French | 2027-05-12',
  ]);
});

test('keeps a shift that lists its meal break', () => {
  const rows = [
    'My Shifts',
    '',
    'May 3   9am-5pm',
    '        Meal 1pm-2pm',
    ...[4, 5, 6, 7].map((day) => `May ${day}   9am-1pm`),
  ];
  const events = summarizeSchedule(rows.join('\n'));
  expect(events).toHaveLength(5);
  expect(events?.[0]).toBe('Work shift | 2027-05-03T09:00/17:00');
});

test('joins a date list that wraps', () => {
  const events = extractSchedule('Pottery Class\n\nMarch 2, 9,\n16 and 23\n\nApril 6, 13');
  expect(events?.map((event) => event.start.slice(5))).toEqual(['03-02', '03-09', '03-16', '03-23', '04-06', '04-13']);
});
