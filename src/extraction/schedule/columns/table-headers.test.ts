import { extractSchedule } from '../../../../test/support/typeset-schedule';

test.each([
  [
    'times under "Hours"',
    'Date     Hours        Location\nFeb 2    9am - 5pm    City Hall\nFeb 3    1pm - 7pm    Library',
    ['02-02T09:00', '02-03T13:00'],
  ],
  [
    'dates under "Week"',
    'Week      Topic        Leader\nFeb 2     Attention    Ann\nFeb 9     Diffusion    Raj',
    ['02-02', '02-09'],
  ],
  [
    'a column of arrival times',
    'Date      Opponent    Arrival Time    Game Time\nFeb 6     Tigers      9:30 AM         10:00 AM\nFeb 13    Sharks      1:30 PM         2:00 PM',
    ['02-06T10:00', '02-13T14:00'],
  ],
  [
    'release dates beside due dates',
    'Assignment    Released    Due\nEssay         Jan 15      Jan 22\nLab Report    Feb 5       Feb 12',
    ['01-22', '02-12'],
  ],
  ['deadlines as its only dates', 'Task        Deadline\nProposal    Jan 22\nDraft       Feb 12', ['01-22', '02-12']],
  [
    'ends under "To"',
    'Agenda, March 6\nFrom     To       Session\n9:00     10:00    Welcome\n10:00    11:00    Keynote\n11:00    12:00    Panel',
    ['03-06T09:00', '03-06T10:00', '03-06T11:00'],
  ],
])('reads a table with %s', (_description, text, expectedStarts) => {
  expect(extractSchedule(text)?.map(({ start }) => start.slice(5))).toEqual(expectedStarts);
});
