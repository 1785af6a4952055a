import { isDocumentDate } from './select-anchors';
import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import { getTokenText } from '../../grammar/token';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { OPENING_HOURS_WORDS } from '../../locales/en/schedule/heading-words';
import { BOUNDARY_LABELS, SECONDARY_DATE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, excludeCells, getTimingPosition, hasText, hasTime, hasWord, matchesPhrase } from '../cells/cell';
import { getRatio } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate, isOffsetDate } from '../timing/day-spans';

/** Fewer entries than this do not outweigh a date that the page displays apart from them. */
const MIN_DECISIVE_ENTRY_COUNT = 3;
const MIN_HEADLINE_HEIGHT_RATIO = 1.2;

function hasDeadlinePreposition({ tokens, daySpans }: Cell): boolean {
  return DEADLINE_PREPOSITIONS.has(getTokenText(tokens, (daySpans[0]?.startIndex ?? 0) - 1));
}

/** Returns whether `anchor` dates something about another event: its deadline, its rain date, its first or last day. */
export function isSecondaryDate({ anchor, cells }: Pick<ScheduleEntry, 'anchor' | 'cells'>): boolean {
  const label = hasText(anchor) ? anchor : cells.find((cell) => hasText(cell) && !cell.isProse);
  if (!label) return false;
  const namesEvent = label.phrases.every(({ lastWordCues }) => lastWordCues === CUES.eventNoun);
  return (
    (hasCue(label, CUES.deadline) && !namesEvent) ||
    hasWord(label, SECONDARY_DATE_WORDS) ||
    hasDeadlinePreposition(anchor) ||
    label.phrases.some((phrase) => matchesPhrase(phrase, BOUNDARY_LABELS))
  );
}

/** Returns the secondary dates among `dayCells` that are not set like `primaryDays`, and so are notes on the list. */
export function listDateNotes(dayCells: readonly Cell[], primaryDays: readonly Cell[]): Cell[] {
  if (primaryDays.length === dayCells.length) return [];
  const positions = new Set(primaryDays.map(getTimingPosition));
  const lastTop = primaryDays[primaryDays.length - 1]?.top ?? 0;
  return excludeCells(dayCells, primaryDays).filter(
    (cell) => !positions.has(getTimingPosition(cell)) || (cell.top > lastTop && hasDeadlinePreposition(cell)),
  );
}

export function isTitled({ cells }: Pick<ScheduleEntry, 'cells'>): boolean {
  return cells.some((cell) => !cell.isProse && hasText(cell));
}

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
  if (hasTitles && entries.length >= MIN_DECISIVE_ENTRY_COUNT) return true;
  if (displayedDates.some((cell) => cell.daySpans[0]?.kind === 'date')) return false;
  const listsOpeningHours =
    !hasTitles && displayedDates.length === 0 && sharedCells.some((cell) => hasWord(cell, OPENING_HOURS_WORDS));
  return !listsOpeningHours && entries.filter((entry) => hasTime(entry) && !isSecondaryDate(entry)).length > 1;
}

/** The dates after "MWF" bound a term, which all courses can share. */
function isDated({ daySpans }: ScheduleEntry): boolean {
  const isTerm = daySpans[0]?.kind === 'weekdays' && daySpans[1]?.kind === 'dateRange';
  return !isTerm && daySpans.some((span) => hasCalendarDate(span) || isOffsetDate(span));
}

/** Distinguishes several events from one event whose flyer mentions several days. */
export function isEventList({ entries, sharedCells }: Schedule): boolean {
  const displayedDates = listDisplayedDates(sharedCells);
  return getRatio(entries, isDated) > 0.5
    ? isDateList(entries, displayedDates)
    : isWeekdayList(entries, displayedDates, sharedCells);
}
