import type { TimingSelection } from './select-timing';
import type { ReasonCode } from '../../../domain/field-evidence';
import type { LocalTiming } from '../../../domain/time';
import { flagField } from '../../extracted-field';
import type { Span } from '../../grammar/span';
import { parseEpochMinute } from '../../resolution/calendar-math';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import { resolveTimings } from '../../resolution/resolve-timings';
import type { ExtractionContext } from '../../types';

const MAX_AGENDA_BREAK_MINUTES = 30;

function getBounds({ allDay, start, end }: LocalTiming): LocalTiming {
  return { allDay, start, end };
}

function flagStart({ fields }: ResolvedTiming, code: ReasonCode, alternatives: LocalTiming[] = []): void {
  fields.start = flagField(fields.start, { code }, alternatives.map(getBounds));
}

/** Extends `timing` in place over `items` if together they are the consecutive ranges of one agenda. */
function mergeAgenda(timing: ResolvedTiming, items: readonly ResolvedTiming[]): void {
  const agenda = [timing, ...items].sort((first, second) => (first.start < second.start ? -1 : 1));
  const isConsecutive = agenda.every((item, index) => {
    const next = agenda[index + 1];
    const breakMinutes = next ? parseEpochMinute(next.start) - parseEpochMinute(item.end) : 0;
    return item.fields.end.spans.length > 0 && !item.allDay && breakMinutes <= MAX_AGENDA_BREAK_MINUTES;
  });
  if (!isConsecutive) return;
  for (const { start, end } of items) {
    if (start < timing.start) timing.start = start;
    if (end > timing.end) timing.end = end;
  }
}

/** Returns one timing per listed date. `title` settles AM or PM where the page omits it. */
export function resolveSelection(selection: TimingSelection, context: ExtractionContext, title = ''): ResolvedTiming[] {
  const { daySpans, timeSpans, timeReason, hasCalendarDate, competingDay, competingTimes } = selection;
  const resolveSpans = (spans: Span[]): ResolvedTiming[] => resolveTimings(spans, context, { isPhoto: true, title });
  const timings = resolveSpans(daySpans.concat(timeSpans));
  const otherDays = competingDay ? resolveSpans([competingDay, ...timeSpans]) : [];
  const otherTimes = competingTimes.map((span) => resolveSpans([...daySpans, span]));
  timings.forEach((timing, index) => {
    if (otherDays.length > 0) flagStart(timing, 'multiple-dates', otherDays);
    if (otherTimes.length > 0) {
      const alternatives = otherTimes.flatMap((dayTimings) => dayTimings[index] ?? []);
      mergeAgenda(timing, alternatives);
      flagStart(timing, 'multiple-times', alternatives);
    }
    if (timeReason) flagStart(timing, timeReason);
    if (!hasCalendarDate && timing.recurrence === null) flagStart(timing, 'date-approximate');
    if (timing.allDay && timing.start === timing.end) flagStart(timing, 'time-missing');
  });
  return timings;
}
