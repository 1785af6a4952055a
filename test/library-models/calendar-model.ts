import type { Calendar as NativeCalendar, RecurrenceRule } from 'expo-calendar/legacy';
import { DateTime } from 'luxon';
import { RRule, Weekday } from 'rrule';

import { createPermissionResponse } from './native-responses';
import type { CalendarLibrary } from '../../src/adapters/calendar/calendar-library';
import { createFakePermissionGate, type PermissionGateState } from '../fakes/fake-permission-gate';

export interface CalendarModelState<StoredEvent> extends PermissionGateState {
  calendars: NativeCalendar[];
  events: StoredEvent[];
}

/** A model of expo-calendar's legacy API, its native module and the system's calendar store. */
export interface CalendarModel<StoredEvent> {
  library: CalendarLibrary;
  state: CalendarModelState<StoredEvent>;
}

type SharedMembers = Pick<
  CalendarLibrary,
  | 'AlarmMethod'
  | 'Availability'
  | 'CalendarAccessLevel'
  | 'EntityTypes'
  | 'getCalendarPermissionsAsync'
  | 'requestCalendarPermissionsAsync'
>;

const FREQUENCIES = { daily: RRule.DAILY, weekly: RRule.WEEKLY, monthly: RRule.MONTHLY, yearly: RRule.YEARLY };

export function createNativeCalendar(overrides: Partial<NativeCalendar> = {}): NativeCalendar {
  return {
    id: 'personal',
    title: 'Personal',
    color: '#1A73E8',
    source: { name: 'On this phone', type: 'local' },
    allowsModifications: true,
    allowedAvailabilities: [],
    ...overrides,
  };
}

export function createSharedMembers(state: PermissionGateState): SharedMembers {
  const permissionGate = createFakePermissionGate(state);
  return {
    AlarmMethod: { ALERT: 'alert', DEFAULT: 'default', EMAIL: 'email', SMS: 'sms' },
    Availability: { BUSY: 'busy', FREE: 'free', NOT_SUPPORTED: 'notSupported' },
    CalendarAccessLevel: { OWNER: 'owner' },
    EntityTypes: { EVENT: 'event' },
    getCalendarPermissionsAsync: async () => createPermissionResponse(await permissionGate.getPermission()),
    requestCalendarPermissionsAsync: async () => createPermissionResponse(await permissionGate.requestPermission()),
  } as SharedMembers;
}

/** Both native modules parse one date format, which requires milliseconds. */
export function parseNativeDate(date: string | Date): number {
  const text = typeof date === 'string' ? date : date.toISOString();
  if (!/T\d\d:\d\d:\d\d\.\d{3}Z$/.test(text)) throw new Error(`Date '${text}' could not be parsed`);
  return Date.parse(text);
}

/** Returns the start timestamps, up to `rangeEnd`, of a series that repeats in the wall-clock time of `timeZone`. */
export function expandNativeRule(rule: RecurrenceRule, start: number, timeZone: string, rangeEnd: number): number[] {
  const convertToWallClock = (timestamp: number): Date =>
    DateTime.fromMillis(timestamp, { zone: timeZone }).setZone('utc', { keepLocalTime: true }).toJSDate();
  const dtstart = convertToWallClock(start);
  const lastStart = rule.endDate ? Math.min(parseNativeDate(rule.endDate), rangeEnd) : rangeEnd;
  return new RRule({
    dtstart,
    freq: FREQUENCIES[rule.frequency],
    interval: rule.interval ?? 1,
    count: rule.endDate ? null : (rule.occurrence ?? null),
    bymonthday: rule.daysOfTheMonth ?? null,
    byweekday:
      rule.daysOfTheWeek?.map(
        ({ dayOfTheWeek, weekNumber }) => new Weekday((dayOfTheWeek + 5) % 7, weekNumber || undefined),
      ) ?? null,
  })
    .between(dtstart, convertToWallClock(lastStart), true)
    .map((date) => DateTime.fromJSDate(date, { zone: 'utc' }).setZone(timeZone, { keepLocalTime: true }).toMillis());
}
