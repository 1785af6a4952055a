import { diffEntryContent, getEntryContent } from './entry-content';
import { listEntriesOnDates } from './entry-listing';
import { addDays, addMilliseconds, getDatePart, getDurationMilliseconds } from '../../../domain/event-timing';
import type { Adapters } from '../../../ports/adapters';
import type { CalendarEntry, DeviceCalendar } from '../../../ports/calendar';
import type { LinkedEntry } from '../../../storage/sync/linked-entry-repository';

/** A `LinkedEntry` with the id, calendar and content that its entry has now. */
export type LocatedEntry = LinkedEntry & { entryId: string };

/** The days before and after today in which an entry is searched when it is not on its last known dates. */
const SEARCH_RANGES = {
  none: null,
  near: { pastDayCount: 1, futureDayCount: 60 },
  wide: { pastDayCount: 180, futureDayCount: 730 },
};

export type SearchRange = keyof typeof SEARCH_RANGES;

/** Finds this app's entries. It caches listings, so it serves one operation or one reconciliation. */
export interface EntryLocator {
  locateEntry: (entry: LinkedEntry, searchRange: SearchRange) => Promise<LocatedEntry | null>;
  findCalendar: (calendarId: string) => DeviceCalendar | undefined;
}

/** Ignores the notes, because editing them is what erases a marker on Android. */
function hasSameValues({ calendarId, content }: LinkedEntry, candidate: LinkedEntry): boolean {
  const changes = diffEntryContent(content, { ...candidate.content, notes: content.notes });
  return candidate.calendarId === calendarId && changes === null;
}

/** Android reports no duration for a series in a hidden calendar, so the last known duration applies. */
function restoreSeriesEnd(candidate: CalendarEntry, { content }: LinkedEntry): CalendarEntry {
  const { allDay, start, end, recurrence } = candidate;
  if (recurrence === null || end !== start) return candidate;
  const restoredEnd = addMilliseconds(start, getDurationMilliseconds(content));
  return { ...candidate, end: allDay ? getDatePart(restoredEnd) : restoredEnd };
}

export async function createEntryLocator({ calendar, clock }: Adapters): Promise<EntryLocator> {
  const calendars = await calendar.listCalendars();
  const listings: Partial<Record<SearchRange, CalendarEntry[]>> = {};

  function findCalendar(calendarId: string): DeviceCalendar | undefined {
    return calendars.find(({ id }) => id === calendarId);
  }

  async function listRangeEntries(searchRange: SearchRange): Promise<CalendarEntry[]> {
    const range = SEARCH_RANGES[searchRange];
    if (range === null) return [];
    const today = getDatePart(clock.getCurrentTime());
    const dates = { start: addDays(today, -range.pastDayCount), end: addDays(today, range.futureDayCount) };
    return (listings[searchRange] ??= await listEntriesOnDates(calendar, calendars, [dates]));
  }

  function linkEntry(entry: LinkedEntry, candidate: CalendarEntry): LocatedEntry {
    const isHidden = findCalendar(candidate.calendarId)?.isVisible === false;
    const content = getEntryContent(isHidden ? restoreSeriesEnd(candidate, entry) : candidate, entry.content.timeZone);
    return { ...entry, entryId: candidate.id, calendarId: candidate.calendarId, isRemoved: false, content };
  }

  /** A listed item is one occurrence, so its entry is read again by id. */
  async function locateInListing(entry: LinkedEntry, listing: CalendarEntry[]): Promise<LocatedEntry | null> {
    const occurrence = listing.find(({ marker }) => marker === entry.marker);
    const candidate = occurrence && (await calendar.getEvent(occurrence.id));
    return candidate?.marker === entry.marker ? linkEntry(entry, candidate) : null;
  }

  /** `candidate` has the stored id. Where ids are reused, it may be another app's entry, so its values must agree. */
  function locateUnmarkedEntry(entry: LinkedEntry, candidate: CalendarEntry | null): LocatedEntry | null {
    if (candidate?.marker !== null) return null;
    const locatedEntry = linkEntry(entry, candidate);
    const isForeign = calendar.reusesEntryIds && (entry.isRemoved || !hasSameValues(entry, locatedEntry));
    return isForeign ? null : locatedEntry;
  }

  async function locateEntry(entry: LinkedEntry, searchRange: SearchRange): Promise<LocatedEntry | null> {
    const candidate = entry.entryId === null ? null : await calendar.getEvent(entry.entryId);
    if (candidate?.marker === entry.marker) return linkEntry(entry, candidate);
    return (
      (await locateInListing(entry, await listEntriesOnDates(calendar, calendars, [entry.content]))) ??
      locateUnmarkedEntry(entry, candidate) ??
      (await locateInListing(entry, await listRangeEntries(searchRange)))
    );
  }

  return { locateEntry, findCalendar };
}
