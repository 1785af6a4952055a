import { rankTitleSegments, rankVenueSegments, type SegmentCandidate } from './rank-segments';
import {
  describeSegment,
  formatSegment,
  getSegmentSpans,
  getSegmentText,
  listEntrySegments,
  type Segment,
} from './segments';
import { formatName } from '../../annotation/format-name';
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

const MIN_CONFIDENT_TITLE_MARGIN = 0.4;
const MIN_CONFIDENT_VENUE_SCORE = 2;

function listSpanValues(cells: readonly Cell[], group: SpanGroup): TextValue[] {
  const values: TextValue[] = [];
  for (const { fieldSpans, text, isProse } of cells) {
    for (const span of fieldSpans) {
      if (isProse || SPAN_GROUPS[span.kind] !== group) continue;
      values.push({ text: text.slice(span.start, span.end), spans: [getSourceSpan(span)], trace: [span.ruleId] });
    }
  }
  return values;
}

function describeCandidates(
  candidates: readonly SegmentCandidate<string>[],
  reason: TextValue['reason'],
): TextValue | null {
  const [best] = candidates;
  if (!best) return null;
  const value = describeSegment(best.segment, best.features);
  value.alternatives = candidates.slice(1, 3).map(({ segment }) => formatSegment(segment));
  value.reason = reason;
  return value;
}

function describeNotes({ cells }: ScheduleEntry, unusedSegments: readonly Segment[]): TextValue | null {
  const trace = ['entryText'];
  const remarks = unusedSegments
    .filter(({ cell, opening }) => !cell.isProse && opening.wordCount > 0 && cell.role !== 'person')
    .map((segment): TextValue => ({ text: getSegmentText(segment), spans: getSegmentSpans(segment), trace }));
  const proseLines = cells
    .filter((cell) => cell.isProse)
    .map(({ text, lineIndex }) => ({ text, spans: [{ lineIndex, start: 0, end: text.length }], trace }));
  return joinValues([...remarks, joinValues(proseLines, ' '), ...listSpanValues(cells, 'detail')], '\n');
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

function describeEntry(entry: ScheduleEntry, segments: Segment[], venueRatios: readonly number[]): EntryText {
  const names = segments.filter((segment) => !segment.isDetail);
  const address = joinValues(listSpanValues(entry.cells, 'place'), ', ');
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
  return {
    entry,
    names,
    titleSegment,
    title: describeCandidates(titles, isTitleAmbiguous ? { code: 'title-ambiguous' } : null),
    locationName: venue && { ...venue, text: venue.text.replace(VENUE_PREFIX, '') },
    address: address && { ...address, text: formatName(address.text) },
    notes: describeNotes(
      entry,
      segments.filter((segment) => segment !== titleSegment && !venueSegments.includes(segment)),
    ),
  };
}

function hasAddress({ cells }: ScheduleEntry): boolean {
  return cells.some((cell) => cell.fieldSpans.some((span) => span.kind === 'address'));
}

/**
 * Returns, for each position among an entry's names, the mean venue likelihood over the entries that have it. An
 * address counts as a last name, which lets a town that the grammar does not recognize follow those that it does.
 */
function getVenueRatios(entries: readonly ScheduleEntry[], segmentLists: readonly Segment[][]): number[] {
  const totals: { sum: number; count: number }[] = [];
  entries.forEach((entry, entryIndex) => {
    const likelihoods = (segmentLists[entryIndex] ?? [])
      .filter((segment) => !segment.isDetail)
      .map((segment) => segment.venueLikelihood);
    if (hasAddress(entry)) likelihoods.push(1);
    likelihoods.forEach((likelihood, index) => {
      const total = (totals[index] ??= { sum: 0, count: 0 });
      total.sum += likelihood;
      total.count++;
    });
  });
  return totals.map(({ sum, count }) => sum / Math.max(count, entries.length / 2));
}

/** Selects the title, location and notes of each entry. Entries share a structure, so they inform each other. */
export function describeEntries(entries: readonly ScheduleEntry[]): EntryText[] {
  const segmentLists = listEntrySegments(entries);
  const venueRatios = getVenueRatios(entries, segmentLists);
  return entries.map((entry, index) => describeEntry(entry, segmentLists[index] ?? [], venueRatios));
}
