import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

function listStarts(text: string) {
  return extractSchedule(text)?.map((event) => event.start.slice(5));
}

function listTitles(text: string) {
  return extractSchedule(text)?.map((event) => event.title);
}

test.each([
  ['two dates before one time', 'Auditions\nMar 3 (Wed) or Mar 9 (Tue) at 7pm', ['03-03T19:00', '03-09T19:00']],
  [
    'two runs of dates that each end with a time',
    'Hamlet\n\nMarch 4\nMarch 5\n8pm\nMarch 6\nMarch 7\n2pm',
    ['03-04T20:00', '03-05T20:00', '03-06T14:00', '03-07T14:00'],
  ],
  ['a list of times', 'Puppet Show\nMarch 6\n10am, 1pm, 4pm', ['03-06T10:00', '03-06T13:00', '03-06T16:00']],
  [
    'a list of times with one meridiem',
    'Services\nMarch 28\n7:00, 9:00 & 10:45 am',
    ['03-28T07:00', '03-28T09:00', '03-28T10:45'],
  ],
  [
    'a time that only a sentence states',
    'Join us at 4pm on these dates:\n\nMarch 3\nMarch 9',
    ['03-03T16:00', '03-09T16:00'],
  ],
  ['two sessions with a pause', 'March 6\n10am-12pm   Algebra\n1pm-3pm     Biology', ['03-06T10:00', '03-06T13:00']],
  [
    'shifts that list their parts',
    'March 1   5am-11am\n          5am-9am Coverage\n          9am-11am Training\n\nMarch 3   12pm-8pm',
    ['03-01T05:00', '03-03T12:00'],
  ],
  [
    'titles with words of deadlines',
    'Grad School Applications\nMarch 3, 6pm\nHow to Apply for Funding\nMarch 10, 6pm',
    ['03-03T18:00', '03-10T18:00'],
  ],
  ['alternative times on two lines', 'Meeting\nMarch 3\n9:00 AM\nor\n6:00 PM', ['03-03T09:00', '03-03T18:00']],
  [
    'a matinee on one day of a run',
    'Hamlet\nMarch 5 & 6\nEvenings 7.30pm, Saturday matinee 2.30pm',
    ['03-05T19:30', '03-06T19:30', '03-06T14:30'],
  ],
  ['a matinee and an evening time', 'Hamlet\nMarch 6\n2PM | 7PM', ['03-06T14:00', '03-06T19:00']],
  [
    'a list below the sent date of its message',
    'Ann Lee Feb 26, 3:12 PM\nQuiz March 3, 7pm\nFilm March 9, 8pm',
    ['03-03T19:00', '03-09T20:00'],
  ],
  [
    'a day that continues in the next column',
    'March 1     4pm Chess\n9am Yoga    6pm Choir\n1pm Judo\nMarch 2     March 3\n9am Spin    7pm Quiz',
    ['03-01T09:00', '03-01T13:00', '03-02T16:00', '03-02T18:00', '03-02T09:00', '03-03T19:00'],
  ],
  [
    'a date that wraps before its month',
    'Quiz Night, Friday 12th\nMarch at 7pm\nFilm, Friday 19th March at 8pm',
    ['03-12T19:00', '03-19T20:00'],
  ],
  [
    'a table below the date of its season',
    'March 1\nDate       Event\nMarch 3    Quiz\nMarch 9    Film',
    ['03-03', '03-09'],
  ],
  [
    'a ranked opponent beside a column of times',
    'Date      Opponent     Time\nMarch 3   @ 14 Ohio    7pm\nMarch 9   vs Utah      8pm',
    ['03-03T19:00', '03-09T20:00'],
  ],
  [
    'a title that starts with a time word',
    'March 3  12:00 Noon Prayer\nMarch 9  7pm Choir',
    ['03-03T12:00', '03-09T19:00'],
  ],
  [
    'a sentence that announces another event',
    'March 3  Quiz\nMarch 9  Film\nMarch 12  Gala 6pm\n\nOur spring concert will be on March 20 at 7pm.',
    ['03-03', '03-09', '03-12T18:00', '03-20T19:00'],
  ],
  [
    'a page of deadlines',
    'March 1  Abstracts due\nApril 5  Papers due\nMay 3    Registration closes',
    ['03-01', '04-05', '05-03'],
  ],
  ['numbered sessions', 'Open House\nMarch 6\nSession 1: 9am\nSession 2: 1pm', ['03-06T09:00', '03-06T13:00']],
  ['dotted dates after the titles', 'Quiz | 3.14 | 7pm\nFilm | 3.21 | 8pm', ['03-14T19:00', '03-21T20:00']],
  [
    'badges with a year',
    '17         Quiz\nMar 2027   7pm\n\n24         Film\nMar 2027   8pm',
    ['03-17T19:00', '03-24T20:00'],
  ],
  [
    'a date that wraps after its month',
    'Quiz Night, Friday March\n12 at 7pm\nFilm, Friday March 19 at 8pm',
    ['03-12T19:00', '03-19T20:00'],
  ],
])('reads %s', (_description, text, expectedStarts) => {
  expect(listStarts(text)).toEqual(expectedStarts);
});

