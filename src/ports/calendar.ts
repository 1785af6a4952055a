import type { PermissionGate } from './permission';
import type { Recurrence } from '../domain/recurrence';
import type { EventTiming, Instant } from '../domain/time';

export interface DeviceCalendar {
  id: string;
  title: string;
  color: string;
  accountName: string;
  isWritable: boolean;
  /** `listEvents` omits the entries of a hidden calendar. */
  isVisible: boolean;
  /** The system's default calendar for new events. */
  isDefault: boolean;
}

export interface CalendarEntryContent extends EventTiming {
  title: string;
  /** IANA zone of a timed entry. `null` in an entry that was read back, where the platform reports none. */
  timeZone: string | null;
  location: string;
  /** Excludes the marker on every platform. */
  notes: string;
  recurrence: Recurrence | null;
  /** Minutes before the start, or before local midnight for an all-day entry. Negative values follow it. */
  alarmMinutes: number[];
  /** Identifies an entry that this app created: ASCII letters, digits, `.` and `-`. Written atomically with it. */
  marker: string | null;
}

export interface CalendarEntry extends CalendarEntryContent {
  /** Not stable: Android reuses ids and iOS can change them. */
  id: string;
  calendarId: string;
}

/** Every function except the permission functions rejects without permission. */
export interface Calendar extends PermissionGate {
  /**
   * When `false`, an entry's rule can hold only `frequency`, `interval`, `until` and `count`. An all-day series
   * then needs `until` or `count`, and `updateEvent` can reject a change of its length in days.
   */
  supportsDayRules: boolean;
  /** When `true`, the id of a deleted entry can be assigned to another entry. */
  reusesEntryIds: boolean;
  listCalendars: () => Promise<DeviceCalendar[]>;
  /** Creates a calendar on the device, for a phone that has no writable one. Resolves to its id. */
  createLocalCalendar: () => Promise<string>;
  /** Resolves to the id of the new entry. */
  createEvent: (calendarId: string, content: CalendarEntryContent) => Promise<string>;
  /**
   * Resolves to `null` only for a missing entry; a failed read rejects. A series has its first occurrence's bounds,
   * except that on Android its `end` can equal its `start` while its calendar is hidden.
   */
  getEvent: (entryId: string) => Promise<CalendarEntry | null>;
  /** Replaces every field of an entry or series. `content.recurrence` must equal the stored rule. */
  updateEvent: (entryId: string, content: CalendarEntryContent) => Promise<'updated' | 'not-found'>;
  /** Deletes an entry or series. Resolves when `entryId` is already missing. */
  deleteEvent: (entryId: string) => Promise<void>;
  /**
   * Lists one item for each occurrence that overlaps or touches the range. Occurrences of a series share its id.
   * Android omits an occurrence that extends over a week beyond the range; iOS searches four years at most.
   */
  listEvents: (calendarIds: string[], rangeStart: Instant, rangeEnd: Instant) => Promise<CalendarEntry[]>;
}
