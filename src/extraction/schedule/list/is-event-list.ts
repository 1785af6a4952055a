import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import { findSpan } from '../../grammar/span';
import { isParagraphContinuation } from '../../layout/grouping';
import { OPENING_HOURS_WORDS, TIMELINE_PHRASES } from '../../locales/en/schedule/heading-words';
import {
  type Cell,
  getMaxTextHeight,
  getTimingPosition,
  hasDate,
  hasDay,
  hasPhrase,
  hasText,
  hasTime,
  hasWord,
} from '../cells/cell';
import { isDateAnchor, isEventDate, isSecondaryDate } from '../cells/classify-dates';
import { countMatches, getRatio } from '../collections';
import { isTitled, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, isOffsetDate } from '../timing/day-spans';

/** Fewer entries than this can be the dates of one event. */
const MIN_DECISIVE_ENTRY_COUNT = 3;
const MIN_HEADLINE_HEIGHT_RATIO = 1.2;

/** A flyer can print its date twice, but not with two titles and two start times. */
function areSeparateSessions(entries: readonly ScheduleEntry[]): boolean {
  const startHours = new Set(entries.map(({ timeSpans }) => getStartClock(timeSpans[0])?.hour));
  return startHours.size > 1 && !startHours.has(undefined) && entries.every(isTitled);
}

/** Returns whether a date of `entries` is directly below a line that makes it a deadline. */
function hasDeadlineLabel(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[]): boolean {
  return sharedCells.some(
    (cell) =>
      hasCue(cell, CUES.deadline) &&
      !hasDay(cell) &&
      entries.some(({ anchor }) => isParagraphContinuation(cell, anchor)),
  );
}

function hasTimelineHeadline(sharedCells: readonly Cell[]): boolean {
  const headlineHeight = getMaxTextHeight(sharedCells);
  return sharedCells.some((cell) => cell.textHeight === headlineHeight && hasPhrase(cell, TIMELINE_PHRASES));
}

function isDateList({ entries, sharedCells }: Schedule): boolean {
  const events = entries.filter(({ anchor, cells }) => !isSecondaryDate(anchor, cells));
  if (events.length * 2 <= entries.length) {
    // Deadlines are events only on a page that announces nothing else.
    if (hasTimelineHeadline(sharedCells)) return true;
    const hasOneEvent = events.length === 1 && events.every((event) => hasTime(event) || !hasText(event.anchor));
    return !hasOneEvent && entries.length >= MIN_DECISIVE_ENTRY_COUNT && !sharedCells.some(isDateAnchor);
  }
  const timedCount = countMatches(events, hasTime);
  // The page's one date with a time is its event, and a few dates without one are minutes, deadlines or links.
  if (
    timedCount === 0 &&
    entries.length <= MIN_DECISIVE_ENTRY_COUNT &&
    !entries.every(({ anchor }) => getTimingPosition(anchor) === 'leading') &&
    sharedCells.some((cell) => hasTime(cell) && isEventDate(cell))
  )
    return false;
  if (timedCount >= MIN_DECISIVE_ENTRY_COUNT) return true;
  const dayCount = countDistinctDates(events);
  if (dayCount >= MIN_DECISIVE_ENTRY_COUNT) return true;
  if (timedCount === 0 && events.length === 2 && hasDeadlineLabel(events, sharedCells)) return false;
  const positions = new Set(events.filter(isDated).map(({ anchor }) => getTimingPosition(anchor)));
  if (positions.size > 1 && positions.has('trailing') && timedCount < events.length) return false;
  const minHeadlineHeight = MIN_HEADLINE_HEIGHT_RATIO * (events[0]?.anchor.textHeight ?? 0);
  const hasHeadlineDate = sharedCells.some(
    (cell) => cell.textHeight > minHeadlineHeight && !cell.isProse && isEventDate(cell),
  );
  return !hasHeadlineDate && (dayCount > 1 || areSeparateSessions(events));
}

function isWeekdayList({ entries, sharedCells }: Schedule): boolean {
  const hasTitles = getRatio(entries, isTitled) > 0.5;
  if (hasTitles && entries.length >= MIN_DECISIVE_ENTRY_COUNT) return true;
  const displayedDates = sharedCells.filter(isDateAnchor);
  // Beside weekly classes, a date without a time is when they start.
  const areWeekly = entries.every((entry) => hasTime(entry) && findSpan(entry.daySpans, 'weekdays')?.value.isRecurring);
  const datesEvent = (cell: Cell): boolean =>
    cell.daySpans[0]?.kind === 'date' && isEventDate(cell) && (!areWeekly || hasTime(cell));
  if (displayedDates.some(datesEvent) || entries.some(isDated)) return false;
  const listsOpeningHours =
    !hasTitles && displayedDates.length === 0 && sharedCells.some((cell) => hasWord(cell, OPENING_HOURS_WORDS));
  return !listsOpeningHours && entries.filter(hasTime).length > 1;
}

/** The dates after "MWF" bound a term, which all courses can share. */
function hasTerm({ daySpans }: ScheduleEntry): boolean {
  return daySpans[0]?.kind === 'weekdays' && daySpans.some(({ kind }) => kind === 'dateRange' || kind === 'endDate');
}

function isDated(entry: ScheduleEntry): boolean {
  return !hasTerm(entry) && (hasDate(entry) || entry.daySpans.some(isOffsetDate));
}

/** Distinguishes several events from one event whose flyer mentions several days. */
export function isEventList(schedule: Schedule): boolean {
  return getRatio(schedule.entries, isDated) > 0.5 ? isDateList(schedule) : isWeekdayList(schedule);
}
