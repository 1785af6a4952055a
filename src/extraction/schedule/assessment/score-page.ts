import { createDefects, type Defects } from './defects';
import { hasUnparsedTiming } from './unparsed-timing';
import { CUES, hasCue } from '../../annotation/cues';
import { type Box, getBoundingBox } from '../../layout/geometry';
import { addFeature } from '../../scoring';
import { type Cell, hasDate, hasDay, hasText, hasTime, isSessionTime, isStatusBarClock } from '../cells/cell';
import { isDocumentDate, isEventDate, isTimestamp } from '../cells/classify-dates';
import { TOKEN_FORMS } from '../cells/token-forms';
import type { LayoutName, Schedule } from '../schedule-entry';
import { isBreak } from '../text/non-events';
import type { SharedTiming } from '../timing/shared-timing';

const LONG_WORD = /[a-z]{4}/i;

/** Returns the indexes of the lines that supply a day or a time to some entry. */
function collectUsedLines({ entries }: Schedule, { period, times }: SharedTiming): Set<number | undefined> {
  const lineIndexes = new Set([period?.span.lineIndex]);
  for (const { cell } of times) lineIndexes.add(cell.lineIndex);
  for (const { daySpans, timeSpans } of entries) lineIndexes.add(daySpans[0]?.lineIndex).add(timeSpans[0]?.lineIndex);
  return lineIndexes;
}

/** A range or "Tuesdays" summarizes the entries. */
function hasEntryDay(cell: Cell, layout: LayoutName): boolean {
  if (!cell.daySpans.some((span) => span.kind === 'date')) return false;
  return hasDate(cell) ? isEventDate(cell) : layout === 'list' && !hasText(cell);
}

function hasEntryTime(cell: Cell): boolean {
  return isSessionTime(cell) && !isBreak(cell) && !hasCue(cell, CUES.preliminaryActivity) && !isTimestamp(cell);
}

/** A number with at most a short word is often what OCR has left of a date or a time. */
function isBareNumber({ tokenForms, fieldSpans, text }: Cell): boolean {
  return (tokenForms & TOKEN_FORMS.number) !== 0 && fieldSpans.length === 0 && !LONG_WORD.test(text);
}

/** Returns the defects that concern every entry: the days and times that the reading leaves unexplained. */
export function scorePage(schedule: Schedule, sharedTiming: SharedTiming): Defects {
  const { layout, entries, sharedCells } = schedule;
  const defects = createDefects();
  const amount = 1 / entries.length;
  const isUndated = !sharedTiming.period && !entries.some(hasDate);
  let bounds: Box | undefined;
  let usedLines: Set<number | undefined> | undefined;
  if (layout === 'agenda') addFeature(defects, 'runningOrder', amount);
  sharedCells.forEach((cell, index) => {
    if (cell.isProse || hasCue(cell, CUES.deadline)) return;
    if (hasDay(cell) || hasTime(cell)) {
      usedLines ??= collectUsedLines(schedule, sharedTiming);
      if (usedLines.has(cell.lineIndex) || isDocumentDate(cell) || isStatusBarClock(cell, index)) return;
      if (isUndated && hasDate(cell)) addFeature(defects, 'unusedPeriod');
      if (hasEntryDay(cell, layout)) addFeature(defects, 'unusedDay', amount);
      else if (hasEntryTime(cell)) addFeature(defects, 'unusedTime', amount);
    } else if (hasUnparsedTiming(cell)) {
      addFeature(defects, 'unparsedTiming', amount);
    } else if (isBareNumber(cell)) {
      bounds ??= getBoundingBox(entries.map((entry) => entry.anchor));
      if (cell.bottom > bounds.top && cell.top < bounds.bottom) addFeature(defects, 'unusedNumber', amount);
    }
  });
  return defects;
}
