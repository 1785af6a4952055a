import { endsDatedName, isWeekdayInName } from './named-day-checks';
import { BUT_THE_NEXT } from './pattern-parts';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import { createDayOffset, createWeekdayDate, type OffsetDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const AMBIGUOUS_WEEKDAYS = defineWords('sat sun wed weds mon');

const WEEKDAY_CUES = defineWords('on by for until through from due');

function createCountedWeekday(count: number, weekday: Weekday): OffsetDate | null {
  return count >= 1 && count <= 52 ? createDayOffset((count - 1) * 7, createWeekdayDate(weekday)) : null;
}

export const createWeekdayDateRules = (): Rule[] => [
  defineRule({
    id: 'weekday',
    category: 'date',
    pattern: '<weekday>',
    createValue: (weekday) => createWeekdayDate(weekday),
    isApplicable: (tokens, startIndex) => !endsDatedName(tokens, startIndex),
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
    pattern: 'this? next <weekday>',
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
    pattern: 'the? <weekday> (after next|after this one|week)',
    createValue: (weekday) => createDayOffset(7, createWeekdayDate(weekday)),
    isApplicable: (tokens, _startIndex, endIndex) =>
      getTokenText(tokens, endIndex - 1) !== 'week' || tokens[endIndex]?.kind !== 'number',
    examples: ['the Friday after next', 'Tuesday week'],
    counterexamples: ['Tuesday week 3'],
  }),
  defineRule({
    id: 'weekday-and-fortnight',
    category: 'date',
    pattern: '<weekday> fortnight',
    createValue: (weekday) => createCountedWeekday(3, weekday),
    examples: ['Monday fortnight'],
  }),
  defineRule({
    id: 'not-this-weekday',
    category: 'date',
    pattern: `not this <weekday> ${BUT_THE_NEXT} <weekday>?`,
    createValue: (weekday, nextWeekday = weekday) =>
      nextWeekday === weekday ? createDayOffset(7, createWeekdayDate(weekday)) : null,
    isApplicable: (tokens, _startIndex, endIndex) => !hasCategory(tokens[endIndex], 'weekday'),
    examples: ['not this Friday but next', 'not this Friday, the following Friday'],
    counterexamples: ['not this Friday but next Monday'],
  }),
  defineRule({
    id: 'weekdays-from-now',
    category: 'date',
    pattern: '<number> <pluralWeekday> from now|today',
    createValue: createCountedWeekday,
    examples: ['two Fridays from now'],
  }),
  defineRule({
    id: 'ordinal-weekday-from-now',
    category: 'date',
    pattern: 'the? <ordinal> <weekday> from now|today',
    createValue: createCountedWeekday,
    examples: ['the second Friday from now'],
  }),
  defineRule({
    id: 'weekday-after-date',
    category: 'date',
    pattern: '(the|the first)? <weekday> after|following <date>',
    createValue: (weekday, base) => ({ type: 'adjacent-weekday', weekday, direction: 'after', base }),
    examples: ['the Monday after June 3'],
  }),
  defineRule({
    id: 'weekday-in-week-of-date',
    category: 'date',
    pattern: 'the? <weekday> of|in? the week of <date>',
    createValue: (weekday, first) => ({
      type: 'adjacent-weekday',
      weekday,
      direction: 'after',
      base: createDayOffset(-1, first),
    }),
    examples: ['Friday of the week of March 8'],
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
