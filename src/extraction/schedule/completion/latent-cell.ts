import type { Span } from '../../grammar/span';
import type { Cell } from '../cells/cell';

/** A cell whose first span is a day or a time only in context: "9-5", "R", "Day 2", "Easter". */
export interface LatentCell {
  cell: Cell;
  /** Of `cell` among the cells of the page. */
  index: number;
  span: Span;
}

export type Replacement = [oldCell: Cell, newCell: Cell];

export function listLatentCells(cells: readonly Cell[]): LatentCell[] {
  const latentCells: LatentCell[] = [];
  cells.forEach((cell, index) => {
    const span = cell.spans[0];
    if (span && span !== cell.fieldSpans[0]) latentCells.push({ cell, index, span });
  });
  return latentCells;
}
