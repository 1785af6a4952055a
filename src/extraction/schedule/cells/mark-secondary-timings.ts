import { type Cell, excludeCells, findTimeBeside, getTimingPosition, hasDate, hasDay, hasTime, hasWord } from './cell';
import { isDateAnchor, isSecondaryDate } from './classify-dates';
import { hasFieldSpan } from '../../annotation/annotated-line';
import { combineCues, type CueMask, CUES, hasCue } from '../../annotation/cues';
import { getLastText } from '../../annotation/line-text';
import { findSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { OPENING_HOURS_WORDS } from '../../locales/en/schedule/heading-words';
import { DEADLINE_WORDS, HOURS_LABELS } from '../../locales/en/schedule/timing-words';
import { countMatches } from '../collections';
import { hasColumnPeer } from '../records/peers';
import { hasCalendarDate } from '../timing/day-spans';

/** Multiple of the text height. */
const MAX_LABEL_GAP = 0.9;
/** The last of this many dates can be a note although it is aligned with them. In a longer list it is an entry. */
const MAX_SHORT_LIST_LENGTH = 4;
const MIN_AGENDA_TIMES_PER_DEADLINE = 4;

/** Returns the line directly above `cells[index]`. */
function findLabel(cells: readonly Cell[], index: number): Cell | undefined {
  const above = findLineAbove(cells, index);
  return above && getLineGap(above, cells[index] as Cell) <= MAX_LABEL_GAP ? above : undefined;
}

function markSecondary(cell: Cell, cues: CueMask): void {
  cell.isProse = true;
  cell.cues |= cues;
}

/** "Open Tue-Sun", "Museum hours: 9-5", but not "Opening 9:30am" or "Open Saturdays". */
function statesOpeningHours(cell: Cell): boolean {
  const span = hasDay(cell) ? cell.daySpans[0] : cell.timeSpans[0];
  if (!span) return false;
  if (hasCalendarDate(span)) return hasWeekdayRange(cell) && hasWord(cell, OPENING_HOURS_WORDS);
  const labelIndex = span.startIndex - (getTokenText(cell.tokens, span.startIndex - 1) === ':' ? 2 : 1);
  return (
    (combineCues(cell.tokenCues, 0, span.startIndex) & CUES.openingHours) !== 0 ||
    (OPENING_HOURS_WORDS.has(getTokenText(cell.tokens, labelIndex)) &&
      span.kind !== 'time' &&
      (span.kind !== 'weekdays' || span.value.isRange))
  );
}

function hasWeekdayRange({ daySpans }: Cell): boolean {
  return findSpan(daySpans, 'weekdays')?.value.isRange === true;
}

/** Returns whether `cells[index]` is "Mon-Fri" under "Library Hours" or a phone number, or follows one of `hoursCells`. */
function continuesOpeningHours(cells: readonly Cell[], index: number, hoursCells: ReadonlySet<Cell>): boolean {
  const cell = cells[index] as Cell;
  const isRange = hasWeekdayRange(cell);
  if ((!isRange && hoursCells.size === 0) || hasDate(cell)) return false;
  const previous = cells[index - 1];
  if (previous && hoursCells.has(previous) && isSameRow(previous, cell)) return true;
  const label = findLabel(cells, index);
  if (!label || hasDay(label) || hasTime(label)) return label !== undefined && hoursCells.has(label);
  return isRange && (hasWord(label, HOURS_LABELS) || hasFieldSpan(label, 'contact'));
}

/** Returns whether the date `cells[index]` is under "Register by", or has no time and is under "Entries close". */
function isLabelledDeadline(cells: readonly Cell[], index: number): boolean {
  const label = findLabel(cells, index);
  if (!label || !hasCue(label, CUES.deadline) || hasDay(label) || hasTime(label)) return false;
  if (DEADLINE_PREPOSITIONS.has(getLastText(label))) return true;
  const lines = [cells[index], findTimeBeside(cells, index), findLineBelow(cells, index)];
  return hasWord(label, DEADLINE_WORDS) && !lines.some((line) => line && hasTime(line));
}

/** A deadline that is set like the other dates of a timeline is one of its entries. */
function markDeadlines(cells: readonly Cell[], deadlines: readonly Cell[]): void {
  const dateCells = cells.filter(hasDate);
  const eventDates = excludeCells(dateCells, deadlines).filter((cell) => isDateAnchor(cell) && !isSecondaryDate(cell));
  const timeCount = countMatches(cells, hasTime);
  // As many deadlines as other dates are evidence of a single event, which `isEventList` needs.
  const hasList = eventDates.length > deadlines.length;
  const hasAgenda = timeCount >= MIN_AGENDA_TIMES_PER_DEADLINE * deadlines.length;
  if (!hasList && !hasAgenda) return;
  const footnote =
    dateCells.length <= MAX_SHORT_LIST_LENGTH && timeCount > 0 ? dateCells[dateCells.length - 1] : undefined;
  for (const cell of deadlines) {
    if ((cell === footnote && !hasTime(cell)) || !hasColumnPeer(cell, eventDates)) markSecondary(cell, CUES.deadline);
  }
}

/** Sets `isProse` on the days and times that start no event: opening hours, deadlines and the times of arrival. */
export function markSecondaryTimings(cells: readonly Cell[]): void {
  const hoursCells = new Set<Cell>();
  const deadlines: Cell[] = [];
  const arrivals: Cell[] = [];
  let eventTimingCount = 0;
  let precedingCues = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    precedingCues |= cell.cues;
    if (cell.daySpans.length + cell.timeSpans.length === 0) continue;
    const hasOwnLabel = cell.phrases.length > 0;
    if (hasOwnLabel ? statesOpeningHours(cell) : continuesOpeningHours(cells, index, hoursCells)) {
      hoursCells.add(cell);
      // The hours under the title of a page are its events.
      if (hasOwnLabel || eventTimingCount > 1) markSecondary(cell, CUES.openingHours);
      continue;
    }
    eventTimingCount++;
    if (!hasDay(cell)) {
      if (hasCue(cell, CUES.preliminaryActivity) && cell.timeSpans.length === 1) arrivals.push(cell);
    } else if (precedingCues & CUES.deadline && cell.role === null && !cell.isProse && hasDate(cell)) {
      if (
        hasOwnLabel ? getTimingPosition(cell) === 'trailing' && isSecondaryDate(cell) : isLabelledDeadline(cells, index)
      )
        deadlines.push(cell);
    }
  }
  if (deadlines.length > 0) markDeadlines(cells, deadlines);
  // A check-in is a session of an agenda, but not where each event has one.
  if (arrivals.length > 1 && arrivals.length * 2 === countMatches(cells, hasTime))
    for (const cell of arrivals) markSecondary(cell, 0);
}
