import type { Cell } from '../cells/cell';

export interface Section<Header> {
  header: Header;
  headerRow: Cell[];
  /** The rows between the header and the next one. */
  rows: Cell[][];
}

/** Divides `rows` at each row for which `parseHeader` returns a value. */
export function splitSections<Header>(
  rows: readonly Cell[][],
  parseHeader: (row: Cell[], previousRow: Cell[]) => Header | null,
): { leadingRows: Cell[][]; sections: Section<Header>[] } {
  const leadingRows: Cell[][] = [];
  const sections: Section<Header>[] = [];
  let currentRows = leadingRows;
  let previousRow: Cell[] = [];
  for (const row of rows) {
    const header = parseHeader(row, previousRow);
    previousRow = row;
    if (header === null) currentRows.push(row);
    else sections.push({ header, headerRow: row, rows: (currentRows = []) });
  }
  return { leadingRows, sections };
}
