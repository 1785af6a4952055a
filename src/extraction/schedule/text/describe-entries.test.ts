import { typesetFlyer } from '../../../../test/support/typeset-flyer';
import { extractSchedule, SCHEDULE_CONTEXT } from '../../../../test/support/typeset-schedule';
import { extractPhotoEvents } from '../../layout/extract-photo-events';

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

test('reads a name without venue words as the venue that its position holds in other entries', () => {
  expect(
    listTitlesAndVenues(`
      Feb 3     Quiz Night       Baker Hall
      Feb 10    Spring Social    Fat Olive
      Feb 17    Open Mic         Mill Library`)?.[1],
  ).toEqual(['Spring Social', 'Fat Olive']);
});

test('divides a line at a separator that divides the other entries', () => {
  expect(
    listTitlesAndVenues(
      'Feb 3 Quiz Night - Baker Hall\nFeb 10 Spring Social - Fat Olive\nFeb 17 Open Mic - Mill Library',
    )?.[1],
  ).toEqual(['Spring Social', 'Fat Olive']);
});

test('keeps a preposition in the title when another text is the venue', () => {
  expect(
    listTitlesAndVenues(`
      Feb 3     Night at the Opera    Baker Hall
      Feb 10    Spring Social         Mill Library`)?.[0],
  ).toEqual(['Night at the Opera', 'Baker Hall']);
});

test('reads a city beside a venue as its address', () => {
  const events = extractSchedule('Paper Owls\n\nMay 3    Oslo      Blue Cellar\nMay 5    Berlin    Kantine');
  expect(events).toMatchObject([
    { title: 'Paper Owls', locationName: 'Blue Cellar', address: 'Oslo' },
    { title: 'Paper Owls', locationName: 'Kantine', address: 'Berlin' },
  ]);
});

test('titles entries that have only room codes with the heading', () => {
  expect(listTitlesAndVenues('Choir Auditions\n\nFeb 3, 6pm | Trent B46\nFeb 4, 7pm | UCC 56')).toEqual([
    ['Choir Auditions', 'Trent B46'],
    ['Choir Auditions', 'UCC 56'],
  ]);
});

test('offers the text of a showing as an alternative to the heading', () => {
  const event = extractSchedule('Soccer Tryouts\n\nMay 3, 5pm    Juniors\nMay 4, 5pm    Seniors')?.[0];
  expect(event).toMatchObject({ title: 'Soccer Tryouts', notes: 'Juniors' });
  expect(event?.fields.title.alternatives).toContain('Soccer Tryouts: Juniors');
});

test('flags a title that may be a venue, and offers the other reading', () => {
  const event = extractSchedule('Paper Owls\n\nMay 3, 8pm    The Fat Olive\nMay 5, 8pm    The Crown')?.[0];
  expect(event?.fields.title.reason).toEqual({ code: 'title-ambiguous' });
  expect([event?.title, event?.fields.title.alternatives[0]].sort()).toEqual(['Paper Owls', 'The Fat Olive']);
});

test('offers both readings of an uncertain line break', () => {
  const event = extractSchedule('May 3, 8pm\nWinter Lantern\nGrand Caper\n\nMay 5, 8pm\nQuiz Night')?.[0];
  expect([event?.title, ...(event?.fields.title.alternatives ?? [])]).toEqual(
    expect.arrayContaining(['Winter Lantern', 'Winter Lantern Grand Caper']),
  );
});

test('shares and flags a venue that stands beside one of several showings', () => {
  const events = extractSchedule('Holiday Skates\n\nDec 23, 1pm, Allen Arena\nDec 27, 2pm\nDec 29, 2pm');
  expect(events?.map((event) => event.locationName)).toEqual(Array(3).fill('Allen Arena'));
  expect(events?.[1]?.fields.locationName.reason).toEqual({ code: 'location-ambiguous' });
});

test.each(['No seminar (Spring Break)', 'Closed'])('omits the row "%s"', (text) => {
  expect(
    extractSchedule(`Feb 3     Quiz Night\nFeb 10    ${text}\nFeb 17    Open Mic`)?.map(({ title }) => title),
  ).toEqual(['Quiz Night', 'Open Mic']);
});

test('does not read the month of a list of matches as the team', () => {
  const events = extractSchedule('September Fixtures\n\nSat 4 Sep     vs Harlow Town\nSat 11 Sep    vs Ely Rovers');
  expect(events?.map(({ title }) => title)).toEqual(['vs Harlow Town', 'vs Ely Rovers']);
});

test('reads lowercase titles when every entry has one', () => {
  const events = extractSchedule(
    'still point\n\nmay 3, 6pm    slow flow\nmay 4, 6pm    gentle hatha\nmay 5, 6pm    yin',
  );
  expect(events?.map(({ title }) => title)).toEqual(['slow flow', 'gentle hatha', 'yin']);
});

test('reads an unlisted code that opens each entry as a course', () => {
  expect(
    listTitlesAndVenues('Review Sessions\n\nAERO 2006\nDec 7, 5pm\nKerr 182\n\nMTRL 2501\nDec 8, 5pm\nKerr 110'),
  ).toEqual([
    ['AERO 2006', 'Kerr 182'],
    ['MTRL 2501', 'Kerr 110'],
  ]);
});

