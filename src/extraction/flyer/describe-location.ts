import { CUES, hasCue } from './cue-kinds';
import { appendLocalities, collectAddress, findLocality, findNamePhrase, isSameBlock, rankAddresses } from './find-address';
import type { Flyer, FlyerLine } from './flyer';
import { getLastText, getPhraseSpan, getPhraseText, type Phrase } from './phrase';
import { rankVenues, type VenueContext } from './rank-venues';
import { listFeatureNames } from './scoring';
import { hasRoom } from './venue-phrases';
import { convertCapitalsToTitleCase } from '../../domain/title-case';
import type { EventValues } from '../assemble-event';

const MIN_CONFIDENT_SCORE = 2.5;
const MIN_CONFIDENT_MARGIN = 0.7;
const MAX_VENUE_LINE_COUNT = 3;

function findVenuePart(line: FlyerLine | undefined, { titleLines, address }: VenueContext, isRequired = false): Phrase | null {
  if (!line || titleLines.includes(line) || address.some((part) => part.line === line)) return null;
  const phrase = findNamePhrase(line);
  if (!phrase || hasCue(phrase, CUES.person)) return null;
  return isRequired || hasCue(phrase, CUES.venueNoun | CUES.weakVenueNoun) || hasRoom(phrase) ? phrase : null;
}

/** Adds the adjacent lines that name the room, building or campus of `venue`. */
function collectVenue(venue: Phrase, context: VenueContext): Phrase[] {
  const phrases = [venue];
  const upper = venue.startIndex === 0 ? findVenuePart(venue.line.above, context, venue.endIndex === 1 && hasCue(venue, CUES.venueNoun)) : null;
  if (upper && isSameBlock(upper.line, venue.line)) phrases.unshift(upper);
  let last = venue;
  while (phrases.length < MAX_VENUE_LINE_COUNT && last.endIndex >= last.line.tokens.length - 1) {
    const lower = findVenuePart(last.line.below, context);
    if (!lower || !isSameBlock(last.line, lower.line)) break;
    phrases.push(lower);
    last = lower;
  }
  return phrases;
}

function formatLines(phrases: readonly Phrase[]): string {
  let text = '';
  let previous: Phrase | undefined;
  for (const phrase of phrases) {
    const isWrapped = phrase.endIndex === 1 && hasCue(phrase, CUES.venueNoun | CUES.weakVenueNoun);
    if (previous) text += isWrapped && getLastText(previous.line) !== ',' ? ' ' : ', ';
    text += convertCapitalsToTitleCase(getPhraseText(phrase));
    previous = phrase;
  }
  return text;
}

export interface Location extends Pick<EventValues, 'locationName' | 'address'> {
  phrases: Phrase[];
}

export function describeLocation(flyer: Flyer, timingLines: readonly FlyerLine[], titleLines: readonly FlyerLine[]): Location {
  const addresses = rankAddresses(flyer, timingLines[0], titleLines);
  const context = { timingLines, titleLines, address: addresses[0] ? collectAddress(addresses[0]) : [] };
  const venues = rankVenues(flyer, context);
  const venue = venues[0];
  const name = venue ? collectVenue(venue.phrase, context) : [];
  const lastLine = name[name.length - 1]?.line;
  const locality = context.address.length === 0 && lastLine?.below && findLocality(lastLine.below, lastLine);
  const address = locality ? appendLocalities(locality) : context.address;
  const rivals = venues.filter(({ phrase }) => !name.some((part) => part.line === phrase.line)).slice(0, 2);
  const isAmbiguous = venue && (venue.score < MIN_CONFIDENT_SCORE || venue.score - (rivals[0]?.score ?? 0) < MIN_CONFIDENT_MARGIN);
  return {
    phrases: name.concat(address),
    locationName: venue && {
      text: formatLines(name),
      spans: name.map(getPhraseSpan),
      alternatives: rivals.map(({ phrase }) => formatLines([phrase])),
      reason: isAmbiguous ? { code: 'location-ambiguous' } : null,
      trace: listFeatureNames(venue),
    },
    address: {
      text: formatLines(address),
      spans: address.map(getPhraseSpan),
      trace: addresses[0] ? listFeatureNames(addresses[0]) : ['belowVenue'],
    },
  };
}
