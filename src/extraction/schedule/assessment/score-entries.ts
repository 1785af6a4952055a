import { createDefects, type Defects } from './defects';
import { hasUnparsedTiming } from './unparsed-timing';
import { CUES, hasCue } from '../../annotation/cues';
import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import { addFeature } from '../../scoring';
import { type Cell, hasTime } from '../cells/cell';
import { getLowerMedian, getRatio } from '../collections';
import type { LayoutName, ScheduleEntry } from '../schedule-entry';
import type { EntryText } from '../text/describe-entries';
import { getDayHeadingKey, hasCalendarDate } from '../timing/day-spans';

export interface ResolvedEntry {
  text: EntryText;
  timings: ResolvedTiming[];
}

/** What the entries of one schedule have in common. */
interface EntryProfile {
  timedRatio: number;
  titledRatio: number;
  lineCount: number;
}

const MIN_TYPICAL_RATIO = 0.65;
const MAX_LINE_COUNT_RATIO = 1.7;
const MAX_TITLE_LOWERCASE_COUNT = 4;

function countLines({ cells }: ScheduleEntry): number {
  let lineCount = 0;
  for (const cell of cells) if (!cell.isProse) lineCount++;
  return lineCount;
}

function hasUnusedDate(cell: Cell, { anchor, daySpans }: ScheduleEntry): boolean {
  if (cell === anchor || cell.daySpans.length === 0 || cell.isProse) return false;
  return cell.daySpans.some(hasCalendarDate) && !daySpans.some((span) => span.lineIndex === cell.lineIndex);
}

function addTextDefects(defects: Defects, { entry, names, titleSegment }: EntryText, profile: EntryProfile): void {
  if (names.length === 0 && profile.titledRatio >= MIN_TYPICAL_RATIO)
    addFeature(defects, 'missingTitle', profile.titledRatio);
  if (entry.cells.some((cell) => hasUnusedDate(cell, entry))) addFeature(defects, 'secondDate');
  if (entry.cells.some(hasUnparsedTiming)) addFeature(defects, 'unparsedEntryTiming');
  if (countLines(entry) > MAX_LINE_COUNT_RATIO * profile.lineCount + 1) addFeature(defects, 'excessLines');
  if ((titleSegment?.opening.lowercaseCount ?? 0) > MAX_TITLE_LOWERCASE_COUNT) addFeature(defects, 'sentenceTitle');
  if (hasCue(titleSegment, CUES.deadline)) addFeature(defects, 'deadline');
}

function addTimeDefects(defects: Defects, { text: { entry }, timings }: ResolvedEntry, profile: EntryProfile): void {
  if (hasTime(entry)) {
    const lineIndex = entry.timeSpans[0]?.lineIndex;
    if (entry.cells.some((cell) => cell.isProse && cell.lineIndex === lineIndex)) addFeature(defects, 'timeInProse');
  } else if (timings[0]?.allDay === false) {
    if (profile.timedRatio > 0) addFeature(defects, 'inheritedTime', profile.timedRatio);
  } else if (profile.timedRatio >= MIN_TYPICAL_RATIO && timings[0]?.start === timings[0]?.end) {
    addFeature(defects, 'missingTime', profile.timedRatio);
  }
}

function getHeadingKey({ text }: ResolvedEntry): number | undefined {
  return getDayHeadingKey(text.entry);
}

/**
 * The times of one day ascend down the page, and dates down a column. The next occurrences of weekdays have no order.
 */
function isOutOfOrder(previous: ResolvedEntry, current: ResolvedEntry, layout: LayoutName): boolean {
  const previousStart = previous.timings[0]?.start;
  const timing = current.timings[0];
  if (!previousStart || !timing || timing.start > previousStart || previousStart.startsWith(timing.start)) return false;
  const { anchor, daySpans } = current.text.entry;
  const previousAnchor = previous.text.entry.anchor;
  if (getCenterY(anchor) < previousAnchor.bottom) return false;
  const isSameColumn = getHorizontalGap(anchor, previousAnchor) < 0;
  if (getHeadingKey(previous) === getHeadingKey(current)) return isSameColumn || layout !== 'agenda';
  return isSameColumn && timing.recurrence === null && daySpans.some(hasCalendarDate);
}

function sharesTitle({ text }: ResolvedEntry, other: ResolvedEntry | undefined): boolean {
  return other !== undefined && text.entry.cells.some((cell) => other.text.entry.cells.includes(cell));
}

/** A lineup or a feed can list its latest event first. */
function isDescending(entries: readonly ResolvedEntry[]): boolean {
  const starts = entries.map(({ timings }) => timings[0]?.start ?? '');
  const descentCount = starts.filter((start, index) => start > (starts[index + 1] ?? start)).length;
  return descentCount >= MIN_TYPICAL_RATIO * starts.length;
}

/** Returns the heading key of each day with an entry out of order. Such a day has often absorbed an unread one. */
function findUnorderedDays(entries: readonly ResolvedEntry[], layout: LayoutName): Set<number | undefined> {
  const headingKeys = new Set<number | undefined>();
  entries.forEach((entry, index) => {
    const previous = index > 0 ? entries[index - 1] : undefined;
    if (!previous || !isOutOfOrder(previous, entry, layout)) return;
    // Dates start again under each subheading.
    const isNewDay = getHeadingKey(previous) !== getHeadingKey(entry);
    if (isNewDay && (sharesTitle(entry, entries[index + 1]) || sharesTitle(previous, entries[index - 2]))) return;
    headingKeys.add(getHeadingKey(previous)).add(getHeadingKey(entry));
  });
  return headingKeys.size > 0 && isDescending(entries) ? new Set() : headingKeys;
}

/** Returns the defects of each of `entries`: the ways in which it differs from the others or leaves text unread. */
export function scoreEntries(entries: readonly ResolvedEntry[], layout: LayoutName): Defects[] {
  const profile = {
    // The slot of a month grid settles its day, and many slots have no time.
    timedRatio: layout === 'month-grid' ? 0 : getRatio(entries, ({ text }) => hasTime(text.entry)),
    titledRatio: getRatio(entries, ({ text }) => text.names.length > 0),
    lineCount: getLowerMedian(entries.map(({ text }) => countLines(text.entry))),
  };
  const unorderedDays = findUnorderedDays(layout === 'month-grid' || layout === 'roster' ? [] : entries, layout);
  return entries.map((entry) => {
    const defects = createDefects();
    addTextDefects(defects, entry.text, profile);
    addTimeDefects(defects, entry, profile);
    if (unorderedDays.has(getHeadingKey(entry))) addFeature(defects, 'outOfOrder');
    return defects;
  });
}
