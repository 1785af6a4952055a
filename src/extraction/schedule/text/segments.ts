import type { Fragment } from './fragment';
import type { SourceSpan } from '../../../domain/source-document';
import { type CueMask, CUES, hasCue } from '../../annotation/cues';
import { formatName } from '../../annotation/format-name';
import type { Phrase } from '../../annotation/phrase';
import type { TextValue } from '../../assemble-event';
import type { Cell } from '../cells/cell';

/** A run of an entry's fragments that has one purpose, such as its title. */
export interface Segment {
  /** The cell and the phrase of the first fragment. */
  cell: Cell;
  opening: Phrase;
  fragments: [Fragment, ...Fragment[]];
  /** Union of the cues of `fragments`. */
  cues: CueMask;
  /** Its last fragment is a locality, and no fragment names a building. */
  isLocality: boolean;
  /** Log-odds of each role against being a note. */
  titleScore: number;
  venueScore: number;
  features: string[];
}

/** A course or room code keeps its capitals: "BIO 210". */
const CODE = /^[A-Z]{2,4} ?[A-Z]?(?!20[2-4]\d)(?:\d{3}|\d\.\d\d)|^[A-Z]{2,3} \d\d$/;
const OPEN_MARK = /[(（["“][^()（）[\]"“”]*$/;
const CLOSING_MARKS = /^[!?.+]?[)）\]"”]+/;

export function createSegment(fragment: Fragment): Segment {
  const { cell, phrase, isLocality } = fragment;
  return {
    cell,
    opening: phrase,
    fragments: [fragment],
    cues: phrase.cues,
    isLocality,
    titleScore: 0,
    venueScore: 0,
    features: [],
  };
}

/** Joins each fragment with a positive `joinScore` to its predecessor. */
export function groupSegments(fragments: readonly Fragment[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (const fragment of fragments) {
    if (segment && fragment.joinScore > 0) {
      segment.fragments.push(fragment);
      segment.cues |= fragment.phrase.cues;
      segment.isLocality = fragment.isLocality && segment.cues === 0;
    } else {
      segment = createSegment(fragment);
      segments.push(segment);
    }
  }
  return segments;
}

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
