import { returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import { createDayOffset, type DateExpression, type DateRange } from '../../../grammar/values';

const MONDAY = 1;
const SATURDAY = 6;

function createRange(first: DateExpression, dayCount: number): DateRange {
  return { first, last: createDayOffset(dayCount - 1, first) };
}

export const createWeekRangeRules = (): Rule[] => [
  defineRule({
    id: 'week-of-date',
    category: 'dateRange',
    pattern: '(the week of|week of|week commencing|week beginning|w / c) :? <date>',
    createValue: (first) => (first.type === 'calendar' ? createRange(first, 7) : null),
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
    id: 'weekend-of-date',
    category: 'dateRange',
    pattern: 'the weekend of <date>',
    createValue: (base) => createRange({ type: 'adjacent-weekday', weekday: SATURDAY, direction: 'nearest', base }, 2),
    isApplicable: (tokens, _startIndex, endIndex) =>
      !hasCategory(tokens[endIndex + 1], 'day') && !hasCategory(tokens[endIndex + 1], 'month'),
    examples: ['the weekend of March 13'],
    counterexamples: ['the weekend of March 12-14'],
  }),
  defineRule({
    id: 'ordinal-week-of-month',
    category: 'dateRange',
    pattern: 'the <weekOrdinals> week of|in <month>',
    createValue: ([ordinal = 1], month) =>
      createRange({ type: 'ordinal-weekday', ordinal, weekday: MONDAY, month, year: null }, 7),
    isLatent: returnTrue,
    examples: ['the first week of March'],
  }),
  defineRule({
    id: 'ordinal-weekend-of-month',
    category: 'dateRange',
    pattern: 'the <weekOrdinals> weekend of|in <month>',
    createValue: ([ordinal = 1], month) =>
      createRange({ type: 'ordinal-weekday', ordinal, weekday: SATURDAY, month, year: null }, 2),
    isLatent: returnTrue,
    examples: ['the last weekend in May'],
  }),
];
