import { CUES, hasCue } from '../../annotation/cues';
import { type Cell, hasTime, isSessionTime } from '../cells/cell';
import { isEventDate } from '../cells/classify-dates';
import { getRatio } from '../collections';
import { isTitled, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { isBreak } from '../text/non-events';
import { isWithinHours } from '../timing/time-order';

/** What a reading of a list fails to explain. Of several readings, the one with the lowest total applies. */
const COST_WEIGHTS = {
  /** Per line whose date or time no entry has. */
  unreadDate: 1.5,
  unreadTime: 1,
  /** Per further time of an entry that is neither a break nor a part of its hours: another session. */
  extraTime: 1,
  /** Per entry that lies within the hours of the first entry of its day, as a part of a shift does. */
  nestedEntry: 0.3,
  /** Per entry. Multiplies the fraction of the entries that have the field. */
  missingTime: 0.6,
  missingTitle: 1.5,
};

function isUnreadDate(cell: Cell): boolean {
  return !cell.isProse && isEventDate(cell);
}

function countExtraTimes({ cells }: ScheduleEntry): number {
  if (cells.length < 2) return 0;
  let previous: Cell | undefined;
  let extraCount = 0;
  for (const cell of cells) {
    if (!isSessionTime(cell) || hasCue(cell, CUES.preliminaryActivity | CUES.laterActivity)) continue;
    if (previous && (isBreak(cell) || isWithinHours(cell.timeSpans[0], previous.timeSpans[0]))) continue;
    if (previous) extraCount++;
    previous = cell;
  }
  return extraCount;
}

/** Returns the number of `entries` without a field, weighted by the fraction that have it. */
function measureIrregularity(entries: readonly ScheduleEntry[], hasField: (entry: ScheduleEntry) => boolean): number {
  const ratio = getRatio(entries, hasField);
  return entries.length * (1 - ratio) * ratio;
}

/** Returns 0 for a reading that uses every date and time, in entries that all have the same fields. */
export function getReadingCost({ entries, sharedCells }: Schedule): number {
  let cost =
    COST_WEIGHTS.missingTime * measureIrregularity(entries, hasTime) +
    COST_WEIGHTS.missingTitle * measureIrregularity(entries, isTitled);
  let firstOfDay: ScheduleEntry | undefined;
  for (const entry of entries) {
    cost += COST_WEIGHTS.extraTime * countExtraTimes(entry);
    if (entry.daySpans !== firstOfDay?.daySpans) firstOfDay = entry;
    else if (isWithinHours(entry.timeSpans[0], firstOfDay.timeSpans[0])) cost += COST_WEIGHTS.nestedEntry;
  }
  // Entries without times can share one.
  let timeCount = entries.some(hasTime) ? 0 : -1;
  for (const cell of sharedCells) {
    if (isSessionTime(cell) && !isBreak(cell)) timeCount++;
    if (isUnreadDate(cell)) cost += COST_WEIGHTS.unreadDate;
  }
  return cost + COST_WEIGHTS.unreadTime * Math.max(0, timeCount);
}
