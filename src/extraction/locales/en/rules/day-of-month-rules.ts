import { endsDatedName } from './named-day-checks';
import { isNotBeforeName, returnTrue } from './pattern-parts';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
import { createCalendarDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const ORDINAL_NOUNS = defineWords(`floor grade annual anniversary birthday time day week month year half quarter round
  edition century place session semester term period street st avenue ave hole inning class graders`);
const ORDINAL_FOLLOWERS = definePhrases('to last', 'two|three|four|few|2|3|4 days|weeks|months');

/** Rejects "the 3rd floor" and "the second interview". */
const isOrdinalPronoun: MatchPredicate = (tokens, _startIndex, endIndex) => {
  if (ORDINAL_NOUNS.has(getTokenText(tokens, endIndex)) || ORDINAL_FOLLOWERS.startsAt(tokens, endIndex)) return false;
  if (hasCategory(tokens[endIndex - 1], 'weekOrdinals') && hasCategory(tokens[endIndex], 'weekday')) return false;
  return (
    tokens[endIndex - 1]?.kind === 'number' ||
    !hasCategory(tokens[endIndex - 1], 'weekOrdinals') ||
    hasCategory(getToken(tokens, endIndex - 2), 'tensWord') ||
    !hasCategory(tokens[endIndex], 'name')
  );
};

export const createDayOfMonthRules = (): Rule[] => [
  defineRule({
    id: 'weekday-day',
    category: 'date',
    pattern: '<weekday> ,|the? <day>',
    createValue: (weekday, day) => ({ ...createCalendarDate(null, day), weekday }),
    isApplicable: (tokens, startIndex, endIndex) =>
      !endsDatedName(tokens, startIndex) &&
      (hasCategory(tokens[endIndex - 1], 'ordinal')
        ? isOrdinalPronoun(tokens, startIndex, endIndex)
        : (Number(getTokenText(tokens, endIndex - 1)) > 12 || endIndex - startIndex === tokens.length) &&
          getTokenText(tokens, endIndex) !== '-' &&
          isNotBeforeName(tokens, startIndex, endIndex)),
    examples: ['Tue 9th', 'Tuesday 23'],
    counterexamples: ['Gym Tuesday 9', 'Friday 5th grade', 'Friday 20 people'],
  }),
  defineRule({
    id: 'day-of-month',
    category: 'date',
    pattern: 'the|on <ordinal>',
    createValue: (day) => (day <= 31 ? createCalendarDate(null, day) : null),
    isApplicable: isOrdinalPronoun,
    examples: ['the 12th', 'the twenty third', 'on 5th'],
    counterexamples: [
      'the 3rd floor',
      'the second interview',
      'the 50th',
      'the first two weeks',
      'the second to last day',
    ],
  }),
  defineRule({
    id: 'cardinal-day-of-month',
    category: 'date',
    pattern: 'on the <number>',
    createValue: (day) => (day >= 1 && day <= 31 ? createCalendarDate(null, day) : null),
    isApplicable: (tokens, startIndex, endIndex) =>
      isNotBeforeName(tokens, startIndex, endIndex) && !hasCategory(tokens[endIndex - 1], 'tensWord'),
    examples: ['on the 12'],
    counterexamples: ['on the 12 bus', 'on the twenty-third'],
  }),
  defineRule({
    id: 'bare-ordinal',
    category: 'date',
    pattern: '<ordinal>',
    createValue: (day) => (day <= 31 ? createCalendarDate(null, day) : null),
    isApplicable: isOrdinalPronoun,
    isLatent: returnTrue,
    examples: ['12th'],
    counterexamples: ['12th annual fair'],
  }),
  defineRule({
    id: 'ordinal-weekday-of-month',
    category: 'date',
    pattern: 'the? <weekOrdinals> <weekday> of|in <month>',
    createValue: ([ordinal = 1], weekday, month) => ({ type: 'ordinal-weekday', ordinal, weekday, month, year: null }),
    examples: ['the second Tuesday in March', 'last Friday of June'],
  }),
  defineRule({
    id: 'ordinal-weekday',
    category: 'date',
    pattern: 'the? <weekOrdinals> <weekday> of|in?',
    createValue: ([ordinal = 1], weekday) => ({ type: 'ordinal-weekday', ordinal, weekday, month: null, year: null }),
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, endIndex + 1) === 'month' ||
      (getTokenText(tokens, startIndex) === 'the' &&
        hasCategory(tokens[endIndex - 1], 'weekday') &&
        isNotBeforeName(tokens, startIndex, endIndex)),
    examples: ['{the first Monday of} next month', 'the third Tuesday'],
    counterexamples: ['First Friday art walk'],
  }),
  defineRule({
    id: 'end-of-named-month',
    category: 'date',
    pattern: 'the? (end|last day) of <month>',
    createValue: (month) => createCalendarDate(month, -1),
    examples: ['the end of March', 'last day of February'],
  }),
  defineRule({
    id: 'end-of-month',
    category: 'date',
    pattern: 'the? (end|last day) of (the month|month)?',
    createValue: () => createCalendarDate(null, -1),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) === 'month' || getTokenText(tokens, endIndex + 1) === 'month',
    examples: ['the end of the month', '{the last day of} next month'],
    counterexamples: ['last day of school'],
  }),
  defineRule({
    id: 'end-of-year',
    category: 'date',
    pattern: '(at the|by the|by|before the) end of (the year|this year|year)',
    createValue: () => createCalendarDate(12, 31),
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, startIndex) === 'by' || isNotBeforeName(tokens, startIndex, endIndex),
    examples: ['by the end of the year'],
    counterexamples: ['at the end of year party'],
  }),
  defineRule({
    id: 'day-of-relative-month',
    category: 'date',
    pattern: 'the? <day> day? of (the month)?',
    createValue: (day) => createCalendarDate(null, day),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) === 'month' || getTokenText(tokens, endIndex + 1) === 'month',
    examples: ['the first of the month', '{the 9th day of} next month'],
    counterexamples: ['first day of school'],
  }),
];
