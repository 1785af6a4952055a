import { findColumnEdges, findColumnIndex, MAX_COLUMN_COUNT } from './column-edges';
import { splitSections } from './sections';
import type { Span } from '../../grammar/span';
import { getBoundingBox } from '../../layout/geometry';
import { groupColumns } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { COLUMN_HEADER_WORDS } from '../../locales/en/schedule/column-headers';
import {
  type Cell,
  type ColumnRole,
  createCell,
  createTimingCell,
  getTimingPosition,
  hasDay,
  hasTime,
} from '../cells/cell';
import { confirmTimingSpans } from '../cells/confirm-cell-spans';
import { splitCell, splitCellAtOffsets } from '../cells/split-cell';
import { TOKEN_FORMS } from '../cells/token-forms';
import { flattenLists } from '../collections';

const MAX_HEADER_TOKEN_COUNT = 6;
const MIN_KNOWN_HEADER_RATIO = 0.5;
/** Titles contain header words too, so a row without a one-word header needs this many others. */
const MIN_COMPOUND_HEADER_COUNT = 3;
/** Multiple of the text height. */
const MAX_HEADER_LINE_GAP = 0.3;
/** A menu bar can read like a header, but no day or time follows it within this many rows. */
const MAX_UNTIMED_ROW_COUNT = 4;

const NAME_ROLES: ColumnRole[] = ['title', 'category', 'location'];

/** The index in `COLUMN_HEADER_WORDS` of each word's role. */
const ROLE_INDEXES = new Map(COLUMN_HEADER_WORDS.flatMap(([, words], index) => words.map((word) => [word, index])));

/** Returns the role that `cell` names, provided that at least half of its words are header vocabulary. */
export function getHeaderRole(cell: Cell): ColumnRole | null {
  if (cell.fieldSpans.length > 0 || !isLabel(cell)) return null;
  let roleIndex = COLUMN_HEADER_WORDS.length;
  let wordCount = 0;
  let knownCount = 0;
  for (const { kind, text } of cell.tokens) {
    if (kind === 'symbol' || text === 's') continue;
    wordCount++;
    const wordRoleIndex = ROLE_INDEXES.get(text);
    if (wordRoleIndex === undefined) continue;
    knownCount++;
    roleIndex = Math.min(roleIndex, wordRoleIndex);
  }
  return knownCount * 2 < wordCount ? null : (COLUMN_HEADER_WORDS[roleIndex]?.[0] ?? null);
}

function isHeaderRow(row: readonly Cell[]): boolean {
  if (row.length < 2 || row.length > MAX_COLUMN_COUNT) return false;
  for (const cell of row) if (cell.fieldSpans.length > 0) return false;
  const roles: ColumnRole[] = [];
  let unknownCount = 0;
  let hasPlainHeader = false;
  for (const cell of row) {
    const role = getHeaderRole(cell);
    if (role) roles.push(role);
    else if (++unknownCount > (1 - MIN_KNOWN_HEADER_RATIO) * row.length) return false;
    hasPlainHeader ||= role !== null && cell.tokens.length === 1;
  }
  const hasCompoundHeaders = roles.length >= MIN_COMPOUND_HEADER_COUNT && roles.includes('timing');
  return (hasPlainHeader || hasCompoundHeaders) && roles.some((role) => role !== roles[0]);
}

/** The titles of cards can be header words ("Workshop", "Kickoff"), but each has its date directly above it. */
function isCardRow(row: readonly Cell[], adjacentRow: readonly Cell[]): boolean {
  return adjacentRow.length === row.length && adjacentRow.every(hasDay);
}

/** A row of card titles can also have its dates directly below it. A title or a venue heads no column of dates. */
function titlesDates(headers: readonly Cell[], nextRow: readonly Cell[] = []): boolean {
  return isCardRow(headers, nextRow) && headers.some(({ role }) => role !== null && NAME_ROLES.includes(role));
}

function convertToEndSpan(span: Span): Span {
  if (span.kind === 'time') return { ...span, kind: 'endTime' };
  return span.kind === 'date' ? { ...span, kind: 'endDate' } : span;
}

/** In a row that `hasHours`, a further bare number is a count of credits or hours. */
export function assignRole(cell: Cell, role: ColumnRole | null, hasHours: boolean): Cell {
  let typedCell = cell;
  if (role === 'end') {
    typedCell = createCell({ ...cell, spans: confirmTimingSpans(cell).map(convertToEndSpan) });
  } else if (role === 'timing' && !(hasHours && cell.tokens[0]?.kind === 'number')) {
    typedCell = createTimingCell(cell);
  }
  typedCell.role = role;
  return typedCell;
}

/** Separates narrow headers that normalization has joined. Two words are one header: "Start Date". */
function splitHeaders(page: Page, cell: Cell): Cell[] {
  const sources = cell.tokens.length > 2 ? page.sourceMap.get(cell.lineIndex) : undefined;
  let offset = 0;
  return splitCellAtOffsets(
    page,
    cell,
    sources?.slice(0, -1).map(({ start, end }) => (offset += end - start + 1)) ?? [],
  );
}

