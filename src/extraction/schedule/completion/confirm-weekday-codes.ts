import { confirmSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { findLineBelow } from '../../layout/neighbors';
import { FIELD_LABELS } from '../../locales/en/schedule/entry-words';
import { type Cell, createCell, hasDay, replaceCells } from '../cells/cell';

function isLatentCode({ spans, tokens }: Cell): boolean {
  const span = spans.length > 0 ? spans[spans.length - 1] : undefined;
  if (span?.kind !== 'weekdays' || !span.isLatent || span.endIndex < tokens.length) return false;
  return span.startIndex === 0 || (span.startIndex === 2 && FIELD_LABELS.has(getTokenText(tokens, 0)));
}

/** Reads "R" or "Days: F" as a weekday where a range of hours follows it, beside or below. */
export function confirmWeekdayCodes(cells: Cell[]): Cell[] {
  const replacements = new Map<Cell, Cell>();
  cells.forEach((cell, index) => {
    if (!isLatentCode(cell)) return;
    const next = cells[index + 1];
    const hours = cell.tokens.length > 1 ? findLineBelow(cells, index) : next && isSameRow(cell, next) && next;
    if (hours && hours.timeSpans[0]?.kind === 'timeRange' && !hasDay(hours))
      replacements.set(cell, createCell({ ...cell, spans: cell.spans.slice(-1).map(confirmSpan) }));
  });
  // The legend of a roster also puts hours after a letter, but its page has no other weekday codes.
  const hasCodes =
    replacements.size > 0 &&
    cells.some((cell) => cell.daySpans[0]?.kind === 'weekdays' || (cell.tokens.length > 1 && replacements.has(cell)));
  return hasCodes ? replaceCells(cells, replacements) : cells;
}
