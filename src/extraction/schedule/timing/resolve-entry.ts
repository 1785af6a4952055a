import { convertToDate, convertToWeekly, deriveSpan, findFirstDate, isLoneWeekday, listWeekdays } from './day-spans';
import { ESTIMATED_DAY_RULE_ID } from './estimate-days';
import type { SharedTiming } from './shared-timing';
import { hasTimeList, listShowings, TIME_ORDER_RULE_ID } from './showings';
import type { Reason } from '../../../domain/field-evidence';
import { findStatedDuration } from '../../annotation/stated-duration';
import { flagField } from '../../extracted-field';
import type { Span } from '../../grammar/span';
import { getWeekday, getWeekdayOnOrAfter } from '../../resolution/calendar-math';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import type { Reference, ResolutionOptions } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { resolveTimings } from '../../resolution/resolve-timings';
import { hasDate, hasTime } from '../cells/cell';
import { EMPTY_BADGE_RULE_ID } from '../completion/date-badges';
import type { ScheduleEntry } from '../schedule-entry';

/** Marks a start that follows from the position of an event, which leaves its end unknown. */
export const TIME_SCALE_RULE_ID = 'time-scale-position';

/** Beside a date, "tonight" is part of a remark. */
function removeRelativeDays(daySpans: Span[]): Span[] {
  if (daySpans.length === 1) return daySpans;
  return daySpans.filter((span) => (span.kind !== 'date' && span.kind !== 'endDate') || span.value.type !== 'offset');
}

/** Returns the days of an entry without a date. The page's period bounds a weekly one, and dates a one-off one. */
function listUndatedSpans({ daySpans }: ScheduleEntry, { period, isWeekly }: SharedTiming, today: number): Span[] {
  if (!period) return isWeekly ? daySpans.map(convertToWeekly) : daySpans;
  const { span, firstDay, lastDay, listedDays } = period;
  if (!isWeekly) {
    return daySpans.map((daySpan): Span => {
      const weekdays = listWeekdays(daySpan);
      const days = listedDays?.filter((day) => weekdays.includes(getWeekday(day))) ?? [];
      const value = (days.length > 0 ? days : weekdays.map((weekday) => getWeekdayOnOrAfter(firstDay, weekday))).map(
        convertToDate,
      );
      return value.length > 0 ? deriveSpan(daySpan, 'dateList', value) : daySpan;
    });
  }
  const weeklySpans = daySpans.map(convertToWeekly);
  if (lastDay !== null) {
    const range = { first: convertToDate(firstDay), last: convertToDate(lastDay) };
    return [...weeklySpans, deriveSpan(span, 'dateRange', range)];
  }
  return firstDay > today ? [...weeklySpans, deriveSpan(span, 'date', convertToDate(firstDay))] : weeklySpans;
}

function listSharedShowings({ daySpans }: ScheduleEntry, shared: SharedTiming, reference: Reference): Span[][] {
  if (shared.times.length === 0) return [[]];
  const date = findFirstDate(daySpans);
  const weekday = date ? getWeekday(resolveDate(date, reference).epochDay) : daySpans.flatMap(listWeekdays)[0];
  const cells = shared.times
    .filter(({ weekdays }) => weekdays.length === 0 || (weekday !== undefined && weekdays.includes(weekday)))
    .map(({ cell }) => cell);
  const timeSpans = cells.flatMap((cell) => cell.timeSpans);
  const cell = cells.length === 1 ? cells[0] : undefined;
  const showings = cell && !cell.isProse ? listShowings({ timeSpans, cells }, shared) : [timeSpans];
  // Times without separators are those of several columns, which OCR has read as one line.
  return cell && showings.length > 1 && !hasTimeList(cell) ? [timeSpans] : showings;
}

function findEntryDuration({ cells }: ScheduleEntry): Span | undefined {
  for (const cell of cells) {
    const duration = cell.isProse || cell.role === 'title' ? undefined : findStatedDuration(cell);
    if (duration) return duration;
  }
  return undefined;
}

/** Returns a reason to flag `entry` that the resolver cannot derive from its spans. */
function findEntryReason(
  entry: ScheduleEntry,
  { period, isRoster, isWeekly }: SharedTiming,
  isDated: boolean,
): Reason | null {
  if (entry.isAmbiguous) return { code: 'layout-ambiguous' };
  const ruleId = entry.daySpans[0]?.ruleId;
  if (ruleId === EMPTY_BADGE_RULE_ID || ruleId === ESTIMATED_DAY_RULE_ID) return { code: 'date-approximate' };
  if (!isWeekly && !isDated && !period && entry.daySpans.some(isLoneWeekday)) return { code: 'week-ambiguous' };
  if (isRoster && !hasTime(entry)) return { code: 'time-missing' };
  return isDated ? null : (period?.reason ?? null);
}

/** Returns one timing per day and showing of `entry`. */
export function resolveEntry(
  entry: ScheduleEntry,
  shared: SharedTiming,
  reference: Reference,
  hints: ResolutionOptions,
): ResolvedTiming[] {
  const { period } = shared;
  const isDated = hasDate(entry);
  const isWeekly = shared.isWeekly && !isDated;
  const daySpans = isDated ? removeRelativeDays(entry.daySpans) : listUndatedSpans(entry, shared, reference.today);
  const lacksMonth = period !== null && !findFirstDate(daySpans)?.month;
  const options = {
    title: hints.title,
    meridiem: hints.meridiem,
    isPhoto: true,
    isWeekly,
    earliestDay: lacksMonth ? period.firstDay : undefined,
  };
  const showings = hasTime(entry) ? listShowings(entry, shared) : listSharedShowings(entry, shared, reference);
  const duration = entry.timeSpans[0]?.kind === 'time' ? findEntryDuration(entry) : undefined;
  let timings: ResolvedTiming[] = [];
  for (const timeSpans of showings) {
    const showingTimings = resolveTimings(daySpans.concat(timeSpans, duration ?? []), reference.context, options);
    if (!hints.meridiem && timeSpans[0]?.ruleId === TIME_ORDER_RULE_ID)
      for (const { fields } of showingTimings) fields.start = flagField(fields.start, { code: 'meridiem-ambiguous' });
    timings = timings.length > 0 ? timings.concat(showingTimings) : showingTimings;
  }

  const reason = findEntryReason(entry, shared, isDated);
  if (reason) for (const { fields } of timings) fields.start = flagField(fields.start, reason);
  if (entry.timeSpans[0]?.ruleId === TIME_SCALE_RULE_ID && !duration)
    for (const { fields } of timings) fields.end = flagField(fields.end, { code: 'end-ambiguous' });
  return timings;
}
