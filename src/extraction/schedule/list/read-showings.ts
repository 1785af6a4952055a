import { isEventDate } from './read-blocks';
import { CUES, hasCue } from '../../annotation/cues';
import { isTemporalSpan, isTimeSpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { WordSet } from '../../grammar/word-set';
import { groupParagraphs } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { CONJUNCTIONS, LIST_SEPARATORS, SHOWING_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasTime } from '../cells/cell';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate } from '../timing/day-spans';
import { pairDaysWithTimes } from '../timing/pair-days-with-times';
import { splitTimeList } from '../timing/showings';

/** Two times with only a mark between them can also be a start and an end. */
const MIN_UNCONJOINED_TIME_COUNT = 3;

/** Returns whether one of `separators` and at most one more token join `previous` to `next`. */
function isJoinedBy({ tokens }: Cell, separators: WordSet, previous: Span | undefined, next: Span): boolean {
  if (!previous || next.startIndex - previous.endIndex > 2) return false;
  return [previous.endIndex, next.startIndex - 1].some((index) => separators.has(getTokenText(tokens, index)));
}

/** Reads "May 3 from 1 to 3 pm or May 9 at 6 pm". */
function listDatedShowings(cell: Cell): ScheduleEntry[] {
  const spans: Span[] = [];
  for (const span of cell.fieldSpans.filter(isTemporalSpan)) {
    const isFurtherDate = hasCalendarDate(span) && spans.some(hasCalendarDate);
    if (isFurtherDate && !isJoinedBy(cell, LIST_SEPARATORS, spans[spans.length - 1], span)) break;
    spans.push(span);
  }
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
  const isLabelled = timeCells.every((cell) => !cell.isProse && isShowingLabel(cell));
  return isLabelled ? timeCells.map((cell) => cell.timeSpans) : [];
}

function isShowingLabel({ tokens }: Cell): boolean {
  return SHOWING_LABELS.occursIn(tokens);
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
