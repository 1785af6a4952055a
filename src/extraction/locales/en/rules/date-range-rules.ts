import { continuesWithDay, hasMonth, startsTimeRange } from './date-sequence-checks';
import { isItemNumberBeforeDate } from './item-number-checks';
import { isNotBeforeName, keepValue, RANGE_SEPARATOR } from './pattern-parts';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import {
  createCalendarDate,
  createDayOffset,
  type DateExpression,
  type DateRange,
  type Period,
} from '../../../grammar/values';

const RELATIVE_MONTHS = definePhrases('of|in? this|next month');

const PHRASAL_NOUNS = definePhrases('walk|read|drive through');
const MAX_RANGE_TOKEN_COUNT = 12;

function startsDay(token: Token): boolean {
  return (
    token.text === 'every' ||
    (['month', 'weekday', 'pluralWeekday', 'relativeDay', 'numericDate', 'frequency'] as const).some((category) =>
      hasCategory(token, category),
    )
  );
}

/** Two plain weekdays are a `weekdays` span, and "Friday - March 5" is one date. */
function createRange(first: DateExpression, last: DateExpression): DateRange | null {
  if (first.type !== 'weekday' || first.modifier !== null) return { first, last };
  return last.type === 'weekday' && last.modifier === null ? null : { first, last };
}

function createRangeToDay(first: DateExpression, day: number, year?: number): DateRange | null {
  return first.type === 'calendar' && first.year === null ? { first, last: createCalendarDate(null, day, year) } : null;
}

function createRangeFromDay(day: number, last: DateExpression): DateRange | null {
  return hasMonth(last) ? { first: createCalendarDate(null, day), last } : null;
}

function createRangeInMonth(firstDay: number, lastDay: number): DateRange | null {
  return firstDay < lastDay
    ? { first: createCalendarDate(null, firstDay), last: createCalendarDate(null, lastDay) }
    : null;
}

function createMonthRange(month: number, lastMonth: number): Period {
  return { unit: 'month', offset: 0, month, year: null, monthCount: ((lastMonth - month + 12) % 12) + 1 };
}

const precedesRelativeMonth: MatchPredicate = (tokens, _startIndex, endIndex) =>
  RELATIVE_MONTHS.startsAt(tokens, endIndex);

