import { confirmLatentCell, type LatentCell, type Replacement } from './latent-cell';
import { isHolidaySpan } from '../../grammar/span';
import { getVerticalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import { type Cell, hasDate, hasDay, hasTime } from '../cells/cell';

/** Multiple of the text height. A date further from a holiday belongs to another entry. */
const MAX_DATE_GAP = 1;

function isHolidayHeading({ cell, index, span }: LatentCell, cells: readonly Cell[]): boolean {
  if (!isHolidaySpan(span) || span.startIndex > 0) return false;
  const hasOwnTime = hasTime(cell) && !hasDay(cell) && (cell.timeSpans[0]?.startIndex ?? 0) <= span.endIndex + 1;
  if (span.endIndex < cell.tokens.length && !hasOwnTime) return false;
  const rowNeighbors = [cells[index - 1], cells[index + 1]].filter((other) => other && isSameRow(other, cell));
  if (rowNeighbors.some((other) => other && hasDay(other))) return false;
  const below = findLineBelow(cells, index);
  const hasPrintedDay = [findLineAbove(cells, index), below].some(
    (other) => other && hasDate(other) && getVerticalGap(other, cell) <= MAX_DATE_GAP * cell.textHeight,
  );
  return !hasPrintedDay && [cell, ...rowNeighbors, below].some((other) => other && hasTime(other));
}

/** Reads "Christmas Eve" as a day where it heads times. Next to a printed date, a holiday is a title. */
export function confirmHolidayHeadings(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  return latentCells.filter((latentCell) => isHolidayHeading(latentCell, cells)).map(confirmLatentCell);
}
