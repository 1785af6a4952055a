import { CUES, hasCue } from '../../annotation/cues';
import { findDottedDate } from '../../annotation/dotted-dates';
import type { Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { type Cell, confirmCellSpan, hasDate, hasDay, replaceCells } from '../cells/cell';
import { parseTokensFrom } from '../cells/exclude-entry-number';
import { isDottedNumber, TOKEN_FORMS } from '../cells/token-forms';
import { mapCalendarDates, resolveDateOrder } from '../timing/day-spans';

const MIN_DOTTED_DATE_COUNT = 2;
const ROUND_MINUTES = /\.\d[05]$/;

interface DottedDate {
  cell: Cell;
  span: Span;
  text: string;
  /** The grammar has read the number as the start of a range: "3.14 - 7pm". */
  startsRange: boolean;
}

export function hasDottedNumber({ tokenForms }: Cell): boolean {
  return (tokenForms & TOKEN_FORMS.dottedNumber) !== 0;
}

function listSettledTexts({ daySpans, tokens }: Cell): string[] {
  return daySpans
    .flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex).filter(isDottedNumber))
    .map(({ text }) => text);
}

function findDateAt(cell: Cell, index: number): Span | null {
  const span = findDottedDate({ ...cell, tokens: cell.tokens.slice(index, index + 1) });
  return span && { ...span, startIndex: index, endIndex: index + 1 };
}

/** Returns the first dotted number of `cell` that can be a date and that no longer span contains, or a range of two. */
function findCandidate(cell: Cell): DottedDate | null {
  const { tokens, spans } = cell;
  const index = tokens.findIndex(isDottedNumber);
  const span = findDateAt(cell, index);
  if (span?.kind !== 'date') return null;
  const text = getTokenText(tokens, index);
  const outerSpan = spans.find(
    ({ startIndex, endIndex }) => startIndex <= index && index < endIndex && endIndex - startIndex > 1,
  );
  const startsRange = outerSpan?.kind === 'timeRange' && outerSpan.startIndex === index;
  if (outerSpan && !startsRange) return null;
  const last =
    tokens.length === index + 3 && getTokenText(tokens, index + 1) === '-' ? findDateAt(cell, index + 2) : null;
  if (last?.kind !== 'date') return { cell, span, text, startsRange };
  const value = { first: span.value, last: last.value };
  return {
    cell,
    span: { ...span, kind: 'dateRange', value, end: last.end, endIndex: last.endIndex },
    text,
    startsRange,
  };
}

/** "10.04" is a time or a price, unless the page prints its times otherwise or the numbers are not round. */
function areDates(candidates: readonly DottedDate[], cells: readonly Cell[]): boolean {
  if (candidates.length < MIN_DOTTED_DATE_COUNT) return false;
  const offsets = new Map(candidates.map(({ cell, span }) => [cell, span.start]));
  const otherDays = cells.filter((cell) => hasDay(cell) && !offsets.has(cell) && !hasCue(cell, CUES.deadline));
  const dateCount = otherDays.filter((cell) => cell.daySpans[0]?.kind === 'date' && hasDate(cell)).length;
  // The rooms of a timetable are numbered in the same way.
  const areRooms = otherDays.length > 2 && candidates.some(({ span }) => span.startIndex > 0);
  if (areRooms || dateCount * 2 > candidates.length) return false;
  const timeCount = cells.filter((cell) => cell.timeSpans.some((span) => span.start !== offsets.get(cell))).length;
  if (dateCount === 0 && timeCount >= candidates.length) return true;
  // "1.1" and "1.2" number sections.
  return (
    candidates.length > MIN_DOTTED_DATE_COUNT &&
    candidates.some(({ text }) => text.length > 3) &&
    candidates.some(({ text }) => !ROUND_MINUTES.test(text))
  );
}

/** Reads the dotted numbers of `cells` as dates, where the page has several. */
export function applyDottedDates(cells: Cell[]): Cell[] {
  const dottedCells = cells.filter(hasDottedNumber);
  const numbers = dottedCells.flatMap((cell) => findCandidate(cell) ?? []);
  const areRangesHours = numbers.every(({ startsRange, text }) => !startsRange || ROUND_MINUTES.test(text));
  const allCandidates = areRangesHours ? numbers.filter(({ startsRange }) => !startsRange) : numbers;
  if (allCandidates.length === 0) return cells;
  // The grammar reads "Sun 6.27" as a date, which settles "Wed 6.30" on the same page.
  const settledTexts = dottedCells.flatMap(listSettledTexts);
  const candidates =
    settledTexts.length > 0 ? allCandidates.filter(({ cell }) => hasDay(cell) && !hasDate(cell)) : allCandidates;
  if (settledTexts.length === 0 && !areDates(candidates, cells)) return cells;
  const unambiguousText = settledTexts
    .concat(candidates.map(({ text }) => text))
    .find((text) => text.split('.').some((part) => Number(part) > 12));
  const replacements = new Map<Cell, Cell>();
  for (const { cell, span, startsRange } of candidates) {
    const dateSpan = unambiguousText
      ? mapCalendarDates(span, (date) => resolveDateOrder(date, parseInt(unambiguousText, 10) > 12))
      : span;
    const line = startsRange ? { ...cell, spans: parseTokensFrom(cell, span.endIndex + 1) } : cell;
    replacements.set(cell, confirmCellSpan(line, dateSpan));
  }
  return replaceCells(cells, replacements);
}
