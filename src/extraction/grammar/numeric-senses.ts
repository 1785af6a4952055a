import type { Sense } from './token';
import { type CalendarDate, createCalendarDate } from './values';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const PHONE_NUMBER = /^\d{3}[-.]\d{3}[-.]\d{4}$|^\d{10,12}$/;
const SEPARATOR = /[-:./]/;

export function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year >= MIN_YEAR % 100 ? 1900 : 2000);
}

function isYear(value: number): boolean {
  return value >= MIN_YEAR && value <= MAX_YEAR;
}

/** Returns the date whose day and month are `first` and `second` in either order. */
export function createNumericDate(first: number, second: number, year: number | null): CalendarDate | null {
  const smaller = Math.min(first, second);
  const larger = Math.max(first, second);
  if (smaller < 1 || smaller > 12 || larger > 31 || (year !== null && !isYear(year))) return null;
  if (larger > 12 || first === second) return createCalendarDate(smaller, larger, year);
  return { ...createCalendarDate(first, second, year), isOrderAmbiguous: true };
}

function getClockSenses(text: string, hour: number, minute: number, isBare: boolean): Sense[] {
  if (hour > 24 || minute > 59) return [];
  return [{ category: 'clock', value: { hour, minute, meridiem: null, hasLeadingZero: text.startsWith('0'), isBare } }];
}

function getDateSenses(category: 'numericDate' | 'dottedDate', value: CalendarDate | null): Sense[] {
  return value ? [{ category, value }] : [];
}

/** Three or four digits can be a time without its colon: "730", "1900". */
function getIntegerSenses(text: string): Sense[] {
  const value = Number(text);
  const senses: Sense[] = [
    { category: 'number', value },
    { category: 'digits', value },
  ];
  if (isYear(value)) senses.push({ category: 'year', value });
  if (text.length > 4 || value % 5 !== 0) return senses;
  return senses.concat(getClockSenses(text, Math.floor(value / 100), value % 100, true));
}

function createFullDate(first: number, second: number, third: number): CalendarDate | null {
  if (!isYear(first)) return createNumericDate(first, second, expandYear(third));
  return second >= 1 && second <= 12 && third >= 1 && third <= 31 ? createCalendarDate(second, third, first) : null;
}

/** Returns the senses of a token that starts with a digit and is not in the lexicon. */
export function getNumericSenses(text: string): Sense[] {
  if (text.length >= 10 && PHONE_NUMBER.test(text)) return [{ category: 'phoneNumber', value: true }];
  const separator = SEPARATOR.exec(text)?.[0];
  if (separator === undefined) {
    return Number.isNaN(Number(text)) ? [{ category: 'ordinal', value: parseInt(text, 10) }] : getIntegerSenses(text);
  }
  const parts = text.split(separator);
  const first = Number(parts[0]);
  const second = Number(parts[1]);
  if (separator === ':') return getClockSenses(text, first, second, false);
  if (parts.length === 3) return getDateSenses('numericDate', createFullDate(first, second, Number(parts[2])));
  if (separator === '/') return getDateSenses('numericDate', createNumericDate(first, second, null));
  return [
    { category: 'decimal', value: Number(text) },
    ...getDateSenses('dottedDate', createNumericDate(first, second, null)),
    ...(parts[1]?.length === 2 ? getClockSenses(text, first, second, true) : []),
  ];
}
