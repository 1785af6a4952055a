import { hasCategory } from '../../grammar/token';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { MAX_COLUMN_COUNT } from '../cells/columns';
import { splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists } from '../collections';

const MIN_DAY_COLUMN_COUNT = 2;

/** Separates the headers of narrow columns that the OCR engine read as one line: "Wednesday Thursday". */
function splitWeekdays(page: Page, cell: Cell): Cell[] {
  const { tokens } = cell;
  if (!hasDay(cell) || tokens.length === 1 || hasText(cell)) return [cell];
  const starts = tokens.filter((token, index) => hasCategory(token, 'weekday') && tokens[index - 1]?.kind !== 'symbol');
  return splitCellAtOffsets(page, cell, starts.length > 1 ? starts.map((token) => token.start) : []);
}

/** Returns the cells of `row` that each head a column with a day, or `null` when `row` is no such header. */
export function parseDayHeaders(page: Page, row: readonly Cell[]): Cell[] | null {
  const dayCount = row.filter(hasDay).length;
  if (dayCount === 0 || (dayCount === 1 && row.length > 2) || row.some(hasTime)) return null;
  const cells = flattenLists(row.map((cell) => splitWeekdays(page, cell)));
  const headers = cells.filter((cell) => hasDay(cell) && !hasText(cell));
  const isHeaderRow = headers.length >= MIN_DAY_COLUMN_COUNT && headers.length * 2 > cells.length;
  return isHeaderRow && headers.length <= MAX_COLUMN_COUNT ? headers : null;
}
