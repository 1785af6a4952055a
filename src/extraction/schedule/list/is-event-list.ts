import { isDocumentDate } from './select-anchors';
import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import { getTokenText } from '../../grammar/token';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { OPENING_HOURS_WORDS } from '../../locales/en/schedule/heading-words';
import { BOUNDARY_LABELS, SECONDARY_DATE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText, hasTime, hasWord, matchesPhrase } from '../cells/cell';
import { getRatio } from '../collections';
import type { ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate, isOffsetDate } from '../timing/day-spans';

/** Fewer entries than this do not outweigh a date that the page displays apart from them. */
const MIN_DECISIVE_ENTRY_COUNT = 3;
const MIN_HEADLINE_HEIGHT_RATIO = 1.2;

/** Returns whether `anchor` dates something about another event: its deadline, its rain date, its first or last day. */
export function isSecondaryDate({ anchor, cells }: Pick<ScheduleEntry, 'anchor' | 'cells'>): boolean {
  const label = hasText(anchor) ? anchor : cells.find((cell) => hasText(cell) && !cell.isProse);
  if (!label) return false;
  const namesEvent = label.phrases.every(({ lastWordCues }) => lastWordCues === CUES.eventNoun);
  return (
    (hasCue(label, CUES.deadline) && !namesEvent) ||
    hasWord(label, SECONDARY_DATE_WORDS) ||
    DEADLINE_PREPOSITIONS.has(getTokenText(anchor.tokens, (anchor.daySpans[0]?.startIndex ?? 0) - 1)) ||
    label.phrases.some((phrase) => matchesPhrase(phrase, BOUNDARY_LABELS))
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
export function isEventList(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[]): boolean {
  const displayedDates = listDisplayedDates(sharedCells);
  return getRatio(entries, isDated) > 0.5
    ? isDateList(entries, displayedDates)
    : isWeekdayList(entries, displayedDates, sharedCells);
}
