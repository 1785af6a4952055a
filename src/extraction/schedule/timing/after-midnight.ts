import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import type { ScheduleEntry } from '../schedule-entry';

const LAST_NIGHT_HOUR = 3;

/** Marks "12:30 AM" as night where it follows an evening session of its day, so that it resolves to the next day. */
export function markAfterMidnight(entries: readonly ScheduleEntry[]): ScheduleEntry[] {
  let eveningLineIndex: number | undefined;
  return entries.map((entry) => {
    const span = entry.timeSpans[0];
    const clock = getStartClock(span);
    const dayLineIndex = entry.daySpans[0]?.lineIndex;
    if (!span || !clock || dayLineIndex === undefined) return entry;
    if (clock.meridiem === 'pm' || clock.hour > 12) eveningLineIndex = dayLineIndex;
    const isAfterMidnight =
      (clock.meridiem === 'am' || clock.hasLeadingZero) && clock.hour % 12 <= LAST_NIGHT_HOUR && clock.hour <= 12;
    if (!isAfterMidnight || clock.meridiem === 'pm' || dayLineIndex !== eveningLineIndex) return entry;
    const nightSpan: Span = { ...span, kind: 'dayPart', value: 'night' };
    return { ...entry, timeSpans: [...entry.timeSpans, nightSpan] };
  });
}
