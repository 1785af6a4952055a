import { appendLocalities, collectAddress, extendToVenue, findLocality } from './collect-address';
import { collectVenue } from './collect-venue';
import { formatAddress, formatVenue } from './format-location';
import { type AddressCandidate, rankAddresses } from './rank-addresses';
import { rankVenues } from './rank-venues';
import type { VenueCandidate } from './score-venue';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { getPhraseSpan, type Phrase } from '../../annotation/phrase';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { getRelativeDistance } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { hasFeature } from '../../scoring';
import type { Flyer } from '../flyer';

const MIN_CONFIDENT_SCORE = 2.5;
const MIN_CONFIDENT_MARGIN = 0.7;
const MAX_RIVAL_MARGIN = 3;
/** Fraction of the page within which any address belongs to the venue. */
const MAX_ADDRESS_DISTANCE = 0.08;

export interface Location {
  locationName: TextValue | null;
  address: TextValue;
  /** The lines that the two values come from. */
  lines: AnnotatedLine[];
}

/** Away from the venue, a bare street name or an address in a contact line is that of another location. */
function isUnrelated(address: AddressCandidate, venue: readonly Phrase[], page: Page): boolean {
  if (venue.length === 0 || (hasFeature(address, 'confirmed') && !hasFeature(address, 'contactLine'))) return false;
  return venue.every((phrase) => getRelativeDistance(page, phrase.line, address.line) > MAX_ADDRESS_DISTANCE);
}

function describeVenue(candidates: readonly VenueCandidate[], name: readonly Phrase[]): TextValue | null {
  const venue = candidates[0];
  if (!venue) return null;
  const rivals = candidates.filter(
    ({ phrase, score }) => venue.score - score <= MAX_RIVAL_MARGIN && !name.some((part) => part.line === phrase.line),
  );
  const isAmbiguous = venue.score < MIN_CONFIDENT_SCORE || venue.score - (rivals[0]?.score ?? 0) < MIN_CONFIDENT_MARGIN;
  return {
    text: formatVenue(name),
    spans: name.map(getPhraseSpan),
    alternatives: rivals.slice(0, MAX_ALTERNATIVE_COUNT).map(({ phrase }) => formatVenue([phrase])),
    reason: isAmbiguous ? { code: 'location-ambiguous' } : null,
    trace: venue.features,
  };
}

function describeAddress(candidates: readonly AddressCandidate[], address: readonly Phrase[]): TextValue {
  if (address.length === 0) return { text: '' };
  const best = candidates[0];
  const rivals = candidates.filter(({ line, span }) => !span.isLatent && !address.some((part) => part.line === line));
  const isAmbiguous = best && rivals[0] && best.score - rivals[0].score < MIN_CONFIDENT_MARGIN;
  return {
    text: formatAddress(address),
    spans: address.map(getPhraseSpan),
    alternatives: rivals.slice(0, MAX_ALTERNATIVE_COUNT).map((rival) => formatAddress(collectAddress(rival))),
    reason: isAmbiguous ? { code: 'location-ambiguous' } : null,
    trace: best?.features ?? ['belowVenue'],
  };
}

export function describeLocation(
  flyer: Flyer,
  timingLines: readonly AnnotatedLine[],
  titleLines: readonly AnnotatedLine[],
): Location {
  const addresses = rankAddresses(flyer, timingLines[0], titleLines);
  const bestAddress = addresses[0];
  const addressPhrases = bestAddress ? collectAddress(bestAddress) : [];
  const context = { page: flyer.page, timingLines, titleLines, address: addressPhrases };
  const venues = rankVenues(flyer, context);
  const name = venues[0] ? collectVenue(venues[0].phrase, context) : [];
  const lastNameLine = name[name.length - 1]?.line;
  const hasAddress =
    bestAddress !== undefined && (hasFeature(venues[0], 'letterhead') || !isUnrelated(bestAddress, name, flyer.page));
  const address =
    hasAddress || !lastNameLine
      ? extendToVenue(context.address, lastNameLine)
      : appendLocalities(findLocality(lastNameLine));
  return {
    locationName: describeVenue(venues, name),
    address: describeAddress(hasAddress ? addresses : [], address),
    lines: name.concat(address).map(({ line }) => line),
  };
}
