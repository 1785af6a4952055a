import { type RankedEntry, rankTitles, selectLocation } from './assign-roles';
import { scoreSharedTitle } from './classify-subject';
import { describeAddress, describeNotes, describeVenue } from './describe-details';
import { describeMatch, findOpponent, isSeason } from './describe-matches';
import { describeSharedText } from './describe-shared-text';
import { describeOwnTitle, describeSharedTitle } from './describe-title';
import { readDescription } from './read-description';
import { scoreRoles } from './score-roles';
import { describeFragments, type Segment } from './segments';
import type { TextValue } from '../../assemble-event';
import type { TextValues } from '../../flyer/describe-flyer';
import { joinValues } from '../../join-values';
import type { Page } from '../../layout/page';
import { DEFAULT_SHIFT_TITLE, formatShiftTitle } from '../../locales/en/schedule/title-templates';
import type { ExtractionContext } from '../../types';
import type { Schedule, ScheduleEntry } from '../schedule-entry';

export interface EntryText {
  entry: ScheduleEntry;
  /** The segments that can name something, in reading order. */
  names: Segment[];
  titleSegment: Segment | undefined;
  values: TextValues;
}

interface TitleSelection {
  title: TextValue | null;
  /** The segment that the title consumes. */
  segment?: Segment;
}

type TitleSelector = (entry: RankedEntry) => TitleSelection;

/** Among entries with titles of their own, a text that scores lower leaves its entry with the heading. */
const MIN_OWN_TITLE_SCORE = -3;

function selectShiftTitle({ titles: [best] }: RankedEntry): TitleSelection {
  if (!best || best.score < MIN_OWN_TITLE_SCORE) return { title: { text: DEFAULT_SHIFT_TITLE, trace: ['shift'] } };
  const { segment } = best;
  const name = describeFragments(segment.fragments, segment.features);
  return { title: { ...name, text: formatShiftTitle(name.text), alternatives: [DEFAULT_SHIFT_TITLE] }, segment };
}

function selectMatchTitle(entry: RankedEntry, heading: TextValue | null): TitleSelection {
  const segment = findOpponent(entry);
  return { title: segment ? describeMatch(segment, entry.names, heading) : heading, segment };
}

function selectEventTitle(entry: RankedEntry, heading: TextValue | null, headingScore: number): TitleSelection {
  const best = entry.titles[0];
  if (!best) return { title: heading };
  const margin = Math.max(headingScore, MIN_OWN_TITLE_SCORE - best.score);
  if (heading && margin > 0) return { title: describeSharedTitle(heading, best, margin) };
  return { title: describeOwnTitle(best, entry, heading, headingScore), segment: best.segment };
}

function createTitleSelector(
  entries: readonly RankedEntry[],
  heading: TextValue | null,
  schedule: Schedule,
): TitleSelector {
  if (schedule.layout === 'roster') return selectShiftTitle;
  if (isSeason(entries, schedule.sharedCells)) return (entry) => selectMatchTitle(entry, heading);
  const headingScore = heading ? scoreSharedTitle(entries, heading, schedule).score : -Infinity;
  return (entry) => selectEventTitle(entry, heading, headingScore);
}

function describeEntry(rankedEntry: RankedEntry, { title, segment }: TitleSelection): EntryText {
  const { entry, names } = rankedEntry;
  const { venueParts, locality } = selectLocation(names, segment);
  const values = {
    title,
    locationName: describeVenue(venueParts, rankedEntry, segment),
    address: describeAddress(entry.cells) ?? (locality && describeFragments(locality.fragments, locality.features)),
    notes: describeNotes(rankedEntry, [segment, locality, ...venueParts]),
  };
  return { entry, names, titleSegment: segment, values };
}

/** A venue that follows only the last of several showings is the venue of all. */
function findTrailingLocation(texts: readonly EntryText[]): TextValues | undefined {
  const first = texts.find(({ titleSegment, values }) => titleSegment ?? values.locationName ?? values.address);
  return first && first === texts[texts.length - 1] && !first.titleSegment ? first.values : undefined;
}

/** Selects the title, location and notes of each entry, from its own text or from what the page states once for all. */
export function describeEntries(schedule: Schedule, page: Page, context: ExtractionContext): EntryText[] {
  if (schedule.entries.length === 0) return [];
  const entries = scoreRoles(schedule.entries, schedule.layout).map(rankTitles);
  const shared = describeSharedText(page, schedule);
  const selectTitle = createTitleSelector(entries, shared.title, schedule);
  const texts = entries.map((entry) => {
    const text = describeEntry(entry, selectTitle(entry));
    Object.assign(text.values, readDescription(page, entry, context));
    return text;
  });
  const location = shared.locationName ? shared : (findTrailingLocation(texts) ?? shared);
  for (const { values } of texts) {
    if (!values.locationName) values.address ??= location.address;
    values.locationName ??= location.locationName;
    values.notes = joinValues([values.notes, shared.notes], '\n');
  }
  return texts;
}
