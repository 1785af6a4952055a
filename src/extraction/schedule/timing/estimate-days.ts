import {
  areConsecutiveDays,
  convertToDate,
  DAYS_PER_WEEK,
  findCalendarDate,
  findFirstDate,
  getDayHeadingKey,
  hasCalendarDate,
  listWeekdays,
} from './day-spans';
import type { Weekday } from '../../../domain/time';
import { getEpochDay, getWeekday, getWeekdayOnOrAfter } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { hasDate } from '../cells/cell';
import { EMPTY_BADGE_RULE_ID } from '../completion/date-badges';
import type { ScheduleEntry } from '../schedule-entry';

export const ESTIMATED_DAY_RULE_ID = 'estimated-day';

/** A schedule can have started this long ago. */
const MAX_ELAPSED_DAY_COUNT = 90;

/** Returns the weekday of an entry whose day of the month is missing or contradicts it. */
function findUndatedWeekday({ daySpans, cells }: ScheduleEntry): Weekday | undefined {
  const span = daySpans.length === 1 ? daySpans[0] : daySpans.find(hasCalendarDate);
  if (span?.kind !== 'date') return undefined;
  if (span.ruleId === EMPTY_BADGE_RULE_ID) return cells.flatMap((cell) => cell.daySpans).flatMap(listWeekdays)[0];
  if (span.value.type !== 'calendar') return span.value.type === 'weekday' ? span.value.weekday : undefined;
  const { year, month, day, weekday, isOrderAmbiguous } = span.value;
  if (year === null || month === null || weekday === null || isOrderAmbiguous) return undefined;
  return getWeekday(getEpochDay(year, month, day)) === weekday ? undefined : weekday;
}

function isEmptyBadge({ daySpans }: ScheduleEntry): boolean {
  return daySpans[0]?.ruleId === EMPTY_BADGE_RULE_ID;
}

function needsDay(entry: ScheduleEntry): boolean {
  return isEmptyBadge(entry) || findUndatedWeekday(entry) !== undefined;
}

/** Returns a day on `weekday` between two days, or the one halfway. Either bound can be infinite. */
function interpolateDay(previousDay: number, nextDay: number, weekday: Weekday | undefined): number {
  const firstDay = Number.isFinite(previousDay) ? previousDay + 1 : nextDay - (weekday ? DAYS_PER_WEEK : 1);
  if (weekday) return getWeekdayOnOrAfter(Math.min(firstDay, nextDay - DAYS_PER_WEEK + 1), weekday);
  return Number.isFinite(nextDay) ? Math.floor((firstDay + nextDay) / 2) : firstDay;
}

function countDayHeadings(entries: readonly ScheduleEntry[]): number {
  return new Set(entries.map(getDayHeadingKey)).size;
}

function resolveEntryDay(entry: ScheduleEntry | undefined, reference: Reference): number | undefined {
  const date = entry && findFirstDate(entry.daySpans);
  return date && resolveDate(date, reference, reference.today - MAX_ELAPSED_DAY_COUNT).epochDay;
}

/**
 * Dates the entries whose day of the month OCR has missed or misread, from their weekday and the dates of their
 * neighbors. A printed date that lies between those of its neighbors stays.
 */
export function estimateDays(entries: ScheduleEntry[], reference: Reference): ScheduleEntry[] {
  if (!entries.some(needsDay) || !entries.some(hasDate)) return entries;
  const datedEntries = entries.filter((entry) => !needsDay(entry) && hasDate(entry));
  if (countDayHeadings(datedEntries) * 2 <= countDayHeadings(entries) && !areConsecutiveDays(entries)) return entries;
  let nextIndex = 0;
  return entries.map((entry) => {
    if (entry === datedEntries[nextIndex]) nextIndex++;
    const span = entry.daySpans[0];
    if (!span || !needsDay(entry)) return entry;
    const previousDay = resolveEntryDay(datedEntries[nextIndex - 1], reference) ?? -Infinity;
    const nextDay = resolveEntryDay(datedEntries[nextIndex], reference) ?? Infinity;
    const printedDay = isEmptyBadge(entry) ? undefined : resolveEntryDay(entry, reference);
    if (printedDay !== undefined && printedDay >= previousDay && printedDay <= nextDay) return entry;
    const epochDay = interpolateDay(previousDay, nextDay, findUndatedWeekday(entry));
    if (epochDay < previousDay || !Number.isFinite(epochDay)) return entry;
    const value = convertToDate(epochDay);
    if (isEmptyBadge(entry) && value.month !== findCalendarDate(span)?.month) return entry;
    return { ...entry, daySpans: [{ ...span, kind: 'date', value, ruleId: ESTIMATED_DAY_RULE_ID }] };
  });
}
