import { hasNoSpaces, isNotBeforeName, keepValue, returnTrue } from './pattern-parts';
import { createNumericDate, expandYear } from '../../../grammar/numeric-senses';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
import { createCalendarDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const ORDINAL_NOUNS = defineWords(`floor grade annual anniversary birthday time day week month year half quarter round
  edition century place session semester term period street st avenue ave hole inning class graders`);
const COMMON_FRACTIONS = defineWords('1/2 1/3 2/3 1/4 3/4 1/8');
const FRACTION_FOLLOWERS = defineWords('off price cup cups mile miles inch hour hr lb tsp tbsp of day marathon');
const AUXILIARY_FOLLOWERS = defineWords('be have not do');

const isNotFraction: MatchPredicate = (tokens, startIndex, endIndex) => {
  if (!COMMON_FRACTIONS.has(getTokenText(tokens, startIndex))) return true;
  const next = tokens[endIndex];
  const isBetweenWords =
    hasCategory(getToken(tokens, startIndex - 1), 'name') && hasCategory(next, 'name') && !next?.isCapitalized;
  return !isBetweenWords && !FRACTION_FOLLOWERS.has(getTokenText(tokens, endIndex));
};

/** Rejects the verb in "all 3 may come". */
const isMonthNoun: MatchPredicate = (tokens, _startIndex, endIndex) => {
  const month = tokens[endIndex - 1];
  if (month?.text !== 'may' || month.isCapitalized || getTokenText(tokens, endIndex - 2) === 'of') return true;
  if (AUXILIARY_FOLLOWERS.has(getTokenText(tokens, endIndex))) return false;
  return !hasCategory(tokens[endIndex], 'name') || hasCategory(getToken(tokens, endIndex - 2), 'ordinal');
};

/** Rejects a month whose day precedes it, so that a time can follow: "3rd of May 9 till 4". */
const isMonthWithoutDay: MatchPredicate = (tokens, startIndex) => {
  if (getTokenText(tokens, startIndex - 1) === 'of') return !hasCategory(getToken(tokens, startIndex - 2), 'day');
  if (!hasCategory(getToken(tokens, startIndex - 1), 'day') || hasCategory(tokens[startIndex + 1], 'ordinal'))
    return true;
  return (
    !hasCategory(getToken(tokens, startIndex - 2), 'weekday') &&
    (!hasCategory(getToken(tokens, startIndex - 1), 'ordinal') ||
      hasCategory(getToken(tokens, startIndex - 2), 'month'))
  );
};

/** Rejects "the 3rd floor" and "the second interview". */
const isOrdinalPronoun: MatchPredicate = (tokens, _startIndex, endIndex) => {
  if (ORDINAL_NOUNS.has(getTokenText(tokens, endIndex))) return false;
  if (hasCategory(tokens[endIndex - 1], 'weekOrdinals') && hasCategory(tokens[endIndex], 'weekday')) return false;
  return (
    tokens[endIndex - 1]?.kind === 'number' ||
    !hasCategory(tokens[endIndex - 1], 'weekOrdinals') ||
    hasCategory(getToken(tokens, endIndex - 2), 'tensWord') ||
    !hasCategory(tokens[endIndex], 'name')
  );
};

export const createDateRules = (): Rule[] => [
  defineRule({
    id: 'month-day',
    category: 'date',
    pattern: '<month> (the|-|/|.|,)? <day>',
    createValue: (month, day) => createCalendarDate(month, day),
    isApplicable: isMonthWithoutDay,
    examples: ['March 13', 'Sept. 3rd', 'March13th', 'june the twenty first', 'Nov/4', '0ct 1Oth'],
    counterexamples: ['March 32', 'we may go', '3rd of May 9 till 4', 'Sunday 8 June, 12 - 6'],
  }),
  defineRule({
    id: 'day-month',
    category: 'date',
    pattern: 'the? <day> (of|day of|-|/|.|,|th|st|nd|rd|"|t|h|tb|°)? <month>',
    createValue: (day, month) => createCalendarDate(month, day),
    isApplicable: (tokens, startIndex, endIndex) =>
      isMonthNoun(tokens, startIndex, endIndex) &&
      (getTokenText(tokens, endIndex - 2) !== ',' || !hasCategory(tokens[endIndex], 'day')),
    examples: ['13 March', 'the third of may', '4-Nov'],
    counterexamples: ['all 3 may come', 'the first may be late', 'week 2, June 5'],
  }),
  defineRule({
    id: 'month-day-detached-suffix',
    category: 'date',
    pattern: '<month> <day> th|nd|"|t|h|s|tb|°',
    createValue: (month, day) => createCalendarDate(month, day),
    examples: ['April 5 th', 'April 5"'],
  }),
  defineRule({
    id: 'year-month-day',
    category: 'date',
    pattern: '<year> -|/|,? <month> -|/? <day>',
    isApplicable: (tokens, startIndex) =>
      !hasCategory(getToken(tokens, startIndex - 1), 'day') &&
      !hasCategory(getToken(tokens, startIndex - 2), 'day') &&
      !['of', '-', '/'].includes(getTokenText(tokens, startIndex - 1)),
    createValue: (year, month, day) => createCalendarDate(month, day, year),
    examples: ['2027-Mar-04', '2027 March 4'],
    counterexamples: ['class of 2007 March 4'],
  }),
  defineRule({
    id: 'day-month-short-year',
    category: 'date',
    pattern: '<day> -|/? <month> -|/? <digits>',
    createValue: (day, month, year) =>
      year >= 10 && year < 100 ? createCalendarDate(month, day, expandYear(year)) : null,
    isApplicable: (tokens, startIndex, endIndex) =>
      hasNoSpaces(tokens, startIndex, endIndex) ||
      (endIndex === tokens.length &&
        startIndex <= 2 &&
        /^(?:2[5-9]|3\d)$/.test(getTokenText(tokens, endIndex - 1)) &&
        !hasCategory(tokens[0], 'name')),
    examples: ['04-Mar-27', '04MAR27', '4 March 27'],
    counterexamples: ['4 March 12', 'Round 4 March 27'],
  }),
  defineRule({
    id: 'numeric-date',
    category: 'date',
    pattern: '<numericDate>',
    createValue: keepValue,
    isApplicable: isNotFraction,
    examples: ['3/14', '14/3/27', '3 / 14 / 2027', '2027-03-14', '14.03.2027', '3-14-2027'],
    counterexamples: ['1/2 price', 'take 1/2 tablet', '13/13', '555-010-2027'],
  }),
  defineRule({
    id: 'spaced-numeric-date',
    category: 'date',
    pattern: '<digits> /|.|-|•? <digits> /|.|-|•? <year>',
    createValue: createNumericDate,
    examples: ['3 . 14 . 2027', '14 | 03 | 2027', '03 14 2027'],
  }),
  defineRule({
    id: 'day-part-of-date',
    category: 'dayPart',
    pattern: 'the <dayPartName> of',
    createValue: keepValue,
    isApplicable: (tokens, _startIndex, endIndex) =>
      hasCategory(tokens[endIndex], 'month') ||
      hasCategory(tokens[endIndex], 'weekday') ||
      hasCategory(tokens[endIndex + 1], 'ordinal'),
    examples: ['{the morning of} May 3'],
    counterexamples: ['the night of stars'],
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
    pattern: '(on|date :) <digits> - <digits>',
    createValue: (first, second) => createNumericDate(first, second, null),
    examples: ['on 3-14'],
  }),
  defineRule({
    id: 'date-year',
    category: 'date',
    pattern: '<date> (,|of|in|-|/|.|•)? <year>',
    createValue: (date, year) =>
      'year' in date && date.year === null && (date.type === 'holiday' || date.month !== null)
        ? { ...date, year }
        : null,
    examples: ['March 13, 2027', '13 March 2O27', 'may first twenty thirty'],
    counterexamples: ['tomorrow 2027'],
  }),
  defineRule({
    id: 'weekday-date',
    category: 'date',
    pattern: 'this|next? <weekday> (,|-|.|•|:|/|on)? <date>',
    createValue: (weekday, date) => (date.type === 'calendar' && date.weekday === null ? { ...date, weekday } : null),
    examples: ['Saturday, March 13', 'Sat. 3/13', 'this friday the 12th'],
  }),
  defineRule({
    id: 'date-weekday',
    category: 'date',
    pattern: '<date> [ <weekday> ]',
    createValue: (date, weekday) => (date.type === 'calendar' ? { ...date, weekday } : date),
    examples: ['13 March (Sat)'],
  }),
  defineRule({
    id: 'weekday-day',
    category: 'date',
    pattern: '<weekday> ,|the? <day>',
    createValue: (weekday, day) => ({ ...createCalendarDate(null, day), weekday }),
    isApplicable: (tokens, startIndex, endIndex) =>
      hasCategory(tokens[endIndex - 1], 'ordinal')
        ? isOrdinalPronoun(tokens, startIndex, endIndex)
        : (Number(getTokenText(tokens, endIndex - 1)) > 12 || endIndex - startIndex === tokens.length) &&
          getTokenText(tokens, endIndex) !== '-' &&
          isNotBeforeName(tokens, startIndex, endIndex),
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
    counterexamples: ['the 3rd floor', 'the second interview', 'the 50th'],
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
    id: 'day-of-relative-month',
    category: 'date',
    pattern: 'the? <ordinal> day? of (the month)?',
    createValue: (day) => (day <= 31 ? createCalendarDate(null, day) : null),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) === 'month' || getTokenText(tokens, endIndex + 1) === 'month',
    examples: ['the first of the month', '{the 9th day of} next month'],
    counterexamples: ['first day of school'],
  }),
];
