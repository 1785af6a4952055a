import { APPROXIMATELY, isNotBeforeName, returnTrue } from './pattern-parts';
import type { Weekday } from '../../../../domain/time';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, type Token } from '../../../grammar/token';
import {
  createDayOffset,
  type DateExpression,
  type Duration,
  type OffsetDate,
  type Period,
  type WeekdayDate,
} from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const AMBIGUOUS_WEEKDAYS = defineWords('sat sun wed weds mon');
const NAMES_WITH_WEEKDAY = definePhrases(
  '(sunday school|good friday|black friday|ash wednesday|shrove tuesday|cyber monday|easter monday)',
  'easter|palm|mothering sunday',
);
const WEEKDAY_CUES = defineWords('on by for until through from due');

function isWeekdayInName(tokens: readonly Token[], index: number): boolean {
  return NAMES_WITH_WEEKDAY.startsAt(tokens, index) || NAMES_WITH_WEEKDAY.startsAt(tokens, index - 1);
}

const isNotReminder: MatchPredicate = (tokens, startIndex) =>
  getTokenText(tokens, startIndex - 1) !== 'me' && getTokenText(tokens, startIndex - 2) !== 'me';

function createWeekdayDate(weekday: Weekday, modifier: WeekdayDate['modifier'] = null): WeekdayDate {
  return { type: 'weekday', weekday, modifier };
}

function createOffsetDate(offset: Duration, base: DateExpression | null = null): OffsetDate | null {
  return offset.unit === 'minute' ? null : { type: 'offset', base, offset };
}

function createPeriod(unit: Duration['unit'] | 'weekend', offset: number): Period | null {
  return unit === 'minute' || unit === 'day' || unit === 'night' ? null : { unit, offset, month: null, year: null };
}

function createMonthPeriod(month: number, year?: number): Period {
  return { unit: 'month', offset: 0, month, year: year ?? null };
}

const createWeekdayDateRules = (): Rule[] => [
  defineRule({
    id: 'weekday',
    category: 'date',
    pattern: '<weekday>',
    createValue: (weekday) => createWeekdayDate(weekday),
    isLatent: (_date, tokens, startIndex) =>
      isWeekdayInName(tokens, startIndex) ||
      (tokens.length > 1 &&
        AMBIGUOUS_WEEKDAYS.has(getTokenText(tokens, startIndex)) &&
        !WEEKDAY_CUES.has(getTokenText(tokens, startIndex - 1))),
    examples: ['Friday', 'Thurs.', 'Wendesday', 'on {Sat}'],
    counterexamples: ['we sat down', 'fun in the sun', 'after Sunday School'],
  }),
  defineRule({
    id: 'this-weekday',
    category: 'date',
    pattern: '(this|coming|this coming|the coming|upcoming|this upcoming) <weekday>',
    createValue: (weekday) => createWeekdayDate(weekday, 'this'),
    examples: ['this Friday', 'this coming Sat'],
  }),
  defineRule({
    id: 'next-weekday',
    category: 'date',
    pattern: 'the|this? next|following <weekday>',
    createValue: (weekday) => createWeekdayDate(weekday, 'next'),
    examples: ['next Friday'],
  }),
  defineRule({
    id: 'possessive-weekday',
    category: 'date',
    pattern: 'this|next <pluralWeekday>',
    createValue: (weekday) => createWeekdayDate(weekday, 'this'),
    examples: ['{this fridays} game'],
  }),
  defineRule({
    id: 'last-weekday',
    category: 'date',
    pattern: '(last|this past) <weekday>',
    createValue: (weekday) => createWeekdayDate(weekday, 'last'),
    examples: ['last Friday'],
  }),
  defineRule({
    id: 'weekday-after-next',
    category: 'date',
    pattern: 'the? <weekday> (after next|week)',
    createValue: (weekday) => createDayOffset(7, createWeekdayDate(weekday)),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) === 'next' || tokens[endIndex]?.kind !== 'number',
    examples: ['the Friday after next', 'Tuesday week'],
    counterexamples: ['Tuesday week 3'],
  }),
  defineRule({
    id: 'weekdays-from-now',
    category: 'date',
    pattern: '<number> <pluralWeekday> from now|today',
    createValue: (count, weekday) =>
      count >= 1 && count <= 52 ? createDayOffset((count - 1) * 7, createWeekdayDate(weekday)) : null,
    examples: ['two Fridays from now'],
  }),
  defineRule({
    id: 'weekday-after-date',
    category: 'date',
    pattern: '(the|the first)? <weekday> after|following <date>',
    createValue: (weekday, base) => ({ type: 'adjacent-weekday', weekday, direction: 'after', base }),
    examples: ['the Monday after June 3'],
  }),
  defineRule({
    id: 'weekday-before-date',
    category: 'date',
    pattern: '(the|the last)? <weekday> before <date>',
    createValue: (weekday, base) => ({ type: 'adjacent-weekday', weekday, direction: 'before', base }),
    examples: ['the Sunday before Christmas'],
  }),
  defineRule({
    id: 'weekday-nearest-date',
    category: 'date',
    pattern: 'the? <weekday> closest|nearest to? <date>',
    createValue: (weekday, base) => ({ type: 'adjacent-weekday', weekday, direction: 'nearest', base }),
    examples: ['the Sunday nearest June 3'],
  }),
];

