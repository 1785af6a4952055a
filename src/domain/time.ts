export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Calendar date without a time zone: `2027-01-08`. */
export type LocalDate = string;

/** Time of day on a 24-hour clock: `15:00`. */
export type LocalTime = string;

/** Wall-clock time without a time zone: `2027-01-08T15:00`. */
export type LocalDateTime = string;

/** UTC timestamp in the format of `Date.toISOString`, so string order is chronological order. */
export type Instant = string;

/** ISO weekday number: 1 is Monday, 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/**
 * Bounds of an event. With `allDay`, `start` and `end` are `LocalDate` values and `end` is inclusive.
 * Otherwise they are `Instant` values.
 */
export interface EventTiming {
  allDay: boolean;
  start: string;
  end: string;
}

/** `EventTiming` whose timed bounds are `LocalDateTime` values. */
export type LocalTiming = EventTiming;
