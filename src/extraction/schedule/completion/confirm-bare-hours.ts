import { isSameRow } from '../../layout/grouping';
import { type Cell, createTimingCell, hasDay, hasTime, replaceCells } from '../cells/cell';

/** The first hour of a working day. */
const START_HOURS = { min: 6, max: 12 };

function isBareHours({ spans, tokens }: Cell): boolean {
  const span = spans[0];
  if (span?.kind !== 'timeRange' || !span.isLatent || span.endIndex - span.startIndex < tokens.length) return false;
  const { start, end } = span.value;
  return start.hour >= START_HOURS.min && start.hour <= START_HOURS.max && (end?.hour ?? 0) > 0;
}

/** Reads "9-5" as hours where several days each have such a range beside them. */
export function confirmBareHours(cells: Cell[]): Cell[] {
  const ranges = cells.filter((cell, index) => {
    const day = index > 0 && isBareHours(cell) ? cells[index - 1] : undefined;
    return day && hasDay(day) && isSameRow(day, cell);
  });
  if (ranges.length < 2 || ranges.length <= cells.filter(hasTime).length) return cells;
  return replaceCells(cells, new Map(ranges.map((cell) => [cell, createTimingCell(cell)])));
}
