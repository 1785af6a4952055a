import { createTranscriptBuffer } from './transcript-buffer';

// A trailing "|" marks a final result.
test.each([
  ['an interim result replaces the previous one', ['at for', 'at four'], 'at four'],
  ['segments are joined by one space', ['Yoga|', ' on', ' on Monday|'], 'Yoga on Monday'],
  ['an empty final result keeps the interim text', ['Yoga', '|', 'tonight'], 'Yoga tonight'],
  ['a final result that is reported twice counts once', ['Yoga', 'Yoga|', ' Yoga|'], 'Yoga'],
  ['a phrase that is spoken twice counts twice', ['ten|', 'ten', 'ten|'], 'ten ten'],
])('%s', (_description, results, expectedText) => {
  const buffer = createTranscriptBuffer();
  for (const result of results) buffer.addResult(result.replace('|', ''), result.endsWith('|'));
  expect(buffer.getText()).toBe(expectedText);
});
