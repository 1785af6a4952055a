import type { Phrase } from '../../annotation/phrase';
import { ROSTER_PHRASES } from '../../locales/en/schedule/heading-words';
import {
  BREAK_PHRASES,
  CANCELLATION_PHRASES,
  DAY_OFF_PHRASES,
  EMPTY_ROW_PHRASES,
} from '../../locales/en/schedule/non-event-words';
import type { Reference } from '../../resolution/reference';
import { type Cell, hasDate, hasPhrase, hasText, hasTime, matchesPhrase } from '../cells/cell';
import type { LayoutName, ScheduleEntry } from '../schedule-entry';
import { findFirstDate } from '../timing/day-spans';

function isCancelled({ cells }: ScheduleEntry): boolean {
  for (const { phrases } of cells)
    for (const phrase of phrases)
      if (phrase.wordCount === 1 && matchesPhrase(phrase, CANCELLATION_PHRASES)) return true;
  return false;
}

export function isBreak(cell: Cell | undefined): boolean {
  const phrase = cell?.phrases[0];
  return phrase !== undefined && matchesPhrase(phrase, BREAK_PHRASES);
}

function isDayOff(entry: ScheduleEntry): boolean {
  return (
    !hasTime(entry) &&
    entry.cells.some(({ phrases }) => phrases.some((phrase) => matchesPhrase(phrase, DAY_OFF_PHRASES)))
  );
}

/** A reason can follow in brackets: "No seminar (Spring Break)". */
function isEmptyRow({ phrases, tokens }: Cell): boolean {
  const { startIndex, endIndex } = phrases[0] as Phrase;
  const matchEndIndex = EMPTY_ROW_PHRASES.findEnd(tokens, startIndex);
  return matchEndIndex >= endIndex || tokens[matchEndIndex]?.text === '[';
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
  if ((layout === 'roster' && isDayOff(entry)) || isCancelled(entry)) return true;
  const cell = entry.cells.find(hasText);
  if (!cell) return false;
  if (isEmptyRow(cell) && entry.cells.findLast(hasText) === cell) return true;
  return ((layout !== 'list' && layout !== 'month-grid') || !hasDate(entry)) && isBreak(cell);
}

/** Returns whether `entry` states a year before last year, as a biography or a history does. */
export function isHistorical({ daySpans }: ScheduleEntry, reference: Reference): boolean {
  return (findFirstDate(daySpans)?.year ?? Infinity) < reference.year - 1;
}
