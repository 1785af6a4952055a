import { BUT_THE_NEXT, isNotBeforeName, returnTrue } from './pattern-parts';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import { createWeekdayDate, type Duration, type Period } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const ORDINAL_WEEKS = definePhrases('the first|second|third|fourth|last|1st|2nd|3rd|4th week|weekend in');

const MONTH_PARTS = defineWords('early mid late beginning middle start');

const namesWholeMonth: MatchPredicate = (tokens, startIndex, endIndex) => {
  const precedesDay = hasCategory(tokens[endIndex - 1], 'month') && hasCategory(tokens[endIndex], 'day');
  if (precedesDay || ORDINAL_WEEKS.startsAt(tokens, startIndex - 3)) return false;
  return MONTH_PARTS.has(getTokenText(tokens, startIndex + 1)) || isNotBeforeName(tokens, startIndex, endIndex);
};

export function createPeriod(unit: Duration['unit'] | 'weekend', offset: number): Period | null {
  return unit === 'minute' || unit === 'day' || unit === 'night' ? null : { unit, offset, month: null, year: null };
}

function createMonthPeriod(month: number, year?: number): Period {
  return { unit: 'month', offset: 0, month, year: year ?? null };
}

export const createPeriodRules = (): Rule[] => [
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
    pattern: '(next|early next|late next|mid next|middle of next|the middle of next|this coming|the coming) <unit>',
    createValue: ({ unit }) => createPeriod(unit, 1),
    examples: ['next month'],
  }),
  defineRule({
    id: 'period-after-next',
    category: 'period',
    pattern: 'the? <unit> after next',
    createValue: ({ unit }) => createPeriod(unit, 2),
    examples: ['the week after next'],
  }),
  defineRule({
    id: 'not-this-period',
    category: 'period',
    pattern: `not this <unit> ${BUT_THE_NEXT} <unit>?`,
    createValue: ({ unit }) => createPeriod(unit, 1),
    examples: ['not this week but next', 'not this month but next month'],
  }),
  defineRule({
    id: 'not-this-weekend',
    category: 'period',
    pattern: `not this weekend ${BUT_THE_NEXT} weekend?`,
    createValue: () => createPeriod('weekend', 1),
    examples: ['not this weekend but the one after'],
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
    id: 'weekend-after-next',
    category: 'period',
    pattern: 'the? weekend after next',
    createValue: () => createPeriod('weekend', 2),
    examples: ['the weekend after next'],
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
    isApplicable: namesWholeMonth,
    examples: ['in April', 'during June 2028'],
    counterexamples: ['this may help', 'the first week in May', 'check in March 3'],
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
