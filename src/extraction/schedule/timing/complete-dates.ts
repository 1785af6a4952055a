import { listCalendarDates, mapCalendarDates, resolveDateOrder } from './day-spans';
import { findSeason, getSeasonYear } from './shared-year';
import type { CalendarDate } from '../../grammar/values';
import type { Page } from '../../layout/page';
import { getDateParts, getEpochDay } from '../../resolution/calendar-math';
import { inferIsDayFirst } from '../../resolution/infer-date-order';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { getRatio } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';

const HALF_YEAR_DAY_COUNT = 183;

function listEntryDates(entries: readonly ScheduleEntry[]): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (const { daySpans } of entries) {
    for (const span of daySpans) for (const date of listCalendarDates(span)) dates.push(date);
  }
  return dates;
}

function mapEntryDates(
  entries: readonly ScheduleEntry[],
  transform: (date: CalendarDate) => CalendarDate,
): ScheduleEntry[] {
  return entries.map((entry) => ({
    ...entry,
    daySpans: entry.daySpans.map((span) => mapCalendarDates(span, transform)),
  }));
}

/** All numeric dates of a page have one order: that of its unambiguous dates, else the one that most resolve to. */
function applyDateOrder(
  entries: ScheduleEntry[],
  dates: CalendarDate[],
  page: Page,
  reference: Reference,
): ScheduleEntry[] {
  const ambiguousDates = dates.filter((date) => date.isOrderAmbiguous);
  if (ambiguousDates.length === 0) return entries;
  let isDayFirst = inferIsDayFirst(page.lines);
  if (isDayFirst === undefined) {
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
  const lacksMonth = ({ daySpans }: ScheduleEntry): boolean =>
    daySpans.some((span) => span.kind === 'date' && span.value.type === 'calendar' && span.value.month === null);
  let neighbor = entries.some(lacksMonth)
    ? listEntryDates(entries).find((date) => date.month !== null && !date.isOrderAmbiguous)
    : undefined;
  if (!neighbor) return entries;
  let isAfterNeighbor = false;
  return mapEntryDates(entries, (date) => {
    if (date.month !== null || !neighbor?.month) {
      isAfterNeighbor = true;
      return (neighbor = date);
    }
    const monthOffset = isAfterNeighbor ? Number(date.day < neighbor.day) : -Number(date.day > neighbor.day);
    return {
      ...date,
      month: ((neighbor.month + monthOffset + 11) % 12) + 1,
      year: monthOffset === 0 ? neighbor.year : null,
    };
  });
}

/**
 * Gives the dates of `schedule` the month, the day-month order and the year that they share. A future date keeps its
 * missing year unless the page confirms it, so that the resolver still flags a distant one.
 */
export function completeDates(schedule: Schedule, page: Page, reference: Reference): ScheduleEntry[] {
  const hasPeriod = schedule.sharedCells.some((cell) => cell.daySpans[0]?.kind === 'dateRange');
  const entries = hasPeriod ? schedule.entries : applyNeighborMonths(schedule.entries);
  const dates = listEntryDates(entries);
  const orderedEntries = applyDateOrder(entries, dates, page, reference);
  const season = findSeason(
    orderedEntries === entries ? dates : listEntryDates(orderedEntries),
    schedule.sharedCells,
    reference,
  );
  if (!season) return orderedEntries;
  return mapEntryDates(orderedEntries, (date) => {
    if (date.year !== null || date.month === null || date.isOrderAmbiguous) return date;
    const year = getSeasonYear(date, season);
    return season.isConfirmed || getEpochDay(year, date.month, date.day) < reference.today ? { ...date, year } : date;
  });
}
