import { addDays, getDatePart } from '../../../domain/event-timing';
import type { EventTiming } from '../../../domain/time';
import type { Calendar, CalendarEntry, DeviceCalendar } from '../../../ports/calendar';

/** Both bounds are a `LocalDate` or an `Instant`. */
type DateRange = Pick<EventTiming, 'start' | 'end'>;

/** Returns disjoint ranges `[start, end)` of UTC dates that cover `ranges` in every time zone. */
function mergePaddedRanges(ranges: DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const range of [...ranges].sort((left, right) => Date.parse(left.start) - Date.parse(right.start))) {
    const start = addDays(getDatePart(range.start), -1);
    const end = addDays(getDatePart(range.end), 2);
    const previousRange = mergedRanges.at(-1);
    if (previousRange === undefined || previousRange.end < start) mergedRanges.push({ start, end });
    else if (previousRange.end < end) previousRange.end = end;
  }
  return mergedRanges;
}

/** Lists at least the occurrences in visible `calendars` on the dates of `ranges`. Adjacent ranges share one call. */
export async function listEntriesOnDates(
  calendar: Calendar,
  calendars: DeviceCalendar[],
  ranges: DateRange[],
): Promise<CalendarEntry[]> {
  const calendarIds = calendars.filter(({ isVisible }) => isVisible).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const listings: CalendarEntry[][] = [];
  for (const { start, end } of mergePaddedRanges(ranges))
    listings.push(await calendar.listEvents(calendarIds, new Date(start).toISOString(), new Date(end).toISOString()));
  return listings.flat();
}
