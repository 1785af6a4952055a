import { isNotBeforeName, returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import {
  type AdjacentWeekdayDate,
  createCalendarDate,
  createDayOffset,
  type DateExpression,
  type DateRange,
  type Duration,
} from '../../../grammar/values';

const MONDAY = 1;
const SATURDAY = 6;

const startsWithPreposition: MatchPredicate = (tokens, startIndex) =>
  ['on', 'over', 'during'].includes(getTokenText(tokens, startIndex));

function createRange(first: DateExpression, dayCount: number): DateRange {
  return { first, last: createDayOffset(dayCount - 1, first) };
}

function countDays({ amount, unit }: Duration): number | null {
  if (unit === 'week') return amount * 7;
  return unit === 'day' ? amount : null;
}

function createWeekend(base: DateExpression, direction: AdjacentWeekdayDate['direction']): DateRange {
  // The weekend before a Sunday does not include that Sunday.
  const day = direction === 'before' ? createDayOffset(-1, base) : base;
  return createRange({ type: 'adjacent-weekday', weekday: SATURDAY, direction, base: day }, 2);
}

/** Returns the week from Monday to Sunday that includes `base`. */
function createWeek(base: DateExpression): DateRange {
  return createRange(
    { type: 'adjacent-weekday', weekday: MONDAY, direction: 'before', base: createDayOffset(1, base) },
    7,
  );
}

export const createWeekRangeRules = (): Rule[] => [
  defineRule({
    id: 'week-of-date',
    category: 'dateRange',
    pattern: '(the week of|week of|week commencing|week beginning|w / c) :? <date>',
    createValue: (first) => {
      if (first.type === 'holiday') return createWeek(first);
      return first.type === 'calendar' ? createRange(first, 7) : null;
    },
    examples: ['week of March 15', 'w/c 15/3', 'the week of Thanksgiving'],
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
    createValue: (base) => createWeekend(base, 'nearest'),
    isApplicable: (tokens, _startIndex, endIndex) =>
      !hasCategory(tokens[endIndex + 1], 'day') && !hasCategory(tokens[endIndex + 1], 'month'),
    examples: ['the weekend of March 13'],
    counterexamples: ['the weekend of March 12-14'],
  }),
  defineRule({
    id: 'week-before-date',
    category: 'dateRange',
    pattern: 'the week before <date>',
    createValue: (date) => createRange(createDayOffset(-7, date), 7),
    examples: ['the week before Easter'],
  }),
  defineRule({
    id: 'week-after-date',
    category: 'dateRange',
    pattern: 'the week after <date>',
    createValue: (date) => createRange(createDayOffset(1, date), 7),
    examples: ['the week after May 5'],
  }),
  defineRule({
    id: 'weekend-before-date',
    category: 'dateRange',
    pattern: 'the weekend before <date>',
    createValue: (base) => createWeekend(base, 'before'),
    examples: ['the weekend before Christmas'],
  }),
  defineRule({
    id: 'weekend-after-date',
    category: 'dateRange',
    pattern: 'the weekend after <date>',
    createValue: (base) => createWeekend(base, 'after'),
    examples: ['the weekend after May 5'],
  }),
  defineRule({
    id: 'holiday-weekend',
    category: 'dateRange',
    pattern: 'on|over|during? <holiday> weekend',
    createValue: (holiday) => createWeekend(holiday, 'nearest'),
    // Without a preposition, it is a title at the start of a line or before a name.
    isApplicable: (tokens, startIndex, endIndex) =>
      startsWithPreposition(tokens, startIndex, endIndex) ||
      (startIndex > 0 && isNotBeforeName(tokens, startIndex, endIndex)),
    isLatent: (_range, ...match) => !startsWithPreposition(...match),
    examples: ['over Labor Day weekend'],
    counterexamples: ['Easter Weekend', 'our Easter weekend sale'],
  }),
  defineRule({
    id: 'whole-next-week',
    category: 'dateRange',
    pattern: 'for? (all|all of|the whole of) next week',
    createValue: () => createWeek(createDayOffset(7)),
    examples: ['all of next week'],
  }),
  defineRule({
    id: 'rest-of-week',
    category: 'dateRange',
    pattern: 'for? (all this|all of this|the rest of the|the rest of this) week',
    createValue: () => ({ first: createDayOffset(0), last: createWeek(createDayOffset(0)).last }),
    examples: ['for the rest of the week'],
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
    id: 'start-of-month-range',
    category: 'dateRange',
    pattern: 'for? the first <length> of|in <month>',
    createValue: (length, month) => {
      const dayCount = countDays(length);
      return dayCount === null ? null : createRange(createCalendarDate(month, 1), dayCount);
    },
    examples: ['the first two weeks of July'],
  }),
  defineRule({
    id: 'end-of-month-range',
    category: 'dateRange',
    pattern: 'for? the last <length> of|in <month>',
    createValue: (length, month) => {
      const dayCount = countDays(length);
      return dayCount === null
        ? null
        : createRange(createDayOffset(1 - dayCount, createCalendarDate(month, -1)), dayCount);
    },
    examples: ['the last three days of May'],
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
