import { hasCategory } from '../../grammar/token';
import { getHorizontalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { DATE_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasDate, hasText, hasTime, hasWord } from '../cells/cell';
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

/** Returns whether `cell` has only a weekday where the `dates` of its column start with one. */
function isDamagedDate(cell: Cell, dates: readonly Cell[]): boolean {
  const span = cell.daySpans[0];
  if (cell.isProse || span?.kind !== 'date' || span.value.type !== 'weekday') return false;
  return dates.some(
    (date) =>
      getHorizontalGap(date, cell) < 0 &&
      isPeer(date, cell) &&
      hasCategory(date.tokens[span.startIndex], 'weekday') &&
      hasTime(date) === hasTime(cell),
  );
}

function isUndatedLabel(cell: Cell, next: Cell | undefined, first: Cell): boolean {
  if (cell.left >= first.right || cell.right <= first.left || cell.top <= first.top) return false;
  if (hasDate(cell) || !isIndefiniteDay(cell)) return false;
  if (cell.role !== null) return cell.role === 'timing' && cell.daySpans.length === 0;
  return !hasText(first) && isPeer(cell, first) && next !== undefined && isSameRow(cell, next) && hasText(next);
}

/** Adds the rows that have no date in the column of `anchors`, so that their text does not join the row above. */
export function addUndatedRows(anchors: Cell[], cells: readonly Cell[]): Cell[] {
  const first = anchors[0];
  if (!first) return anchors;
  const sampleDates = anchors.slice(0, MAX_SAMPLE_COUNT).filter(hasDate);
  const labels = cells.filter(
    (cell, index) => isUndatedLabel(cell, cells[index + 1], first) || isDamagedDate(cell, sampleDates),
  );
  if (labels.length === 0) return anchors;
  const rowAnchors = new Set(anchors.concat(labels));
  return cells.filter((cell) => rowAnchors.has(cell));
}
