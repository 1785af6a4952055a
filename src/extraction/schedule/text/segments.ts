import { splitVenue, type VenueSplit } from './split-venue';
import { getVenueLikelihood, isBareCode } from './venue-likelihood';
import { isWrappedLine } from './wrapped-lines';
import type { SourceSpan } from '../../../domain/source-document';
import { type CueMask, CUES, hasCue } from '../../annotation/cues';
import { formatName } from '../../annotation/format-name';
import { getPhraseSpan, type Phrase } from '../../annotation/phrase';
import type { TextValue } from '../../assemble-event';
import { getTokenText } from '../../grammar/token';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { DETAIL_PHRASES } from '../../locales/en/schedule/entry-words';
import { type Cell, hasTime } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

/** A run of an entry's text that has one purpose, such as its title. It has one phrase per printed line. */
export interface Segment {
  /** The cell and the phrase of the first line. */
  cell: Cell;
  opening: Phrase;
  phrases: Phrase[];
  /** Union of the cues of `phrases`. */
  cues: CueMask;
  venueLikelihood: number;
  /** A remark, a speaker or a condition of entry. */
  isDetail: boolean;
}

const MIN_COMMON_SPLIT_RATIO = 0.4;
/** A course or room code keeps its capitals: "BIO 210". */
const CODE = /^[A-Z]{2,4} ?[A-Z]?(?!20[2-4]\d)(?:\d{3}|\d\.\d\d)/;

function createSegment(cell: Cell, phrase: Phrase): Segment {
  const { tokens, spans } = cell;
  const { startIndex, endIndex } = phrase;
  const venueLikelihood = getVenueLikelihood(phrase);
  const isDetail =
    cell.isProse ||
    (phrase.wordCount === 0 && cell.role !== 'location') ||
    DETAIL_PHRASES.startsAt(tokens, startIndex) ||
    (getTokenText(tokens, startIndex - 1) === '[' && venueLikelihood === 0) ||
    spans.some(
      (span) =>
        span.kind === 'duration' &&
        span.startIndex === startIndex &&
        (span.endIndex >= endIndex || phrase.lowercaseCount > 1),
    );
  return { cell, opening: phrase, phrases: [phrase], cues: phrase.cues, venueLikelihood, isDetail };
}

/** Divides the text of `cells` at separators and joins its wrapped lines. */
function listSegments(cells: readonly Cell[]): Segment[] {
  const segments: Segment[] = [];
  let previousCell: Cell | undefined;
  for (const cell of cells) {
    const previous = previousCell && isWrappedLine(previousCell, cell) ? segments[segments.length - 1] : undefined;
    cell.phrases.forEach((phrase, index) => {
      if (index > 0 || !previous) {
        segments.push(createSegment(cell, phrase));
      } else {
        previous.phrases.push(phrase);
        previous.cues |= phrase.cues;
        previous.venueLikelihood = getVenueLikelihood(phrase);
      }
    });
    previousCell = cell;
  }
  return segments;
}

/** Returns where the first name among `segments` divides into a title and a venue, unless another names the venue. */
function findVenueSplit(segments: readonly Segment[]): VenueSplit | null {
  const name = segments.find((segment) => !segment.isDetail);
  if (!name || name.phrases.length > 1) return null;
  const hasVenue = segments.some(
    (segment) =>
      segment.cell.role === 'location' || (segment !== name && !segment.isDetail && segment.venueLikelihood > 0),
  );
  return hasVenue ? null : splitVenue(name.opening);
}

/**
 * Clears the venue likelihood of codes that open their entries and so name courses. A code is a room where it is an
 * entry's only name, follows its time and is the same in several entries.
 */
function markCourseCodes(entries: readonly ScheduleEntry[], segmentLists: readonly Segment[][]): void {
  const nameLists = segmentLists.map((segments) => segments.filter((segment) => !segment.isDetail));
  const codes = nameLists.flatMap(([name]) =>
    name && name.venueLikelihood > 0 && isBareCode(name.opening) ? name : [],
  );
  if (codes.length === 0) return;
  const followsTime = nameLists.every(([name, otherName], index) => {
    const timeCell = entries[index]?.cells.find((cell) => hasTime(cell) || cell === name?.cell);
    return !otherName && timeCell && hasTime(timeCell) && (timeCell !== name?.cell || name.opening.startIndex > 0);
  });
  const texts = codes.map(getSegmentText);
  if (followsTime && (new Set(texts).size < entries.length || !texts.every((text) => CODE.test(text)))) return;
  for (const code of codes) code.venueLikelihood = 0;
}

/** Returns the segments of each entry. A separator that precedes a venue in many entries does so in all. */
export function listEntrySegments(entries: readonly ScheduleEntry[]): Segment[][] {
  const segmentLists = entries.map((entry) => listSegments(entry.cells));
  markCourseCodes(entries, segmentLists);
  const splits = segmentLists.map(findVenueSplit);
  const likelySplits = splits.filter(
    (split) => split && (split.isConfident || VENUE_PREPOSITIONS.has(split.separator)),
  );
  const commonSeparator = likelySplits.length >= MIN_COMMON_SPLIT_RATIO * entries.length && likelySplits[0]?.separator;
  return segmentLists.map((segments, index) => {
    const split = splits[index];
    if (!split || !(split.isConfident || split.separator === commonSeparator)) return segments;
    const name = segments.find((segment) => !segment.isDetail);
    return segments.flatMap((segment) =>
      segment === name ? [createSegment(name.cell, split.title), createSegment(name.cell, split.venue)] : segment,
    );
  });
}

/** Punctuation at a line break inside the segment belongs to it. */
export function getSegmentSpans({ phrases }: Segment): SourceSpan[] {
  return phrases.map((phrase, index) => {
    const span = getPhraseSpan(phrase);
    if (index > 0) span.start = 0;
    if (index < phrases.length - 1) span.end = phrase.line.text.length;
    else if (phrase.line.text[span.end] === '?') span.end++;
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
