import { CUES, hasCue } from '../../annotation/cues';
import { isDaySpan, isTimeSpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { Page } from '../../layout/page';
import { type Cell, hasTime } from '../cells/cell';
import { listItemOffsets, splitCellAtOffsets } from '../cells/split-cell';
import { hasCalendarDate } from '../timing/day-spans';
import { pairDaysWithTimes } from '../timing/pair-days-with-times';

/** Gives each of the dates in "May 3 & May 9, 7pm" or "7pm on May 3 and May 9" the time. */
function shareTimes(parts: Cell[]): Cell[] {
  const spans = parts.flatMap((part) => part.fieldSpans);
  const timesByDay = new Map(pairDaysWithTimes(spans, isDaySpan, isTimeSpan).map(({ day, times }) => [day, times]));
  return parts.map((part) => ({ ...part, timeSpans: timesByDay.get(part.daySpans[0] as Span) ?? part.timeSpans }));
}

/** Divides a line into one part per date: "May 14 | June 11", "Sat 10-5, Sun 11-4", or two columns read as one. */
function splitDateRun(page: Page, cell: Cell, hasTimeColumns: boolean): Cell[] {
  const hasHoursPerDay =
    cell.timeSpans.length === cell.daySpans.length &&
    cell.daySpans.every(({ start }, index) => start > (cell.timeSpans[index - 1]?.start ?? -1));
  const dateSpans = cell.daySpans.filter(
    (span) =>
      span.kind !== 'endDate' &&
      (hasHoursPerDay || hasCalendarDate(span)) &&
      getTokenText(cell.tokens, span.startIndex - 1) !== '[',
  );
  const startsWithDate = (dateSpans[0]?.startIndex ?? 0) < (cell.phrases[0]?.startIndex ?? Infinity);
  // Two dates with nothing between them are more often a range whose dash OCR has dropped.
  const isUnmarkedRange =
    !hasTimeColumns &&
    dateSpans.length === 2 &&
    dateSpans[0]?.kind === 'date' &&
    dateSpans[0].endIndex === dateSpans[1]?.startIndex;
  if (dateSpans.length < 2 || isUnmarkedRange || hasCue(cell, CUES.deadline | CUES.sentenceWord)) return [cell];
  if (!startsWithDate && cell.phrases.some((phrase) => phrase.lowercaseCount > 0)) return [cell];
  const offsets = startsWithDate ? dateSpans.slice(1).map((span) => span.start) : listItemOffsets(cell, dateSpans);
  const parts = splitCellAtOffsets(page, cell, offsets);
  return parts.length > 1 && cell.phrases.length <= 1 && hasTime(cell) ? shareTimes(parts) : parts;
}

export function splitDateRuns(cells: Cell[], page: Page): Cell[] {
  // OCR that has read the dates of two columns as one line has also merged their times.
  const hasTimeColumns = cells.some((cell) => cell.timeSpans.length > 1);
  return cells.flatMap((cell) => (cell.daySpans.length > 1 ? splitDateRun(page, cell, hasTimeColumns) : cell));
}
