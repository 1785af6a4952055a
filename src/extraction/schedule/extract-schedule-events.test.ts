import * as fc from 'fast-check';

import { extractSchedule, SCHEDULE_CONTEXT, typesetSchedule } from '../../../test/support/typeset-schedule';
import { listDocumentLines, type SourceSpan } from '../../domain/source-document';
import { extractPhotoEvents } from '../layout/extract-photo-events';

test.each([
  ['one date', 'Spring Gala\nSaturday, May 8\n7 pm'],
  ['a reply deadline', 'Spring Gala\nMay 8 at 7 pm\nRSVP by April 30'],
  ['a rain date and a deadline', 'Yard Sale\nMay 8\nRain date: May 15\nRegister by May 1'],
  ['labels above the dates', 'Fun Run\n\nRace day\nMay 8\n\nRegistration closes\nMay 1'],
  [
    'a call for papers',
    'Optics Conference\nJuly 12-14, 2027\n\nAbstracts due    March 1\nNotification     April 5\nEarly bird       May 3',
  ],
  ['a first and a last day', 'Seaview Hotel\nCheck-in     June 4\nCheck-out    June 9'],
  ['an opening inside a range', 'New Prints\nMay 3 - June 10\nOpening May 3, 6-8 pm'],
  ['opening hours', 'Corner Bakery\nHours\nMon-Fri 7am-6pm\nSaturday 8am-4pm\nSunday 9am-1pm'],
  ['box office hours beside a date', 'Winter Concert\nFebruary 6, 8 pm\n\nMon-Fri 10am-6pm\nSat 12-4pm'],
  ['doors and show times', 'The Alders\nMarch 5\nDoors 7pm\nSupport 8pm\nShow 9pm'],
  [
    'a short running order',
    'Awards Dinner\nMay 8\nGrand Hotel\n12 Bay Street\nTickets $50\nBlack tie\n\n6pm Drinks\n7pm Dinner\n8pm Awards\n9pm Dancing',
  ],
  ['dates of a life', 'Ada Byrne\nBorn June 2, 1941\nMarried May 9, 1964\nService January 23, 2027'],
  ['one time in two zones', 'Product Webinar\nMarch 3\n1 pm ET / 10 am PT'],
  ['a long deadline label', 'Gala\n\nLast date to submit your abstract\n10 September\n\n\n16 October'],
  ['a start and an end with a bar between them', 'Craft Fair\nMarch 6\n10AM | 4PM'],
  [
    'two dates in sentences and a deadline',
    'Spring Gala\n\nWe will meet for dinner on May 8 at 7pm.\n\nYou can also visit the gardens on May 9.\n\nRSVP by April 30',
  ],
  ['a later price', 'Gala\nSaturday May 8, 7pm\nTickets $50 from April 2'],
  ['a replaced date', 'Meeting\nMarch 10, 7pm\nOriginally March 3, 7pm'],
  ['a departure and a return', 'Ski Trip\nDepart: March 6, 8am\nReturn: March 7, 6pm'],
  ['two labelled times', 'Fundraiser\nMarch 5\nCocktail Hour\n6:00 PM\nDinner and Auction\n7:00 PM\nGrand Hotel'],
  [
    'prices that resemble times',
    'Supper Menu\n6 March\n\nSteak    19.50\nTrout    15.00\nLamb     18.50\nRisotto  12.00',
  ],
  ['a date that is printed twice', 'Fun Run\nOctober 17, 8am\n\nHarriers Fun Run, 17 October'],
  ['prices that resemble dates', 'Menu\n4.25  Soup\n6.50  Salad\n8.75  Pasta\n9.95  Steak'],
])('returns null for a page with %s', (_description, text) => {
  expect(extractSchedule(text)).toBeNull();
});

test('maps each field to its printed text, across joined lines', () => {
  const blocks = typesetSchedule(`
    MAR   Quiz Night
    12    7pm | Main Hall

    APR   Film Club
    16    8pm | Room 4`);
  const lines = listDocumentLines({ source: 'photo', blocks });
  const getTexts = (spans: SourceSpan[] = []) =>
    spans.map(({ lineIndex, start, end }) => lines[lineIndex]?.text.slice(start, end));
  const fields = extractPhotoEvents(blocks, SCHEDULE_CONTEXT)[1]?.fields;
  expect(getTexts(fields?.title.spans)).toEqual(['Film Club']);
  expect(getTexts(fields?.start.spans)).toEqual(['APR', '16', '8pm']);
  expect(getTexts(fields?.locationName.spans)).toEqual(['Room 4']);
  expect(fields?.start.trace).toContain('list');
});

test('applies no limit to the event count', () => {
  const rows = Array.from({ length: 400 }, (_, index) => `March ${(index % 28) + 1}, 7pm Rehearsal`);
  expect(extractSchedule(rows.join('\n'))).toHaveLength(400);
});

test('returns ordered bounds and valid spans for any table of schedule fragments', () => {
  const fragment = fc.constantFrom(
    ...[
      '',
      '',
      'Mon',
      'Tue',
      'Wed',
      'MWF',
      'M',
      'T',
      'W',
      'March',
      'May 2027',
      '1',
      '8',
      '15',
      '31',
      '3/4',
      '10.04',
      'Feb 30',
      'May 3-9',
    ],
    ...[
      '9-5',
      '9:00',
      '7pm',
      '7pm -',
      'to',
      '2pm & 7pm',
      'Date',
      'Time',
      'End',
      'Name',
      'Room 4',
      'Main Hall',
      'Quiz',
      'OFF',
      'E',
      'E = 7-3',
    ],
  );
  fc.assert(
    fc.property(fc.array(fc.array(fragment, { maxLength: 8 }), { maxLength: 12 }), (rows) => {
      const blocks = typesetSchedule(rows.map((row) => row.map((text) => text.padEnd(12)).join('')).join('\n'));
      for (const { start, end, fields } of extractPhotoEvents(blocks, SCHEDULE_CONTEXT)) {
        expect(Date.parse(end)).toBeGreaterThanOrEqual(Date.parse(start));
        const spans = Object.values(fields).flatMap((field) => field.spans);
        expect(
          spans.filter((span) => span.start >= span.end || span.end > (blocks[span.lineIndex]?.text.length ?? 0)),
        ).toEqual([]);
      }
    }),
    { numRuns: 300 },
  );
});
