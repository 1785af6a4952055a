import type { Schedule, ScheduleEntry } from '../schedule-entry';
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

function lacksVenue({ names, titles }: RankedEntry): boolean {
  return !names.some((name) => name.venueScore >= MIN_CERTAIN_VENUE_SCORE && name !== titles[0]?.segment);
}

function describeEntry(rankedEntry: RankedEntry, { title, segment }: TitleSelection): EntryText {
  const { entry, names } = rankedEntry;
  const { venueParts, locality } = selectLocation(names, segment);
  const values = {
    title,
    locationName: describeVenue(venueParts, rankedEntry, segment),
    address: describeAddress(entry.cells, locality),
    notes: describeNotes(rankedEntry, [segment, locality, venueParts[0], venueParts[1]]),
  };
  return { entry, names, titleSegment: segment, venueSegment: venueParts[0], values };
}

/** Selects the title, location and notes of each entry, from its own text or from what the page states once for all. */
export function describeEntries(schedule: Schedule, page: Page, context: ExtractionContext): EntryText[] {
  if (schedule.entries.length === 0) return [];
  const entries = scoreRoles(schedule.entries, schedule.layout).map(rankTitles);
  const subject = classifySubject(entries, schedule);
  const shared = describeSharedText(page, schedule, {
    needsTitle: subject === 'matches' || subject === 'undecided',
    needsLocation: entries.some(lacksVenue),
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
