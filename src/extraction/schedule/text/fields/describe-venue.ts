import { addBoundaryCandidates, addCandidate, applyAlternatives, type Candidate } from './alternatives';
import { describeFragments } from './read-fragments';
import type { TextValue } from '../../../assemble-event';
import { appendValue } from '../../../join-values';
import { VENUE_PREFIX } from '../../../locales/en/schedule/segment-words';
import { findBestVenue, MIN_CERTAIN_VENUE_SCORE } from '../roles/assign-roles';
import type { ScoredEntry } from '../roles/score-roles';
import type { Segment } from '../segments/segment';

const MIN_ALTERNATIVE_VENUE_SCORE = -2;

function removeVenuePrefix(text: string): string {
  return text.replace(VENUE_PREFIX, '');
}

/** Returns the venue whose segments are `parts`. Without `parts`, it is an empty value with the rejected venues. */
export function describeVenue(
  parts: readonly Segment[],
  { segments, names }: ScoredEntry,
  title: Segment | undefined,
): TextValue | null {
  if (names.length === 1 && title) return null;
  const best = findBestVenue(parts);
  const bestScore = best?.venueScore ?? 0;
  const candidates: Candidate[] = [];
  if (best && bestScore < MIN_CERTAIN_VENUE_SCORE) addCandidate(candidates, '', -bestScore);
  for (const name of names) {
    if (name.venueScore > MIN_ALTERNATIVE_VENUE_SCORE && name !== title && !name.isLocality && !parts.includes(name))
      addCandidate(candidates, name.fragments, name.venueScore - bestScore);
  }
  if (best && parts.length === 1) addBoundaryCandidates(candidates, best, segments, title);
  let venue: TextValue | null = null;
  for (const part of parts) venue = appendValue(venue, describeFragments(part.fragments, part.features), ', ');
  if (venue && parts[0]?.opening.functionWordCount) venue.text = removeVenuePrefix(venue.text);
  if (candidates.length === 0) return venue;
  venue = applyAlternatives(venue ?? { text: '' }, candidates, 'location-ambiguous');
  venue.alternatives = venue.alternatives?.map(removeVenuePrefix);
  return venue;
}
