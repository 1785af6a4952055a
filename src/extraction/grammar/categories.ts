import type {
  Address,
  CalendarDate,
  ClockTime,
  DateExpression,
  DateRange,
  DayPart,
  Duration,
  HolidayDate,
  Meridiem,
  Period,
  RecurrencePattern,
  TimeRange,
  WeekdaySet,
} from './values';
import type { Recurrence } from '../../domain/recurrence';
import type { Weekday } from '../../domain/time';

/** The value type of each kind of span. */
export interface SpanValues {
  /** One day, a lone weekday included. */
  date: DateExpression;
  dateRange: DateRange;
  dateList: DateExpression[];
  /** "until June 5". */
  endDate: DateExpression;
  period: Period;
  weekdays: WeekdaySet;
  recurrence: RecurrencePattern;
  /** "except Sundays". */
  excludedWeekdays: Weekday[];
  /** "6 times". */
  occurrenceCount: number;
  time: ClockTime;
  timeRange: TimeRange;
  /** "until 5". */
  endTime: ClockTime;
  /** "doors 7": the start only when no other time is stated. */
  doorsTime: ClockTime;
  /** Minutes after the reference time. */
  relativeTime: number;
  dayPart: DayPart;
  duration: Duration;
  /** The IANA zones that the name can denote, most common first. */
  timeZone: string[];
  address: Address;
  /** "Room 12", "Suite 3B", "2nd floor". */
  room: true;
  contact: 'phone' | 'email';
  link: true;
  price: true;
  /** A number that resembles a date or time and is neither: "ages 5-12", "1 on 1", "24/7". */
  quantity: true;
  /** "30 minutes before", in minutes. It is a reminder in a sentence that asks for one. */
  leadTime: number;
  /** Quoted text in a sentence, which is read as part of the title. */
  quotation: true;
}

/** The value type of each category that only occurs inside a span. */
interface ConstituentValues {
  /** A word that can be part of a proper name: neither a function word nor a date or time word. */
  name: true;
  /** A word whose trailing period belongs to its token. */
  abbreviation: true;
  letter: true;
  number: number;
  /** An integer written in digits. */
  digits: number;
  /** An integer of five or six digits. */
  postcodeDigits: true;
  decimal: number;
  tensWord: number;
  digitWord: number;
  compoundNumber: number;
  ordinal: number;
  compoundOrdinal: number;
  day: number;
  month: number;
  year: number;
  numericDate: CalendarDate;
  /** "5.12", which is a date only after a cue word. */
  dottedDate: CalendarDate;
  /** "12-13-14". */
  dayRun: number[];
  relativeDay: number;
  holiday: HolidayDate;
  weekday: Weekday;
  pluralWeekday: Weekday;
  /** "M", "Tu", "MWF". */
  weekdayCodes: Weekday[];
  weekOrdinals: number[];
  hour: number;
  minute: number;
  clock: ClockTime;
  clockRange: TimeRange;
  meridiem: Meridiem;
  meridiemLetter: Meridiem;
  dayPartName: DayPart;
  unit: Duration;
  length: Duration;
  frequency: Recurrence;
  zoneName: string[];
  streetSuffix: true;
  /** A state, province or territory. */
  region: true;
  phoneNumber: true;
  emailAddress: true;
  url: true;
}

export type CategoryValues = SpanValues & ConstituentValues;

/** A symbol of the grammar. The lexicon assigns categories to tokens, and rules assign them to token sequences. */
export type Category = keyof CategoryValues;

export type SpanKind = keyof SpanValues;

/** `day` and `time` spans determine an event's timing; `place` spans its location; `detail` spans its notes. */
export type SpanGroup = 'day' | 'time' | 'place' | 'detail' | 'text';

export const SPAN_GROUPS: Record<SpanKind, SpanGroup> = {
  date: 'day',
  dateRange: 'day',
  dateList: 'day',
  endDate: 'day',
  period: 'day',
  weekdays: 'day',
  recurrence: 'day',
  excludedWeekdays: 'day',
  occurrenceCount: 'day',
  time: 'time',
  timeRange: 'time',
  endTime: 'time',
  doorsTime: 'time',
  relativeTime: 'time',
  dayPart: 'time',
  duration: 'time',
  timeZone: 'time',
  address: 'place',
  room: 'place',
  contact: 'detail',
  link: 'detail',
  price: 'detail',
  quantity: 'text',
  leadTime: 'text',
  quotation: 'text',
};

export const NAME_CATEGORY_ID = 0;
export const NAME_CATEGORY_BIT = 1;

const categoryIds = new Map<string, number>([['name', NAME_CATEGORY_ID]]);

/** Returns a small integer for `category`, so that the matcher indexes an array instead of hashing a string. */
export function getCategoryId(category: string): number {
  const categoryId = categoryIds.get(category) ?? categoryIds.size;
  if (categoryId === categoryIds.size) categoryIds.set(category, categoryId);
  return categoryId;
}

/**
 * Several categories share a bit, so a set of bits can rule a category out but cannot confirm it.
 * `name`, the most frequent category, has its own.
 */
export function getCategoryBit(categoryId: number): number {
  return categoryId === NAME_CATEGORY_ID ? NAME_CATEGORY_BIT : 2 << (categoryId % 29);
}
