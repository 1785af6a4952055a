import { continuesWithDay, hasMonth, startsTimeRange } from './date-sequence-checks';
import { isNotBeforeName, LIST_SEPARATOR } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
import {
  createCalendarDate,
  createDayOffset,
  type CalendarDate,
  type DateExpression,
  type DateRange,
} from '../../../grammar/values';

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

const MAX_RUN_DAY_COUNT = 6;
const MAX_WEEKEND_DAY_COUNT = 3;

function listRun(month: number | null, firstDay: number, lastDay: number): CalendarDate[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => createCalendarDate(month, firstDay + index));
}

/** Returns the days of a yearless range within one month, or none for any other range. */
function listRangeDays({ first, last }: DateRange): CalendarDate[] {
  const isInOneMonth = hasMonth(first) && last.type === 'calendar' && last.month === null && last.year === null;
  return isInOneMonth ? listRun(first.month, first.day, last.day) : [];
}

/** Appends a run of days that repeats part of `dates` a week later. Other numbers are hours. */
function appendRun(dates: DateExpression[], firstDay: number, lastDay: number): DateExpression[] | null {
  const last = dates[dates.length - 1];
  if (!hasMonth(last) || last.year !== null || firstDay <= last.day || lastDay <= firstDay) return null;
  const repeatsDay = (day: number): boolean => dates.some((date) => date.type === 'calendar' && date.day === day - 7);
  const isRun =
    lastDay > 12 ? repeatsDay(firstDay) || repeatsDay(lastDay) : repeatsDay(firstDay) && repeatsDay(lastDay);
  return isRun && lastDay - firstDay < MAX_RUN_DAY_COUNT ? [...dates, ...listRun(last.month, firstDay, lastDay)] : null;
}

/** Rejects a final number that starts a time range or counts something: "May 5, 6-8", "May 5, 20 seats". */
const endsWithDay: MatchPredicate = (tokens, startIndex, endIndex) => {
  if (getTokenText(tokens, endIndex - 2) !== ',') return true;
  if (hasCategory(getToken(tokens, endIndex - 3), 'month')) return false;

  return !startsTimeRange(tokens, endIndex) && isNotBeforeName(tokens, startIndex, endIndex);
};

export const createDateListRules = (): Rule[] => [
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
    id: 'date-list-without-comma',
    category: 'dateList',
    pattern: '<date> <day> and|& <day>',
    createValue: (date, secondDay, thirdDay) => appendDay(appendDay([date], secondDay) ?? [], thirdDay),
    isApplicable: (tokens, _startIndex, endIndex) => !hasCategory(tokens[endIndex], 'meridiem'),
    examples: ['March 14 15 & 16'],
    counterexamples: ['March 14 2 & 7', 'March 1 2 and 7 pm'],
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
    id: 'day-run-month',
    category: 'dateList',
    pattern: '<dayRun> <month>',
    createValue: (days, month) => days.map((day) => createCalendarDate(month, day)),
    examples: ['12-13-14 March', '20/21/22 May'],
  }),
  defineRule({
    id: 'month-day-run',
    category: 'dateList',
    pattern: '<month> <dayRun>',
    createValue: (month, days) => days.map((day) => createCalendarDate(month, day)),
    examples: ['March 13-14-15'],
  }),
  defineRule({
    id: 'month-colon-days',
    category: 'dateList',
    pattern: `<month> : <day> ${LIST_SEPARATOR} <day>`,
    createValue: (month, firstDay, day) => appendDay([createCalendarDate(month, firstDay)], day),
    isApplicable: endsWithDay,
    examples: ['March: 3, 17'],
    counterexamples: ['March: 3, 6-8'],
  }),
  defineRule({
    id: 'range-and-run',
    category: 'dateList',
    pattern: `<dateRange> ${LIST_SEPARATOR} <day> - <day>`,
    createValue: (range, firstDay, lastDay) => appendRun(listRangeDays(range), firstDay, lastDay),
    examples: ['March 5-7 & 12-14'],
    counterexamples: ['March 5-7, 9-11'],
  }),
  defineRule({
    id: 'two-runs',
    category: 'dateList',
    pattern: `<dateRange> ${LIST_SEPARATOR} <dateRange>`,
    createValue: (first, second) => {
      const [firstRun, secondRun] = [listRangeDays(first), listRangeDays(second)];
      return [firstRun, secondRun].every(({ length }) => length > 0 && length <= MAX_WEEKEND_DAY_COUNT)
        ? [...firstRun, ...secondRun]
        : null;
    },
    examples: ['Feb 27-28 & March 6-7'],
    counterexamples: ['June 7-11 and July 5-9'],
  }),
  defineRule({
    id: 'list-and-run',
    category: 'dateList',
    pattern: `<dateList> ${LIST_SEPARATOR} <day> - <day>`,
    createValue: appendRun,
    examples: ['March 5-7, 12-14 and 19-20'],
    counterexamples: ['March 2 & 9, 10-12'],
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
    id: 'weekday-day-and-date',
    category: 'dateList',
    pattern: '<weekday> <day> (,|and|&|+|/) <date>',
    createValue: (weekday, day, date) =>
      hasMonth(date) && date.weekday !== null && day < date.day && (date.day - day - date.weekday + weekday) % 7 === 0
        ? [{ ...createCalendarDate(null, day), weekday }, date]
        : null,
    examples: ['Sat 6 & Sun 7 March'],
    counterexamples: ['Sat 2, Sun 7 March'],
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
