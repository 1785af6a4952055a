import { findBestVenue, MIN_CERTAIN_VENUE_SCORE } from './assign-roles';
import { addBoundaryRivals, addRival, applyRivals, type Rival } from './rivals';
import type { ScoredEntry } from './score-roles';
import { describeFragments, readFragments, type Segment } from './segments';
import { formatName } from '../../annotation/format-name';
import { getLineSpan } from '../../annotation/line-text';
import type { TextValue } from '../../assemble-event';
import { SPAN_GROUPS, type SpanGroup } from '../../grammar/categories';
import { getSourceSpan } from '../../grammar/span';
import { appendValue } from '../../join-values';
import { VENUE_PREFIX } from '../../locales/en/schedule/segment-words';
import type { Cell } from '../cells/cell';

const MIN_ALTERNATIVE_VENUE_SCORE = -2;

/** Appends the texts of the spans of `group` in `cells` to `prefix`. */
function appendSpans(
  prefix: TextValue | null,
  cells: readonly Cell[],
  group: SpanGroup,
  separator: string,
): TextValue | null {
  let joined = prefix;
  for (const cell of cells) {
    if (cell.isProse || cell.fieldSpans.length === cell.daySpans.length + cell.timeSpans.length) continue;
    for (const span of cell.fieldSpans) {
      if (SPAN_GROUPS[span.kind] !== group) continue;
      const value = { text: cell.text.slice(span.start, span.end), spans: [getSourceSpan(span)], trace: [span.ruleId] };
      joined = appendValue(joined, value, separator);
    }
  }
  return joined;
}

export function describeAddress(cells: readonly Cell[], locality: Segment | undefined): TextValue | null {
  const address = appendSpans(null, cells, 'place', ', ');
  if (address) address.text = formatName(address.text);
  return locality ? appendValue(address, describeFragments(locality.fragments, locality.features), ', ') : address;
}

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
  const rivals: Rival[] = [];
  if (best && bestScore < MIN_CERTAIN_VENUE_SCORE) addRival(rivals, '', -bestScore);
  for (const name of names) {
    if (name.venueScore > MIN_ALTERNATIVE_VENUE_SCORE && name !== title && !name.isLocality && !parts.includes(name))
      addRival(rivals, name.fragments, name.venueScore - bestScore);
  }
  if (best && parts.length === 1) addBoundaryRivals(rivals, best, segments, title);
  let venue: TextValue | null = null;
  for (const part of parts) venue = appendValue(venue, describeFragments(part.fragments, part.features), ', ');
  if (venue) venue.text = removeVenuePrefix(venue.text);
  if (rivals.length === 0) return venue;
  venue = applyRivals(venue ?? { text: '' }, rivals, 'location-ambiguous');
  venue.alternatives = venue.alternatives?.map(removeVenuePrefix);
  return venue;
}

function includesCell(segments: readonly (Segment | undefined)[], cell: Cell): boolean {
  return segments.some((segment) => segment?.fragments.some((fragment) => fragment.cell === cell));
}

/** Returns the segments of an entry other than `usedSegments`, then its paragraphs, prices, links and contacts. */
export function describeNotes(
  { entry: { cells }, segments }: ScoredEntry,
  usedSegments: readonly (Segment | undefined)[],
): TextValue | null {
  const trace = ['entryText'];
  let notes: TextValue | null = null;
  for (const segment of segments) {
    const { cell, opening, fragments } = segment;
    if (!cell.isProse && opening.wordCount > 0 && cell.role !== 'person' && !usedSegments.includes(segment))
      notes = appendValue(notes, readFragments(fragments, trace), '\n');
  }
  let separator = '\n';
  for (const cell of cells) {
    if (!cell.isProse || includesCell(usedSegments, cell)) continue;
    notes = appendValue(notes, { text: cell.text, spans: [getLineSpan(cell)], trace }, separator);
    separator = ' ';
  }
  return appendSpans(notes, cells, 'detail', '\n');
}
