import { getCodeKey, isLegendLine, readShiftLegend, type ShiftLegend } from './shift-legend';
import { splitSlot } from './split-slot';
import { formatName } from '../../flyer/format-name';
import type { Page } from '../../layout/page';
import { type Cell, createTimingCell, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { getRatio, groupBy } from '../collections';
import { groupRecords } from '../list/group-records';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { isRoster } from '../text/non-events';

/** A slot of a grid, whichever axis has the days. */
export interface DaySlot {
  day: Cell;
  /** The header on the other axis: a time, a person or an activity. */
  label: Cell;
  cells: Cell[];
  isAmbiguous: boolean;
}

/** With this fraction of slots stating their own time, the time axis is only a scale, as in a calendar app. */
const MIN_SELF_TIMED_RATIO = 0.5;
const MIN_TIMED_SLOT_COUNT = 2;

function readLesson({ day, label, cells, isAmbiguous }: DaySlot): ScheduleEntry {
  const ownTimeSpans = listTimeSpans(cells);
  const timeSpans = ownTimeSpans.length > 0 ? ownTimeSpans : label.timeSpans;
  return { anchor: cells[0] ?? label, cells, daySpans: day.daySpans, timeSpans, isAmbiguous };
}

function readShift({ day, label, cells, isAmbiguous }: DaySlot): ScheduleEntry {
  return {
    anchor: cells[0] ?? label,
    cells,
    daySpans: day.daySpans,
    timeSpans: listTimeSpans(cells),
    personName: formatName(label.text.trim()),
    isAmbiguous,
  };
}

function readActivity({ day, label, cells, isAmbiguous }: DaySlot): ScheduleEntry[] {
  return splitSlot(cells).map((eventCells) => ({
    anchor: label,
    cells: label.spans.some((span) => span.kind === 'dayPart' || span.kind === 'room')
      ? [...eventCells, label]
      : [label, ...eventCells],
    daySpans: day.daySpans,
    timeSpans: listTimeSpans(eventCells),
    isAmbiguous,
  }));
}

/** Replaces a shift code with its definition, and reads "9-5" as hours. */
function expandSlot(slot: DaySlot, legend: ShiftLegend): DaySlot {
  const cells = slot.cells.map(
    (cell) => legend.get(getCodeKey(cell.text)) ?? (hasText(cell) ? cell : createTimingCell(cell)),
  );
  return { ...slot, cells };
}

/** Converts the slots of a grid to entries. Returns `null` when neither the labels nor the slots state times. */
export function readDaySlots(page: Page, slots: DaySlot[], sharedCells: Cell[]): Schedule | null {
  const hasOwnTime = (slot: DaySlot): boolean => slot.cells.some(hasTime);
  if (getRatio(slots, (slot) => hasTime(slot.label)) > 0.5) {
    const lessons = [...groupBy(slots, (slot) => slot.day).values()]
      .flat()
      .filter((slot) => hasTime(slot.label) && slot.cells.some(hasText));
    const entries = getRatio(slots, hasOwnTime) >= MIN_SELF_TIMED_RATIO ? readBlocks(slots) : lessons.map(readLesson);
    return { layout: 'timetable', entries, sharedCells };
  }
  const legend = readShiftLegend(page, sharedCells);
  const expandedSlots = slots.map((slot) => expandSlot(slot, legend));
  const hasHours = expandedSlots.filter(hasOwnTime).length >= MIN_TIMED_SLOT_COUNT;
  const shifts = expandedSlots.map(readShift);
  if ((hasHours && legend.size > 1) || isRoster(shifts, sharedCells)) {
    return { layout: 'roster', entries: shifts, sharedCells: sharedCells.filter((cell) => !isLegendLine(cell)) };
  }
  return hasHours
    ? { layout: 'timetable', entries: expandedSlots.flatMap(readActivity).filter(hasTime), sharedCells }
    : null;
}

function readBlocks(slots: readonly DaySlot[]): ScheduleEntry[] {
  return [...groupBy(slots, (slot) => slot.day)].flatMap(([day, daySlots]) => {
    const cells = daySlots.flatMap((slot) => slot.cells);
    return groupRecords(cells, cells.filter(hasTime), []).map((record) => ({
      anchor: record.anchor,
      cells: record.cells,
      daySpans: day.daySpans,
      timeSpans: record.anchor.timeSpans,
    }));
  });
}
