import { prependMonthName } from './month-headings';
import { getTokenText, getTokenValue, hasCategory } from '../../grammar/token';
import { sliceLine } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import type { Cell } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';
import { findFirstDate } from '../timing/day-spans';

const ITEM_SEPARATORS = ['•', '/', ';'];

/** Returns whether `cell` starts with its only field, a day, and continues with a latent span such as a number. */
export function mayHaveRunInDays({ daySpans, spans, fieldSpans }: Cell): boolean {
  return fieldSpans.length === 1 && daySpans[0]?.startIndex === 0 && spans.length > 1;
}

/** Returns the character offset of each ascending day number that stands between a separator and a name. */
function listDayOffsets({ tokens, daySpans }: Cell): number[] {
  const offsets: number[] = [];
  let previousDay = findFirstDate(daySpans)?.day ?? Infinity;
  tokens.forEach((token, index) => {
    const day = getTokenValue(token, 'day') ?? 0;
    const startsItem = ITEM_SEPARATORS.includes(getTokenText(tokens, index - 1)) && tokens[index + 1]?.isCapitalized;
    if (!startsItem || day <= previousDay) return;
    offsets.push(token.start);
    previousDay = day;
  });
  return offsets;
}

function splitRunInLine(page: Page, cell: Cell): Cell[] {
  const month = cell.tokens.find((token) => hasCategory(token, 'month'));
  if (!month) return [cell];
  return splitCellAtOffsets(page, cell, listDayOffsets(cell)).map((part, index) =>
    index === 0 ? part : prependMonthName(page, sliceLine(page, cell, month.start, month.end), part),
  );
}

/** Divides each line that states its month once into one cell per day: "March 12 Leeds • 13 York". */
export function splitRunInDays(cells: Cell[], page: Page): Cell[] {
  const dayCount = cells.filter(mayHaveRunInDays).flatMap(listDayOffsets).length;
  // A single such number is more often a count: "May 3 Fair • 20 Stalls".
  if (dayCount < 2) return cells;
  return cells.flatMap((cell) => (mayHaveRunInDays(cell) ? splitRunInLine(page, cell) : cell));
}
