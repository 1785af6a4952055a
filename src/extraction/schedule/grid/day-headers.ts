import type { Weekday } from '../../../domain/time';
import { getTokenValue, hasCategory } from '../../grammar/token';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { MAX_COLUMN_COUNT } from '../cells/columns';
import { splitCellAtOffsets } from '../cells/split-cell';

const MIN_DAY_COLUMN_COUNT = 2;

/** Separates the headers of narrow columns that the OCR engine read as one line: "Wednesday Thursday". */
function splitWeekdays(page: Page, cell: Cell): Cell[] {
  const { tokens } = cell;
  if (!hasDay(cell) || tokens.length === 1) return [cell];
  const starts = tokens.filter((token, index) => hasCategory(token, 'weekday') && tokens[index - 1]?.kind !== 'symbol');
  return splitCellAtOffsets(page, cell, starts.length > 1 ? starts.map((token) => token.start) : []);
}

/** Returns the cells of `row` that each head a column with a day, or `null` when `row` is no such header. */
export function parseDayHeaders(page: Page, row: readonly Cell[]): Cell[] | null {
  if (!row.some(hasDay) || row.some(hasTime)) return null;
  const cells = row.flatMap((cell) => splitWeekdays(page, cell));
  const headers = cells.filter((cell) => hasDay(cell) && !hasText(cell));
  const isHeaderRow = headers.length >= MIN_DAY_COLUMN_COUNT && headers.length * 2 > cells.length;
  return isHeaderRow && headers.length <= MAX_COLUMN_COUNT ? headers : null;
}

/** Returns the weekday that a column header names in full, abbreviated or by an unambiguous initial. */
export function getHeaderWeekday({ tokens }: Cell): Weekday | undefined {
  return getTokenValue(tokens[0], 'weekday') ?? getTokenValue(tokens[0], 'weekdayCodes')?.[0];
}
