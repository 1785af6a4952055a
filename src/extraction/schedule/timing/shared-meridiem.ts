import type { Span } from '../../grammar/span';
import type { ClockTime, Meridiem } from '../../grammar/values';
import type { ScheduleEntry } from '../schedule-entry';

const FIRST_MORNING_HOUR = 7;

function listClockTimes(span: Span): ClockTime[] {
  if (span.kind === 'time' || span.kind === 'endTime') return [span.value];
  if (span.kind !== 'timeRange') return [];
  return span.value.end ? [span.value.start, span.value.end] : [span.value.start];
}

function isMorningHour({ hour }: ClockTime): boolean {
  return hour >= FIRST_MORNING_HOUR && hour < 12;
}

/**
 * Returns the meridiem that neighboring rows imply for the start of each entry. A page with an hour above 12 uses the
 * 24-hour clock. On other pages, a day whose hours drop ("11:15", "01:00") has passed noon, whatever the leading zero.
 */
export function inferMeridiems(entries: readonly ScheduleEntry[]): (Meridiem | undefined)[] {
  const clockLists = entries.map((entry) => entry.timeSpans.flatMap(listClockTimes));
  const starts = clockLists.map((clocks) => clocks[0]);
  if (clockLists.some((clocks) => clocks.some(({ hour }) => hour > 12 && hour < 24))) {
    return starts.map((start) => (start && start.hour < 12 ? 'am' : 'pm'));
  }
  const isSameDay = (index: number): boolean =>
    entries[index]?.daySpans[0]?.lineIndex === entries[index - 1]?.daySpans[0]?.lineIndex;
  const crossesNoon = starts.some((start, index) => {
    const previous = starts[index - 1];
    return start && previous && isSameDay(index) && isMorningHour(previous) && !isMorningHour(start);
  });
  let isAfternoon = false;
  return starts.map((start, index) => {
    if (!start || !crossesNoon) return undefined;
    isAfternoon = !isMorningHour(start) || (isAfternoon && isSameDay(index) && start.hour < 10);
    const isAlone = !isSameDay(index) && !isSameDay(index + 1);
    if (isAfternoon) return 'pm';
    return isAlone && start.hour < 9 ? undefined : 'am';
  });
}
