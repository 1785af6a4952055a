import {
  type Cell,
  excludeCells,
  getTimingPosition,
  hasDay,
  hasText,
  hasTime,
  hasWord,
  isTitleCell,
  matchesPhrase,
} from './cell';
import { CUES, hasCue } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import type { Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import {
  BOUNDARY_LABELS,
  DEADLINE_WORDS,
  DOCUMENT_DATE_LABELS,
  DOCUMENT_DATE_WORDS,
  SECONDARY_DATE_WORDS,
} from '../../locales/en/schedule/timing-words';
import { hasCalendarDate } from '../timing/day-spans';

/** Returns whether the date of `cell` describes the document: "Printed 3 May". */
export function isDocumentDate(cell: Cell): boolean {
  const dateIndex = hasDay(cell) && cell.phrases.length > 0 ? (cell.daySpans[0] as Span).startIndex : 0;
  return (
    dateIndex > 0 &&
    (hasWord(cell, DOCUMENT_DATE_WORDS, dateIndex) || matchesPhrase(cell.phrases[0] as Phrase, DOCUMENT_DATE_LABELS))
  );
}

/** "Start", "Check-out". */
export function isBoundaryLabel(phrase: Phrase): boolean {
  return matchesPhrase(phrase, BOUNDARY_LABELS);
}

function isStartDate(span: Span): boolean {
  return span.kind !== 'endDate' && hasCalendarDate(span);
}

function hasDeadlinePreposition({ tokens, daySpans }: Cell): boolean {
  return DEADLINE_PREPOSITIONS.has(getTokenText(tokens, (daySpans[0]?.startIndex ?? 0) - 1));
}

function statesDeadline(label: Cell, anchor: Cell, cells: readonly Cell[]): boolean {
  if (!hasCue(label, CUES.deadline) || label.phrases.every(({ lastWordCues }) => lastWordCues === CUES.eventNoun))
    return false;
  // "How to Apply" and "Before Sunrise" are titles where they stand apart from a date with a time.
  const isTimedTitle = getTimingPosition(anchor) !== 'trailing' && (hasTime(anchor) || cells.some(hasTime));
  return !isTimedTitle || hasWord(label, DEADLINE_WORDS);
}

/**
 * Returns whether `anchor` dates something about another event: its deadline, its rain date, its first or last day.
 * `cells` are those of its entry.
 */
export function isSecondaryDate(anchor: Cell, cells: readonly Cell[] = []): boolean {
  const label = hasText(anchor) ? anchor : cells.find(isTitleCell);
  if (!label) return false;
  return (
    statesDeadline(label, anchor, cells) ||
    hasWord(label, SECONDARY_DATE_WORDS) ||
    hasDeadlinePreposition(anchor) ||
    label.phrases.some(isBoundaryLabel)
  );
}

/** Returns the secondary dates among `dayCells` that are not set like the others, and so are notes on the list. */
export function listDateNotes(dayCells: readonly Cell[]): Cell[] {
  const primaryDays = dayCells.filter((cell) => !isSecondaryDate(cell));
  if (primaryDays.length < 2 || primaryDays.length === dayCells.length) return [];
  const positions = new Set(primaryDays.map(getTimingPosition));
  const last = primaryDays[primaryDays.length - 1] as Cell;
  return excludeCells(dayCells, primaryDays).filter(
    (cell) => !positions.has(getTimingPosition(cell)) || (cell.top > last.top && hasDeadlinePreposition(cell)),
  );
}

/** Events start on a multiple of five minutes, and deadlines a minute before the hour. */
export function isTimestampSpan(span: Span | undefined): boolean {
  return span?.kind === 'time' && span.value.minute % 5 !== 0 && span.value.minute !== 59;
}

export function isTimestamp({ timeSpans }: Cell): boolean {
  return isTimestampSpan(timeSpans[0]);
}

/** Returns whether `cell` has a single date that is neither the document's nor secondary. */
export function isEventDate(cell: Cell): boolean {
  return (
    hasDay(cell) &&
    cell.daySpans.some((span) => span.kind !== 'dateRange' && isStartDate(span)) &&
    !isDocumentDate(cell) &&
    !isTimestamp(cell) &&
    !isSecondaryDate(cell)
  );
}

/** Returns whether the day of `cell` can start a row, a card or a section. */
export function isDayAnchor(cell: Cell): boolean {
  return !cell.isProse && cell.role !== 'other' && !isDocumentDate(cell);
}

export function isDateAnchor(cell: Cell): boolean {
  return cell.daySpans.some(isStartDate) && isDayAnchor(cell);
}
