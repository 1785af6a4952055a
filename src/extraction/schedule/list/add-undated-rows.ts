import { isPeer } from './select-anchors';
import { getHorizontalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { DATE_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText, hasTime, hasWord } from '../cells/cell';

const MAX_LABEL_TOKEN_COUNT = 3;

/** "TBA", "Mid March", "Every Friday". */
function isIndefiniteDay(cell: Cell): boolean {
  if (cell.tokens.length > MAX_LABEL_TOKEN_COUNT || hasTime(cell)) return false;
  return (
    cell.spans.some(
      (span) =>
        span.kind === 'recurrence' ||
        (span.kind === 'weekdays' && span.value.isRecurring) ||
        (span.kind === 'period' && span.value.month !== null),
    ) || hasWord(cell, DATE_PLACEHOLDERS)
  );
}

/** Adds the rows that have no date in the column of `anchors`, so that their text does not join the row above. */
export function addUndatedRows(anchors: Cell[], cells: readonly Cell[]): Cell[] {
  const first = anchors[0];
  if (!first || (hasText(first) && first.role === null)) return anchors;
  const labels = cells.filter((cell, index) => {
    if (getHorizontalGap(cell, first) >= 0 || !isIndefiniteDay(cell)) return false;
    if (cell.role !== null) return cell.role === 'timing' && cell.daySpans.length === 0;
    const next = cells[index + 1];
    return cell.top > first.top && isPeer(cell, first) && next !== undefined && isSameRow(cell, next) && hasText(next);
  });
  if (labels.length === 0) return anchors;
  const rowAnchors = new Set(anchors.concat(labels));
  return cells.filter((cell) => rowAnchors.has(cell));
}
