import type { Alarm, Event, RecurrenceRule } from 'expo-calendar/legacy';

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
import type { Clock } from '../../src/ports/system';
import { createPermissionGateState } from '../fakes/fake-permission-gate';

/** A row of the provider's Events table, with its reminders. Times are in milliseconds. */
export interface EventRow extends Pick<EventDetails, 'allDay' | 'availability' | 'location' | 'notes' | 'title'> {
  id: string;
  calendarId: string;
  originalId?: string;
  start: number;
  end: number | null;
  duration: number | null;
  timeZone: string;
  rule: RecurrenceRule | null;
  alarms: Alarm[];
}

interface AndroidCalendarModel extends CalendarModel<EventRow> {
  /** Rewrites every series with DURATION instead of DTEND, as an account's sync adapter does. */
  synchronizeAccount: () => void;
}

const MILLISECONDS_PER_DAY = 86_400_000;

function getDuration({ start, end, duration }: EventRow): number {
  return duration ?? (end ?? start) - start;
}

/** Follows CalendarProvider2: `validateEventData` and `fixAllDayTime`. */
function normalizeRow(row: EventRow): EventRow {
  if (row.end !== null && row.duration !== null) throw new Error('Cannot have both DTEND and DURATION in an event');
  if (!row.allDay) return row;
  const truncateToUtcMidnight = (timestamp: number): number => timestamp - (timestamp % MILLISECONDS_PER_DAY);
  return { ...row, start: truncateToUtcMidnight(row.start), end: row.end && truncateToUtcMidnight(row.end) };
}

function serializeRow({ start, end, duration: _duration, rule, ...columns }: EventRow): Event {
  return serializeValue({
    ...{ title: null, notes: null, location: null, originalId: null, allDay: false },
    ...columns,
    startDate: new Date(start),
    endDate: end === null ? '' : new Date(end),
    recurrenceRule: rule && { interval: null, occurrence: null, endDate: null, ...rule },
  }) as unknown as Event;
}

/** Follows CalendarModule.kt and EventRepository.kt. */
export function createAndroidCalendarModel(clock: Clock): AndroidCalendarModel {
  const state: CalendarModelState<EventRow> = {
    ...createPermissionGateState(),
    calendars: [createNativeCalendar({ isPrimary: true, isVisible: true, isSynced: true })],
    events: [],
  };
  const sharedMembers = createSharedMembers(state);

  function assertPermission(): void {
    if (state.permission !== 'granted') throw createCodedError('E_MISSING_PERMISSIONS');
  }

  function findRow(eventId: string): EventRow | undefined {
    assertPermission();
    return state.events.find(({ id }) => id === eventId);
  }

  /** Follows EventInputBase.kt: keeps omitted and null columns, except the zone and the reminders. */
  function applyDetails(storedRow: EventRow, details: EventDetails): EventRow {
    const { title, notes, location, allDay, availability, startDate, endDate, recurrenceRule } = details;
    const row: EventRow = {
      ...storedRow,
      ...serializeValue({ title, notes, location: location ?? undefined, allDay, availability }),
      timeZone: details.timeZone ?? clock.getTimeZone(),
      alarms: (details.alarms ?? []).map(({ relativeOffset, method = sharedMembers.AlarmMethod.DEFAULT }) => ({
        relativeOffset,
        method,
      })),
    };
    if (startDate) row.start = parseNativeDate(startDate);
    if (endDate) row.end = parseNativeDate(endDate);
    if (!recurrenceRule) return normalizeRow(row);
    const { frequency, interval, occurrence, endDate: ruleEndDate } = recurrenceRule;
    row.rule = serializeValue({ frequency, interval, occurrence, endDate: ruleEndDate });
    if (occurrence || ruleEndDate) return normalizeRow(row);
    if (!startDate || !endDate) throw new Error('NullPointerException: an unbounded rule requires both dates');
    const duration = parseNativeDate(endDate) - row.start;
    if (row.allDay) throw new Error(`NumberFormatException: For input string: "T${duration / 1000}"`);
    return normalizeRow({ ...row, end: null, duration });
  }

  async function rejectAsUnavailable(): Promise<never> {
    throw createCodedError('ERR_UNAVAILABLE');
  }

  return {
    state,
    synchronizeAccount() {
      state.events = state.events.map((row) => (row.rule ? { ...row, end: null, duration: getDuration(row) } : row));
    },
    library: {
      ...sharedMembers,
      getDefaultCalendarAsync: rejectAsUnavailable,
      getSourcesAsync: rejectAsUnavailable,
      async getCalendarsAsync() {
        assertPermission();
        return serializeValue(state.calendars);
      },
      async createCalendarAsync(details = {}) {
        assertPermission();
        const { name, title, color, ownerAccount, accessLevel, source } = details;
        if (![name, title, color, ownerAccount, accessLevel, source?.name, source?.isLocalAccount].every(Boolean)) {
          throw createCodedError('E_CALENDAR_NOT_SAVED');
        }
        const id = `calendar-${state.calendars.length + 1}`;
        state.calendars.push(createNativeCalendar({ isVisible: false, isSynced: false, ...details, id }));
        return id;
      },
      async createEventAsync(calendarId, details = {}) {
        assertPermission();
        if (!state.calendars.some(({ id }) => id === calendarId)) throw createCodedError('ERR_ILLEGAL_ARGUMENT');
        const id = String(state.events.reduce((maxId, row) => Math.max(maxId, Number(row.id)), 0) + 1);
        state.events.push(applyDetails({ id, calendarId, end: null, duration: null, rule: null } as EventRow, details));
        return id;
      },
      async getEventAsync(eventId) {
        const row = findRow(eventId);
        if (!row) throw createCodedError('E_EVENT_NOT_FOUND');
        return serializeRow(row);
      },
      async updateEventAsync(eventId, details = {}) {
        const row = findRow(eventId);
        if (row) Object.assign(row, applyDetails(row, details));
        return eventId;
      },
      async deleteEventAsync(eventId) {
        if (!findRow(eventId)) throw createCodedError('E_EVENT_NOT_DELETED');
        state.events = state.events.filter(({ id }) => id !== eventId);
      },
      async getEventsAsync(calendarIds, startDate, endDate) {
        if (calendarIds.length === 0) throw new Error('calendarIds must not be empty');
        assertPermission();
        const listedIds = state.calendars
          .filter(({ id, isVisible, isSynced }) => isVisible && isSynced && calendarIds.includes(id))
          .map(({ id }) => id);
        return state.events
          .filter(({ calendarId }) => listedIds.includes(calendarId))
          .flatMap((row) =>
            (row.rule ? expandNativeRule(row.rule, row.start, row.timeZone, endDate.getTime()) : [row.start])
              .map((start) => ({ ...row, start, end: start + getDuration(row) }))
              .filter(({ start, end }) => start >= startDate.getTime() && end <= endDate.getTime())
              .map(serializeRow),
          );
      },
    },
  };
}
