import { resolveTimings } from './resolve-timings';
import { EXTRACTION_CONTEXT, extractAllEvents, extractOnlyEvent } from '../../../test/support/extract-text';
import { parseTokens } from '../grammar/parse-line';
import { tokenizeLine } from '../grammar/tokenize-line';

function resolvePrintedLine(text, options = {}) {
  return resolveTimings(parseTokens(tokenizeLine(text), 0), EXTRACTION_CONTEXT, { isPhoto: true, ...options })[0];
}

test.each([
  ['Friday', '2027-01-08'],
  ['next Tuesday', '2027-01-12'],
  ['Friday next week', '2027-01-15'],
  ['a week from Monday', '2027-01-18'],
  ['in 2 weeks on Tuesday', '2027-01-19'],
  ['two Fridays from now', '2027-01-15'],
  ['the day after tomorrow', '2027-01-09'],
  ['in a week and two days', '2027-01-16'],
  ['January 7', '2027-01-07'],
  ['January 6', '2028-01-06'],
  ['February 29', '2028-02-29'],
  ['the 3rd', '2027-02-03'],
  ['on the twenty-seventh of next month', '2027-02-27'],
  ['June 3 next year', '2028-06-03'],
  ['the last Friday in February', '2027-02-26'],
  ['the first Monday of next month', '2027-02-01'],
  ['the end of the month', '2027-01-31'],
  ['on Easter Sunday', '2027-03-28'],
  ['the day after Thanksgiving', '2027-11-26'],
  ['the Sunday before Christmas', '2027-12-19'],
  ['Sat 3/4', '2027-04-03'],
  ['20/3', '2027-03-20'],
])('"%s" resolves to the unflagged all-day date %s', (text, start) => {
  expect(extractOnlyEvent(`Review ${text}`)).toMatchObject({
    title: 'Review',
    allDay: true,
    start,
    end: start,
    fields: { start: { reason: null } },
  });
});

test.each([
  ['Review 3/4', 'en-US', '2027-03-04'],
  ['Review 3/4', 'en-GB', '2027-04-03'],
  ['Review 3/4', 'zh-Hant-HK', '2027-04-03'],
  ['Dinner on Thanksgiving', 'en-CA', '2027-10-11'],
  ["Lunch on Mother's Day", 'en-GB', '2027-03-07'],
])('"%s" in locale %s resolves to %s', (text, locale, start) => {
  expect(extractOnlyEvent(text, { locale }).start).toBe(start);
});

test.each([
  ['Call at 9am', '2027-01-08T09:00', '2027-01-08T10:00'],
  ['Call at 3', '2027-01-07T15:00', '2027-01-07T16:00'],
  ['Call in an hour and a half', '2027-01-07T11:30', '2027-01-07T12:30'],
  ['Dinner Friday at 8', '2027-01-08T20:00', '2027-01-08T21:00'],
  ['Breakfast Friday at 7', '2027-01-08T07:00', '2027-01-08T08:00'],
  ['Call Friday evening at 9', '2027-01-08T21:00', '2027-01-08T22:00'],
  ['Call tonight at 12', '2027-01-08T00:00', '2027-01-08T01:00'],
  ['Coffee Friday at 5', '2027-01-08T17:00', '2027-01-08T18:00'],
  ['Call Friday at quarter to noon', '2027-01-08T11:45', '2027-01-08T12:45'],
  ['Call Friday 11-1pm', '2027-01-08T11:00', '2027-01-08T13:00'],
  ['Call Friday at 2. It will be over at 4.', '2027-01-08T14:00', '2027-01-08T16:00'],
  ['Flight Friday 6:40 am landing at 9:05', '2027-01-08T06:40', '2027-01-08T09:05'],
  ['Shift Friday 7-3', '2027-01-08T07:00', '2027-01-08T15:00'],
  ['Shift Friday 10pm to 6am', '2027-01-08T22:00', '2027-01-09T06:00'],
  ['Call Friday at 2 for 45 minutes', '2027-01-08T14:00', '2027-01-08T14:45'],
  ['Retreat Friday at 5pm until Sunday at 3pm', '2027-01-08T17:00', '2027-01-10T15:00'],
  ['Retreat between 2pm Jan 20 and 4pm Jan 22', '2027-01-20T14:00', '2027-01-22T16:00'],
  ['Party Dec 31 - Jan 1, 9pm-2am', '2027-12-31T21:00', '2028-01-01T02:00'],
  ['Shift March 14 at 1am for 3 hours', '2027-03-14T01:00', '2027-03-14T05:00'],
  ['Webinar July 1 at 2pm PST', '2027-07-01T17:00', '2027-07-01T18:00'],
  ['Webinar March 10 at 3pm London time', '2027-03-10T10:00', '2027-03-10T11:00'],
  ['Webinar March 17 at 3pm London time', '2027-03-17T11:00', '2027-03-17T12:00'],
  ['Trip Dec 28 - Jan 3', '2027-12-28', '2028-01-03'],
  ['Trip 30 - 2 May 2028', '2028-04-30', '2028-05-02'],
  ['Exhibition Dec 12 - Feb 7', '2026-12-12', '2027-02-07'],
  ['Trip March 3 for 2 nights', '2027-03-03', '2027-03-05'],
  ['Trip Friday to Sunday', '2027-01-08', '2027-01-10'],
  ['Trip this weekend', '2027-01-09', '2027-01-10'],
  ['Fair May 8 & 9', '2027-05-08', '2027-05-09'],
])('"%s" runs from %s to %s without a flag', (text, start, end) => {
  expect(extractOnlyEvent(text)).toMatchObject({
    start,
    end,
    rule: null,
    fields: { start: { reason: null }, end: { reason: null } },
  });
});

