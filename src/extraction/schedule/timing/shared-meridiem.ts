import { getDayHeadingKey } from './day-spans';
import { hasTimeList } from './showings';
import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import type { ClockTime, Meridiem } from '../../grammar/values';
import { isStartSpan } from '../cells/cell';
import { groupBy } from '../collections';
import type { LayoutName, ScheduleEntry } from '../schedule-entry';

interface EntryStart {
  entry: ScheduleEntry;
  hour: number;
}

/** On a daytime schedule, the hours between these two can lie on either side of noon. */
const LAST_AFTERNOON_HOUR = 4;
const FIRST_MORNING_HOUR = 8;
const MIN_DESCENT_COUNT = 3;

function findStartClock({ timeSpans }: ScheduleEntry): ClockTime | undefined {
  for (const span of timeSpans) if (isStartSpan(span)) return getStartClock(span);
  return undefined;
}

function has24HourClock(span: Span): boolean {
  const hour = Math.max(getStartClock(span)?.hour ?? 0, span.kind === 'timeRange' ? (span.value.end?.hour ?? 0) : 0);
  return hour > 12 && hour < 24;
}

/** Returns the index of the first of a day's starts from noon on, if its hours drop or reach 12 after a morning. */
function findNoonIndex(starts: readonly EntryStart[]): number {
  return starts.findIndex(({ hour }, index) => {
    const previousHour = index > 0 ? (starts[index - 1]?.hour ?? 0) : 0;
    return previousHour > LAST_AFTERNOON_HOUR && previousHour < 12 && hour % 12 < previousHour;
  });
}

/** A festival prints its headliner, and so its latest hour, first. */
function sortChronologically(starts: EntryStart[]): EntryStart[] {
  let trend = 0;
  let previousHour = starts[0]?.hour ?? 0;
  for (const { hour } of starts) {
    trend += Math.sign(hour - previousHour);
    previousHour = hour;
  }
  return trend <= -MIN_DESCENT_COUNT ? starts.reverse() : starts;
}

/** Ten o'clock is a morning in a grid, but as often a late show in a list of dates. */
function isDaytimeHour(hour: number, layout: LayoutName): boolean {
  return hour % 12 <= LAST_AFTERNOON_HOUR || hour >= (layout === 'list' ? 11 : 10);
}

/**
 * Returns the meridiem that neighboring rows imply for the start of an entry. A page with an hour above 12 uses the
 * 24-hour clock. On other pages, a day whose hours drop ("11:15", "01:00") has passed noon, whatever the leading zero.
 */
export function inferMeridiems(entries: readonly ScheduleEntry[], layout: LayoutName): Map<ScheduleEntry, Meridiem> {
  const meridiems = new Map<ScheduleEntry, Meridiem>();
  const starts: EntryStart[] = [];
  for (const entry of entries) {
    const clock = findStartClock(entry);
    if (clock?.meridiem === null) starts.push({ entry, hour: clock.hour });
  }
  if (starts.length === 0) return meridiems;
  if (entries.some((entry) => entry.timeSpans.some(has24HourClock))) {
    for (const { entry, hour } of starts) meridiems.set(entry, hour < 12 ? 'am' : 'pm');
    return meridiems;
  }
  // Each list of showtimes runs through the day on its own.
  const groups = groupBy(starts, ({ entry }) => (hasTimeList(entry.anchor) ? entry : getDayHeadingKey(entry)));
  const days = [...groups.values()].map(sortChronologically);
  if (
    !starts.some(({ hour }) => isDaytimeHour(hour, layout)) &&
    !days.some((dayStarts) => findNoonIndex(dayStarts) > 0)
  )
    return meridiems;
  for (const dayStarts of days) {
    const noonIndex = findNoonIndex(dayStarts);
    let isAfternoon = false;
    dayStarts.forEach(({ entry, hour }, index) => {
      isAfternoon ||= index === noonIndex || hour % 12 <= LAST_AFTERNOON_HOUR;
      if (isAfternoon) meridiems.set(entry, 'pm');
      else if (index < noonIndex || hour >= FIRST_MORNING_HOUR + (dayStarts.length === 1 ? 1 : 0))
        meridiems.set(entry, 'am');
    });
  }
  return meridiems;
}
