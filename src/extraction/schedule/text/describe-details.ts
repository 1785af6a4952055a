import { findBestVenue, MIN_CERTAIN_VENUE_SCORE } from './assign-roles';
import { addBoundaryRivals, addRival, applyRivals, type Rival } from './rivals';
import type { ScoredEntry } from './score-roles';
import { describeFragments, readFragments, type Segment } from './segments';
import { formatName } from '../../annotation/format-name';
import { getLineSpan } from '../../annotation/line-text';
import type { TextValue } from '../../assemble-event';
import { SPAN_GROUPS, type SpanGroup } from '../../grammar/categories';
import { getSourceSpan } from '../../grammar/span';
import { joinValues } from '../../join-values';
import { VENUE_PREFIX } from '../../locales/en/schedule/segment-words';
import type { Cell } from '../cells/cell';

/** Joins the texts of the spans of `group` that `cells` display. */
function joinSpanValues(cells: readonly Cell[], group: SpanGroup, separator: string): TextValue | null {
  let joined: TextValue | null = null;
  for (const cell of cells) {
    if (cell.isProse || cell.fieldSpans.length === cell.daySpans.length + cell.timeSpans.length) continue;
    for (const span of cell.fieldSpans) {
      if (SPAN_GROUPS[span.kind] !== group) continue;
      const value = { text: cell.text.slice(span.start, span.end), spans: [getSourceSpan(span)], trace: [span.ruleId] };
      joined = joinValues([joined, value], separator);
    }
  }
  return joined;
}

export function describeAddress(cells: readonly Cell[], locality: Segment | undefined): TextValue | null {
  const address = joinSpanValues(cells, 'place', ', ');
  if (address) address.text = formatName(address.text);
  return locality ? joinValues([address, describeFragments(locality.fragments, locality.features)], ', ') : address;
}

function removeVenuePrefix(text: string): string {
  return text.replace(VENUE_PREFIX, '');
}

/** Returns the venue whose segments are `parts`. */
export function describeVenue(
  parts: readonly Segment[],
  { segments, names }: ScoredEntry,
  title: Segment | undefined,
): TextValue | null {
  const best = findBestVenue(parts);
  if (!best) return null;
  const venue = joinValues(
    parts.map((part) => describeFragments(part.fragments, part.features)),
    ', ',
  );
  if (!venue) return null;
  venue.text = removeVenuePrefix(venue.text);
  const rivals: Rival[] = [];
  if (best.venueScore < MIN_CERTAIN_VENUE_SCORE) addRival(rivals, '', -best.venueScore);
  for (const name of names) {
    if (name.venueScore > -MIN_CERTAIN_VENUE_SCORE && name !== title && !name.isLocality && !parts.includes(name))
      addRival(rivals, name.fragments, name.venueScore - best.venueScore);
  }
  if (parts.length === 1) addBoundaryRivals(rivals, best, segments, title);
  if (rivals.length === 0) return venue;
  const value = applyRivals(venue, rivals, 'location-ambiguous');
  value.alternatives = value.alternatives?.map(removeVenuePrefix);
  return value;
}

/** Returns the text of an entry outside `usedSegments`, and its prices, links and contacts. */
export function describeNotes(
  { entry: { cells }, segments }: ScoredEntry,
  usedSegments: readonly (Segment | undefined)[],
): TextValue | null {
  const trace = ['entryText'];
  let remarks: TextValue | null = null;
  for (const segment of segments) {
    const { cell, opening, fragments } = segment;
    if (!cell.isProse && opening.wordCount > 0 && cell.role !== 'person' && !usedSegments.includes(segment))
      remarks = joinValues([remarks, readFragments(fragments, trace)], '\n');
  }
  let description: TextValue | null = null;
  for (const cell of cells) {
    if (cell.isProse && !usedSegments.some((segment) => segment?.fragments.some((part) => part.cell === cell)))
      description = joinValues([description, { text: cell.text, spans: [getLineSpan(cell)], trace }], ' ');
  }
  return joinValues([remarks, description, joinSpanValues(cells, 'detail', '\n')], '\n');
}
