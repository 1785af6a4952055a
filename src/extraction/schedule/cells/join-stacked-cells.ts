import { getLineGap } from '../../flyer/flyer';
import { getFirstText, getLastText } from '../../flyer/phrase';
import { type Cell, createCell, hasDay, hasText } from './cell';

import { hasCategory } from '../../grammar/token';
import { createCalendarDate } from '../../grammar/values';
import { joinLines } from '../../layout/join-lines';
import { findLineBelow } from '../../layout/neighbors';
import type { Page } from '../../layout/page';
import { LIST_SEPARATORS, RANGE_WORDS } from '../../locales/en/schedule/schedule-words';
import { listCalendarDates } from '../timing/day-spans';

type DatePart = 'weekday' | 'month' | 'day';

/** Multiple of the text height of the larger line. */
const MAX_STACKED_GAP = 0.9;
const MAX_STACK_SIZE = 3;

export const EMPTY_BADGE_RULE_ID = 'badge-without-day';

/** Returns the date component that is the whole text of `cell`. A day can be a range: "28-29". */
function getDatePart({ tokens }: Cell): DatePart | null {
  const [first, separator, last] = tokens;
  if (first?.kind === 'number' && hasCategory(first, 'day')) {
    return tokens.length === 1 || (tokens.length === 3 && separator?.text === '-' && hasCategory(last, 'day'))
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

/** "May 3, 10" continues with "and 17"; "May 3, 10," with "17, 24". */
function continuesDateList(upper: Cell, lower: Cell): boolean {
  const dayIndex = LIST_SEPARATORS.has(getFirstText(lower)) ? 1 : 0;
  const hasSeparator = dayIndex === 1 || LIST_SEPARATORS.has(getLastText(upper));
  return hasSeparator && hasDay(upper) && hasCategory(lower.tokens[dayIndex], 'day');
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

/** Joins each date badge ("SAT", "MAR", "13") and each wrapped range ("9:00 -", "10:30") into one cell. */
export function joinStackedCells(page: Page, cells: readonly Cell[]): Cell[] {
  const cellsBelow = new Map<Cell, Cell>();
  cells.forEach((cell, index) => {
    const canStack = getDatePart(cell) !== null || cell.spans.length > 0 || endsInsideRange(cell);
    const lower = canStack && findLineBelow(cells, index);
    if (lower) cellsBelow.set(cell, lower);
  });
  const joinedCells: Cell[] = [];
  const consumedCells = new Set<Cell>();
  for (const cell of cells) {
    if (consumedCells.has(cell)) continue;
    const stack = [cell];
    let upper = cell;
    for (let lower = cellsBelow.get(cell); lower && stack.length < MAX_STACK_SIZE; lower = cellsBelow.get(lower)) {
      if (consumedCells.has(lower) || !continuesStack(stack, upper, lower)) break;
      stack.push((upper = lower));
    }
    const next = cellsBelow.get(upper);
    const headsDayList = stack.length === 2 && next && getDatePart(cell) === 'month' && getDatePart(next) === 'day';
    const joined = stack.length > 1 && !headsDayList ? joinStack(page, cell, stack) : null;
    if (joined) for (const part of stack) consumedCells.add(part);
    joinedCells.push(joined ?? cell);
  }
  const badgeCount = [...consumedCells].filter((cell) => getDatePart(cell) === 'month').length;
  return badgeCount > 1 && badgeCount > joinedCells.filter((cell) => getDatePart(cell) === 'day').length
    ? joinedCells.map(completeEmptyBadge)
    : joinedCells;
}
