import { findTermRange, foldText, type SearchTerm } from './search-text';
import type { SearchSnippet } from '../../domain/scan-summary';

const MAX_BEFORE_LENGTH = 24;
const MAX_AFTER_LENGTH = 80;
const ELLIPSIS = '…';

/** Converts a range of `foldText(line)` to the range of `line` that produces it, with trailing combining marks. */
function getSourceRange(line: string, foldedStart: number, foldedEnd: number): { start: number; end: number } {
  let start = 0;
  let end = 0;
  let foldedOffset = 0;
  for (const character of line) {
    const foldedLength = foldText(character).length;
    if (foldedOffset >= foldedEnd && foldedLength > 0) break;
    foldedOffset += foldedLength;
    end += character.length;
    if (foldedOffset <= foldedStart) start = end;
  }
  return { start, end };
}

function truncateStart(text: string): string {
  const characters = [...text.trimStart()];
  if (characters.length <= MAX_BEFORE_LENGTH) return text.trimStart();
  const excerpt = characters.slice(-MAX_BEFORE_LENGTH).join('');
  return ELLIPSIS + excerpt.slice(excerpt.indexOf(' ') + 1);
}

function truncateEnd(text: string): string {
  const characters = [...text.trimEnd()];
  return characters.length <= MAX_AFTER_LENGTH
    ? text.trimEnd()
    : characters.slice(0, MAX_AFTER_LENGTH).join('') + ELLIPSIS;
}

/** Returns an excerpt of the first line of `text` that matches one of `terms`. */
export function createSnippet(text: string, terms: SearchTerm[]): SearchSnippet | null {
  for (const line of text.split('\n')) {
    const foldedLine = foldText(line);
    for (const term of terms) {
      const foldedRange = findTermRange(foldedLine, term);
      if (foldedRange === null) continue;
      const { start, end } = getSourceRange(line, foldedRange.start, foldedRange.end);
      return {
        before: truncateStart(line.slice(0, start)),
        match: line.slice(start, end),
        after: truncateEnd(line.slice(end)),
      };
    }
  }
  return null;
}
