import { type Cell, excludeCells, isTitleCell } from './cells/cell';
import { flattenLists } from './collections';
import type { Span } from '../grammar/span';

/** The text that a layout has grouped for one row, card or grid slot. */
export interface ScheduleEntry {
  /** The cell that the layout found the entry by: its date or its time. */
  anchor: Cell;
  /** The cells that can hold the title, location and notes, in reading order. */
  cells: Cell[];
  daySpans: Span[];
  /** Each start time among these yields one event. */
  timeSpans: Span[];
  personName?: string;
  /** The geometry admits another day or time for the entry. */
  isAmbiguous?: boolean;
}

export type LayoutName = 'month-grid' | 'timetable' | 'roster' | 'list' | 'agenda';

export interface Schedule {
  layout: LayoutName;
  entries: ScheduleEntry[];
  /** Headings and footnotes: the cells outside every entry, in reading order. */
  sharedCells: Cell[];
}

/** Returns the members of `cells` that are in none of `entries`. */
export function listSharedCells(cells: readonly Cell[], entries: readonly Pick<ScheduleEntry, 'cells'>[]): Cell[] {
  return excludeCells(cells, flattenLists(entries.map((entry) => entry.cells)));
}

export function isTitled({ cells }: Pick<ScheduleEntry, 'cells'>): boolean {
  return cells.some(isTitleCell);
}
