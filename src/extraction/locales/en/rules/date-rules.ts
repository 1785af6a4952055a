import { startsTimeRange } from './date-sequence-checks';
import { isItemNumberBeforeMonth } from './item-number-checks';
import { endsDatedName } from './named-day-checks';
import { endsWithOrdinalSuffix, hasNoSpaces, isNotBeforeName, keepValue } from './pattern-parts';
import { expandYear } from '../../../grammar/numeric-senses';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, type Token } from '../../../grammar/token';
import { createCalendarDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const FIELD_SEPARATORS = [',', '•'];
const DATE_CUES = [':', 'on'];
const NEAR_SHORT_YEAR = /^(?:2[5-9]|3\d)$/;
const SERIES_CUES = defineWords('every each other');
const AUXILIARY_FOLLOWERS = defineWords('be have not do');

/** Rejects the verb in "all 3 may come". */
const isMonthNoun: MatchPredicate = (tokens, _startIndex, endIndex) => {
  const month = tokens[endIndex - 1];
  if (month?.text !== 'may' || month.isCapitalized || getTokenText(tokens, endIndex - 2) === 'of') return true;
  if (AUXILIARY_FOLLOWERS.has(getTokenText(tokens, endIndex))) return false;
  return !hasCategory(tokens[endIndex], 'name') || hasCategory(getToken(tokens, endIndex - 2), 'ordinal');
};

/** Returns whether an hour rather than a day follows the month: "1 March, 2", "1 March 10-4", "on 1 March 2-4". */
function precedesHour(tokens: readonly Token[], monthIndex: number): boolean {
  if (FIELD_SEPARATORS.includes(getTokenText(tokens, monthIndex + 1))) return true;
  if (!startsTimeRange(tokens, monthIndex + 2)) return false;
  const isDescending = Number(getTokenText(tokens, monthIndex + 3)) < Number(getTokenText(tokens, monthIndex + 1));
  return isDescending || getTokenText(tokens, monthIndex - 2) === 'on';
}

/** Rejects a month whose day precedes it, so that a time can follow: "3rd of May 9 till 4". */
const isMonthWithoutDay: MatchPredicate = (tokens, startIndex) => {
  if (getTokenText(tokens, startIndex - 1) === 'of') return !hasCategory(getToken(tokens, startIndex - 2), 'day');
  if (!hasCategory(getToken(tokens, startIndex - 1), 'day') || hasCategory(tokens[startIndex + 1], 'ordinal'))
    return true;
  if (precedesHour(tokens, startIndex)) return false;
  return (
    !hasCategory(getToken(tokens, startIndex - 2), 'weekday') &&
    (!hasCategory(getToken(tokens, startIndex - 1), 'ordinal') ||
      hasCategory(getToken(tokens, startIndex - 2), 'month'))
  );
};

/** Accepts a spaced day, month and near two-digit year that no other word or number claims: "Date: 4 Mar 27, 8am". */
const isDateField: MatchPredicate = (tokens, startIndex, endIndex) => {
  const followsCue = DATE_CUES.includes(getTokenText(tokens, startIndex - 1));
  if (!followsCue && (startIndex > 2 || hasCategory(tokens[0], 'name'))) return false;
  const next = getToken(tokens, endIndex);
  return NEAR_SHORT_YEAR.test(getTokenText(tokens, endIndex - 1)) && !hasCategory(next, 'name');
};

export const createDateRules = (): Rule[] => [
  defineRule({
    id: 'month-day',
    category: 'date',
    pattern: '<month> (the|-|/|.|,|•)? <day>',
    createValue: (month, day) => createCalendarDate(month, day),
    isApplicable: isMonthWithoutDay,
    examples: ['March 13', 'Sept. 3rd', 'March13th', 'june the twenty first', 'Nov/4', 'MAR | 13', '0ct 1Oth'],
    counterexamples: [
      'March 32',
      'we may go',
      '3rd of May 9 till 4',
      'Sunday 8 June, 12 - 6',
      'Day 1 March 10-4',
      'on 1 March 2-4',
      '25 April, 10-12',
    ],
  }),
  defineRule({
    id: 'day-month',
    category: 'date',
    pattern: 'the? <day> (of|day of|-|/|.|,|•|th|st|nd|rd|th of|st of|nd of|rd of|"|t|h|tb|°)? <month>',
    createValue: (day, month) => createCalendarDate(month, day),
    isApplicable: (tokens, startIndex, endIndex) =>
      isMonthNoun(tokens, startIndex, endIndex) &&
      !isItemNumberBeforeMonth(tokens, startIndex, endIndex) &&
      (!FIELD_SEPARATORS.includes(getTokenText(tokens, endIndex - 2)) || !hasCategory(tokens[endIndex], 'day')),
    examples: ['the 3 rd of June', '13 March', 'the third of may', '4-Nov', '13 • March'],
    counterexamples: ['all 3 may come', 'the first may be late', 'week 2, June 5', 'Day 1 - March 5'],
  }),
  defineRule({
    id: 'month-day-detached-suffix',
    category: 'date',
    pattern: '<month> <day> th|nd|st|rd|"|t|h|s|tb|°',
    createValue: (month, day) => createCalendarDate(month, day),
    isApplicable: endsWithOrdinalSuffix,
    examples: ['June 21 st', 'April 5 th', 'April 5"'],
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
      hasNoSpaces(tokens, startIndex, endIndex) || isDateField(tokens, startIndex, endIndex),
    examples: ['04-Mar-27', '04MAR27', '4 March 27', 'Date: {4 Mar 27}', 'Fair on {4 Mar 27} at 8am'],
    counterexamples: ['4 March 12', 'Round 4 March 27', '4 March 27 seats'],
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
    id: 'date-historical-year',
    category: 'date',
    pattern: '<date> , <digits>',
    // 1900 and 1930 are also times.
    createValue: (date, year) =>
      date.type === 'calendar' && date.year === null && year > 1600 && year < 2000 && (year % 100) % 15 !== 0
        ? { ...date, year }
        : null,
    isApplicable: isNotBeforeName,
    examples: ['June 2, 1941'],
    counterexamples: ['June 2, 1930', 'June 2, 1941 Oak'],
  }),
  defineRule({
    id: 'weekday-date',
    category: 'date',
    pattern: 'this|next? <weekday> (,|-|.|•|:|/|on)? <date>',
    createValue: (weekday, date) => (date.type === 'calendar' && date.weekday === null ? { ...date, weekday } : null),
    isApplicable: (tokens, startIndex) =>
      !endsDatedName(tokens, startIndex) && !SERIES_CUES.has(getTokenText(tokens, startIndex - 1)),
    examples: ['Saturday, March 13', 'Sat. 3/13', 'this friday the 12th'],
    counterexamples: ['Palm Sunday 21 March', 'every Thursday, March 18 - April 22'],
  }),
  defineRule({
    id: 'weekday-code-date',
    category: 'date',
    pattern: '<weekdayCodes> ,? <numericDate>',
    createValue: (weekdays, date) => (weekdays.length === 1 ? date : null),
    isApplicable: (tokens, startIndex) => startIndex === 0 && tokens[0]?.isCapitalized === true,
    examples: ['W 03/17/2027', 'Th 3/18'],
    counterexamples: ['MW 3/17', 'Vitamin F 3/17'],
  }),
  defineRule({
    id: 'end-of-date',
    category: 'date',
    pattern: 'the? end of <date>',
    createValue: (date) => (date.type === 'calendar' ? null : date),
    examples: ['the end of tomorrow', 'end of Friday'],
    counterexamples: ['end of March 5'],
  }),
  defineRule({
    id: 'date-weekday',
    category: 'date',
    pattern: '<date> [ <weekday> ]',
    createValue: (date, weekday) => (date.type === 'calendar' ? { ...date, weekday } : date),
    examples: ['13 March (Sat)'],
  }),
];
