import { findMonthHeading } from './month-headings';
import { getFirstText, getLastText } from '../../annotation/line-text';
import type { Span } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import { getLineGap } from '../../layout/line-metrics';
import { findLineBelow } from '../../layout/neighbors';
import type { Page } from '../../layout/page';
import { LIST_SEPARATORS, RANGE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasDay, hasText, hasTime, replaceCells } from '../cells/cell';
import { hasCalendarDate, listCalendarDates } from '../timing/day-spans';

/** Multiples of the text height of the larger line. */
const MAX_GAP = { stacked: 0.9, beside: 1 };
const MAX_CHAIN_LENGTH = 3;
const MAX_WORD_HEIGHT_RATIO = 1.5;

function startsWithField({ fieldSpans }: Cell): boolean {
  return fieldSpans[0]?.startIndex === 0;
}

function endsWithField({ fieldSpans, tokens }: Cell): boolean {
  return fieldSpans.length > 0 && fieldSpans[fieldSpans.length - 1]?.endIndex === tokens.length;
}

function endsInsideRange(cell: Cell): boolean {
  const { spans, tokens } = cell;
  return (
    RANGE_WORDS.has(getLastText(cell)) &&
    (tokens.length === 1 || spans.some((span) => span.endIndex === tokens.length - 1))
  );
}

function startsInsideRange(cell: Cell): boolean {
  const first = cell.tokens[0];
  return hasCategory(first, 'meridiem') || RANGE_WORDS.has(first?.text ?? '');
}

/** "May 3, 10" continues with "and 17"; "May 3, 10," with "17, 24". The items of a bulleted list are separate. */
function continuesDateList(first: Cell, second: Cell): boolean {
  if (!first.daySpans.some((span) => span.endIndex >= first.tokens.length - 1)) return false;
  const dayIndex = LIST_SEPARATORS.has(getFirstText(second)) ? 1 : 0;
  const hasSeparator = dayIndex === 1 || LIST_SEPARATORS.has(getLastText(first));
  return hasSeparator && hasCategory(second.tokens[dayIndex], 'day') && getFirstText(first) !== '•';
}

/** "Monday, Wednesday," continues with "Friday 4pm". */
function continuesWeekdayList(upper: Cell, lower: Cell): boolean {
  const span = upper.daySpans[0];
  if (!span || hasCalendarDate(span) || hasTime(upper) || !hasCategory(lower.tokens[0], 'weekday')) return false;
  return LIST_SEPARATORS.has(getLastText(upper)) || (span.kind === 'weekdays' && hasTime(lower));
}

/** Returns whether the break between two lines separates a month from its day. */
function breaksDate(first: Cell, second: Cell): boolean {
  const lastToken = first.tokens[first.tokens.length - 1];
  const nextToken = second.tokens[0];
  if (endsWithField(first) && first.daySpans.some((span) => listCalendarDates(span)[0]?.month)) return false;
  if (startsWithField(second)) return false;
  if (lastToken?.kind === 'number')
    return hasCategory(lastToken, 'day') && hasCategory(nextToken, 'month') && !hasTime(first);
  return hasCategory(lastToken, 'month') && nextToken?.kind === 'number' && hasCategory(nextToken, 'day');
}

function continuesBeside(left: Cell, right: Cell): boolean {
  const textHeight = Math.max(left.textHeight, right.textHeight);
  if (right.left - left.right > MAX_GAP.beside * textHeight || right.left < left.left || !isSameRow(left, right))
    return false;
  if (textHeight > MAX_WORD_HEIGHT_RATIO * Math.min(left.textHeight, right.textHeight)) return false;
  return (
    endsInsideRange(left) ||
    (startsInsideRange(right) && !startsInsideRange(left)) ||
    (left.tokens.length + right.tokens.length > 2 && breaksDate(left, right))
  );
}

function continuesBelow(upper: Cell, lower: Cell): boolean {
  if (getLineGap(upper, lower) > MAX_GAP.stacked) return false;
  // A date and a dash above a dated row have lost their own text.
  if (endsInsideRange(upper)) return hasText(upper) || !hasText(lower) || !hasDay(lower);
  if (continuesDateList(upper, lower) || continuesWeekdayList(upper, lower)) return true;
  if (hasCategory(lower.tokens[0], 'meridiem')) return true;
  if (startsInsideRange(lower))
    return !startsInsideRange(upper) && (lower.tokens.length === 1 || !hasText(lower) || lower.spans.length === 0);
  // A line that only names a month is a heading or part of a badge.
  if (upper.tokens.length === 1 || lower.tokens.length === 1 || !breaksDate(upper, lower)) return false;
  return upper.spans.length > 1 || !findMonthHeading(upper);
}

/** Most lines end with a complete value, and the next starts with another or with a name. */
function canContinue(first: Cell, second: Cell): boolean {
  if (!endsWithField(first) || first.daySpans[0]?.kind === 'weekdays') return true;
  const token = second.tokens[0];
  return !startsWithField(second) && (second.spans[0]?.startIndex === 0 || !hasCategory(token, 'name'));
}

function findContinuation(cells: readonly Cell[], index: number): Cell | undefined {
  const cell = cells[index] as Cell;
  const right = cells[index + 1];
  if (
    right &&
    canContinue(cell, right) &&
    (right.spans.length > 0 || (right.tokens.length === 1 && startsInsideRange(right))) &&
    continuesBeside(cell, right)
  )
    return right;
  const below = findLineBelow(cells, index);
  return below && canContinue(cell, below) && continuesBelow(cell, below) ? below : undefined;
}

/** Joins the lines across which a date or a time continues: "9:00 -" and "10:30", "Quiz, Friday May" and "7, 8pm". */
export function joinBrokenTimings(page: Page, cells: Cell[]): Cell[] {
  const replacements = new Map<Cell, Cell | null>();
  cells.forEach((first, index) => {
    const { spans, tokens, text } = first;
    if (spans.length === 0 || (spans[spans.length - 1] as Span).endIndex < tokens.length - 1) return;
    let next = findContinuation(cells, index);
    if (!next || replacements.has(first)) return;
    const chain = [first];
    while (next && !replacements.has(next) && chain.push(next) < MAX_CHAIN_LENGTH)
      next = findContinuation(cells, cells.indexOf(next, index));
    const joined = createCell(joinLines(page, chain));
    if (!joined.fieldSpans.some(({ start, end }) => start < text.length && end > text.length)) return;
    for (const cell of chain) replacements.set(cell, cell === first ? joined : null);
  });
  return replaceCells(cells, replacements);
}
