import { flagMisreadEntries } from './assessment/flag-misread-entries';
import { removeEmptyEntries } from './remove-empty-entries';
import type { Schedule, ScheduleEntry } from './schedule-entry';
import { assembleEvent } from '../assemble-event';
import { describeEntries } from './text/describe-entries';
import { isHistorical, isNonEvent, isRoster } from './text/non-events';
import { markAfterMidnight } from './timing/after-midnight';
import { completeDates } from './timing/complete-dates';
import { confirmBareTimes } from './timing/confirm-bare-times';
import { estimateDays } from './timing/estimate-days';
import { resolveEntry } from './timing/resolve-entry';
import { inferMeridiems } from './timing/shared-meridiem';
import { findSharedTiming } from './timing/shared-timing';
import type { Page } from '../layout/page';
import type { Reference } from '../resolution/reference';
import type { ExtractedEvent } from '../types';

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
  const hasSeveralPeople = personNames.some((name) => name !== personNames[0]);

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
