import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

const TIMETABLE = `
              Monday    Tuesday   Wednesday
  9:00-10:00  Maths               Art

  10:00-11:00           Music`;

test('creates a weekly event per timetable slot', () => {
  expect(summarizeSchedule(TIMETABLE)).toEqual([
    'Maths | 2027-01-11T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO',
    'Music | 2027-01-12T10:00/11:00 | FREQ=WEEKLY;BYDAY=TU',
    'Art | 2027-01-13T09:00/10:00 | FREQ=WEEKLY;BYDAY=WE',
  ]);
});

test.each([
  ['Week of March 8', 'Maths | 2027-03-08T09:00/10:00'],
  ['February 1 - May 28', 'Maths | 2027-02-01T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO;UNTIL=20270528'],
  ['Effective February 3', 'Maths | 2027-02-08T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO'],
  ['Apply by March 8-12', 'Maths | 2027-01-11T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO'],
  ['This Week', 'Maths | 2027-01-11T09:00/10:00'],
  ['Science Festival', 'Maths | 2027-01-11T09:00/10:00'],
  ['No classes March 8-12', 'Maths | 2027-01-11T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO'],
])('bounds a timetable under the heading "%s"', (heading, expected) => {
  expect(summarizeSchedule(`${heading}\n${TIMETABLE}`)?.[0]).toBe(expected);
});

test('extends a lesson between two rows over both', () => {
  const events = extractSchedule(`
                  Monday    Tuesday   Wednesday
    1pm-2pm       Maths
                            Pottery
    2pm-3pm                           Art`);
  expect(events?.[1]).toMatchObject({
    title: 'Pottery',
    start: '2027-01-12T13:00',
    end: '2027-01-12T15:00',
    fields: { start: { reason: null } },
  });
});

test('records the person of each shift and skips days off', () => {
  expect(
    summarizeSchedule(`
      Name    Mon 3/8   Tue 3/9   Wed 3/10
      Amara   9-5       OFF       10pm-6am
      Bruno   OFF       1pm-9pm   PTO
      Total   8:00      8:00      8:00`),
  ).toEqual([
    'Work shift | 2027-03-08T09:00/17:00 | Amara',
    'Work shift | 2027-03-10T22:00/06:00 | Amara',
    'Work shift | 2027-03-09T13:00/21:00 | Bruno',
  ]);
});

test('expands shift codes and names no person in a roster of one', () => {
  expect(
    summarizeSchedule(`
              Mon 3/8   Tue 3/9   Wed 3/10
      Amara   E         R         N

      E = Early 07:00-15:00, N = Night 21:00-07:00, R = Rest day`),
  ).toEqual(['Early shift | 2027-03-08T07:00/15:00', 'Night shift | 2027-03-10T21:00/07:00']);
});

test('keeps and flags a shift whose code has no hours', () => {
  const events = extractSchedule(`
      Name    Mon 3/8   Tue 3/9    Wed 3/10
      Amara   9am-5pm   Training   9am-5pm`);
  expect(events?.[1]).toMatchObject({
    title: 'Training',
    allDay: true,
    fields: { start: { reason: { code: 'time-missing' } } },
  });
});

test('flags the days of a roster that names no week', () => {
  const events = extractSchedule(`
      Name    Mon       Tue       Wed
      Amara   9am-5pm   OFF       9am-5pm`);
  expect(events?.map((event) => event.fields.start.reason?.code)).toEqual(['week-ambiguous', 'week-ambiguous']);
});

test('joins a start column and an end column', () => {
  expect(
    summarizeSchedule(`
      Start    End      Monday     Tuesday    Wednesday
      9:00     9:50     Maths
      10:00    10:50               French`),
  ).toEqual([
    expect.stringContaining('Maths | 2027-01-11T09:00/09:50'),
    expect.stringContaining('French | 2027-01-12T10:00/10:50'),
  ]);
});

test('applies a second time column to the days on its right', () => {
  expect(
    summarizeSchedule(`
             Monday    Tuesday           Saturday
      6pm    Yoga                9am     Pilates
      7pm              Barre     10am`),
  ).toEqual([
    expect.stringContaining('Yoga | 2027-01-11T18:00'),
    expect.stringContaining('Barre | 2027-01-12T19:00'),
    expect.stringContaining('Pilates | 2027-01-16T09:00'),
  ]);
});

test('restores a day header that is missing between evenly spaced ones', () => {
  const text = `
           Mon     Tue             Thu     Fri
    9am    Yoga            Judo
    10am           Spin            Core    Dance`;
  expect(summarizeSchedule(text)).toContainEqual(expect.stringContaining('Judo | 2027-01-13T09:00'));
});

