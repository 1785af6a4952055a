import { hasCalendarDate, listCalendarDates, mapCalendarDates, resolveDateOrder } from './day-spans';
import { findSeason, getSeasonDay, getSeasonYear, type Season } from './shared-year';
import type { Span } from '../../grammar/span';
import type { CalendarDate } from '../../grammar/values';
import type { Page } from '../../layout/page';
import { getDateParts, getWeekday } from '../../resolution/calendar-math';
import { inferIsDayFirst } from '../../resolution/infer-date-order';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { getRatio } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';

const HALF_YEAR_DAY_COUNT = 183;

function hasCertainMonth({ month, isOrderAmbiguous }: CalendarDate): boolean {
  return month !== null && !isOrderAmbiguous;
}

function lacksOnlyYear(date: CalendarDate): boolean {
  return date.year === null && hasCertainMonth(date);
}

function listEntryDates(entries: readonly ScheduleEntry[]): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (const { daySpans } of entries) {
    for (const span of daySpans) for (const date of listCalendarDates(span)) dates.push(date);
  }
  return dates;
}

function mapEntryDates(
  entries: readonly ScheduleEntry[],
  transform: (date: CalendarDate, span: Span) => CalendarDate,
): ScheduleEntry[] {
  return entries.map((entry) => {
    let { daySpans } = entry;
    for (const span of entry.daySpans) {
      const mappedSpan = mapCalendarDates(span, transform);
      if (mappedSpan !== span) daySpans = daySpans.map((other) => (other === span ? mappedSpan : other));
    }
    return daySpans === entry.daySpans ? entry : { ...entry, daySpans };
  });
}

/** All numeric dates of a page have one order: that of its unambiguous dates, else the one that most resolve to. */
function applyDateOrder(entries: ScheduleEntry[], page: Page, reference: Reference): ScheduleEntry[] {
  let isDayFirst = inferIsDayFirst(page.lines.filter(({ spans }) => spans.some(hasCalendarDate)));
  if (isDayFirst === undefined) {
    const ambiguousDates = listEntryDates(entries).filter((date) => date.isOrderAmbiguous);
    const readings = ambiguousDates.map((date) => ({
      date,
      ...resolveDate(date, reference, reference.today - HALF_YEAR_DAY_COUNT),
    }));
    if (readings.every(({ reason }) => reason?.code === 'date-order-ambiguous')) return entries;
    isDayFirst = getRatio(readings, ({ date, epochDay }) => getDateParts(epochDay).day !== date.day) > 0.5;
  }
  return mapEntryDates(entries, (date) => resolveDateOrder(date, isDayFirst));
}

/** "Sat 6" before "Sun 7 March", or "Fri 12th" after it, is in the month that keeps the dates in order. */
function applyNeighborMonths(entries: ScheduleEntry[]): ScheduleEntry[] {
  let neighbor = listEntryDates(entries).find(hasCertainMonth);
  if (!neighbor) return entries;
  let isAfterNeighbor = false;
  return mapEntryDates(entries, (date, span) => {
    if (date.month !== null || !neighbor?.month) {
      isAfterNeighbor = true;
      return (neighbor = date);
    }
    if (listCalendarDates(span).some(hasCertainMonth)) return date;
    const monthOffset = isAfterNeighbor ? Number(date.day < neighbor.day) : -Number(date.day > neighbor.day);
    return {
      ...date,
      month: ((neighbor.month + monthOffset + 11) % 12) + 1,
      year: monthOffset === 0 ? neighbor.year : null,
    };
  });
}

/** The resolver infers the year of an upcoming date. It flags a distant one, unless the page confirms the year. */
function applySeason(date: CalendarDate, season: Season, { today }: Reference): CalendarDate {
  if (!lacksOnlyYear(date)) return date;
  const epochDay = getSeasonDay(date, season);
  const isInferable =
    epochDay <= today + HALF_YEAR_DAY_COUNT && (date.weekday === null || date.weekday === getWeekday(epochDay));
  return epochDay < today || (season.isConfirmed && !isInferable)
    ? { ...date, year: getSeasonYear(date, season) }
    : date;
}

/** Gives the dates of `schedule` the month, the day-month order and the year that they share. */
export function completeDates(schedule: Schedule, page: Page, reference: Reference): ScheduleEntry[] {
  let { entries } = schedule;
  let dates = listEntryDates(entries);
  if (!dates.every(hasCertainMonth)) {
    const hasPeriod = schedule.sharedCells.some((cell) => cell.daySpans[0]?.kind === 'dateRange');
    entries = applyDateOrder(hasPeriod ? entries : applyNeighborMonths(entries), page, reference);
    dates = listEntryDates(entries);
  }
  const season = findSeason(dates.filter(lacksOnlyYear), schedule.sharedCells, reference);
  return season ? mapEntryDates(entries, (date) => applySeason(date, season, reference)) : entries;
}
