import { type Cell, createCell } from './cell';
import { findDottedDate, replaceOverlaps } from '../../annotation/dotted-dates';
import { isClockSpan } from '../../annotation/field-spans';
import { confirmSpan } from '../../grammar/span';
import { getRatio } from '../collections';
import { hasCalendarDate, mapCalendarDates, resolveDateOrder } from '../timing/day-spans';

const MIN_DOTTED_DATE_COUNT = { besideTimes: 2, alone: 3 };
const MAX_ROUND_RATIO = 0.7;
const ROUND_MINUTES = /\.\d[05]$/;

/** "10.04" is a time or a price, unless the page prints its times otherwise or the numbers are not round. */
function areDates(texts: readonly string[], cells: readonly Cell[]): boolean {
  const dateCount = cells.filter((cell) => cell.daySpans.some(hasCalendarDate)).length;
  if (dateCount * 2 > texts.length) return false;
  const timeCount = cells.filter(({ timeSpans }) =>
    timeSpans.some((span) => span.startIndex > 0 && isClockSpan(span)),
  ).length;
  if (dateCount === 0 && timeCount >= texts.length) return true;
  const isOutlineNumbering = texts.every((text) => text.length === 3);
  if (isOutlineNumbering || texts.length < MIN_DOTTED_DATE_COUNT.alone) return false;
  const roundRatio = getRatio(texts, (text) => ROUND_MINUTES.test(text));
  return dateCount === 0 ? roundRatio < 1 : roundRatio <= MAX_ROUND_RATIO;
}

/** Reads the dotted numbers that start several of `cells` as dates. */
export function applyDottedDates(cells: Cell[]): Cell[] {
  const texts = cells
    .filter((cell) => cell.text.includes('.'))
    .flatMap((cell) => {
      const span = findDottedDate(cell);
      return span ? cell.text.slice(span.start, span.end) : [];
    });
  if (texts.length < MIN_DOTTED_DATE_COUNT.besideTimes || !areDates(texts, cells)) return cells;
  const unambiguousText = texts.find((text) => text.split('.').some((part) => Number(part) > 12));
  return cells.map((cell) => {
    const span = findDottedDate(cell);
    if (!span) return cell;
    const dateSpan = unambiguousText
      ? mapCalendarDates(span, (date) => resolveDateOrder(date, parseInt(unambiguousText, 10) > 12))
      : span;
    return createCell({ ...cell, spans: replaceOverlaps(cell.spans, confirmSpan(dateSpan)) });
  });
}
