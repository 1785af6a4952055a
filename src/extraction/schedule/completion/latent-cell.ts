import type { Span } from '../../grammar/span';
import { type Cell, confirmCellSpan } from '../cells/cell';

/** A cell whose first span is a day or a time only in context: "9-5", "R", "Day 2", "Easter". */
export interface LatentCell {
  cell: Cell;
  /** Of `cell` among the cells of the page. */
  index: number;
  span: Span;
}

export type Replacement = [oldCell: Cell, newCell: Cell];

/** A lone number after the third token is part of a name. */
export function isLatentCell({ spans, fieldSpans }: Cell): boolean {
  if (spans.length === fieldSpans.length) return false;
  const span = spans[0] as Span;
  return (span.startIndex <= 2 || span.kind === 'timeRange' || !span.isLatent) && !fieldSpans.includes(span);
}

export function listLatentCells(cells: readonly Cell[]): LatentCell[] {
  const latentCells: LatentCell[] = [];
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    if (isLatentCell(cell)) latentCells.push({ cell, index, span: cell.spans[0] as Span });
  }
  return latentCells;
}

export function confirmLatentCell({ cell, span }: LatentCell): Replacement {
  return [cell, confirmCellSpan(cell, span)];
}
