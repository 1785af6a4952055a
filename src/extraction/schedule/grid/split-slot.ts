import { CUES, hasCue } from '../../annotation/cues';
import { getTokenText } from '../../grammar/token';
import { getLineGap } from '../../layout/line-metrics';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { type Cell, createTimingCell, hasText, hasTime } from '../cells/cell';
import { namesVenue } from '../text/venue-likelihood';

/** A blank line separates two events. Multiple of the text height. */
const MIN_EVENT_GAP = 0.6;

/** Reads a line of a slot that is only "9-5" as hours. */
export function confirmHours(cell: Cell): Cell {
  return cell.spans[0]?.kind === 'timeRange' && !hasText(cell) ? createTimingCell(cell) : cell;
}

function startsWithTime(cell: Cell): boolean {
  return hasTime(cell) && (cell.timeSpans[0]?.startIndex ?? 0) < (cell.phrases[0]?.startIndex ?? Infinity);
}

/** "2:00 Bingo" is a whole event, whereas "2:00 at the Rink" completes the line above. */
function isTitledTime(cell: Cell): boolean {
  if (!startsWithTime(cell) || !hasText(cell)) return false;
  return !namesVenue(cell) && !VENUE_PREPOSITIONS.has(getTokenText(cell.tokens, cell.timeSpans[0]?.endIndex ?? 0));
}

/** Returns whether `cell` starts an event after `group`, the lines of one that has its time. */
function followsTimedEvent(cell: Cell, group: readonly Cell[], hasLaterTime: boolean): boolean {
  if (hasTime(cell)) return true;
  if (startsWithTime(group[0] as Cell)) return false;
  return hasLaterTime ? !namesVenue(cell) : hasCue(cell, CUES.eventNoun) && !namesVenue(cell);
}

/** Divides the lines of one slot of a grid among its events, each of which starts or ends with its time. */
export function splitSlot(cells: readonly Cell[]): Cell[][] {
  const lastTimeIndex = cells.findLastIndex(hasTime);
  const groups: Cell[][] = [];
  let group: Cell[] = [];
  let isTimed = false;
  cells.forEach((cell, index) => {
    const previous = group[group.length - 1];
    if (
      !previous ||
      (isTimed ? followsTimedEvent(cell, group, index < lastTimeIndex) : isTitledTime(cell)) ||
      (hasText(cell) && getLineGap(previous, cell) > MIN_EVENT_GAP)
    ) {
      groups.push((group = []));
      isTimed = false;
    }
    group.push(cell);
    isTimed ||= hasTime(cell);
  });
  return groups;
}
