import { extractSchedule } from '../../../../test/support/typeset-schedule';

test.each([
  [
    'holidays that start titles on a page without dates',
    'Christmas Eve Candlelight Service at 5pm\nChristmas Day Worship at 10am',
    ['12-24T17:00/18:00', '12-25T10:00/11:00'],
  ],
  [
    'dotted dates before a dash and a time',
    'Quiz\n1.25 - 7PM\n\nFilm\n1.27 - 8PM\n\nGala\n1.29 - 6PM',
    ['01-25T19:00/20:00', '01-27T20:00/21:00', '01-29T18:00/19:00'],
  ],
  [
    'one month over a row of days',
    'Jazz\n\n         MARCH\n05        12        19\n\n         7 PM',
    ['03-05T19:00/20:00', '03-12T19:00/20:00', '03-19T19:00/20:00'],
  ],
  [
    'a month inside a short heading',
    'Our February Lineup\n3    Trivia 6pm\n10   Karaoke 6pm',
    ['02-03T18:00/19:00', '02-10T18:00/19:00'],
  ],
  [
    'small number pairs beside times',
    '02-05   Quiz 8pm\n02-06   Film 9pm\n02-12   Gala 8pm',
    ['02-05T20:00/21:00', '02-06T21:00/22:00', '02-12T20:00/21:00'],
  ],
  [
    'dotted times after titles',
    '6 March     Bach Choir 19.30\n13 March    City Strings 15.00',
    ['03-06T19:30/20:30', '03-13T15:00/16:00'],
  ],
  [
    'the dotted times of one day',
    'Programme\n6 March\n\nWelcome   10.00\nTour      11.30\nLecture   14.00\nPanel     15.30',
    ['03-06T10:00/11:00', '03-06T11:30/12:30', '03-06T14:00/15:00', '03-06T15:30/16:30'],
  ],
  [
    'bare hours under days',
    'Blood Drive\n\nFeb. 1      Feb. 2      Feb. 3\n9-3         9-3         1-7',
    ['02-01T09:00/15:00', '02-02T09:00/15:00', '02-03T13:00/19:00'],
  ],
  [
    'weekdays in titles',
    'Spirit Week\nMarch 1 - 3\n\nMovie Monday     Taco Tuesday     Wellness Wednesday\n5pm              5pm              6pm',
    ['03-01T17:00/18:00', '03-02T17:00/18:00', '03-03T18:00/19:00'],
  ],
  [
    'dates that each end with a dash',
    'January 12 -    Quiz 7pm\nJanuary 19 -    Film 8pm',
    ['01-12T19:00/20:00', '01-19T20:00/21:00'],
  ],
  [
    'row numbers under a month heading',
    'May 2027\n\n1\n2    May 8     Quiz 7pm\n3    May 15    Film 8pm\n4    May 22    Gala 6pm',
    ['05-08T19:00/20:00', '05-15T20:00/21:00', '05-22T18:00/19:00'],
  ],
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

test.each([
  ['month', 'MAR Book Sale\n19    10:00 AM'],
  ['day', 'MAR\n19 Book Sale\n      10:00 AM'],
])('separates the %s of a badge from the title that OCR merged with it', (_description, card) => {
  const events = extractSchedule(`MAR   Concert\n12    7:00 PM\n\n${card}\n\nAPR   Poetry Night\n2     6:00 PM`);
  expect(events?.map(({ title, start }) => `${title} ${start}`)).toEqual([
    'Concert 2027-03-12T19:00',
    'Book Sale 2027-03-19T10:00',
    'Poetry Night 2027-04-02T18:00',
  ]);
});
