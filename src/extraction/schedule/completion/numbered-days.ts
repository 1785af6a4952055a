import type { LatentCell, Replacement } from './latent-cell';
import { CUES, hasCue } from '../../annotation/cues';
import { getTokenText, getTokenValue } from '../../grammar/token';
import { DAY_LABELS } from '../../locales/en/schedule/timing-words';
import { getEpochDay } from '../../resolution/calendar-math';
import { type Cell, replaceLeadingTokens } from '../cells/cell';
import { convertToDate, hasCalendarDate, listCalendarDates } from '../timing/day-spans';

/** Any year that is no leap year, for a period without one. */
const DEFAULT_YEAR = 2001;

function getDayNumber({ tokens, daySpans }: Cell): number | undefined {
  return daySpans.length === 0 && DAY_LABELS.has(getTokenText(tokens, 0))
    ? getTokenValue(tokens[1], 'number')
    : undefined;
}

/** Dates the headings "Day 1" and "Day 2" from the period of the page, where that is its only date. */
export function readNumberedDays(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const headings = latentCells.filter(({ cell }) => getDayNumber(cell) !== undefined);
  if (headings.length < 2) return [];
  const [period, otherDate] = cells
    .filter((cell) => !hasCue(cell, CUES.deadline))
    .flatMap((cell) => cell.daySpans.filter(hasCalendarDate));
  const [first, last] = period && !otherDate ? listCalendarDates(period) : [];
  const month = first?.month ?? last?.month;
  if (!first || !last || !month || first.isOrderAmbiguous) return [];
  const dayBefore = getEpochDay(last.year ?? DEFAULT_YEAR, month, first.day) - 1;
  return headings.map(({ cell }) => {
    const date = { ...convertToDate(dayBefore + (getDayNumber(cell) ?? 1)), year: last.year };
    return [cell, replaceLeadingTokens(cell, 2, date, 'numbered-day')];
  });
}
