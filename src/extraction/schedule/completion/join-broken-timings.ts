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
import { type Cell, createCell, hasDate, hasDay, hasText, replaceCells } from '../cells/cell';
import { findFirstDate } from '../timing/day-spans';

/** Multiples of the text height of the larger line. */
const MAX_GAP = { stacked: 0.9, beside: 1 };
const MAX_CHAIN_LENGTH = 3;

function endsInsideRange(cell: Cell): boolean {
  return RANGE_WORDS.has(getLastText(cell));
}

function startsInsideRange(cell: Cell): boolean {
  return hasCategory(cell.tokens[0], 'meridiem') || RANGE_WORDS.has(getFirstText(cell));
}

/** "May 3, 10" continues with "and 17", and "Monday, Wednesday," with "Friday". Bulleted items are separate. */
function continuesDayList(upper: Cell, lower: Cell): boolean {
  const dayIndex = LIST_SEPARATORS.has(getFirstText(lower)) ? 1 : 0;
  if (dayIndex === 0 && !LIST_SEPARATORS.has(getLastText(upper))) return false;
  return (
    hasDay(upper) &&
    hasCategory(lower.tokens[dayIndex], hasDate(upper) ? 'day' : 'weekday') &&
    getFirstText(upper) !== '•'
  );
}

/** Returns whether the break between two lines separates a month from its day. */
function breaksDate(first: Cell, second: Cell): boolean {
  if (second.fieldSpans[0]?.startIndex === 0 || findFirstDate(first.daySpans)?.month) return false;
  const lastToken = first.tokens[first.tokens.length - 1];
  const nextToken = second.tokens[0];
  return lastToken?.kind === 'number'
    ? hasCategory(nextToken, 'month') && hasCategory(lastToken, 'day')
    : nextToken?.kind === 'number' && hasCategory(lastToken, 'month');
}

function continuesBeside(left: Cell, right: Cell): boolean {
  const textHeight = Math.max(left.textHeight, right.textHeight);
  if (right.left - left.right > MAX_GAP.beside * textHeight || right.left < left.left || !isSameRow(left, right))
    return false;
  return (
    (endsInsideRange(left) && right.spans.length > 0) ||
    startsInsideRange(right) ||
    (left.tokens.length + right.tokens.length > 2 && breaksDate(left, right))
  );
}

function continuesBelow(upper: Cell, lower: Cell): boolean {
  if (getLineGap(upper, lower) > MAX_GAP.stacked) return false;
  // A date and a dash above a dated row have lost their own text.
  if (endsInsideRange(upper)) return hasText(upper) || !hasText(lower) || !hasDay(lower);
  if (continuesDayList(upper, lower) || hasCategory(lower.tokens[0], 'meridiem')) return true;
  if (startsInsideRange(lower)) return !startsInsideRange(upper) && (!hasText(lower) || lower.spans.length === 0);
  // A line that only names a month is a heading or part of a badge.
  if (upper.tokens.length === 1 || lower.tokens.length === 1 || !breaksDate(upper, lower)) return false;
  return upper.spans.length > 1 || !findMonthHeading(upper);
}

function findContinuation(cells: readonly Cell[], index: number): Cell | undefined {
  const cell = cells[index] as Cell;
  const right = cells[index + 1];
  if (right && continuesBeside(cell, right)) return right;
  const below = findLineBelow(cells, index);
  return below && continuesBelow(cell, below) ? below : undefined;
}

/** "- 10:30", "pm", "and 17". */
function startsInsideTiming(cell: Cell): boolean {
  return startsInsideRange(cell) || (cell.tokens[1]?.kind === 'number' && LIST_SEPARATORS.has(getFirstText(cell)));
}

function endsWithCompleteField({ fieldSpans, tokens }: Cell): boolean {
  const span = fieldSpans.length > 0 ? fieldSpans[fieldSpans.length - 1] : undefined;
  const lacksMonth = span?.kind === 'date' && span.value.type === 'calendar' && span.value.month === null;
  return span?.endIndex === tokens.length && !lacksMonth;
}

/** Joins the lines across which a date or a time continues: "9:00 -" and "10:30", "Quiz, Friday May" and "7, 8pm". */
export function joinBrokenTimings(page: Page, cells: Cell[]): Cell[] {
  const replacements = new Map<Cell, Cell | null>();
  const hasTimingSuffix = cells.some(startsInsideTiming);
  cells.forEach((first, index) => {
    const { spans, tokens, text } = first;
    if (spans.length === 0 || (spans[spans.length - 1] as Span).endIndex < tokens.length - 1) return;
    if (!hasTimingSuffix && endsWithCompleteField(first)) return;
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
