import { hasCategory } from '../../grammar/token';
import { getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { DATE_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasDate, hasDay, hasText, hasTime, hasWord } from '../cells/cell';
import { isPeer } from '../records/peers';

const MAX_LABEL_TOKEN_COUNT = 3;
/** Bounds the anchors that a cell is compared with. */
const MAX_SAMPLE_COUNT = 7;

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

/** Returns whether `cell` has only a weekday where the `anchors` of its column start with one. */
function isDamagedDate(cell: Cell, anchors: readonly Cell[]): boolean {
  const span = cell.daySpans[0];
  if (cell.isProse || span?.kind !== 'date' || span.value.type !== 'weekday') return false;
  return anchors
    .slice(0, MAX_SAMPLE_COUNT)
    .some(
      (date) =>
        hasDate(date) &&
        getHorizontalGap(date, cell) < 0 &&
        isPeer(date, cell) &&
        hasCategory(date.tokens[span.startIndex], 'weekday') &&
        hasTime(date) === hasTime(cell),
    );
}

function isUndatedLabel(cell: Cell, next: Cell | undefined, first: Cell): boolean {
  if (cell.left >= first.right || cell.right <= first.left || cell.top <= first.top || hasDate(cell)) return false;
  if (cell.role !== null) return cell.role === 'timing' && !hasDay(cell) && isIndefiniteDay(cell);
  if (!next || !isSameRow(cell, next)) return false;
  return hasText(next) && isIndefiniteDay(cell) && isPeer(cell, first);
}

/** Adds the rows that have no date in the column of `anchors`, so that their text does not join the row above. */
export function addUndatedRows(anchors: Cell[], cells: readonly Cell[], dayCells: readonly Cell[]): Cell[] {
  const first = anchors[0];
  if (!first) return anchors;
  const neighbor = cells[cells.indexOf(first) + 1];
  const isTable =
    first.role !== null || (neighbor !== undefined && !hasText(first) && getVerticalGap(first, neighbor) < 0);
  const undatedLabels = isTable ? cells.filter((cell, index) => isUndatedLabel(cell, cells[index + 1], first)) : [];
  const labels =
    dayCells.length > anchors.length
      ? undatedLabels.concat(dayCells.filter((cell) => isDamagedDate(cell, anchors)))
      : undatedLabels;
  if (labels.length === 0) return anchors;
  const rowAnchors = new Set(anchors.concat(labels));
  return cells.filter((cell) => rowAnchors.has(cell));
}
