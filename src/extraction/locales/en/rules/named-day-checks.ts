import { definePhrases } from '../../../grammar/phrase-set';
import { getToken, getTokenText, hasCategory, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

/** Each has a date in `holiday-rules.ts`, so its weekday does not mean the next such day. */
const HOLIDAYS_WITH_WEEKDAY = [
  'mothering|palm|easter|pentecost|whit|trinity|remembrance|advent|bowl sunday',
  'easter|whit|cyber monday',
  'shrove|pancake|fat|giving tuesday',
  '(ash wednesday|maundy thursday|good friday|black friday|easter saturday)',
  'holy thursday|friday|saturday',
];
const NAMES_WITH_WEEKDAY = definePhrases(...HOLIDAYS_WITH_WEEKDAY, 'sunday school');
export const NAMED_WEEKDAYS = definePhrases(
  ...HOLIDAYS_WITH_WEEKDAY,
  'passion|harvest sunday',
  '(meatless monday|taco tuesday|throwback thursday)',
  'holy monday|tuesday|wednesday',
);
const LINKING_VERBS = defineWords("sounds looks is are am be all 's 'm 're");
const PERSON_LEADS = defineWords('with and meet call see');

/** Returns whether the word at `index` starts no holiday: "sounds good Friday", "lunch with Trinity Sunday". */
export function hasOrdinaryMeaning(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (token?.text === 'trinity') return PERSON_LEADS.has(getTokenText(tokens, index - 1));
  const isPredicate = (token?.text === 'good' || token?.text === 'giving') && !token.isCapitalized;
  return isPredicate && LINKING_VERBS.has(getTokenText(tokens, index - 1));
}

export function isWeekdayInName(tokens: readonly Token[], index: number): boolean {
  if (NAMES_WITH_WEEKDAY.startsAt(tokens, index)) return true;
  return NAMES_WITH_WEEKDAY.startsAt(tokens, index - 1) && !hasOrdinaryMeaning(tokens, index - 1);
}

function startsCalendarDate(tokens: readonly Token[], index: number): boolean {
  if (hasCategory(tokens[index], 'month') || hasCategory(tokens[index], 'numericDate')) return true;
  return hasCategory(tokens[index], 'day') && hasCategory(tokens[index + 1], 'month');
}

/** Returns whether the weekday at `index` ends a title that its date follows: "Palm Sunday, 21 March". */
export function endsDatedName(tokens: readonly Token[], index: number): boolean {
  if (!NAMED_WEEKDAYS.startsAt(tokens, index - 1)) return false;
  const previousWord = getTokenText(tokens, index - 2);
  if (previousWord === 'on' || LINKING_VERBS.has(previousWord)) return false;
  return startsCalendarDate(tokens, index + (tokens[index + 1]?.kind === 'symbol' ? 2 : 1));
}
