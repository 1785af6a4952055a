import { hasText, hasTime } from './cells/cell';
import type { ScheduleEntry } from './schedule-entry';
import { findFirstDate } from './timing/day-spans';

function hasContent(entry: ScheduleEntry): boolean {
  return hasTime(entry) || entry.cells.some((cell) => hasText(cell) || cell.fieldSpans.length > cell.daySpans.length);
}

/** A planner lists every day, with or without an event. */
function listsEveryDay(entries: readonly ScheduleEntry[]): boolean {
  const days = entries.map(({ daySpans }) => findFirstDate(daySpans)?.day ?? 0);
  return days.filter((day, index) => Math.abs((days[index + 1] ?? day) - day) > 1).length * 4 <= days.length;
}

/** Among entries that mostly have content, a day with none is an empty row or the date of the document. */
export function removeEmptyEntries(entries: ScheduleEntry[]): ScheduleEntry[] {
  const filledEntries = entries.filter(hasContent);
  if (filledEntries.length === entries.length || filledEntries.length < Math.max(2, entries.length / 2)) return entries;
  const hasDocumentDate = filledEntries.length === entries.length - 1 && filledEntries[0] !== entries[0];
  const isTable = entries.some(({ anchor }) => anchor.role !== null);
  return hasDocumentDate || isTable || listsEveryDay(entries) ? filledEntries : entries;
}
