import type { SourceSpan, TextLine } from '../../domain/source-document';
import { DATE_COLUMN_HEADERS } from '../locales/en/table-words';

export interface TableCell extends SourceSpan {
  text: string;
  columnIndex: number;
}

const DELIMITERS = ['\t', '|', ';', ','];
const MIN_COLUMN_COUNT = 2;
/** A title or a comment may precede the header. */
const MAX_HEADER_LINE_INDEX = 5;
const CELL_CONTENT = /[^\s"](?:.*[^\s"])?/;
const MARKDOWN_RULE = /^[-:]+$/;

/** Returns the cells of `text` that have content. A delimiter inside double quotes is part of its cell. */
function splitRow(text: string, lineIndex: number, delimiter: string): TableCell[] {
  const cells: TableCell[] = [];
  for (let offset = 0, columnIndex = 0; offset < text.length; columnIndex++) {
    const closingQuoteIndex = text[offset] === '"' ? text.indexOf('"', offset + 1) : -1;
    const delimiterIndex = text.indexOf(delimiter, Math.max(offset, closingQuoteIndex));
    const cellEnd = delimiterIndex < 0 ? text.length : delimiterIndex;
    const content = CELL_CONTENT.exec(text.slice(offset, cellEnd));
    if (content !== null && !MARKDOWN_RULE.test(content[0])) {
      const start = offset + content.index;
      cells.push({ text: content[0], lineIndex, columnIndex, start, end: start + content[0].length });
    }
    offset = cellEnd + 1;
  }
  return cells;
}

function isHeader({ text }: TextLine, delimiter: string): boolean {
  const cells = splitRow(text, 0, delimiter);
  return (
    cells.length >= MIN_COLUMN_COUNT &&
    !/\d/.test(text) &&
    cells.some((cell) => DATE_COLUMN_HEADERS.has(cell.text.toLowerCase().replace(/[^a-z]/g, '')))
  );
}

/** Returns the cells of delimited `lines`, or `null` when no header names a date column. */
export function splitTable(lines: readonly TextLine[]): TableCell[] | null {
  const headerCandidates = lines.slice(0, Math.min(lines.length - 1, MAX_HEADER_LINE_INDEX + 1));
  const delimiter = DELIMITERS.find((candidate) => headerCandidates.some((line) => isHeader(line, candidate)));
  if (delimiter === undefined) return null;
  const rows = lines.map(({ text }, lineIndex) => splitRow(text, lineIndex, delimiter)).filter((row) => row.length > 0);
  // One row is read as a flyer, whose title would include the header above it.
  return (rows.length === 2 ? rows.slice(1) : rows).flat();
}