const createOffsetRules = (): Rule[] => [
  defineRule({
    id: 'relative-day',
    category: 'date',
    pattern: 'later? <relativeDay>',
    createValue: (dayCount) => createDayOffset(dayCount),
    examples: ['today', 'later tonight', 'tmrw', 'tomorrrow'],
  }),
  defineRule({
    id: 'this-day-part',
    category: 'date',
    pattern: 'later? this <dayPartName>',
    createValue: () => createDayOffset(0),
    examples: ['this evening'],
  }),
  defineRule({
    id: 'next-day-part',
    category: 'date',
    pattern: 'the? next|following <dayPartName>',
    createValue: () => createDayOffset(1),
    examples: ['the next morning'],
  }),
  defineRule({
    id: 'next-day',
    category: 'date',
    pattern: 'the? next|following day',
    createValue: () => createDayOffset(1),
    isApplicable: isNotBeforeName,
    examples: ['the next day'],
    counterexamples: ['next day delivery'],
  }),
  defineRule({
    id: 'in-days',
    category: 'date',
    pattern: `in|within|after ${APPROXIMATELY}? <length> (time|'s time|' time)?`,
    createValue: (length) => createOffsetDate(length),
    examples: ['in 3 days', "in two weeks' time", 'in about a month'],
    counterexamples: ['in 3 hours'],
  }),
  defineRule({
    id: 'in-two-lengths',
    category: 'date',
    pattern: 'in <length> and|,? <length>',
    createValue: (first, second) =>
      first.unit === 'minute' ? null : createOffsetDate(second, createOffsetDate(first)),
    examples: ['in a week and two days'],
  }),
  defineRule({
    id: 'days-from-now',
    category: 'date',
    pattern: 'in? <length> (from now|later|hence)',
    createValue: (length) => createOffsetDate(length),
    examples: ['six weeks from now'],
  }),
  defineRule({
    id: 'days-ago',
    category: 'date',
    pattern: '<length> ago',
    createValue: ({ amount, unit }) => createOffsetDate({ amount: -amount, unit }),
    isLatent: returnTrue,
    examples: ['two days ago'],
  }),
  defineRule({
    id: 'days-after-date',
    category: 'date',
    pattern: 'in? <length> from|after <date>',
    createValue: createOffsetDate,
    examples: ['a week from Thursday', '10 days after May 2'],
  }),
  defineRule({
    id: 'weeks-on-date',
    category: 'date',
    pattern: '<length> on? <date>',
    createValue: (length, date) =>
      length.unit === 'week' && (date.type === 'weekday' || date.type === 'offset')
        ? createOffsetDate(length, date)
        : null,
    isApplicable: (tokens, startIndex) =>
      !['for', 'in', 'every', 'once', 'twice', 'times', 'next'].includes(getTokenText(tokens, startIndex - 1)),
    examples: ['a week on Friday', 'two weeks tomorrow'],
    counterexamples: ['once a week on Friday'],
  }),
  defineRule({
    id: 'compound-offset',
    category: 'date',
    pattern: '<length> and <date>',
    createValue: (length, date) =>
      date.type === 'offset' && date.offset.unit !== length.unit
        ? createOffsetDate(date.offset, createOffsetDate(length, date.base))
        : null,
    isApplicable: (tokens, startIndex) => getTokenText(tokens, startIndex - 1) !== 'for',
    examples: ['two weeks and three days from now'],
  }),
  defineRule({
    id: 'days-before-date',
    category: 'date',
    pattern: '<length> (before|prior to) <date>',
    createValue: ({ amount, unit }, date) => createOffsetDate({ amount: -amount, unit }, date),
    isApplicable: isNotReminder,
    examples: ['three days before Easter'],
    counterexamples: ['remind me 3 days before May 2'],
  }),
  defineRule({
    id: 'day-after-date',
    category: 'date',
    pattern: 'the? day after <date>',
    createValue: (date) => createDayOffset(1, date),
    examples: ['the day after tomorrow'],
  }),
  defineRule({
    id: 'day-before-date',
    category: 'date',
    pattern: 'the? day|night before <date>',
    createValue: (date) => createDayOffset(-1, date),
    isApplicable: isNotReminder,
    examples: ['the day before Thanksgiving'],
  }),
];

