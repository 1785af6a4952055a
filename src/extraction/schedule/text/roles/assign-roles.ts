import type { ScoredEntry } from './score-roles';
import { hasRoom } from '../../../annotation/rooms';
import { insertRanked } from '../../../scoring';
import type { Segment } from '../segments/segment';

export interface TitleCandidate {
  segment: Segment;
  /** Log-odds against the entry having no title of its own. */
  score: number;
}

export interface RankedEntry extends ScoredEntry {
  titles: TitleCandidate[];
}

interface LocationSelection {
  venueParts: Segment[];
  locality?: Segment;
}

/** A venue that scores lower competes with the venue that the page states for all entries. */
export const MIN_CERTAIN_VENUE_SCORE = 2;
const MIN_LOCALITY_SCORE = -2;

/** Returns the most likely venue among `names` other than `title` and `otherPart`. */
export function findBestVenue(names: readonly Segment[], title?: Segment, otherPart?: Segment): Segment | undefined {
  let best: Segment | undefined;
  for (const name of names) {
    if ((!best || name.venueScore > best.venueScore) && name !== title && name !== otherPart) best = name;
  }
  return best;
}

/** Rejoins "at the Museum" to the title "Night" when the venue is another segment. */
function restoreTitleEnding(entry: RankedEntry): void {
  const { segments, names, titles } = entry;
  const title = titles[0]?.segment;
  const ending = title && names[names.indexOf(title) + 1];
  if (!ending || ending.cell !== title.cell || ending.fragments[0].joinScore === -Infinity) return;
  if (!ending.features.includes('afterAt') && !ending.features.includes('afterIn')) return;
  const { venueParts, locality } = selectLocation(names, title);
  if (title.isLocality || ending === locality || venueParts.includes(ending)) return;
  title.fragments.push(...ending.fragments);
  entry.names = names.filter((name) => name !== ending);
  entry.segments = segments.filter((segment) => segment !== ending);
}

/** Ranks the names of an entry as its title. The best venue ranks lower by what the entry would lose without it. */
export function rankTitles({ entry, segments, names, fieldCells }: ScoredEntry): RankedEntry {
  const titles: TitleCandidate[] = [];
  const venue = findBestVenue(names);
  for (const segment of names) {
    const venueLoss =
      segment === venue && venue.venueScore > 0
        ? venue.venueScore - Math.max(0, findBestVenue(names, venue)?.venueScore ?? 0)
        : 0;
    insertRanked(titles, { segment, score: segment.titleScore - venueLoss });
  }
  const rankedEntry = { entry, segments, names, fieldCells, titles };
  if (names.length > 1) restoreTitleEnding(rankedEntry);
  return rankedEntry;
}

function areVenueParts(first: Segment, second: Segment): boolean {
  if (first.cell.role === 'location') return second.cell.role === 'location' && !second.fragments[0].isDetail;
  const isOneLine = first.cell === second.cell;
  const hasOneRoom = hasRoom(first.opening) !== hasRoom(second.opening);
  if (second.fragments[0].venueLikelihood === 0) return isOneLine && hasOneRoom;
  const areStacked = first.opening.startIndex + second.opening.startIndex === 0;
  return isOneLine || hasOneRoom || (areStacked && second.venueScore >= MIN_CERTAIN_VENUE_SCORE);
}

/** Returns the segments of the venue. A building and its room, on consecutive lines or in adjacent columns, are one. */
function selectVenueParts(names: readonly Segment[], title: Segment | undefined): Segment[] {
  const best = findBestVenue(names, title);
  if (!best || best.venueScore <= 0) return [];
  const second = findBestVenue(names, title, best);
  if (!second || second.venueScore <= 0 || !areVenueParts(best, second)) return [best];
  const offset = names.indexOf(second) - names.indexOf(best);
  if (offset === 1) return [best, second];
  return offset === -1 ? [second, best] : [best];
}

/** A street or a city is the address of the venue beside it. Alone, it is the venue. */
export function selectLocation(names: readonly Segment[], title: Segment | undefined): LocationSelection {
  if (names.length === 1 && names[0] === title) return { venueParts: [] };
  const locality = names.find((name) => name.isLocality && name !== title && name.venueScore > MIN_LOCALITY_SCORE);
  const otherNames = locality ? names.filter((name) => name !== locality) : names;
  const venueParts = selectVenueParts(otherNames, title);
  return venueParts.length > 0 || !locality ? { venueParts, locality } : { venueParts: selectVenueParts(names, title) };
}
