import { getTokenText, hasCategory } from '../../grammar/token';
import { getCenterX, getHorizontalGap, getMedian, getWidth } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { TOTAL_ROW_WORDS } from '../../locales/en/schedule/column-headers';
import { RANGE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasDay, hasText, hasTime, hasWord } from '../cells/cell';
import { isLegendLine } from '../cells/shift-legend';
import { splitCell, splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists, getRatio } from '../collections';
import { findColumnEdges } from '../columns/column-edges';

/** The text under a row of headers. */
export interface GridBody {
  headers: Cell[];
  /** The x coordinates of the `headers.length + 1` edges of the columns. */
  edges: number[];
  isLeftAligned: boolean;
  /** The cells under each header, from top to bottom. */
  columns: Cell[][];
  /** The cells left of the first column. */
  labelCells: Cell[];
}

/** Multiples of the text height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
const MAX_CELL_PADDING = 1.2;
/** The width from which a line that is alone in its row is a note. */
const MIN_NOTE_COLUMN_COUNT = { lastRow: 1, otherRow: 2 };

function countEdgesBefore(edges: readonly number[], x: number): number {
  let count = 0;
  while (count < edges.length && (edges[count] as number) <= x) count++;
  return count;
}

/** Returns the cells left of `edges`, then those of each column. */
function groupByColumn(cells: readonly Cell[], edges: readonly number[], getX: (cell: Cell) => number): Cell[][] {
  const groups = edges.map((): Cell[] => []);
  for (const cell of cells) groups[countEdgesBefore(edges, getX(cell))]?.push(cell);
  return groups;
}

/** Columns meet halfway between their headers, unless left-aligned text shows where they start. */
function measureColumns(headers: readonly Cell[], cells: readonly Cell[]): Pick<GridBody, 'edges' | 'isLeftAligned'> {
  const edges = findColumnEdges(headers, []);
  const textCells = cells.filter((cell) => cell.right > (headers[0]?.left ?? 0) || hasText(cell));
  const columns = groupByColumn(textCells, edges, (cell) =>
    Math.min(cell.left + 2 * cell.textHeight, getCenterX(cell)),
  );
  let leftAlignedSurplus = 0;
  const shifts = headers.map((header, index) => {
    const column = columns[index + 1] ?? [];
    const left = column.length > 1 ? getMedian(column.map((cell) => cell.left)) : header.left;
    const maxOffset = MAX_ALIGNMENT_OFFSET * header.textHeight;
    for (const cell of column) {
      const isLeftAligned = Math.abs(cell.left - left) <= maxOffset;
      if (Math.abs(getCenterX(cell) - getCenterX(header)) > maxOffset) leftAlignedSurplus += isLeftAligned ? 1 : -1;
      else if (Math.abs(cell.left - header.left) > maxOffset) leftAlignedSurplus--;
    }
    return column.length > 1 ? Math.min(left, header.left) - maxOffset - (edges[index] ?? 0) : undefined;
  });
  if (leftAlignedSurplus <= 0) return { edges, isLeftAligned: false };
  const usualShift = getMedian(shifts.filter((shift) => shift !== undefined));
  return { edges: edges.map((edge, index) => edge + (shifts[index] ?? usualShift)), isLeftAligned: true };
}

/** Separates the day or time that labels a row from the text of its first slot: "Wednesday Biology". */
function splitLabel(page: Page, cell: Cell): Cell[] {
  const { fieldSpans, tokens } = cell;
  const tokenCount =
    fieldSpans[0]?.startIndex === 0 ? fieldSpans[0].endIndex : Number(hasCategory(tokens[0], 'weekday'));
  const textIndex = RANGE_WORDS.has(getTokenText(tokens, tokenCount)) ? tokenCount + 1 : tokenCount;
  return splitCellAtOffsets(page, cell, [tokens[textIndex]?.start ?? 0]);
}

/**
 * Divides a line that OCR has read across slots. Such slots are full, so each part starts at an edge, unlike the words
 * of a merged slot.
 */
function splitAcrossSlots(page: Page, cell: Cell, headers: readonly Cell[], edges: readonly number[]): Cell[] {
  const padding = MAX_CELL_PADDING * cell.textHeight;
  const edgeIndex = countEdgesBefore(edges, cell.left + padding);
  if (!((edges[edgeIndex] ?? NaN) < cell.right - padding)) return [cell];
  const headerCount = headers.filter((header) => getHorizontalGap(header, cell) < -getWidth(header) / 2).length;
  if (edgeIndex === 0) {
    const [label, text] = splitLabel(page, cell);
    if (label && text) return [label, ...splitCell(page, text, edges.slice(1))];
    return headerCount > 0 ? splitCell(page, cell, edges) : [cell];
  }
  const parts = headerCount > 1 ? splitCell(page, cell, edges) : [cell];
  const startsSlot = ({ left }: Cell): boolean => edges.some((edge) => Math.abs(left - edge) <= padding);
  return headers.every(hasTime) && !parts.every(startsSlot) ? [cell] : parts;
}

function isLegendRow(row: readonly Cell[]): boolean {
  const [first] = row;
  if (!first) return false;
  return isLegendLine(first) || (first.text.length <= 2 && hasText(first) && row.length <= 3 && row.some(hasTime));
}

/** Recognizes a row of totals, and a lone line that is wider than `minWidth` or has its own day and time. */
function isNoteRow(row: readonly Cell[], minWidth: number): boolean {
  const first = row[0];
  if (!first) return false;
  if (row.length > 1) return hasWord(first, TOTAL_ROW_WORDS) && !hasText(row[1] as Cell);
  return getWidth(first) > minWidth || (hasDay(first) && hasTime(first));
}

export function startsInLowercase({ tokens }: Cell): boolean {
  return tokens[0]?.kind === 'word' && !tokens[0].isCapitalized;
}

/** Returns the cells of `rows` that can fill a slot: text in a grid of mostly text, and times in a grid of times. */
export function listSlotCells(rows: readonly Cell[][]): Cell[] {
  const cells = flattenLists(rows);
  return cells.filter(getRatio(cells, hasText) > 0.5 ? (cell) => hasText(cell) && !startsInLowercase(cell) : hasTime);
}

/** Divides `rows` among `headers`, down to the grid's legend. */
export function readGridBody(page: Page, headers: Cell[], rows: readonly Cell[][]): GridBody {
  const { edges, isLeftAligned } = measureColumns(headers, flattenLists(rows));
  // Periods can merge into a slot of any width.
  const maxSlotWidth = headers.some(hasTime)
    ? Infinity
    : ((edges[headers.length] ?? 0) - (edges[0] ?? 0)) / headers.length;
  const cells: Cell[] = [];
  for (const row of rows) {
    if (isLegendRow(row)) break;
    const minNoteWidth = MIN_NOTE_COLUMN_COUNT[row === rows[rows.length - 1] ? 'lastRow' : 'otherRow'] * maxSlotWidth;
    if (isNoteRow(row, minNoteWidth)) continue;
    for (const cell of row) cells.push(...splitAcrossSlots(page, cell, headers, edges));
  }
  const [labelCells = [], ...columns] = groupByColumn(cells, edges, getCenterX);
  return { headers, edges, isLeftAligned, columns, labelCells };
}
