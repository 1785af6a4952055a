import { hasCategory, type Token } from '../../grammar/token';
import { createCalendarDate } from '../../grammar/values';
import { getVerticalGap } from '../../layout/geometry';
import { joinLines } from '../../layout/join-lines';
import { getLineGap } from '../../layout/line-metrics';
import { findLineBelow } from '../../layout/neighbors';
import type { Page } from '../../layout/page';
import { type Cell, createCell, hasDate, replaceCells } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';

/** The components of a date, as bit flags. */
const DATE_PARTS = { weekday: 1, month: 2, day: 4, year: 8 };
const MONTH_AND_DAY = DATE_PARTS.month | DATE_PARTS.day;

/** Multiple of the text height of the larger line. */
const MAX_BADGE_GAP = 0.9;
const MAX_BADGE_TOKEN_COUNT = 5;
const MIN_LONE_DAY_RATIO = 2;
/** Bounds the incomplete badges that each line is compared with. */
const MAX_LONE_LINE_COUNT = 4;

export const EMPTY_BADGE_RULE_ID = 'badge-without-day';

interface BadgeLine {
  cell: Cell;
  /** A union of `DATE_PARTS` flags. */
  parts: number;
  below: Cell | undefined;
}

function getTokenPart(token: Token): number {
  if (token.kind === 'word') {
    if (hasCategory(token, 'month')) return DATE_PARTS.month;
    return token.text.length > 1 && hasCategory(token, 'weekday') ? DATE_PARTS.weekday : 0;
  }
  if (hasCategory(token, 'day')) return DATE_PARTS.day;
  if (hasCategory(token, 'numericDate')) return MONTH_AND_DAY;
  return hasCategory(token, 'year') ? DATE_PARTS.year : 0;
}

/** Returns the components that `cell` states, or 0 if it has any other text. */
function getDateParts({ tokens, spans, timeSpans }: Cell): number {
  if (tokens.length > MAX_BADGE_TOKEN_COUNT || timeSpans.length > 0) return 0;
  if (spans.length === 0 && tokens[0]?.kind === 'word') return 0;
  let parts = 0;
  for (const token of tokens) {
    if (token.kind === 'symbol') continue;
    const part = getTokenPart(token);
    if (part === 0) return 0;
    parts |= part;
  }
  return parts & ~DATE_PARTS.year;
}

/** Every badge has a line that states its month or weekday and not its day. */
export function isDaylessBadgeLine(cell: Cell): boolean {
  const parts = hasDate(cell) ? 0 : getDateParts(cell);
  return parts !== 0 && (parts & DATE_PARTS.day) === 0;
}

/** Returns the lines that consist of date components. */
function findBadgeLines(cells: readonly Cell[]): Map<Cell, BadgeLine> {
  const lines = new Map<Cell, BadgeLine>();
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    const parts = getDateParts(cell);
    if (parts) lines.set(cell, { cell, parts, below: findLineBelow(cells, index) });
  }
  return lines;
}

/** Returns the line that completes the `parts` stated down to `upper`, unless it is nearer to the next badge. */
function findNextLine(upper: BadgeLine, parts: number, lines: Map<Cell, BadgeLine>): BadgeLine | undefined {
  const lower = upper.below && lines.get(upper.below);
  if (!lower || lower.parts & parts || getLineGap(upper.cell, lower.cell) > MAX_BADGE_GAP) return undefined;
  const next = lower.below && lines.get(lower.below);
  if (!next) return lower;
  const headsDayList = (parts & DATE_PARTS.month) !== 0 && (next.parts & MONTH_AND_DAY) === DATE_PARTS.day;
  const startsNextBadge =
    next.parts === upper.parts &&
    getVerticalGap(lower.cell, next.cell) + next.cell.textHeight / 2 < getVerticalGap(upper.cell, lower.cell);
  return headsDayList || startsNextBadge ? undefined : lower;
}

/** OCR often misses a lone digit. The badge's event is kept, on an estimated day and flagged. */
function completeEmptyBadge(cell: Cell): Cell {
  const span = cell.spans[0];
  if (span?.kind !== 'period') return cell;
  const value = createCalendarDate(span.value.month, 1);
  return createCell({
    ...cell,
    bottom: cell.bottom + 2 * cell.textHeight,
    spans: [{ ...span, kind: 'date', value, isLatent: false, ruleId: EMPTY_BADGE_RULE_ID }],
  });
}

/** Divides each line that OCR has read across a title and the month or day that one of `loneLines` lacks. */
function splitMergedLines(cells: Cell[], loneLines: readonly BadgeLine[], page: Page): Cell[] {
  if (loneLines.length === 0 || loneLines.length > MAX_LONE_LINE_COUNT) return cells;
  return cells.flatMap((line) => {
    const [first, second] = line.tokens;
    if (!first || !second || line.fieldSpans[0]?.startIndex === 0) return line;
    const completesBadge = ({ cell, parts }: BadgeLine): boolean =>
      (parts & MONTH_AND_DAY) === MONTH_AND_DAY - getTokenPart(first) &&
      Math.abs(cell.left - line.left) < cell.textHeight &&
      getVerticalGap(cell, line) <= MAX_BADGE_GAP * cell.textHeight;
    return loneLines.some(completesBadge) ? splitCellAtOffsets(page, line, [second.start]) : line;
  });
}

/** Joins the stacked components of each date ("SAT", "MAR", "13") into one cell. */
export function joinDateBadges(cells: Cell[], page: Page, canSplit = true): Cell[] {
  const lines = findBadgeLines(cells);
  const replacements = new Map<Cell, Cell | null>();
  const joinedMonths: Cell[] = [];
  const loneLines: BadgeLine[] = [];
  lines.forEach((first) => {
    if (replacements.has(first.cell)) return;
    const badge: BadgeLine[] = [];
    let parts = 0;
    for (let line: BadgeLine | undefined = first; line; line = findNextLine(line, parts, lines)) {
      badge.push(line);
      parts |= line.parts;
    }
    const badgeCells = badge.map((line) => line.cell);
    const joined = badge.length > 1 && parts & DATE_PARTS.day ? createCell(joinLines(page, badgeCells)) : null;
    if (!joined || !hasDate(joined)) {
      loneLines.push(first);
      return;
    }
    for (const line of badge) {
      replacements.set(line.cell, line === first ? joined : null);
      if (line.parts === DATE_PARTS.month) joinedMonths.push(line.cell);
    }
  });
  const loneDayCount = loneLines.filter(({ parts }) => (parts & MONTH_AND_DAY) === DATE_PARTS.day).length;
  // Months that complete few of the days are headings.
  if (joinedMonths.length > 0 && loneDayCount >= MIN_LONE_DAY_RATIO * joinedMonths.length) return cells;
  if (joinedMonths.length > Math.max(1, loneDayCount)) {
    const partialLines = loneLines.filter(({ cell, parts }) => canSplit && parts & MONTH_AND_DAY && !hasDate(cell));
    const splitCells = splitMergedLines(cells, partialLines, page);
    if (splitCells.length > cells.length) return joinDateBadges(splitCells, page, false);
    const loneMonths = loneLines.filter(
      ({ cell, parts }) => parts === DATE_PARTS.month && cell.tokens.length === joinedMonths[0]?.tokens.length,
    );
    for (const { cell } of loneMonths) replacements.set(cell, completeEmptyBadge(cell));
  }
  return replaceCells(cells, replacements);
}
