import { getBoundingBox, getHorizontalGap } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { type Cell, excludeCells, hasDay, hasText, hasTime, listTimeSpans, replaceCells } from '../cells/cell';
import { getRatio } from '../collections';
import { type CellRecord, groupRecords } from '../records/group-records';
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

function listDateRuns(cells: readonly Cell[], anchors: ReadonlySet<Cell>): Cell[][] {
  const runs = groupParagraphs(
    cells.filter((cell) => anchors.has(cell) || isTimeLine(cell)),
    (upper, lower) => getHorizontalGap(upper, lower) < 0 && getLineGap(upper, lower) <= MAX_GROUP_GAP,
  );
  return runs.filter((lines) => lines.some(hasDay));
}

function createDateGroup(lines: Cell[]): DateGroup {
  return { label: { ...(lines[0] as Cell), bottom: getBoundingBox(lines).bottom }, lines };
}

function groupDateRecords(
  cells: readonly Cell[],
  groups: readonly DateGroup[],
  barriers: readonly Cell[],
): CellRecord[] {
  const replacements = new Map<Cell, Cell | null>();
  for (const { label, lines } of groups)
    for (const line of lines) replacements.set(line, line === lines[0] ? label : null);
  const labels = groups.map((group) => group.label);
  return groupRecords(replaceCells(cells.concat(), replacements), labels, barriers);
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
  const runs = listDateRuns(cells, new Set(rows.map((row) => row.anchor)));
  if (runs.length === rows.length) return null;
  const groups = runs.map(createDateGroup);

  const records = groups.length > 1 ? groupDateRecords(cells, groups, barriers) : [];
  const hasTitles =
    records.length > 0 && records.every((record) => isTitled(record) && record.cells[0] !== record.anchor);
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
