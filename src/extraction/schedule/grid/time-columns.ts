import { getCenterX } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { flattenLists } from '../collections';
import type { Section } from '../columns/sections';
import { joinTimePair } from '../completion/join-time-pairs';

const MIN_LABEL_COUNT = 2;

/** Joins the row labels that a start column and an end column print side by side. */
export function joinTimeColumns(timeCells: readonly Cell[]): Cell[] {
  const labels: Cell[] = [];
  for (const end of timeCells) {
    const start = labels[labels.length - 1];
    if (start && isSameRow(start, end)) labels[labels.length - 1] = joinTimePair({ start, end });
    else labels.push(end);
  }
  return labels;
}

/** Divides a grid at a second column of times, which stands between two days and labels the days on its right. */
export function splitAtTimeColumn(section: Section<Cell[]>): Section<Cell[]>[] {
  const { header, headerRow, rows } = section;
  const timeCells = flattenLists(rows).filter((cell) => cell.left > (header[0]?.left ?? 0) && hasTime(cell));
  const first = timeCells[0];
  if (!first || timeCells.length < MIN_LABEL_COUNT) return [section];
  const splitIndex = header.findIndex((day) => day.left > first.right);
  const leftEdge = header[splitIndex - 1]?.right ?? Infinity;
  const rightEdge = header[splitIndex]?.left ?? -Infinity;
  const labels = timeCells.filter((cell) => cell.left > leftEdge && cell.right < rightEdge && !hasText(cell));
  if (labels.length < MIN_LABEL_COUNT || labels.length * 2 <= timeCells.length) return [section];
  const splitX = Math.min(...labels.map((label) => label.left));
  const selectRows = (isLeftPart: boolean): Cell[][] =>
    rows.map((row) => row.filter((cell) => getCenterX(cell) < splitX === isLeftPart));
  return [
    { header: header.slice(0, splitIndex), headerRow, rows: selectRows(true) },
    { header: header.slice(splitIndex), headerRow: [], rows: selectRows(false) },
  ];
}
