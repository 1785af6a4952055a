import { getDayKey } from './day-spans';
import { getTokenValue } from '../../grammar/token';
import type { CalendarDate } from '../../grammar/values';
import { getEpochDay, getWeekday } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { addFeature, insertRanked, type Score } from '../../scoring';
import type { Cell } from '../cells/cell';
import { getRatio } from '../collections';

/** The twelve months in which the yearless dates of a schedule lie. */
interface Season {
  startYear: number;
  /** `getDayKey` of the first date. A date with a lower key is in the year after `startYear`. */
  startKey: number;
  /** A printed year or the printed weekdays agree with `startYear`. */
  isConfirmed: boolean;
}

const YEAR_WEIGHTS = {
  /** Most printed weekdays match. */
  weekdays: 6,
  printedYear: 4,
  /** The season crosses New Year, and the heading names one of its two years. */
  printedEitherYear: 3,
  /** The first year in which the last date has not passed. */
  upcoming: 2,
};
const KEYS_PER_YEAR = 12 * 31;
/** In day keys. A school's summer break is longer; the interval between monthly meetings is shorter. */
const MIN_SEASON_GAP = 42;
/** Fewer weekdays than this can match a past year through a misprint. */
const MIN_WEEKDAY_COUNT = 2;

type SeasonCandidate = Season & Score<keyof typeof YEAR_WEIGHTS>;

export function getSeasonYear(date: CalendarDate, { startYear, startKey }: Omit<Season, 'isConfirmed'>): number {
  return getDayKey(date) < startKey ? startYear + 1 : startYear;
}

/**
 * A season starts after its longest gap between dates. Dates that fill the whole year start with the first one
 * printed if they are in chronological order, and otherwise in January.
 */
function findStartKey(keys: readonly number[]): number {
  const sortedKeys = [...keys].sort((first, second) => first - second);
  let previousKey = (sortedKeys[keys.length - 1] ?? 0) - KEYS_PER_YEAR;
  let longestGap = { length: 0, endKey: 0 };
  for (const key of sortedKeys) {
    if (key - previousKey > longestGap.length) longestGap = { length: key - previousKey, endKey: key };
    previousKey = key;
  }
  if (longestGap.length >= KEYS_PER_YEAR / 2) return longestGap.endKey;
  const descentCount = keys.filter((key, index) => key > (keys[(index + 1) % keys.length] ?? key)).length;
  if (descentCount <= 1) return keys[0] ?? 0;
  return longestGap.length >= MIN_SEASON_GAP ? longestGap.endKey : 0;
}

function findPrintedYear(sharedCells: readonly Cell[], reference: Reference): number | undefined {
  for (const { isProse, fieldSpans, tokens } of sharedCells) {
    if (isProse || fieldSpans.some((span) => span.kind !== 'dateRange')) continue;
    for (const token of tokens) {
      const year = getTokenValue(token, 'year');
      if (year !== undefined && Math.abs(year - reference.year) <= 1) return year;
    }
  }
  return undefined;
}

/** Finds the year that `allDates` share, even when the first of them have passed. Returns `null` if none needs one. */
export function findSeason(
  allDates: readonly CalendarDate[],
  sharedCells: readonly Cell[],
  reference: Reference,
): Season | null {
  const dates = allDates.filter((date) => date.year === null && date.month !== null && !date.isOrderAmbiguous);
  if (dates.length === 0) return null;
  const startKey = findStartKey(dates.map(getDayKey));
  const printedYear = findPrintedYear(sharedCells, reference);
  const datesWithWeekday = dates.filter((date) => date.weekday !== null);
  const resolveDay = (date: CalendarDate, startYear: number): number =>
    getEpochDay(getSeasonYear(date, { startYear, startKey }), date.month ?? 1, date.day);
  const years = [reference.year - 1, reference.year, reference.year + 1];
  const upcomingYear = years.find((year) => dates.some((date) => resolveDay(date, year) >= reference.today));
  const crossesYear = dates.some((date) => getDayKey(date) < startKey);

  const ranking: SeasonCandidate[] = [];
  for (const startYear of years) {
    const matchRatio = getRatio(datesWithWeekday, (date) => getWeekday(resolveDay(date, startYear)) === date.weekday);
    const hasWeekdays = datesWithWeekday.length >= MIN_WEEKDAY_COUNT && matchRatio > 0.5;
    const isPrinted = printedYear === startYear || (crossesYear && printedYear === startYear + 1);
    const season: SeasonCandidate = {
      startYear,
      startKey,
      isConfirmed: hasWeekdays || isPrinted,
      weights: YEAR_WEIGHTS,
      score: 0,
      features: [],
    };
    if (hasWeekdays) addFeature(season, 'weekdays');
    if (isPrinted) addFeature(season, crossesYear ? 'printedEitherYear' : 'printedYear');
    if (startYear === upcomingYear) addFeature(season, 'upcoming');
    insertRanked(ranking, season);
  }
  return ranking[0] ?? null;
}
