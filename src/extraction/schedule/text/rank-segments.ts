import type { Segment } from './segments';
import { combineCues, type CueMask, CUES, hasCue } from '../../annotation/cues';
import { getTokenText } from '../../grammar/token';
import { estimateFontSize } from '../../layout/font-size';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { addFeature, insertRanked, type Score } from '../../scoring';
import { type Cell, hasTime } from '../cells/cell';

const TITLE_WEIGHTS = {
  titleColumn: 10,
  categoryColumn: 6,
  otherColumn: -8,
  labelledTitle: 5,
  labelledVenue: -8,
  onAnchorLine: 0.6,
  /** A caption or logo beside a line that has text of its own. */
  besideAnchorText: -2,
  /** Per doubling of the font size over the first segment's. */
  relativeSize: 3,
  firstName: 0.6,
  /** Per earlier segment of the entry. */
  position: -0.6,
  eventNoun: 0.7,
  quoted: 5,
  person: -1.2,
  speaker: -1.6,
  afterSpeaker: 1.6,
  venueWords: -1.4,
  /** The mean of `venueWords` at this position over all entries. */
  venuePosition: -5,
  afterAt: -3.5,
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
  eventNoun: -2,
  lowercase: -2,
  tooShort: -4,
  position: -0.1,
  /** Per word beyond the length of a typical name. */
  excessWord: -0.8,
};

const MIN_TITLE_SCORE = -2.2;
const MIN_VENUE_SCORE = 0.8;
const TYPICAL_VENUE_WORD_COUNT = 5;

export interface SegmentCandidate<Name extends string> extends Score<Name> {
  segment: Segment;
}

type TitleCandidate = SegmentCandidate<keyof typeof TITLE_WEIGHTS>;
type VenueCandidate = SegmentCandidate<keyof typeof VENUE_WEIGHTS>;

/** The segments of one entry that can name something, with what the entry and its peers say about them. */
interface EntryNames {
  names: readonly Segment[];
  anchor: Cell;
  hasAddress: boolean;
  /** For each index of `names`, the mean venue likelihood over all entries. */
  venueRatios: readonly number[];
}

function hasLabel({ cell, opening: { startIndex } }: Segment, cue: CueMask): boolean {
  return startIndex > 0 && (combineCues(cell.tokenCues, Math.max(0, startIndex - 2), startIndex) & cue) !== 0;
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

function scoreTitle(segment: Segment, index: number, { names, anchor, venueRatios }: EntryNames): TitleCandidate {
  const candidate: TitleCandidate = { segment, weights: TITLE_WEIGHTS, score: 0, features: [] };
  const { cell, venueLikelihood } = segment;
  const { role } = cell;
  const firstCell = names[0]?.cell ?? cell;
  const venueRatio = venueRatios[index] ?? 0;
  if (role === 'title' || role === 'opponent') addFeature(candidate, 'titleColumn');
  if (role === 'category') addFeature(candidate, 'categoryColumn');
  if (role === 'other' || role === 'location' || role === 'person') addFeature(candidate, 'otherColumn');
  if (hasLabel(segment, CUES.titleLabel)) addFeature(candidate, 'labelledTitle');
  if (hasLabel(segment, CUES.venueLabel)) addFeature(candidate, 'labelledVenue');
  if (cell === anchor) addFeature(candidate, 'onAnchorLine');
  if (cell.right < anchor.left && (anchor.phrases[0]?.wordCount ?? 0) > 1) addFeature(candidate, 'besideAnchorText');
  if (cell !== firstCell)
    addFeature(candidate, 'relativeSize', Math.log2(estimateFontSize(cell) / estimateFontSize(firstCell)));
  if (index === 0) addFeature(candidate, 'firstName');
  else addFeature(candidate, 'position', index);
  if (getTokenText(cell.tokens, segment.opening.startIndex - 1) === '"') addFeature(candidate, 'quoted');
  if (hasCue(segment, CUES.eventNoun)) addFeature(candidate, 'eventNoun');
  if (segment.isSpeaker) addFeature(candidate, 'speaker');
  else if (hasCue(segment, CUES.person)) addFeature(candidate, 'person');
  if (index === 1 && names[0]?.isSpeaker && venueLikelihood === 0) addFeature(candidate, 'afterSpeaker');
  const isHeadline = index === 0 && cell.bottom < anchor.top + anchor.textHeight / 2 && venueRatio < 0.5;
  if (!isHeadline && venueLikelihood > 0) addFeature(candidate, 'venueWords', venueLikelihood);
  if (!isHeadline && venueRatio > 0) addFeature(candidate, 'venuePosition', venueRatio);
  if (isAfterAt(segment)) addFeature(candidate, 'afterAt');
  if (isTooShort(segment)) addFeature(candidate, 'tooShort');
  return candidate;
}

function scoreVenue(segment: Segment, index: number, { names, hasAddress, venueRatios }: EntryNames): VenueCandidate {
  const candidate: VenueCandidate = { segment, weights: VENUE_WEIGHTS, score: 0, features: [] };
  const { cell, opening, venueLikelihood } = segment;
  const { role } = cell;
  const venueRatio = venueRatios[index] ?? 0;
  if (role === 'location') addFeature(candidate, 'locationColumn');
  else if (role !== null && role !== 'timing' && opening.startIndex === 0 && venueLikelihood < 1)
    addFeature(candidate, 'otherColumn');
  if (hasLabel(segment, CUES.venueLabel)) addFeature(candidate, 'labelledVenue');
  if (venueLikelihood > 0) addFeature(candidate, 'venueWords', venueLikelihood);
  if (venueRatio > 0) addFeature(candidate, 'venuePosition', venueRatio);
  if (isAfterAt(segment)) addFeature(candidate, 'afterAt');
  if (isTooShort(segment)) addFeature(candidate, 'tooShort');
  if (hasTime(cell) && names[0]?.cell !== cell) addFeature(candidate, 'besideTime');
  if (hasAddress && index === names.length - 1) addFeature(candidate, 'beforeAddress');
  if (segment.isSpeaker || hasCue(segment, CUES.person)) addFeature(candidate, 'person');
  if (opening.lastWordCues & CUES.eventNoun && venueLikelihood === 0) addFeature(candidate, 'eventNoun');
  if (opening.lowercaseCount > 0) addFeature(candidate, 'lowercase', opening.lowercaseCount / opening.wordCount);
  if (index > 0) addFeature(candidate, 'position', index);
  if (opening.wordCount > TYPICAL_VENUE_WORD_COUNT)
    addFeature(candidate, 'excessWord', opening.wordCount - TYPICAL_VENUE_WORD_COUNT);
  return candidate;
}

export function rankTitleSegments(entry: EntryNames): TitleCandidate[] {
  const ranking: TitleCandidate[] = [];
  entry.names.forEach((segment, index) => {
    const candidate = scoreTitle(segment, index, entry);
    if (candidate.score >= MIN_TITLE_SCORE) insertRanked(ranking, candidate);
  });
  return ranking;
}

export function rankVenueSegments(entry: EntryNames, titleSegment: Segment | undefined): VenueCandidate[] {
  const ranking: VenueCandidate[] = [];
  entry.names.forEach((segment, index) => {
    const candidate = segment !== titleSegment && scoreVenue(segment, index, entry);
    if (candidate && candidate.score >= MIN_VENUE_SCORE) insertRanked(ranking, candidate);
  });
  return ranking;
}