/** Joins the lines of each wrapped header into one cell with the role of the first line that names one. */
function createHeaders(headerCells: readonly Cell[]): Cell[] {
  return groupColumns(headerCells).flatMap((lines) => {
    const role = lines.map(getHeaderRole).find((lineRole) => lineRole !== null) ?? null;
    return lines[0] ? { ...lines[0], ...getBoundingBox(lines), role } : [];
  });
}

function isLabel({ tokens, tokenForms }: Cell): boolean {
  return tokens.length <= MAX_HEADER_TOKEN_COUNT && (tokenForms & TOKEN_FORMS.number) === 0;
}

function continuesHeaderRow(upperRow: readonly Cell[], row: readonly Cell[]): boolean {
  if (upperRow.length >= MAX_COLUMN_COUNT) return false;
  const { bottom } = getBoundingBox(upperRow);
  const isWrapped = row.every((cell) => cell.top - bottom <= MAX_HEADER_LINE_GAP * cell.textHeight);
  return isWrapped && (isHeaderRow(upperRow) || isHeaderRow(row));
}

/** Merges the rows that the wrapped headers of one table occupy. */
function mergeHeaderRows(rows: readonly Cell[][]): Cell[][] {
  const mergedRows: Cell[][] = [];
  let labelRow: Cell[] | undefined;
  for (const row of rows) {
    const isLabelRow = row.every(isLabel);
    if (isLabelRow && labelRow && continuesHeaderRow(labelRow, row)) {
      labelRow.push(...row);
    } else {
      labelRow = isLabelRow ? row.slice() : undefined;
      mergedRows.push(labelRow ?? row);
    }
  }
  return mergedRows;
}

/** A column of times overrides a number that resembles a time in another column: "@ 14 Ohio". */
function assignRoles(row: readonly Cell[], getRole: (cell: Cell) => ColumnRole | null): Cell[] {
  const hasHours = row.some((cell) => hasTime(cell) && cell.timeSpans[0]?.kind === 'timeRange');
  const cells = row.map((cell) => assignRole(cell, getRole(cell), hasHours));
  if (!cells.some((cell) => cell.role === 'timing' && hasTime(cell))) return cells;
  for (const cell of cells)
    if (cell.role !== null && cell.role !== 'timing' && cell.role !== 'end') cell.timeSpans = [];
  return cells;
}

/** `headers` run from left to right without overlaps. */
function spansColumns({ left, right }: Cell, headers: readonly Cell[]): boolean {
  for (let index = 1; index < headers.length; index++) {
    if ((headers[index - 1] as Cell).right > left) return (headers[index] as Cell).left < right;
  }
  return false;
}

/** A column such as "Week" or "Hours" holds the days or the times of a table in which no main column has any. */
function promoteTimingColumns(cells: readonly Cell[]): void {
  for (const hasTiming of [hasDay, hasTime]) {
    const timingCells = cells.filter((cell) => cell.role !== null && hasTiming(cell));
    if (timingCells.length < 2 || timingCells.some((cell) => cell.role !== 'other')) continue;
    for (const cell of timingCells) if (getTimingPosition(cell) !== 'trailing') cell.role = 'timing';
  }
}

function readTable(page: Page, headers: Cell[], rows: Cell[][]): Cell[] {
  const roles = headers.map((header) => header.role);
  const edges = findColumnEdges(headers, flattenLists(rows));
  const innerEdges = edges.slice(1, -1);
  const tableCells = rows.flatMap((row) => {
    const isHeadingOrFootnote =
      row.length === 1 && row.every((cell) => spansColumns(cell, headers) || (hasDay(cell) && !hasTime(cell)));
    if (isHeadingOrFootnote) return row;
    const cells =
      row.length < headers.length
        ? row.flatMap((cell) => (spansColumns(cell, headers) ? splitCell(page, cell, innerEdges) : cell))
        : row;
    return assignRoles(cells, (cell) => roles[Math.min(findColumnIndex(edges, cell), roles.length - 1)] ?? null);
  });
  if (roles.includes('other')) promoteTimingColumns(tableCells);
  return tableCells;
}

/** Returns the cells of `rows` without header rows ("Date", "Time", "Venue"), each with the role of its column. */
export function applyTableHeaders(page: Page, rows: Cell[][]): Cell[] {
  if (!rows.some(isHeaderRow)) return flattenLists(rows);
  const { leadingRows, sections } = splitSections(mergeHeaderRows(rows), (row, previousRow) =>
    isHeaderRow(row) && !isCardRow(row, previousRow)
      ? createHeaders(row.flatMap((cell) => splitHeaders(page, cell)))
      : null,
  );
  const tableCells = sections.flatMap(({ header, headerRow, rows: bodyRows }) => {
    const hasTiming = bodyRows
      .slice(0, MAX_UNTIMED_ROW_COUNT)
      .some((row) => row.some((cell) => hasDay(cell) || hasTime(cell)));
    return hasTiming && !titlesDates(header, bodyRows[0])
      ? readTable(page, header, bodyRows)
      : headerRow.concat(flattenLists(bodyRows));
  });
  return flattenLists(leadingRows).concat(tableCells);
}
