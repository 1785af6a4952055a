import { confirmSpan } from '../../grammar/span';
import { getVerticalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import { type Cell, createCell, hasDay, hasTime, replaceCells } from '../cells/cell';
import { hasCalendarDate } from '../timing/day-spans';

/** Multiple of the text height. A date further from a holiday belongs to another entry. */
const MAX_DATE_GAP = 1;

function isHolidayHeading(cells: readonly Cell[], cell: Cell, index: number): boolean {
  const span = cell.spans[0];
  if (span?.kind !== 'date' || span.value.type !== 'holiday' || span.startIndex > 0) return false;
  const hasOwnTime = hasTime(cell) && !hasDay(cell) && (cell.timeSpans[0]?.startIndex ?? 0) <= span.endIndex + 1;
  if (span.endIndex < cell.tokens.length && !hasOwnTime) return false;
  const rowNeighbors = [cells[index - 1], cells[index + 1]].filter((other) => other && isSameRow(other, cell));
  if (rowNeighbors.some((other) => other && hasDay(other))) return false;
  const below = findLineBelow(cells, index);
  const hasPrintedDay = [findLineAbove(cells, index), below].some(
    (other) => other?.daySpans.some(hasCalendarDate) && getVerticalGap(other, cell) <= MAX_DATE_GAP * cell.textHeight,
  );
  return !hasPrintedDay && [cell, ...rowNeighbors, below].some((other) => other && hasTime(other));
}

/** Reads "Christmas Eve" as a day where it heads times. Next to a printed date, a holiday is a title. */
export function applyHolidayHeadings(cells: Cell[]): Cell[] {
  const headings = cells.filter((cell, index) => isHolidayHeading(cells, cell, index));
  if (headings.length === 0) return cells;
  return replaceCells(
    cells,
    new Map(
      headings.map((cell) => [
        cell,
        createCell({ ...cell, spans: cell.spans.map((span, index) => (index === 0 ? confirmSpan(span) : span)) }),
      ]),
    ),
  );
}
