import { summarizeSchedule } from '../../../../test/support/typeset-schedule';

test('gives evenly spaced venues to the dates below them when the first date has one above it', () => {
  const text = `
    Messiah

    Grace Church
    Saturday 4 December 2027, 7.30pm
    All Saints Church
    Sunday 5 December 2027, 4pm
    Tickets on the door`;
  expect(summarizeSchedule(text)).toEqual([
    'Messiah | 2027-12-04T19:30/20:30 | Grace Church',
    'Messiah | 2027-12-05T16:00/17:00 | All Saints Church',
  ]);
});

test('keeps the title above a description that is longer than the others', () => {
  const text = `
    Paint Night
    Bring a friend and paint with us while we
    are enjoying snacks and some good music.
    March 3, 6 PM


    Alumni Panel
    Hear from some of our recent graduates.
    March 10, 5 PM


    Spring Party
    Celebrate the end of classes with food
    and games. Everyone is welcome to come
    along and there will be prizes to win.
    April 2, 8 PM`;
  expect(summarizeSchedule(text)).toContain('Spring Party | 2027-04-02T20:00/21:00');
});

test('reads a vertical timeline whose dates and text change sides', () => {
  const text = `
             Sept 7     Info Night
                        7 PM, Room 155

         Game Night     Sept 8
     8 PM, Room 210

             Sept 9     Case Workshop
                        6 PM, Room 102

       Coffee Chats     Sept 10
     2 PM, Room 300`;
  expect(summarizeSchedule(text)).toEqual([
    'Info Night | 2027-09-07T19:00/20:00 | Room 155',
    'Game Night | 2027-09-08T20:00/21:00 | Room 210',
    'Case Workshop | 2027-09-09T18:00/19:00 | Room 102',
    'Coffee Chats | 2027-09-10T14:00/15:00 | Room 300',
  ]);
});

describe('day sections', () => {
  test('keep a day whose only event has no time', () => {
    const text = `
      Mon, Aug 23
      Campus Tours - 10 AM
      Club Fair - 1 PM
      Movie Night - 8 PM

      Tue, Aug 24
      Yoga - 9 AM
      Trivia - 7 PM

      Wed, Aug 25
      Spirit Day`;
    expect(summarizeSchedule(text)).toContain('Spirit Day | 2027-08-25');
  });

  test('have one event per service under the name of a holiday', () => {
    const text = `
      Christmas Eve
      December 24
      4:00 pm Family Mass
      7:00 pm Carol Service

      Christmas Day
      December 25
      10:00 am Festival Mass`;
    expect(summarizeSchedule(text)).toEqual([
      'Family Mass | 2027-12-24T16:00/17:00',
      'Carol Service | 2027-12-24T19:00/20:00',
      'Festival Mass | 2027-12-25T10:00/11:00',
    ]);
  });

  test('ignore a headline that repeats one of their dates', () => {
    const text = `
      March 5, 2027 | Hotel Roma

      Thursday, March 4
      14:00 Workshops
      19:00 Speaker Dinner

      Friday, March 5
      09:00 Keynote
      18:00 Party`;
    expect(summarizeSchedule(text)).toHaveLength(4);
  });

  test('restore a misread weekday between the headings of other columns', () => {
    const text = `
      Tuesday       Wednesday     Thursday      riday         Saturday

      6am           7am           8am           9am           10am
      Spin          Yoga          Pilates       Barre         Boxing

      6pm           7pm
      Zumba         Judo`;
    expect(summarizeSchedule(text)?.find((event) => event.startsWith('Barre'))).toContain('2027-01-15T09:00');
  });
});

test('reads a list of deadlines that includes one other date', () => {
  const text = `
    Homework 1 due Jan 22
    Homework 2 due Feb 12
    Midterm exam on March 5
    Final project due April 30`;
  expect(summarizeSchedule(text)).toHaveLength(4);
});

test('reads weekly classes beside the date on which they start', () => {
  const text = `
    Beginner English
    Mondays 6:00 - 7:30 PM

    Advanced English
    Tuesdays 10:00 - 11:30 AM

    Classes start January 11`;
  expect(summarizeSchedule(text)).toEqual([
    expect.stringContaining('Beginner English | 2027-01-11T18:00/19:30'),
    expect.stringContaining('Advanced English | 2027-01-12T10:00/11:30'),
  ]);
});
