import { HORIZONTAL_AXIS } from './axis';
import { RESTORED_DAY_RULE_ID, restoreDays } from './restore-days';
import { isDaySpan, isTimeSpan } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { getBoundingBox, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { type Cell, hasDate, hasDay, hasText, hasTime } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';
import { countMatches } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';
import { findFirstDate } from '../timing/day-spans';

const MIN_DAY_COLUMN_COUNT = 2;
const MIN_PICKER_DAY_COUNT = 5;
/** A date picker and the date below it lie within this many lines of the top. */
const MAX_PICKER_LINE_COUNT = 50;
const MIN_SLANTED_HEADER_COUNT = 3;

function isDayHeader(cell: Cell): boolean {
  return hasDay(cell) && !hasText(cell);
}

export function hasDayColumns(rows: readonly Cell[][]): boolean {
  return rows.some((row) => countMatches(row, isDayHeader) >= MIN_DAY_COLUMN_COUNT);
}

function listWeekdayStarts({ tokens }: Cell): number[] {
  const starts: number[] = [];
  let followsSymbol = false;
  for (const token of tokens) {
    if (!followsSymbol && hasCategory(token, 'weekday')) starts.push(token.start);
    followsSymbol = token.kind === 'symbol';
  }
  return starts;
}

/** The corner of the grid can be joined to its headers: "Time Monday Tuesday Wednesday". */
function canHoldHeaders(cell: Cell): boolean {
  const { tokens } = cell;
  return (
    isDayHeader(cell) || (hasCategory(tokens[2], 'weekday') && listWeekdayStarts(cell).length === tokens.length - 1)
  );
}

/** The OCR engine reads the headers of narrow columns as one line: "Wednesday Thursday". */
function hasJoinedHeaders(cell: Cell): boolean {
  const isOneDate = cell.daySpans.length === 1 && cell.daySpans[0]?.kind === 'date' && !hasText(cell);
  return !isOneDate && canHoldHeaders(cell) && listWeekdayStarts(cell).length > 1;
}

/** Rejects most rows cheaply. Days fill most of a header row, so one stands in its middle or at its end. */
export function canHoldSeveralHeaders(row: readonly Cell[]): boolean {
  if (row.length === 0) return false;
  const middle = row[row.length >> 1] as Cell;
  const cell = hasDay(middle) ? middle : (row[row.length - 1] as Cell);
  if (cell.spans.length === 0 || !canHoldHeaders(cell)) return false;
  return (row.length > 1 && countMatches(row, canHoldHeaders) >= MIN_DAY_COLUMN_COUNT) || hasJoinedHeaders(cell);
}

function splitWeekdays(page: Page, cell: Cell): Cell[] {
  return hasJoinedHeaders(cell) ? splitCellAtOffsets(page, cell, listWeekdayStarts(cell)) : [cell];
}

/** Returns the cells of `row` that each head a column with a day, or `null` when `row` is no such header. */
export function parseDayHeaders(page: Page, row: readonly Cell[]): Cell[] | null {
  if (!canHoldSeveralHeaders(row) || row.some(hasTime)) return null;
  const cells = row.some(hasJoinedHeaders) ? row.flatMap((cell) => splitWeekdays(page, cell)) : row;
  const headers = cells.filter(isDayHeader);
  const isHeaderRow = headers.length >= MIN_DAY_COLUMN_COUNT && headers.length * 2 > cells.length;
  return isHeaderRow && headers.length <= MAX_COLUMN_COUNT ? restoreDays(headers, cells, HORIZONTAL_AXIS) : null;
}

/** An app shows a week of dates to choose from, and prints the chosen date again before its first time. */
function isDatePicker(page: Page, days: readonly Cell[]): boolean {
  if (days.length < MIN_PICKER_DAY_COUNT || !days.every(hasDate)) return false;
  const { bottom } = getBoundingBox(days);
  const lines = page.lines.slice(0, MAX_PICKER_LINE_COUNT);
  const timeLine = lines.find((line) => line.top > bottom && line.spans.some(isTimeSpan));
  return lines.some(({ top, text, spans }) => {
    if (!timeLine || top <= bottom || top >= timeLine.bottom) return false;
    return days.some(({ daySpans }) => findFirstDate(daySpans)?.day === (findFirstDate(spans)?.day ?? Number(text)));
  });
}

/** Returns `row` with its day headers separated and restored, for columns that form no grid. Drops a date picker. */
export function splitDayHeaders(page: Page, row: Cell[]): Cell[] {
  const isHeaderRow = row.length > 1 && isDayHeader(row[row.length - 1] as Cell) && isDayHeader(row[0] as Cell);
  const headers = isHeaderRow ? parseDayHeaders(page, row) : null;
  if (headers && isDatePicker(page, headers)) return [];
  if (!headers || headers.length <= countMatches(row, isDayHeader)) return row;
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
