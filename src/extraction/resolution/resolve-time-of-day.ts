import { MINUTES_PER_DAY } from './calendar-math';
import type { Reference } from './reference';
import {
  type MeridiemHints,
  MINUTES_PER_HALF_DAY,
  resolveEndMinute,
  resolveStartMinute,
  type StartMinute,
} from './resolve-meridiem';
import { addElapsedMinutes } from './time-zones';
import type { TimingParts } from './timing-parts';
import type { Reason } from '../../domain/field-evidence';
import type { ClockTime, DayPart } from '../grammar/values';
import { isMorningActivity } from '../locales/en/lexicon/activity-words';

/** Minutes since the start of the event's first day. */
export interface MinuteRange {
  startMinute: number;
  /** `null` when the text states no end time. */
  endMinute: number | null;
}

export interface TimeOfDay extends MinuteRange {
  reason: Reason | null;
  /** `null` is the all-day reading. */
  alternatives: (MinuteRange | null)[];
}

/** Earlier in the day, timetables mix both clocks: "13:30-02:30". */
const FIRST_OVERNIGHT_START_HOUR = 17;
const DAY_PART_HOURS: Record<DayPart, number> = { morning: 9, midday: 12, afternoon: 14, evening: 18, night: 19 };

export function hasTimeOfDay(parts: TimingParts, { options }: Reference): boolean {
  const clockPart = parts.time ?? parts.timeRange ?? parts.doorsTime ?? parts.relativeTime ?? parts.endTime;
  return clockPart !== undefined || (parts.dayPart !== undefined && options.isPhoto !== true);
}

/** On another day, the end takes no AM or PM from the start. */
function resolveEnd(
  startMinute: number,
  end: ClockTime | null,
  parts: TimingParts,
  hints: MeridiemHints,
): number | null {
  if (end === null) return null;
  if (parts.endDate === undefined || parts.timeRange || parts.recurrence) return resolveEndMinute(startMinute, end);
  return resolveStartMinute(end, null, { ...hints, dayPart: undefined, earliestMinute: 0 }).minute;
}

/** Doors open in the evening unless the text, the activity or a late-morning hour says otherwise. */
function resolveDoorsMinute(doors: ClockTime, laterTime: ClockTime | null, hints: MeridiemHints): number {
  const isEvening = doors.hour < 10 && !doors.hasLeadingZero && !isMorningActivity(hints.options.title ?? '');
  return resolveStartMinute(doors, laterTime, {
    ...hints,
    dayPart: hints.dayPart ?? (isEvening ? 'evening' : undefined),
  }).minute;
}

/** A start without AM or PM is the first such time from the opening of the doors on. */
function resolveStartAfterDoors(start: ClockTime, doorsMinute: number): StartMinute {
  return { minute: resolveEndMinute(doorsMinute - 1, start) % MINUTES_PER_DAY, isAmbiguous: false };
}

/** "Tomorrow morning at 3 pm". On a photo, a part of day is often part of a name. */
function contradictsDayPart(startMinute: number, { dayPart, options }: MeridiemHints): boolean {
  if (dayPart === undefined || options.isPhoto || startMinute >= MINUTES_PER_DAY) return false;
  if (dayPart === 'morning') return startMinute >= MINUTES_PER_HALF_DAY + 60;
  return Math.abs(startMinute - DAY_PART_HOURS[dayPart] * 60) > MINUTES_PER_HALF_DAY / 2;
}

/** Many people say "12 am" for noon. */
function mayMeanNoon(start: ClockTime, end: ClockTime | null, { dayPart, options }: MeridiemHints): boolean {
  return start.hour === 12 && start.meridiem === 'am' && end?.meridiem !== 'am' && !dayPart && !options.isPhoto;
}

