import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { array, assert, constantFrom, nat, property, record } from 'fast-check';

import { expectValidEvents } from './support/expect-valid-events';
import { formatRecurrenceRule } from '../src/domain/recurrence';
import { extractPhotoEvents } from '../src/extraction/layout/extract-photo-events';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/documents');
const EXPECTED_SUFFIX = '.expected.json';
const SEED = 20_270_108;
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

  test('yields the expected events', () => {
    const events = extractPhotoEvents(blocks, { ...DEFAULT_CONTEXT, ...expected.context });
    const actual = events.map((event) => ({
      ...event,
      recurrence: event.recurrence && formatRecurrenceRule(event.recurrence),
    }));
    expect(actual).toMatchObject(expected.events.map(({ notesInclude, ...values }) => values));
    expected.events.forEach(({ notesInclude = [] }, index) => {
      for (const text of notesInclude) expect(events[index]?.notes).toContain(text);
    });
  });

  test('yields only valid events', () => {
    expectValidEvents({ source: 'photo', blocks }, expected.context);
  });
});

/** Each returns `lines` with one kind of OCR or framing error at `index`. */
const MUTATIONS = {
  dropLine: (lines, index) => lines.filter((_line, lineIndex) => lineIndex !== index),
  cropTop: (lines, index) => lines.slice(index >> 1),
  cropBottom: (lines, index) => lines.slice(0, lines.length - (index >> 1)),
  replaceText: (lines, index, text) => replaceText(lines, index, text),
  appendText: (lines, index, text) => replaceText(lines, index, `${lines[index]?.text} ${text}`),
  truncateText: (lines, index, text) => replaceText(lines, index, lines[index]?.text.slice(0, text.length >> 1)),
};

function replaceText(lines, index, text) {
  return lines.map((line, lineIndex) => (lineIndex === index ? { ...line, text } : line));
}

test('a damaged page yields only valid events', async () => {
  const pages = fixtureNames.map((name) => readFixture(`${name}.ocr.json`).flatMap((block) => block.lines));
  const mutationArbitrary = record({
    name: constantFrom(...Object.keys(MUTATIONS)),
    index: nat(1000),
    text: constantFrom(...new Set(pages.flat().map((line) => line.text))),
  });
  await assert(
    property(
      nat(pages.length - 1),
      array(mutationArbitrary, { minLength: 1, maxLength: 8 }),
      (pageIndex, mutations) => {
        const lines = mutations.reduce(
          (current, { name, index, text }) => MUTATIONS[name](current, index % current.length, text),
          pages[pageIndex],
        );
        expectValidEvents({ source: 'photo', blocks: [{ text: '', lines }] }, {});
      },
    ),
    { seed: SEED, numRuns: 2000 },
  );
});
