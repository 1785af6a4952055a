import { groupRecords } from './group-records';
import { isTitled } from './is-event-list';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import { type Cell, excludeCells, hasTime, listTimeSpans } from '../cells/cell';
import { getRatio, groupBy } from '../collections';
import type { ScheduleEntry } from '../schedule-entry';

/** Bounds the day headings that a time is compared with. */
const MAX_OPEN_HEADING_COUNT = 8;
/** Cost of a pixel of horizontal distance from a heading, relative to one of vertical distance. */
const DISTANCE_WEIGHTS = { rightOfHeading: 2, leftOfHeading: 8 };
/** The fraction of days that must have several sessions. */
const MIN_MULTIPLE_SESSION_RATIO = 0.25;
const MIN_TITLED_RATIO = 0.7;

export function isSessionTime(cell: Cell): boolean {
  return (
    hasTime(cell) &&
    !cell.isProse &&
    cell.role !== 'other' &&
    !hasCue(cell, CUES.openingHours) &&
    cell.timeSpans.some((span) => span.kind === 'time' || span.kind === 'timeRange')
  );
}

function getHeadingDistance(heading: Cell, cell: Cell): number {
  const weight = cell.left < heading.left ? DISTANCE_WEIGHTS.leftOfHeading : DISTANCE_WEIGHTS.rightOfHeading;
  return cell.top - heading.top + weight * Math.max(0, getHorizontalGap(heading, cell));
}

/** Groups `timeCells` by the nearest day that is printed above or beside them. */
function groupByDay(timeCells: readonly Cell[], dayAnchors: readonly Cell[]): Map<Cell | undefined, Cell[]> {
  let openHeadings: Cell[] = [];
  let nextIndex = 0;
  return groupBy(timeCells, (cell) => {
    for (let next = dayAnchors[nextIndex]; next && next.top < getCenterY(cell); next = dayAnchors[++nextIndex]) {
      const heading = next;
      const otherColumns = openHeadings.filter((other) => getHorizontalGap(other, heading) > 0);
      openHeadings = [heading, ...otherColumns.slice(0, MAX_OPEN_HEADING_COUNT)];
    }
    let nearest = openHeadings[0];
    for (const heading of openHeadings) {
      if (nearest && getHeadingDistance(heading, cell) < getHeadingDistance(nearest, cell)) nearest = heading;
    }
    return nearest;
  });
}

/**
 * Reads days that each head several sessions, as a heading above them or a label beside them. Returns `null` when
 * the days have one session each, or when the times have no text of their own and so are showings of one event.
 */
export function readDaySections(cells: readonly Cell[], dayAnchors: readonly Cell[]): ScheduleEntry[] | null {
  const timesByDay = groupByDay(cells.filter(isSessionTime), dayAnchors);
  timesByDay.delete(undefined);
  if (getRatio([...timesByDay.values()], (times) => times.length > 1) < MIN_MULTIPLE_SESSION_RATIO) return null;

  const daysByAnchor = new Map<Cell, Cell>();
  for (const day of dayAnchors) for (const anchor of timesByDay.get(day) ?? [day]) daysByAnchor.set(anchor, day);
  const anchors = cells.filter((cell) => daysByAnchor.has(cell));
  const records = groupRecords(cells, anchors, excludeCells(dayAnchors, anchors));
  if (getRatio(records, isTitled) < MIN_TITLED_RATIO) return null;

  const recordsByDay = groupBy(records, (record) => daysByAnchor.get(record.anchor));
  return dayAnchors.flatMap((day) =>
    (recordsByDay.get(day) ?? []).map((record) => ({
      anchor: record.anchor,
      cells: record.cells,
      daySpans: day.daySpans,
      timeSpans: listTimeSpans(record.cells),
    })),
  );
}
