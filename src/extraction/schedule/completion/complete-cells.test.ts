import { extractSchedule } from '../../../../test/support/typeset-schedule';

test.each([
  [
    'number pairs that ascend like dates',
    '01 | 25   Quiz 7pm\n01 | 27   Film 8pm\n01 | 29   Gala 5pm',
    ['01-25T19:00/20:00', '01-27T20:00/21:00', '01-29T17:00/18:00'],
  ],
  [
    'numbered days of a period',
    'Hack Week\nMarch 31 - April 1\n\nDay 1\nKickoff 6pm\nDay 2\nDemos 4pm\nAwards 6pm',
    ['03-31T18:00/19:00', '04-01T16:00/17:00', '04-01T18:00/19:00'],
  ],
  [
    'months beside their days',
    '21   MARCH   Film 8pm\n4    APRIL   Gala 6pm',
    ['03-21T20:00/21:00', '04-04T18:00/19:00'],
  ],
  [
    'a month that only one date states',
    'Saturday 6th 10am-5pm\nSunday 7th March 11am-4pm',
    ['03-06T10:00/17:00', '03-07T11:00/16:00'],
  ],
  [
    'two columns that OCR has read as one',
    'Saturday, March 6 Saturday, March 20\n10:00am - 3:00pm 11:00am - 4:00pm',
    ['03-06T10:00/15:00', '03-20T11:00/16:00'],
  ],
  ['holidays before times', 'Christmas Eve: 7pm\nChristmas Day: 10am', ['12-24T19:00/20:00', '12-25T10:00/11:00']],
  ['bare hours beside days', 'March 1   9-5\nMarch 3   12-8', ['03-01T09:00/17:00', '03-03T12:00/20:00']],
  ['bare hours among clock times', 'Sale\nMarch 5   8-4\nMarch 6   8-noon', ['03-05T08:00/16:00', '03-06T08:00/12:00']],
  [
    'labelled ends',
    'Retreat\nStart: March 5, 9am\nEnd: March 5, 5pm\n\nForum\nStart: April 8, 10am\nEnd: April 8, 4pm',
    ['03-05T09:00/17:00', '04-08T10:00/16:00'],
  ],
  [
    'titles before dates in one line',
    'Prom May 8 at 7pm, Graduation June 5 at 10am',
    ['05-08T19:00/20:00', '06-05T10:00/11:00'],
  ],
  [
    'each time in two zones',
    'March 3: 10am PT / 1pm ET\nMarch 9: 2pm PT / 5pm ET',
    ['03-03T13:00/14:00', '03-09T17:00/18:00'],
  ],
  [
    'showtimes side by side',
    'March 5\nDune    1:00 pm  4:00 pm  7:30 pm\nWonka   2:15 pm  5:00 pm',
    ['03-05T13:00/14:00', '03-05T16:00/17:00', '03-05T19:30/20:30', '03-05T14:15/15:15', '03-05T17:00/18:00'],
  ],
  [
    'two titled times under one date',
    'March 6\n\nPancake Breakfast\n8-10 am\nFire Hall\n\nEgg Hunt\n1-3 pm\nCity Park',
    ['03-06T08:00/10:00', '03-06T13:00/15:00'],
  ],
  [
    'titled times in one line',
    'July 4: Parade 10am, Concert 7pm\nJuly 5: Fair 9am',
    ['07-04T10:00/11:00', '07-04T19:00/20:00', '07-05T09:00/10:00'],
  ],
  [
    'the parts of one event in one line',
    'July 4: Dinner 6pm, Dance 8pm\nJuly 5: Fair 9am',
    ['07-04T18:00/19:00', '07-05T09:00/10:00'],
  ],
  [
    'bare hours that are set like other hours',
    'March 1\nYoga 9-10am\nChess 11-12\nMarch 2\nJudo 1-2pm\nChoir 6-7pm',
    ['03-01T09:00/10:00', '03-01T11:00/12:00', '03-02T13:00/14:00', '03-02T18:00/19:00'],
  ],
  [
    'a range whose dash starts the next line',
    'March 1   9:00am\n          - 10:30am\nMarch 2   1:00pm\n          - 2:30pm',
    ['03-01T09:00/10:30', '03-02T13:00/14:30'],
  ],
  [
    'labelled one-letter weekdays',
    'Biology\nDays: M\n9:00-9:50am\n\nDrawing\nDays: F\n1:00-3:45pm',
    ['01-11T09:00/09:50', '01-15T13:00/15:45'],
  ],
])('reads %s', (_description, text, expectedBounds) => {
  expect(extractSchedule(text)?.map(({ start, end }) => `${start.slice(5)}/${end.slice(-5)}`)).toEqual(expectedBounds);
});

test.each([
  [
    'a range of dotted dates',
    '02.01   Mixer\n02.03 - 02.04   Interviews\n02.16   Dinner',
    ['02-01/02-01', '02-03/02-04', '02-16/02-16'],
  ],
  [
    'a month heading directly below a day',
    'March\n2nd   Hike\n9th   Quiz\n26th  Film\nApril\n3rd   Camp\n8th   Fair',
    ['03-02/03-02', '03-09/03-09', '03-26/03-26', '04-03/04-03', '04-08/04-08'],
  ],
  [
    'weekdays before their titles',
    'Monday: Pajama Day\nTuesday: Hat Day\nWednesday: Twin Day',
    ['01-11/01-11', '01-12/01-12', '01-13/01-13'],
  ],
])('dates %s', (_description, text, expectedBounds) => {
  expect(extractSchedule(text)?.map(({ start, end }) => `${start.slice(5)}/${end.slice(5)}`)).toEqual(expectedBounds);
});

test('gives each time in the line of a day the title that follows it', () => {
  const events = extractSchedule('May 7: 6pm Welcome, 8pm Concert\nMay 8: 9am Hike, 11am Brunch');
  expect(events?.map(({ title }) => title)).toEqual(['Welcome', 'Concert', 'Hike', 'Brunch']);
});
