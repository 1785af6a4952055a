import { createDefects, type Defects } from './defects';
import { hasUnparsedTiming } from './unparsed-timing';
import { CUES, hasCue } from '../../annotation/cues';
import { type Box, getBoundingBox, getHorizontalGap } from '../../layout/geometry';
import { addFeature } from '../../scoring';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { isDocumentDate } from '../list/select-anchors';
import type { Schedule } from '../schedule-entry';
import type { SharedTiming } from '../timing/shared-timing';

/** Returns the indexes of the lines that supply a day or a time to some entry. */
function collectUsedLines({ entries }: Schedule, { period, times }: SharedTiming): Set<number | undefined> {
  const lineIndexes = new Set([period?.span.lineIndex]);
  for (const { spans } of times) lineIndexes.add(spans[0]?.lineIndex);
  for (const { daySpans, timeSpans } of entries) lineIndexes.add(daySpans[0]?.lineIndex).add(timeSpans[0]?.lineIndex);
  return lineIndexes;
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
  for (const cell of schedule.sharedCells) {
    if (cell.isProse || hasCue(cell, CUES.deadline) || isDocumentDate(cell)) continue;
    if (hasDay(cell) || hasTime(cell)) {
      if ((usedLines ??= collectUsedLines(schedule, sharedTiming)).has(cell.lineIndex)) continue;
      // A range or "Tuesdays" summarizes the entries.
      if (cell.daySpans.some((span) => span.kind === 'date')) addFeature(defects, 'unusedDay', amount);
      else if (hasTime(cell)) addFeature(defects, 'unusedTime', amount);
    } else if (hasUnparsedTiming(cell)) {
      addFeature(defects, 'unparsedTiming', amount);
    } else if (isInside(cell, bounds) && hasText(cell)) {
      addFeature(defects, 'unusedText', amount);
    }
  }
  return defects;
}
