import type { FormatContext } from './format-context';
import { formatDate, formatRelativeDay, formatScanDate, formatTime } from './format-date';
import { formatEventCaption, formatStatedTime, formatTimeRange } from './format-event';
import { formatRecurrence } from './format-recurrence';
import { getString } from './get-string';
import { createTestDraft, createTiming } from '../../test/support/event-factories';
import { createRecurrence } from '../domain/recurrence';

const CONTEXT: FormatContext = {
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 7,
  timeZone: 'America/New_York',
  today: '2027-03-03',
};

/** The space before a day period depends on the ICU version. */
function normalizeSpaces(text: string | null) {
  return text && text.replace(/\s/g, ' ');
}

test.each([
  ['en-US', '2027-10-16', 'Sat, Oct 16'],
  ['en-US', '2028-01-07', 'Fri, Jan 7, 2028'],
  ['de-DE', '2027-10-16', 'Sa., 16. Okt.'],
])('formatDate in %s formats %s as "%s"', (languageTag, date, expectedText) => {
  expect(formatDate(date, { ...CONTEXT, languageTag })).toBe(expectedText);
});

test.each([
  ['en-US', true, '00:05'],
  ['en-GB', true, '00:05'],
  ['en-GB', false, '12:05 am'],
])('formatTime in %s follows uses24HourClock = %s', (languageTag, uses24HourClock, expectedText) => {
  expect(normalizeSpaces(formatTime('2027-03-03T00:05', { ...CONTEXT, languageTag, uses24HourClock }))).toBe(
    expectedText,
  );
});

test.each([
  ['2027-03-03T23:59', 'Today'],
  ['2027-03-04T00:00', 'Tomorrow'],
  ['2027-03-02T23:59', 'Yesterday'],
  ['2027-03-15', 'in 12 days'],
  ['2027-02-28T18:00', '3 days ago'],
])('formatRelativeDay formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDay(date, CONTEXT)).toBe(expectedText);
});

test('formatScanDate uses the date in the device time zone', () => {
  expect(formatScanDate('2027-03-03T03:00:00.000Z', CONTEXT)).toBe('Yesterday');
});

test.each([
  ['2027-03-06T20:00', '2027-03-06T21:00', '8:00 – 9:00 PM'],
  ['2027-03-06T11:00', '2027-03-06T13:00', '11:00 AM – 1:00 PM'],
  ['2027-03-06T20:00', '2027-03-07T21:00', '8:00 PM – 9:00 PM'],
  ['2027-03-06T20:00', '2027-03-06T20:00', '8:00 PM'],
  ['2027-03-06', '2027-03-06', 'All day'],
])('formatTimeRange formats %s to %s as "%s"', (start, end, expectedText) => {
  expect(normalizeSpaces(formatTimeRange(createTiming(start, end), CONTEXT))).toBe(expectedText);
});

test.each([
  ['2027-03-06T09:00', '2027-03-06T10:00', 'Sat · 9:00 – 10:00 AM · Field 2'],
  ['2027-03-06T09:00', '2027-03-08T17:00', 'Sat, Mar 6, 9:00 AM – Mon, Mar 8, 5:00 PM · Field 2'],
  ['2028-01-07', '2028-01-07', 'Fri, Jan 7, 2028 · All day · Field 2'],
  ['2027-03-06', '2027-03-08', 'Sat, Mar 6 – Mon, Mar 8 · All day · Field 2'],
])('formatEventCaption formats %s to %s as "%s"', (start, end, expectedText) => {
  const draft = createTestDraft({ ...createTiming(start, end), locationName: 'Field 2' });
  expect(normalizeSpaces(formatEventCaption(draft, CONTEXT))).toBe(expectedText);
});

test.each([
  ['America/Los_Angeles', '3:00 PM PST'],
  ['Asia/Kolkata', 'Sun, Mar 7, 4:30 AM GMT+5:30'],
  ['America/Toronto', null],
  [null, null],
])('formatStatedTime formats 18:00 in New York for zone %s as %s', (statedTimeZone, expectedText) => {
  const draft = createTestDraft({ ...createTiming('2027-03-06T18:00', '2027-03-06T19:00'), statedTimeZone });
  expect(normalizeSpaces(formatStatedTime(draft, CONTEXT))).toBe(expectedText);
});

test.each([
  ['Does not repeat', null],
  ['Every day, 5 times', createRecurrence('daily', { count: 5 })],
  ['Every week on Mon, Wed and Fri', createRecurrence('weekly', { weekdays: [1, 3, 5] })],
  [
    'Every 2 weeks on Sunday, until Dec 9',
    createRecurrence('weekly', { interval: 2, weekdays: [7], until: '2027-12-09' }),
  ],
  ['Every month on the 1st and 3rd Monday', createRecurrence('monthly', { weekdays: [1], weekOrdinals: [1, 3] })],
  ['Every month on the 11th, 22nd and last day', createRecurrence('monthly', { monthDays: [11, 22, -1] })],
  ['Every year', createRecurrence('yearly')],
])('formatRecurrence returns "%s"', (expectedText, recurrence) => {
  expect(formatRecurrence(recurrence, CONTEXT)).toBe(expectedText);
});

test('getString interpolates user text literally', () => {
  const name = "<b>O'Neil & $t(common.back) {{name}} $&";
  expect(getString('settings.forgetName', { name })).toBe(`Forget ${name}`);
});

test('formatEventCaption keeps the number of a location on the line of its name', () => {
  expect(formatEventCaption(createTestDraft({ locationName: 'North Field 2' }), CONTEXT)).toMatch(
    /North Field\u00a02$/,
  );
});
