import { findMatchRange } from './match-range';
import type { SearchTerm } from './search-text';
import type { SearchSnippet } from '../../domain/scan-summary';
import { ELLIPSIS } from '../../domain/truncate-text';

const MAX_BEFORE_LENGTH = 24;
const MAX_AFTER_LENGTH = 80;

function truncateStart(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_BEFORE_LENGTH) return text;
  const excerpt = characters.slice(-MAX_BEFORE_LENGTH).join('');
  return ELLIPSIS + excerpt.slice(excerpt.indexOf(' ') + 1);
}

function truncateEnd(text: string): string {
  const characters = [...text];
  return characters.length <= MAX_AFTER_LENGTH ? text : characters.slice(0, MAX_AFTER_LENGTH).join('') + ELLIPSIS;
}

/** Returns an excerpt of the first line of `text` that matches one of `terms`. */
export function createSnippet(text: string, terms: SearchTerm[]): SearchSnippet | null {
  for (const line of text.split('\n')) {
    const range = findMatchRange(line, terms);
    if (range === null) continue;
    return {
      before: truncateStart(line.slice(0, range.start).trimStart()),
      match: line.slice(range.start, range.end),
      after: truncateEnd(line.slice(range.end).trimEnd()),
    };
  }
  return null;
}
