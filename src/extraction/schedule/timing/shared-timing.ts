import { DAYS_PER_WEEK, hasCalendarDate, listWeekdays } from './day-spans';
import { MAX_SHOWING_COUNT } from './pair-days-with-times';
import type { Reason } from '../../../domain/field-evidence';
import type { Weekday } from '../../../domain/time';
import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import {
  OCCASION_WORDS,
  SCHEDULE_NOUNS,
  SHARED_DETAIL_WORDS,
  SINGLE_WEEK_PHRASES,
  TIMETABLE_WORDS,
} from '../../locales/en/schedule/heading-words';
import { EFFECTIVE_DATE_WORDS, EXCEPTION_WORDS } from '../../locales/en/schedule/timing-words';
import type { Reference } from '../../resolution/reference';
import { resolveDayRanges } from '../../resolution/resolve-day-ranges';
import { collectTimingParts } from '../../resolution/timing-parts';
import { type Cell, hasDay, hasPhrase, hasTime, hasWord, isStatusBarClock } from '../cells/cell';
import { isDocumentDate } from '../cells/classify-dates';
import { getRatio } from '../collections';
import type { Schedule } from '../schedule-entry';

/** The days that a heading says the schedule covers: "Week of May 3", "January 11 - March 27", "From 6 September". */
interface SchedulePeriod {
  span: Span;
  firstDay: number;
  lastDay: number | null;
  /** The only days of the period, where the heading lists them. */
  listedDays: number[] | null;
  reason: Reason | null;
}

interface SharedTime {
  cell: Cell;
  /** The time applies only on these weekdays; an empty list means every day. */
  weekdays: Weekday[];
}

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
  /** Most entries state a start and an end. */
  hasRanges: boolean;
  /** Some entry has three or more showtimes. */
  hasTimeLists: boolean;
}

/** A period that began at most this long ago is current rather than next year's. */
const MAX_ELAPSED_DAY_COUNT = 150;
const MAX_TIMED_RATIO = 0.5;
/** One per weekday. It bounds the times that each entry is compared with. */
const MAX_SHARED_TIME_COUNT = 7;
/** Without a heading that says otherwise, this many entries on weekdays are a timetable. */
const MIN_TIMETABLE_ENTRY_COUNT = 8;

function findPeriod(sharedCells: readonly Cell[], reference: Reference): SchedulePeriod | null {
  const cells = sharedCells.filter(
    (cell) =>
      cell.daySpans.some(hasCalendarDate) &&
      !isDocumentDate(cell) &&
      !hasCue(cell, CUES.deadline) &&
      !hasWord(cell, EXCEPTION_WORDS),
  );
  const span =
    cells.flatMap((cell) => cell.daySpans).find(({ kind }) => kind === 'dateRange' || kind === 'dateList') ??
    cells.find((cell) => hasWord(cell, EFFECTIVE_DATE_WORDS))?.daySpans.find(hasCalendarDate);
  if (!span) return null;
  const options = { earliestDay: reference.today - MAX_ELAPSED_DAY_COUNT };
  const ranges = resolveDayRanges(collectTimingParts([span]), false, { ...reference, options });
  const first = ranges[0];
  const lastDay = ranges.length > 1 ? ranges[ranges.length - 1]?.epochDay : first?.lastDay;
  const listedDays = ranges.length > 1 ? ranges.map((range) => range.epochDay) : null;
  return first ? { span, firstDay: first.epochDay, lastDay: lastDay ?? null, listedDays, reason: first.reason } : null;
}

function canBeShared(cell: Cell, index: number): boolean {
  return (
    hasTime(cell) &&
    cell.timeSpans.length <= MAX_SHOWING_COUNT &&
    !cell.daySpans.some((span) => span.kind === 'date' && hasCalendarDate(span)) &&
    !hasCue(cell, CUES.openingHours | CUES.deadline) &&
    !isStatusBarClock(cell, index)
  );
}

/** "All talks start at 6pm", "Tuesdays at 7". */
function statesGeneralTime(cell: Cell): boolean {
  return hasWord(cell, SHARED_DETAIL_WORDS) || cell.daySpans.some((span) => span.kind === 'weekdays' || !cell.isProse);
}

/** Returns the lines whose time applies to the entries that have none. */
function listSharedTimeCells({ entries, sharedCells }: Schedule): Cell[] {
  const timedCount = entries.filter(hasTime).length;
  if (timedCount > MAX_TIMED_RATIO * entries.length) return [];
  const cells = sharedCells.filter(canBeShared);
  if (timedCount === 0 && cells.length === 1 && !cells.some(hasDay)) return cells;
  const generalCells = cells.filter(statesGeneralTime);
  const displayedCells = cells.filter((cell) => !cell.isProse);
  const preferredCells = [
    displayedCells.filter(statesGeneralTime),
    generalCells,
    timedCount <= 1 ? displayedCells : [],
  ];
  return preferredCells.find(({ length }) => length > 0)?.slice(0, MAX_SHARED_TIME_COUNT) ?? [];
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
    entries.length >= MIN_TIMETABLE_ENTRY_COUNT ||
    sharedCells.some((cell) => hasWord(cell, SCHEDULE_NOUNS))
  );
}

export function findSharedTiming(schedule: Schedule, isRoster: boolean, reference: Reference): SharedTiming {
  const { entries, sharedCells, layout } = schedule;
  const period = findPeriod(sharedCells, reference);
  const timeCells = layout === 'list' && !isRoster ? listSharedTimeCells(schedule) : [];
  return {
    period,
    times: timeCells.map((cell) => ({ cell, weekdays: cell.daySpans.flatMap(listWeekdays) })),
    isRoster,
    hasTimePairs: entries.every(({ timeSpans }) => timeSpans.length === 0 || timeSpans.length === 2),
    hasRanges: getRatio(entries, ({ timeSpans }) => timeSpans[0]?.kind === 'timeRange') >= 0.5,
    hasTimeLists: entries.some(({ timeSpans }) => timeSpans.length > 2 && timeSpans.every(isClockSpan)),
    isWeekly:
      !isRoster &&
      !entries.every(({ daySpans }) => daySpans.some(hasCalendarDate)) &&
      isWeeklySchedule(schedule, period),
  };
}
