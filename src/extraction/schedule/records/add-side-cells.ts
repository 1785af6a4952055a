import { assignRows } from './assign-rows';
import type { CellRecord } from './group-records';
import { groupColumns, isSameRow } from '../../layout/grouping';
import { type Cell, getMaxTextHeight, hasText } from '../cells/cell';
import { flattenLists, getLowerMedian, groupBy } from '../collections';

/** The cells on one side of a record. */
interface SideBlock {
  record: CellRecord;
  cells: Cell[];
}

/** Multiple of the text height. */
const MIN_SIDEBAR_GAP = 6;
/** Relative to the anchor, and to the largest text beside a typical record. */
const MAX_HEIGHT_RATIO = { anchor: 2.6, peers: 1.6 };
/** The fraction of records that must have text on a side for that side to be part of the layout. */
const MIN_SIDE_SUPPORT = { left: 0.7, right: 0.4 };

/** A heading, a logo or a sidebar menu can stand beside a list. A card of several lines needs no text from its left. */
function isOutsideList(cell: Cell, { anchor, cells, left }: CellRecord): boolean {
  if (cell.textHeight > MAX_HEIGHT_RATIO.anchor * anchor.textHeight) return true;
  if (cell.role !== null || left - cell.right <= MIN_SIDEBAR_GAP * anchor.textHeight) return false;
  const firstLine = cells.find(hasText);
  return firstLine !== undefined && cells.some((line) => hasText(line) && !isSameRow(line, firstLine));
}

function removeOversizedCells(blocks: SideBlock[]): SideBlock[] {
  const maxHeight = MAX_HEIGHT_RATIO.peers * getLowerMedian(blocks.map(({ cells }) => getMaxTextHeight(cells)));
  for (const block of blocks)
    block.cells = block.cells.filter((cell) => cell.textHeight <= maxHeight || cell.role !== null);
  return blocks.filter(({ cells }) => cells.length > 0);
}

/**
 * In lists side by side, the text is on the left of its date if the first list has some there and the last has none.
 */
function hasTextOnLeft(records: readonly CellRecord[], recordsByCell: Map<Cell, CellRecord>): boolean {
  if (records.every(({ left }) => left < (records[0]?.right ?? 0))) return false;
  const leftRecords = new Set<CellRecord>();
  const rightRecords = new Set<CellRecord>();
  recordsByCell.forEach((record, cell) => (cell.left < record.left ? leftRecords : rightRecords).add(record));
  const bareCount = records.filter(
    (record) => !leftRecords.has(record) && !rightRecords.has(record) && !record.cells.some(hasText),
  ).length;
  return bareCount * 3 >= records.length && leftRecords.size >= bareCount;
}

/** Adds to each of `records` the members of `cells` that are printed beside it. */
export function addSideCells(records: readonly CellRecord[], cells: readonly Cell[]): void {
  if (cells.length < 2) return;
  let recordsByCell = assignRows(records, cells);
  if (recordsByCell.size === 0) return;
  if (hasTextOnLeft(records, recordsByCell)) recordsByCell = assignRows(records, cells, 'right');
  const blocksBySide = { left: [] as SideBlock[], right: [] as SideBlock[] };
  groupBy(cells, (cell) => recordsByCell.get(cell)).forEach((recordCells, record) => {
    if (!record) return;
    const left: Cell[] = [];
    const right: Cell[] = [];
    for (const cell of recordCells)
      if (!isOutsideList(cell, record)) (cell.left < record.anchor.left ? left : right).push(cell);
    if (left.length > 0) blocksBySide.left.push({ record, cells: left });
    if (right.length > 0) blocksBySide.right.push({ record, cells: right });
  });
  for (const side of ['right', 'left'] as const) {
    if (blocksBySide[side].length < Math.max(2, MIN_SIDE_SUPPORT[side] * records.length)) continue;
    for (const { record, cells: sideCells } of removeOversizedCells(blocksBySide[side])) {
      const orderedCells = sideCells.length > 1 ? flattenLists(groupColumns(sideCells)) : sideCells;
      record.cells = side === 'left' ? orderedCells.concat(record.cells) : record.cells.concat(orderedCells);
    }
  }
}
