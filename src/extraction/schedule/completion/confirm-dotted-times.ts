import { CUES, hasCue } from '../../annotation/cues';
import type { ParsedLine } from '../../grammar/parse-line';
import type { Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { type Cell, confirmCellSpan, hasDay, hasTime } from '../cells/cell';
import { DOTTED_TIME } from '../cells/confirm-cell-spans';
import { countMatches } from '../collections';
import { estimateStartMinute } from '../timing/time-order';

/** "Total", "Admission", "Coffee". */
const PRICE_CUES = CUES.receipt | CUES.detail | CUES.attraction;

/** Returns whether `span` has the form "19.30" and is latent. A shorter number is more often a price or a count. */
export function isLatentDottedTime(span: Span, { tokens }: ParsedLine): boolean {
  const isLatentTime = span.isLatent && span.kind === 'time' && span.end - span.start === 'hh.mm'.length;
  return isLatentTime && DOTTED_TIME.test(getTokenText(tokens, span.startIndex));
}

function listDottedTimes(cell: Cell): Span[] {
  return cell.spans.filter((span) => isLatentDottedTime(span, cell));
}

export function endsWithDottedTime(cell: Cell): boolean {
  return cell.spans.length > 0 && isLatentDottedTime(cell.spans[cell.spans.length - 1] as Span, cell);
}

/** Reads dotted numbers as times where they outnumber the other times. Unlike prices, those of one day ascend. */
export function confirmDottedTimes(cells: Cell[]): Cell[] {
  const minutes = cells
    .filter((cell) => !hasCue(cell, PRICE_CUES))
    .flatMap(listDottedTimes)
    .map((span) => estimateStartMinute(span));
  const minDayCount = minutes.every((minute, index) => minute > (minutes[index - 1] ?? -1)) ? 1 : 2;
  if (minutes.length <= Math.max(1, countMatches(cells, hasTime)) || countMatches(cells, hasDay) < minDayCount)
    return cells;
  return cells.map((cell) => listDottedTimes(cell).reduce(confirmCellSpan, cell));
}
