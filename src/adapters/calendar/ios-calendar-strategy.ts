import { WHOLE_SERIES, type CalendarLibrary, type CalendarStrategy } from './calendar-library';
import { addDays, convertToInstant } from '../../domain/event-timing';
import { MILLISECONDS_PER_SECOND } from '../../domain/time';
import type { Clock } from '../../ports/system';

const MARKER_URL_PREFIX = 'photocalendar://event/';

export function createIosCalendarStrategy(library: CalendarLibrary, clock: Clock): CalendarStrategy {
  return {
    supportsDayRules: true,
    reusesEntryIds: false,
    getAllDayTimeZone: clock.getTimeZone,
    // The library reports a localized abbreviation.
    readTimeZone: () => null,
    readMarkedNotes: ({ notes, url }) => ({
      notes: notes ?? '',
      marker: url?.startsWith(MARKER_URL_PREFIX) ? url.slice(MARKER_URL_PREFIX.length) : null,
    }),
    buildMarkedNotes: ({ notes, marker }) => (marker === null ? { notes } : { notes, url: MARKER_URL_PREFIX + marker }),
    buildAllDayBounds(firstDate, lastDate) {
      const exclusiveEnd = convertToInstant(`${addDays(lastDate, 1)}T00:00`, clock.getTimeZone());
      return {
        startDate: new Date(convertToInstant(`${firstDate}T00:00`, clock.getTimeZone())),
        endDate: new Date(Date.parse(exclusiveEnd) - MILLISECONDS_PER_SECOND),
      };
    },
    // The library rejects when no calendar is the default.
    findDefaultCalendarId: async () => (await library.getDefaultCalendarAsync().catch(() => null))?.id,
    async createLocalCalendar(title, color) {
      const sources = await library.getSourcesAsync();
      // With an iCloud account, the local source can be absent.
      const source = sources.find(({ type }) => type === 'local') ?? sources.find(({ type }) => type === 'caldav');
      return library.createCalendarAsync({ title, color, entityType: library.EntityTypes.EVENT, sourceId: source?.id });
    },
    listOccurrences: library.getEventsAsync,
    resolveEndDate: ({ endDate }) => Promise.resolve(endDate),
    async updateEvent(storedEvent, details) {
      await library.updateEventAsync(storedEvent.id, details, WHOLE_SERIES);
      // The library assigns the dates before `isAllDay`, so the first write interprets them under the old value.
      if (storedEvent.allDay !== details.allDay) await library.updateEventAsync(storedEvent.id, details, WHOLE_SERIES);
    },
  };
}
