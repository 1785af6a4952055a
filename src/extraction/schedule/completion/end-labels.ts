import { getTokenText } from '../../grammar/token';
import { findLineAbove } from '../../layout/neighbors';
import { BOUNDARY_LABELS, END_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, matchesPhrase, replaceCells } from '../cells/cell';
import { assignRole } from '../columns/table-headers';

function isLabelledEnd({ tokens, fieldSpans }: Cell): boolean {
  const span = fieldSpans[0];
  return (
    span !== undefined &&
    span.startIndex > 1 &&
    END_LABELS.has(getTokenText(tokens, 0)) &&
    getTokenText(tokens, span.startIndex - 1) === ':'
  );
}

/** Reads the dates and times after "End:" as the ends of entries, where several entries have one. */
export function applyEndLabels(cells: Cell[]): Cell[] {
  if (cells.filter(isLabelledEnd).length < 2) return cells;
  const replacements = new Map<Cell, Cell>();
  cells.forEach((cell, index) => {
    if (!isLabelledEnd(cell)) return;
    replacements.set(cell, { ...assignRole(cell, 'end', false), phrases: [] });
    const start = findLineAbove(cells, index);
    if (start?.phrases.every((phrase) => matchesPhrase(phrase, BOUNDARY_LABELS)))
      replacements.set(start, { ...start, phrases: [] });
  });
  return replaceCells(cells, replacements);
}
