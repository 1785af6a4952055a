import { getDayHeadingKey } from './day-spans';
import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import type { ScheduleEntry } from '../schedule-entry';

const LAST_NIGHT_HOUR = 3;

/** Marks "12:30 AM" as night where it follows an evening session of its day, so that it resolves to the next day. */
export function markAfterMidnight(entries: readonly ScheduleEntry[]): ScheduleEntry[] {
  let eveningHeadingKey: number | undefined;
  return entries.map((entry) => {
    const span = entry.timeSpans[0];
    const clock = getStartClock(span);
    const headingKey = getDayHeadingKey(entry);
    if (!span || !clock || headingKey === undefined) return entry;
    if (clock.meridiem === 'pm' || clock.hour > 12) eveningHeadingKey = headingKey;
    const isMorning = clock.meridiem ? clock.meridiem === 'am' : clock.hasLeadingZero;
    if (!isMorning || clock.hour % 12 > LAST_NIGHT_HOUR || headingKey !== eveningHeadingKey) return entry;
    const nightSpan: Span = { ...span, kind: 'dayPart', value: 'night' };
    return { ...entry, timeSpans: [...entry.timeSpans, nightSpan] };
  });
}
