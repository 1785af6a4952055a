import { DateTime } from 'luxon';

import type { EventTiming, Instant, LocalDateTime, LocalTiming } from './time';

const LOCAL_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** A `localDateTime` inside a daylight-saving gap moves forward by the length of the gap. */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  return DateTime.fromISO(localDateTime, { zone: timeZone }).toJSDate().toISOString();
}

export function convertToLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return DateTime.fromISO(instant, { zone: timeZone })
    .setZone('utc', { keepLocalTime: true })
    .toJSDate()
    .toISOString()
    .slice(0, LOCAL_DATE_TIME_LENGTH);
}

export function convertToEventTiming({ allDay, start, end }: LocalTiming, timeZone: string): EventTiming {
  if (allDay) return { allDay, start, end };
  return { allDay, start: convertToInstant(start, timeZone), end: convertToInstant(end, timeZone) };
}

export function convertToLocalTiming({ allDay, start, end }: EventTiming, timeZone: string): LocalTiming {
  if (allDay) return { allDay, start, end };
  return { allDay, start: convertToLocalDateTime(start, timeZone), end: convertToLocalDateTime(end, timeZone) };
}
