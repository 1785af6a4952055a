import type { SourceSpan, TextLine } from '../../domain/source-document';
import { DATE_COLUMN_HEADERS } from '../locales/en/table-words';

/** One line of a cell. */
export interface TableCell extends SourceSpan {
  text: string;
  columnIndex: number;
  /** Counts the earlier lines of a quoted cell that contains line breaks. */
  wrapIndex: number;
}

const DELIMITERS = ['\t', '|', ';', ','];
const MIN_COLUMN_COUNT = 2;
/** A title or a comment may precede the header. */
const MAX_HEADER_LINE_INDEX = 5;
const CELL_CONTENT = /[^\s"](?:.*[^\s"])?/;
const MARKDOWN_RULE = /^[-:]+$/;

const QUOTED_CONTENT = /[^"]*(?:""[^"]*)*/y;
/** Beyond this, an opening quote is taken to be text. The bound keeps splitting linear. */
const MAX_CELL_LINE_COUNT = 20;

interface Position {
  lineIndex: number;
  offset: number;
}

interface TableRow {
  cells: TableCell[];
  lastLineIndex: number;
}

/** Returns the closing quote of the cell at `start`, or `start` when the cell is not quoted. */
function findClosingQuote(lines: readonly TextLine[], start: Position, delimiter: string): Position {
  if (lines[start.lineIndex]?.text[start.offset] !== '"') return start;
  for (const [index, { text }] of lines.slice(start.lineIndex, start.lineIndex + MAX_CELL_LINE_COUNT).entries()) {
    QUOTED_CONTENT.lastIndex = index === 0 ? start.offset + 1 : 0;
    QUOTED_CONTENT.test(text);
    const offset = QUOTED_CONTENT.lastIndex;
    if (offset === text.length) continue;
    const endsCell = index === 0 || (text[offset + 1] ?? delimiter) === delimiter;
    return endsCell ? { lineIndex: start.lineIndex + index, offset } : start;
  }
  return start;
}

/** Returns the cells that have content. A delimiter or line break inside double quotes is part of its cell. */
function splitRow(lines: readonly TextLine[], firstLineIndex: number, delimiter: string): TableRow {
  const cells: TableCell[] = [];
  let lineIndex = firstLineIndex;
  for (let offset = 0, columnIndex = 0; offset < (lines[lineIndex] as TextLine).text.length; columnIndex++) {
    const quote = findClosingQuote(lines, { lineIndex, offset }, delimiter);
    for (let wrapIndex = 0; ; wrapIndex++, lineIndex++, offset = 0) {
      const { text } = lines[lineIndex] as TextLine;
      const delimiterIndex = lineIndex === quote.lineIndex ? text.indexOf(delimiter, quote.offset) : -1;
      const cellEnd = delimiterIndex < 0 ? text.length : delimiterIndex;
      const content = CELL_CONTENT.exec(text.slice(offset, cellEnd));
      if (content !== null && !MARKDOWN_RULE.test(content[0])) {
        const start = offset + content.index;
        cells.push({ text: content[0], lineIndex, columnIndex, wrapIndex, start, end: start + content[0].length });
      }
      offset = cellEnd + 1;
      if (lineIndex === quote.lineIndex) break;
    }
  }
  return { cells, lastLineIndex: lineIndex };
}

function isHeader({ text }: TextLine, delimiter: string): boolean {
  const { cells } = splitRow([{ text }], 0, delimiter);
  return (
    cells.length >= MIN_COLUMN_COUNT &&
    !/\d/.test(text) &&
    cells.some((cell) => DATE_COLUMN_HEADERS.has(cell.text.toLowerCase().replace(/[^a-z]/g, '')))
  );
}

/** Returns the rows of delimited `lines`, or `null` when no header names a date column. */
export function splitTable(lines: readonly TextLine[]): TableCell[][] | null {
  const headerCandidates = lines.slice(0, Math.min(lines.length - 1, MAX_HEADER_LINE_INDEX + 1));
  const delimiter = DELIMITERS.find((candidate) => headerCandidates.some((line) => isHeader(line, candidate)));
  if (delimiter === undefined) return null;
  const rows: TableCell[][] = [];
  for (let lineIndex = 0; lineIndex < lines.length;) {
    const { cells, lastLineIndex } = splitRow(lines, lineIndex, delimiter);
    if (cells.length > 0) rows.push(cells);
    lineIndex = lastLineIndex + 1;
  }
  // One row is read as a flyer, whose title would include the header above it.
  return rows.length === 2 ? rows.slice(1) : rows;
}
