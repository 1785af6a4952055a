import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

/** OCR has missed every one-digit number of February 2027. */
const GRID = `
  Sun       Mon       Tue       Wed       Thu       Fri       Sat
  31
                      Chess

                                10        11        12        13
                                                    Quiz 3pm
                                                    Band 7pm
  14        15        16        17        18        19        20



  21        22        23        24        25        26        27
            Bake
            Sale`;

test.each(['February 2027', 'February'])('dates each slot under the heading "%s"', (heading) => {
  expect(summarizeSchedule(heading + GRID)).toEqual([
    'Chess | 2027-02-02',
    'Quiz | 2027-02-12T15:00/16:00',
    'Band | 2027-02-12T19:00/20:00',
    'Bake Sale | 2027-02-22',
  ]);
});

test.each([
  ['no heading', '', '2027-02-02'],
  ['a heading that contradicts its weekdays', 'April 2027', '2027-04-02'],
])('flags the dates of a grid with %s', (_description, heading, start) => {
  expect(extractSchedule(heading + GRID)?.[0]).toMatchObject({
    start,
    fields: { start: { reason: { code: 'layout-ambiguous' } } },
  });
});

test.each([
  ['a bare range under a title', 'Quiz', '6-9', ['Quiz | 2027-02-22T18:00/21:00']],
  ['a time with a venue under a title', 'Skating', '6pm @ Oz', ['Skating | 2027-02-22T18:00/19:00 | Oz']],
  [
    'a timed event under an all-day one',
    'Payday',
    '2pm Quiz',
    ['Payday | 2027-02-22', 'Quiz | 2027-02-22T14:00/15:00'],
  ],
  [
    'an all-day event under a timed one',
    'Quiz 2pm',
    'Book Fair',
    ['Quiz | 2027-02-22T14:00/15:00', 'Book Fair | 2027-02-22'],
  ],
])('reads %s', (_description, firstLine, secondLine, expected) => {
  const grid = GRID.replace('Bake', firstLine).replace('Sale', secondLine);
  expect(summarizeSchedule(`February 2027${grid}`)?.slice(3)).toEqual(expected);
});

test('separates a day number from the text of the slot before it', () => {
  const grid = GRID.replace('15        16', '15 Tennis 16');
  expect(summarizeSchedule(`February 2027${grid}`)).toContain('Tennis | 2027-02-15');
});
