import type { LatentCell, Replacement } from './latent-cell';
import { findSpan } from '../../grammar/span';
import { getTokenValue } from '../../grammar/token';
import { type CalendarDate, createCalendarDate } from '../../grammar/values';
import { CONJUNCTIONS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasTime, replaceLeadingTokens } from '../cells/cell';
import { countMatches } from '../collections';
import { getDayKey } from '../timing/day-spans';

const MIN_DATE_COUNT = 3;
const MONTH_COUNT = 12;

interface NumberPair {
  cell: Cell;
  numbers: [first: number, second: number];
}

function findNumberPair({ cell }: LatentCell): NumberPair | null {
  const { tokens, fieldSpans } = cell;
  if (tokens[0]?.kind !== 'number' || tokens[1]?.kind !== 'symbol' || tokens[2]?.kind !== 'number') return null;
  if (tokens[1].text === ',' || CONJUNCTIONS.has(tokens[1].text) || (fieldSpans[0]?.startIndex ?? Infinity) < 3)
    return null;
  const first = getTokenValue(tokens[0], 'day');
  const second = getTokenValue(tokens[2], 'day');
  return first && second ? { cell, numbers: [first, second] } : null;
}

/** Dates ascend and repeat a month. Hours, ages and scores do not do both. */
function areDates(dates: readonly CalendarDate[]): boolean {
  const keys = dates.map(getDayKey);
  return (
    dates.every(
      ({ month }, index) => (month ?? 0) <= MONTH_COUNT && (keys[index] ?? 0) < (keys[index + 1] ?? Infinity),
    ) && new Set(dates.map(({ month }) => month)).size < dates.length
  );
}

/** Reads the "03-14" or "03 | 14" that starts each of several lines as a date, on a page with no other dates. */
export function readNumberPairDates(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  if (latentCells.length < MIN_DATE_COUNT) return [];
  const pairs = latentCells.map(findNumberPair).filter((pair) => pair !== null);
  if (pairs.length < MIN_DATE_COUNT || cells.some((cell) => findSpan(cell.daySpans, 'date')?.value.type === 'calendar'))
    return [];
  // Small pairs are hours, unless the page prints its times otherwise.
  const hasLargeNumber = pairs.some(({ numbers }) => Math.max(...numbers) > MONTH_COUNT);
  if (!hasLargeNumber && countMatches(cells, hasTime) < pairs.length) return [];
  const dates = [
    pairs.map(({ numbers: [month, day] }) => createCalendarDate(month, day)),
    pairs.map(({ numbers: [day, month] }) => createCalendarDate(month, day)),
  ].find(areDates);
  return dates
    ? pairs.map(({ cell }, index) => [cell, replaceLeadingTokens(cell, 3, dates[index] as CalendarDate, 'number-pair')])
    : [];
}
