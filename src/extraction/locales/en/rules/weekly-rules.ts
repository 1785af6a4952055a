import { EVERY_OTHER } from './pattern-parts';
import { createRecurrence, type Recurrence } from '../../../../domain/recurrence';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText } from '../../../grammar/token';

function createWeeklyRecurrence(weekdays: Weekday[], interval = 1): Recurrence {
  return createRecurrence('weekly', { weekdays, interval });
}

export const createWeeklyRules = (): Rule[] => [
  defineRule({
    id: 'every-weekday',
    category: 'recurrence',
    pattern: '(every|each|each and every|every single) <weekday>',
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
    isApplicable: (tokens, startIndex, endIndex) =>
      endIndex - startIndex > 2 ||
      (startIndex === 0 && ['from', 'starting', 'beginning'].includes(getTokenText(tokens, endIndex))),
    examples: ['for the next four Mondays', '{8 Tuesdays} from May 4'],
    counterexamples: ['at 6 Mondays'],
  }),
  defineRule({
    id: 'counted-weekends',
    category: 'recurrence',
    pattern: 'for? the? next <number> weekends',
    createValue: (count) =>
      count >= 2 && count <= 52 ? createRecurrence('weekly', { weekdays: [6, 7], count: 2 * count }) : null,
    examples: ['the next three weekends'],
  }),
  defineRule({
    id: 'except-weekday',
    category: 'excludedWeekdays',
    pattern: 'except|excluding on|for? <weekday>',
    createValue: (weekday) => [weekday],
    examples: ['except Sunday'],
  }),
  defineRule({
    id: 'except-weekdays',
    category: 'excludedWeekdays',
    pattern: 'except|excluding on|for? <weekdays>',
    createValue: ({ weekdays }) => weekdays,
    examples: ['except on weekends'],
  }),
];
