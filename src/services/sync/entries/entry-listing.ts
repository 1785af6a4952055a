import { addDays, getDatePart } from '../../../domain/event-timing';
import type { Calendar, CalendarEntry, DeviceCalendar } from '../../../ports/calendar';

/** Lists the occurrences in visible `calendars` on the dates from `start` to `end`, whatever the device's zone. */
export async function listEntriesOnDates(
  calendar: Calendar,
  calendars: DeviceCalendar[],
  { start, end }: { start: string; end: string },
): Promise<CalendarEntry[]> {
  const calendarIds = calendars.filter(({ isVisible }) => isVisible).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const rangeStart = new Date(addDays(getDatePart(start), -1));
  const rangeEnd = new Date(addDays(getDatePart(end), 2));
  return calendar.listEvents(calendarIds, rangeStart.toISOString(), rangeEnd.toISOString());
}
