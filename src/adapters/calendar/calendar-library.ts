import type * as ExpoCalendar from 'expo-calendar/legacy';

import type { LocalDate } from '../../domain/time';
import type { CalendarEntryContent } from '../../ports/calendar';

/** The legacy API: on iOS, the class API returns one kind of event identifier and looks events up by another. */
export type CalendarLibrary = Pick<
  typeof ExpoCalendar,
  | 'AlarmMethod'
  | 'Availability'
  | 'CalendarAccessLevel'
  | 'EntityTypes'
  | 'createCalendarAsync'
  | 'createEventAsync'
  | 'deleteEventAsync'
  | 'getCalendarPermissionsAsync'
  | 'getCalendarsAsync'
  | 'getDefaultCalendarAsync'
  | 'getEventAsync'
  | 'getEventsAsync'
  | 'getSourcesAsync'
  | 'requestCalendarPermissionsAsync'
  | 'updateEventAsync'
>;

/** Adds the absent values that the native modules return and the library's own type omits. */
export interface NativeEvent extends Omit<ExpoCalendar.Event, 'alarms' | 'notes' | 'title'> {
  alarms?: ExpoCalendar.Alarm[] | null;
  notes?: string | null;
  title?: string | null;
}

export type EventDetails = Omit<Partial<ExpoCalendar.Event>, 'id' | 'organizer'>;

export type BoundedEventDetails = EventDetails & { startDate: Date; endDate: Date };

export type MarkedNotes = Pick<CalendarEntryContent, 'marker' | 'notes'>;

/** Everything in which EventKit and Android's calendar provider differ. */
export interface CalendarStrategy {
  supportsDayRules: boolean;
  reusesEntryIds: boolean;
  /** Returns the zone whose midnights bound an all-day event. */
  getAllDayTimeZone: () => string;
  /** Returns the IANA zone of a timed event, or `null` when the platform does not report it. */
  readTimeZone: (event: NativeEvent) => string | null;
  readMarkedNotes: (event: NativeEvent) => MarkedNotes;
  buildMarkedNotes: (markedNotes: MarkedNotes) => EventDetails;
  buildAllDayBounds: (firstDate: LocalDate, lastDate: LocalDate) => BoundedEventDetails;
  findDefaultCalendarId: (calendars: ExpoCalendar.Calendar[]) => Promise<string | undefined>;
  createLocalCalendar: (title: string, color: string) => Promise<string>;
  /** Returns at least the occurrences that overlap the range. */
  listOccurrences: (calendarIds: string[], rangeStart: Date, rangeEnd: Date) => Promise<NativeEvent[]>;
  /** Returns the end of an event, or of the first occurrence of a series, that `getEventAsync` returned. */
  resolveEndDate: (storedEvent: NativeEvent) => Promise<NativeEvent['endDate']>;
  updateEvent: (storedEvent: NativeEvent, details: BoundedEventDetails) => Promise<void>;
}

/** Without this option, iOS changes only the first occurrence of a series. */
export const WHOLE_SERIES = { futureEvents: true };
