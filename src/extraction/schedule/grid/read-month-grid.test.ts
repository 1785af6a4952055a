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
