import type { EntryText } from './describe-entries';
import type { TextValue } from '../../assemble-event';
import type { TextValues } from '../../flyer/describe-flyer';
import { joinValues } from '../../join-values';
import { getRatio } from '../collections';

/** With a venue in this fraction of the entries, the schedule states its venues per entry. */
const MIN_OWN_VENUE_RATIO = 0.6;

/** Returns the value that only one of several showings states. It usually stands beside or below all of them. */
function findSoleValue(texts: readonly EntryText[], field: 'locationName' | 'address'): TextValue | null {
  let soleValue: TextValue | null = null;
  for (const { titleSegment, values } of texts) {
    const value = values[field];
    if (titleSegment || (value && soleValue)) return null;
    soleValue = value ?? soleValue;
  }
  return soleValue && !soleValue.reason ? { ...soleValue, reason: { code: 'location-ambiguous' } } : null;
}

function addAlternative(value: TextValue, { text }: TextValue): TextValue {
  return { ...value, alternatives: [text, ...(value.alternatives ?? [])], reason: { code: 'location-ambiguous' } };
}

/** Where an entry and the page each suggest a venue, the reading that agrees with the other entries wins. */
function selectVenue(
  { values, venueSegment }: EntryText,
  shared: TextValue | null,
  hasOwnVenues: boolean,
): TextValue | null {
  const own = values.locationName;
  if (!own) return hasOwnVenues && shared?.reason ? null : shared;
  if (!shared || !own.reason) return own;
  const hasVenueWords = venueSegment?.fragments.some(({ venueLikelihood }) => venueLikelihood > 0);
  return hasOwnVenues || (shared.reason && hasVenueWords) ? addAlternative(own, shared) : addAlternative(shared, own);
}

/** Completes the values of `texts`, in place, with what the page states once for all entries. */
export function inheritText(texts: readonly EntryText[], shared: TextValues): void {
  const sharedVenue = shared.locationName ?? findSoleValue(texts, 'locationName');
  const sharedAddress = shared.address ?? findSoleValue(texts, 'address');
  const hasOwnVenues =
    getRatio(texts, ({ values }) => values.locationName !== null) >= MIN_OWN_VENUE_RATIO &&
    texts.some(({ values }) => values.locationName && !values.locationName.reason);
  for (const text of texts) {
    const { values } = text;
    values.locationName = selectVenue(text, sharedVenue, hasOwnVenues);
    if (values.locationName?.text === sharedVenue?.text) values.address ??= sharedAddress;
    if (shared.notes?.text) values.notes = joinValues([values.notes, shared.notes], '\n');
  }
}