test.each([
  ['every day at 5pm', '2027-01-07T17:00', 'FREQ=DAILY'],
  ['every day at 8am for 10 days', '2027-01-08T08:00', 'FREQ=DAILY;UNTIL=20270117'],
  ['weekdays at 6am', '2027-01-08T06:00', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['weekdays at 6am except Friday', '2027-01-11T06:00', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH'],
  ['every day except Sunday', '2027-01-07', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA'],
  [
    'every other Wednesday starting January 20 for 10 lessons',
    '2027-01-20',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=WE;COUNT=10',
  ],
  ['every 3 weeks on Tuesday', '2027-01-12', 'FREQ=WEEKLY;INTERVAL=3;BYDAY=TU'],
  ['Saturdays, Feb 1 - Mar 27', '2027-02-06', 'FREQ=WEEKLY;BYDAY=SA;UNTIL=20270327'],
  ['every Monday from February to April', '2027-02-01', 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270430'],
  ['every Monday starting in March', '2027-03-01', 'FREQ=WEEKLY;BYDAY=MO'],
  ['every Monday at 9am JST', '2027-01-10T19:00', 'FREQ=WEEKLY;BYDAY=SU'],
  ['1st and 3rd Tuesdays', '2027-01-19', 'FREQ=MONTHLY;BYDAY=1TU,3TU'],
  ['the last Friday of every month', '2027-01-29', 'FREQ=MONTHLY;BYDAY=-1FR'],
  ['the last day of each month', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['every month on the 1st and 15th', '2027-01-15', 'FREQ=MONTHLY;BYMONTHDAY=1,15'],
  ['March 3 every year', '2027-03-03', 'FREQ=YEARLY'],
  ['every year on the second Sunday of May', '2027-05-09', 'FREQ=MONTHLY;INTERVAL=12;BYDAY=2SU'],
])('"%s" starts at %s with the rule %s', (text, start, rule) => {
  expect(extractOnlyEvent(`Piano ${text}`)).toMatchObject({ title: 'Piano', start, rule });
});

test.each([
  ['Call Friday at 8', 'meridiem-ambiguous', '2027-01-08T08:00', ['2027-01-08T20:00']],
  ['Call Thursday', 'week-ambiguous', '2027-01-14', ['2027-01-07']],
  ['Call Friday at midnight', 'multiple-dates', '2027-01-09T00:00', ['2027-01-08T00:00']],
  ['Call every Thursday at 5pm', 'week-ambiguous', '2027-01-14T17:00', ['2027-01-07T17:00']],
  ['Call next Friday', 'week-ambiguous', '2027-01-08', ['2027-01-15']],
  ['Call Thursday March 5', 'weekday-mismatch', '2027-03-05', ['2026-03-05', '2027-03-04']],
  ['Call February 30', 'date-invalid', '2027-02-28', ['2027-03-01']],
  ['Call March 5, 2026', 'date-past', '2026-03-05', []],
  ['Call 11/2', 'date-order-ambiguous', '2027-11-02', ['2027-02-11']],
  ['Call next week', 'date-approximate', '2027-01-11', []],
  ['Call Monday or Tuesday', 'multiple-dates', '2027-01-11', ['2027-01-12']],
  ['Call Friday at 3 or 4', 'multiple-times', '2027-01-08T15:00', ['2027-01-08T16:00']],
  ['Call Friday morning', 'time-approximate', '2027-01-08T09:00', ['2027-01-08']],
  ['Call March 14 at 2:30am', 'time-nonexistent', '2027-03-14T03:30', []],
  ['Call Friday at 8pm IST', 'time-zone-ambiguous', '2027-01-08T09:30', ['2027-01-08T15:00', '2027-01-08T13:00']],
  ['Halloween party at 7pm', 'date-approximate', '2027-10-31T19:00', []],
])('"%s" is flagged as %s', (text, code, expectedStart, alternatives) => {
  const { start, fields } = extractOnlyEvent(text);
  expect([start, fields.start.reason.code]).toEqual([expectedStart, code]);
  expect(fields.start.alternatives.map((timing) => timing.start)).toEqual(alternatives);
});

test('an overnight range of more than 13 hours flags its end', () => {
  expect(extractOnlyEvent('Class Friday 10am-12am').fields.end).toMatchObject({
    reason: { code: 'end-ambiguous' },
    alternatives: [{ end: '2027-01-08T12:00' }],
  });
});

test('"every second Friday" offers the fortnightly rule', () => {
  expect(extractOnlyEvent('Payday every second Friday').fields.recurrence).toMatchObject({
    reason: { code: 'recurrence-ambiguous' },
    alternatives: [{ frequency: 'weekly', interval: 2 }],
  });
});

test('a missing end uses defaultDurationMinutes', () => {
  expect(extractOnlyEvent('Call Friday at 11:45pm', { defaultDurationMinutes: 30 }).end).toBe('2027-01-09T00:15');
});

test('a date list yields one event per date', () => {
  expect(extractAllEvents('Class 2, 9 and 16 May at 4pm').map(({ start }) => start)).toEqual([
    '2027-05-02T16:00',
    '2027-05-09T16:00',
    '2027-05-16T16:00',
  ]);
});

describe('printed text', () => {
  test('the show time is the start and the doors time is its alternative', () => {
    expect(resolvePrintedLine('March 5, doors 7, show 8')).toMatchObject({
      start: '2027-03-05T20:00',
      fields: { start: { reason: null, alternatives: [{ start: '2027-03-05T19:00' }] } },
    });
  });

  test('a yearless date over nine months ahead offers the previous year', () => {
    expect(resolvePrintedLine('December 12').fields.start).toMatchObject({
      reason: { code: 'date-distant' },
      alternatives: [{ start: '2026-12-12' }],
    });
  });

  test('a time without a date is flagged', () => {
    expect(resolvePrintedLine('7 pm').fields.start.reason).toEqual({ code: 'date-missing' });
  });

  test('hours over five days repeat daily', () => {
    expect(resolvePrintedLine('June 5-9, 10am-4pm')).toMatchObject({
      start: '2027-06-05T10:00',
      end: '2027-06-05T16:00',
      recurrence: { frequency: 'daily', until: '2027-06-09' },
    });
  });

  test.each([
    'SATURDAYMARCH20 10AM',
    'MAR CH 2O, 2O27 l0am',
    'M A R C H 20 1 0am',
    'March 2010AM',
    '20th March 1O:OO AM',
    '０３／２０ １０：００ＡＭ',
    '20 March IOam',
    'March 20, 10 arn',
  ])('the OCR output "%s" resolves like clean text', (text) => {
    expect(resolvePrintedLine(text).start).toBe('2027-03-20T10:00');
  });
});

test.each([
  ['4/27-4/29 12-3pm', ['2027-04-27T12:00', '2027-04-28T12:00', '2027-04-29T12:00'], undefined],
  ['4/26-4/30 12-3pm', ['2027-04-26T12:00'], 'daily'],
  ['4/27-4/28 10pm-3am', ['2027-04-27T22:00'], undefined],
])('the printed range "%s" starts at %j with the frequency %s', (text, starts, frequency) => {
  const timings = resolveTimings(parseTokens(tokenizeLine(text), 0), EXTRACTION_CONTEXT, { isPhoto: true });
  expect(timings.map(({ start }) => start)).toEqual(starts);
  expect(timings[0].recurrence?.frequency).toBe(frequency);
});

test.each([
  ['M-W-F 9am', [1, 3, 5]],
  ['T-Th 9am', [2, 4]],
  ['M-Th 9am', [1, 2, 3, 4]],
])('the weekday codes in "%s" denote %j', (text, weekdays) => {
  expect(resolvePrintedLine(text).recurrence.weekdays).toEqual(weekdays);
});

test.each([
  ['May 5 19:15-07:30', '2027-05-06T07:30'],
  ['May 5 13:30-02:30', '2027-05-05T14:30'],
])('the printed range "%s" ends at %s', (text, end) => {
  expect(resolvePrintedLine(text).end).toBe(end);
});
