import { assembleEvent } from '../assemble-event';
import { flagMisreadEntries } from './assessment/flag-misread-entries';
import { hasText, hasTime } from './cells/cell';
import type { Schedule, ScheduleEntry } from './schedule-entry';
import { describeEntries } from './text/describe-entries';
import { isHistorical, isNonEvent, isRoster } from './text/non-events';
import { markAfterMidnight } from './timing/after-midnight';
import { completeDates } from './timing/complete-dates';
import { confirmBareTimes } from './timing/confirm-bare-times';
import { findFirstDate } from './timing/day-spans';
import { estimateDays } from './timing/estimate-days';
import { resolveEntry } from './timing/resolve-entry';
import { inferMeridiems } from './timing/shared-meridiem';
import { findSharedTiming } from './timing/shared-timing';
import type { Page } from '../layout/page';
import type { Reference } from '../resolution/reference';
import type { ExtractedEvent } from '../types';

function hasContent(entry: ScheduleEntry): boolean {
  return hasTime(entry) || entry.cells.some((cell) => hasText(cell) || cell.fieldSpans.length > cell.daySpans.length);
}

/** A planner lists every day, with or without an event. */
function listsEveryDay(entries: readonly ScheduleEntry[]): boolean {
  const days = entries.map(({ daySpans }) => findFirstDate(daySpans)?.day ?? 0);
  return days.filter((day, index) => Math.abs((days[index + 1] ?? day) - day) > 1).length * 4 <= days.length;
}

/** Among entries that mostly have content, a day with none is an empty row or the date of the document. */
function removeEmptyEntries(entries: ScheduleEntry[]): ScheduleEntry[] {
  const filledEntries = entries.filter(hasContent);
  if (filledEntries.length === entries.length || filledEntries.length < Math.max(2, entries.length / 2)) return entries;
  if (listsEveryDay(entries)) return filledEntries;
  const hasDocumentDate = filledEntries.length === entries.length - 1 && filledEntries[0] !== entries[0];
  return hasDocumentDate ? filledEntries : entries.filter((entry) => entry.anchor.role === null || hasContent(entry));
}

function getPersonName({ personName, cells }: ScheduleEntry): string | undefined {
  return personName ?? cells.find((cell) => cell.role === 'person')?.text;
}

/** Converts the entries of any layout to events, each completed with what the page states once for all of them. */
export function createScheduleEvents(schedule: Schedule, page: Page, reference: Reference): ExtractedEvent[] {
  const { layout, sharedCells } = schedule;
  const hasShifts = layout === 'roster' || isRoster(schedule.entries, sharedCells);
  const datedEntries = markAfterMidnight(
    confirmBareTimes(estimateDays(completeDates(schedule, page, reference), reference)),
  );
  const entries = removeEmptyEntries(
    datedEntries.filter(
      (entry) => !isNonEvent(entry, hasShifts ? 'roster' : layout) && !isHistorical(entry, reference),
    ),
  );
  const texts = describeEntries(
    { layout: hasShifts ? 'roster' : layout, entries, sharedCells },
    page,
    reference.context,
  );
  const sharedTiming = findSharedTiming(schedule, hasShifts, reference);
  const meridiems = inferMeridiems(entries, layout);
  const personNames = hasShifts ? entries.map(getPersonName) : [];
  const hasSeveralPeople = new Set(personNames).size > 1;

  const resolvedEntries = texts.map((text) => {
    const { values } = text;
    const hints = { title: values.title?.text, meridiem: meridiems.get(text.entry) };
    return { text, values, timings: resolveEntry(text.entry, sharedTiming, reference, hints) };
  });
  flagMisreadEntries(resolvedEntries, schedule, sharedTiming);

  return resolvedEntries.flatMap(({ values: { title, locationName, address, notes }, timings }, index) => {
    const personName = hasSeveralPeople ? personNames[index] : null;
    return timings.map((timing) => {
      timing.fields.start.trace.push(layout);
      return assembleEvent({ timing, title, locationName, address, notes, personName });
    });
  });
}
