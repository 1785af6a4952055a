import { extractSchedule } from '../../../../test/support/typeset-schedule';

function listTitlesAndVenues(text: string) {
  return extractSchedule(text)?.map(({ title, locationName }) => [title, locationName]);
}

test('prefers the title of a talk to its speaker, and the shared venue to an affiliation', () => {
  expect(
    listTitlesAndVenues(`
      Spring Lectures

      Feb 3     Dr. Elena Marsh (Leeds University)    Listening to Black Holes
      Feb 10    Tom Okafor (Science Museum)           Why Ice Is Slippery

      Wednesdays 6pm, Baker Hall`),
  ).toEqual([
    ['Listening to Black Holes', 'Baker Hall'],
    ['Why Ice Is Slippery', 'Baker Hall'],
  ]);
});

test('separates a speaker, an affiliation and a title that are stacked in one font', () => {
  expect(
    listTitlesAndVenues(`
      March 2, 4 pm
      Elena Marsh
      University of Leeds
      Listening to Black Holes

      March 9, 4 pm
      Prof Tom Okafor
      From Ice to Steam`),
  ).toEqual([
    ['Listening to Black Holes', null],
    ['From Ice to Steam', null],
  ]);
});

test('keeps a performer without credentials as the title', () => {
  expect(listTitlesAndVenues('Feb 3     Elena Marsh    Folk\nFeb 10    Tom Okafor     Blues')).toEqual([
    ['Elena Marsh', null],
    ['Tom Okafor', null],
  ]);
});

test('reads the names that open a list as venues when most have venue words', () => {
  const events = extractSchedule(`
    Budget Meetings

    • Harbor Elementary: March 2 at 6 pm
    • Maple Grove: March 4 at 6 pm
    • Carver Center: March 6 at 10 am`);
  expect(events?.map((event) => event.locationName)).toEqual(['Harbor Elementary', 'Maple Grove', 'Carver Center']);
  expect(events?.map((event) => event.title)).toEqual(Array(3).fill('Budget Meetings'));
});

test('gives titled entries the venue of their subheading', () => {
  expect(
    listTitlesAndVenues(
      'Riverside Park\nJune 4 - The Alders\nJune 11 - Blue Static\n\nTown Square\nJune 18 - Low Tide\nJune 25 - Brass Tacks',
    ),
  ).toEqual([
    ['The Alders', 'Riverside Park'],
    ['Blue Static', 'Riverside Park'],
    ['Low Tide', 'Town Square'],
    ['Brass Tacks', 'Town Square'],
  ]);
});

test('removes bars misread as letters and keeps a Roman numeral', () => {
  expect(listTitlesAndVenues('Feb 1 Info Night I 7PM I Baker Hall\nFeb 3 Physics I 8PM Mill Library')).toEqual([
    ['Info Night', 'Baker Hall'],
    ['Physics I', 'Mill Library'],
  ]);
});
