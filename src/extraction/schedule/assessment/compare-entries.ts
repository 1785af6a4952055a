import type { AssessedEntry } from './defects';
import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import { addFeature, hasFeature } from '../../scoring';
import { hasDate } from '../cells/cell';
import type { LayoutName } from '../schedule-entry';
import { getDayHeadingKey } from '../timing/day-spans';

const MIN_DESCENDING_RATIO = 0.65;
const MAX_REPEATED_DAY_RATIO = 0.35;
export const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function hasStatedEnd({ allDay, fields }: ResolvedTiming): boolean {
  return !allDay && fields.end.spans.length > 0;
}

function getHeadingKey({ text }: AssessedEntry): number | undefined {
  return getDayHeadingKey(text.entry);
}

/** The times of one day ascend down the page, and dates down a column. The next occurrences of weekdays have no order. */
function shouldAscend(previous: AssessedEntry, current: AssessedEntry, layout: LayoutName): boolean {
  const { entry } = current.text;
  const previousAnchor = previous.text.entry.anchor;
  if (getCenterY(entry.anchor) < previousAnchor.bottom || previous.timing.start.startsWith(current.timing.start))
    return false;
  const isSameColumn = getHorizontalGap(entry.anchor, previousAnchor) < 0;
  if (getHeadingKey(previous) === getHeadingKey(current)) return isSameColumn || layout !== 'agenda';
  return isSameColumn && current.timing.recurrence === null && hasDate(entry);
}

function sharesTitle({ text }: AssessedEntry, other: AssessedEntry | undefined): boolean {
  return other !== undefined && text.entry.cells.some((cell) => other.text.entry.cells.includes(cell));
}

/** Returns the index of each entry that starts before its predecessor. */
function listDescents(entries: readonly AssessedEntry[]): number[] {
  const indexes: number[] = [];
  for (let index = 1; index < entries.length; index++)
    if ((entries[index] as AssessedEntry).timing.start < (entries[index - 1] as AssessedEntry).timing.start)
      indexes.push(index);
  return indexes;
}

/** Marks every entry of a day with an entry out of order. Such a day has often absorbed an unread one. */
function addOrderDefects(entries: readonly AssessedEntry[], descents: readonly number[], layout: LayoutName): void {
  const headingKeys = new Set<number | undefined>();
  for (const index of descents) {
    const previous = entries[index - 1] as AssessedEntry;
    const entry = entries[index] as AssessedEntry;
    if (!shouldAscend(previous, entry, layout)) continue;
    // Dates start again under each subheading.
    const isNewDay = getHeadingKey(previous) !== getHeadingKey(entry);
    if (isNewDay && (sharesTitle(entry, entries[index + 1]) || sharesTitle(previous, entries[index - 2]))) continue;
    headingKeys.add(getHeadingKey(previous)).add(getHeadingKey(entry));
  }
  if (headingKeys.size === 0) return;
  for (const entry of entries) if (headingKeys.has(getHeadingKey(entry))) addFeature(entry.defects, 'outOfOrder');
}

/** `later` starts no earlier than `earlier`. Entries at different venues can be parallel sessions. */
function areInConflict(earlier: AssessedEntry, later: AssessedEntry): boolean {
  const { timing, text } = earlier;
  const { start } = later.timing;
  if (timing.allDay) return text.values.title?.text === later.text.values.title?.text;
  if (start !== timing.start && (start >= timing.end || !hasStatedEnd(timing))) return false;
  return (
    !text.venueSegment ||
    !later.text.venueSegment ||
    text.values.locationName?.text === later.text.values.locationName?.text
  );
}

function addSameDayDefects(sortedEntries: readonly AssessedEntry[]): void {
  const pairs: [AssessedEntry, AssessedEntry][] = [];
  let previous: AssessedEntry | undefined;
  for (const entry of sortedEntries) {
    if (previous?.timing.start.startsWith(entry.timing.start.slice(0, DATE_LENGTH))) pairs.push([previous, entry]);
    previous = entry;
  }
  const hasOwnDays = pairs.length <= MAX_REPEATED_DAY_RATIO * sortedEntries.length;
  for (const pair of pairs) {
    const defect = areInConflict(pair[0], pair[1]) ? 'conflict' : hasOwnDays && 'repeatedDay';
    for (const { defects } of pair) if (defect && !hasFeature(defects, defect)) addFeature(defects, defect);
  }
}

function compareStarts({ timing: first }: AssessedEntry, { timing: second }: AssessedEntry): number {
  return first.start < second.start ? -1 : Number(first.start > second.start);
}

/** Adds, in place, the defects that show in the sequence of `entries`. */
export function compareEntries(entries: readonly AssessedEntry[], layout: LayoutName): void {
  const descents = listDescents(entries);
  // A lineup or a feed can list its latest event first.
  if (descents.length > 0 && descents.length < MIN_DESCENDING_RATIO * entries.length && layout !== 'month-grid')
    addOrderDefects(entries, descents, layout);
  addSameDayDefects(descents.length > 0 ? entries.slice().sort(compareStarts) : entries);
}
