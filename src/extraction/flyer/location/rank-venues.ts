import { listVenuePhrases } from './list-venue-phrases';
import { MAX_ADJACENT_DISTANCE, scoreVenue, type VenueCandidate, type VenueContext } from './score-venue';
import { type AnnotatedLine, countTextTokens, endsWithCue } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { isRoomNumber } from '../../annotation/rooms';
import type { Token } from '../../grammar/token';
import { getRelativeDistance } from '../../layout/line-metrics';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { insertRanked } from '../../scoring';

const MIN_VENUE_SCORE = 1;
const MAX_LABEL_TOKEN_COUNT = 3;
/** Without a cue, only a line this short can be a venue. */
const MAX_UNCUED_TOKEN_COUNT = 9;
/** Fraction of the page. */
const MAX_UNCUED_DISTANCE = 0.15;
const VENUE_CUES = VENUE_NOUN_CUES | CUES.venueLabel | CUES.onlineVenue;

function isLabel(line: AnnotatedLine | undefined): line is AnnotatedLine {
  return (
    line !== undefined &&
    line.cues !== 0 &&
    line.tokens.length <= MAX_LABEL_TOKEN_COUNT &&
    endsWithCue(line, CUES.venueLabel)
  );
}

function isVenueMark(token: Token): boolean {
  return token.senses.length === 0 ? VENUE_PREPOSITIONS.has(token.text) : isRoomNumber(token);
}

/** Without a date or time, every line is at one distance just beyond adjacency. */
function getTimingDistance(line: AnnotatedLine, { page, timingLines }: VenueContext): number {
  const first = timingLines[0];
  const last = first && timingLines[timingLines.length - 1];
  if (!first || !last) return 2 * MAX_ADJACENT_DISTANCE;
  const distance = getRelativeDistance(page, line, first);
  return first === last ? distance : Math.min(distance, getRelativeDistance(page, line, last));
}

/** Returns the phrases of `lines` that can name the venue, most likely first. */
export function rankVenues(lines: readonly AnnotatedLine[], context: VenueContext): VenueCandidate[] {
  const candidates: VenueCandidate[] = [];
  const addressLine = context.address[0]?.line;
  lines.forEach((line, index) => {
    const tokenCount = countTextTokens(line);
    if (tokenCount === 0) return;
    const previous = index > 0 ? lines[index - 1] : undefined;
    const followsLabel = isLabel(line.above) || (isLabel(previous) && previous.bottom > line.top);
    const isCued =
      followsLabel ||
      hasCue(line, VENUE_CUES) ||
      line === addressLine ||
      line === addressLine?.above ||
      line.tokens.some(isVenueMark);
    if (!isCued && tokenCount > MAX_UNCUED_TOKEN_COUNT) return;
    const distance = getTimingDistance(line, context);
    if (!isCued && distance > MAX_UNCUED_DISTANCE) return;
    const addressPart = context.address.find((part) => part.line === line);
    for (const phrase of listVenuePhrases(line, addressPart)) {
      const candidate = scoreVenue(phrase, context, distance, followsLabel);
      if (candidate.score >= MIN_VENUE_SCORE) insertRanked(candidates, candidate);
    }
  });
  return candidates;
}
