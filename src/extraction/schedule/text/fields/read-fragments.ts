import type { SourceSpan } from '../../../../domain/source-document';
import { CUES, hasCue } from '../../../annotation/cues';
import { formatName } from '../../../annotation/format-name';
import type { TextValue } from '../../../assemble-event';
import type { Fragment } from '../segments/fragment';

/** A course or room code keeps its capitals: "BIO 210". */
const CODE = /^[A-Z]{2,4} ?[A-Z]?(?!20[2-4]\d)(?:\d{3}|\d\.\d\d)|^[A-Z]{2,3} \d\d$/;
const OPEN_MARK = /[(（["“][^()（）[\]"“”]*$/;
const CLOSING_MARKS = /^[!?.+]?[)）\]"”]+/;

/** Returns how many characters of `remainder` belong to `text`: a question mark, or the end of a bracket or quotation. */
function countClosingMarks(text: string, remainder: string): number {
  const marks = CLOSING_MARKS.exec(remainder)?.[0];
  return marks && OPEN_MARK.test(text) ? marks.length : Number(remainder.startsWith('?'));
}

/** Returns the text of consecutive `fragments` as printed, with the punctuation between them. */
export function readFragments(fragments: readonly Fragment[], trace: string[]): TextValue {
  const spans: SourceSpan[] = [];
  let text = '';
  for (let index = 0; index < fragments.length; index++) {
    const { cell, phrase } = fragments[index] as Fragment;
    const isLast = index === fragments.length - 1;
    if (!isLast && fragments[index + 1]?.cell === cell) continue;
    const startIndex = spans.length === 0 ? (fragments[0] as Fragment).phrase.startIndex : 0;
    const start = cell.tokens[startIndex]?.start ?? 0;
    let end = isLast ? (cell.tokens[phrase.endIndex - 1]?.end ?? 0) : cell.text.length;
    if (end < cell.text.length) end += countClosingMarks(text + cell.text.slice(start, end), cell.text.slice(end));
    text += (spans.length > 0 ? ' ' : '') + cell.text.slice(start, end);
    spans.push({ lineIndex: cell.lineIndex, start, end });
  }
  return { text, spans, trace, alternatives: undefined, reason: null };
}

/** Returns the text of `fragments` as a title or a venue name. */
export function describeFragments(fragments: readonly Fragment[], trace: string[]): TextValue {
  const value = readFragments(fragments, trace);
  if (!CODE.test(value.text) || hasCue(fragments[0]?.phrase, CUES.venueNoun)) value.text = formatName(value.text);
  return value;
}
