import { createSense, type Sense } from './token';
import { isDigitAt } from './token-bounds';
import { type CalendarDate, createCalendarDate } from './values';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const PHONE_NUMBER = /^\d{3}[-.]\d{3}[-.]\d{4}$|^\d{10,12}$/;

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
  return [createSense('clock', { hour, minute, meridiem: null, hasLeadingZero: text.startsWith('0'), isBare })];
}

function getDateSenses(category: 'numericDate' | 'dottedDate', value: CalendarDate | null): Sense[] {
  return value ? [createSense(category, value)] : [];
}

/** Three or four digits can be a time without its colon: "730", "1900". */
function getIntegerSenses(text: string, value: number): Sense[] {
  const senses = [createSense('number', value), createSense('digits', value)];
  if (isYear(value)) senses.push(createSense('year', value));
  if (value >= 10_000 && value < 1_000_000) senses.push(createSense('postcodeDigits', true));
  return text.length > 4 || value % 5 !== 0
    ? senses
    : senses.concat(getClockSenses(text, Math.floor(value / 100), value % 100, true));
}

function createFullDate(first: number, second: number, third: number): CalendarDate | null {
  if (!isYear(first)) return createNumericDate(first, second, expandYear(third));
  return second >= 1 && second <= 12 && third >= 1 && third <= 31 ? createCalendarDate(second, third, first) : null;
}

function getTripleSenses(first: number, second: number, third: number): Sense[] {
  const senses = getDateSenses('numericDate', createFullDate(first, second, third));
  if (first >= 1 && second === first + 1 && third === second + 1 && third <= 31)
    senses.push(createSense('dayRun', [first, second, third]));
  return senses;
}

/** Returns the integer at offset `start` of `text`, after any spaces. */
function parseDigits(text: string, start: number): number {
  let value = 0;
  for (let offset = start; offset < text.length; offset++) {
    const digit = text.charCodeAt(offset) - 0x30;
    if (digit >= 0 && digit <= 9) value = value * 10 + digit;
    else if (text[offset] !== ' ') break;
  }
  return value;
}

function findSeparator(text: string): number {
  for (let index = 1; index < text.length; index++) {
    const character = text[index];
    if (character === ':' || character === '/' || character === '.' || character === '-') return index;
  }
  return -1;
}

/** Returns the senses of a token that starts with a digit and is not in the lexicon. */
export function getNumericSenses(text: string): Sense[] {
  if (text.length >= 10 && PHONE_NUMBER.test(text)) return [createSense('phoneNumber', true)];
  const first = parseDigits(text, 0);
  const separatorIndex = findSeparator(text);
  if (separatorIndex < 0)
    return isDigitAt(text, text.length - 1) ? getIntegerSenses(text, first) : [createSense('ordinal', first)];
  const separator = text.charAt(separatorIndex);
  const second = parseDigits(text, separatorIndex + 1);
  if (separator === ':') return getClockSenses(text, first, second, false);
  const thirdIndex = text.indexOf(separator, separatorIndex + 1) + 1;
  if (thirdIndex > 0) return getTripleSenses(first, second, parseDigits(text, thirdIndex));
  if (separator === '/') return getDateSenses('numericDate', createNumericDate(first, second, null));
  const senses = [
    createSense('decimal', Number(text)),
    ...getDateSenses('dottedDate', createNumericDate(first, second, null)),
  ];
  return text.length - separatorIndex === 3 ? senses.concat(getClockSenses(text, first, second, true)) : senses;
}