test('restores the misread first and last day', () => {
  const text = `
                Mondqy    Tuesday   Wednesday   Thursday   Fridxx
    9:00-10:00  Maths     Art       French      Drama      Music

    10:00-11:00           Latin`;
  expect(summarizeSchedule(text)).toEqual(
    expect.arrayContaining([
      'Maths | 2027-01-11T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO',
      'Music | 2027-01-15T09:00/10:00 | FREQ=WEEKLY;BYDAY=FR',
    ]),
  );
});

test('restores a misread day row, and restores and flags a misread period', () => {
  const events = extractSchedule(`
              9:00-10:00   1x:0-1x:0    11:00-12:00
    Monday    Maths        Art          French

    Tuesday   Music        Drama        Biology

    Wxdnsdy   Chess        Judo         Drama

    Thursday  Latin        Maths        Art`);
  expect(events?.slice(6, 8)).toMatchObject([
    { title: 'Chess', start: '2027-01-13T09:00', fields: { start: { reason: null } } },
    { title: 'Judo', start: '2027-01-13T10:00', fields: { start: { reason: { code: 'layout-ambiguous' } } } },
  ]);
});

test('restores a period whose label is missing', () => {
  const text = `
           Mon      Tue      Wed
    9am    Yoga     Spin

           Judo              Core

    11am   Barre    Dance

    12pm            Tennis   Golf`;
  expect(summarizeSchedule(text)?.[1]).toContain('Judo | 2027-01-11T10:00');
});

test.each([
  [
    'the corner and the days',
    `Time Monday Tuesday Wednesday
     9am   Art    Judo    Golf

     10am  Yoga   Spin    Core`,
    ['Art', 'Yoga', 'Judo', 'Spin', 'Golf', 'Core'],
  ],
  [
    'the corner and the times',
    `Day 9:00-9:50 10:00-10:50 11:00-11:50 12:00-12:50
     Mon    Art       Judo        Golf        Yoga

     Tue   Spin                   Core`,
    ['Art', 'Judo', 'Golf', 'Yoga', 'Spin', 'Core'],
  ],
  [
    'a day and its first slot',
    `Day       9:00-10:00    10:00-11:00
     Monday    Art           Judo

     Tuesday   Golf          Yoga

     Wednesday Biology       Core`,
    ['Art', 'Judo', 'Golf', 'Yoga', 'Biology', 'Core'],
  ],
])('separates %s, which OCR has read as one line', (_description, text, expectedTitles) => {
  expect(extractSchedule(`     ${text}`)?.map((event) => event.title)).toEqual(expectedTitles);
});

test('takes AM or PM, and no title, from the bands of a day', () => {
  const text = `
              Monday    Tuesday   Wednesday
    Morning   6:30      7:00
              Spin      Yoga

    Evening   6:30                7:00
              Judo                Barre`;
  expect(extractSchedule(text)?.map(({ title, start }) => `${title} ${start.slice(-5)}`)).toEqual([
    'Spin 06:30',
    'Yoga 07:00',
    'Judo 18:30',
    'Barre 19:00',
  ]);
});

test('divides a day among the rooms under its header', () => {
  const text = `
                     Monday                 Tuesday
               Studio A    Studio B    Studio A    Studio B
    4pm-5pm     Ballet       Tap                     Jazz

    5pm-6pm                  Acro       Pointe`;
  expect(summarizeSchedule(text)).toEqual(
    expect.arrayContaining([
      'Tap | 2027-01-11T16:00/17:00 | Studio B | FREQ=WEEKLY;BYDAY=MO',
      'Pointe | 2027-01-12T17:00/18:00 | Studio A | FREQ=WEEKLY;BYDAY=TU',
    ]),
  );
});

test("does not flag a weekly lesson on today's weekday", () => {
  const events = extractSchedule(
    TIMETABLE.replace('Monday ', 'Sunday ').replace('Tuesday', 'Monday ').replace('Wednesday', 'Tuesday'),
  );
  expect(events?.[0]).toMatchObject({ recurrence: { frequency: 'weekly' }, fields: { start: { reason: null } } });
});

test('reads the In and Out columns of a roster as one shift', () => {
  const text = `
    Staff Schedule
                Mon 3/8           Tue 3/9           Wed 3/10
    Name      In      Out       In      Out       In      Out
    Amara     9:00    5:00      OFF               10:00   6:00`;
  expect(summarizeSchedule(text)).toEqual([
    'Work shift | 2027-03-08T09:00/17:00',
    'Work shift | 2027-03-10T10:00/18:00',
  ]);
});

test('restores a missing day above columns that have no labels', () => {
  const text = `
    Mon       Tue                 Thu       Fri
    9am       8am       7pm       9am       6pm
    Yoga      Spin      Judo      Core      Dance`;
  expect(summarizeSchedule(text)).toContainEqual(expect.stringContaining('Judo | 2027-01-13T19:00'));
});
