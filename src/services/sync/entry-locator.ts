import { getEntryContent } from './entry-content';
import { listEntriesAround } from './entry-listing';
import { addDays, getDatePart, getDurationMilliseconds } from '../../domain/event-timing';
import type { Adapters } from '../../ports/adapters';
import type { CalendarEntry, DeviceCalendar } from '../../ports/calendar';
import type { LinkedEntry } from '../../storage/sync/linked-entry-repository';

/** A `LinkedEntry` with the id, calendar and content that its entry has now. */
export type LocatedEntry = LinkedEntry & { entryId: string };

/** `narrow` searches the days around the last known start. `wide` also finds an entry that was moved further. */
export type SearchRange = 'narrow' | 'wide';

/** Finds this app's entries. It caches listings, so it serves one operation or one reconciliation. */
export interface EntryLocator {
  locateEntry: (entry: LinkedEntry, searchRange: SearchRange) => Promise<LocatedEntry | null>;
  findCalendar: (calendarId: string) => DeviceCalendar | undefined;
}

const WIDE_RANGE_PAST_DAYS = 180;
const WIDE_RANGE_FUTURE_DAYS = 730;

/** An id alone proves nothing, because Android reuses ids. A marker is absent after the user has erased it. */
function isSameEntry({ marker, content }: LinkedEntry, candidate: CalendarEntry): boolean {
  if (candidate.marker !== null) return candidate.marker === marker;
  return candidate.title === content.title && candidate.start === content.start;
}

/** Android reports no duration for a series in a hidden calendar, so the last known duration applies. */
function restoreSeriesEnd(candidate: CalendarEntry, { content }: LinkedEntry): CalendarEntry {
  const { allDay, start, end, recurrence } = candidate;
  if (recurrence === null || end !== start) return candidate;
  const restoredEnd = new Date(Date.parse(start) + getDurationMilliseconds(content)).toISOString();
  return { ...candidate, end: allDay ? getDatePart(restoredEnd) : restoredEnd };
}

export async function createEntryLocator({ calendar, clock }: Adapters): Promise<EntryLocator> {
  const calendars = await calendar.listCalendars();
  let wideListing: CalendarEntry[] | undefined;

  function findCalendar(calendarId: string): DeviceCalendar | undefined {
    return calendars.find(({ id }) => id === calendarId);
  }

  async function listWideRange(): Promise<CalendarEntry[]> {
    const today = getDatePart(clock.getCurrentTime());
    const range = { start: addDays(today, -WIDE_RANGE_PAST_DAYS), end: addDays(today, WIDE_RANGE_FUTURE_DAYS) };
    wideListing ??= await listEntriesAround(calendar, calendars, range);
    return wideListing;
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
    async locateEntry(entry, searchRange) {
      const locatedEntry =
        (await locateById(entry, entry.entryId)) ??
        (await locateInListing(entry, await listEntriesAround(calendar, calendars, entry.content)));
      return locatedEntry ?? (searchRange === 'wide' ? locateInListing(entry, await listWideRange()) : null);
    },
    findCalendar,
  };
}
