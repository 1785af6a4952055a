import { isWrappedLine } from './is-wrapped-line';
import { endsWithAffiliation, markSpeakers } from './mark-speakers';
import { splitVenue, type VenueSplit } from './split-venue';
import { getVenueLikelihood, isBareCode } from './venue-likelihood';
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
  /** A remark, a credit, an affiliation or a condition of entry. */
  isDetail: boolean;
  /** The speaker of a talk, who is its title only when the entry has no other. */
  isSpeaker: boolean;
}

const MIN_COMMON_SPLIT_RATIO = 0.4;
/** A course or room code keeps its capitals: "BIO 210". */
const CODE = /^[A-Z]{2,4} ?[A-Z]?(?!20[2-4]\d)(?:\d{3}|\d\.\d\d)/;

export function isName(segment: Segment): boolean {
  return !segment.isDetail;
}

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
  return { cell, opening: phrase, phrases: [phrase], cues: phrase.cues, venueLikelihood, isDetail, isSpeaker: false };
}

/** Divides the text of `cells` at separators and joins its wrapped lines. */
function listSegments(cells: readonly Cell[]): Segment[] {
  const segments: Segment[] = [];
  let previousCell: Cell | undefined;
  for (const cell of cells) {
    const isWrapped = previousCell && isWrappedLine(previousCell, cell) && !endsWithAffiliation(segments, cell);
    const previous = isWrapped ? segments[segments.length - 1] : undefined;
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
  const name = segments.find(isName);
  if (!name || name.isSpeaker || name.phrases.length > 1) return null;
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
  if (!segmentLists.some((segments) => segments.find(isName)?.venueLikelihood)) return;
  const nameLists = segmentLists.map((segments) => segments.filter(isName));
  const codes = nameLists.flatMap(([name]) =>
    name && name.venueLikelihood > 0 && isBareCode(name.opening) ? name : [],
  );
  if (codes.length === 0) return;
  const followsTime = nameLists.every(([name, otherName], index) => {
    const timeCell = entries[index]?.cells.find((cell) => hasTime(cell) || cell === name?.cell);
    return !otherName && timeCell && hasTime(timeCell) && (timeCell !== name?.cell || name.opening.startIndex > 0);
  });
  const texts = codes.map((code) => readSegment(code, []).text);
  if (followsTime && (new Set(texts).size < entries.length || !texts.every((text) => CODE.test(text)))) return;
  for (const code of codes) code.venueLikelihood = 0;
}

/** Returns the segments of each entry. A separator that precedes a venue in many entries does so in all. */
export function listEntrySegments(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[]): Segment[][] {
  const segmentLists = entries.map((entry) => listSegments(entry.cells));
  markSpeakers(segmentLists, sharedCells);
  markCourseCodes(entries, segmentLists);
  const splits = segmentLists.map(findVenueSplit);
  const likelySplits = splits.filter(
    (split) => split && (split.isConfident || VENUE_PREPOSITIONS.has(split.separator)),
  );
  const commonSeparator = likelySplits.length >= MIN_COMMON_SPLIT_RATIO * entries.length && likelySplits[0]?.separator;
  return segmentLists.map((segments, index) => {
    const split = splits[index];
    if (!split || !(split.isConfident || split.separator === commonSeparator)) return segments;
    const name = segments.find(isName);
    return segments.flatMap((segment) =>
      segment === name ? [createSegment(name.cell, split.title), createSegment(name.cell, split.venue)] : segment,
    );
  });
}

/** Returns the text of `segment` as printed. */
export function readSegment({ phrases }: Segment, trace: string[]): TextValue {
  const spans: SourceSpan[] = [];
  let text = '';
  for (const phrase of phrases) {
    const lineText = phrase.line.text;
    const span = getPhraseSpan(phrase);
    // Punctuation at a line break inside the segment belongs to it.
    if (spans.length > 0) span.start = 0;
    if (spans.push(span) < phrases.length) span.end = lineText.length;
    else if (lineText.charAt(span.end) === '?') span.end++;
    text += (spans.length > 1 ? ' ' : '') + lineText.slice(span.start, span.end);
  }
  return { text, spans, trace, alternatives: undefined, reason: null };
}

/** Returns the text of `segment` as a title or a venue name. */
export function describeSegment(segment: Segment, trace: string[]): TextValue {
  const value = readSegment(segment, trace);
  const name = formatName(value.text);
  if (name !== value.text && (!CODE.test(value.text) || hasCue(segment.opening, CUES.venueNoun))) value.text = name;
  return value;
}
