import type { Matrix, Slot } from './matrix';
import { isPersonHeader } from './name-labels';
import { readSessions } from './read-sessions';
import { convertToEntry } from './session';
import { confirmHours, splitSlot } from './split-slot';
import { formatName } from '../../annotation/format-name';
import { findSpan, type Span } from '../../grammar/span';
import { getTokenValue } from '../../grammar/token';
import type { DayPart } from '../../grammar/values';
import type { Page } from '../../layout/page';
import { type Cell, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { applyShiftLegend } from '../cells/shift-legend';
import { flattenLists, getRatio, groupBy } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { isRoster } from '../text/non-events';
import { hasCalendarDate } from '../timing/day-spans';

const MIN_TIMED_SLOT_COUNT = 2;
const MAX_DATED_RATIO = 0.2;

/** Returns the sessions of `matrix` day by day. */
function readLessons(matrix: Matrix): ScheduleEntry[] {
  const sessionsByDay = groupBy(readSessions(matrix), (session) => session.header);
  return matrix.headers.flatMap((day) => sessionsByDay.get(day)?.map(convertToEntry) ?? []);
}

/** In a roster with a row per shift, each line of a slot names a person. */
function listStaffedShifts(entry: ScheduleEntry): ScheduleEntry[] {
  return entry.cells
    .filter(hasText)
    .map((cell) => ({ ...entry, anchor: cell, cells: [], personName: formatName(cell.text.trim()) }));
}

function readShift({ header, label, cells, isBetweenHeaders, isBetweenLabels }: Slot): ScheduleEntry {
  return {
    anchor: cells[0] ?? label,
    cells,
    daySpans: header.daySpans,
    timeSpans: listTimeSpans(cells),
    personName: formatName(label.text.trim()),
    isAmbiguous: isBetweenHeaders || isBetweenLabels,
  };
}

/** Returns the value of a label that only names a part of the day: "Morning". */
function parseDayPart({ tokens }: Cell): DayPart | undefined {
  return tokens.length === 1 ? getTokenValue(tokens[0], 'dayPartName') : undefined;
}

/** The part of the day that `label` names settles AM or PM. */
function listActivityTimes(cells: readonly Cell[], label: Cell): Span[] {
  const spans = listTimeSpans(cells);
  const value = parseDayPart(label);
  return spans[0] && value ? [...spans, { ...spans[0], kind: 'dayPart', value }] : spans;
}

/** A label is the title of its slots, unless it is their room or one of the bands that divide the day. */
function readActivities(slot: Slot, isBand: boolean): ScheduleEntry[] {
  const { header, label, cells, isBetweenHeaders, isBetweenLabels } = slot;
  const addLabel = (eventCells: Cell[]): Cell[] =>
    findSpan(label.spans, 'room') ? [...eventCells, label] : [label, ...eventCells];
  return splitSlot(cells).map((eventCells) => ({
    anchor: label,
    cells: isBand && eventCells.some(hasText) ? eventCells : addLabel(eventCells),
    daySpans: header.daySpans,
    timeSpans: listActivityTimes(eventCells, label),
    isAmbiguous: isBetweenHeaders || isBetweenLabels,
  }));
}

/** Converts grids whose headers are days to entries. Returns `null` when they are no roster and state no times. */
export function readDayMatrices(page: Page, matrices: readonly Matrix[], sharedCells: Cell[]): Schedule | null {
  const slots = flattenLists(matrices.map((matrix) => matrix.slots));
  if (getRatio(slots, (slot) => hasTime(slot.label)) > 0.5) {
    const entries = matrices.flatMap(readLessons).filter((entry) => entry.isAmbiguous || hasTime(entry));
    const hasPeople = isRoster([], sharedCells) && !entries.some((entry) => entry.cells.some(hasTime));
    return hasPeople
      ? { layout: 'roster', entries: entries.flatMap(listStaffedShifts), sharedCells }
      : { layout: 'timetable', entries, sharedCells };
  }
  // Cards that have dates of their own are no slots.
  if (getRatio(slots, (slot) => slot.cells.some((cell) => cell.daySpans.some(hasCalendarDate))) > MAX_DATED_RATIO)
    return null;
  for (const slot of slots) slot.cells = slot.cells.map(confirmHours);
  const shifts: Schedule = { layout: 'roster', entries: slots.map(readShift), sharedCells };
  const codedShifts = applyShiftLegend(page, shifts);
  if (codedShifts !== shifts || isRoster(shifts.entries, sharedCells)) return codedShifts;
  if (shifts.entries.filter(hasTime).length < MIN_TIMED_SLOT_COUNT) return null;
  if (sharedCells.some(isPersonHeader)) return shifts;
  const hasOwnTitles = getRatio(slots, (slot) => slot.cells.some(hasText)) > 0.5;
  if (hasOwnTitles && new Set(slots.map((slot) => slot.label)).size === 1) return null;
  const hasBands = slots.some((slot) => parseDayPart(slot.label));
  const entries = slots.flatMap((slot) => readActivities(slot, hasBands)).filter(hasTime);
  return { layout: 'timetable', entries, sharedCells };
}
