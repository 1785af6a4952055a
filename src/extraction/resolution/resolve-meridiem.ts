import { MINUTES_PER_DAY } from './calendar-math';
import type { ResolutionOptions } from './reference';
import type { ClockTime, DayPart, Meridiem } from '../grammar/values';
import {
  findActivityDayPart,
  isDawnActivity,
  isDeadline,
  isOutdoorActivity,
  isSleepingActivity,
  isWakingActivity,
} from '../locales/en/lexicon/activity-words';

export const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

/** Hours at which events commonly start both before and after noon. */
const AMBIGUOUS_HOURS = { first: 6, last: 9 };
/** The earliest hour that defaults to AM. Printed events are more often in the evening. */
const FIRST_MORNING_HOUR = { outdoor: 7, spoken: 8, printed: 9 };
/** A range this long that starts between 5 and 11 is a daytime one: "7-3". */
const MIN_DAYTIME_RANGE_MINUTES = 300;

export interface MeridiemHints {
  dayPart: DayPart | undefined;
  options: ResolutionOptions;
  /** A morning reading before this minute of the day has passed. */
  earliestMinute: number;
}

export interface StartMinute {
  minute: number;
  isAmbiguous: boolean;
}

function applyMeridiem({ hour, minute }: ClockTime, meridiem: Meridiem): number {
  return (hour % 12) * 60 + minute + (meridiem === 'pm' ? MINUTES_PER_HALF_DAY : 0);
}

/** Returns the minute of the day, or `null` when `clock` has both a morning and an afternoon reading. */
function getStatedMinute(clock: ClockTime): number | null {
  if (clock.meridiem !== null) return applyMeridiem(clock, clock.meridiem);
  return clock.hour > 12 || clock.hour === 0 ? clock.hour * 60 + clock.minute : null;
}

/** Returns the positive distance from `startMinute` forward to `endMinute` on a cycle of `cycleLength` minutes. */
function getForwardDistance(startMinute: number, endMinute: number, cycleLength: number): number {
  return (endMinute - startMinute + 4 * MINUTES_PER_DAY) % cycleLength || cycleLength;
}

function applyDayPart(clock: ClockTime, dayPart: DayPart): number {
  if (dayPart === 'morning') return applyMeridiem(clock, clock.hour === 12 ? 'pm' : 'am');
  return applyMeridiem(
    clock,
    dayPart === 'midday' && clock.hour >= FIRST_MORNING_HOUR.spoken && clock.hour < 12 ? 'am' : 'pm',
  );
}

/** "Tonight at 1" and "Friday night at 12" are after midnight. */
function isAfterMidnight({ hour, meridiem }: ClockTime, dayPart: DayPart | undefined): boolean {
  return dayPart === 'night' && meridiem !== 'pm' && (hour < 4 || hour === 12);
}

