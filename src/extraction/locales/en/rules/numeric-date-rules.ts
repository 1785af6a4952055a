import { hasNoSpaces, keepValue, returnTrue } from './pattern-parts';
import { createNumericDate, expandYear } from '../../../grammar/numeric-senses';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

const COMMON_FRACTIONS = defineWords('1/2 1/3 2/3 1/4 3/4 1/8');

const FRACTION_FOLLOWERS = defineWords('off price cup cups mile miles inch hour hr lb tsp tbsp of day marathon');

/** A full date that a dash joins to more digits. */
const startsIdentifier: MatchPredicate = (tokens, startIndex, endIndex) =>
  getTokenText(tokens, endIndex) === '-' &&
  getTokenText(tokens, startIndex).includes('-') &&
  hasCategory(tokens[endIndex + 1], 'digits') &&
  hasNoSpaces(tokens, startIndex, endIndex + 2);

const isNotFraction: MatchPredicate = (tokens, startIndex, endIndex) => {
  if (!COMMON_FRACTIONS.has(getTokenText(tokens, startIndex))) return true;
  const next = tokens[endIndex];
  const isBetweenWords =
    hasCategory(getToken(tokens, startIndex - 1), 'name') && hasCategory(next, 'name') && !next?.isCapitalized;
  return !isBetweenWords && !FRACTION_FOLLOWERS.has(getTokenText(tokens, endIndex));
};

/** "24/7" is the 24th of July only on its own, after "on" or a weekday, or before a time. */
const meansAlways: MatchPredicate = (tokens, startIndex, endIndex) =>
  getTokenText(tokens, startIndex) === '24/7' &&
  getTokenText(tokens, startIndex - 1) !== 'on' &&
  !hasCategory(getToken(tokens, startIndex - 1), 'weekday') &&
  !tokens.slice(endIndex, endIndex + 2).some((token) => hasCategory(token, 'clock')) &&
  tokens.length > 1;

const FIRST_OPENING_HOUR = 5;

/** A dotted number is a date when its minutes would not be round, or when a time with AM or PM follows it. */
const isNotDottedTime: MatchPredicate = (tokens, _startIndex, endIndex) => {
  const nextWord = getTokenText(tokens, endIndex);
  if (hasCategory(tokens[endIndex], 'meridiem') || ['-', 'to', 'until'].includes(nextWord)) return false;
  const clockIndex = ['•', 'at', '@', '/'].includes(nextWord) ? endIndex + 1 : endIndex;
  const precedesTime = hasCategory(tokens[clockIndex], 'clock') && hasCategory(tokens[clockIndex + 1], 'meridiem');
  return (
    (precedesTime && !getTokenText(tokens, clockIndex).includes('.')) ||
    !/\.\d[05]$/.test(getTokenText(tokens, endIndex - 1))
  );
};

export const createNumericDateRules = (): Rule[] => [
  defineRule({
    id: 'numeric-date',
    category: 'date',
    pattern: '<numericDate>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex, endIndex) =>
      isNotFraction(tokens, startIndex, endIndex) &&
      !startsIdentifier(tokens, startIndex, endIndex) &&
      !meansAlways(tokens, startIndex, endIndex),
    examples: ['3/14', '14/3/27', '3 / 14 / 2027', '2027-03-14', '14.03.2027', '3-14-2027', 'Party {24/7} at 7pm'],
    counterexamples: ['1/2 price', 'Open 24/7', '1-15-2027-33', 'take 1/2 tablet', '13/13', '555-010-2027'],
  }),
  defineRule({
    id: 'spaced-numeric-date',
    category: 'date',
    pattern: '<digits> /|.|-|•? <digits> /|.|-|•? <year>',
    createValue: createNumericDate,
    examples: ['3 . 14 . 2027', '14 | 03 | 2027', '03 14 2027'],
  }),
  defineRule({
    id: 'spaced-short-numeric-date',
    category: 'date',
    pattern: '<digits> /|.|• <digits> /|.|• <digits>',
    createValue: (first, second, year) =>
      year >= 20 && year < 50 ? createNumericDate(first, second, expandYear(year)) : null,
    examples: ['03 · 14 · 27'],
    counterexamples: ['5 | 10 | 15'],
  }),
  defineRule({
    id: 'spaced-month-day',
    category: 'date',
    pattern: '<digits> / <digits>',
    createValue: (first, second) => createNumericDate(first, second, null),
    isLatent: returnTrue,
    examples: ['3 / 14'],
  }),
  defineRule({
    id: 'dotted-date',
    category: 'date',
    pattern: '(on|date|date :) <dottedDate>',
    createValue: keepValue,
    examples: ['on 14.3'],
    counterexamples: ['version 14.3'],
  }),
  defineRule({
    id: 'dotted-date-with-period',
    category: 'date',
    pattern: '<dottedDate> .',
    createValue: keepValue,
    isApplicable: (tokens, startIndex, endIndex) =>
      hasNoSpaces(tokens, startIndex, endIndex) &&
      !isAttached(tokens, endIndex) &&
      getTokenText(tokens, endIndex).includes(':') &&
      hasCategory(tokens[endIndex], 'clock'),
    examples: ['{14.3.} 15:00'],
    counterexamples: ['It costs 14.3. 15 left'],
  }),
  defineRule({
    id: 'weekday-dotted-date',
    category: 'date',
    pattern: '<weekday> ,|•? <dottedDate>',
    createValue: (weekday, date) => ({ ...date, weekday }),
    isApplicable: isNotDottedTime,
    examples: ['Sat 13.03', '{Fri 03.15} | 9pm'],
    counterexamples: ['Sat 10.30', 'Sat 9.12 am', 'Mon 9.12 - 10.02'],
  }),
  defineRule({
    id: 'weekday-dashed-date',
    category: 'date',
    pattern: '<weekday> ,? <digits> - <digits>',
    createValue: (weekday, month, day) => {
      const date = day > (month < FIRST_OPENING_HOUR ? 12 : 24) ? createNumericDate(month, day, null) : null;
      return date && { ...date, weekday };
    },
    isApplicable: (tokens, _startIndex, endIndex) => !hasCategory(tokens[endIndex], 'meridiem'),
    examples: ['Saturday 3-13'],
    counterexamples: ['Saturday 9-17', 'Saturday 2-4'],
  }),
  defineRule({
    id: 'dashed-date',
    category: 'date',
    pattern: '(on|date :) <digits> -|/ <digits>',
    createValue: (first, second) => createNumericDate(first, second, null),
    examples: ['on 3-14', 'on 3 / 14'],
  }),
];
