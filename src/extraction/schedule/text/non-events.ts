import type { PhraseSet } from '../../grammar/phrase-set';
import { ROSTER_PHRASES } from '../../locales/en/schedule/heading-words';
import {
  BREAK_PHRASES,
  CANCELLATION_PHRASES,
  DAY_OFF_PHRASES,
  EMPTY_ROW_PHRASES,
} from '../../locales/en/schedule/non-event-words';
import type { Reference } from '../../resolution/reference';
import { type Cell, hasPhrase, hasText, hasTime, matchesPhrase } from '../cells/cell';
import type { LayoutName, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate, listCalendarDates } from '../timing/day-spans';

function hasWholePhrase({ cells }: ScheduleEntry, phrases: PhraseSet): boolean {
  for (const cell of cells) for (const phrase of cell.phrases) if (matchesPhrase(phrase, phrases)) return true;
  return false;
}

export function isBreak(cell: Cell | undefined): boolean {
  const phrase = cell?.phrases[0];
  return phrase !== undefined && matchesPhrase(phrase, BREAK_PHRASES);
}

function isDayOff(entry: ScheduleEntry): boolean {
  return !hasTime(entry) && hasWholePhrase(entry, DAY_OFF_PHRASES);
}

/** A reason can follow in brackets: "No seminar (Spring Break)". */
function isEmptyRow({ cells }: ScheduleEntry): boolean {
  const cell = cells.find(hasText);
  const phrase = cell?.phrases[0];
  if (!cell || !phrase) return false;
  const endIndex = EMPTY_ROW_PHRASES.findEnd(cell.tokens, phrase.startIndex);
  const isComplete = endIndex >= phrase.endIndex || cell.tokens[endIndex]?.text === '[';
  return isComplete && cells.filter(hasText).length === 1;
}

/** Returns whether `entries` are work shifts, judging by the page's headings and by days off. */
export function isRoster(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[]): boolean {
  return sharedCells.some((cell) => !cell.isProse && hasPhrase(cell, ROSTER_PHRASES)) || entries.some(isDayOff);
}

/**
 * Returns whether `entry` states that nothing takes place: a day off, a bye, a cancellation or a break between
 * lessons.
 */
export function isNonEvent(entry: ScheduleEntry, layout: LayoutName): boolean {
  return (
    isDayOff(entry) ||
    hasWholePhrase(entry, CANCELLATION_PHRASES) ||
    isEmptyRow(entry) ||
    (((layout !== 'list' && layout !== 'month-grid') || !entry.daySpans.some(hasCalendarDate)) &&
      isBreak(entry.cells.find(hasText)))
  );
}

/** Returns whether `entry` states a year before last year, as a biography or a history does. */
export function isHistorical({ anchor, daySpans }: ScheduleEntry, reference: Reference): boolean {
  return daySpans.some((span) =>
    listCalendarDates(span).some(({ year }) => year !== null && year < reference.year - 1),
  );
}
