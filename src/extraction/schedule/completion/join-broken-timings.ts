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
const MAX_GAP = { stacked: 0.9, beside: 1, word: 0.6 };
const MAX_CHAIN_LENGTH = 3;
/** In characters. A capitalized word that is longer than "AND" or "PM" continues no timing. */
const MAX_CONNECTIVE_LENGTH = 3;

function endsInsideRange(cell: Cell): boolean {
  return RANGE_WORDS.has(getLastText(cell));
}

function startsInsideRange(cell: Cell): boolean {
  return RANGE_WORDS.has(getFirstText(cell)) || hasCategory(cell.tokens[0], 'meridiem');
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
  const gap = (right.left - left.right) / Math.max(left.textHeight, right.textHeight);
  if (gap > MAX_GAP.beside || right.left < left.left || !isSameRow(left, right)) return false;
  return (
    (endsInsideRange(left) && right.spans.length > 0) ||
    startsInsideRange(right) ||
    (gap <= MAX_GAP.word && left.tokens.length === 1 && hasCategory(left.tokens[0], 'weekday') && hasDate(right)) ||
    (left.tokens.length + right.tokens.length > 2 && breaksDate(left, right))
  );
}

function continuesBelow(upper: Cell, lower: Cell): boolean {
  if (getLineGap(upper, lower) > MAX_GAP.stacked) return false;
  // A date or a time with a dash, above another row, has lost its own text.
  if (endsInsideRange(upper)) return hasText(upper) || !(endsInsideRange(lower) || (hasDay(lower) && hasText(lower)));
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
  const token = cell.tokens[0];
  if (
    token === undefined ||
    token.kind === 'number' ||
    (token.isCapitalized && token.text.length > MAX_CONNECTIVE_LENGTH)
  )
    return false;
  return startsInsideRange(cell) || (LIST_SEPARATORS.has(token.text) && cell.tokens[1]?.kind === 'number');
}

function endsWithCompleteField({ fieldSpans, tokens }: Cell): boolean {
  const span = fieldSpans.length > 0 ? fieldSpans[fieldSpans.length - 1] : undefined;
  const lacksMonth = span?.kind === 'date' && (span.value.type !== 'calendar' || span.value.month === null);
  return span?.endIndex === tokens.length && !lacksMonth;
}

/** Returns whether the last span of `cell` is followed by at most one token. */
function endsWithSpan({ spans, tokens }: Cell): boolean {
  return (spans[spans.length - 1] as Span).endIndex >= tokens.length - 1;
}

/** Joins the lines across which a date or a time continues: "9:00 -" and "10:30", "Quiz, Friday May" and "7, 8pm". */
export function joinBrokenTimings(cells: Cell[], page: Page): Cell[] {
  const replacements = new Map<Cell, Cell | null>();
  const hasTimingSuffix = cells.some(startsInsideTiming);
  for (let index = 0; index < cells.length; index++) {
    const first = cells[index] as Cell;
    if (first.spans.length === 0 || !endsWithSpan(first) || (!hasTimingSuffix && endsWithCompleteField(first)))
      continue;
    let next = findContinuation(cells, index);
    if (!next || replacements.has(first)) continue;
    const { text } = first;
    const chain = [first];
    while (next && !replacements.has(next) && chain.push(next) < MAX_CHAIN_LENGTH)
      next = findContinuation(cells, cells.indexOf(next, index));
    const joined = createCell(joinLines(page, chain));
    if (!joined.fieldSpans.some(({ start, end }) => start < text.length && end > text.length)) continue;
    for (const cell of chain) replacements.set(cell, cell === first ? joined : null);
  }
  return replaceCells(cells, replacements);
}
