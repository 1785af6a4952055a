import { extractSchedule } from '../../../../test/support/typeset-schedule';

const PROGRAMS = 'Story Time\nJanuary 12 at 10am\n\nLego Club\nJanuary 21 at 4pm';

function extractTimings(text: string): string[] | undefined {
  return extractSchedule(text)?.map(({ start, end }) => `${start.slice(5)}/${end.slice(-5)}`);
}

test.each([
  ['a table of opening hours', 'Hours:\nMon-Thu     9am-8pm\nFri-Sat     9am-5pm\nSunday      1pm-5pm'],
  ['stacked opening hours', 'Gallery hours\nTuesday - Saturday\n11am - 5pm'],
  ['hours under a phone number', 'Call 555-201-3344\nMonday - Friday\n9:00am - 5:00pm'],
  ['a deadline under a preposition', 'Register by\nJanuary 10'],
  ['a deadline under a label', 'Applications due\nJanuary 10'],
])('ignores %s after a list', (_description, footer) => {
  expect(extractTimings(`${PROGRAMS}\n\n${footer}`)).toEqual(['01-12T10:00/11:00', '01-21T16:00/17:00']);
});

test('keeps a deadline inside a timeline', () => {
  const text = 'Info Night\nFebruary 2\n\nApplications Due\nFebruary 5\n\nInterviews\nFebruary 9';
  expect(extractSchedule(text)).toHaveLength(3);
});

test('keeps a date under a remark on registration', () => {
  expect(extractSchedule(`${PROGRAMS}\n\nChess Club\nRegistration required\nJanuary 30`)).toHaveLength(3);
});

test('ignores the check-in time that each event has', () => {
  const text = 'Fun Runs\n\nApril 10\nCheck in: 8am\nRace: 9am\n\nApril 17\nCheck in: 8am\nRace: 9am';
  expect(extractTimings(text)).toEqual(['04-10T09:00/10:00', '04-17T09:00/10:00']);
});

test('keeps the hours of one weekday as the hours of its dates', () => {
  const text = 'Farmers Market\nOpen Saturdays 10am - 2pm\nFeb 13\nFeb 20';
  expect(extractTimings(text)).toEqual(['02-13T10:00/14:00', '02-20T10:00/14:00']);
});