function inferFromEnd(start: ClockTime, end: ClockTime): number | null {
  const endMinute = getStatedMinute(end);
  if (endMinute === null) return null;
  if (end.hour > 12 && end.hour < 24) return start.hour * 60 + start.minute;
  const length = getForwardDistance(applyMeridiem(start, 'am'), endMinute, MINUTES_PER_HALF_DAY);
  return (endMinute - length + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** A party at 11 and a meeting at 7 can be at either end of the day, as can a public meeting at 8. */
function isUsualHour(hour: number, activityDayPart: DayPart, { isPhoto }: ResolutionOptions): boolean {
  if (activityDayPart === 'midday')
    return hour < AMBIGUOUS_HOURS.first || hour >= (isPhoto ? FIRST_MORNING_HOUR.printed : FIRST_MORNING_HOUR.spoken);
  return activityDayPart !== 'evening' || hour <= AMBIGUOUS_HOURS.last;
}

function inferFromHints(start: ClockTime, end: ClockTime | null, { dayPart, options }: MeridiemHints): number | null {
  if (options.meridiem) return applyMeridiem(start, options.meridiem);
  if (dayPart) return applyDayPart(start, dayPart);
  if (start.hasLeadingZero) return start.hour * 60 + start.minute;
  if (start.hour === 4 && isWakingActivity(options.title ?? '')) return applyMeridiem(start, 'am');
  if (start.hour === 11 && start.minute === 59 && isDeadline(options.title ?? '')) return applyMeridiem(start, 'pm');
  if (start.hour < 5 || start.hour === 12) return applyMeridiem(start, 'pm');
  const activityDayPart = findActivityDayPart(options.title ?? '');
  if (activityDayPart && isUsualHour(start.hour, activityDayPart, options)) return applyDayPart(start, activityDayPart);
  const morningMinute = applyMeridiem(start, 'am');
  const length = end ? getForwardDistance(morningMinute, applyMeridiem(end, 'am'), MINUTES_PER_HALF_DAY) : 0;
  // "6 to 11" fits an evening too.
  return length >= MIN_DAYTIME_RANGE_MINUTES && morningMinute + length > MINUTES_PER_HALF_DAY ? morningMinute : null;
}

/** Returns whether the afternoon reading `minute` is doubtful: "flight at 5", "go to sleep at 12". */
function mayBeBeforeDawn(
  { hour }: ClockTime,
  minute: number,
  { dayPart, options, earliestMinute }: MeridiemHints,
): boolean {
  const { title, meridiem } = options;
  if (title === undefined || dayPart || meridiem || minute < MINUTES_PER_HALF_DAY) return false;
  if (hour === 12) return isSleepingActivity(title);
  return (
    (hour === 4 || hour === 5) &&
    minute - MINUTES_PER_HALF_DAY >= earliestMinute &&
    !options.isPhoto &&
    isDawnActivity(title)
  );
}

/** Settles AM or PM from the range's end, the part of day, the activity and waking hours, in that order. */
export function resolveStartMinute(start: ClockTime, end: ClockTime | null, hints: MeridiemHints): StartMinute {
  if (isAfterMidnight(start, hints.dayPart))
    return { minute: applyMeridiem(start, 'am') + MINUTES_PER_DAY, isAmbiguous: false };
  const minute = getStatedMinute(start) ?? (end && inferFromEnd(start, end));
  if (minute !== null) return { minute, isAmbiguous: false };
  const hintedMinute = inferFromHints(start, end, hints);
  if (hintedMinute !== null) return { minute: hintedMinute, isAmbiguous: mayBeBeforeDawn(start, hintedMinute, hints) };

  const { isPhoto, title = '' } = hints.options;
  const isMorningHour =
    start.hour >= (isPhoto ? FIRST_MORNING_HOUR.printed : FIRST_MORNING_HOUR.spoken) ||
    (start.hour >= FIRST_MORNING_HOUR.outdoor && isOutdoorActivity(title));
  const hasMorningPassed = applyMeridiem(start, 'am') < hints.earliestMinute;
  const isLateEveningPlausible =
    start.hour > AMBIGUOUS_HOURS.last && (hasMorningPassed || findActivityDayPart(title) === 'evening');
  const defaultMinute = applyMeridiem(start, isMorningHour && !hasMorningPassed ? 'am' : 'pm');
  return {
    minute: defaultMinute,
    isAmbiguous:
      isLateEveningPlausible ||
      mayBeBeforeDawn(start, defaultMinute, hints) ||
      (start.hour >= AMBIGUOUS_HOURS.first && start.hour <= AMBIGUOUS_HOURS.last),
  };
}

/** Returns the first reading of `end` after `startMinute`. It exceeds 1440 when the range crosses midnight. */
export function resolveEndMinute(startMinute: number, end: ClockTime): number {
  const statedMinute = getStatedMinute(end);
  const cycleLength = statedMinute === null ? MINUTES_PER_HALF_DAY : MINUTES_PER_DAY;
  return startMinute + getForwardDistance(startMinute, statedMinute ?? applyMeridiem(end, 'am'), cycleLength);
}
