import { NON_NAME_CUES } from './find-name-phrase';
import { listVenuePhrases } from './list-venue-phrases';
import {
  getTimingDistance,
  isLetterhead,
  isSentencePart,
  scoreVenue,
  type VenueCandidate,
  type VenueContext,
} from './score-venue';
import { type AnnotatedLine, countTextTokens, endsWithCue } from '../../annotation/annotated-line';
import { CUES, VENUE_NOUN_CUES } from '../../annotation/cues';
import { isRoomNumber } from '../../annotation/rooms';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { insertRanked } from '../../scoring';
import type { Flyer } from '../flyer';

const MIN_VENUE_SCORE = 1;
const MAX_LABEL_TOKEN_COUNT = 3;
/** Without a cue, only a line this short and this near the date or time can be a venue. */
const MAX_UNCUED_TOKEN_COUNT = 9;
const MAX_UNCUED_DISTANCE = 0.15;
/** Lines without a strong cue are read only when no other line has this score. */
const MIN_DECISIVE_SCORE = 4;
const OTHER_ROLE_CUES = NON_NAME_CUES | CUES.sentenceWord | CUES.person;
const VENUE_CUES = VENUE_NOUN_CUES | CUES.venueLabel | CUES.onlineVenue;

function isLabel(line: AnnotatedLine | undefined): line is AnnotatedLine {
  return line !== undefined && line.tokens.length <= MAX_LABEL_TOKEN_COUNT && endsWithCue(line, CUES.venueLabel);
}

function followsLabel(line: AnnotatedLine, previous: AnnotatedLine | undefined): boolean {
  return isLabel(line.above) || (isLabel(previous) && previous.bottom > line.top);
}

/** A venue noun in a sentence or in the name of an organizer is weaker evidence. */
function hasVenueName({ cues }: AnnotatedLine): boolean {
  if (cues & CUES.venueLabel) return true;
  if (cues & CUES.sentenceWord) return false;
  return (cues & (cues & CUES.organization ? CUES.venueNoun : VENUE_CUES)) !== 0;
}

/** "At", or the number of a room. */
function hasVenueMark({ tokens }: AnnotatedLine): boolean {
  for (const token of tokens) {
    if (token.kind === 'number' ? isRoomNumber(token) : token.categoryBits === 0 && VENUE_PREPOSITIONS.has(token.text))
      return true;
  }
  return false;
}

/** Returns the phrases of `flyer` that can name the venue, most likely first. */
export function rankVenues({ lines, cues }: Flyer, context: VenueContext): VenueCandidate[] {
  const candidates: VenueCandidate[] = [];
  const addVenues = (line: AnnotatedLine, isLabelled: boolean): void => {
    for (const phrase of listVenuePhrases(line, context.address)) {
      if (!isLabelled && isSentencePart(phrase, context)) continue;
      const candidate = scoreVenue(phrase, context, isLabelled);
      if (candidate.score >= MIN_VENUE_SCORE) insertRanked(candidates, candidate);
    }
  };
  const cuedLines: AnnotatedLine[] = [];
  const address = context.address[0];
  const addressNameLine = address && address.startIndex > 0 ? address.line : undefined;
  const lineAboveAddress = address?.line.above;
  const hasLabel = (cues & CUES.venueLabel) !== 0;
  let previous: AnnotatedLine | undefined;
  for (const line of lines) {
    const isLabelled = hasLabel && followsLabel(line, previous);
    if (
      isLabelled ||
      (line.cues & VENUE_CUES && hasVenueName(line)) ||
      line === addressNameLine ||
      line === lineAboveAddress
    ) {
      addVenues(line, isLabelled);
      cuedLines.push(line);
    }
    previous = line;
  }
  if (candidates[0] && candidates[0].score >= MIN_DECISIVE_SCORE) return candidates;
  let cuedIndex = 0;
  for (const line of lines) {
    if (cuedIndex < cuedLines.length && line === cuedLines[cuedIndex]) {
      cuedIndex++;
      continue;
    }
    const tokenCount = countTextTokens(line);
    if (tokenCount === 0) continue;
    const isNear =
      tokenCount <= MAX_UNCUED_TOKEN_COUNT &&
      (line.fieldSpans.length > 0 || (line.cues & OTHER_ROLE_CUES) === 0) &&
      getTimingDistance(line, context) <= MAX_UNCUED_DISTANCE &&
      !context.titleLines.includes(line);
    if (isNear || (line === lines[0] && isLetterhead(line, context)) || line.cues & VENUE_CUES || hasVenueMark(line))
      addVenues(line, false);
  }
  return candidates;
}
