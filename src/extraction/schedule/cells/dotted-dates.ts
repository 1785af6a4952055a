import type { Span } from '../../grammar/span';
import { getTokenValue, hasCategory } from '../../grammar/token';
import { getRatio } from '../collections';
import { type Cell, createCell, hasDay } from './cell';
import { hasCalendarDate, mapCalendarDates, settleDateOrder } from '../timing/day-spans';

const MIN_DOTTED_DATE_COUNT = 3;
const ROUND_MINUTES = /\.\d[05]$/;

/** Reads the first number of `cell`, which may follow a weekday, as a date. */
function findDottedDate({ tokens, lineIndex }: Cell): Span | null {
  const startIndex = hasCategory(tokens[0], 'weekday') ? tokens.findIndex((token) => token.kind === 'number') : 0;
  const token = startIndex < 0 || startIndex > 2 ? undefined : tokens[startIndex];
  const value = token?.kind === 'number' ? getTokenValue(token, 'dottedDate') : undefined;
  if (!token || !value || hasCategory(tokens[startIndex + 1], 'meridiem')) return null;
  const { start, end } = token;
  return {
    kind: 'date',
    value,
    lineIndex,
    start,
    end,
    startIndex,
    endIndex: startIndex + 1,
    isLatent: false,
    ruleId: 'listed-dotted-date',
  };
}

/** "10.04" is a time or a price, unless several lines start that way, the page has no other dates and few are round. */
export function applyDottedDates(cells: Cell[]): Cell[] {
  const texts = cells
    .filter((cell) => cell.text.includes('.'))
    .flatMap((cell) => {
      const span = findDottedDate(cell);
      return span ? cell.text.slice(span.start, span.end) : [];
    });
  if (texts.length < MIN_DOTTED_DATE_COUNT || getRatio(texts, (text) => ROUND_MINUTES.test(text)) > 0.7) return cells;
  const isOutlineNumbering = texts.every((text) => text.length === 3);
  if (
    isOutlineNumbering ||
    cells.filter((cell) => hasDay(cell) && cell.daySpans.some(hasCalendarDate)).length * 2 > texts.length
  )
    return cells;
  const unambiguousText = texts.find((text) => text.split('.').some((part) => Number(part) > 12));
  return cells.map((cell) => {
    const span = findDottedDate(cell);
    if (!span) return cell;
    const dateSpan = unambiguousText
      ? mapCalendarDates(span, (date) => settleDateOrder(date, parseInt(unambiguousText, 10) > 12))
      : span;
    const spansBefore = cell.spans.filter((other) => other.end <= span.start);
    return createCell({
      ...cell,
      spans: [...spansBefore, dateSpan, ...cell.spans.filter((other) => other.start >= span.end)],
    });
  });
}
