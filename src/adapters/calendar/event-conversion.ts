import type { Alarm } from 'expo-calendar/legacy';

import type { BoundedEventDetails, CalendarLibrary, CalendarStrategy, NativeEvent } from './calendar-library';
import { convertFromNativeRule, convertToNativeRule } from './recurrence-conversion';
import { convertToLocalDate } from '../../domain/event-timing';
import type { EventTiming } from '../../domain/time';
import type { CalendarEntry, CalendarEntryContent } from '../../ports/calendar';
import type { Clock } from '../../ports/system';

interface ConversionContext {
  library: CalendarLibrary;
  strategy: CalendarStrategy;
  clock: Clock;
}

/** Excludes the alarms that `alarmMinutes` cannot represent: absolute, location-based, email and SMS. */
function isRelativeAlert({ absoluteDate, structuredLocation, method }: Alarm, library: CalendarLibrary): boolean {
  const isMessage = method === library.AlarmMethod.EMAIL || method === library.AlarmMethod.SMS;
  return !absoluteDate && !structuredLocation && !isMessage;
}

function readTiming({ allDay, startDate, endDate }: NativeEvent, timeZone: string): EventTiming {
  const start = new Date(startDate);
  const end = new Date(endDate);
  if (!allDay) return { allDay, start: start.toISOString(), end: end.toISOString() };
  return {
    allDay,
    start: convertToLocalDate(start.toISOString(), timeZone),
    // Accepts both an exclusive midnight and the last second of the last day.
    end: convertToLocalDate(new Date(Math.max(start.getTime(), end.getTime() - 1)).toISOString(), timeZone),
  };
}

export function convertToEntry(event: NativeEvent, { library, strategy, clock }: ConversionContext): CalendarEntry {
  const timeZone = event.allDay ? null : strategy.readTimeZone(event);
  const effectiveTimeZone = event.allDay ? strategy.getAllDayTimeZone() : (timeZone ?? clock.getTimeZone());
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    ...strategy.readMarkedNotes(event),
    ...readTiming(event, effectiveTimeZone),
    timeZone,
    recurrence: event.recurrenceRule ? convertFromNativeRule(event.recurrenceRule, effectiveTimeZone) : null,
    alarmMinutes: (event.alarms ?? [])
      .filter((alarm) => isRelativeAlert(alarm, library))
      // Subtraction, unlike negation, never yields -0.
      .map(({ relativeOffset = 0 }) => 0 - Math.round(relativeOffset)),
  };
}

/**
 * Returns every field, because an update resets omitted fields on iOS and replaces all alarms on both platforms.
 * Values that `content` cannot represent are kept from `storedEvent`.
 */
export function convertToEventDetails(
  content: CalendarEntryContent,
  storedEvent: NativeEvent | null,
  { library, strategy, clock }: ConversionContext,
): BoundedEventDetails {
  const { title, location, allDay, start, end, recurrence } = content;
  const timeZone = allDay ? strategy.getAllDayTimeZone() : (content.timeZone ?? clock.getTimeZone());
  return {
    title,
    location,
    allDay,
    ...strategy.buildMarkedNotes(content),
    ...(allDay
      ? strategy.buildAllDayBounds(start, end)
      : { startDate: new Date(start), endDate: new Date(end), timeZone, endTimeZone: timeZone }),
    availability: storedEvent?.availability ?? (allDay ? library.Availability.FREE : library.Availability.BUSY),
    alarms: [
      // Android's provider fires only reminders with the method ALERT, which is not the library's default.
      ...content.alarmMinutes.map((minutes) => ({ relativeOffset: -minutes, method: library.AlarmMethod.ALERT })),
      ...(storedEvent?.alarms ?? []).filter((alarm) => !isRelativeAlert(alarm, library)),
    ],
    recurrenceRule: recurrence && convertToNativeRule(recurrence, timeZone),
  };
}
