import { hasCalendarDate, listWeekdays } from './day-spans';
import { MAX_SHOWING_COUNT } from './pair-days-with-times';
import type { Weekday } from '../../../domain/time';
import { CUES, hasCue } from '../../annotation/cues';
import { SHARED_DETAIL_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, hasDay, hasTime, hasWord, isStatusBarClock } from '../cells/cell';
import type { Schedule } from '../schedule-entry';

export interface SharedTime {
  cell: Cell;
  /** The time applies only on these weekdays; an empty list means every day. */
  weekdays: Weekday[];
}

const MAX_TIMED_RATIO = 0.5;
/** One per weekday. It bounds the times that each entry is compared with. */
const MAX_SHARED_TIME_COUNT = 7;

function canBeShared(cell: Cell, index: number): boolean {
  return (
    hasTime(cell) &&
    cell.timeSpans.length <= MAX_SHOWING_COUNT &&
    !cell.daySpans.some((span) => span.kind === 'date' && hasCalendarDate(span)) &&
    !hasCue(cell, CUES.openingHours | CUES.deadline) &&
    !isStatusBarClock(cell, index)
  );
}

/** "All talks start at 6pm", "Tuesdays at 7". */
function statesGeneralTime(cell: Cell): boolean {
  return hasWord(cell, SHARED_DETAIL_WORDS) || cell.daySpans.some((span) => span.kind === 'weekdays' || !cell.isProse);
}

/** Returns the lines whose time applies to the entries that have none. */
function listSharedTimeCells({ entries, sharedCells }: Schedule): Cell[] {
  let timedCount = 0;
  for (const entry of entries) if (hasTime(entry)) timedCount++;
  if (timedCount > MAX_TIMED_RATIO * entries.length) return [];
  const cells = sharedCells.filter(canBeShared);
  if (cells.length === 0 || (timedCount === 0 && cells.length === 1 && !cells.some(hasDay))) return cells;
  const generalCells = cells.filter(statesGeneralTime);
  const displayedCells = cells.filter((cell) => !cell.isProse);
  const preferredCells = [
    displayedCells.filter(statesGeneralTime),
    generalCells,
    timedCount <= 1 ? displayedCells : [],
  ];
  return preferredCells.find(({ length }) => length > 0)?.slice(0, MAX_SHARED_TIME_COUNT) ?? [];
}

export function listSharedTimes(schedule: Schedule): SharedTime[] {
  return listSharedTimeCells(schedule).map((cell) => ({ cell, weekdays: cell.daySpans.flatMap(listWeekdays) }));
}
