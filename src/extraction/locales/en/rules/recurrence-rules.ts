import { keepValue, LIST_SEPARATOR, returnTrue } from './pattern-parts';
import { createRecurrence, type Recurrence, type RecurrenceFrequency } from '../../../../domain/recurrence';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type Rule } from '../../../grammar/rule';
import { hasCategory } from '../../../grammar/token';
import type { Duration } from '../../../grammar/values';

const EVERY_OTHER = '(every other|every second|every alternate|alternate|alternating)';
const OF_EVERY_MONTH = '(of every month|of each month|every month|each month|in every month|monthly)';

const FREQUENCIES: Record<Duration['unit'], RecurrenceFrequency | null> = {
  minute: null,
  day: 'daily',
  night: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

function createIntervalRecurrence({ amount, unit }: Duration): Recurrence | null {
  const frequency = FREQUENCIES[unit];
  return frequency && Number.isInteger(amount) ? createRecurrence(frequency, { interval: amount }) : null;
}

function createWeeklyRecurrence(weekdays: Weekday[], interval = 1): Recurrence {
  return createRecurrence('weekly', { weekdays, interval });
}

function createOrdinalRecurrence(weekOrdinals: number[], weekday: Weekday): Recurrence {
  return createRecurrence('monthly', { weekOrdinals, weekdays: [weekday] });
}

function createMonthDayRecurrence(...monthDays: number[]): Recurrence {
  return createRecurrence('monthly', { monthDays });
}

const createIntervalRules = (): Rule[] => [
  defineRule({
    id: 'frequency',
    category: 'recurrence',
    pattern: '<frequency>',
    createValue: keepValue,
    isLatent: (_recurrence, tokens, _startIndex, endIndex) => hasCategory(tokens[endIndex], 'name'),
    examples: ['daily', 'fortnightly'],
    counterexamples: ['the monthly report'],
  }),
  defineRule({
    id: 'frequency-basis',
    category: 'recurrence',
    pattern: 'on a <frequency> basis',
    createValue: keepValue,
    examples: ['on a weekly basis'],
  }),
  defineRule({
    id: 'hyphenated-frequency',
    category: 'frequency',
    pattern: 'bi -? <frequency>',
    createValue: (recurrence) => ({ ...recurrence, interval: 2 }),
    examples: ['bi-weekly'],
  }),
  defineRule({
    id: 'every-unit',
    category: 'recurrence',
    pattern: '(every|each|every single|of every|of each|once a|once per|once every) <unit>',
    createValue: createIntervalRecurrence,
    examples: ['every day', 'once a month'],
    counterexamples: ['every hour'],
  }),
  defineRule({
    id: 'every-length',
    category: 'recurrence',
    pattern: 'once? every <length>',
    createValue: createIntervalRecurrence,
    examples: ['every 3 weeks'],
  }),
  defineRule({
    id: 'every-other-unit',
    category: 'recurrence',
    pattern: `${EVERY_OTHER} <unit>`,
    createValue: ({ unit }) => createIntervalRecurrence({ amount: 2, unit }),
    examples: ['every other week'],
  }),
  defineRule({
    id: 'every-ordinal-unit',
    category: 'recurrence',
    pattern: 'every <ordinal> <unit>',
    createValue: (amount, { unit }) => createIntervalRecurrence({ amount, unit }),
    examples: ['every third day'],
  }),
  defineRule({
    id: 'times-a-week',
    category: 'recurrence',
    pattern: '(twice|two times|three times|2 times|3 times|2 x|3 x) (a week|per week|weekly)',
    createValue: () => createRecurrence('weekly'),
    examples: ['twice a week'],
  }),
  defineRule({
    id: 'every-quarter',
    category: 'recurrence',
    pattern: 'every|each quarter',
    createValue: () => createRecurrence('monthly', { interval: 3 }),
    examples: ['every quarter'],
  }),
  defineRule({
    id: 'every-day-part',
    category: 'recurrence',
    pattern: 'every|each <dayPartName>',
    createValue: () => createRecurrence('daily'),
    examples: ['every morning'],
  }),
  defineRule({
    id: 'occurrence-count',
    category: 'occurrenceCount',
    pattern: 'for? <number> times|sessions|classes|lessons|occurrences|meetings|visits',
    createValue: (count) => (count >= 1 && count < 1000 ? count : null),
    isLatent: returnTrue,
    examples: ['6 times', 'for eight sessions'],
  }),
];

const createWeeklyRules = (): Rule[] => [
  defineRule({
    id: 'every-weekday',
    category: 'recurrence',
    pattern: 'every|each <weekday>',
    createValue: (weekday) => createWeeklyRecurrence([weekday]),
    examples: ['every Friday'],
  }),
  defineRule({
    id: 'every-weekday-set',
    category: 'recurrence',
    pattern: 'every|each|all <weekdays>',
    createValue: ({ weekdays }) => createWeeklyRecurrence(weekdays),
    examples: ['every Tuesday and Thursday', 'every Mon-Fri'],
  }),
  defineRule({
    id: 'every-working-day',
    category: 'recurrence',
    pattern: 'every|each (weekday|week day|weeknight|workday|work day|working day|business day)',
    createValue: () => createWeeklyRecurrence([1, 2, 3, 4, 5]),
    examples: ['every weekday'],
  }),
  defineRule({
    id: 'every-weekend',
    category: 'recurrence',
    pattern: 'every|each weekend',
    createValue: () => createWeeklyRecurrence([6, 7]),
    examples: ['every weekend'],
  }),
  defineRule({
    id: 'every-other-weekend',
    category: 'recurrence',
    pattern: `${EVERY_OTHER} weekend`,
    createValue: () => createWeeklyRecurrence([6, 7], 2),
    examples: ['every other weekend'],
  }),
  defineRule({
    id: 'every-other-weekday',
    category: 'recurrence',
    pattern: '(every other|every alternate|alternate) <weekday>',
    createValue: (weekday) => createWeeklyRecurrence([weekday], 2),
    examples: ['every other Monday'],
  }),
  defineRule({
    id: 'every-other-weekday-set',
    category: 'recurrence',
    pattern: `${EVERY_OTHER} <weekdays>`,
    createValue: ({ weekdays }) => createWeeklyRecurrence(weekdays, 2),
    examples: ['alternate Mondays'],
  }),
  defineRule({
    id: 'counted-weekdays',
    category: 'recurrence',
    pattern: 'for? (the next|next)? <number> consecutive? <pluralWeekday>',
    createValue: (count, weekday) =>
      count >= 2 && count <= 52 ? createRecurrence('weekly', { weekdays: [weekday], count }) : null,
    isApplicable: (_tokens, startIndex, endIndex) => endIndex - startIndex > 2,
    examples: ['for the next four Mondays'],
    counterexamples: ['at 6 Mondays'],
  }),
  defineRule({
    id: 'recurrence-except-weekday',
    category: 'recurrence',
    pattern: '<recurrence> ,? except|but|excluding on|for? <weekday>',
    createValue: (recurrence, weekday) => excludeWeekdays(recurrence, [weekday]),
    examples: ['every day except Sunday'],
  }),
  defineRule({
    id: 'recurrence-except-weekdays',
    category: 'recurrence',
    pattern: '<recurrence> ,? except|but|excluding on|for? <weekdays>',
    createValue: (recurrence, { weekdays }) => excludeWeekdays(recurrence, weekdays),
    examples: ['daily except weekends'],
    counterexamples: ['monthly except Mondays'],
  }),
];

function excludeWeekdays({ frequency, weekdays }: Recurrence, excludedWeekdays: Weekday[]): Recurrence | null {
  const candidates: Weekday[] = frequency === 'daily' ? [1, 2, 3, 4, 5, 6, 7] : weekdays;
  const remainingWeekdays = candidates.filter((weekday) => !excludedWeekdays.includes(weekday));
  return remainingWeekdays.length > 0 ? createWeeklyRecurrence(remainingWeekdays) : null;
}

const createMonthlyRules = (): Rule[] => [
  defineRule({
    id: 'week-ordinal-list',
    category: 'weekOrdinals',
    pattern: '<weekOrdinals> ,|and|&|/ <weekOrdinals>',
    createValue: (first, rest) => (first.length === 1 && !rest.includes(first[0] ?? 0) ? [...first, ...rest] : null),
    examples: ['1st & 3rd'],
  }),
  defineRule({
    id: 'every-ordinal-weekday',
    category: 'recurrence',
    pattern: 'every|each <weekOrdinals> <weekday>',
    createValue: (ordinals, weekday) => ({
      ...createOrdinalRecurrence(ordinals, weekday),
      alternative: ordinals.join() === '2' ? createWeeklyRecurrence([weekday], 2) : undefined,
    }),
    examples: ['every first Monday', 'every 2nd and 4th Tuesday'],
  }),
  defineRule({
    id: 'ordinal-weekday-every-month',
    category: 'recurrence',
    pattern: `the|every|each? <weekOrdinals> <weekday> ${OF_EVERY_MONTH}`,
    createValue: createOrdinalRecurrence,
    examples: ['the last Friday of every month'],
  }),
  defineRule({
    id: 'ordinal-weekday-of-the-month',
    category: 'recurrence',
    pattern: 'the|every|each? <weekOrdinals> <weekday> of|in the? month',
    createValue: createOrdinalRecurrence,
    examples: ['first Sunday of the month'],
  }),
  defineRule({
    id: 'monthly-ordinal-weekday',
    category: 'recurrence',
    pattern: '(monthly|every month|each month|once a month) on|,? the? <weekOrdinals> <weekday>',
    createValue: createOrdinalRecurrence,
    examples: ['monthly on the second Monday'],
  }),
  defineRule({
    id: 'ordinal-plural-weekday',
    category: 'recurrence',
    pattern: 'the|every? <weekOrdinals> <pluralWeekday> (of the month|of every month|of each month)?',
    createValue: createOrdinalRecurrence,
    examples: ['1st and 3rd Thursdays'],
  }),
  defineRule({
    id: 'day-every-month',
    category: 'recurrence',
    pattern: `the? <ordinal> day? ${OF_EVERY_MONTH}`,
    createValue: (day) => (day <= 31 ? createMonthDayRecurrence(day) : null),
    examples: ['the 15th of every month'],
  }),
  defineRule({
    id: 'two-days-every-month',
    category: 'recurrence',
    pattern: `the? <day> ${LIST_SEPARATOR} the? <day> ${OF_EVERY_MONTH}`,
    createValue: (first, second) => createMonthDayRecurrence(first, second),
    examples: ['the 1st and 15th of each month'],
  }),
  defineRule({
    id: 'every-day-of-month',
    category: 'recurrence',
    pattern: 'every|each <ordinal> (of the month|day of the month)?',
    createValue: (day) => (day <= 31 ? createMonthDayRecurrence(day) : null),
    examples: ['every 20th of the month'],
  }),
  defineRule({
    id: 'last-day-every-month',
    category: 'recurrence',
    pattern: `the? (last day|end) ${OF_EVERY_MONTH}`,
    createValue: () => createMonthDayRecurrence(-1),
    examples: ['the last day of every month'],
  }),
];

export const createRecurrenceRules = (): Rule[] => [
  ...createIntervalRules(),
  ...createWeeklyRules(),
  ...createMonthlyRules(),
];
