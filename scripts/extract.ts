// Reads one JSON request per line from standard input and prints one JSON response per line.
// `npm run extract -- "Lunch on Friday at noon"` extracts from the argument instead. `--trace` adds each field's evidence.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { answerRequest } from './extract-protocol';
import { convertToLocalDateTime } from '../src/domain/event-timing';

const { values: options, positionals: sentences } = parseArgs({
  options: { trace: { type: 'boolean', default: false } },
  allowPositionals: true,
});

function printSentenceResponse(text: string): void {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const now = convertToLocalDateTime(new Date().toISOString(), timeZone);
  const request = JSON.stringify({ source: 'text', text, now, timeZone, locale });
  console.log(JSON.stringify(answerRequest(request, options.trace), null, 2));
}

if (sentences.length > 0) {
  sentences.forEach(printSentenceResponse);
} else {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() !== '') console.log(JSON.stringify(answerRequest(line, options.trace)));
  });
}
