import { getCenterY } from '../../layout/geometry';
import { type Cell, getTimingPosition, hasDay, isSessionTime } from '../cells/cell';
import { getRatio } from '../collections';
import { isPeer } from '../records/peers';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { ESTIMATED_DAY_RULE_ID } from '../timing/estimate-days';

const MIN_TIMED_RATIO = 0.7;
/** Bounds the times that are compared with every entry. */
const MAX_MISSED_DATE_COUNT = 3;

function findSeparateTime({ anchor, cells }: ScheduleEntry): Cell | undefined {
  return cells.find((cell) => cell !== anchor && isSessionTime(cell));
}

function isSetLike(time: Cell, other: Cell | undefined): boolean {
  return (
    other !== undefined &&
    isPeer(time, other) &&
    time.timeSpans[0]?.kind === other.timeSpans[0]?.kind &&
    getTimingPosition(time) === getTimingPosition(other)
  );
}

/** Returns an empty anchor that stands to `time` as the date of a similar entry stands to its time. */
function createMissedAnchor(time: Cell, entries: readonly ScheduleEntry[]): Cell | null {
  const peers = entries.filter((entry) => isSetLike(time, findSeparateTime(entry)));
  const peer = peers.filter(({ anchor }) => anchor.top < time.bottom).pop() ?? peers[0];
  const peerTime = peer && findSeparateTime(peer);
  if (!peerTime) return null;
  const { anchor } = peer;
  const offsetX = time.left - peerTime.left;
  const offsetY = getCenterY(time) - getCenterY(peerTime);
  return {
    ...anchor,
    left: anchor.left + offsetX,
    right: anchor.right + offsetX,
    top: anchor.top + offsetY,
    bottom: anchor.bottom + offsetY,
    daySpans: anchor.daySpans.map((span) => ({ ...span, ruleId: ESTIMATED_DAY_RULE_ID })),
    phrases: [],
  };
}

/** Returns an anchor for each entry whose date OCR has missed, judging by the times that `schedule` leaves unread. */
export function listMissedAnchors({ entries, sharedCells }: Schedule): Cell[] {
  const times = sharedCells.filter((cell) => isSessionTime(cell) && !hasDay(cell));
  if (times.length === 0 || times.length > Math.min(MAX_MISSED_DATE_COUNT, entries.length / 2)) return [];
  if (getRatio(entries, (entry) => findSeparateTime(entry) !== undefined) < MIN_TIMED_RATIO) return [];
  return times.flatMap((time) => createMissedAnchor(time, entries) ?? []);
}
