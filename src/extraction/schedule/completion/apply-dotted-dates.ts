import { CUES, hasCue } from '../../annotation/cues';
import { findDottedDate, replaceOverlaps } from '../../annotation/dotted-dates';
import { isClockSpan } from '../../annotation/field-spans';
import { confirmSpan, type Span } from '../../grammar/span';
import { getTokenText, hasCategory, type Token } from '../../grammar/token';
import { type Cell, createCell, hasDay, replaceCells } from '../cells/cell';
import { getRatio } from '../collections';
import { hasCalendarDate, mapCalendarDates, resolveDateOrder } from '../timing/day-spans';

const MIN_DOTTED_DATE_COUNT = { besideTimes: 2, alone: 3 };
const MAX_ROUND_RATIO = 0.7;
const ROUND_MINUTES = /\.\d[05]$/;

interface DottedDate {
  cell: Cell;
  span: Span;
  text: string;
}

function isDottedNumber(token: Token): boolean {
  return token.kind === 'number' && hasCategory(token, 'dottedDate');
}

function listSettledTexts({ daySpans, tokens }: Cell): string[] {
  return daySpans
    .flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex).filter(isDottedNumber))
    .map(({ text }) => text);
}

/** Returns the first dotted number of `cell` that can be a date and that no longer span contains. */
function findCandidate(cell: Cell): DottedDate | null {
  const { tokens, spans } = cell;
  const index = tokens.findIndex(isDottedNumber);
  const span = index < 0 ? null : findDottedDate({ ...cell, tokens: tokens.slice(index) });
  if (!span) return null;
  const isLeading = tokens.slice(0, index).every((token) => token.kind === 'symbol' || hasCategory(token, 'weekday'));
  const outerSpan = spans.find(({ start, end }) => start <= span.start && span.end <= end);
  const isContained = outerSpan !== undefined && outerSpan.endIndex - outerSpan.startIndex > 1;
  // In "3.14 - 7pm" the number starts a range only if it is round.
  const canLeaveSpan = isLeading && outerSpan?.kind === 'timeRange' && !ROUND_MINUTES.test(getTokenText(tokens, index));
  if (isContained && !canLeaveSpan) return null;
  return { cell, span: { ...span, startIndex: index, endIndex: index + 1 }, text: getTokenText(tokens, index) };
}

/** "10.04" is a time or a price, unless the page prints its times otherwise or the numbers are not round. */
function areDates(candidates: readonly DottedDate[], cells: readonly Cell[]): boolean {
  if (candidates.length < MIN_DOTTED_DATE_COUNT.besideTimes) return false;
  const dateCount = cells.filter((cell) =>
    cell.daySpans.some((span) => span.kind === 'date' && hasCalendarDate(span) && !hasCue(cell, CUES.deadline)),
  ).length;
  if (dateCount * 2 > candidates.length) return false;
  const offsets = new Map(candidates.map(({ cell, span }) => [cell, span.start]));
  const timeCount = cells.filter((cell) =>
    cell.timeSpans.some((span) => isClockSpan(span) && span.start !== offsets.get(cell)),
  ).length;
  // The rooms of a timetable are numbered in the same way.
  const hasOtherDays = cells.filter((cell) => hasDay(cell) && !offsets.has(cell)).length > 2;
  if (hasOtherDays && candidates.some(({ span }) => span.startIndex > 0)) return false;
  const roundRatio = getRatio(candidates, ({ text }) => ROUND_MINUTES.test(text));
  if (dateCount === 0 && timeCount >= candidates.length) return true;
  if (candidates.every(({ text }) => text.length === 3)) return false;
  if (candidates.length < MIN_DOTTED_DATE_COUNT.alone) return dateCount === 0 && timeCount > 0 && roundRatio < 1;
  return dateCount === 0 ? roundRatio < 1 : roundRatio <= MAX_ROUND_RATIO;
}

/** Reads the dotted numbers of `cells` as dates, where the page has several. */
export function applyDottedDates(cells: Cell[]): Cell[] {
  const dottedCells = cells.filter((cell) => cell.text.includes('.') && cell.tokens.some(isDottedNumber));
  const allCandidates = dottedCells.flatMap((cell) => findCandidate(cell) ?? []);
  if (allCandidates.length === 0) return cells;
  // The grammar reads "Sun 6.27" as a date, which settles "Wed 6.30" on the same page.
  const settledTexts = dottedCells.flatMap(listSettledTexts);
  const candidates =
    settledTexts.length > 0
      ? allCandidates.filter(({ cell }) => hasDay(cell) && !cell.daySpans.some(hasCalendarDate))
      : allCandidates;
  if (settledTexts.length === 0 && !areDates(candidates, cells)) return cells;
  const unambiguousText = settledTexts
    .concat(candidates.map(({ text }) => text))
    .find((text) => text.split('.').some((part) => Number(part) > 12));
  const replacements = new Map<Cell, Cell>();
  for (const { cell, span } of candidates) {
    const dateSpan = unambiguousText
      ? mapCalendarDates(span, (date) => resolveDateOrder(date, parseInt(unambiguousText, 10) > 12))
      : span;
    replacements.set(cell, createCell({ ...cell, spans: replaceOverlaps(cell.spans, confirmSpan(dateSpan)) }));
  }
  return replaceCells(cells, replacements);
}
