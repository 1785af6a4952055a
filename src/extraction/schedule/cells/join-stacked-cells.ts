import { type Cell, createCell, hasText, replaceCells } from './cell';
import { getFirstText, getLastText } from '../../annotation/line-text';
import { hasCategory } from '../../grammar/token';
import { createCalendarDate } from '../../grammar/values';
import { joinLines } from '../../layout/join-lines';
import { getLineGap } from '../../layout/line-metrics';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import type { Page } from '../../layout/page';
import { LIST_SEPARATORS, RANGE_WORDS } from '../../locales/en/schedule/timing-words';
import { listCalendarDates } from '../timing/day-spans';

type DatePart = 'weekday' | 'month' | 'day';

/** Multiple of the text height of the larger line. */
const MAX_STACKED_GAP = 0.9;
const MAX_STACK_SIZE = 3;

export const EMPTY_BADGE_RULE_ID = 'badge-without-day';

/** Returns the date component that is the whole text of `cell`. A day can be a range: "28-29". */
function getDatePart({ tokens }: Cell): DatePart | null {
  const first = tokens[0];
  if (first?.kind === 'number' && hasCategory(first, 'day')) {
    return tokens.length === 1 || (tokens.length === 3 && tokens[1]?.text === '-' && hasCategory(tokens[2], 'day'))
      ? 'day'
      : null;
  }
  if (tokens.length !== 1) return null;
  if (hasCategory(first, 'month')) return 'month';
  return hasCategory(first, 'weekday') ? 'weekday' : null;
}

function endsInsideRange(cell: Cell): boolean {
  const { spans, tokens } = cell;
  return (
    RANGE_WORDS.has(getLastText(cell)) &&
    (tokens.length === 1 || spans[spans.length - 1]?.endIndex === tokens.length - 1)
  );
}

function startsInsideRange(cell: Cell): boolean {
  const first = cell.tokens[0];
  return (
    hasCategory(first, 'meridiem') ||
    (RANGE_WORDS.has(first?.text ?? '') && (cell.tokens.length === 1 || !hasText(cell)))
  );
}

/** "May 3, 10" continues with "and 17"; "May 3, 10," with "17, 24". The items of a bulleted list are separate. */
function continuesDateList(upper: Cell, lower: Cell): boolean {
  const dayIndex = LIST_SEPARATORS.has(getFirstText(lower)) ? 1 : 0;
  const hasSeparator = dayIndex === 1 || LIST_SEPARATORS.has(getLastText(upper));
  if (!hasSeparator || !hasCategory(lower.tokens[dayIndex], 'day') || getFirstText(upper) === '•') return false;
  return upper.daySpans.some((span) => span.endIndex >= upper.tokens.length - 1);
}

function isBareDate(cell: Cell): boolean {
  const span = cell.fieldSpans[0];
  return (
    span !== undefined &&
    span.endIndex - span.startIndex === cell.tokens.length &&
    listCalendarDates(span)[0]?.weekday === null
  );
}

function continuesStack(stack: readonly Cell[], upper: Cell, lower: Cell): boolean {
  if (getLineGap(upper, lower) > MAX_STACKED_GAP) return false;
  if (endsInsideRange(upper) || (startsInsideRange(lower) && !startsInsideRange(upper))) return true;
  if (continuesDateList(upper, lower)) return true;
  if (stack.length === 1 && isBareDate(lower)) return getDatePart(upper) === 'weekday';
  const part = getDatePart(lower);
  return part !== null && stack.every((cell) => ![null, part].includes(getDatePart(cell)));
}

function joinStack(page: Page, first: Cell, stack: readonly Cell[]): Cell | null {
  const joined = createCell(joinLines(page, stack));
  const breakOffset = first.text.length;
  const crossesLines = joined.fieldSpans.some(({ start, end }) => start < breakOffset && end > breakOffset);
  return crossesLines || stack.length > 2 ? joined : null;
}

/** OCR often misses a lone digit. The badge's event is kept, on the first of the month and flagged. */
function completeEmptyBadge(cell: Cell): Cell {
  const span = cell.spans[0];
  if (span?.kind !== 'period' || getDatePart(cell) !== 'month') return cell;
  const value = createCalendarDate(span.value.month, 1);
  return createCell({
    ...cell,
    bottom: cell.bottom + 2 * cell.textHeight,
    spans: [{ ...span, kind: 'date', value, isLatent: false, ruleId: EMPTY_BADGE_RULE_ID }],
  });
}

/** Returns the line below each line that is, or is followed by, an incomplete date or time. */
function findLinesBelow(cells: readonly Cell[]): Map<Cell, Cell> {
  const cellsBelow = new Map<Cell, Cell>();
  cells.forEach((cell, index) => {
    if (cell.spans.length === 0 && cell.tokens.length > 2 && hasText(cell)) return;
    const lastText = getLastText(cell);
    const isOpenEnded = getDatePart(cell) !== null || RANGE_WORDS.has(lastText) || LIST_SEPARATORS.has(lastText);
    const lower = isOpenEnded && findLineBelow(cells, index);
    if (lower) cellsBelow.set(cell, lower);
    const upper = (startsInsideRange(cell) || LIST_SEPARATORS.has(getFirstText(cell))) && findLineAbove(cells, index);
    if (upper) cellsBelow.set(upper, cell);
  });
  return cellsBelow;
}

function collectStack(first: Cell, cellsBelow: Map<Cell, Cell>): Cell[] {
  const stack = [first];
  let upper = first;
  for (let lower = cellsBelow.get(first); lower && stack.length < MAX_STACK_SIZE; lower = cellsBelow.get(lower)) {
    if (!continuesStack(stack, upper, lower)) break;
    stack.push((upper = lower));
  }
  const next = cellsBelow.get(upper);
  const headsDayList = stack.length === 2 && next && getDatePart(first) === 'month' && getDatePart(next) === 'day';
  return headsDayList ? [first] : stack;
}

/** Joins each date badge ("SAT", "MAR", "13") and each wrapped range ("9:00 -", "10:30") into one cell. */
export function joinStackedCells(page: Page, cells: Cell[]): Cell[] {
  const cellsBelow = findLinesBelow(cells);
  if (cellsBelow.size === 0) return cells;
  const replacements = new Map<Cell, Cell | null>();
  for (const cell of cells.filter((upper) => cellsBelow.has(upper))) {
    const stack = collectStack(cell, cellsBelow);
    const joined = stack.length > 1 && !stack.some((part) => replacements.has(part)) && joinStack(page, cell, stack);
    if (joined) for (const part of stack) replacements.set(part, part === cell ? joined : null);
  }
  const joinedCells = replaceCells(cells, replacements);
  const badgeCount = [...replacements.keys()].filter((cell) => getDatePart(cell) === 'month').length;
  const hasBadges = badgeCount > 1 && badgeCount > joinedCells.filter((cell) => getDatePart(cell) === 'day').length;
  return hasBadges ? joinedCells.map(completeEmptyBadge) : joinedCells;
}
