import { addMonths, MINUTES_PER_DAY, parseEpochDay } from './calendar-math';
import { createInterval, formatInterval, type Interval } from './interval';
import { createReference, type Reference } from './reference';
import type { Series } from './resolve-series';
import type { TimeOfDay } from './resolve-time-of-day';
import type { TimingParts } from './timing-parts';
import type { Reason } from '../../domain/field-evidence';
import type { Recurrence } from '../../domain/recurrence';
import type { LocalTiming } from '../../domain/time';

interface StartAssessment {
  reason: Reason | null;
  alternatives: LocalTiming[];
}

/** Nine months. A printed yearless date further ahead has more probably just passed. */
const DISTANT_DAY_COUNT = 274;

function isDistant(
  epochDay: number,
  { date, dateRange, dateList }: TimingParts,
  { today, options }: Reference,
): boolean {
  if (!options.isPhoto || epochDay <= today + DISTANT_DAY_COUNT) return false;
  const dates = dateList ?? (dateRange ? [dateRange.first, dateRange.last] : [date]);
  return dates.every((statedDate) => statedDate?.type === 'calendar' && statedDate.year === null);
}

function isPast({ allDay, end }: Interval, recurrence: Recurrence | null, reference: Reference): boolean {
  const { now, today } = reference.options.antecedent ? createReference(reference.context) : reference;
  if (recurrence) return recurrence.until !== null && parseEpochDay(recurrence.until) < today;
  return end < (allDay ? today : now);
}

/** Returns the first cause for doubt about `interval`, days before times, and the other readings. */
export function assessStart(
  interval: Interval,
  { days, recurrence }: Series,
  time: TimeOfDay | null,
  parts: TimingParts,
  reference: Reference,
): StartAssessment {
  const { epochDay, lastDay } = days;
  let { reason, alternatives: otherDays } = days;
  if (reason === null && isDistant(epochDay, parts, reference)) {
    reason = { code: 'date-distant' };
    otherDays = [addMonths(epochDay, -12), ...otherDays];
  }
  if (isPast(interval, recurrence, reference)) reason ??= { code: 'date-past' };
  const alternatives: LocalTiming[] = [];
  for (const otherDay of otherDays) {
    if (otherDay !== epochDay)
      alternatives.push(
        formatInterval(createInterval(otherDay, lastDay && lastDay - epochDay + otherDay, time, parts, reference)),
      );
  }
  if (time === null) return { reason, alternatives };

  reason ??= time.reason;
  for (const otherTime of time.alternatives)
    alternatives.push(formatInterval(createInterval(epochDay, lastDay, otherTime, parts, reference)));
  if (parts.timeZone === undefined) {
    if (interval.start !== epochDay * MINUTES_PER_DAY + time.startMinute) reason ??= { code: 'time-nonexistent' };
  } else if (!parts.timeZone.includes(reference.context.timeZone)) {
    for (const zone of parts.timeZone.slice(1)) {
      const alternative = createInterval(epochDay, lastDay, time, { ...parts, timeZone: [zone] }, reference);
      if (alternative.start === interval.start) continue;
      reason ??= { code: 'time-zone-ambiguous' };
      alternatives.push(formatInterval(alternative));
    }
  }
  return { reason, alternatives };
}
