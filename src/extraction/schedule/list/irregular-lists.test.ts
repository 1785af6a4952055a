import { summarizeSchedule } from '../../../../test/support/typeset-schedule';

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
