import { Mutex } from 'async-mutex';

import { createAndroidCalendarStrategy } from './android-calendar-strategy';
import { WHOLE_SERIES, type CalendarLibrary, type NativeEvent } from './calendar-library';
import { convertToEntry, convertToEventDetails } from './event-conversion';
import { createIosCalendarStrategy } from './ios-calendar-strategy';
import { convertToLocalDate } from '../../domain/event-timing';
import { getString } from '../../i18n/get-string';
import type { Calendar } from '../../ports/calendar';
import type { Clock, PhonePlatform } from '../../ports/system';
import { getErrorCode } from '../error-code';

const NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
const DEFAULT_CALENDAR_COLOR = '#0B6B5D';

export function createCalendarAdapter(library: CalendarLibrary, platform: PhonePlatform, clock: Clock): Calendar {
  const strategy =
    platform === 'ios' ? createIosCalendarStrategy(library, clock) : createAndroidCalendarStrategy(library);
  const context = { library, strategy, clock };
  const mutex = new Mutex();

  /** The Android module shares one SimpleDateFormat between threads, so concurrent calls can corrupt dates. */
  function serializeCalls<Arguments extends unknown[], Result>(
    operation: (...parameters: Arguments) => Promise<Result>,
  ): (...parameters: Arguments) => Promise<Result> {
    return (...parameters) => mutex.runExclusive(() => operation(...parameters));
  }

  async function findStoredEvent(entryId: string): Promise<NativeEvent | null> {
    try {
      return await library.getEventAsync(entryId);
    } catch (error) {
      if (NOT_FOUND_CODES.includes(getErrorCode(error))) return null;
      throw error;
    }
  }

  return {
    supportsDayRules: strategy.supportsDayRules,
    reusesEntryIds: strategy.reusesEntryIds,
    getPermission: async () => (await library.getCalendarPermissionsAsync()).status,
    requestPermission: async () => (await library.requestCalendarPermissionsAsync()).status,
    async listCalendars() {
      // Without an entity type, iOS also requires access to Reminders.
      const calendars = await library.getCalendarsAsync(library.EntityTypes.EVENT);
      const defaultCalendarId = await strategy.findDefaultCalendarId(calendars);
      return calendars.map(({ id, title, color, source, allowsModifications, isVisible = true, isSynced = true }) => ({
        id,
        title: title || source.name,
        color: color || DEFAULT_CALENDAR_COLOR,
        accountName: source.name,
        isWritable: allowsModifications,
        // Android expands no occurrences for a calendar whose synchronization is off.
        isVisible: isVisible && isSynced,
        isDefault: id === defaultCalendarId,
      }));
    },
    createLocalCalendar: () =>
      strategy.createLocalCalendar(getString('device.localCalendarTitle'), DEFAULT_CALENDAR_COLOR),
    createEvent: serializeCalls((calendarId, content) =>
      library.createEventAsync(calendarId, convertToEventDetails(content, null, context)),
    ),
    getEvent: serializeCalls(async (entryId) => {
      const storedEvent = await findStoredEvent(entryId);
      if (storedEvent === null) return null;
      return convertToEntry({ ...storedEvent, endDate: await strategy.resolveEndDate(storedEvent) }, context);
    }),
    // Android resolves an update of a missing event, and reports a missing event as a failed delete. Both read first.
    updateEvent: serializeCalls(async (entryId, content) => {
      const storedEvent = await findStoredEvent(entryId);
      if (storedEvent === null) return 'not-found';
      await strategy.updateEvent(storedEvent, convertToEventDetails(content, storedEvent, context));
      return 'updated';
    }),
    deleteEvent: serializeCalls(async (entryId) => {
      if ((await findStoredEvent(entryId)) !== null) await library.deleteEventAsync(entryId, WHOLE_SERIES);
    }),
    listEvents: serializeCalls(async (calendarIds, rangeStart, rangeEnd) => {
      if (calendarIds.length === 0) return [];
      const events = await strategy.listOccurrences(calendarIds, new Date(rangeStart), new Date(rangeEnd));
      const firstDate = convertToLocalDate(rangeStart, clock.getTimeZone());
      const lastDate = convertToLocalDate(rangeEnd, clock.getTimeZone());
      // When none of `calendarIds` exists, iOS searches every calendar.
      return events
        .filter(({ calendarId }) => calendarIds.includes(calendarId))
        .map((event) => convertToEntry(event, context))
        .filter(({ allDay, start, end }) =>
          allDay ? start <= lastDate && end >= firstDate : start <= rangeEnd && end >= rangeStart,
        );
    }),
  };
}
