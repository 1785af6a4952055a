import { CUES, hasCue } from '../../annotation/cues';
import { hasSmallerFont } from '../../layout/font-size';
import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { findLineBelow } from '../../layout/neighbors';
import { type Cell, createCell, hasText, replaceCells } from '../cells/cell';
import { getRatio } from '../collections';
import { namesVenue } from '../text/venue-likelihood';

/** Multiple of the text height. */
const MAX_PAIR_GAP = 0.7;
const MIN_RANGE_RATIO = 0.7;

interface TimePair {
  start: Cell;
  end: Cell;
}

export function isLoneTime({ spans, tokens }: Cell): boolean {
  const span = spans.length === 1 ? spans[0] : undefined;
  return span?.kind === 'time' && span.startIndex === 0 && span.endIndex === tokens.length && span.end - span.start > 2;
}

/** Returns the lone times that are stacked in twos. */
function listTimePairs(cells: readonly Cell[]): TimePair[] {
  const endsByStart = new Map<Cell, Cell>();
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    const below = isLoneTime(cell) && findLineBelow(cells, index);
    if (below && isLoneTime(below) && getLineGap(cell, below) <= MAX_PAIR_GAP) endsByStart.set(cell, below);
  }
  if (endsByStart.size === 0) return [];
  const ends = new Set(endsByStart.values());
  return [...endsByStart]
    .filter(([start, end]) => !ends.has(start) && !endsByStart.has(end))
    .map(([start, end]) => ({ start, end }));
}

function findTextBeside(cells: readonly Cell[], index: number): Cell | undefined {
  const cell = cells[index];
  return [cells[index + 1], cells[index - 1]].find(
    (other) => cell && other && isSameRow(cell, other) && hasText(other),
  );
}

export function joinTimePair({ start, end }: TimePair): Cell {
  const startSpan = start.spans[0];
  const endSpan = end.spans[0];
  if (startSpan?.kind !== 'time' || endSpan?.kind !== 'time') return start;
  const value = { start: startSpan.value, end: endSpan.value };
  return createCell({
    ...start,
    bottom: end.bottom,
    spans: [{ ...startSpan, kind: 'timeRange', value, isLatent: false }],
  });
}

/**
 * Joins a start time to the end time printed under it, as in calendar apps and narrow column headers. The lower time
 * starts another event when the text beside it is no venue, and names an event or is as large as the text beside the
 * upper one.
 */
export function joinTimePairs(cells: Cell[]): Cell[] {
  const pairs = listTimePairs(cells);
  if (pairs.length < 2) return cells;
  const indexes = new Map<Cell, number>();
  cells.forEach((cell, index) => indexes.set(cell, index));
  const isRange = ({ start, end }: TimePair): boolean => {
    const title = findTextBeside(cells, indexes.get(start) ?? -1);
    const subtitle = findTextBeside(cells, indexes.get(end) ?? -1);
    if (!title) return pairs.length > 3;
    return !subtitle || namesVenue(subtitle) || (hasSmallerFont(subtitle, title) && !hasCue(subtitle, CUES.eventNoun));
  };
  if (getRatio(pairs, isRange) < MIN_RANGE_RATIO) return cells;
  const replacements = new Map<Cell, Cell | null>();
  for (const pair of pairs) replacements.set(pair.start, joinTimePair(pair)).set(pair.end, null);
  return replaceCells(cells, replacements);
}
