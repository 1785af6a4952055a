import { getEntryContent } from './entry-content';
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

/** An id alone proves nothing, because Android reuses ids. A marker is absent after the user has erased it. */
function isSameEntry({ marker, content }: LinkedEntry, candidate: CalendarEntry): boolean {
  if (candidate.marker !== null) return candidate.marker === marker;
  return candidate.title === content.title && candidate.start === content.start;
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
    return (listings[searchRange] ??= await listEntriesOnDates(calendar, calendars, dates));
  }

  async function locateById(entry: LinkedEntry, entryId: string | null): Promise<LocatedEntry | null> {
    const candidate = entryId === null ? null : await calendar.getEvent(entryId);
    if (candidate === null || !isSameEntry(entry, candidate)) return null;
    const isHidden = findCalendar(candidate.calendarId)?.isVisible === false;
    const content = getEntryContent(isHidden ? restoreSeriesEnd(candidate, entry) : candidate, entry.content.timeZone);
    return { ...entry, entryId: candidate.id, calendarId: candidate.calendarId, isRemoved: false, content };
  }

  /** A listed item is one occurrence, so its entry is read again by id. */
  function locateInListing(entry: LinkedEntry, listing: CalendarEntry[]): Promise<LocatedEntry | null> {
    return locateById(entry, listing.find(({ marker }) => marker === entry.marker)?.id ?? null);
  }

  return {
    locateEntry: async (entry, searchRange) =>
      (await locateById(entry, entry.entryId)) ??
      (await locateInListing(entry, await listEntriesOnDates(calendar, calendars, entry.content))) ??
      (await locateInListing(entry, await listRangeEntries(searchRange))),
    findCalendar,
  };
}
