import { findNamePhrase, NON_LOCATION_CUES } from './find-name-phrase';
import { listVenuePhrases } from './list-venue-phrases';
import type { VenueContext } from './score-venue';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getFirstText, getLastText } from '../../annotation/line-text';
import type { Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText } from '../../grammar/token';
import { getSizeDifference, isSameBlock } from '../../layout/line-metrics';
import { NAME_CONNECTIVES, NAME_CONTINUATIONS } from '../../locales/en/annotation/connective-words';
import { VENUE_KINDS } from '../../locales/en/annotation/venue-nouns';

const MAX_VENUE_LINE_COUNT = 3;
/** Doublings of the text height. */
const MAX_WRAPPED_SIZE_DIFFERENCE = 0.4;
const PART_SEPARATORS = ['-', '•', '/', ':'];

/** Returns whether one name runs from the end of `upper` into `lower`: "Riverside Primary", "School". */
export function isWrappedName(upper: Phrase, lower: Phrase): boolean {
  if (upper.line === lower.line) return false;
  const lastText = getLastText(upper.line);
  if (lastText === "'s" || NAME_CONNECTIVES.has(lastText)) return true;
  if (lastText === ',') return false;
  const firstText = getFirstText(lower.line);
  if (NAME_CONTINUATIONS.has(firstText)) return true;
  if (lower.endIndex === 1) return hasCue(lower, VENUE_NOUN_CUES);
  const isGenericName = lower.endIndex === 2 && VENUE_KINDS.has(firstText) && hasCue(lower, VENUE_NOUN_CUES);
  return isGenericName && upper.cues === 0 && getSizeDifference(upper.line, lower.line) <= MAX_WRAPPED_SIZE_DIFFERENCE;
}

function findVenuePart(
  line: AnnotatedLine | undefined,
  { timingLines, titleLines, address }: VenueContext,
): Phrase | undefined {
  if (!line || titleLines.includes(line)) return undefined;
  const followsTiming = hasCue(line, VENUE_NOUN_CUES) && timingLines.includes(line);
  if (hasCue(line, CUES.person | CUES.attraction) || !(followsTiming || findNamePhrase(line))) return undefined;
  const phrases = listVenuePhrases(line, address);
  return phrases.length === 1 || followsTiming ? phrases[phrases.length - 1] : undefined;
}

function isLinked(upper: Phrase, lower: Phrase, added: Phrase): boolean {
  const isAdjacent = upper.endIndex >= upper.line.tokens.length - 1 && lower.startIndex <= 1;
  return (
    isAdjacent &&
    isSameBlock(upper.line, lower.line) &&
    (hasCue(added, VENUE_NOUN_CUES) || hasRoom(added) || isWrappedName(upper, lower))
  );
}

/** Returns `venue` with the room or building that its line states beside it: "Student Union - Room 204". */
function collectLineParts(venue: Phrase, { address }: VenueContext): Phrase[] {
  const { line, startIndex, endIndex } = venue;
  const hasSeparatorAt = (index: number): boolean => PART_SEPARATORS.includes(getTokenText(line.tokens, index));
  if (!hasSeparatorAt(startIndex - 1) && !hasSeparatorAt(endIndex)) return [venue];
  for (const other of listVenuePhrases(line, address)) {
    if (other.cues & NON_LOCATION_CUES || !(other.lastWordCues & CUES.venueNoun || hasRoom(other))) continue;
    if (other.endIndex === startIndex - 1 && hasSeparatorAt(other.endIndex)) return [other, venue];
    if (other.startIndex === endIndex + 1 && hasSeparatorAt(endIndex)) return [venue, other];
  }
  return [venue];
}

/** Returns `venue` with the adjacent lines that name its room, building or campus, top to bottom. */
export function collectVenue(venue: Phrase, context: VenueContext): Phrase[] {
  const upper = findVenuePart(venue.line.above, context);
  const phrases = collectLineParts(venue, context);
  if (upper && isLinked(upper, venue, upper)) phrases.unshift(upper);
  for (let last = phrases[phrases.length - 1] ?? venue; phrases.length < MAX_VENUE_LINE_COUNT;) {
    const lower = findVenuePart(last.line.below, context);
    if (!lower || !isLinked(last, lower, lower)) break;
    phrases.push(lower);
    last = lower;
  }
  return phrases;
}
