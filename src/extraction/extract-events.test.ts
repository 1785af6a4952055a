import { assert, array, constantFrom, integer, oneof, property, record, string, tuple } from 'fast-check';
import { DateTime } from 'luxon';

import { extractEvents } from './extract-events';
import { listRules } from './locales/en/rules/list-rules';
import { expectValidEvents } from '../../test/support/expect-valid-events';
import { EXTRACTION_CONTEXT, extractOnlyEvent } from '../../test/support/extract-text';
import { MAX_TEXT_LENGTH } from '../domain/limits';

const SEED = 20_270_107;
const SENTENCE_PARTS = [
  'remind me to',
  'remind me',
  'lunch',
  'with Ines',
  'at',
  'at the library',
  'and',
  'on',
  'or',
  'not',
  'no wait',
  'I mean',
  'moved',
  'called',
  'When:',
  'From:',
  'RSVP by',
  '"',
  '-',
];
/** Year ends, a leap day, and daylight-saving changes in both hemispheres. */
const BOUNDARY_DATES = [
  '2026-12-31',
  '2028-02-29',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-10-03',
  '2027-11-07',
];
const DATE_FORMATS = [
  'MMMM d, yyyy',
  'MMM. d yyyy',
  'd MMMM yyyy',
  'EEEE, MMMM d',
  'EEE d MMM',
  'MMMM d',
  "d 'of' MMMM",
  'yyyy-MM-dd',
  'dd-MMM-yy',
];
const REGIONAL_DATE_FORMATS = { 'en-US': ['M/d', 'M/d/yy', 'MM-dd-yyyy'], 'en-GB': ['d/M', 'd/M/yy', 'dd.MM.yyyy'] };

const contextArbitrary = record({
  now: tuple(constantFrom(...BOUNDARY_DATES), integer({ min: -2880, max: 2880 })).map(([date, minutes]) =>
    DateTime.fromISO(date, { zone: 'utc' }).plus({ minutes }).toFormat("yyyy-MM-dd'T'HH:mm"),
  ),
  timeZone: constantFrom('America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kolkata'),
  locale: constantFrom('en-US', 'en-GB'),
});
const phraseArbitrary = oneof(
  constantFrom(...listRules().flatMap((rule) => rule.examples.map((example) => example.replace(/[{}]/g, '')))),
  constantFrom(...SENTENCE_PARTS),
);
const textArbitrary = array(tuple(phraseArbitrary, constantFrom(' ', ' ', ' ', ', ', '. ', '\n', '')), {
  maxLength: 10,
}).map((parts) => parts.flat().join(''));

function expectValidTextEvents(text, context) {
  expectValidEvents({ source: 'text', text }, context);
}

test('every event from combined grammar phrases is valid or flagged', async () => {
  await assert(property(textArbitrary, contextArbitrary, expectValidTextEvents), { seed: SEED, numRuns: 4000 });
});

test('arbitrary Unicode text yields only valid events', async () => {
  await assert(
    property(
      string({ unit: oneof(string({ unit: 'binary', maxLength: 2 }), phraseArbitrary) }),
      contextArbitrary,
      expectValidTextEvents,
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test('a date and time survive formatting in every supported style', async () => {
  const survivesFormatting = (context, dayCount, minuteOfDay, timeFormat, isUppercase) => {
    const dateTime = DateTime.fromISO(context.now, { zone: 'utc', locale: 'en-US' })
      .startOf('day')
      .plus({ days: dayCount, minutes: minuteOfDay });
    // A time inside a daylight-saving gap moves forward.
    const expected = dateTime.setZone(context.timeZone, { keepLocalTime: true }).toFormat("yyyy-MM-dd'T'HH:mm");
    for (const dateFormat of [...DATE_FORMATS, ...REGIONAL_DATE_FORMATS[context.locale]]) {
      const text = `Review on ${dateTime.toFormat(dateFormat)} at ${dateTime.toFormat(timeFormat)}`;
      expect({ text, ...extractOnlyEvent(isUppercase ? text.toUpperCase() : text, context) }).toMatchObject({
        text,
        title: 'Review',
        start: expected,
      });
    }
  };
  await assert(
    property(
      contextArbitrary,
      integer({ min: 1, max: 364 }),
      integer({ min: 0, max: 1439 }),
      constantFrom('h:mm a', 'h.mma', 'HH:mm'),
      constantFrom(true, false),
      survivesFormatting,
    ),
    { seed: SEED, numRuns: 500 },
  );
});

test.each([
  'Lunch on Friday at noon. ',
  'May 1, ',
  '1, 2 and ',
  '7',
  'a',
  '\n',
  'a.b@',
  'at 3 no wait ',
  'a week after ',
  'in 500 years after ',
  '12 Oak Street ',
  'on Monday x ',
])('%j repeated to the length limit yields only valid events', (unit) => {
  expectValidTextEvents(`${unit.repeat(MAX_TEXT_LENGTH / unit.length - 6)} today`, EXTRACTION_CONTEXT);
});

test.each([
  { source: 'text', text: 'a'.repeat(MAX_TEXT_LENGTH + 1) },
  { source: 'photo', blocks: [{ text: '', lines: [{ text: 'a'.repeat(MAX_TEXT_LENGTH) }, { text: 'a' }] }] },
])('a $source document beyond MAX_TEXT_LENGTH is refused', (document) => {
  expect(extractEvents(document, EXTRACTION_CONTEXT)).toEqual({
    status: 'text-too-long',
    textLength: MAX_TEXT_LENGTH + 1,
  });
});
