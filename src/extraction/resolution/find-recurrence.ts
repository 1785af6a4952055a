import type { ResolutionOptions } from './reference';
import type { TimingParts } from './timing-parts';
import { createRecurrence } from '../../domain/recurrence';
import type { Weekday } from '../../domain/time';
import type { RecurrencePattern } from '../grammar/values';

const MIN_ROUTINE_WEEKDAY_COUNT = 3;

/** Completes `recurrence` with days that are stated apart from it: "every month on the 1st and 15th". */
function completeRecurrence(
  recurrence: RecurrencePattern,
  weekdays: Weekday[] | undefined,
  parts: TimingParts,
): RecurrencePattern | null {
  if (parts.dateList) {
    const monthDays = parts.dateList.flatMap((date) =>
      date.type === 'calendar' && date.month === null ? [date.day] : [],
    );
    return recurrence.frequency === 'monthly' && monthDays.length === parts.dateList.length
      ? createRecurrence('monthly', { interval: recurrence.interval, monthDays })
      : null;
  }
  if (
    parts.date?.type === 'ordinal-weekday' &&
    (recurrence.frequency === 'monthly' || recurrence.frequency === 'yearly')
  ) {
    const interval = recurrence.interval * (recurrence.frequency === 'yearly' ? 12 : 1);
    return createRecurrence('monthly', {
      interval,
      weekOrdinals: [parts.date.ordinal],
      weekdays: [parts.date.weekday],
    });
  }
  const takesWeekdays =
    recurrence.frequency === 'weekly' || (recurrence.frequency === 'daily' && parts.weekdays !== undefined);
  return weekdays && takesWeekdays && recurrence.weekdays.length === 0
    ? { ...recurrence, frequency: 'weekly', weekdays }
    : recurrence;
}

/** Weekdays with hours describe a routine when they are many, printed, or bounded by dates. */
function isRoutine(
  { weekdays, date, dateRange, endDate, period, duration }: TimingParts,
  options: ResolutionOptions,
): boolean {
  if (duration?.unit === 'week' || dateRange) return true;
  if (weekdays === undefined) return false;
  if (weekdays.isRange || weekdays.weekdays.length >= MIN_ROUTINE_WEEKDAY_COUNT || options.isPhoto) return true;
  return date !== undefined || endDate !== undefined || period?.unit === 'month';
}

function findUnrestrictedRecurrence(
  parts: TimingParts,
  hasTime: boolean,
  options: ResolutionOptions,
): RecurrencePattern | null {
  const { recurrence, date } = parts;
  const weekdays = parts.weekdays?.weekdays ?? (date?.type === 'weekday' ? [date.weekday] : undefined);
  if (recurrence) return completeRecurrence(recurrence, weekdays, parts);
  if (parts.dateList) return null;
  if (weekdays) {
    const isWeekly =
      options.isWeekly || options.isRecurring || parts.weekdays?.isRecurring || (hasTime && isRoutine(parts, options));
    return isWeekly ? createRecurrence('weekly', { weekdays }) : null;
  }
  if (!options.isRecurring || date?.type !== 'calendar') return null;
  return createRecurrence(date.month === null ? 'monthly' : 'yearly');
}

/** Returns the rule that `parts` states or implies, without its end. */
export function findRecurrence(
  parts: TimingParts,
  hasTime: boolean,
  options: ResolutionOptions,
): RecurrencePattern | null {
  const rule = findUnrestrictedRecurrence(parts, hasTime, options);
  const { excludedWeekdays } = parts;
  if (rule === null || excludedWeekdays === undefined || rule.frequency === 'monthly') return rule;
  const candidates: Weekday[] = rule.frequency === 'daily' ? [1, 2, 3, 4, 5, 6, 7] : rule.weekdays;
  const weekdays = candidates.filter((weekday) => !excludedWeekdays.includes(weekday));
  return weekdays.length > 0 ? { ...rule, frequency: 'weekly', weekdays } : rule;
}
