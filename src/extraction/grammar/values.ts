import type { Recurrence } from '../../domain/recurrence';
import type { Weekday } from '../../domain/time';

/** A date as written. `null` marks a component that the text omits. */
export interface CalendarDate {
  type: 'calendar';
  year: number | null;
  month: number | null;
  /** -1 selects the last day of the month. */
  day: number;
  weekday: Weekday | null;
  /** A numeric date such as 3/4, stored month first, whose `month` and `day` may be transposed. */
  isOrderAmbiguous: boolean;
}

interface Anaphor {
  /** The value counts from the day that the text stated before it, if any: "the next day", "a week later". */
  isAnaphoric?: true;
}

export interface WeekdayDate extends Anaphor {
  type: 'weekday';
  weekday: Weekday;
  modifier: 'this' | 'next' | 'last' | null;
}

export interface OffsetDate extends Anaphor {
  type: 'offset';
  /** `null` is the reference date. */
  base: DateExpression | null;
  offset: Duration;
}

export interface OrdinalWeekdayDate {
  type: 'ordinal-weekday';
  /** -1 selects the last such weekday of the month. */
  ordinal: number;
  weekday: Weekday;
  month: number | null;
  year: number | null;
}

export interface AdjacentWeekdayDate {
  type: 'adjacent-weekday';
  weekday: Weekday;
  direction: 'before' | 'after' | 'nearest';
  base: DateExpression;
}

export interface HolidayDate {
  type: 'holiday';
  getEpochDay: (year: number, region: string) => number;
  year: number | null;
}

export type DateExpression =
  CalendarDate | WeekdayDate | OffsetDate | OrdinalWeekdayDate | AdjacentWeekdayDate | HolidayDate;

export interface DateRange {
  first: DateExpression;
  last: DateExpression;
}

/** A week, weekend, month or year. It narrows a partial date, or stands for an approximate one. */
export interface Period extends Anaphor {
  unit: 'week' | 'weekend' | 'month' | 'year';
  /** Distance in units from the reference date. Unused when `month` or `year` is set. */
  offset: number;
  month: number | null;
  year: number | null;
  /** "Starting in May": a series continues past the period. */
  isStart?: boolean;
  /** The length of a period of several months. */
  monthCount?: number;
}

export interface WeekdaySet {
  weekdays: Weekday[];
  /** Written as "Mon-Fri" rather than as a list. */
  isRange: boolean;
  /** The form implies repetition: "Mondays", "MWF". */
  isRecurring: boolean;
}

export interface RecurrencePattern extends Recurrence {
  /** Another rule that the text can mean: "every second Friday" is monthly or fortnightly. */
  alternative?: Recurrence;
}

export type Meridiem = 'am' | 'pm';

export interface ClockTime {
  /** As written, from 0 to 24. */
  hour: number;
  minute: number;
  meridiem: Meridiem | null;
  hasLeadingZero: boolean;
  /** The form could also be an ordinary number: "7", "7.30", "nine thirty". */
  isBare: boolean;
}

export interface TimeRange {
  start: ClockTime;
  /** `null` for an open end, as in "10pm till late". */
  end: ClockTime | null;
}

export type DayPart = 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

export interface Duration {
  amount: number;
  unit: 'minute' | 'day' | 'night' | 'week' | 'month' | 'year';
  /** "The next two hours". */
  startsNow?: boolean;
}

export interface Address {
  hasStreet: boolean;
  hasPostcode: boolean;
}

export function createCalendarDate(month: number | null, day: number, year: number | null = null): CalendarDate {
  return { type: 'calendar', year, month, day, weekday: null, isOrderAmbiguous: false };
}

export function createWeekdayDate(weekday: Weekday, modifier: WeekdayDate['modifier'] = null): WeekdayDate {
  return { type: 'weekday', weekday, modifier };
}

export function createDayOffset(dayCount: number, base: DateExpression | null = null): OffsetDate {
  return { type: 'offset', base, offset: { amount: dayCount, unit: 'day' } };
}

export function createAnaphoricDate(offset: Duration): OffsetDate {
  return { type: 'offset', base: null, offset, isAnaphoric: true };
}

export function createClockTime(hour: number, minute: number, meridiem: Meridiem | null = null): ClockTime {
  return { hour, minute, meridiem, hasLeadingZero: false, isBare: false };
}

export function createBareClockTime(hour: number, minute: number): ClockTime {
  return { hour, minute, meridiem: null, hasLeadingZero: false, isBare: true };
}
