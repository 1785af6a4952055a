import { splitTable, type TableCell } from './split-table';
import type { SourceSpan, TextBlock, TextLine } from '../../domain/source-document';
import { extractPhotoEvents } from '../layout/extract-photo-events';
import type { ExtractedEvent, ExtractionContext } from '../types';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_HEIGHT = 50;
const WRAPPED_LINE_HEIGHT = 22;
const COLUMN_GAP = 80;

/** Returns one block for each cell of `rows`, positioned as in a printed table. */
function layOutRows(rows: TableCell[][]): TextBlock[] {
  const columnWidths: number[] = [];
  for (const { text, columnIndex } of rows.flat()) {
    columnWidths[columnIndex] = Math.max(columnWidths[columnIndex] ?? 0, text.length * CHARACTER_WIDTH + COLUMN_GAP);
  }
  const columnLefts = [0];
  for (const width of columnWidths) columnLefts.push((columnLefts[columnLefts.length - 1] ?? 0) + (width ?? 0));
  let nextRowTop = 0;
  return rows.flatMap((cells) => {
    const rowTop = nextRowTop;
    return cells.map(({ text, columnIndex, wrapIndex }) => {
      const top = rowTop + wrapIndex * WRAPPED_LINE_HEIGHT;
      const frame = {
        left: columnLefts[columnIndex] ?? 0,
        top,
        width: text.length * CHARACTER_WIDTH,
        height: TEXT_HEIGHT,
      };
      nextRowTop = Math.max(nextRowTop, top + ROW_HEIGHT);
      return { text, lines: [{ text, frame }] };
    });
  });
}

function convertToLineSpan(cells: TableCell[], { lineIndex: cellIndex, start, end }: SourceSpan): SourceSpan {
  const cell = cells[cellIndex] as TableCell;
  return { lineIndex: cell.lineIndex, start: cell.start + start, end: cell.start + end };
}

/** Reads rows pasted from a spreadsheet, a CSV file or a Markdown table. Returns `null` for any other text. */
export function extractTableEvents(lines: readonly TextLine[], context: ExtractionContext): ExtractedEvent[] | null {
  const rows = lines.length > 1 ? splitTable(lines) : null;
  if (rows === null) return null;
  const cells = rows.flat();
  const events = extractPhotoEvents(layOutRows(rows), context);
  // Events share the field objects of inherited text.
  for (const field of new Set(events.flatMap(({ fields }) => Object.values(fields)))) {
    if (field.spans.length > 0) field.spans = field.spans.map((span) => convertToLineSpan(cells, span));
  }
  return events.length > 0 ? events : null;
}
