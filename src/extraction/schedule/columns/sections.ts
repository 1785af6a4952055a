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
): { leadingRows: readonly Cell[][]; sections: Section<Header>[] } {
  let leadingRows = rows;
  const sections: Section<Header>[] = [];
  let sectionRows: Cell[][] | null = null;
  let previousRow: Cell[] = [];
  for (const row of rows) {
    const header = parseHeader(row, previousRow);
    previousRow = row;
    if (header !== null) {
      if (!sectionRows) leadingRows = rows.slice(0, rows.indexOf(row));
      sections.push({ header, headerRow: row, rows: (sectionRows = []) });
    } else if (sectionRows) {
      sectionRows.push(row);
    }
  }
  return { leadingRows, sections };
}
