import type { EventTiming, LocalDate, Weekday } from './time';

export type RecurrenceFrequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

/** The supported subset of RFC 5545 recurrence rules. An empty list takes its value from the event's start. */
export interface Recurrence {
  frequency: RecurrenceFrequency;
  interval: number;
  /** Days of a weekly rule, or the weekday of a monthly rule that has `weekOrdinals`. */
  weekdays: Weekday[];
  /** Monthly rules: `[1, 3]` selects the first and third of `weekdays`; -1 selects the last. */
  weekOrdinals: number[];
  /** Monthly rules: days of the month; -1 selects the last. */
  monthDays: number[];
  /** Inclusive last date. At most one of `until` and `count` is set. */
  until: LocalDate | null;
  count: number | null;
}

/** Everything that determines the occurrences of an event. The timing is that of the first occurrence. */
export interface EventSchedule extends EventTiming {
  timeZone: string;
  recurrence: Recurrence | null;
}

/** In `weekOrdinals` and `monthDays`, selects the last weekday or day of the month. */
export const LAST_ORDINAL = -1;

const WEEKDAY_CODES: Record<Weekday, string> = { 1: 'MO', 2: 'TU', 3: 'WE', 4: 'TH', 5: 'FR', 6: 'SA', 7: 'SU' };

export function createRecurrence(frequency: RecurrenceFrequency, overrides: Partial<Recurrence> = {}): Recurrence {
  return {
    frequency,
    interval: 1,
    weekdays: [],
    weekOrdinals: [],
    monthDays: [],
    until: null,
    count: null,
    ...overrides,
  };
}

/** Returns the RRULE body of `recurrence`, with `UNTIL` as a local date. */
export function formatRecurrenceRule(recurrence: Recurrence): string {
  const { frequency, interval, weekdays, weekOrdinals, monthDays, until, count } = recurrence;
  const prefixes = weekOrdinals.length > 0 ? weekOrdinals.map(String) : [''];
  const dayCodes = prefixes.flatMap((prefix) => weekdays.map((weekday) => prefix + WEEKDAY_CODES[weekday]));
  const parts = [`FREQ=${frequency.toUpperCase()}`];
  if (interval > 1) parts.push(`INTERVAL=${interval}`);
  if (dayCodes.length > 0) parts.push(`BYDAY=${dayCodes.join(',')}`);
  if (monthDays.length > 0) parts.push(`BYMONTHDAY=${monthDays.join(',')}`);
  if (until !== null) parts.push(`UNTIL=${until.replace(/-/g, '')}`);
  if (count !== null) parts.push(`COUNT=${count}`);
  return parts.join(';');
}
