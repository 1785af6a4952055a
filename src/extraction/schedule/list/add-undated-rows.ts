import { hasCategory } from '../../grammar/token';
import { getHorizontalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { DATE_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
import { hasUnparsedTiming } from '../assessment/unparsed-timing';
import { type Cell, getTimingPosition, hasText, hasTime, hasWord } from '../cells/cell';
import { hasPeerSize, isPeer } from '../records/peers';
import { hasCalendarDate } from '../timing/day-spans';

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

/** Returns whether `cell` stands where `anchors` have their dates, and has the weekday that is left of one. */
function isDamagedDate(cell: Cell, next: Cell | undefined, anchors: readonly Cell[]): boolean {
  const span = cell.daySpans[0];
  if (cell.isProse || span?.kind !== 'date' || span.value.type !== 'weekday' || cell.daySpans.length > 1) return false;
  if (next && isSameRow(cell, next) && next.daySpans[0]?.startIndex === 0 && !hasCategory(next.tokens[0], 'weekday'))
    return false;
  const hasMonth = cell.tokens.some((token) => hasCategory(token, 'month'));
  const peer = anchors.find(
    (anchor) =>
      (getHorizontalGap(anchor, cell) < 0 && isPeer(anchor, cell)) ||
      (hasMonth && cell.tokens.length <= MAX_LABEL_TOKEN_COUNT && hasPeerSize(anchor, cell)),
  );
  const peerIndex = peer?.daySpans[0]?.startIndex;
  if (!peer || span.startIndex !== peerIndex || !hasCategory(peer.tokens[peerIndex], 'weekday')) return false;
  const hasSameForm = hasMonth || hasUnparsedTiming(cell) || getTimingPosition(peer) === getTimingPosition(cell);
  return hasSameForm && hasTime(peer) === hasTime(cell);
}

function isUndatedLabel(cell: Cell, next: Cell | undefined, first: Cell): boolean {
  if (cell.left >= first.right || cell.right <= first.left || !isIndefiniteDay(cell)) return false;
  if (cell.role !== null) return cell.role === 'timing' && cell.daySpans.length === 0;
  if (hasText(first) || cell.top <= first.top) return false;
  return isPeer(cell, first) && next !== undefined && isSameRow(cell, next) && hasText(next);
}

/** Adds the rows that have no date in the column of `anchors`, so that their text does not join the row above. */
export function addUndatedRows(anchors: Cell[], cells: readonly Cell[]): Cell[] {
  const first = anchors[0];
  if (!first) return anchors;
  const sampleDates = anchors.slice(0, MAX_SAMPLE_COUNT).filter((anchor) => anchor.daySpans.some(hasCalendarDate));
  const labels = cells.filter(
    (cell, index) =>
      isUndatedLabel(cell, cells[index + 1], first) || isDamagedDate(cell, cells[index + 1], sampleDates),
  );
  if (labels.length === 0) return anchors;
  const rowAnchors = new Set(anchors.concat(labels));
  return cells.filter((cell) => rowAnchors.has(cell));
}
