import { getBoundingBox, getHorizontalGap } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { type Cell, excludeCells, hasDay, hasText, hasTime, listTimeSpans, replaceCells } from '../cells/cell';
import { getRatio } from '../collections';
import { groupRecords } from '../records/group-records';
import { isTitled, type ScheduleEntry } from '../schedule-entry';
import { MAX_SHOWING_COUNT, pairDaysWithTimes } from '../timing/pair-days-with-times';

/** Consecutive lines of one column that state only dates and times. */
interface DateGroup {
  /** The first line, extended over the others. */
  label: Cell;
  lines: Cell[];
}

/** Multiple of the text height. */
const MAX_GROUP_GAP = 1;

function isTimeLine(cell: Cell): boolean {
  return hasTime(cell) && !hasText(cell) && !hasDay(cell) && cell.timeSpans.length <= MAX_SHOWING_COUNT;
}

function listDateGroups(cells: readonly Cell[], anchors: ReadonlySet<Cell>): DateGroup[] {
  const runs = groupParagraphs(
    cells.filter((cell) => anchors.has(cell) || isTimeLine(cell)),
    (upper, lower) => getHorizontalGap(upper, lower) < 0 && getLineGap(upper, lower) <= MAX_GROUP_GAP,
  );
  return runs
    .filter((lines) => lines.some(hasDay))
    .map((lines) => ({ label: { ...(lines[0] as Cell), bottom: getBoundingBox(lines).bottom }, lines }));
}

/**
 * Reads several groups of dates, each under its own title or with its own time. Returns `null` unless `rows`, the
 * reading with one entry per date, leaves the dates of a group without them.
 */
export function readDateGroups(
  cells: readonly Cell[],
  rows: readonly ScheduleEntry[],
  barriers: readonly Cell[],
): ScheduleEntry[] | null {
  const hasRowText = ({ anchor, cells: rowCells }: ScheduleEntry): boolean =>
    hasText(anchor) || rowCells.some((cell) => getHorizontalGap(cell, anchor) > 0);
  if (rows.length < 3 || rows.every(isTitled) || getRatio(rows, hasRowText) > 0.3) return null;
  const groups = listDateGroups(cells, new Set(rows.map((row) => row.anchor)));
  if (groups.length === rows.length) return null;

  const replacements = new Map<Cell, Cell | null>();
  for (const { label, lines } of groups)
    for (const line of lines) replacements.set(line, line === lines[0] ? label : null);
  const records = groupRecords(
    replaceCells(cells.slice(), replacements),
    groups.map((group) => group.label),
    barriers,
  );
  const hasTitles =
    groups.length > 1 && records.every((record) => isTitled(record) && record.cells[0] !== record.anchor);
  const hasGroupTimes =
    groups.every(({ lines }) => lines.some(hasTime)) &&
    !rows.every(hasTime) &&
    !rows.some(({ anchor }) => hasTime(anchor));
  if (!hasTitles && !hasGroupTimes) return null;
  return groups.flatMap(({ label, lines }, index) => {
    const groupCells = hasTitles ? (records[index]?.cells ?? []) : [label];
    const groupTimes = listTimeSpans(excludeCells(groupCells, [label]));
    return pairDaysWithTimes(lines, hasDay, hasTime).map(({ day, times }) => ({
      anchor: day,
      cells: groupCells.flatMap((cell) => (cell === label ? [...new Set([day, ...times])] : cell)),
      daySpans: day.daySpans,
      timeSpans: times.length > 0 ? listTimeSpans(times) : groupTimes,
    }));
  });
}
