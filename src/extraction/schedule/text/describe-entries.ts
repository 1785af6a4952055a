import { type Cell, excludeCells, hasDay, hasTime } from '../cells/cell';
import { isTitled, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { classifySubject } from './fields/classify-subject';
import { describeAddress, describeNotes } from './fields/describe-details';
import { describeSharedText } from './fields/describe-shared-text';
import { describeVenue } from './fields/describe-venue';
import { inheritText } from './fields/inherit-text';
import { readDescription } from './fields/read-description';
import { createTitleSelector, type TitleSelection } from './fields/select-title';
import { MIN_CERTAIN_VENUE_SCORE, type RankedEntry, rankTitles, selectLocation } from './roles/assign-roles';
import { scoreRoles } from './roles/score-roles';
import type { Segment } from './segments/segment';
import type { TextValues } from '../../flyer/describe-flyer';
import type { Page } from '../../layout/page';
import type { ExtractionContext } from '../../types';

export interface EntryText {
  entry: ScheduleEntry;
  /** The segments that can name something, in reading order. */
  names: Segment[];
  titleSegment: Segment | undefined;
  venueSegment: Segment | undefined;
  values: TextValues;
}

function hasCertainVenue({ names, titles }: RankedEntry): boolean {
  for (const name of names) if (name.venueScore >= MIN_CERTAIN_VENUE_SCORE && name !== titles[0]?.segment) return true;
  return false;
}

function describeEntry(rankedEntry: RankedEntry, { title, segment }: TitleSelection): EntryText {
  const { entry, names } = rankedEntry;
  const { venueParts, locality } = selectLocation(names, segment);
  if (segment) segment.isUsed = true;
  if (locality) locality.isUsed = true;
  for (const part of venueParts) part.isUsed = true;
  const values = {
    title,
    locationName: describeVenue(venueParts, rankedEntry, segment),
    address: describeAddress(rankedEntry.fieldCells, locality),
    notes: describeNotes(rankedEntry),
  };
  return { entry, names, titleSegment: segment, venueSegment: venueParts[0], values };
}

function isUntimed(cell: Cell): boolean {
  return !hasDay(cell) && !hasTime(cell);
}

/** Where only the first or last entry has text, its other lines stand before or after the dates of one event. */
function shareLoneText(schedule: Schedule): Schedule {
  const { layout, entries, sharedCells } = schedule;
  const owner = layout === 'list' && entries.find(isTitled);
  const isOutermost = owner === entries[0] || owner === entries[entries.length - 1];
  if (!owner || !isOutermost || owner !== entries.findLast(isTitled)) return schedule;
  const lines = owner.cells.filter(isUntimed);
  return {
    layout,
    entries: entries.map((entry) => (entry === owner ? { ...entry, cells: excludeCells(entry.cells, lines) } : entry)),
    sharedCells: sharedCells.concat(lines).sort((first, second) => first.top - second.top),
  };
}

/** Selects the title, location and notes of each entry, from its own text or from what the page states once for all. */
export function describeEntries(reading: Schedule, page: Page, context: ExtractionContext): EntryText[] {
  if (reading.entries.length === 0) return [];
  const schedule = shareLoneText(reading);
  const entries = scoreRoles(schedule.entries, schedule.layout).map(rankTitles);
  const subject = classifySubject(entries, schedule);
  const shared = describeSharedText(page, schedule, {
    needsTitle: subject === 'matches' || subject === 'undecided',
    needsLocation: !entries.every(hasCertainVenue),
  });
  const selectTitle = createTitleSelector(subject, entries, shared.title, schedule);
  const texts = entries.map((entry) => {
    const text = describeEntry(entry, selectTitle(entry));
    const description = readDescription(page, entry, context);
    if (description) Object.assign(text.values, description);
    return text;
  });
  inheritText(texts, shared);
  return texts;
}
