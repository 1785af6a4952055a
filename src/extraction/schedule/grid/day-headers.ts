import { hasCategory } from '../../grammar/token';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { MAX_COLUMN_COUNT } from '../cells/columns';
import { splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists } from '../collections';

const MIN_DAY_COLUMN_COUNT = 2;

function isDayHeader(cell: Cell): boolean {
  return hasDay(cell) && !hasText(cell);
}

/** Separates the headers of narrow columns that the OCR engine read as one line: "Wednesday Thursday". */
function splitWeekdays(page: Page, cell: Cell): Cell[] {
  const { tokens } = cell;
  if (tokens.length === 1 || !isDayHeader(cell)) return [cell];
  const starts = tokens.filter((token, index) => hasCategory(token, 'weekday') && tokens[index - 1]?.kind !== 'symbol');
  return splitCellAtOffsets(page, cell, starts.length > 1 ? starts.map((token) => token.start) : []);
}

/** Returns the cells of `row` that each head a column with a day, or `null` when `row` is no such header. */
export function parseDayHeaders(page: Page, row: readonly Cell[]): Cell[] | null {
  if (!row.some(isDayHeader) || row.some(hasTime)) return null;
  if (row.length > 2 && row.filter(hasDay).length === 1) return null;
  const cells = flattenLists(row.map((cell) => splitWeekdays(page, cell)));
  const headers = cells.filter(isDayHeader);
  const isHeaderRow = headers.length >= MIN_DAY_COLUMN_COUNT && headers.length * 2 > cells.length;
  return isHeaderRow && headers.length <= MAX_COLUMN_COUNT ? headers : null;
}
