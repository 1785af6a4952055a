import { extractSchedule } from '../../../../test/support/typeset-schedule';
import type { ExtractionContext } from '../../types';

function listStarts(text: string, context?: Partial<ExtractionContext>) {
  return extractSchedule(text, context)?.map(({ start, fields }) =>
    [start, fields.start.reason?.code].join(' ').trim(),
  );
}

test('keeps past rows in the year of the upcoming ones', () => {
  expect(listStarts('Dec 12 Quiz\nJan 5 Film\nFeb 2 Talk')).toEqual([
    '2026-12-12 date-past',
    '2027-01-05 date-past',
    '2027-02-02',
  ]);
});

test('selects the past year that the printed weekdays match', () => {
  expect(listStarts('Thu March 12 Quiz\nThu April 16 Film')).toEqual(['2026-03-12 date-past', '2026-04-16 date-past']);
});

test('flags distant dates only when the page does not confirm their year', () => {
  expect(listStarts('Nov 12 Quiz\nDec 16 Film')).toEqual(['2027-11-12 date-distant', '2027-12-16 date-distant']);
  expect(listStarts('Events 2027\n\nNov 12 Quiz\nDec 16 Film')).toEqual(['2027-11-12', '2027-12-16']);
});

test('flags the one row whose weekday is misprinted', () => {
  expect(listStarts('Fri March 12 Quiz\nFri March 19 Film\nFri March 25 Talk')).toEqual([
    '2027-03-12',
    '2027-03-19',
    '2027-03-25 weekday-mismatch',
  ]);
});

test.each(['4/3 Quiz\n25/3 Film\n1/4 Talk', '04.03 Quiz\n25.03 Film\n01.04 Talk'])(
  'takes the day-month order of %j from its unambiguous date',
  (text) => {
    expect(listStarts(text)).toEqual(['2027-03-04', '2027-03-25', '2027-04-01']);
  },
);

test('flags the day-month order where the region uses both', () => {
  expect(listStarts('3/4 Quiz\n4/5 Film', { locale: 'en-CA' })).toEqual([
    '2027-03-04 date-order-ambiguous',
    '2027-04-05 date-order-ambiguous',
  ]);
});

test.each([
  ['afternoon after a morning', '09:00 Maths\n11:00 Art\n02:00 Music', ['09:00', '11:00', '14:00']],
  ['morning before later mornings', '6:30 Spin\n9:30 Yoga\n6:00 Boxing', ['06:30', '09:30', '18:00']],
  ['morning on a 24-hour page', '2:00 Feed\n7:00 Walk\n15:00 Feed', ['02:00 layout-ambiguous', '07:00', '15:00']],
])('reads a small hour as %s', (_description, rows, times) => {
  expect(listStarts(`May 3\n${rows}\n\nMay 4\n10:00 Exam`)?.slice(0, 3)).toEqual(
    times.map((time) => `2027-05-03T${time}`),
  );
});

test.each([
  ['22:00 Kova\n01:00 Fennec', '2027-05-04T01:00'],
  ['10pm Kova\n12:30am Fennec', '2027-05-04T00:30'],
])('moves the session after midnight in %j to the next day', (rows, expected) => {
  expect(listStarts(`May 3\n${rows}\n\nMay 8\n${rows}`)?.[1]).toContain(expected);
});

test('takes the half of the day from the start where the end column comes first', () => {
  const text = 'End     Start   Date     Event\n20:00   18:30   Mar 14   Concert\n12:00   09:00   Apr 22   Fair';
  expect(listStarts(text)).toEqual(['2027-03-14T18:30', '2027-04-22T09:00']);
});

test('keeps the month of a range beside a date without a month', () => {
  expect(listStarts('Sat 6 February Quiz\nSun 7 Film\n15 - 19 March Fair\nSat 3 April Talk')?.[2]).toBe('2027-03-15');
});

test.each([
  ['a number pair that is no date', '9/3 Quiz\n9/5 Film\n9/8 Talk\n\n\nOpen 24/7', '2027-09-03'],
  [
    'a period that ended months ago',
    'Summer Yoga\nMay 4 - August 28\n\n\nTuesdays 6:30 PM\nSaturdays 9:00 AM',
    '2027-05-04T18:30',
  ],
  [
    'a preliminary time',
    'Mar 6 Quiz 7pm (bar opens at 6pm)\nMar 13 Film 7pm (bar opens at 6pm)',
    '2027-03-06T19:00 multiple-times',
  ],
])('does not derive the start from %s', (_description, text, expectedStart) => {
  expect(listStarts(text)?.[0]).toBe(expectedStart);
});

test('keeps dates in calendar order within one year, whatever the gap between them', () => {
  const events = extractSchedule('Feb 1   Quiz\nMar 26   Film\nDec 25   Dinner');

  expect(events.map(({ start }) => start)).toEqual(['2027-02-01', '2027-03-26', '2027-12-25']);
});
