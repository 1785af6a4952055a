import { getVenueLikelihood } from './venue-likelihood';
import { isWrappedLine } from './wrapped-lines';
import type { SourceSpan } from '../../../domain/source-document';
import type { TextValue } from '../../assemble-event';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { formatName } from '../../flyer/format-name';
import { createPhrase, getPhraseSpan, type Phrase } from '../../flyer/phrase';
import { getTokenText, isAttached } from '../../grammar/token';
import { DETAIL_PHRASES, VENUE_SEPARATORS } from '../../locales/en/schedule/schedule-words';
import type { Cell } from '../cells/cell';

/** A run of an entry's text that has one purpose, such as its title. It has one phrase per printed line. */
export interface Segment {
  /** The cell and the phrase of the first line. */
  cell: Cell;
  opening: Phrase;
  phrases: Phrase[];
  venueLikelihood: number;
  /** A remark, a speaker or a condition of entry. */
  isDetail: boolean;
}

/** Bounds the search for a venue at the end of a long line. */
const MAX_VENUE_TOKEN_COUNT = 10;
/** A course or room code keeps its capitals: "BIO 210". */
const CODE = /^[A-Z]{2,4} ?[A-Z]?(?!20\d\d)\d{3}/;

function isVenueSeparator({ line: { tokens } }: Phrase, index: number): boolean {
  const text = getTokenText(tokens, index);
  return VENUE_SEPARATORS.has(text) && !(text === '-' && isAttached(tokens, index) && isAttached(tokens, index + 1));
}

/** Divides "Quiz Night - Main Hall, Room 2" before the trailing parts that name a venue. */
function splitVenue(phrase: Phrase): Phrase[] {
  const { line, startIndex, endIndex } = phrase;
  let splitIndex = endIndex;
  let partEndIndex = endIndex;
  for (let index = endIndex - 2; index > Math.max(startIndex, endIndex - MAX_VENUE_TOKEN_COUNT); index--) {
    if (!isVenueSeparator(phrase, index)) continue;
    const part = createPhrase(line, index + 1, partEndIndex);
    if (part && (getVenueLikelihood(part) > 0 || getTokenText(line.tokens, index) === '@')) splitIndex = index;
    partEndIndex = index;
  }
  if (splitIndex === endIndex) return [phrase];
  const head = createPhrase(line, startIndex, splitIndex);
  const venue = createPhrase(line, splitIndex + 1, endIndex);
  return head && venue && getVenueLikelihood(head) < 1 ? [head, venue] : [phrase];
}

function createSegment(cell: Cell, phrase: Phrase): Segment {
  const { tokens, spans } = cell;
  const { startIndex, endIndex } = phrase;
  const venueLikelihood = getVenueLikelihood(phrase);
  const isDetail =
    cell.isProse ||
    phrase.wordCount === 0 ||
    DETAIL_PHRASES.startsAt(tokens, startIndex) ||
    (getTokenText(tokens, startIndex - 1) === '[' && venueLikelihood === 0) ||
    spans.some((span) => span.kind === 'duration' && span.startIndex <= startIndex && span.endIndex >= endIndex);
  return { cell, opening: phrase, phrases: [phrase], venueLikelihood, isDetail };
}

/** Divides the text of `cells` at separators and joins its wrapped lines. */
export function listSegments(cells: readonly Cell[]): Segment[] {
  const segments: Segment[] = [];
  let previousCell: Cell | undefined;
  for (const cell of cells) {
    const previous = previousCell && isWrappedLine(previousCell, cell) ? segments[segments.length - 1] : undefined;
    cell.phrases.forEach((phrase, index) => {
      if (index > 0 || !previous) {
        segments.push(createSegment(cell, phrase));
      } else {
        previous.phrases.push(phrase);
        previous.venueLikelihood = getVenueLikelihood(phrase);
      }
    });
    previousCell = cell;
  }
  const names = segments.filter((segment) => !segment.isDetail);
  const [name] = names;
  if (!name || names.length > 1 || name.phrases.length > 1 || name.cell.role === 'location') return segments;
  return segments.flatMap((segment) =>
    segment === name ? splitVenue(name.opening).map((phrase) => createSegment(name.cell, phrase)) : segment,
  );
}

/** Punctuation at a line break inside the segment belongs to it. */
export function getSegmentSpans({ phrases }: Segment): SourceSpan[] {
  return phrases.map((phrase, index) => {
    const span = getPhraseSpan(phrase);
    if (index > 0) span.start = 0;
    if (index < phrases.length - 1) span.end = phrase.line.text.length;
    return span;
  });
}

export function getSegmentText(segment: Segment): string {
  return getSegmentSpans(segment)
    .map(({ start, end }, index) => segment.phrases[index]?.line.text.slice(start, end))
    .join(' ');
}

export function formatSegment(segment: Segment): string {
  const text = getSegmentText(segment);
  return CODE.test(text) && !hasCue(segment.opening, CUES.venueNoun) ? text : formatName(text);
}

export function describeSegment(segment: Segment, trace: string[]): TextValue {
  return { text: formatSegment(segment), spans: getSegmentSpans(segment), trace };
}
