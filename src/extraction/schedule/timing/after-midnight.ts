import { deriveSpan, getDayHeadingKey } from './day-spans';
import { getStartClock } from '../../annotation/field-spans';
import type { ScheduleEntry } from '../schedule-entry';

const LAST_NIGHT_HOUR = 3;

/** Marks "12:30 AM" as night where it follows an evening session of its day, so that it resolves to the next day. */
export function markAfterMidnight(entries: readonly ScheduleEntry[]): ScheduleEntry[] {
  let eveningEntry: ScheduleEntry | undefined;
  return entries.map((entry) => {
    const span = entry.timeSpans[0];
    const clock = getStartClock(span);
    if (!span || !clock || entry.daySpans.length === 0) return entry;
    if (clock.meridiem === 'pm' || clock.hour > 12) eveningEntry = entry;
    const isMorning = clock.meridiem ? clock.meridiem === 'am' : clock.hasLeadingZero;
    if (!eveningEntry || !isMorning || clock.hour % 12 > LAST_NIGHT_HOUR) return entry;
    if (getDayHeadingKey(entry) !== getDayHeadingKey(eveningEntry)) return entry;
    return { ...entry, timeSpans: [...entry.timeSpans, deriveSpan(span, 'dayPart', 'night')] };
  });
}
