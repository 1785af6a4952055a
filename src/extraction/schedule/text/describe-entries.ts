import { rankTitleSegments, rankVenueSegments, type SegmentCandidate } from './rank-segments';
import { describeSegment, isName, readSegment, listEntrySegments, type Segment } from './segments';
import { getVenueRatios } from './venue-ratios';
import { formatName } from '../../annotation/format-name';
import { getLineSpan } from '../../annotation/line-text';
import { hasRoom } from '../../annotation/rooms';
import type { TextValue } from '../../assemble-event';
import { SPAN_GROUPS, type SpanGroup } from '../../grammar/categories';
import { getSourceSpan } from '../../grammar/span';
import { joinValues } from '../../join-values';
import { VENUE_PREFIX } from '../../locales/en/schedule/entry-words';
import type { Cell } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

/** The text fields that an entry states itself. */
export interface EntryText {
  entry: ScheduleEntry;
  /** The segments that can name something, in reading order. */
  names: Segment[];
  titleSegment: Segment | undefined;
  title: TextValue | null;
  locationName: TextValue | null;
  address: TextValue | null;
  notes: TextValue | null;
}

interface SegmentedEntry extends Pick<EntryText, 'entry' | 'names' | 'address'> {
  segments: Segment[];
}

const MIN_CONFIDENT_TITLE_MARGIN = 0.4;
const MIN_CONFIDENT_VENUE_SCORE = 2;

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

function describeCandidates(
  candidates: readonly SegmentCandidate<string>[],
  reason: TextValue['reason'],
): TextValue | null {
  const best = candidates[0];
  if (!best) return null;
  const value = describeSegment(best.segment, best.features);
  value.alternatives =
    candidates.length > 1 ? candidates.slice(1, 3).map(({ segment }) => describeSegment(segment, []).text) : [];
  value.reason = reason;
  return value;
}

function describeNotes({ cells }: ScheduleEntry, unusedSegments: readonly Segment[]): TextValue | null {
  const trace = ['entryText'];
  let remarks: TextValue | null = null;
  for (const segment of unusedSegments) {
    const { cell, opening } = segment;
    if (!cell.isProse && opening.wordCount > 0 && cell.role !== 'person')
      remarks = joinValues([remarks, readSegment(segment, trace)], '\n');
  }
  let description: TextValue | null = null;
  for (const cell of cells) {
    if (cell.isProse)
      description = joinValues([description, { text: cell.text, spans: [getLineSpan(cell)], trace }], ' ');
  }
  return joinValues([remarks, description, joinSpanValues(cells, 'detail', '\n')], '\n');
}

function areVenueParts(first: Segment, second: Segment): boolean {
  if (first.cell.role === 'location') return second.cell.role === 'location';
  return first.venueLikelihood > 0 && second.venueLikelihood > 0 && (hasRoom(first.opening) || hasRoom(second.opening));
}

/** A building and its room, on consecutive lines or in adjacent columns, are one venue. */
function listVenueSegments(names: readonly Segment[], venues: readonly SegmentCandidate<string>[]): Segment[] {
  const best = venues[0]?.segment;
  const second = venues[1]?.segment;
  if (!best) return [];
  const offset = second ? names.indexOf(second) - names.indexOf(best) : 0;
  if (!second || Math.abs(offset) > 1 || !areVenueParts(best, second)) return [best];
  return offset > 0 ? [best, second] : [second, best];
}

function describeEntry({ entry, segments, names, address }: SegmentedEntry, venueRatios: readonly number[]): EntryText {
  const entryNames = { names, anchor: entry.anchor, hasAddress: address !== null, venueRatios };
  const titles = rankTitleSegments(entryNames);
  const titleSegment = titles[0]?.segment;
  const venues = rankVenueSegments(entryNames, titleSegment);
  const isTitleAmbiguous = (titles[0]?.score ?? 0) - (titles[1]?.score ?? -Infinity) < MIN_CONFIDENT_TITLE_MARGIN;
  const isVenueAmbiguous = (venues[0]?.score ?? 0) < MIN_CONFIDENT_VENUE_SCORE;
  const venueSegments = listVenueSegments(names, venues);
  const bestVenue = describeCandidates(venues, isVenueAmbiguous ? { code: 'location-ambiguous' } : null);
  const venue =
    venueSegments.length > 1
      ? joinValues(
          venueSegments.map((segment) => describeSegment(segment, ['adjacentVenues'])),
          ', ',
        )
      : bestVenue;
  if (venue) venue.text = venue.text.replace(VENUE_PREFIX, '');
  return {
    entry,
    names,
    titleSegment,
    title: describeCandidates(titles, isTitleAmbiguous ? { code: 'title-ambiguous' } : null),
    locationName: venue,
    address: address && { ...address, text: formatName(address.text) },
    notes: describeNotes(
      entry,
      segments.filter((segment) => segment !== titleSegment && !venueSegments.includes(segment)),
    ),
  };
}

/** Selects the title, location and notes of each entry. Entries share a structure, so they inform each other. */
export function describeEntries(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[]): EntryText[] {
  const segmentLists = listEntrySegments(entries, sharedCells);
  const segmentedEntries = entries.map((entry, index): SegmentedEntry => {
    const segments = segmentLists[index] ?? [];
    return { entry, segments, names: segments.filter(isName), address: joinSpanValues(entry.cells, 'place', ', ') };
  });
  const venueRatios = getVenueRatios(segmentedEntries);
  return segmentedEntries.map((entry) => describeEntry(entry, venueRatios));
}
