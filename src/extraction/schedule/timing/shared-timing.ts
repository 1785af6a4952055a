import { DAYS_PER_WEEK } from './day-spans';
import { findPeriod, type SchedulePeriod } from './schedule-period';
import { listSharedTimes, type SharedTime } from './shared-times';
import { isClockSpan } from '../../annotation/field-spans';
import {
  EXAM_WORDS,
  OCCASION_WORDS,
  SCHEDULE_NOUNS,
  SINGLE_WEEK_PHRASES,
  TIMETABLE_WORDS,
} from '../../locales/en/schedule/heading-words';
import type { Reference } from '../../resolution/reference';
import { hasDate, hasPhrase, hasTime, hasWord } from '../cells/cell';
import { getRatio } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { isCourseCode } from '../text/segments/word-classes';

/** What a page states once about the timing of all its entries. */
export interface SharedTiming {
  period: SchedulePeriod | null;
  times: SharedTime[];
  /** An entry with a weekday and no date repeats every week. */
  isWeekly: boolean;
  /** Every entry should have hours. */
  isRoster: boolean;
  /** Every entry with a time has exactly two, which suggests a start and an end column. */
  hasTimePairs: boolean;
  /** Some entry has several times, and most entries state a start and an end. */
  hasRanges: boolean;
  /** Some entry has three or more showtimes. */
  hasTimeLists: boolean;
}

/** Without a heading that says otherwise, this many entries on weekdays are a timetable. */
const MIN_TIMETABLE_ENTRY_COUNT = 8;

function isCourseMeeting({ timeSpans, cells }: ScheduleEntry): boolean {
  return timeSpans[0]?.kind === 'timeRange' && cells.some(({ tokens }) => isCourseCode(tokens));
}

function isWeeklySchedule({ layout, entries, sharedCells }: Schedule, period: SchedulePeriod | null): boolean {
  if (period)
    return !period.listedDays && (period.lastDay === null || period.lastDay - period.firstDay > DAYS_PER_WEEK);
  if (entries.some((entry) => entry.daySpans.some((span) => span.kind === 'weekdays' && span.value.isRecurring)))
    return true;
  if (sharedCells.some((cell) => hasPhrase(cell, SINGLE_WEEK_PHRASES))) return false;
  if (sharedCells.some((cell) => hasWord(cell, TIMETABLE_WORDS))) return true;
  if (sharedCells.some((cell) => hasWord(cell, OCCASION_WORDS))) return false;
  return (
    layout === 'timetable' ||
    entries.some((entry) => entry.daySpans[0]?.kind === 'weekdays' && hasTime(entry)) ||
    (getRatio(entries, isCourseMeeting) > 0.5 && !sharedCells.some((cell) => hasWord(cell, EXAM_WORDS))) ||
    entries.length >= MIN_TIMETABLE_ENTRY_COUNT ||
    sharedCells.some((cell) => hasWord(cell, SCHEDULE_NOUNS))
  );
}

export function findSharedTiming(schedule: Schedule, isRoster: boolean, reference: Reference): SharedTiming {
  const { entries, sharedCells, layout } = schedule;
  const period = findPeriod(sharedCells, reference);
  const hasSeveralTimes = entries.some(({ timeSpans }) => timeSpans.length > 1);
  return {
    period,
    times: layout === 'list' && !isRoster ? listSharedTimes(schedule) : [],
    isRoster,
    hasTimePairs: hasSeveralTimes && entries.every(({ timeSpans }) => timeSpans.length === 0 || timeSpans.length === 2),
    hasRanges: hasSeveralTimes && getRatio(entries, ({ timeSpans }) => timeSpans[0]?.kind === 'timeRange') >= 0.5,
    hasTimeLists:
      hasSeveralTimes && entries.some(({ timeSpans }) => timeSpans.length > 2 && timeSpans.every(isClockSpan)),
    isWeekly: !isRoster && !entries.every(hasDate) && isWeeklySchedule(schedule, period),
  };
}
