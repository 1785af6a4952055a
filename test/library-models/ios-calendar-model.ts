import type { Event, RecurrenceRule } from 'expo-calendar/legacy';
import { DateTime, IANAZone } from 'luxon';

import {
  createNativeCalendar,
  createSharedMembers,
  expandNativeRule,
  parseNativeDate,
  type CalendarModel,
  type CalendarModelState,
} from './calendar-model';
import { createCodedError, serializeValue } from './native-responses';
import type { EventDetails } from '../../src/adapters/calendar/calendar-library';
import type { EventTiming } from '../../src/domain/time';
import type { Clock } from '../../src/ports/system';
import { createPermissionGateState } from '../fakes/fake-permission-gate';

/** An EKEvent. An all-day event is floating: it keeps its dates when the device changes zone. */
interface EventKitEvent extends EventTiming, Pick<EventDetails, 'alarms' | 'availability' | 'url'> {
  id: string;
  calendarId: string;
  title: string;
  location: string;
  notes: string;
  timeZone: string | null;
  rule?: RecurrenceRule;
}

const MAX_SEARCH_MILLISECONDS = 4 * 365 * 86_400_000;

/** Follows CalendarModule.swift and Conversions.swift. */
export function createIosCalendarModel(clock: Clock): CalendarModel<EventKitEvent> {
  const state: CalendarModelState<EventKitEvent> = {
    ...createPermissionGateState(),
    calendars: [createNativeCalendar()],
    events: [],
  };
  const sharedMembers = createSharedMembers(state);
  let issuedIdCount = 0;

  function assertPermission(): void {
    if (state.permission !== 'granted') throw createCodedError('ERR_MISSING_PERMISSIONS');
  }

  function getStoredEvent(eventId: string): EventKitEvent {
    assertPermission();
    const event = state.events.find(({ id }) => id === eventId);
    if (!event) throw createCodedError('ERR_EVENT_NOT_FOUND');
    return event;
  }

  function getBounds({ allDay, start, end }: EventTiming): [start: number, end: number] {
    if (!allDay) return [Date.parse(start), Date.parse(end)];
    const zone = clock.getTimeZone();
    return [DateTime.fromISO(start, { zone }).toMillis(), DateTime.fromISO(`${end}T23:59:59`, { zone }).toMillis()];
  }

  /** Resets omitted fields. Dates are assigned before `isAllDay`, so a former all-day event truncates them. */
  function applyDetails(event: EventKitEvent, details: EventDetails): void {
    if (!state.calendars.some(({ id, allowsModifications }) => id === event.calendarId && allowsModifications)) {
      throw createCodedError('ERR_CALENDAR_ID_NOT_FOUND', `Calendar ${event.calendarId} is missing or read-only`);
    }
    const zone = details.timeZone ?? event.timeZone ?? clock.getTimeZone();
    if (!IANAZone.create(zone).isValid) throw createCodedError('ERR_INVALID_TIME_ZONE');
    const { title = '', location, notes = '', allDay = false, alarms = [] } = serializeValue(details);
    const [storedStart, storedEnd] = getBounds(event);
    const formatBound = (date: string | Date): string => {
      const time = DateTime.fromMillis(parseNativeDate(date), { zone });
      if (allDay) return time.toFormat('yyyy-MM-dd');
      return (event.allDay ? time.startOf('day') : time).toJSDate().toISOString();
    };
    Object.assign(event, {
      title,
      location: location ?? '',
      notes,
      allDay,
      alarms,
      availability: details.availability ?? sharedMembers.Availability.NOT_SUPPORTED,
      url: details.url ?? event.url,
      rule: details.recurrenceRule ? serializeValue(details.recurrenceRule) : event.rule,
      start: formatBound(details.startDate ?? new Date(storedStart)),
      end: formatBound(details.endDate ?? new Date(storedEnd)),
      timeZone: allDay ? null : zone,
    });
  }

  /** Omits empty values, abbreviates the zone, and reports the count 0 for a rule with an end date. */
  function serializeEvent(event: EventKitEvent, [start, end]: [number, number]): Event {
    const { id, calendarId, title, allDay, availability, url, rule, timeZone } = event;
    return serializeValue({
      ...{ id, calendarId, title, allDay, availability, url },
      location: event.location || undefined,
      notes: event.notes || undefined,
      alarms: event.alarms?.length ? event.alarms.map((alarm) => ({ ...alarm, method: undefined })) : undefined,
      recurrenceRule: rule?.endDate ? { ...rule, occurrence: 0 } : rule,
      startDate: new Date(start),
      endDate: new Date(end),
      timeZone: timeZone && `GMT${IANAZone.create(timeZone).formatOffset(start, 'narrow')}`,
    }) as Event;
  }

  function listOccurrenceBounds(event: EventKitEvent, rangeEnd: number): [number, number][] {
    const [start, end] = getBounds(event);
    if (!event.rule) return [[start, end]];
    const zone = event.timeZone ?? clock.getTimeZone();
    const days = (Date.parse(event.end) - Date.parse(event.start)) / 86_400_000 + 1;
    return expandNativeRule(event.rule, start, zone, rangeEnd).map((occurrenceStart) => [
      occurrenceStart,
      event.allDay
        ? DateTime.fromMillis(occurrenceStart, { zone }).plus({ days, seconds: -1 }).toMillis()
        : occurrenceStart + end - start,
    ]);
  }

  function assertWholeSeries(event: EventKitEvent | undefined, futureEvents = false): void {
    if (event?.rule && !futureEvents) throw new Error(`The call would change one occurrence of series ${event.id}`);
  }

  return {
    state,
    library: {
      ...sharedMembers,
      async getCalendarsAsync(entityType) {
        assertPermission();
        if (entityType !== 'event') throw createCodedError('ERR_MISSING_PERMISSIONS', 'REMINDERS is required');
        return serializeValue(state.calendars);
      },
      async getDefaultCalendarAsync() {
        assertPermission();
        const calendar = state.calendars.find(({ allowsModifications }) => allowsModifications);
        if (!calendar) throw createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
        return serializeValue(calendar);
      },
      getSourcesAsync: async () => [
        { id: 'birthdays-source', type: 'birthdays', name: 'Other' },
        { id: 'local-source', type: 'local', name: 'Default' },
      ],
      async createCalendarAsync({ title, color, entityType, sourceId } = {}) {
        assertPermission();
        if (entityType !== 'event') throw createCodedError('ERR_ENTITY_NOT_SUPPORTED');
        if (sourceId !== 'local-source') throw new Error(`Source ${sourceId} does not allow new calendars`);
        const id = `calendar-${++issuedIdCount}`;
        state.calendars.push(createNativeCalendar({ id, title, color }));
        return id;
      },
      async createEventAsync(calendarId, details = {}) {
        assertPermission();
        const event = { id: `event-${++issuedIdCount}`, calendarId, allDay: false, timeZone: null } as EventKitEvent;
        applyDetails(event, details);
        state.events.push(event);
        return event.id;
      },
      async getEventAsync(eventId) {
        const event = getStoredEvent(eventId);
        return serializeEvent(event, getBounds(event));
      },
      async updateEventAsync(eventId, details = {}, options = {}) {
        const event = getStoredEvent(eventId);
        assertWholeSeries(event, options.futureEvents);
        applyDetails(event, details);
        return eventId;
      },
      async deleteEventAsync(eventId, options = {}) {
        assertPermission();
        const event = state.events.find(({ id }) => id === eventId);
        assertWholeSeries(event, options.futureEvents);
        state.events = state.events.filter((candidate) => candidate !== event);
      },
      async getEventsAsync(calendarIds, startDate, endDate) {
        if (calendarIds.length === 0) throw new Error('calendarIds must not be empty');
        assertPermission();
        const hasKnownCalendar = state.calendars.some(({ id }) => calendarIds.includes(id));
        const rangeEnd = Math.min(endDate.getTime(), startDate.getTime() + MAX_SEARCH_MILLISECONDS);
        return state.events
          .filter(({ calendarId }) => !hasKnownCalendar || calendarIds.includes(calendarId))
          .flatMap((event) =>
            listOccurrenceBounds(event, rangeEnd)
              .filter(([start, end]) => start <= rangeEnd && end >= startDate.getTime())
              .map((bounds) => serializeEvent(event, bounds)),
          );
      },
    },
  };
}
