import {
  addDays,
  addMilliseconds,
  convertToInstant,
  convertToLocalDate,
  convertToLocalTiming,
  getDatePart,
  getDurationMilliseconds,
  getStartDate,
  moveTimingToDate,
} from '../event-timing';
import {
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  type EventTiming,
  type LocalDate,
  type LocalTime,
} from '../time';

export type TimingBound = 'start' | 'end';

interface LocalBound {
  date: LocalDate;
  time: LocalTime;
}

const DEFAULT_START_TIME: LocalTime = '09:00';

/** Returns the wall-clock value of `bound`. An all-day bound has the default start time. */
export function getLocalBound(timing: EventTiming, bound: TimingBound, timeZone: string): LocalBound {
  const [date = '', time = DEFAULT_START_TIME] = convertToLocalTiming(timing, timeZone)[bound].split('T');
  return { date, time };
}

/**
 * Returns `timing` with the date or time of `bound` replaced. A new start keeps the duration, unless the duration is
 * negative: the end then stays, so that an earlier start corrects the error.
 */
export function changeBound(
  timing: EventTiming,
  bound: TimingBound,
  changes: Partial<LocalBound>,
  timeZone: string,
): EventTiming {
  const { allDay, start, end } = timing;
  const { date, time } = { ...getLocalBound(timing, bound, timeZone), ...changes };
  const value = allDay ? date : convertToInstant(`${date}T${time}`, timeZone);
  if (bound === 'end') return { allDay, start, end: value };
  if (end < start) return { allDay, start: value, end };
  const movedEnd = addMilliseconds(value, getDurationMilliseconds(timing));
  return { allDay, start: value, end: allDay ? getDatePart(movedEnd) : movedEnd };
}

/** A timed event shorter than 24 hours becomes one day even when it crosses midnight. An end at 00:00 is exclusive. */
export function convertToAllDayTiming(timing: EventTiming, timeZone: string): EventTiming {
  const start = getStartDate(timing, timeZone);
  if (getDurationMilliseconds(timing) < MILLISECONDS_PER_DAY) return { allDay: true, start, end: start };
  return { allDay: true, start, end: convertToLocalDate(addMilliseconds(timing.end, -1), timeZone) };
}

/** An all-day event starts at the default time on its first day and ends `durationMinutes` later on its last day. */
export function convertToTimedTiming(
  { start, end }: EventTiming,
  durationMinutes: number,
  timeZone: string,
): EventTiming {
  const lastDayStart = convertToInstant(`${end}T${DEFAULT_START_TIME}`, timeZone);
  return {
    allDay: false,
    start: convertToInstant(`${start}T${DEFAULT_START_TIME}`, timeZone),
    end: addMilliseconds(lastDayStart, durationMinutes * MILLISECONDS_PER_MINUTE),
  };
}

/**
 * Returns `previousTiming` moved to the first day of `allDayTiming`, which reverses `convertToAllDayTiming`.
 * Returns `null` when the number of days has changed since that conversion.
 */
export function restoreTimedTiming(
  allDayTiming: EventTiming,
  previousTiming: EventTiming,
  timeZone: string,
): EventTiming | null {
  const previousDuration = getDurationMilliseconds(convertToAllDayTiming(previousTiming, timeZone));
  if (previousDuration !== getDurationMilliseconds(allDayTiming)) return null;
  return moveTimingToDate(previousTiming, allDayTiming.start, timeZone);
}

/** Returns the overnight reading of an end time that precedes the start time on the same day, else `null`. */
export function getOvernightTiming(timing: EventTiming, timeZone: string): EventTiming | null {
  if (timing.end >= timing.start) return null;
  const endDate = getLocalBound(timing, 'end', timeZone).date;
  if (endDate !== getStartDate(timing, timeZone)) return null;
  return changeBound(timing, 'end', { date: addDays(endDate, 1) }, timeZone);
}
