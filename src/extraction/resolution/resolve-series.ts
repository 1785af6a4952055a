import { formatEpochDay, getDateParts, getMonthLength, getWeekday, MINUTES_PER_DAY } from './calendar-math';
import type { Reference } from './reference';
import { createResolvedDay } from './resolve-calendar-date';
import { addDuration } from './resolve-date';
import { createDayRange, type DayRange, resolveDayRanges, resolveLastDay, resolvePeriod } from './resolve-day-ranges';
import type { TimingParts } from './timing-parts';
import type { Reason } from '../../domain/field-evidence';
import { createRecurrence, type Recurrence } from '../../domain/recurrence';

export interface Series {
  /** The first occurrence. */
  days: DayRange;
  recurrence: Recurrence | null;
  recurrenceReason: Reason | null;
}

/** The longest gap between occurrences of a supported rule, that of a fifth weekday, is shorter. */
const MAX_OCCURRENCE_GAP_DAYS = 124;

/** Returns the rule that `parts` states or implies, without its end. */
export function findRecurrence(parts: TimingParts, hasTime: boolean, { options }: Reference): Recurrence | null {
  const { recurrence, weekdays, date, dateRange, dateList, period, duration } = parts;
  const statedWeekdays = weekdays?.weekdays ?? (date?.type === 'weekday' ? [date.weekday] : []);
  if (dateList && recurrence?.frequency !== 'monthly') return null;
  if (recurrence) {
    if (dateList) {
      const monthDays = dateList.flatMap((listed) =>
        listed.type === 'calendar' && listed.month === null ? [listed.day] : [],
      );
      return monthDays.length === dateList.length ? { ...recurrence, monthDays } : null;
    }
    const takesWeekdays =
      recurrence.frequency === 'weekly' || (recurrence.frequency === 'daily' && weekdays !== undefined);
    return takesWeekdays && recurrence.weekdays.length === 0
      ? { ...recurrence, frequency: 'weekly', weekdays: statedWeekdays }
      : recurrence;
  }
  if (statedWeekdays.length === 0) return null;
  const isWeekly =
    options.isWeekly === true ||
    weekdays?.isRecurring === true ||
    (hasTime && (duration?.unit === 'week' || dateRange !== undefined)) ||
    (hasTime &&
      weekdays !== undefined &&
      (weekdays.isRange || parts.endDate !== undefined || period?.unit === 'month' || date !== undefined));
  return isWeekly ? createRecurrence('weekly', { weekdays: statedWeekdays }) : null;
}

function isOccurrence({ weekdays, weekOrdinals, monthDays }: Recurrence, epochDay: number): boolean {
  if (weekdays.length > 0 && !weekdays.includes(getWeekday(epochDay))) return false;
  if (weekOrdinals.length + monthDays.length === 0) return true;
  const { year, month, day } = getDateParts(epochDay);
  const remainingDayCount = getMonthLength(year, month) - day;
  if (monthDays.length > 0) return monthDays.includes(day) || (remainingDayCount === 0 && monthDays.includes(-1));
  return weekOrdinals.includes(Math.ceil(day / 7)) || (remainingDayCount < 7 && weekOrdinals.includes(-1));
}

function findFirstOccurrence(recurrence: Recurrence, earliestDay: number): number {
  let epochDay = earliestDay;
  while (epochDay < earliestDay + MAX_OCCURRENCE_GAP_DAYS && !isOccurrence(recurrence, epochDay)) epochDay++;
  return epochDay;
}

/** Like a lone weekday, a weekly rule with one weekday starts after today. Other rules start today if still ahead. */
function getDefaultFirstDay(
  { frequency, weekdays }: Recurrence,
  startMinute: number | null,
  { now, today }: Reference,
): number {
  if (startMinute === null) return frequency === 'weekly' && weekdays.length === 1 ? today + 1 : today;
  return today * MINUTES_PER_DAY + startMinute > now && !(frequency === 'weekly' && weekdays.length === 1)
    ? today
    : today + 1;
}

/** Returns the first occurrence of `rule`, and `rule` with the end that `parts` states. */
export function resolveSeries(
  rule: Recurrence,
  parts: TimingParts,
  startMinute: number | null,
  reference: Reference,
): Series {
  const { date, dateRange, endDate, period, duration, occurrenceCount } = parts;
  const [statedDays] = date || dateRange ? resolveDayRanges({ ...parts, endDate: undefined }, true, reference) : [];
  const bounds = period && resolvePeriod(period, reference);
  const earliestDay =
    statedDays?.epochDay ?? Math.max(getDefaultFirstDay(rule, startMinute, reference), bounds?.firstDay ?? 0);
  const firstDay = findFirstOccurrence(rule, earliestDay);

  let lastDay = statedDays?.lastDay ?? null;
  if (endDate) lastDay = resolveLastDay(endDate, firstDay, reference).epochDay;
  else if (duration && duration.unit !== 'minute' && addDuration(firstDay, duration) > firstDay + 1)
    lastDay = addDuration(firstDay, duration) - 1;
  else if (bounds && !statedDays && !period.isStart) lastDay = bounds.lastDay;

  const count = occurrenceCount ?? rule.count;
  const isAnchored =
    statedDays !== undefined || rule.frequency === 'daily' || rule.weekdays.length + rule.monthDays.length > 0;
  const isImplied =
    parts.recurrence === undefined && parts.weekdays?.isRecurring !== true && reference.options.isWeekly !== true;
  const reason = isAnchored ? (statedDays?.reason ?? null) : ({ code: 'date-missing' } as const);
  const alternatives =
    statedDays?.alternatives ??
    (firstDay === reference.today + 7 && rule.frequency === 'weekly' ? [reference.today] : []);
  return {
    days: createDayRange(
      createResolvedDay(
        firstDay,
        reason,
        alternatives.filter((epochDay) => isOccurrence(rule, epochDay)),
      ),
      firstDay,
    ),
    recurrence: {
      ...rule,
      count,
      until: count === null && lastDay !== null ? formatEpochDay(Math.max(firstDay, lastDay)) : null,
    },
    recurrenceReason: isImplied && lastDay === null ? { code: 'recurrence-ambiguous' } : null,
  };
}
