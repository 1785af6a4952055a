import { splitSlot } from './split-slot';
import { formatName } from '../../annotation/format-name';
import type { Span } from '../../grammar/span';
import { isSameRow } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { PERSON_COLUMN_WORDS } from '../../locales/en/schedule/column-headers';
import { type Cell, createTimingCell, hasText, hasTime, hasWord, listTimeSpans } from '../cells/cell';
import { applyShiftLegend } from '../cells/shift-legend';
import { getRatio, groupBy } from '../collections';
import { groupRecords } from '../records/group-records';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { isRoster } from '../text/non-events';
import { hasCalendarDate } from '../timing/day-spans';

/** A slot of a grid, whichever axis has the days. */
export interface DaySlot {
  day: Cell;
  /** The header on the other axis: a time, a person or an activity. */
  label: Cell;
  cells: Cell[];
  /** The next header on either axis, when the slot is merged with its neighbor. */
  mergedLabel: Cell | undefined;
}

/** With this fraction of slots stating their own time, the time axis is only a scale, as in a calendar app. */
const MIN_SELF_TIMED_RATIO = 0.5;
const MIN_TIMED_SLOT_COUNT = 2;
const MAX_DATED_RATIO = 0.2;

/** A lesson in a merged cell lasts until the end of its second period. */
function listLessonTimes({ label, cells, mergedLabel }: DaySlot): Span[] {
  if (cells.some(hasTime)) return listTimeSpans(cells);
  const first = label.timeSpans[0];
  const second = mergedLabel?.timeSpans[0];
  if (first?.kind !== 'timeRange' || second?.kind !== 'timeRange') return label.timeSpans;
  return [{ ...first, value: { start: first.value.start, end: second.value.end } }];
}

function readLesson(slot: DaySlot): ScheduleEntry {
  const { day, label, cells, mergedLabel } = slot;
  return {
    anchor: cells[0] ?? label,
    cells,
    daySpans: day.daySpans,
    timeSpans: listLessonTimes(slot),
    isAmbiguous: mergedLabel !== undefined,
  };
}

/** A word such as "LUNCH" written down a column leaves single letters in the slots. */
function hasLesson({ label, cells }: DaySlot): boolean {
  return hasTime(label) && cells.some((cell) => hasText(cell) && cell.text.length > 1);
}

export function isPersonHeader(cell: Cell): boolean {
  return cell.tokens.length <= 2 && hasWord(cell, PERSON_COLUMN_WORDS);
}

function readTimedBlocks(day: Cell, cells: readonly Cell[]): ScheduleEntry[] {
  return groupRecords(cells, cells.filter(hasTime), []).map((record) => ({
    anchor: record.anchor,
    cells: record.cells,
    daySpans: day.daySpans,
    timeSpans: record.anchor.timeSpans,
  }));
}

function readLessons(slots: readonly DaySlot[]): ScheduleEntry[] {
  const isSelfTimed = getRatio(slots, (slot) => slot.cells.some(hasTime)) >= MIN_SELF_TIMED_RATIO;
  return [...groupBy(slots, (slot) => slot.day)]
    .sort(([first], [second]) => (isSameRow(first, second) ? first.left - second.left : first.top - second.top))
    .flatMap(([day, daySlots]) =>
      isSelfTimed
        ? readTimedBlocks(
            day,
            daySlots.flatMap((slot) => slot.cells),
          )
        : daySlots.filter(hasLesson).map(readLesson),
    );
}

/** In a roster with a row per shift, each line of a slot names a person. */
function listStaffedShifts(entry: ScheduleEntry): ScheduleEntry[] {
  return entry.cells
    .filter(hasText)
    .map((cell) => ({ ...entry, anchor: cell, cells: [], personName: formatName(cell.text.trim()) }));
}

function readShift({ day, label, cells, mergedLabel }: DaySlot): ScheduleEntry {
  return {
    anchor: cells[0] ?? label,
    cells,
    daySpans: day.daySpans,
    timeSpans: listTimeSpans(cells),
    personName: formatName(label.text.trim()),
    isAmbiguous: mergedLabel !== undefined,
  };
}

function readActivity({ day, label, cells, mergedLabel }: DaySlot): ScheduleEntry[] {
  return splitSlot(cells).map((eventCells) => ({
    anchor: label,
    cells: label.spans.some((span) => span.kind === 'dayPart' || span.kind === 'room')
      ? [...eventCells, label]
      : [label, ...eventCells],
    daySpans: day.daySpans,
    timeSpans: listTimeSpans(eventCells),
    isAmbiguous: mergedLabel !== undefined,
  }));
}

/** Reads "9-5" as hours. */
function confirmHours(slot: DaySlot): DaySlot {
  return { ...slot, cells: slot.cells.map((cell) => (hasText(cell) ? cell : createTimingCell(cell))) };
}

/** Converts the slots of a grid to entries. Returns `null` when the grid is no roster and states no times. */
export function readDaySlots(page: Page, slots: DaySlot[], sharedCells: Cell[]): Schedule | null {
  if (getRatio(slots, (slot) => hasTime(slot.label)) > 0.5) {
    const entries = readLessons(slots);
    const hasPeople = isRoster([], sharedCells) && !entries.some((entry) => entry.cells.some(hasTime));
    return hasPeople
      ? { layout: 'roster', entries: entries.flatMap(listStaffedShifts), sharedCells }
      : { layout: 'timetable', entries, sharedCells };
  }
  // Cards that have dates of their own are no slots.
  if (getRatio(slots, (slot) => slot.cells.some((cell) => cell.daySpans.some(hasCalendarDate))) > MAX_DATED_RATIO)
    return null;
  const timedSlots = slots.map(confirmHours);
  const shifts: Schedule = { layout: 'roster', entries: timedSlots.map(readShift), sharedCells };
  const codedShifts = applyShiftLegend(page, shifts);
  if (codedShifts !== shifts || isRoster(shifts.entries, sharedCells)) return codedShifts;
  if (shifts.entries.filter(hasTime).length < MIN_TIMED_SLOT_COUNT) return null;
  if (sharedCells.some(isPersonHeader)) return shifts;
  const hasOwnTitles = getRatio(slots, (slot) => slot.cells.some(hasText)) > MIN_SELF_TIMED_RATIO;
  if (hasOwnTitles && new Set(slots.map((slot) => slot.label)).size === 1) return null;
  return { layout: 'timetable', entries: timedSlots.flatMap(readActivity).filter(hasTime), sharedCells };
}
