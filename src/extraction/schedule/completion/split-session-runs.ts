import { CUES, hasCue } from '../../annotation/cues';
import type { Page } from '../../layout/page';
import { type Cell, hasDay } from '../cells/cell';
import { isBoundaryLabel } from '../cells/classify-dates';
import { listItemOffsets, splitCellAtOffsets } from '../cells/split-cell';
import { estimateStartMinute, isWithinHours } from '../timing/time-order';

/** Times that follow each other sooner are the parts of one event: "Dinner 6pm, Dance 8pm". */
const MIN_INTERVAL_MINUTES = 150;
const SINGLE_EVENT_CUES =
  CUES.preliminaryActivity | CUES.laterActivity | CUES.openingHours | CUES.deadline | CUES.sentenceWord;

export function hasSeveralSessions(cell: Cell): boolean {
  const { timeSpans, phrases } = cell;
  if (timeSpans.length < 2 || phrases.length < 2 || hasCue(cell, SINGLE_EVENT_CUES)) return false;
  // "May 8: 9am Hike, 11am Brunch" is the program of a day, whatever its intervals.
  const isProgram = hasDay(cell) && (timeSpans[0]?.startIndex ?? 0) < (phrases[0]?.startIndex ?? 0);
  const minInterval = isProgram ? 0 : MIN_INTERVAL_MINUTES;
  const areApart = timeSpans.slice(1).every((time, index) => {
    const previous = timeSpans[index];
    return (
      time.kind !== 'endTime' &&
      previous?.kind !== 'doorsTime' &&
      estimateStartMinute(time) - estimateStartMinute(previous) >= minInterval &&
      !isWithinHours(time, previous)
    );
  });
  return areApart && !phrases.some(isBoundaryLabel);
}

/** Divides a line into one cell per titled time: "Parade 10am, Concert 7pm". */
export function splitSessionRuns(cells: Cell[], page: Page): Cell[] {
  return cells.flatMap((cell) =>
    hasSeveralSessions(cell) ? splitCellAtOffsets(page, cell, listItemOffsets(cell, cell.timeSpans)) : cell,
  );
}
