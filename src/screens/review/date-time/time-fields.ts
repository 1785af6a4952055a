import type { LocalTime } from '../../../domain/edits/timing-edits';

/** The contents of the time picker. `hour` and `minute` are text that the user may have typed. */
export interface TimeFields {
  hour: string;
  minute: string;
  /** `null` on a 24-hour clock. */
  meridiem: 'am' | 'pm' | null;
}

const HOURS_PER_HALF_DAY = 12;
const MINUTE_STEP = 5;
const HOUR_PATTERNS = { halfDay: /^(?:0?[1-9]|1[0-2])$/, day: /^(?:[01]?\d|2[0-3])$/ };
const MINUTE_PATTERN = /^[0-5]?\d$/;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function formatHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? padNumber(hour) : String(hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY);
}

/** Lists the values of `field` that one press can select. */
export function listTimeChoices(field: 'hour' | 'minute', uses24HourClock: boolean): string[] {
  if (field === 'minute')
    return Array.from({ length: 60 / MINUTE_STEP }, (_value, index) => padNumber(index * MINUTE_STEP));
  const hourCount = (uses24HourClock ? 2 : 1) * HOURS_PER_HALF_DAY;
  return Array.from({ length: hourCount }, (_value, hour) => formatHour(hour, uses24HourClock));
}

export function createTimeFields(time: LocalTime, uses24HourClock: boolean): TimeFields {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const meridiem = hour < HOURS_PER_HALF_DAY ? 'am' : 'pm';
  return {
    hour: formatHour(hour, uses24HourClock),
    minute: padNumber(minute),
    meridiem: uses24HourClock ? null : meridiem,
  };
}

/** Returns `null` when `hour` or `minute` is not a number in the range of the clock. */
export function parseTimeFields({ hour, minute, meridiem }: TimeFields): LocalTime | null {
  if (!HOUR_PATTERNS[meridiem ? 'halfDay' : 'day'].test(hour) || !MINUTE_PATTERN.test(minute)) return null;
  const halfDayStart = meridiem === 'pm' ? HOURS_PER_HALF_DAY : 0;
  return `${padNumber(meridiem ? halfDayStart + (Number(hour) % HOURS_PER_HALF_DAY) : hour)}:${padNumber(minute)}`;
}
