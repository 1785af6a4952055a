import { formatEpochMinute, getDateParts, getWeekday, MINUTES_PER_DAY, parseEpochMinute } from './calendar-math';
import { convertToInstant, convertToLocalDateTime } from '../../domain/event-timing';

const MILLISECONDS_PER_MINUTE = 60_000;
/** Daylight-saving transitions fall in the first hours of a Friday, Saturday or Sunday in these months. */
const TRANSITION_MONTHS = [3, 4, 9, 10, 11];
const TRANSITION_WINDOW_MINUTES = 240;

/** Returns `false` when no zone changes its offset in the interval, which spares most events a slow zone lookup. */
function mayContainTransition(startMinute: number, endMinute: number): boolean {
  const firstDay = Math.ceil((startMinute - TRANSITION_WINDOW_MINUTES) / MINUTES_PER_DAY);
  for (let epochDay = firstDay; epochDay * MINUTES_PER_DAY <= endMinute; epochDay++) {
    if (getWeekday(epochDay) >= 5 && TRANSITION_MONTHS.includes(getDateParts(epochDay).month)) return true;
  }
  return false;
}

export function convertTimeZone(epochMinute: number, sourceZone: string, targetZone: string): number {
  return parseEpochMinute(
    convertToLocalDateTime(convertToInstant(formatEpochMinute(epochMinute), sourceZone), targetZone),
  );
}

/** Returns `epochMinute`, moved forward by the length of the daylight-saving gap if it lies in one. */
export function skipDaylightSavingGap(epochMinute: number, timeZone: string): number {
  return mayContainTransition(epochMinute, epochMinute)
    ? convertTimeZone(epochMinute, timeZone, timeZone)
    : epochMinute;
}

/** Returns the wall-clock time after `minuteCount` minutes have elapsed. */
export function addElapsedMinutes(epochMinute: number, minuteCount: number, timeZone: string): number {
  if (!mayContainTransition(epochMinute, epochMinute + minuteCount)) return epochMinute + minuteCount;
  const startTime = Date.parse(convertToInstant(formatEpochMinute(epochMinute), timeZone));
  const endInstant = new Date(startTime + minuteCount * MILLISECONDS_PER_MINUTE).toISOString();
  return parseEpochMinute(convertToLocalDateTime(endInstant, timeZone));
}
