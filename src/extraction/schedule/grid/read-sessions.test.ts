import { extractSchedule } from '../../../../test/support/typeset-schedule';

/** Returns the title, day of the month, hours, location and flags of each event. */
function summarizeSessions(text: string) {
  return extractSchedule(text)?.map(({ title, start, end, locationName, fields }) =>
    [title, `${start.slice(8)}/${end.slice(11)}`, locationName, fields.start.reason?.code, fields.end.reason?.code]
      .filter(Boolean)
      .join(' '),
  );
}

describe('a table of periods', () => {
  const TABLE = `
           8:00-9:00   9:00-9:50  10:00-10:50  11:00-11:50
    Mon      Maths       Drama       Music        Latin

    Tue       Data Structures        Chess        Dance

    Wed               Physics Lab                 Maths

    Thu      Music                   Latin`;

  test.each([
    ['text centered on an edge over two periods', 'Data Structures 12T08:00/09:50'],
    ['a lab over its empty neighbors, with a flag', 'Physics Lab 13T08:00/10:50 layout-ambiguous'],
    ['no other lesson between empty slots, but flags it', 'Latin 14T10:00/10:50 layout-ambiguous'],
  ])('extends %s', (_description, expected) => {
    expect(summarizeSessions(TABLE)).toContain(expected);
  });

  test("prefers a slot's own time and skips a spaced-out break", () => {
    const text = `
              Monday      Tuesday     Wednesday
      9am     Yoga 9:30   Spin        Judo 9:15

      12pm                L UNCH

      1pm     Core 1:30`;
    expect(summarizeSessions(text)).toEqual([
      'Yoga 11T09:30/10:30',
      'Core 11T13:30/14:30',
      'Spin 12T09:00/10:00',
      'Judo 13T09:15/10:15',
    ]);
  });
});

test('takes the start of a block from its position on a time scale, and flags its end', () => {
  const text = `
            Mon 3/8     Tue 3/9     Wed 3/10
    9 AM    Dentist

                        Review

    10 AM               Interview

            Haircut                 Tennis

    11 AM



    12 PM`;
  expect(summarizeSessions(text)).toEqual([
    'Dentist 08T09:00/10:00 end-ambiguous',
    'Haircut 08T10:30/11:30 end-ambiguous',
    'Review 09T09:30/10:00 end-ambiguous',
    'Interview 09T10:00/11:00 end-ambiguous',
    'Tennis 10T10:30/11:30 end-ambiguous',
  ]);
});

describe('a grid of venues', () => {
  test('reads stages without a time axis, whose headliners come first', () => {
    const text = `
      Saturday, June 5

      Main Stage     Big Top        The Copse
      Kova           Fennec         Halden
      9:15-10:45     9:00-10:00     9:30-11:00

      Odessa         Mothlight      Marlowe
      7:00-8:15      6:00-7:00      5:00-6:00

      Wren           Comet          Bramble
      4:00-5:00      3:00-4:00      2:00-3:00`;
    expect(summarizeSessions(text)?.slice(0, 4)).toEqual([
      'Kova 05T21:15/22:45 Main Stage',
      'Fennec 05T21:00/22:00 Big Top',
      'Halden 05T21:30/23:00 The Copse',
      'Odessa 05T19:00/20:15 Main Stage',
    ]);
  });

  test('starts the next day where the times start again', () => {
    const text = `
                            Room 210     Room 214
                 9am-10am   Keynote      Testing

      April 21   1pm-2pm    Privacy

                 9am-10am                Forecasting

      April 22   1pm-2pm    Awards       Careers`;
    expect(summarizeSessions(text)?.slice(1, 4)).toEqual([
      'Testing 21T09:00/10:00 Room 214',
      'Privacy 21T13:00/14:00 Room 210',
      'Forecasting 22T09:00/10:00 Room 214',
    ]);
  });

  test('reads a row per room', () => {
    const text = `
      Saturday, June 19
                  10 AM     11 AM     12 PM     1 PM
      Atrium      Intro        Costumes         Quiz

      Tabletop   Mahjong  Wargaming   Darts`;
    expect(summarizeSessions(text)?.slice(1, 4)).toEqual([
      'Costumes 19T11:00/13:00 Atrium',
      'Quiz 19T13:00/14:00 Atrium',
      'Mahjong 19T10:00/11:00 Tabletop',
    ]);
  });
});

test('keeps the printed time of a block, and flags text above the scale as an all-day event', () => {
  const text = `
            Mon 3/8     Tue 3/9     Wed 3/10
                                    Payday

    9 AM
            Dentist
            9:15-9:45

    10 AM

                        Review

    11 AM



    12 PM`;
  expect(summarizeSessions(text)).toEqual([
    'Dentist 08T09:15/09:45',
    'Review 09T10:30/11:30 end-ambiguous',
    'Payday 10/ layout-ambiguous',
  ]);
});
