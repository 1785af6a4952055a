import { hasCalendarDate } from './day-spans';
import type { Reason } from '../../../domain/field-evidence';
import { CUES, hasCue } from '../../annotation/cues';
import type { Span } from '../../grammar/span';
import { EFFECTIVE_DATE_WORDS, EXCEPTION_WORDS } from '../../locales/en/schedule/timing-words';
import type { Reference } from '../../resolution/reference';
import { resolveDayRanges } from '../../resolution/resolve-day-ranges';
import { collectTimingParts } from '../../resolution/timing-parts';
import { type Cell, hasDate, hasWord } from '../cells/cell';
import { isDocumentDate } from '../cells/classify-dates';

/** The days that a heading says the schedule covers: "Week of May 3", "January 11 - March 27", "From 6 September". */
export interface SchedulePeriod {
  span: Span;
  firstDay: number;
  lastDay: number | null;
  /** The only days of the period, where the heading lists them. */
  listedDays: number[] | null;
  reason: Reason | null;
}

/** A period that began, or a range that ended, at most this many days ago is not next year's. */
const MAX_ELAPSED_DAY_COUNTS = { start: 150, end: 30 };

export function findPeriod(sharedCells: Cell[], reference: Reference): SchedulePeriod | null {
  const cells = sharedCells.filter(
    (cell) => hasDate(cell) && !isDocumentDate(cell) && !hasCue(cell, CUES.deadline) && !hasWord(cell, EXCEPTION_WORDS),
  );
  if (cells.length === 0) return null;
  const span =
    cells.flatMap((cell) => cell.daySpans).find(({ kind }) => kind === 'dateRange' || kind === 'dateList') ??
    cells.find((cell) => hasWord(cell, EFFECTIVE_DATE_WORDS))?.daySpans.find(hasCalendarDate);
  if (!span) return null;
  const options = {
    earliestDay: reference.today - MAX_ELAPSED_DAY_COUNTS[span.kind === 'dateRange' ? 'end' : 'start'],
  };
  const ranges = resolveDayRanges(collectTimingParts([span]), false, { ...reference, options });
  const first = ranges[0];
  const lastDay = ranges.length > 1 ? ranges[ranges.length - 1]?.epochDay : first?.lastDay;
  const listedDays = ranges.length > 1 ? ranges.map((range) => range.epochDay) : null;
  return first ? { span, firstDay: first.epochDay, lastDay: lastDay ?? null, listedDays, reason: first.reason } : null;
}
