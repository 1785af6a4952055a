import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { TIME_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasDay, hasText, hasTime, isTitleCell } from '../cells/cell';
import type { CellRecord } from '../records/group-records';
import { groupUnderHeadings } from '../records/group-under-headings';
import { isPeer } from '../records/peers';
import { GAP_TOLERANCE } from '../records/stacks';
import { namesVenue } from '../text/venue-likelihood';

type DayMap<Item> = ReadonlyMap<Cell | undefined, Item[]>;

/** More unused lines under one day are a separate block of text. */
const MAX_NOTE_COUNT = 4;
/** Multiple of the text height. */
const MAX_ITEM_GAP = 2;

function isAligned(cell: Cell, time: Cell): boolean {
  return Math.abs(cell.left - time.left) < cell.textHeight / 2 && isPeer(cell, time);
}

/** Returns whether `cell` has the bullet of the session `time`, or a placeholder where that has its time. */
function isUntimedItem(cell: Cell, next: Cell | undefined, time: Cell): boolean {
  if (hasTime(cell) || hasDay(cell)) return false;
  if (time.tokens[0]?.kind === 'symbol')
    return cell.text[0] === time.text[0] && isAligned(cell, time) && !namesVenue(cell);
  const endIndex = TIME_PLACEHOLDERS.findEnd(cell.tokens, 0);
  if (endIndex === 0 || cell.left > time.right || !isPeer(cell, time)) return false;
  if (endIndex < cell.tokens.length) return hasText(time) && (endIndex > 1 || cell.tokens[1]?.kind === 'symbol');
  return next !== undefined && isSameRow(cell, next) && !hasTime(next);
}

/** Groups the untimed items by day, unless the first of `times` is above the label of its day. */
export function groupUntimedItems(cells: readonly Cell[], days: readonly Cell[], times: readonly Cell[]): DayMap<Cell> {
  const time = times[0] as Cell;
  const items = cells.filter(
    (cell, index) =>
      isUntimedItem(cell, cells[index + 1], time) && getLineGap(times.at(-1) ?? time, cell) <= MAX_ITEM_GAP,
  );
  return time.bottom > (days[0] as Cell).top ? groupUnderHeadings(items, days) : new Map();
}

/** Adds each of `lines` that continues the rows of a day's `sessions`, in place, to the notes of its neighbor. */
export function addDayNotes(lines: readonly Cell[], days: readonly Cell[], sessions: DayMap<CellRecord>): void {
  const textLines = lines.filter((line) => line.fieldSpans.length === 0 && isTitleCell(line) && line.text.length > 2);
  groupUnderHeadings(textLines, days).forEach((notes, day) => {
    const records = sessions.get(day) ?? [];
    const [first, second] = records;
    if (!first || !second || notes.length > MAX_NOTE_COUNT) return;
    const maxGap = Math.min(MAX_ITEM_GAP, getLineGap(first.anchor, second.anchor) + GAP_TOLERANCE);
    for (const note of notes) {
      const { anchor, cells } = records.findLast((record) => record.anchor.top < note.top) ?? first;
      if (isAligned(note, anchor) && getLineGap(anchor, note) <= maxGap)
        cells.push({ ...note, role: 'other', isProse: true });
    }
  });
}
