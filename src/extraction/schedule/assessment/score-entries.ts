import { DATE_LENGTH, hasStatedEnd } from './compare-entries';
import type { AssessedEntry } from './defects';
import { hasUnparsedTiming, printsTime } from './unparsed-timing';
import { addFeature } from '../../scoring';
import { hasDate, hasTime } from '../cells/cell';
import { isTimestampSpan } from '../cells/classify-dates';
import type { Schedule, ScheduleEntry } from '../schedule-entry';

/** The number of entries that have each property. */
interface EntryCounts {
  total: number;
  timed: number;
  ended: number;
  titled: number;
  dated: number;
}

const EARLIEST_TIME_SUFFIX = 'T05:00';

function hasImplausibleTime({ text, timing: { allDay, start } }: AssessedEntry): boolean {
  return !allDay && (isTimestampSpan(text.entry.timeSpans[0]) || start.slice(DATE_LENGTH) < EARLIEST_TIME_SUFFIX);
}

function countProperties(entries: readonly AssessedEntry[]): EntryCounts {
  const counts = { total: entries.length, timed: 0, ended: 0, titled: 0, dated: 0 };
  for (const { text, timing } of entries) {
    if (hasTime(text.entry)) counts.timed++;
    if (hasStatedEnd(timing)) counts.ended++;
    if (text.titleSegment) counts.titled++;
    if (hasDate(text.entry)) counts.dated++;
  }
  return counts;
}

function hasSecondDay({ anchor, cells, daySpans }: ScheduleEntry): boolean {
  for (const cell of cells) {
    if (cell === anchor || cell.daySpans.length === 0 || cell.isProse || cell.role === 'other') continue;
    if (!daySpans.some((span) => span.lineIndex === cell.lineIndex)) return true;
  }
  return false;
}

function addTextDefects(
  { defects, text: { entry, titleSegment } }: AssessedEntry,
  { total, titled, dated }: EntryCounts,
): void {
  if (titled > 0 && !titleSegment) addFeature(defects, 'missingTitle', titled / total);
  if (dated > 0 && dated < total && !hasDate(entry)) addFeature(defects, 'missingDate', dated / total);
  if (hasSecondDay(entry)) addFeature(defects, 'secondDay');
  if (entry.cells.some(hasUnparsedTiming)) addFeature(defects, 'unparsedEntryTiming');
}

function addTimeDefects(
  { defects, text: { entry }, timing, timings }: AssessedEntry,
  { total, timed, ended }: EntryCounts,
): void {
  if (timed > 0 && timed < total && !hasTime(entry)) addFeature(defects, 'missingOwnTime', timed / total);
  if (timing.allDay) return addFeature(defects, 'missingTime');
  if (entry.timeSpans.length === 0) addFeature(defects, 'inheritedTime');
  if (ended > 0 && !hasStatedEnd(timing) && !timing.fields.end.reason) addFeature(defects, 'missingEnd', ended / total);
  if (entry.daySpans[0]?.kind === 'dateRange') addFeature(defects, 'timedRange');
  if (timings.length > 1 && entry.timeSpans.some((span) => span.lineIndex !== entry.timeSpans[0]?.lineIndex))
    addFeature(defects, 'stackedTimes');
}

/** Adds, in place, the ways in which each of `entries` differs from the others or leaves text unread. */
export function scoreEntries(entries: AssessedEntry[], { layout, sharedCells }: Schedule): void {
  const counts = countProperties(entries);
  // The slots of a month grid are unrelated, and many have no time.
  const expectsTimes = layout !== 'month-grid' && (counts.timed > 0 || sharedCells.some(printsTime));
  for (const entry of entries) {
    const { allDay, start, end } = entry.timing;
    addTextDefects(entry, counts);
    if (expectsTimes && (!allDay || start === end)) addTimeDefects(entry, counts);
  }
  const implausibleEntries = entries.filter(hasImplausibleTime);
  for (const { defects } of implausibleEntries)
    addFeature(defects, 'implausibleTime', 1 - (implausibleEntries.length - 1) / entries.length);
}
