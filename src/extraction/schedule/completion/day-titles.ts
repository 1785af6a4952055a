import type { LatentCell, Replacement } from './latent-cell';
import { confirmSpan, isHolidaySpan } from '../../grammar/span';
import { type Cell, hasDay, hasTime } from '../cells/cell';
import { countMatches } from '../collections';

const MIN_TITLE_COUNT = { weekday: 3, holiday: 2 };

function hasDayTitle({ cell, span }: LatentCell): boolean {
  if (span.kind !== 'date') return false;
  return span.value.type === 'weekday' ? !span.isLatent : isHolidaySpan(span) && hasTime(cell);
}

/** Dates "Taco Tuesday" or "Good Friday Service 7pm" by its name, where several titles each name another day. */
export function readDayTitles(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const titles = latentCells.filter(hasDayTitle);
  if (titles.length < MIN_TITLE_COUNT.holiday) return [];
  const areHolidays = titles.every(({ span }) => isHolidaySpan(span));
  const dayNames = new Set(titles.map(({ cell, span }) => cell.text.slice(span.start, span.end).toLowerCase()));
  if (dayNames.size < (areHolidays ? titles.length : Math.max(titles.length, MIN_TITLE_COUNT.weekday))) return [];
  // One other day can be the week to which the weekdays belong.
  if (countMatches(cells, hasDay) > (areHolidays ? 0 : 1)) return [];
  return titles.map(({ cell, span }) => [cell, { ...cell, daySpans: [confirmSpan(span)] }]);
}
