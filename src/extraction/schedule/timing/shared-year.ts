import { getDayKey } from './day-spans';
import { getTokenValue } from '../../grammar/token';
import type { CalendarDate } from '../../grammar/values';
import { getDateParts, getEpochDay, getWeekday } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import type { Cell } from '../cells/cell';
import { getRatio } from '../collections';

/** The twelve months in which the yearless dates of a schedule lie. */
export interface Season {
  startYear: number;
  /** `getDayKey` of the first date. A date with a lower key is in the year after `startYear`. */
  startKey: number;
  /** A printed year or the printed weekdays agree with `startYear`. */
  isConfirmed: boolean;
}

const KEYS_PER_YEAR = 12 * 31;
const LAST_KEY_OF_YEAR = KEYS_PER_YEAR + 31;
/** In day keys. A school's summer break is longer; the interval between monthly meetings is shorter. */
const MIN_SEASON_GAP = 42;
/** Fewer weekdays than this can match a past year through a misprint. */
const MIN_WEEKDAY_COUNT = 2;
/** Fewer dates are in calendar order by chance. */
const MIN_ORDERED_DATE_COUNT = 3;

export function getSeasonYear(date: CalendarDate, { startYear, startKey }: Season): number {
  return getDayKey(date) < startKey ? startYear + 1 : startYear;
}

export function getSeasonDay(date: CalendarDate, season: Season): number {
  return getEpochDay(getSeasonYear(date, season), date.month ?? 1, date.day);
}

/**
 * A season starts after its longest gap between dates, unless they are printed in calendar order. Dates that fill the
 * whole year start with the first one printed if they are in chronological order, and otherwise in January.
 */
function findStartKey(keys: readonly number[]): number {
  const sortedKeys = keys.slice().sort((first, second) => first - second);
  let previousKey = (sortedKeys[keys.length - 1] ?? 0) - KEYS_PER_YEAR;
  let longestGap = { length: 0, endKey: 0 };
  for (const key of sortedKeys) {
    if (key - previousKey > longestGap.length) longestGap = { length: key - previousKey, endKey: key };
    previousKey = key;
  }
  const isCalendarOrder =
    keys.length >= MIN_ORDERED_DATE_COUNT && keys.every((key, index) => key === sortedKeys[index]);
  if (longestGap.length >= KEYS_PER_YEAR / 2 && !isCalendarOrder) return longestGap.endKey;
  const descentCount = keys.filter((key, index) => key > (keys[(index + 1) % keys.length] ?? key)).length;
  if (descentCount <= 1) return keys[0] ?? 0;
  return longestGap.length >= MIN_SEASON_GAP ? longestGap.endKey : 0;
}

function findPrintedYear(sharedCells: readonly Cell[], reference: Reference): number | undefined {
  for (const { isProse, fieldSpans, tokens } of sharedCells) {
    if (isProse) continue;
    for (const token of tokens) {
      const year = token.kind === 'number' && getTokenValue(token, 'year');
      if (year && Math.abs(year - reference.year) <= 1 && fieldSpans.every(({ kind }) => kind === 'dateRange'))
        return year;
    }
  }
  return undefined;
}

function matchesWeekdays(dates: readonly CalendarDate[], season: Season): boolean {
  return (
    dates.length >= MIN_WEEKDAY_COUNT &&
    getRatio(dates, (date) => getWeekday(getSeasonDay(date, season)) === date.weekday) > 0.5
  );
}

/** Finds the year that the yearless `dates` share, even when the first of them have passed. */
export function findSeason(
  dates: readonly CalendarDate[],
  sharedCells: readonly Cell[],
  reference: Reference,
): Season | null {
  if (dates.length === 0) return null;
  const keys = dates.map(getDayKey);
  const startKey = findStartKey(keys);
  let lastKey = startKey;
  for (const key of keys) lastKey = Math.max(lastKey, key < startKey ? key + KEYS_PER_YEAR : key);
  const crossesYear = lastKey > LAST_KEY_OF_YEAR;
  const todayKey = getDayKey(getDateParts(reference.today));
  const upcomingYear = reference.year + Math.ceil((todayKey - lastKey) / KEYS_PER_YEAR);
  const printedYear = findPrintedYear(sharedCells, reference);
  const isPrinted = (year: number): boolean => printedYear === year || (crossesYear && printedYear === year + 1);
  const datesWithWeekday = dates.filter((date) => date.weekday !== null);

  // Weekdays outweigh a printed year, which outweighs the first year in which the last date has not passed.
  const years = [upcomingYear, reference.year - 1, reference.year, reference.year + 1];
  const confirmedYear =
    years.find((startYear) => matchesWeekdays(datesWithWeekday, { startYear, startKey, isConfirmed: true })) ??
    years.find(isPrinted);
  return { startYear: confirmedYear ?? upcomingYear, startKey, isConfirmed: confirmedYear !== undefined };
}
