import { RRule } from 'rrule';

import { convertToInstant, convertToLocalDateTime } from '../../src/domain/event-timing';
import { formatRecurrenceRule } from '../../src/domain/recurrence';
import type { EventTiming, Instant } from '../../src/domain/time';
import type { CalendarEntryContent } from '../../src/ports/calendar';

const MILLISECONDS_PER_DAY = 86_400_000;

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Expands the rule in wall-clock time, which rrule represents as UTC, up to a day after `rangeEnd`. */
function expandEntry(entry: CalendarEntryContent, rangeEnd: Instant, deviceTimeZone: string): EventTiming[] {
  const { allDay, start, end, recurrence } = entry;
  if (recurrence === null) return [{ allDay, start, end }];
  const timeZone = entry.timeZone ?? deviceTimeZone;
  const duration = Date.parse(end) - Date.parse(start);
  const dtstart = new Date(allDay ? start : `${convertToLocalDateTime(start, timeZone)}Z`);
  const until = recurrence.until === null ? null : new Date(`${recurrence.until}T23:59:59Z`);
  return new RRule({ ...RRule.parseString(formatRecurrenceRule(recurrence)), dtstart, until })
    .between(dtstart, new Date(Date.parse(rangeEnd) + MILLISECONDS_PER_DAY), true)
    .map((date) => {
      if (allDay)
        return { allDay, start: formatUtcDate(date.getTime()), end: formatUtcDate(date.getTime() + duration) };
      const instant = convertToInstant(date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length), timeZone);
      return { allDay, start: instant, end: new Date(Date.parse(instant) + duration).toISOString() };
    });
}

/** Returns the occurrences of `entry` that overlap or touch the range. Independent of the app's own expansion. */
export function listEntryOccurrences(
  entry: CalendarEntryContent,
  rangeStart: Instant,
  rangeEnd: Instant,
  deviceTimeZone: string,
): EventTiming[] {
  return expandEntry(entry, rangeEnd, deviceTimeZone).filter(({ allDay, start, end }) =>
    allDay
      ? convertToInstant(`${start}T00:00`, deviceTimeZone) <= rangeEnd &&
        convertToInstant(`${end}T23:59`, deviceTimeZone) >= rangeStart
      : start <= rangeEnd && end >= rangeStart,
  );
}
