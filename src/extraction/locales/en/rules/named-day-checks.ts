import { definePhrases } from '../../../grammar/phrase-set';
import { getTokenText, hasCategory, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

/** Each has a date in `holiday-rules.ts`, so its weekday does not mean the next such day. */
const HOLIDAYS_WITH_WEEKDAY = [
  'mothering|palm|easter|pentecost|remembrance|advent sunday',
  'easter|cyber monday',
  'shrove|pancake tuesday',
  '(ash wednesday|maundy thursday|holy thursday|good friday|black friday|holy saturday)',
];
const NAMES_WITH_WEEKDAY = definePhrases(...HOLIDAYS_WITH_WEEKDAY, 'sunday school');
export const NAMED_WEEKDAYS = definePhrases(
  ...HOLIDAYS_WITH_WEEKDAY,
  'passion|whit|trinity|harvest sunday',
  '(meatless monday|throwback thursday|easter saturday)',
  'fat|taco|giving tuesday',
  'holy monday|tuesday|wednesday|friday',
);
/** "On Good Friday" is a date, and "sounds good Friday" names nothing. */
const NON_TITLE_LEADS = defineWords("on sounds looks is are am be all 's 'm 're");

export function isWeekdayInName(tokens: readonly Token[], index: number): boolean {
  return NAMES_WITH_WEEKDAY.startsAt(tokens, index) || NAMES_WITH_WEEKDAY.startsAt(tokens, index - 1);
}

function startsCalendarDate(tokens: readonly Token[], index: number): boolean {
  if (hasCategory(tokens[index], 'month') || hasCategory(tokens[index], 'numericDate')) return true;
  return hasCategory(tokens[index], 'day') && hasCategory(tokens[index + 1], 'month');
}

/** Returns whether the weekday at `index` ends a title that its date follows: "Palm Sunday, 21 March". */
export function endsDatedName(tokens: readonly Token[], index: number): boolean {
  if (!NAMED_WEEKDAYS.startsAt(tokens, index - 1) || NON_TITLE_LEADS.has(getTokenText(tokens, index - 2))) return false;
  return startsCalendarDate(tokens, index + (tokens[index + 1]?.kind === 'symbol' ? 2 : 1));
}
