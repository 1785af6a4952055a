import { extractSchedule, summarizeSchedule } from '../../../../test/support/typeset-schedule';

const QUIZ_AND_FILM = ['Quiz | 2027-02-03T19:00/20:00', 'Film | 2027-03-06T20:00/21:00'];

test.each([
  ['bullets before day-first dates', '• 3 February, 7pm Quiz\n• 6 March, 8pm Film'],
  ['list numbers before the months', '1. February 3 Quiz 7pm\n2. March 6 Film 8pm'],
  ['numbered labels before the months', 'Week 1 Feb 3 Quiz 7pm\nWeek 2 Mar 6 Film 8pm'],
  ['numbered labels and dashes', 'Day 1 - February 3\nQuiz 7pm\n\nDay 2 - March 6\nFilm 8pm'],
  ['dotted dates beside times', '2.3 | Quiz | 7PM\n3.6 | Film | 8PM'],
])('reads a list with %s', (_description, text) => {
  expect(summarizeSchedule(text)).toEqual(QUIZ_AND_FILM);
});

test('keeps the text of undated rows out of their neighbors', () => {
  expect(
    summarizeSchedule(`
      Feb 3        Quiz
      Feb TBD      Laser Tag
      Mid March    Ski Trip
      April 2      Hackathon`),
  ).toEqual(['Quiz | 2027-02-03', 'Hackathon | 2027-04-02']);
});

test('reads two titled cards on one day', () => {
  expect(
    summarizeSchedule(`
      Algebra          Chemistry
      Sunday, Feb 7    Sunday, Feb 7
      2-4pm            5-7pm`),
  ).toEqual(['Algebra | 2027-02-07T14:00/16:00', 'Chemistry | 2027-02-07T17:00/19:00']);
});

test('reads hours per weekday from one line', () => {
  expect(summarizeSchedule('Spring Fair\n\nMarch 6 & 7\nSat 10am-5pm, Sun 11am-4pm')).toEqual([
    'Spring Fair | 2027-03-06T10:00/17:00',
    'Spring Fair | 2027-03-07T11:00/16:00',
  ]);
});

test('reads two courses that share the dates of their term', () => {
  const term = '01/11/2027 - 04/30/2027';
  expect(summarizeSchedule(`Drawing\nMWF 9am - 10am\n${term}\n\nAlgebra\nTR 1pm - 2pm\n${term}`)).toEqual([
    'Drawing | 2027-01-11T09:00/10:00 | FREQ=WEEKLY;BYDAY=MO,WE,FR;UNTIL=20270430',
    'Algebra | 2027-01-12T13:00/14:00 | FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270430',
  ]);
});

test('extends a card with a short title to the last line of its neighbor', () => {
  expect(
    summarizeSchedule(`
      Feb 1       Feb 2       Feb 3
      Pottery     Resume      Mixer
      Basics      Review
      7PM         6PM         8PM`)?.[2],
  ).toBe('Mixer | 2027-02-03T20:00/21:00');
});

test("ignores an app's date picker above the list", () => {
  const text = `
    My Shifts

    Sun    Mon    Tue    Wed    Thu    Fri    Sat
    10     11     12     13     14     15     16

    Mon, Jan 11
    9:00 AM - 5:00 PM

    Thu, Jan 14
    1:00 PM - 9:00 PM`;
  expect(summarizeSchedule(text)).toEqual([
    'Work shift | 2027-01-11T09:00/17:00',
    'Work shift | 2027-01-14T13:00/21:00',
  ]);
});

test('titles the rows of each table with the heading above its form', () => {
  const text = `
    Organic Chemistry
    Status      Units    Grading
    Enrolled    0.50     Numeric

    Section   Component   Days & Times             Room
    001       LEC         TTh 10:00AM - 11:20AM    MC 4020
    101       TUT         F 9:30AM - 10:20AM       MC 4042

    Linear Algebra
    Status      Units    Grading
    Enrolled    0.50     Numeric

    Section   Component   Days & Times             Room
    004       LEC         MWF 1:30PM - 2:20PM      RCH 101`;
  const titles = summarizeSchedule(text)?.map((event) => event.split(' | ')[0]);
  expect(titles).toEqual(['Organic Chemistry', 'Organic Chemistry', 'Linear Algebra']);
});

test.each([
  ['lines', 'Monday 6pm Yoga\nThursday 7pm Pilates'],
  ['rows', 'Monday     6pm   Yoga\nThursday   7pm   Pilates'],
  ['stacks', 'Monday\n6pm\nYoga\n\nThursday\n7pm\nPilates'],
])('reads two weekday entries as %s', (_description, text) => {
  expect(summarizeSchedule(text)).toEqual(['Yoga | 2027-01-11T18:00/19:00', 'Pilates | 2027-01-14T19:00/20:00']);
});

