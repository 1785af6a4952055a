import { isNotBeforeName, keepValue, LIST_SEPARATOR, RANGE_SEPARATOR } from './pattern-parts';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import {
  type CalendarDate,
  createCalendarDate,
  createDayOffset,
  type DateExpression,
  type DateRange,
} from '../../../grammar/values';

const RELATIVE_MONTHS = definePhrases('of|in? this|next month');
const MAX_RANGE_TOKEN_COUNT = 12;

function startsDay(token: Token): boolean {
  return (
    token.text === 'every' ||
    (['month', 'weekday', 'pluralWeekday', 'relativeDay', 'numericDate', 'frequency'] as const).some((category) =>
      hasCategory(token, category),
    )
  );
}

function hasMonth(date: DateExpression | undefined): date is CalendarDate {
  return date?.type === 'calendar' && date.month !== null;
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

/** The tokenizer reads the "5/6" of "March 5/6" as a month and a day. */
function listConsecutiveDays(month: number, { month: firstDay, day, year }: CalendarDate): DateExpression[] | null {
  return year === null && firstDay === day - 1
    ? [createCalendarDate(month, firstDay), createCalendarDate(month, day)]
    : null;
}

function appendDay(dates: DateExpression[], day: number): DateExpression[] | null {
  const last = dates[dates.length - 1];
  if (last?.type !== 'calendar' || last.year !== null || last.isOrderAmbiguous || day <= last.day) return null;
  return [...dates, createCalendarDate(last.month, day)];
}

function startsTimeRange(tokens: readonly Token[], separatorIndex: number): boolean {
  return (
    ['-', 'to', 'until'].includes(getTokenText(tokens, separatorIndex)) &&
    hasCategory(tokens[separatorIndex - 1], 'hour') &&
    hasCategory(tokens[separatorIndex + 1], 'clock') &&
    !(
      isAttached(tokens, separatorIndex - 1) &&
      isAttached(tokens, separatorIndex - 2) &&
      !isAttached(tokens, separatorIndex)
    )
  );
}

/** Rejects a final number that starts a time range or counts something: "May 5, 6-8", "May 5, 20 seats". */
const endsWithDay: MatchPredicate = (tokens, startIndex, endIndex) => {
  if (getTokenText(tokens, endIndex - 2) !== ',') return true;
  if (hasCategory(getToken(tokens, endIndex - 3), 'month')) return false;

  return !startsTimeRange(tokens, endIndex) && isNotBeforeName(tokens, startIndex, endIndex);
};

/** Rejects "Week 2 - June 5", where the date after the separator does not start with its day. */
const continuesWithDay: MatchPredicate = (tokens, startIndex) =>
  hasCategory(tokens[startIndex], 'ordinal') ||
  !(hasCategory(tokens[startIndex + 2], 'month') || hasCategory(tokens[startIndex + 2], 'weekday'));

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
      (getTokenText(tokens, endIndex - 2) !== '-' ||
        isAttached(tokens, endIndex - 1) ||
        isNotBeforeName(tokens, startIndex, endIndex) ||
        !hasCategory(tokens[endIndex - 1], 'ordinal') ||
        hasCategory(getToken(tokens, endIndex - 3), 'ordinal')),
    examples: ['June 5-7', 'June 5 to 7, 2028'],
    counterexamples: ['June 5 - 8th grade dance', 'June 5 - 1 to 4 pm'],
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
    isApplicable: continuesWithDay,
    examples: ['5-7 June', 'from 5th to 7th of June 2028'],
    counterexamples: ['Round 2 - June 5'],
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
    pattern: `from? <day> ${RANGE_SEPARATOR} <day>`,
    createValue: (first, last) =>
      first < last ? { first: createCalendarDate(null, first), last: createCalendarDate(null, last) } : null,
    isApplicable: (tokens, _startIndex, endIndex) => RELATIVE_MONTHS.startsAt(tokens, endIndex),
    examples: ['{5th-9th} next month'],
    counterexamples: ['5th-9th grade', '5-9 every month'],
  }),
  defineRule({
    id: 'month-to-month',
    category: 'period',
    pattern: 'from|in|during <month> -|to|through|until|and <month>',
    createValue: (month, lastMonth) => ({
      unit: 'month',
      offset: 0,
      month,
      year: null,
      monthCount: ((lastMonth - month + 12) % 12) + 1,
    }),
    examples: ['from February to April'],
  }),
  defineRule({
    id: 'week-of-date',
    category: 'dateRange',
    pattern: '(the week of|week of|week commencing|week beginning|w / c) :? <date>',
    createValue: (first) => (first.type === 'calendar' ? { first, last: createDayOffset(6, first) } : null),
    examples: ['week of March 15', 'w/c 15/3'],
  }),
  defineRule({
    id: 'week-ending-date',
    category: 'dateRange',
    pattern: '(week ending|w / e) :? <date>',
    createValue: (last) => ({ first: createDayOffset(-6, last), last }),
    isApplicable: (tokens, startIndex) => getTokenText(tokens, startIndex - 1) !== 'every',
    examples: ['week ending March 21'],
  }),
  defineRule({
    id: 'until-date',
    category: 'endDate',
    pattern: '(until|up until|through|end date|to :|arrive :|arrives :) on|:? <date>',
    createValue: keepValue,
    examples: ['until June 5'],
  }),
  defineRule({
    id: 'ending-date',
    category: 'endDate',
    pattern: '(ending|ends|returning|back on|coming back) on|:? <date>',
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

  defineRule({
    id: 'date-and-date',
    category: 'dateList',
    pattern: `<date> ${LIST_SEPARATOR} <date>`,
    createValue: (first, second) => (first.type === second.type && first.type !== 'weekday' ? [first, second] : null),
    examples: ['May 2 and June 6', 'today and tomorrow'],
    counterexamples: ['tomorrow, June 6'],
  }),
  defineRule({
    id: 'date-and-day',
    category: 'dateList',
    pattern: '<date> (,|and|&|+|/|, and) <day>',
    createValue: (date, day) => appendDay([date], day),
    isApplicable: endsWithDay,
    examples: ['May 2 & 9'],
    counterexamples: ['May 5, 6-8', 'May 5, 20 seats', 'May 9, 2'],
  }),
  defineRule({
    id: 'date-and-next-day',
    category: 'dateList',
    pattern: '<date> and the (day after|next day|following day)',
    createValue: (date) => [date, createDayOffset(1, date)],
    examples: ['tomorrow and the day after'],
  }),
  defineRule({
    id: 'month-two-days',
    category: 'dateList',
    pattern: '<month> <numericDate>',
    createValue: listConsecutiveDays,
    examples: ['March 5/6'],
    counterexamples: ['April 3/14'],
  }),
  defineRule({
    id: 'two-days-month',
    category: 'dateList',
    pattern: '<numericDate> <month>',
    createValue: (days, month) => listConsecutiveDays(month, days),
    examples: ['5/6 March'],
  }),
  defineRule({
    id: 'list-and-date',
    category: 'dateList',
    pattern: `<dateList> ${LIST_SEPARATOR} <date>`,
    createValue: (dates, date) => (date.type === 'calendar' ? [...dates, date] : null),
    examples: ['May 2, June 6 and July 4'],
  }),
  defineRule({
    id: 'list-and-day',
    category: 'dateList',
    pattern: `<dateList> ${LIST_SEPARATOR} <day>`,
    createValue: appendDay,
    isApplicable: endsWithDay,
    examples: ['May 2, 9, and 16'],
  }),
  defineRule({
    id: 'list-year',
    category: 'dateList',
    pattern: '<dateList> ,? <year>',
    createValue: (dates, year) => {
      const last = dates[dates.length - 1];
      return hasMonth(last) && last.year === null ? [...dates.slice(0, -1), { ...last, year }] : null;
    },
    examples: ['May 2 & 9, 2028'],
  }),
  defineRule({
    id: 'day-and-date',
    category: 'dateList',
    pattern: '<day> (,|and|&|+|/) <date>',
    createValue: (day, date) => (hasMonth(date) && day < date.day ? [createCalendarDate(null, day), date] : null),
    isApplicable: continuesWithDay,
    examples: ['2nd & 9th May'],
    counterexamples: ['Round 2, May 9'],
  }),
  defineRule({
    id: 'day-and-list',
    category: 'dateList',
    pattern: '<day> , <dateList>',
    createValue: (day, dates) =>
      dates[0]?.type === 'calendar' && dates[0].month === null && day < dates[0].day
        ? [createCalendarDate(null, day), ...dates]
        : null,
    examples: ['2, 9 and 16 May'],
  }),
];
