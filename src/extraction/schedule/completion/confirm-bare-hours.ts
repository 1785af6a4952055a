import type { LatentCell, Replacement } from './latent-cell';
import { isSameRow } from '../../layout/grouping';
import { type Cell, createTimingCell, hasDay, hasTime } from '../cells/cell';

/** The first hour of a working day. */
const START_HOURS = { min: 6, max: 12 };

/** Reads "9-5" as hours where several days each have such a range beside them. */
export function confirmBareHours(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const ranges = latentCells.filter(({ cell, index, span }) => {
    if (span.kind !== 'timeRange' || span.endIndex - span.startIndex < cell.tokens.length) return false;
    const { hour } = span.value.start;
    const day = cells[index - 1];
    return hour >= START_HOURS.min && hour <= START_HOURS.max && day && hasDay(day) && isSameRow(day, cell);
  });
  if (ranges.length < 2 || ranges.length <= cells.filter(hasTime).length) return [];
  return ranges.map(({ cell }) => [cell, createTimingCell(cell)]);
}