test.each([
  ['Info Night Baker Hall', 'Info Night', 'Baker Hall'],
  ['Chair Yoga Room 12', 'Chair Yoga', 'Room 12'],
  ['English    Mrs Oake E4', 'English', 'E4'],
  ['Linear Algebra    MATH2055-Boole 3', 'Linear Algebra', 'Boole 3'],
  ['Adult Comedy (18+), Star Lounge', 'Adult Comedy (18+)', 'Star Lounge'],
  ['Games    Miss Lowe Sports Hall', 'Games', 'Sports Hall'],
  ['Design Review    Conference Room B', 'Design Review', 'Conference Room B'],
  ['Poster Session (East Atrium)', 'Poster Session', 'East Atrium'],
  ['Piano Recital    Mill Concert Hall', 'Piano Recital', 'Mill Concert Hall'],
])('divides "%s" into a title and a venue', (text, title, venue) => {
  expect(listTitlesAndVenues(`Feb 3     ${text}\nFeb 10    Quiz Night Mill Library`)?.[0]).toEqual([title, venue]);
});

test('separates the venue of a tour date from its city and its ticket status', () => {
  expect(
    listTitlesAndVenues('Paper Owls\n\nMay 3    OSLO    BLUE CELLAR SOLD OUT\nMay 5    BERLIN    KANTINE LOW TIX'),
  ).toEqual([
    ['Paper Owls', 'Blue Cellar'],
    ['Paper Owls', 'Kantine'],
  ]);
});

test('does not continue a line that ends with a hyphenated preposition', () => {
  expect(listTitlesAndVenues('May 3, 5pm\nLock-in\nAtrium\n\nMay 4, 6pm\nSponsor Fair\nMain Hall')?.[0]).toEqual([
    'Lock-in',
    'Atrium',
  ]);
});

test('offers a rejected venue as an alternative to the empty location', () => {
  const event = extractSchedule('Feb 3     Quiz Night    Mudworks\nFeb 10    Spring Social')?.[0];
  expect(event).toMatchObject({ locationName: null, fields: { locationName: { alternatives: ['Mudworks'] } } });
});

test('does not read a legend as the shared venue', () => {
  expect(listTitlesAndVenues('Feb 3     Quiz Night\nFeb 10    Spring Social\n\n\nDR = Dining Room')?.[0]).toEqual([
    'Quiz Night',
    null,
  ]);
});

test('reads the title and venue of an entry that has only sentences', () => {
  expect(
    listTitlesAndVenues(`
      March 3, 7pm
      Join us for our annual quiz night at the Crown Inn, where
      teams of up to six compete for the cup and other prizes.

      March 10, 2pm
      There will be a bake sale in the village hall to raise funds
      for the new roof, so please bring along some spare change.`)?.[0],
  ).toEqual(['Annual quiz night', 'Crown Inn']);
});

test('prefers the text of an entry to a generic heading directly above it', () => {
  const events = extractSchedule('Upcoming Events\nBook Fair\nMar 16, 6 PM\nConcert\nApr 2, 7 PM');
  expect(events?.map(({ title }) => title)).toEqual(['Book Fair', 'Concert']);
});

function listPosterFields(rows: string[]) {
  return extractPhotoEvents(typesetFlyer(rows), SCHEDULE_CONTEXT).map(({ title, locationName }) => [
    title,
    locationName,
  ]);
}

test('joins the lines of a large title that differ in size', () => {
  const rows = ['[90] Mapping', '[55] Rivers', 'March 6, 7pm', '', '', '[90] Winter', '[55] Stars', 'March 13, 8pm'];
  expect(listPosterFields(rows)).toEqual([
    ['Mapping Rivers', null],
    ['Winter Stars', null],
  ]);
});

test.each([
  [
    'a venue without a known word below the dates',
    ['[90] Summer Fair', 'July 9, 2pm', 'July 16, 2pm', 'Elmmead'],
    'Elmmead',
  ],
  ['a title below the dates', ['July 9, 2pm', 'July 16, 2pm', '', '[36] Summer Fair'], null],
  ['a misread label beside every date', ['[90] Summer Fair', '', 'Dale: July 9, 2pm', 'Dale: July 16, 2pm'], null],
])('reads the dates of one event with %s', (_description, rows, expectedVenue) => {
  expect(listPosterFields(rows)).toEqual([
    ['Summer Fair', expectedVenue],
    ['Summer Fair', expectedVenue],
  ]);
});

test('offers the heading for entries that state only an amount, and keeps a decimal comma', () => {
  const events = extractSchedule(`
      Alder Valley Marathon

      May 8     7:00am    42,2 km
      May 8     7:30am    21,1 km
      May 9     8:00am    10 km
      May 9     9:00am    5 km`);
  expect([events[0].title, ...events[0].fields.title.alternatives]).toEqual(
    expect.arrayContaining(['Alder Valley Marathon', '42,2 km']),
  );
});
