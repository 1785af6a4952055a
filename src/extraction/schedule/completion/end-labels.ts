import { getTokenText } from '../../grammar/token';
import { findLineAbove } from '../../layout/neighbors';
import { END_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, replaceCells } from '../cells/cell';
import { isBoundaryLabel } from '../cells/classify-dates';
import { countMatches } from '../collections';
import { assignRole } from '../columns/table-headers';

export function isLabelledEnd({ tokens, fieldSpans }: Cell): boolean {
  const span = fieldSpans.length > 0 ? fieldSpans[0] : undefined;
  return (
    span !== undefined &&
    span.startIndex > 1 &&
    END_LABELS.has(getTokenText(tokens, 0)) &&
    getTokenText(tokens, span.startIndex - 1) === ':'
  );
}

/** Reads the dates and times after "End:" as the ends of entries, where several entries have one. */
export function applyEndLabels(cells: Cell[]): Cell[] {
  if (countMatches(cells, isLabelledEnd) < 2) return cells;
  const replacements = new Map<Cell, Cell>();
  cells.forEach((cell, index) => {
    if (!isLabelledEnd(cell)) return;
    replacements.set(cell, { ...assignRole(cell, 'end', false), phrases: [] });
    const start = findLineAbove(cells, index);
    if (start?.phrases.every(isBoundaryLabel)) replacements.set(start, { ...start, phrases: [] });
  });
  return replaceCells(cells, replacements);
}
