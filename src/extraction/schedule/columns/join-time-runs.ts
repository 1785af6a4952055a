import { groupRows, isSameRow } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { type Cell, createCell, hasDay, replaceCells } from '../cells/cell';

/** Two times side by side are more often a start and an end. */
const MIN_RUN_LENGTH = 3;
/** Multiple of the text height. The times of cards side by side are further apart. */
const MAX_RUN_GAP = 1.5;

/** Joins the showtimes that are printed side by side in one row. */
export function joinTimeRuns(page: Page, cells: Cell[]): Cell[] {
  const runs: Cell[][] = [];
  let run: Cell[] = [];
  for (const cell of cells) {
    if (cell.phrases.length > 0 || hasDay(cell) || cell.role !== null || cell.timeSpans[0]?.kind !== 'time') continue;
    const last = run[run.length - 1];
    if (last && isSameRow(last, cell) && cell.left - last.right <= MAX_RUN_GAP * cell.textHeight) run.push(cell);
    else runs.push((run = [cell]));
  }
  if (!runs.some((times) => times.length >= MIN_RUN_LENGTH)) return cells;
  const hasDayColumns = groupRows(cells.filter(hasDay)).some((days) => days.length > 1);
  if (hasDayColumns) return cells;
  const replacements = new Map<Cell, Cell | null>();
  for (const times of runs.filter(({ length }) => length > 1)) {
    for (const time of times) replacements.set(time, time === times[0] ? createCell(joinLines(page, times)) : null);
  }
  return replaceCells(cells, replacements);
}
