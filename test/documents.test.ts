import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOW_CONFIDENCE_THRESHOLD } from '../src/domain/field-evidence';
import { formatRecurrenceRule } from '../src/domain/recurrence';
import { listDocumentLines } from '../src/domain/source-document';
import { extractPhotoEvents } from '../src/extraction/layout/extract-photo-events';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/documents');
const EXPECTED_SUFFIX = '.expected.json';
const DEFAULT_CONTEXT = { timeZone: 'America/New_York', locale: 'en-US', defaultDurationMinutes: 60 };

const fixtureNames = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith(EXPECTED_SUFFIX))
  .map((fileName) => fileName.slice(0, -EXPECTED_SUFFIX.length));

function readFixture(fileName: string) {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

describe.each(fixtureNames)('%s', (name) => {
  const blocks = readFixture(`${name}.ocr.json`);
  const expected: { context: { now: string }; events: { notesInclude?: string[] }[] } = readFixture(
    name + EXPECTED_SUFFIX,
  );
  const extractFixture = () => extractPhotoEvents(blocks, { ...DEFAULT_CONTEXT, ...expected.context });

  test('yields the expected events', () => {
    const events = extractFixture();
    const actual = events.map((event) => ({
      ...event,
      recurrence: event.recurrence && formatRecurrenceRule(event.recurrence),
    }));
    expect(actual).toMatchObject(expected.events.map(({ notesInclude, ...values }) => values));
    expected.events.forEach(({ notesInclude = [] }, index) => {
      for (const text of notesInclude) expect(events[index]?.notes).toContain(text);
    });
  });

  test('has source spans inside its lines and a reason for each low confidence', () => {
    const lines = listDocumentLines({ source: 'photo', blocks });
    const invalidFields = extractFixture()
      .flatMap((event) => Object.values(event.fields))
      .filter(
        ({ spans, reason, confidence }) =>
          confidence < LOW_CONFIDENCE_THRESHOLD !== (reason !== null) ||
          spans.some(
            ({ lineIndex, start, end }) => start < 0 || start >= end || end > (lines[lineIndex]?.text.length ?? 0),
          ),
      );
    expect(invalidFields).toEqual([]);
  });
});
