import { summarizeSchedule } from '../../../../test/support/typeset-schedule';

function summarizeFlyer(body: string) {
  return summarizeSchedule(`
    Open House
    Saturday, March 6

${body}


    Everyone is welcome
    Free parking
    www.example.org`);
}

test('reads sessions side by side as separate events', () => {
  const body = `
    Campus Tour     Faculty Panel     Pizza Social
    10:00 AM        12:30 PM          3:00 PM`;
  expect(summarizeFlyer(body)).toEqual([
    'Campus Tour | 2027-03-06T10:00/11:00',
    'Faculty Panel | 2027-03-06T12:30/13:30',
    'Pizza Social | 2027-03-06T15:00/16:00',
  ]);
});

test.each([
  ['a column', '    11:00 AM\n    1:00 PM\n    3:00 PM'],
  ['a row', '    11:00 AM     1:00 PM     3:00 PM'],
])('reads %s of untitled times as showings', (_layout, body) => {
  expect(summarizeFlyer(body)).toEqual([
    'Open House | 2027-03-06T11:00/12:00',
    'Open House | 2027-03-06T13:00/14:00',
    'Open House | 2027-03-06T15:00/16:00',
  ]);
});

test.each([
  ['of stacked lines', '    10:00 AM Welcome\n    10:30 AM Tour\n    11:30 AM Questions'],
  ['that starts with the doors', '    Doors open     Dinner      Auction\n    6:00 PM        7:00 PM     8:30 PM'],
])('leaves a running order %s to the flyer strategy', (_description, body) => {
  expect(summarizeFlyer(body)).toBeUndefined();
});

test('reads two untitled ranges side by side as showings', () => {
  expect(summarizeFlyer('    10am - 12pm     2pm - 4pm')).toEqual([
    'Open House | 2027-03-06T10:00/12:00',
    'Open House | 2027-03-06T14:00/16:00',
  ]);
});

test('keeps the titles of two ranges side by side', () => {
  expect(summarizeFlyer('    Campus Tour     Faculty Panel\n    10am - 12pm     2pm - 4pm')).toEqual([
    'Campus Tour | 2027-03-06T10:00/12:00',
    'Faculty Panel | 2027-03-06T14:00/16:00',
  ]);
});
