import { isEventDate } from './classify-dates';
import { combineCues, CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { isTimeSpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { WordSet } from '../../grammar/word-set';
import { groupParagraphs } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { CONJUNCTIONS, GROUP_LABELS, LIST_SEPARATORS, SHOWING_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasTime } from '../cells/cell';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate } from '../timing/day-spans';
import { pairDaysWithTimes } from '../timing/pair-days-with-times';
import { splitTimeList } from '../timing/showings';

/** Two times with only a mark between them can also be a start and an end. */
const MIN_UNCONJOINED_TIME_COUNT = 3;
/** "(Monday) and", ", and again on". */
const MAX_CONNECTIVE_TOKEN_COUNT = 4;

/** Returns whether one of `separators` and at most one more token join `previous` to `next`. */
function isJoinedBy({ tokens }: Cell, separators: WordSet, previous: Span | undefined, next: Span): boolean {
  if (!previous || next.startIndex - previous.endIndex > 2) return false;
  return [previous.endIndex, next.startIndex - 1].some((index) => separators.has(getTokenText(tokens, index)));
}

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

function isTimeList(cell: Cell): boolean {
  const { timeSpans } = cell;
  const separators = timeSpans.length < MIN_UNCONJOINED_TIME_COUNT ? CONJUNCTIONS : LIST_SEPARATORS;
  if (separators === LIST_SEPARATORS && cell.phrases.length > 1 && !cell.isProse) return false;
  return timeSpans.some(
    (span, index) =>
      span.kind === timeSpans[0]?.kind && index > 0 && isJoinedBy(cell, separators, timeSpans[index - 1], span),
  );
}

/** Returns the times of each showing on one day: "2 pm and 7 pm", or "Session 1: 9am" above "Session 2: 1pm". */
function listShowingTimes(cells: readonly Cell[]): Span[][] {
  const timeCells = cells.filter(
    (cell) => hasTime(cell) && !hasCue(cell, CUES.openingHours | CUES.preliminaryActivity | CUES.deadline),
  );
  const [first, second] = timeCells;
  if (first && !second) return isTimeList(first) ? splitTimeList(first.timeSpans) : [];
  const isLabelled = timeCells.every((cell) => !cell.isProse && hasShowingLabel(cell));
  return isLabelled ? timeCells.map((cell) => cell.timeSpans) : [];
}

export function hasShowingLabel({ tokens }: PageLine): boolean {
  return SHOWING_LABELS.occursIn(tokens) || GROUP_LABELS.has(getTokenText(tokens, 0));
}

/** Reads one event whose showings share a date or a sentence. */
export function readShowings(page: Page, cells: Cell[]): Schedule | null {
  const [passage, otherPassage] = groupParagraphs(cells.filter(isEventDate));
  const day = passage?.[0];
  if (!day || otherPassage) return null;
  const dateCount = passage.flatMap((cell) => cell.daySpans).filter(hasCalendarDate).length;
  const lines = dateCount > 1 && groupParagraphs(cells).find((paragraph) => paragraph.includes(day));
  const entries = lines
    ? listDatedShowings(createCell(joinLines(page, lines)))
    : listShowingTimes(cells).map((timeSpans) => ({ anchor: day, cells: [], daySpans: day.daySpans, timeSpans }));
  return entries.length > 1 ? { layout: 'list', entries, sharedCells: cells } : null;
}
