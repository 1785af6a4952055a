import { createDefects, type Defects } from './defects';
import { hasUnparsedTiming } from './unparsed-timing';
import { CUES, hasCue } from '../../annotation/cues';
import { type Box, getBoundingBox, getHorizontalGap } from '../../layout/geometry';
import { addFeature } from '../../scoring';
import { type Cell, hasDay, hasText, hasTime, isSessionTime, isStatusBarClock } from '../cells/cell';
import { isDocumentDate, isEventDate, isTimestamp } from '../cells/classify-dates';
import type { Schedule } from '../schedule-entry';
import { isBreak } from '../text/non-events';
import type { SharedTiming } from '../timing/shared-timing';

/** Returns the indexes of the lines that supply a day or a time to some entry. */
function collectUsedLines({ entries }: Schedule, { period, times }: SharedTiming): Set<number | undefined> {
  const lineIndexes = new Set([period?.span.lineIndex]);
  for (const { cell } of times) lineIndexes.add(cell.lineIndex);
  for (const { daySpans, timeSpans } of entries) lineIndexes.add(daySpans[0]?.lineIndex).add(timeSpans[0]?.lineIndex);
  return lineIndexes;
}

/** A range or "Tuesdays" summarizes the entries. */
function hasEntryDay(cell: Cell): boolean {
  return cell.daySpans.some((span) => span.kind === 'date') && isEventDate(cell);
}

function hasEntryTime(cell: Cell): boolean {
  return isSessionTime(cell) && !isBreak(cell) && !hasCue(cell, CUES.preliminaryActivity) && !isTimestamp(cell);
}

function isInside(cell: Cell, bounds: Box): boolean {
  return cell.top > bounds.top && cell.bottom < bounds.bottom && getHorizontalGap(cell, bounds) < 0;
}

/** Returns the defects that concern every entry: the days, times and text that the reading leaves unexplained. */
export function scorePage(schedule: Schedule, sharedTiming: SharedTiming): Defects {
  const defects = createDefects();
  const amount = 1 / schedule.entries.length;
  const bounds = getBoundingBox(schedule.entries.map((entry) => entry.anchor));
  let usedLines: Set<number | undefined> | undefined;
  schedule.sharedCells.forEach((cell, index) => {
    if (cell.isProse || hasCue(cell, CUES.deadline) || isDocumentDate(cell) || isStatusBarClock(cell, index)) return;
    if (hasDay(cell) || hasTime(cell)) {
      if ((usedLines ??= collectUsedLines(schedule, sharedTiming)).has(cell.lineIndex)) return;
      if (hasEntryDay(cell)) addFeature(defects, 'unusedDay', amount);
      else if (hasEntryTime(cell)) addFeature(defects, 'unusedTime', amount);
    } else if (hasUnparsedTiming(cell)) {
      addFeature(defects, 'unparsedTiming', amount);
    } else if (isInside(cell, bounds) && hasText(cell)) {
      addFeature(defects, 'unusedText', amount);
    }
  });
  return defects;
}
