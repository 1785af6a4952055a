import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import { isParagraphContinuation } from '../../layout/grouping';
import { OPENING_HOURS_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, getTimingPosition, hasDay, hasTime, hasWord } from '../cells/cell';
import { isDocumentDate, isEventDate, isSecondaryDate } from '../cells/classify-dates';
import { flattenLists, getRatio } from '../collections';
import { isTitled, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate, isOffsetDate } from '../timing/day-spans';

/** Fewer entries than this do not outweigh a date that the page displays apart from them. */
const MIN_DECISIVE_ENTRY_COUNT = 3;
const MIN_HEADLINE_HEIGHT_RATIO = 1.2;

function listDisplayedDates(sharedCells: readonly Cell[]): Cell[] {
  return sharedCells.filter(
    (cell) =>
      !cell.isProse && cell.daySpans.some(hasCalendarDate) && !isDocumentDate(cell) && !hasCue(cell, CUES.deadline),
  );
}

/** A flyer can print its date twice, but not with two titles and two start times. */
function areSeparateSessions(entries: readonly ScheduleEntry[]): boolean {
  const startHours = new Set(entries.map(({ timeSpans }) => getStartClock(timeSpans[0])?.hour));
  return startHours.size > 1 && !startHours.has(undefined) && entries.every(isTitled);
}

function isDateList(entries: readonly ScheduleEntry[], displayedDates: readonly Cell[]): boolean {
  const events = entries.filter((entry) => !isSecondaryDate(entry));
  if (events.length * 2 <= entries.length) {
    return displayedDates.length === 0 && events.length !== 1 && entries.length >= MIN_DECISIVE_ENTRY_COUNT;
  }
  const dayCount = countDistinctDates(events);
  if (dayCount >= MIN_DECISIVE_ENTRY_COUNT || events.filter(hasTime).length >= MIN_DECISIVE_ENTRY_COUNT) return true;
  const positions = new Set(events.filter(isDated).map(({ anchor }) => getTimingPosition(anchor)));
  if (positions.size > 1 && positions.has('trailing') && !events.every(hasTime)) return false;
  const minHeadlineHeight = MIN_HEADLINE_HEIGHT_RATIO * (events[0]?.anchor.textHeight ?? 0);
  return (
    (dayCount > 1 || areSeparateSessions(events)) &&
    !displayedDates.some((cell) => cell.daySpans[0]?.kind === 'date' && cell.textHeight > minHeadlineHeight)
  );
}

function isWeekdayList(
  entries: readonly ScheduleEntry[],
  displayedDates: readonly Cell[],
  sharedCells: readonly Cell[],
): boolean {
  const hasTitles = getRatio(entries, isTitled) > 0.5;
  if (hasTitles && (entries.length >= MIN_DECISIVE_ENTRY_COUNT || entries.every(hasTerm))) return true;
  if (displayedDates.some((cell) => cell.daySpans[0]?.kind === 'date') || entries.some(isDated)) return false;
  const listsOpeningHours =
    !hasTitles && displayedDates.length === 0 && sharedCells.some((cell) => hasWord(cell, OPENING_HOURS_WORDS));
  return !listsOpeningHours && entries.filter((entry) => hasTime(entry) && !isSecondaryDate(entry)).length > 1;
}

/** The dates after "MWF" bound a term, which all courses can share. */
function hasTerm({ daySpans }: ScheduleEntry): boolean {
  return daySpans[0]?.kind === 'weekdays' && daySpans.some(({ kind }) => kind === 'dateRange' || kind === 'endDate');
}

function isDated(entry: ScheduleEntry): boolean {
  return !hasTerm(entry) && entry.daySpans.some((span) => hasCalendarDate(span) || isOffsetDate(span));
}

/** The page's one date with a time is its event, and a few dates without one are minutes, deadlines or links. */
function hasSeparateEvent({ entries, sharedCells }: Schedule): boolean {
  if (entries.length > MIN_DECISIVE_ENTRY_COUNT || entries.some(({ anchor }) => hasTime(anchor))) return false;
  const timeCells = flattenLists([sharedCells, ...entries.map((entry) => entry.cells)]).filter(hasTime);
  const cell = timeCells[0];
  return timeCells.length === 1 && cell !== undefined && isEventDate(cell);
}

/** Of two bare dates, one is directly below a line that makes it a deadline. */
function hasDeadlineLabel({ entries, sharedCells }: Schedule): boolean {
  const [first, second] = entries;
  if (
    !first ||
    !second ||
    entries.length > 2 ||
    entries.some(hasTime) ||
    isParagraphContinuation(first.anchor, second.anchor)
  )
    return false;
  return sharedCells.some(
    (cell) =>
      hasCue(cell, CUES.deadline) &&
      !hasDay(cell) &&
      entries.some(({ anchor }) => isParagraphContinuation(cell, anchor)),
  );
}

/** Distinguishes several events from one event whose flyer mentions several days. */
export function isEventList(schedule: Schedule): boolean {
  if (hasSeparateEvent(schedule) || hasDeadlineLabel(schedule)) return false;
  const { entries, sharedCells } = schedule;
  const displayedDates = listDisplayedDates(sharedCells);
  return getRatio(entries, isDated) > 0.5
    ? isDateList(entries, displayedDates)
    : isWeekdayList(entries, displayedDates, sharedCells);
}
