import { findNamePhrase } from './find-name-phrase';
import { listVenuePhrases } from './list-venue-phrases';
import type { VenueContext } from './score-venue';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getFirstText, getLastText } from '../../annotation/line-text';
import type { Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { isSameBlock } from '../../layout/line-metrics';
import { NAME_CONNECTIVES } from '../../locales/en/annotation/connective-words';

const MAX_VENUE_LINE_COUNT = 3;

/** Returns whether one name runs from the end of `upper` into `lower`: "Riverside Primary", "School". */
export function isWrappedName(upper: Phrase, lower: Phrase): boolean {
  const lastText = getLastText(upper.line);
  if (lastText === "'s" || NAME_CONNECTIVES.has(lastText)) return true;
  const isHeadNoun = lower.wordCount === 1 && lower.endIndex === 1 && hasCue(lower, VENUE_NOUN_CUES);
  return lastText !== ',' && (isHeadNoun || getFirstText(lower.line) === '&');
}

function findVenuePart(line: AnnotatedLine | undefined, { titleLines, address }: VenueContext): Phrase | undefined {
  if (!line || titleLines.includes(line) || address.some((part) => part.line === line)) return undefined;
  if (hasCue(line, CUES.person) || !findNamePhrase(line)) return undefined;
  const phrases = listVenuePhrases(line, undefined);
  return phrases.length === 1 ? phrases[0] : undefined;
}

function isLinked(upper: Phrase, lower: Phrase, added: Phrase): boolean {
  const isAdjacent = upper.endIndex >= upper.line.tokens.length - 1 && lower.startIndex <= 1;
  return (
    isAdjacent &&
    isSameBlock(upper.line, lower.line) &&
    (hasCue(added, VENUE_NOUN_CUES) || hasRoom(added) || isWrappedName(upper, lower))
  );
}

/** Returns `venue` with the adjacent lines that name its room, building or campus, top to bottom. */
export function collectVenue(venue: Phrase, context: VenueContext): Phrase[] {
  const upper = findVenuePart(venue.line.above, context);
  const phrases = upper && isLinked(upper, venue, upper) ? [upper, venue] : [venue];
  for (let last = venue; phrases.length < MAX_VENUE_LINE_COUNT;) {
    const lower = findVenuePart(last.line.below, context);
    if (!lower || !isLinked(last, lower, lower)) break;
    phrases.push(lower);
    last = lower;
  }
  return phrases;
}
