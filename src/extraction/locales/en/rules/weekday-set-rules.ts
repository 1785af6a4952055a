import { RANGE_SEPARATOR } from './pattern-parts';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText } from '../../../grammar/token';
import type { WeekdaySet } from '../../../grammar/values';

const WEEKDAY_SEPARATOR = '(,|and|&|+|/|, and|, &|and on|and every)';

function createRange(first: Weekday, last: Weekday, isRecurring: boolean): WeekdaySet {
  const length = ((last - first + 7) % 7) + 1;
  const weekdays = Array.from({ length }, (_, index) => (((first - 1 + index) % 7) + 1) as Weekday);
  return { weekdays, isRange: true, isRecurring };
}

function createList(weekdays: Weekday[], isRecurring: boolean): WeekdaySet | null {
  return new Set(weekdays).size === weekdays.length ? { weekdays, isRange: false, isRecurring } : null;
}

const TUESDAY = 2;
const THURSDAY = 4;

/** Course lists write the common pair of Tuesday and Thursday as "T-Th". */
function createCodeRange(first: Weekday, last: Weekday): WeekdaySet | null {
  return first === TUESDAY && last === THURSDAY ? createList([first, last], true) : createRange(first, last, true);
}

export const createWeekdaySetRules = (): Rule[] => [
  defineRule({
    id: 'weekday-range',
    category: 'weekdays',
    pattern: `from? <weekday> ${RANGE_SEPARATOR} <weekday>`,
    createValue: (first, last) => createRange(first, last, false),
    examples: ['Mon-Fri', 'from Friday to Sunday'],
  }),
  defineRule({
    id: 'plural-weekday-range',
    category: 'weekdays',
    pattern: `<pluralWeekday> ${RANGE_SEPARATOR} <pluralWeekday>`,
    createValue: (first, last) => createRange(first, last, true),
    examples: ['Mondays to Thursdays'],
  }),
  defineRule({
    id: 'weekday-pair',
    category: 'weekdays',
    pattern: `this|next? <weekday> ${WEEKDAY_SEPARATOR}? <weekday>`,
    createValue: (first, second) => createList([first, second], false),
    examples: ['Tue/Thu', 'monday and wednesday'],
    counterexamples: ['Tuesday Tuesday'],
  }),
  defineRule({
    id: 'weekday-list',
    category: 'weekdays',
    pattern: `<weekdays> ${WEEKDAY_SEPARATOR}? <weekday>`,
    createValue: ({ weekdays, isRecurring }, weekday) => createList([...weekdays, weekday], isRecurring),
    examples: ['Mon, Wed & Fri'],
  }),
  defineRule({
    id: 'dashed-weekday-list',
    category: 'weekdays',
    pattern: '<weekday> - <weekday> - <weekday>',
    createValue: (first, second, third) => createList([first, second, third], false),
    examples: ['Mon-Wed-Fri'],
  }),
  defineRule({
    id: 'plural-weekday',
    category: 'weekdays',
    pattern: '<pluralWeekday>',
    createValue: (weekday) => createList([weekday], true),
    examples: ['Mondays'],
  }),
  defineRule({
    id: 'weekday-plural-day-part',
    category: 'weekdays',
    pattern: '<weekday> mornings|afternoons|evenings|nights',
    createValue: (weekday) => createList([weekday], true),
    examples: ['Monday evenings'],
  }),
  defineRule({
    id: 'weekdays-plural-day-part',
    category: 'weekdays',
    pattern: '<weekdays> mornings|afternoons|evenings|nights',
    createValue: ({ weekdays }) => createList(weekdays, true),
    examples: ['Monday and Friday mornings'],
  }),
  defineRule({
    id: 'plural-weekday-list',
    category: 'weekdays',
    pattern: `<weekdays> ${WEEKDAY_SEPARATOR}? <pluralWeekday>`,
    createValue: ({ weekdays }, weekday) => createList([...weekdays, weekday], true),
    examples: ['Tuesdays and Thursdays'],
  }),
  defineRule({
    id: 'working-days',
    category: 'weekdays',
    pattern: '(weekdays|week days|weeknights|workdays|weekday mornings|weekday afternoons|weekday evenings)',
    createValue: () => createRange(1, 5, true),
    examples: ['weekdays'],
  }),
  defineRule({
    id: 'weekend-days',
    category: 'weekdays',
    pattern: 'weekends',
    createValue: () => createRange(6, 7, true),
    examples: ['weekends'],
  }),
  defineRule({
    id: 'weekday-codes',
    category: 'weekdays',
    pattern: '<weekdayCodes>',
    createValue: (weekdays) => createList(weekdays, true),
    isLatent: ({ weekdays }) => weekdays.length < 3,
    examples: ['MWF', 'TuTh', 'TR', 'W'],
    counterexamples: ['Mr Lee', 'vitamin F'],
  }),
  defineRule({
    id: 'weekday-code-range',
    category: 'weekdays',
    pattern: '<weekdayCodes> - <weekdayCodes>',
    createValue: ([first], [last]) => (first && last && first < last ? createCodeRange(first, last) : null),
    examples: ['M-F', 'M-Th', 'T-Th'],
  }),
  defineRule({
    id: 'dashed-weekday-codes',
    category: 'weekdays',
    pattern: '<weekdayCodes> - <weekdayCodes> - <weekdayCodes> -? <weekdayCodes>?',
    createValue: (first, second, third, fourth = []) => createList([...first, ...second, ...third, ...fourth], true),
    isApplicable: (tokens, _startIndex, endIndex) => getTokenText(tokens, endIndex - 1) !== '-',
    examples: ['M-W-F', 'M-T-W-Th'],
  }),
  defineRule({
    id: 'weekday-code-pair',
    category: 'weekdays',
    pattern: '<weekdayCodes> /|,|& <weekdayCodes>',
    createValue: (first, second) => createList([...first, ...second], true),
    examples: ['T/Th'],
  }),
  defineRule({
    id: 'spaced-weekday-codes',
    category: 'weekdayCodes',
    pattern: '<weekdayCodes> <weekdayCodes>',
    createValue: (first, rest) => (first.length === 1 && (first[0] ?? 7) < (rest[0] ?? 0) ? [...first, ...rest] : null),
    isApplicable: (tokens, startIndex) => tokens[startIndex]?.isCapitalized === true,
    examples: ['M W F', 'Tu Th'],
    counterexamples: ['F M'],
  }),
  defineRule({
    id: 'weekday-code-list',
    category: 'weekdays',
    pattern: '<weekdays> /|,|& <weekdayCodes>',
    createValue: ({ weekdays }, codes) => createList([...weekdays, ...codes], true),
    examples: ['M/W/F'],
  }),
];
