import { type Cell, createCell } from './cell';
import type { Span } from '../../grammar/span';
import { sliceLine } from '../../layout/join-lines';
import { getTextBox, type Page } from '../../layout/page';

/** Distances are multiples of the text height. */
const MIN_PART_WIDTH = 1.2;
const MAX_BOUNDARY_OFFSET = 2.5;
const LOWERCASE_START_PENALTY = 1.2;

/** Returns the character offset of the word of `cell` that starts nearest to `boundaryX`, or 0 when none is near. */
function findSplitOffset(cell: Cell, boundaryX: number): number {
  let splitOffset = 0;
  let minCost = MAX_BOUNDARY_OFFSET;
  for (const { start, kind, isCapitalized } of cell.tokens) {
    if (
      kind === 'symbol' ||
      cell.fieldSpans.some((span) => span.kind !== 'address' && span.start < start && start < span.end)
    )
      continue;
    const distance = Math.abs(getTextBox(cell, start, start).left - boundaryX) / cell.textHeight;
    const isWordStart = cell.text[start - 1] === ' ' && (isCapitalized || kind === 'number');
    const cost = distance + (isWordStart ? 0 : LOWERCASE_START_PENALTY);
    if (cost >= minCost) continue;
    minCost = cost;
    splitOffset = start;
  }
  return splitOffset;
}

/** Divides a line that the OCR engine read across columns. `boundaries` are x coordinates in ascending order. */
export function splitCell(page: Page, cell: Cell, boundaries: readonly number[]): Cell[] {
  const margin = MIN_PART_WIDTH * cell.textHeight;
  const offsets: number[] = [];
  for (const boundaryX of boundaries)
    if (boundaryX > cell.left + margin && boundaryX < cell.right - margin)
      offsets.push(findSplitOffset(cell, boundaryX));
  return splitCellAtOffsets(page, cell, offsets);
}

/** `offsets` are character offsets in ascending order. */
export function splitCellAtOffsets(page: Page, cell: Cell, offsets: readonly number[]): Cell[] {
  if (!offsets.some((offset) => offset > 0)) return [cell];
  const parts: Cell[] = [];
  let start = 0;
  for (const end of [...offsets, cell.text.length]) {
    if (end <= start) continue;
    parts.push(createCell(sliceLine(page, cell, start, cell.text[end - 1] === ' ' ? end - 1 : end)));
    start = end;
  }
  return parts;
}

/** Returns where each item but the first starts, if titles and `spans` alternate: "Boston 3/5 | Albany 3/6". */
export function listItemOffsets({ phrases, tokens }: Cell, spans: readonly Span[]): number[] {
  if (phrases.length !== spans.length) return [];
  const titleStarts = phrases.map(({ startIndex }) => tokens[startIndex]?.start ?? 0);
  const spanStarts = spans.map(({ start }) => start);
  const [firstStarts, secondStarts] =
    (titleStarts[0] ?? 0) < (spanStarts[0] ?? 0) ? [titleStarts, spanStarts] : [spanStarts, titleStarts];
  const isAlternating = secondStarts.every(
    (start, index) => (firstStarts[index] ?? 0) < start && start < (firstStarts[index + 1] ?? Infinity),
  );
  return isAlternating ? firstStarts.slice(1) : [];
}
