import { VERTICAL_AXIS } from './axis';
import { restoreTimes } from './restore-times';
import { getCenterX } from '../../layout/geometry';
import { isParagraphContinuation, isSameRow } from '../../layout/grouping';
import { type Cell, createTimingCell, hasDay, hasText, hasTime } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';
import type { Section } from '../columns/sections';
import { joinTimePair } from '../completion/join-time-pairs';
import { getMinutesBetween } from '../timing/time-order';

const MIN_LABEL_COUNT = 2;
/** A period ends at most this long before the next one starts. */
const MAX_CHANGEOVER_MINUTES = 10;

/** Starts and ends alternate if every second time is nearly the same as the next: "9:00", "9:50", "9:55", "10:45". */
function hasAlternatingEnds(times: readonly Cell[]): boolean {
  const changeovers = times
    .map((cell, index) => getMinutesBetween(times[index - 1]?.timeSpans[0], cell.timeSpans[0]))
    .filter((_minutes, index) => index > 0 && index % 2 === 0);
  return getRatio(changeovers, (minutes) => minutes <= MAX_CHANGEOVER_MINUTES) > 0.5;
}

function isWrappedRange(start: Cell, end: Cell): boolean {
  return (
    start.timeSpans[0]?.kind === 'time' && end.timeSpans[0]?.kind === 'time' && isParagraphContinuation(start, end)
  );
}

/** Returns the time of each row, with its end where that stands beside or under it, or `null` if `cells` has none. */
export function selectTimeLabels(cells: readonly Cell[]): Cell[] | null {
  const times = cells.map(createTimingCell).filter((cell) => hasTime(cell) && !hasDay(cell));
  if (times.length < MIN_LABEL_COUNT) return null;
  const isPaired = hasAlternatingEnds(times);
  const hasRanges = times.some((cell) => cell.timeSpans[0]?.kind === 'timeRange');
  const labels: Cell[] = [];
  times.forEach((end, index) => {
    const start = labels[labels.length - 1];
    const isEnd =
      start && (isPaired ? index % 2 === 1 : isSameRow(start, end) || (hasRanges && isWrappedRange(start, end)));
    if (isEnd) labels[labels.length - 1] = joinTimePair({ start, end });
    else labels.push(end);
  });
  return restoreTimes(labels, VERTICAL_AXIS);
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
