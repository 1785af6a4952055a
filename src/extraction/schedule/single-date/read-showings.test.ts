import { extractSchedule } from '../../../../test/support/typeset-schedule';

test.each([
  ['times for two age groups', 'Egg Hunt\nMarch 6\nAges 2-5: 10am\nAges 6-9: 11am', ['03-06T10:00', '03-06T11:00']],
  ['two untitled ranges with a pause', 'Open House\nMarch 6\n9-11am\n2-4pm', ['03-06T09:00', '03-06T14:00']],
  [
    'two dated times in a sentence',
    'Auditions\n\nJoin us on March 6 at 2pm or on March 9 at 6pm.',
    ['03-06T14:00', '03-09T18:00'],
  ],
  [
    'a matinee on one day of a date range',
    'Hamlet\nMarch 5 - 6\nEvenings 7.30pm, Saturday matinee 2.30pm',
    ['03-05T19:30', '03-06T19:30', '03-06T14:30'],
  ],
])('reads %s', (_description, text, expectedStarts) => {
  expect(extractSchedule(text)?.map(({ start }) => start.slice(5))).toEqual(expectedStarts);
});

test.each([
  [
    'a deadline in the sentence of the event',
    'Auditions\n\nJoin us on March 6 at 2pm, and register by March 1 at 5pm.',
  ],
  ['a running order in one line', 'Gala\nMarch 6\nDrinks 6pm, Dinner 7pm, Dancing 9pm'],
])('returns null for %s', (_description, text) => {
  expect(extractSchedule(text)).toBeNull();
});

test.each([
  ['6:00 / 7:00 / 9:00', ['18:00', '19:00', '21:00']],
  ['10:30 / 1:00 / 9:00', ['10:30', '13:00', '21:00']],
  ['6:00 / 9:00 / 18:00', ['06:00', '09:00', '18:00']],
])('keeps the showtimes %s in ascending order', (times, expectedStarts) => {
  const events = extractSchedule(`Blue Harbor\nSaturday, March 13\n${times}`);
  expect(events?.map(({ start }) => start.slice(-5))).toEqual(expectedStarts);
});

test('flags showtimes that can all be in the morning', () => {
  const events = extractSchedule('Blue Harbor\nSaturday, March 13\n6:00 / 7:00 / 9:00');
  expect(events?.map(({ fields }) => fields.start.reason?.code)).toEqual(Array(3).fill('meridiem-ambiguous'));
});
