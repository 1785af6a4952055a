import type { Segment } from './segments';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { combineCues } from '../../flyer/flyer';
import { rankCandidates, type Scored, sumWeights } from '../../flyer/scoring';
import { getTokenText } from '../../grammar/token';
import { VENUE_PREPOSITIONS } from '../../locales/en/flyer/connective-words';
import { type Cell, hasTime } from '../cells/cell';

const TITLE_WEIGHTS = {
  titleColumn: 8,
  categoryColumn: 6,
  otherColumn: -8,
  labelledTitle: 5,
  labelledVenue: -8,
  onAnchorLine: 0.6,
  /** A caption or logo beside a line that has text of its own. */
  besideAnchorText: -2,
  /** Per doubling of the text height over the first segment's. */
  relativeSize: 1.2,
  /** Per earlier segment of the entry. */
  position: -1,
  eventNoun: 0.7,
  venueWords: -1.2,
  /** The mean of `venueWords` at this position over all entries. */
  venuePosition: -3.5,
  afterAt: -3,
  tooShort: -4,
};

const VENUE_WEIGHTS = {
  locationColumn: 6,
  otherColumn: -8,
  labelledVenue: 6,
  venueWords: 3,
  venuePosition: 3,
  afterAt: 2,
  besideTime: 1.5,
  beforeAddress: 2,
  person: -3,
  lowercase: -2,
  tooShort: -2,
  position: -0.1,
  /** Per word beyond the length of a typical name. */
  excessWord: -0.8,
};

const MIN_TITLE_SCORE = -2.2;
const MIN_VENUE_SCORE = 0.8;
const TYPICAL_VENUE_WORD_COUNT = 5;

export interface SegmentCandidate extends Scored {
  segment: Segment;
}

function hasLabel({ cell, opening }: Segment, cue: number): boolean {
  return (combineCues(cell.tokenCues, Math.max(0, opening.startIndex - 2), opening.startIndex) & cue) !== 0;
}

function isAfterAt({ cell: { tokens }, opening: { startIndex } }: Segment): boolean {
  return (
    VENUE_PREPOSITIONS.has(getTokenText(tokens, startIndex - 1)) ||
    VENUE_PREPOSITIONS.has(getTokenText(tokens, startIndex))
  );
}

function isTooShort({ cell, opening, phrases }: Segment): boolean {
  const isOneToken = phrases.length === 1 && opening.endIndex - opening.startIndex === 1;
  return isOneToken && getTokenText(cell.tokens, opening.startIndex).length < 2;
}

/** `venueRatios[index]` is the mean venue likelihood of segment `index` over all entries. */
export function rankTitleSegments(
  segments: readonly Segment[],
  anchor: Cell,
  venueRatios: readonly number[],
): SegmentCandidate[] {
  const candidates = segments.map((segment, index) => {
    const { cell } = segment;
    const { role } = cell;
    const isHeadline = index === 0 && cell.bottom < anchor.top + anchor.textHeight / 2 && (venueRatios[0] ?? 0) < 0.5;
    const features = {
      titleColumn: role === 'title' || role === 'opponent',
      categoryColumn: role === 'category',
      otherColumn: role === 'other' || role === 'location' || role === 'person',
      labelledTitle: hasLabel(segment, CUES.titleLabel),
      labelledVenue: hasLabel(segment, CUES.venueLabel),
      onAnchorLine: cell === anchor,
      besideAnchorText: cell.right < anchor.left && anchor.phrases.some((phrase) => phrase.wordCount > 1),
      relativeSize: Math.log2(cell.textHeight / (segments[0]?.cell ?? cell).textHeight),
      position: index,
      eventNoun: segment.phrases.some((phrase) => hasCue(phrase, CUES.eventNoun)),
      venueWords: isHeadline ? 0 : segment.venueLikelihood,
      venuePosition: isHeadline ? 0 : (venueRatios[index] ?? 0),
      afterAt: isAfterAt(segment),
      tooShort: isTooShort(segment),
    };
    return { segment, features, score: sumWeights(TITLE_WEIGHTS, features) };
  });
  return rankCandidates(candidates.filter(({ score }) => score >= MIN_TITLE_SCORE));
}

/** `addressCell` is the cell of the entry that has a street address or a town. */
export function rankVenueSegments(
  segments: readonly Segment[],
  addressCell: Cell | undefined,
  venueRatios: readonly number[],
): SegmentCandidate[] {
  const candidates = segments.map((segment, index) => {
    const { cell, opening } = segment;
    const features = {
      locationColumn: cell.role === 'location',
      otherColumn:
        cell.role !== null &&
        cell.role !== 'location' &&
        cell.role !== 'timing' &&
        opening.startIndex === 0 &&
        segment.venueLikelihood < 1,
      labelledVenue: hasLabel(segment, CUES.venueLabel),
      venueWords: segment.venueLikelihood,
      venuePosition: venueRatios[index] ?? 0,
      afterAt: isAfterAt(segment),
      besideTime: hasTime(cell) && segments[0]?.cell !== cell,
      beforeAddress: addressCell !== undefined && index === segments.length - 1,
      person: hasCue(opening, CUES.person),
      lowercase: opening.lowercaseCount / opening.wordCount,
      tooShort: isTooShort(segment),
      position: index,
      excessWord: Math.max(0, opening.wordCount - TYPICAL_VENUE_WORD_COUNT),
    };
    return { segment, features, score: sumWeights(VENUE_WEIGHTS, features) };
  });
  return rankCandidates(candidates.filter(({ score }) => score >= MIN_VENUE_SCORE));
}
