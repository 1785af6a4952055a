import { extractSchedule, summarizeSchedule } from '../../../test/support/typeset-schedule';

test('reads announcements and ignores reports and opening hours', () => {
  expect(
    summarizeSchedule(`
      Oakfield News

      Our choir performed at the mall on January 5.

      The Science Fair is on Thursday, January
      21 at 6 pm. Picture Day is January 26.

      The office is open from 8 am to 4 pm.`),
  ).toEqual(['Science Fair | 2027-01-21T18:00/19:00', 'Picture Day | 2027-01-26']);
});

test('resolves a weekday from the date of issue', () => {
  const text =
    'Oakfield Newsletter\nJanuary 11, 2027\n\nThe bake sale is on Wednesday.\n\nThe book fair is on January 25.';
  expect(extractSchedule(text, { now: '2027-01-13T07:00' })?.map((event) => event.start)).toEqual([
    '2027-01-13',
    '2027-01-25',
  ]);
});

test('returns null for a letter about one event and its deadline', () => {
  expect(
    extractSchedule('Dear parents,\n\nOur zoo trip is on March 12.\n\nPermission slips are due March 5.'),
  ).toBeNull();
});
