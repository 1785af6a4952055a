import { EVERY_OTHER, keepValue, returnTrue } from './pattern-parts';
import { createRecurrence, type Recurrence, type RecurrenceFrequency } from '../../../../domain/recurrence';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import type { Duration } from '../../../grammar/values';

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

export const createIntervalRules = (): Rule[] => [
  defineRule({
    id: 'frequency',
    category: 'recurrence',
    pattern: '<frequency>',
    createValue: keepValue,
    isLatent: (_recurrence, tokens, _startIndex, endIndex) => hasCategory(tokens[endIndex], 'name'),
    examples: ['daily', 'nightly', 'fortnightly'],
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
    id: 'times-a-day',
    category: 'recurrence',
    pattern: '(twice|two times|three times|2 times|3 times|2 x|3 x) (a day|per day|daily)',
    createValue: () => createRecurrence('daily'),
    examples: ['twice a day'],
  }),
  defineRule({
    id: 'times-a-week',
    category: 'recurrence',
    pattern: '(twice|two times|three times|2 times|3 times|2 x|3 x) (a week|per week|weekly)',
    createValue: () => createRecurrence('weekly'),
    examples: ['twice a week'],
  }),
  defineRule({
    id: 'twice-a-month',
    category: 'recurrence',
    pattern: '(twice a month|twice per month|twice monthly)',
    createValue: () => createRecurrence('monthly'),
    isApplicable: (tokens, _startIndex, endIndex) => getTokenText(tokens, endIndex) === 'on',
    examples: ['{twice a month} on the 1st and 15th'],
    counterexamples: ['we meet twice a month'],
  }),
  defineRule({
    id: 'twice-a-year',
    category: 'recurrence',
    pattern: '(twice a year|semiannually|semi annually|semi - annually|biannually)',
    createValue: () => createRecurrence('monthly', { interval: 6 }),
    examples: ['semi-annually'],
  }),
  defineRule({
    id: 'every-date',
    category: 'recurrence',
    pattern: 'every|each',
    createValue: () => createRecurrence('yearly'),
    isApplicable: (tokens, _startIndex, endIndex) =>
      hasCategory(tokens[endIndex], 'month') && hasCategory(tokens[endIndex + 1], 'day'),
    examples: ['{every} March 3rd'],
    counterexamples: ['every March'],
  }),
  defineRule({
    id: 'annual-reminder',
    category: 'recurrence',
    pattern: 'annual',
    createValue: () => createRecurrence('yearly'),
    isApplicable: (tokens, _startIndex, endIndex) =>
      ['reminder', 'recurring', 'alert'].includes(getTokenText(tokens, endIndex)),
    examples: ['an {annual} reminder'],
    counterexamples: ['annual picnic'],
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
