import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

test.each([
  ['a bullet', '• 9am Assembly\n• Book Fair\n• 3pm Chess', '• 10am Hike\n• 6pm Quiz'],
  [
    '"All day" as its time',
    '9am       Assembly\nAll day   Book Fair\n3pm       Chess',
    '10am      Hike\n6pm       Quiz',
  ],
  ['"TBA" as its time', '9am    Assembly\nTBA    Book Fair\n3pm    Chess', '10am   Hike\n6pm    Quiz'],
])('creates a flagged all-day event for an untimed item with %s', (_description, firstDay, secondDay) => {
  const text = `March 8\n${firstDay}\n\nMarch 9\n${secondDay}`;
  expect(summarizeSchedule(text)).toEqual([
    'Assembly | 2027-03-08T09:00/10:00',
    'Book Fair | 2027-03-08',
    'Chess | 2027-03-08T15:00/16:00',
    'Hike | 2027-03-09T10:00/11:00',
    'Quiz | 2027-03-09T18:00/19:00',
  ]);
  expect(extractSchedule(text)?.[1]?.fields.start.reason?.code).toBe('time-missing');
});

test('adds an unmarked untimed item, but not a footnote, to the notes of a session', () => {
  const events = extractSchedule(`
    Monday, March 8
    Pajama Day
    9:00 AM Assembly
    3:00 PM Chess Club

    Tuesday, March 9
    10:00 AM Field Trip
    6:00 PM PTA Meeting

    Go Tigers`);
  expect(events?.map(({ title, notes }) => [title, notes])).toEqual([
    ['Assembly', 'Pajama Day'],
    ['Chess Club', ''],
    ['Field Trip', ''],
    ['PTA Meeting', ''],
  ]);
});

test.each([
  ['a venue', 'March 8\n• 9am Hike\n• Main Hall\n• 3pm Chess\n\nMarch 9\n• 6pm Quiz'],
  ['another list', 'March 8\n• 9am Hike\n• 3pm Chess\n\nMarch 9\n• 6pm Quiz\n\nWhat to bring\n• Towel'],
  ['a subheading', 'March 8\n9am Hike\nAfternoon Sessions\n3pm Chess\n\nMarch 9\n6pm Quiz'],
])('creates no event for %s', (_description, text) => {
  expect(extractSchedule(text)?.map(({ allDay }) => allDay)).toEqual([false, false, false]);
});