test('gives each date of a group the title and venue around it', () => {
  const text = 'Quiz Night\nMarch 4, 7pm\nMarch 11, 7pm\nMain Hall\n\nFilm Club\nMarch 5, 8pm\nRoom 4';
  expect(summarizeSchedule(text)).toEqual([
    'Quiz Night | 2027-03-04T19:00/20:00 | Main Hall',
    'Quiz Night | 2027-03-11T19:00/20:00 | Main Hall',
    'Film Club | 2027-03-05T20:00/21:00 | Room 4',
  ]);
});

test('reads a second session on one day of many', () => {
  const days = ['9am Yoga', '9am Spin\n1pm Judo', '9am Core', '9am Barre', '9am Dance'];
  const text = days.map((sessions, index) => `March ${index + 1}\n${sessions}`).join('\n\n');
  expect(listTitles(text)).toEqual(['Yoga', 'Spin', 'Judo', 'Core', 'Barre', 'Dance']);
});

test('reads three cards that share neither a row nor a column', () => {
  const text = `
    Quiz
    March 3     Film
    7pm         March 9     Gala
                8pm         March 20
                            6pm`;
  expect(listTitles(text)).toEqual(['Quiz', 'Film', 'Gala']);
});

test('reads two lists side by side whose dates follow their titles', () => {
  const text = 'Quiz   March 3    Gala   April 7\nFilm   March 9    Fair   April 9';
  expect(summarizeSchedule(text)).toEqual([
    'Quiz | 2027-03-03',
    'Gala | 2027-04-07',
    'Film | 2027-03-09',
    'Fair | 2027-04-09',
  ]);
});

test.each([
  ['a reply deadline', 'RSVP by February 20'],
  ['the period of the list', 'March 3 - March 20'],
])('yields no event for %s below the last row', (_description, note) => {
  expect(listTitles(`March 3 Quiz\nMarch 9 Film\nMarch 20 Gala\n${note}`)).toEqual(['Quiz', 'Film', 'Gala']);
});

test('estimates and flags a day of which only the weekday is legible', () => {
  const text = 'Monday March 1\nQuiz 7pm\n\nWednesday\nFilm 8pm\n\nFriday March 5\nGala 6pm';
  expect(extractSchedule(text)?.[1]).toMatchObject({
    title: 'Film',
    start: '2027-03-03T20:00',
    fields: { start: { reason: { code: 'date-approximate' } } },
  });
});

test('reads a one-letter weekday before the hours of a course', () => {
  const text = 'Biology   MWF   9:00-9:50am\nDrawing   R     1:00-3:45pm';
  expect(extractSchedule(text)?.[1]).toMatchObject({ start: '2027-01-14T13:00', recurrence: { frequency: 'weekly' } });
});

test('starts no series from the weekdays of a short date range', () => {
  const text = 'Quiz\nWed, March 3\n\nInterviews\nSat/Sun, March 6-7';
  expect(summarizeSchedule(text)).toEqual(['Quiz | 2027-03-03', 'Interviews | 2027-03-06/2027-03-07']);
});

test('keeps and flags a card whose date OCR has missed', () => {
  const text = `
    Quiz       Film       Gala       Fair
    March 3               March 20   March 27
    7pm        8pm        6pm        5pm`;
  expect(extractSchedule(text)?.map((event) => [event.title, event.fields.start.reason?.code])).toEqual([
    ['Quiz', undefined],
    ['Film', 'date-approximate'],
    ['Gala', undefined],
    ['Fair', undefined],
  ]);
});

test('yields no event for a remark below dates that have no text in their lines', () => {
  const rows = ['Quiz', 'Film', 'Gala', 'Fair'].map((title, index) => `March ${index + 1}   ${title}`);
  expect(listTitles([...rows, 'Lineup revealed March 9'].join('\n'))).toEqual(['Quiz', 'Film', 'Gala', 'Fair']);
});
