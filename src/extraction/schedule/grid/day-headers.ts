import { HORIZONTAL_AXIS } from './axis';
import { RESTORED_DAY_RULE_ID, restoreDays } from './restore-days';
import { isDaySpan } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { getBoundingBox, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';

const MIN_DAY_COLUMN_COUNT = 2;
const MIN_SLANTED_HEADER_COUNT = 3;

function isDayHeader(cell: Cell): boolean {
  return hasDay(cell) && !hasText(cell);
}

export function hasDayColumns(rows: readonly Cell[][]): boolean {
  return rows.some((row) => row.filter(isDayHeader).length >= MIN_DAY_COLUMN_COUNT);
}

function listWeekdayStarts({ tokens }: Cell): number[] {
  return tokens
    .filter((token, index) => hasCategory(token, 'weekday') && tokens[index - 1]?.kind !== 'symbol')
    .map((token) => token.start);
}

/** The corner of the grid can be joined to its headers: "Time Monday Tuesday Wednesday". */
function canHoldHeaders(cell: Cell): boolean {
  const { tokens } = cell;
  if (cell.spans.length === 0) return false;
  return (
    isDayHeader(cell) || (hasCategory(tokens[2], 'weekday') && listWeekdayStarts(cell).length === tokens.length - 1)
  );
}

/** Rejects most rows cheaply, as those of a list have one date each. */
function canHoldSeveralHeaders(row: readonly Cell[]): boolean {
  let dateCount = 0;
  for (const cell of row) {
    if (!canHoldHeaders(cell)) continue;
    const isOneDate = cell.daySpans.length === 1 && cell.daySpans[0]?.kind === 'date';
    if (!isOneDate || ++dateCount >= MIN_DAY_COLUMN_COUNT) return true;
  }
  return false;
}

/** Separates the headers of narrow columns that the OCR engine read as one line: "Wednesday Thursday". */
function splitWeekdays(page: Page, cell: Cell): Cell[] {
  const starts = cell.tokens.length > 1 ? listWeekdayStarts(cell) : [];
  return starts.length > 1 && canHoldHeaders(cell) ? splitCellAtOffsets(page, cell, starts) : [cell];
}

/** Returns the cells of `row` that each head a column with a day, or `null` when `row` is no such header. */
export function parseDayHeaders(page: Page, row: readonly Cell[]): Cell[] | null {
  if (!canHoldSeveralHeaders(row) || row.some(hasTime)) return null;
  const cells = flattenLists(row.map((cell) => splitWeekdays(page, cell)));
  const headers = cells.filter(isDayHeader);
  const isHeaderRow = headers.length >= MIN_DAY_COLUMN_COUNT && headers.length * 2 > cells.length;
  return isHeaderRow && headers.length <= MAX_COLUMN_COUNT ? restoreDays(headers, cells, HORIZONTAL_AXIS) : null;
}

/** Returns `row` with its day headers separated and restored, for columns that form no grid. */
export function splitDayHeaders(page: Page, row: Cell[]): Cell[] {
  const isHeaderRow = row.length > 1 && row.every(isDayHeader);
  const headers = isHeaderRow ? parseDayHeaders(page, row) : null;
  if (!headers || headers.length <= row.length) return row;
  // A header that has fallen into an adjacent row is not missing.
  const dayLines = page.lines.filter(({ spans }) => spans.some(isDaySpan));
  const isPrinted = (header: Cell): boolean =>
    dayLines.some((line) => getHorizontalGap(line, header) < 0 && getVerticalGap(line, header) < header.textHeight);
  return headers.filter((header) => header.daySpans[0]?.ruleId !== RESTORED_DAY_RULE_ID || !isPrinted(header));
}

function continuesHeaderRow(upper: readonly Cell[], lower: readonly Cell[]): boolean {
  if (upper.length + lower.length < MIN_SLANTED_HEADER_COUNT) return false;
  const upperEnd = upper[upper.length - 1];
  const lowerEnd = lower[lower.length - 1];
  if (!upperEnd || !lowerEnd || !isDayHeader(upperEnd) || !isDayHeader(lowerEnd)) return false;
  return (
    getVerticalGap(getBoundingBox(upper), getBoundingBox(lower)) < 0 &&
    upper.every((cell) => lower.every((other) => getHorizontalGap(cell, other) > 0))
  );
}

/** Joins the two rows into which a slanted row of day headers has fallen. */
export function joinHeaderRows(rows: readonly Cell[][]): Cell[][] {
  const joinedRows: Cell[][] = [];
  let previous: Cell[] = [];
  for (const row of rows) {
    const isContinuation = continuesHeaderRow(previous, row);
    previous = isContinuation ? previous.concat(row).sort((first, second) => first.left - second.left) : row;
    joinedRows[joinedRows.length - Number(isContinuation)] = previous;
  }
  return joinedRows;
}