function resolveClockTimes(
  start: ClockTime,
  end: ClockTime | null,
  parts: TimingParts,
  hints: MeridiemHints,
): TimeOfDay {
  const sameDayEnd = parts.endDate && !parts.timeRange ? null : end;
  const doorsMinute =
    parts.doorsTime && resolveDoorsMinute(parts.doorsTime, start === parts.doorsTime ? sameDayEnd : start, hints);
  const { minute: startMinute, isAmbiguous } =
    doorsMinute === undefined
      ? resolveStartMinute(start, sameDayEnd, hints)
      : resolveStartAfterDoors(start, doorsMinute);
  const endMinute = resolveEnd(startMinute, end, parts, hints);
  const time: TimeOfDay = { startMinute, endMinute, reason: null, alternatives: [] };

  if (isAmbiguous || contradictsDayPart(startMinute, hints) || mayMeanNoon(start, end, hints)) {
    const shift = startMinute < MINUTES_PER_HALF_DAY ? MINUTES_PER_HALF_DAY : -MINUTES_PER_HALF_DAY;
    time.reason = { code: 'meridiem-ambiguous' };
    time.alternatives.push({
      startMinute: startMinute + shift,
      endMinute: resolveEnd(startMinute + shift, end, parts, hints),
    });
  }
  // "Midnight on Friday" can be either end of the day.
  if (start.hour === 24 && parts.date && parts.dayPart === undefined) {
    time.reason = { code: 'multiple-dates' };
    time.alternatives.push({
      startMinute: startMinute - MINUTES_PER_DAY,
      endMinute: endMinute && endMinute - MINUTES_PER_DAY,
    });
  }
  if (doorsMinute !== undefined && doorsMinute < startMinute)
    time.alternatives.push({ startMinute: doorsMinute, endMinute });
  for (const otherTime of parts.timeRange && parts.time ? [parts.time] : parts.otherTimes) {
    const otherMinute = resolveStartMinute(otherTime, null, hints).minute;
    if (otherMinute === startMinute) continue;
    time.reason = { code: 'multiple-times' };
    time.alternatives.unshift({ startMinute: otherMinute, endMinute: null });
  }
  return time;
}

/** After an evening `start` on the 24-hour clock, the leading zero of `end` means the morning: "19:15-07:30". */
function applyClockFormat(start: ClockTime, end: ClockTime): ClockTime {
  return start.hour >= FIRST_OVERNIGHT_START_HOUR && end.hasLeadingZero && end.meridiem === null && end.hour < 10
    ? { ...end, meridiem: 'am' }
    : end;
}

/** Requires `hasTimeOfDay(parts)`. A morning reading before `earliestMinute` has passed. */
export function resolveTimeOfDay(parts: TimingParts, reference: Reference, earliestMinute: number): TimeOfDay {
  const hints: MeridiemHints = { dayPart: parts.dayPart, options: reference.options, earliestMinute };
  const start = parts.timeRange?.start ?? parts.time ?? parts.doorsTime;
  const end = parts.timeRange?.end ?? parts.endTime ?? null;
  if (start) return resolveClockTimes(start, end && applyClockFormat(start, end), parts, hints);
  if (parts.relativeTime !== undefined) {
    const startMinute =
      addElapsedMinutes(reference.now, parts.relativeTime, reference.context.timeZone) -
      reference.today * MINUTES_PER_DAY;
    return { startMinute, endMinute: resolveEnd(startMinute, end, parts, hints), reason: null, alternatives: [] };
  }
  const approximation = { reason: { code: 'time-approximate' }, alternatives: [null] } satisfies Partial<TimeOfDay>;
  if (end === null)
    return { startMinute: DAY_PART_HOURS[parts.dayPart ?? 'morning'] * 60, endMinute: null, ...approximation };
  const endMinute = resolveStartMinute(end, null, hints).minute || MINUTES_PER_DAY;
  return {
    startMinute: Math.max(
      0,
      endMinute -
        (parts.duration?.unit === 'minute' ? parts.duration.amount : reference.context.defaultDurationMinutes),
    ),
    endMinute,
    ...approximation,
  };
}
