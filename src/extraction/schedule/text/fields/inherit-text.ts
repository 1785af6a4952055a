import type { TextValue } from '../../../assemble-event';
import type { TextValues } from '../../../flyer/describe-flyer';
import { appendValue } from '../../../join-values';
import { getRatio } from '../../collections';
import type { EntryText } from '../describe-entries';

/** With a venue in this fraction of the entries, the schedule states its venues per entry. */
const MIN_OWN_VENUE_RATIO = 0.6;
const MIN_LIKELY_VENUE_SCORE = 0.5;

/** Returns the value that only one of several showings states. It usually stands beside or below all of them. */
function findUniqueValue(texts: readonly EntryText[], field: 'locationName' | 'address'): TextValue | null {
  let uniqueValue: TextValue | null = null;
  for (const { titleSegment, values } of texts) {
    const value = values[field];
    if (titleSegment || (value?.text && uniqueValue)) return null;
    if (value?.text) uniqueValue = value;
  }
  return uniqueValue && { ...uniqueValue, reason: { code: 'location-ambiguous' } };
}

function addAlternative(value: TextValue, { text }: TextValue): TextValue {
  return { ...value, alternatives: [text, ...(value.alternatives ?? [])], reason: { code: 'location-ambiguous' } };
}

/** Where an entry and the page each suggest a venue, returns the one that agrees with the other entries. */
function selectVenue({ values, venueSegment }: EntryText, shared: TextValue, hasOwnVenues: boolean): TextValue | null {
  const own = values.locationName ?? null;
  if (!own?.text) return (hasOwnVenues && shared.reason) || (own && !shared.text) ? own : shared;
  if (!shared.text || shared.text === own.text || !own.reason) return own;
  const hasVenueWords = venueSegment?.fragments.some(({ venueLikelihood }) => venueLikelihood > 0);
  return hasOwnVenues || (shared.reason && hasVenueWords) ? addAlternative(own, shared) : addAlternative(shared, own);
}

/** Completes the values of `texts`, in place, with what the page states once for all entries. */
export function inheritText(texts: readonly EntryText[], shared: TextValues): void {
  const hasLikelyVenue = texts.some(({ venueSegment }) => (venueSegment?.venueScore ?? 0) >= MIN_LIKELY_VENUE_SCORE);
  const uniqueVenue = hasLikelyVenue && !shared.locationName?.text ? findUniqueValue(texts, 'locationName') : null;
  const sharedVenue = uniqueVenue ?? shared.locationName;
  const sharedAddress = shared.address ?? findUniqueValue(texts, 'address');
  const hasOwnVenues =
    hasLikelyVenue && getRatio(texts, ({ venueSegment }) => venueSegment !== undefined) >= MIN_OWN_VENUE_RATIO;
  for (const text of texts) {
    const { values } = text;
    if (sharedVenue) values.locationName = selectVenue(text, sharedVenue, hasOwnVenues);
    if ((values.locationName?.text ?? '') === (sharedVenue?.text ?? '')) values.address ??= sharedAddress;
    if (shared.notes?.text) values.notes = appendValue(values.notes ?? null, shared.notes, '\n');
  }
}
