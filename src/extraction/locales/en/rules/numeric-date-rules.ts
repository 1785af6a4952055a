import { hasNoSpaces, keepValue, returnTrue } from './pattern-parts';
import { createNumericDate, expandYear } from '../../../grammar/numeric-senses';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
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

export const createNumericDateRules = (): Rule[] => [
  defineRule({
    id: 'numeric-date',
    category: 'date',
    pattern: '<numericDate>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex, endIndex) =>
      isNotFraction(tokens, startIndex, endIndex) && !startsIdentifier(tokens, startIndex, endIndex),
    examples: ['3/14', '14/3/27', '3 / 14 / 2027', '2027-03-14', '14.03.2027', '3-14-2027'],
    counterexamples: ['1/2 price', '1-15-2027-33', 'take 1/2 tablet', '13/13', '555-010-2027'],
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
    id: 'dashed-date',
    category: 'date',
    pattern: '(on|date :) <digits> -|/ <digits>',
    createValue: (first, second) => createNumericDate(first, second, null),
    examples: ['on 3-14', 'on 3 / 14'],
  }),
];