export const createDateRangeRules = (): Rule[] => [
  defineRule({
    id: 'date-to-date',
    category: 'dateRange',
    pattern: `from? <date> ${RANGE_SEPARATOR} <date>`,
    createValue: createRange,
    isApplicable: (tokens, startIndex, endIndex) =>
      !(hasCategory(tokens[startIndex], 'weekday') && getTokenText(tokens, startIndex + 1) === '-') &&
      !(hasCategory(tokens[endIndex - 1], 'weekday') && getTokenText(tokens, endIndex - 2) === '-'),
    examples: ['June 28 – July 2', 'from tomorrow until Friday', '6/28 thru 7/2'],
    counterexamples: ['Friday - March 5', 'March 5 - Friday'],
  }),
  defineRule({
    id: 'between-dates',
    category: 'dateRange',
    pattern: 'between <date> and|- <date>',
    createValue: (first, last) => ({ first, last }),
    examples: ['between May 2 and May 6'],
  }),
  defineRule({
    id: 'date-to-day',
    category: 'dateRange',
    pattern: `from? <date> ${RANGE_SEPARATOR} <day> ,? <year>?`,
    createValue: createRangeToDay,
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) !== ',' &&
      !startsTimeRange(tokens, endIndex) &&
      !hasCategory(tokens[endIndex - 3], 'month') &&
      !(
        tokens[endIndex - 1]?.kind === 'word' &&
        tokens[endIndex - 3]?.kind === 'number' &&
        hasCategory(tokens[endIndex], 'name')
      ) &&
      (getTokenText(tokens, endIndex - 2) !== '-' ||
        isAttached(tokens, endIndex - 1) ||
        isNotBeforeName(tokens, startIndex, endIndex) ||
        !hasCategory(tokens[endIndex - 1], 'ordinal') ||
        hasCategory(getToken(tokens, endIndex - 3), 'ordinal')),
    examples: ['June 5-7', 'June 5 to 7, 2028'],
    counterexamples: ['June 5 - 8th grade dance', 'June 5 - One show only', 'June 5 - 1 to 4 pm', '05-Jun-27'],
  }),
  defineRule({
    id: 'between-date-and-day',
    category: 'dateRange',
    pattern: 'between <date> and|- <day> <year>?',
    createValue: createRangeToDay,
    examples: ['between May 2 and 6'],
  }),
  defineRule({
    id: 'day-to-date',
    category: 'dateRange',
    pattern: `from? <day> ${RANGE_SEPARATOR} <date>`,
    createValue: createRangeFromDay,
    isApplicable: (tokens, startIndex, endIndex) =>
      continuesWithDay(tokens, startIndex, endIndex) && !isItemNumberBeforeDate(tokens, startIndex, endIndex),
    examples: ['5-7 June', 'from 5th to 7th of June 2028'],
    counterexamples: ['Round 2 - June 5', 'Day 1 - 5 March'],
  }),
  defineRule({
    id: 'weekday-day-to-date',
    category: 'dateRange',
    pattern: `from? <weekday> <day> ${RANGE_SEPARATOR} <date>`,
    createValue: (weekday, day, last) =>
      hasMonth(last) ? { first: { ...createCalendarDate(null, day), weekday }, last } : null,
    examples: ['Fri 4 - Sun 6 June'],
  }),
  defineRule({
    id: 'between-day-and-date',
    category: 'dateRange',
    pattern: 'between <day> and <date>',
    createValue: createRangeFromDay,
    examples: ['between 2 and 6 May'],
  }),
  defineRule({
    id: 'now-to-date',
    category: 'dateRange',
    pattern: `from? now ${RANGE_SEPARATOR} <date>`,
    createValue: (last) => ({ first: createDayOffset(0), last }),
    examples: ['now through May 6'],
  }),
  defineRule({
    id: 'day-to-day',
    category: 'dateRange',
    pattern: `from? the? <day> ${RANGE_SEPARATOR} the? <day> of?`,
    createValue: createRangeInMonth,
    isApplicable: precedesRelativeMonth,
    examples: ['{5th-9th} next month', '{3rd through the 5th of} next month'],
    counterexamples: ['5th-9th grade', '5-9 every month'],
  }),
  defineRule({
    id: 'between-days',
    category: 'dateRange',
    pattern: 'between <day> and <day>',
    createValue: createRangeInMonth,
    isApplicable: precedesRelativeMonth,
    examples: ['{between 5 and 9} next month'],
    counterexamples: ['between 5 and 9 tomorrow'],
  }),
  defineRule({
    id: 'month-to-month',
    category: 'period',
    pattern: 'from|in|during <month> -|to|through|until|and <month>',
    createValue: createMonthRange,
    examples: ['from February to April'],
  }),
  defineRule({
    id: 'bare-month-range',
    category: 'period',
    pattern: '<month> -|to|through <month>',
    createValue: createMonthRange,
    isLatent: (_period, tokens, startIndex) => getTokenText(tokens, startIndex + 1) !== 'through',
    examples: ['May - October', 'May through October'],
  }),
  defineRule({
    id: 'until-date',
    category: 'endDate',
    pattern: '(until|up until|through|end date|to :|arrive :|arrives :) on|:? <date>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex) => !PHRASAL_NOUNS.startsAt(tokens, startIndex - 1),
    examples: ['until June 5'],
    counterexamples: ['a walk through tomorrow'],
  }),
  defineRule({
    id: 'ending-date',
    category: 'endDate',
    pattern: '(ending|ends|returning|back on|coming back|come back|goes to|runs to) on|:? <date>',
    createValue: keepValue,
    // Without an earlier day, the end is itself the event: "trial ends May 5".
    isApplicable: (tokens, startIndex) =>
      (startIndex === 0 && tokens[0]?.text === 'ends') ||
      tokens.slice(Math.max(0, startIndex - MAX_RANGE_TOKEN_COUNT), startIndex).some(startsDay),
    examples: ['every week {ending on the 20th}', 'Friday {returning Monday}'],
    counterexamples: ['trial ends May 5'],
  }),
  defineRule({
    id: 'until-month',
    category: 'endDate',
    pattern: 'until|through <month> <year>?',
    createValue: (month, year) => createCalendarDate(month, -1, year),
    examples: ['through May'],
  }),
  defineRule({
    id: 'until-year-end',
    category: 'endDate',
    pattern: '(until the end of|through the end of|until end of|for the rest of) the|this? year',
    createValue: () => createCalendarDate(12, 31),
    examples: ['for the rest of the year'],
  }),
  defineRule({
    id: 'until-month-end',
    category: 'endDate',
    pattern: 'for the rest of the|this month',
    createValue: () => createCalendarDate(null, -1),
    examples: ['for the rest of the month'],
  }),
];
