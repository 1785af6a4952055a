import type { SourceSpan } from '../../../../domain/source-document';
import { CUES, hasCue } from '../../../annotation/cues';
import { formatName } from '../../../annotation/format-name';
import type { TextValue } from '../../../assemble-event';
import type { Token } from '../../../grammar/token';
import type { Cell } from '../../cells/cell';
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
  const last = fragments[fragments.length - 1] as Fragment;
  let spans: SourceSpan[] | undefined;
  let previousCell: Cell | undefined;
  let text = '';
  for (const { cell, phrase } of fragments) {
    if (cell === previousCell) continue;
    previousCell = cell;
    const { start } = cell.tokens[spans ? 0 : phrase.startIndex] as Token;
    let end = cell === last.cell ? (cell.tokens[last.phrase.endIndex - 1] as Token).end : cell.text.length;
    if (end < cell.text.length) end += countClosingMarks(text + cell.text.slice(start, end), cell.text.slice(end));
    text += (spans ? ' ' : '') + cell.text.slice(start, end);
    const span = { lineIndex: cell.lineIndex, start, end };
    if (spans) spans.push(span);
    else spans = [span];
  }
  return { text, spans, trace, alternatives: undefined, reason: null };
}

/** Returns the text of `fragments` as a title or a venue name. */
export function describeFragments(fragments: readonly Fragment[], trace: string[]): TextValue {
  const value = readFragments(fragments, trace);
  const name = formatName(value.text);
  if (name !== value.text && (!CODE.test(value.text) || hasCue(fragments[0]?.phrase, CUES.venueNoun)))
    value.text = name;
  return value;
}
