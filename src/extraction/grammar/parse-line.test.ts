import { parseTokens } from './parse-line';
import { tokenizeLine } from './tokenize-line';

function listConfirmedSpans(text) {
  return parseTokens(tokenizeLine(text), 0)
    .filter((span) => !span.isLatent)
    .map((span) => `${span.kind}: ${text.slice(span.start, span.end)}`);
}

test.each([
  ['March 5 - 7 pm', ['date: March 5', 'time: 7 pm']],
  ['March 5 - 7', ['dateRange: March 5 - 7']],
  ['March 5, 6-8', ['date: March 5', 'timeRange: 6-8']],
  ['march twenty five pm', ['date: march twenty', 'time: five pm']],
  ['Day 1 - March 5', ['date: March 5']],
  ['DAY 1-MARCH 5', ['date: MARCH 5']],
  ['Day one – March the 5th', ['date: March the 5th']],
  ['Week 2 June 5 at 7pm', ['date: June 5', 'time: at 7pm']],
  ['Pottery 2 - May 8, 6pm', ['date: May 8', 'time: 6pm']],
  ['Day 1 - 5 March', ['date: 5 March']],
  ['Book Week 1 - 5 March', ['dateRange: 1 - 5 March']],
  ['Open Day 1 March 5pm', ['date: 1 March', 'time: 5pm']],
  ['4 - Nov 7-9pm', ['date: 4 - Nov', 'timeRange: 7-9pm']],
  ['Sat 2-4', ['date: Sat', 'timeRange: 2-4']],
  ['TuTh 9:30', ['weekdays: TuTh', 'time: 9:30']],
  ['7,00-9,00 pm', ['timeRange: 7,00-9,00 pm']],
  ['19,00-21,00', ['timeRange: 19,00-21,00']],
  ['7,30-9pm', ['timeRange: 7,30-9pm']],
  ['$7,30', ['price: $7,30']],
  ['7pm ET', ['time: 7pm', 'timeZone: ET']],
  ['18.00 EST', ['time: 18.00', 'timeZone: EST']],
  ['10.50 pt', []],
  ['Week 1: 17 May', ['date: 17 May']],
  ['13 Apr 27 at 8:00am', ['date: 13 Apr 27', 'time: at 8:00am']],
  ['Sunday, October 8 - One tour only', ['date: Sunday, October 8']],
  ['7pm Central Library', ['time: 7pm']],
  ['İzmir 🎉 ｜ May 5', ['date: May 5']],
  ['Ages 5-12, $7.30, 555-010-1230', ['quantity: Ages 5-12', 'price: $7.30', 'contact: 555-010-1230']],
  ['Fun in the sun may follow', []],
])('"%s" has the confirmed spans %j', (text, expected) => {
  expect(listConfirmedSpans(text)).toEqual(expected);
});

test.each([
  ['TPM', '7 pm'],
  ['T:30PM', '7:30 pm'],
  ['7:30om', '7:30 pm'],
  ['T4th March', '14th march'],
  ['215t May', '21st may'],
  ['Ist June, Spm', '1st june , 5 pm'],
  ['F R I D A Y, MAR CH 5', 'friday , march 5'],
  ['Saturday, Aprll 19', 'saturday , april 19'],
  ['Thursda Septembcr 4', 'thursday september 4'],
  ['WEONESDAY', 'wednesday'],
  ['Frida, Liam and Marc', 'frida , liam and marc'],
  ['s.30am - 4:Is pm', '5.30 am - 4:15 pm'],
  ['10.4sam - 1.sopm', '10.45 am - 1.50 pm'],
  ['2s April, July 1g, SEPT ISTH', '25 april , july 19 , sept 15th'],
  ['Under 5s March 1s', 'under 5 s march 1 s'],
  ['6.ispm', '6.15 pm'],
  ['11 AMYoga', '11 am yoga'],
  ['9:30 - II am, S:4s pm', '9:30 - 11 am , 5:45 pm'],
  ['Part II PM', 'part ii pm'],
  ['Oet 6, Dec gth', 'oct 6 , dec 9th'],
  ['April 14.4-5 p.m.', 'april 14 . 4 - 5 pm'],
  ['9.1510.30', '9.15 10.30'],
  ['SEPT.5/7PM', 'sept 5 / 7 pm'],
])('the OCR text "%s" is repaired to "%s"', (text, expected) => {
  expect(
    tokenizeLine(text)
      .map((token) => token.text)
      .join(' '),
  ).toBe(expected);
});

test.each([
  '12 Oak St., Suite 4, Salem, OR 97301',
  '900 Mill Road NW',
  '18 alder street new york',
  '14 Albert Road, Bristol BS2 0XJ',
  '55 King St W, Toronto, ON M5K 1A1',
  '8 Crown Street, Surry Hills NSW 2010',
  '14, Residency Road, Bengaluru 560025',
  'Mill Lane, Hexham NE46 1AB',
  'Salem, OR 97301',
])('the address "%s" is one span', (text) => {
  expect(listConfirmedSpans(text)).toEqual([`address: ${text}`]);
});
