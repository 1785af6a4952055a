import { addSideCells } from './add-side-cells';
import { divideStacks } from './divide-stacks';
import { createStacks, type Stack } from './stacks';
import { trimStacks } from './trim-stacks';
import type { Span } from '../../grammar/span';
import { type Cell, excludeCells, hasDate, hasDay } from '../cells/cell';
import { listSharedCells } from '../schedule-entry';
import { convertToWeekly, hasCalendarDate, removeRestatedWeekdays } from '../timing/day-spans';

/** The cells of one row or card. */
export interface CellRecord {
  anchor: Cell;
  cells: Cell[];
}

function createRecord({ anchor, above, below }: Stack): CellRecord {
  const cells = above.length > 0 ? above.reverse().concat(anchor) : [anchor];
  return { anchor, cells: below.length > 0 ? cells.concat(below) : cells };
}

/**
 * Groups `cells` into one record per anchor: first the lines in the anchor's column, then the cells beside those.
 * `barriers` belong to no record, and no record extends across one.
 */
export function groupRecords(
  cells: readonly Cell[],
  anchors: readonly Cell[],
  barriers: readonly Cell[],
): CellRecord[] {
  const stacks = createStacks(cells, anchors, barriers);
  divideStacks(stacks);
  trimStacks(stacks);
  return completeRecords(stacks.map(createRecord), cells, barriers);
}

/** Adds to `records` the members of `cells` that are beside them and not among `barriers`. */
export function completeRecords(
  records: CellRecord[],
  cells: readonly Cell[],
  barriers: readonly Cell[],
): CellRecord[] {
  const otherCells = listSharedCells(cells, records);
  addSideCells(records, barriers.length > 0 ? excludeCells(otherCells, barriers) : otherCells);
  return records;
}

/** A weekday or an end date in another cell completes the anchor's date. */
export function listDaySpans(anchor: Cell, cells: readonly Cell[]): Span[] {
  let spans: Span[] | undefined;
  for (const cell of cells)
    if (cell !== anchor && hasDay(cell) && !cell.isProse) spans = spans?.concat(cell.daySpans) ?? cell.daySpans;
  if (!spans) return anchor.daySpans;
  const otherSpans = spans.filter((span) => span.kind === 'endDate' || hasCalendarDate(span) !== hasDate(anchor));
  const isTerm = otherSpans.some((span) => span.kind === 'endDate' || span.kind === 'dateRange');
  return removeRestatedWeekdays((isTerm ? anchor.daySpans.map(convertToWeekly) : anchor.daySpans).concat(otherSpans));
}