const createPeriodRules = (): Rule[] => [
  defineRule({
    id: 'this-period',
    category: 'period',
    pattern: 'later? this <unit>',
    createValue: ({ unit }) => createPeriod(unit, 0),
    examples: ['this week'],
    counterexamples: ['this minute'],
  }),
  defineRule({
    id: 'next-period',
    category: 'period',
    pattern: '(next|early next|late next|the following|this coming|the coming) <unit>',
    createValue: ({ unit }) => createPeriod(unit, 1),
    examples: ['next month', 'the following week'],
  }),
  defineRule({
    id: 'period-after-next',
    category: 'period',
    pattern: 'the? <unit> after next',
    createValue: ({ unit }) => createPeriod(unit, 2),
    examples: ['the week after next'],
  }),
  defineRule({
    id: 'this-weekend',
    category: 'period',
    pattern: '(this|this coming|at the|on the|over the|for the) weekend',
    createValue: () => createPeriod('weekend', 0),
    examples: ['this weekend'],
  }),
  defineRule({
    id: 'next-weekend',
    category: 'period',
    pattern: 'next weekend',
    createValue: () => createPeriod('weekend', 1),
    examples: ['next weekend'],
  }),
  defineRule({
    id: 'end-of-week',
    category: 'date',
    pattern: 'the? end of (the week|week)?',
    createValue: () => createWeekdayDate(5),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) === 'week' || getTokenText(tokens, endIndex + 1) === 'week',
    examples: ['the end of the week', '{end of} next week'],
    counterexamples: ['end of term'],
  }),
  defineRule({
    id: 'in-month',
    category: 'period',
    pattern:
      '(in|during|throughout|this|next|the month of|early|mid|mid -|late|in early|in mid|in mid -|in late|the beginning of|the middle of|the start of) <month> <year>?',
    createValue: createMonthPeriod,
    isApplicable: isNotBeforeName,
    examples: ['in April', 'during June 2028'],
    counterexamples: ['this may help'],
  }),
  defineRule({
    id: 'starting-period',
    category: 'period',
    pattern: '(starting|beginning|starts|from|starting from) <period>',
    createValue: (period) => ({ ...period, isStart: true }),
    examples: ['starting next week'],
  }),
  defineRule({
    id: 'numeric-month',
    category: 'period',
    pattern: '<digits> / <year>',
    createValue: (month, year) => (month >= 1 && month <= 12 ? createMonthPeriod(month, year) : null),
    examples: ['03/2028'],
  }),
  defineRule({
    id: 'month',
    category: 'period',
    pattern: '<month> <year>?',
    createValue: createMonthPeriod,
    isLatent: returnTrue,
    examples: ['May', 'March 2027'],
    counterexamples: ['we may go'],
  }),
  defineRule({
    id: 'year',
    category: 'period',
    pattern: '<year>',
    createValue: (year) => ({ unit: 'year', offset: 0, month: null, year }),
    isLatent: returnTrue,
    examples: ['2027'],
  }),
];

export const createRelativeDateRules = (): Rule[] => [
  ...createWeekdayDateRules(),
  ...createOffsetRules(),
  ...createPeriodRules(),
];
