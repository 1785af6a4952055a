import type { Span } from '../../grammar/span';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { isSessionTime } from '../cells/cell';
import { groupRecords } from '../records/group-records';
import type { ScheduleEntry } from '../schedule-entry';

/** One event of a grid that has times. */
export interface Session {
  /** The day or venue of the session's column or row. */
  header: Cell;
  cells: Cell[];
  timeSpans: Span[];
  isAmbiguous: boolean;
}

/** Reads sessions that each print their own time. `tracks` holds the cells of each of `headers`. */
export function readSelfTimedSessions(headers: readonly Cell[], tracks: readonly Cell[][]): Session[] {
  return tracks.flatMap((track, index) =>
    groupRecords(track, track.filter(isSessionTime), []).map(({ anchor, cells }) => ({
      header: headers[index] as Cell,
      cells,
      timeSpans: anchor.timeSpans,
      isAmbiguous: false,
    })),
  );
}

export function convertToEntry({ header, cells, timeSpans, isAmbiguous }: Session): ScheduleEntry {
  const anchor = cells.find(hasTime) ?? cells.find(hasText) ?? header;
  return {
    anchor,
    cells: header.role === 'location' ? [...cells, { ...header, daySpans: [] }] : cells,
    daySpans: header.daySpans,
    timeSpans,
    isAmbiguous,
  };
}
