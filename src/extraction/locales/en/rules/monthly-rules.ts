import { LIST_SEPARATOR } from './pattern-parts';
import { createRecurrence, type Recurrence } from '../../../../domain/recurrence';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type Rule } from '../../../grammar/rule';

const OF_EVERY_MONTH = '(of every month|of each month|every month|each month|in every month|monthly)';

function createOrdinalRecurrence(weekOrdinals: number[], weekday: Weekday): Recurrence {
  return createRecurrence('monthly', { weekOrdinals, weekdays: [weekday] });
}

function createMonthDayRecurrence(...monthDays: number[]): Recurrence {
  return createRecurrence('monthly', { monthDays });
}

export const createMonthlyRules = (): Rule[] => [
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
      alternative:
        ordinals.join() === '2' ? createRecurrence('weekly', { weekdays: [weekday], interval: 2 }) : undefined,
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
    id: 'first-day-every-month',
    category: 'recurrence',
    pattern: `the? start|beginning ${OF_EVERY_MONTH}`,
    createValue: () => createMonthDayRecurrence(1),
    examples: ['the beginning of each month'],
  }),
  defineRule({
    id: 'last-day-every-month',
    category: 'recurrence',
    pattern: `the? (last day|end) ${OF_EVERY_MONTH}`,
    createValue: () => createMonthDayRecurrence(-1),
    examples: ['the last day of every month'],
  }),
];
