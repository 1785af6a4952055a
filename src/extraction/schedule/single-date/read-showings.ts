import { listShowingTimes } from './showing-times';
import { combineCues, CUES } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { findSpan, isTimeSpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { groupParagraphs } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { LIST_SEPARATORS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasTime } from '../cells/cell';
import { isDateAnchor, isEventDate } from '../cells/classify-dates';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate } from '../timing/day-spans';
import { pairDaysWithTimes } from '../timing/pair-days-with-times';

/** "(Monday) and", ", and again on". */
const MAX_CONNECTIVE_TOKEN_COUNT = 4;

/** Returns whether the date `spans[index]` is listed with the previous one, or has a time and is no deadline. */
function isFurtherShowing({ tokens, tokenCues }: Cell, spans: readonly Span[], index: number): boolean {
  const { startIndex, endIndex } = spans[index] as Span;
  const previousEnd = spans[index - 1]?.endIndex ?? 0;
  if (combineCues(tokenCues, previousEnd, startIndex) & CUES.deadline) return false;
  if (DEADLINE_PREPOSITIONS.has(getTokenText(tokens, startIndex - 1))) return false;
  const between = tokens.slice(previousEnd, startIndex);
  const next = spans[index + 1];
  return (
    (between.length <= MAX_CONNECTIVE_TOKEN_COUNT && between.some((token) => LIST_SEPARATORS.has(token.text))) ||
    (next !== undefined && isClockSpan(next) && next.startIndex - endIndex <= 1 && isTimeSpan(spans[index - 1] as Span))
  );
}

/** Reads "May 3 from 1 to 3 pm or May 9 at 6 pm". */
function listDatedShowings(cell: Cell): ScheduleEntry[] {
  const allSpans = cell.fieldSpans.filter((span) => hasCalendarDate(span) || isTimeSpan(span));
  const firstIndex = allSpans.findIndex(hasCalendarDate);
  const endIndex = allSpans.findIndex(
    (span, index) => index > firstIndex && hasCalendarDate(span) && !isFurtherShowing(cell, allSpans, index),
  );
  const spans = endIndex < 0 ? allSpans : allSpans.slice(0, endIndex);
  const entries = pairDaysWithTimes(spans, hasCalendarDate, isTimeSpan).map(({ day, times }): ScheduleEntry => ({
    anchor: cell,
    cells: [],
    daySpans: [day],
    timeSpans: times,
  }));
  return entries.length > 1 && entries.every(hasTime) ? entries : [];
}

/** Reads one event whose showings share a date or a sentence. */
export function readShowings(page: Page, cells: Cell[]): Schedule | null {
  const dateCells = cells.filter(isEventDate);
  const [passage, otherPassage] = groupParagraphs(
    dateCells.length > 0
      ? dateCells
      : cells.filter((cell) => isDateAnchor(cell) && findSpan(cell.daySpans, 'dateRange')),
  );
  const day = passage?.[0];
  if (!day || otherPassage) return null;
  const dateCount = passage.flatMap((cell) => cell.daySpans).filter(hasCalendarDate).length;
  const lines = dateCount > 1 && groupParagraphs(cells).find((paragraph) => paragraph.includes(day));
  const entries = lines
    ? listDatedShowings(createCell(joinLines(page, lines)))
    : listShowingTimes(day, cells).map(({ timeSpans, weekday }) => ({
        anchor: day,
        cells: [],
        daySpans: weekday ? [weekday] : day.daySpans,
        timeSpans,
      }));
  return entries.length > 1 ? { layout: 'list', entries, sharedCells: cells } : null;
}