test.each([
  ['abbreviations', 'BIO 101    Mon   9:00-9:50\nMATH 220   Thu   11:00-12:15'],
  ['one-letter codes', 'BIO 101    M   9:00-9:50\nMATH 220   R   11:00-12:15'],
])('repeats a course table with weekday %s and no heading weekly', (_description, text) => {
  expect(summarizeSchedule(text)).toEqual([
    'BIO 101 | 2027-01-11T09:00/09:50 | FREQ=WEEKLY;BYDAY=MO',
    'MATH 220 | 2027-01-14T11:00/12:15 | FREQ=WEEKLY;BYDAY=TH',
  ]);
});

test('does not repeat the exams of courses', () => {
  const events = extractSchedule('Final Exams\n\nBIO 101    Mon   9:00-9:50\nMATH 220   Thu   11:00-12:15');
  expect(events?.map(({ recurrence }) => recurrence)).toEqual([null, null]);
});

test('keeps a weekday that is part of both a title and its date', () => {
  expect(summarizeSchedule('Palm Sunday 21st March 10am\nMaundy Thursday 25th March 7pm')).toEqual([
    'Palm Sunday | 2027-03-21T10:00/11:00',
    'Maundy Thursday | 2027-03-25T19:00/20:00',
  ]);
});

test.each([
  ['after', 'Friday, March 12', 'Saturday'],
  ['before', 'Friday', 'Saturday, March 13'],
])('dates a weekday heading directly %s a dated heading', (_description, firstDay, secondDay) => {
  expect(
    summarizeSchedule(`${firstDay}\n9am    Hike\n2pm    Quiz\n\n${secondDay}\n9am    Yoga\n11am   Parade`),
  ).toEqual([
    'Hike | 2027-03-12T09:00/10:00',
    'Quiz | 2027-03-12T14:00/15:00',
    'Yoga | 2027-03-13T09:00/10:00',
    'Parade | 2027-03-13T11:00/12:00',
  ]);
});

test('dates the later items of a line that states its month once', () => {
  const events = extractSchedule(`
    Lantern Tour

    March 12 Leeds • 13 York • 15 Hull
    April 2 Bath • 3 Exeter`);

  expect(events.map(({ start }) => start.slice(5))).toEqual(['03-12', '03-13', '03-15', '04-02', '04-03']);
});

test('reads one count after a date as no day', () => {
  expect(extractSchedule('May 3 Fair • 20 Stalls\nJune 7 Parade\nJuly 5 Picnic')).toHaveLength(3);
});

test('reads each day and time after one name as an event', () => {
  const events = extractSchedule(`
    Office Hours
    Priya: Mon 2-4pm, Wed 10-11am
    Tom: Tue 1-3pm`);

  expect(events.map(({ start, recurrence }) => [start, recurrence.weekdays])).toEqual([
    ['2027-01-11T14:00', [1]],
    ['2027-01-13T10:00', [3]],
    ['2027-01-12T13:00', [2]],
  ]);
});

test('reads every deadline under a timeline heading as an event', () => {
  expect(
    summarizeSchedule(`
      Important Dates


      Paper Submission
      February 28, 2027

      Notification of Acceptance
      March 20, 2027

      Camera Ready
      April 5, 2027`),
  ).toEqual(['Paper Submission | 2027-02-28', 'Notification of Acceptance | 2027-03-20', 'Camera Ready | 2027-04-05']);
});

test('keeps card titles that are also header words above their dates', () => {
  expect(
    summarizeSchedule(`
      Kickoff          Mentor Night      Final Pitch
      Feb 1, 2027      Feb 15, 2027      Mar 6, 2027`),
  ).toEqual(['Kickoff | 2027-02-01', 'Mentor Night | 2027-02-15', 'Final Pitch | 2027-03-06']);
});

test('does not read the chapters of a syllabus as venues', () => {
  expect(
    summarizeSchedule(`
      Date    Topic           Reading    Due
      1/19    Introduction    Ch. 1
      1/21    The Republic    Ch. 2      Essay 1`),
  ).toEqual(['Introduction | 2027-01-19', 'The Republic | 2027-01-21']);
});

test('does not join the times of an agenda in pairs around a wrapped row', () => {
  const events = extractSchedule(`
    April 9, 2027

    9:00 AM     Registration
    9:30 AM     Opening Keynote
                Dr. Ana Ruiz
    11:00 AM    Housing
    12:30 PM    Closing Party`);

  expect(events.map(({ title }) => title)).toEqual(['Registration', 'Opening Keynote', 'Housing', 'Closing Party']);
});

test('bounds every weekly row with the date range below the list', () => {
  const events = extractSchedule(`
    Babies       Mondays 10:00am
    Toddlers     Tuesdays 11:00am
    Preschool    Thursdays 10:30am
    January 11 - March 25`);

  expect(events.map(({ recurrence }) => recurrence.until)).toEqual(['2027-03-25', '2027-03-25', '2027-03-25']);
});
