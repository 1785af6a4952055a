import { APPROXIMATELY, isNotBeforeName, keepValue, returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import type { Duration } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';
import { isEventNoun } from '../lexicon/event-nouns';

const COMPOUND_HEADS = defineWords('old olds of off out end');
const MAX_UNIT_COUNT = 500;

function multiplyUnit(count: number, { amount, unit }: Duration): Duration | null {
  if (count <= 0 || count > MAX_UNIT_COUNT) return null;
  if (unit === 'week' && !Number.isInteger(count)) return { amount: Math.round(count * amount * 7), unit: 'day' };
  if (unit === 'year' && !Number.isInteger(count)) return { amount: Math.round(count * 12), unit: 'month' };
  return { amount: Math.ceil(count * amount), unit };
}

function getMinuteCount({ amount, unit }: Duration): number | null {
  return unit === 'minute' ? amount : null;
}

const createLengthRules = (): Rule[] => [
  defineRule({
    id: 'number-unit',
    category: 'length',
    pattern: '<number> -|more? <unit>',
    createValue: multiplyUnit,
    examples: ['90 minutes', 'two-hour', '3 days'],
    counterexamples: ['0 days', '9999 years'],
  }),
  defineRule({
    id: 'decimal-unit',
    category: 'length',
    pattern: '<decimal> -? <unit>',
    createValue: multiplyUnit,
    examples: ['1.5 hours'],
  }),
  defineRule({
    id: 'single-unit',
    category: 'length',
    pattern: '(a|an|the whole|the entire|a whole|a full) <unit>',
    createValue: keepValue,
    examples: ['an hour', 'a fortnight'],
  }),
  defineRule({
    id: 'couple-of-units',
    category: 'length',
    pattern: 'a? couple of? <unit>',
    createValue: (unit) => multiplyUnit(2, unit),
    examples: ['a couple of hours'],
  }),
  defineRule({
    id: 'few-units',
    category: 'length',
    pattern: 'a few <unit>',
    createValue: (unit) => multiplyUnit(3, unit),
    examples: ['a few days'],
  }),
  defineRule({
    id: 'half-hour',
    category: 'length',
    pattern: 'a? half|1/2 an|a|-? hour|hr',
    createValue: () => ({ amount: 30, unit: 'minute' }),
    examples: ['half an hour', 'a half hour'],
  }),
  defineRule({
    id: 'quarter-hour',
    category: 'length',
    pattern: 'a? quarter (of an)? hour',
    createValue: () => ({ amount: 15, unit: 'minute' }),
    examples: ['a quarter of an hour'],
  }),
  defineRule({
    id: 'three-quarters-hour',
    category: 'length',
    pattern: '(three quarters|3 quarters|3/4) of an hour',
    createValue: () => ({ amount: 45, unit: 'minute' }),
    examples: ['three quarters of an hour'],
  }),
  defineRule({
    id: 'number-and-half-unit',
    category: 'length',
    pattern: '<number> (and a half|and half|and 1/2|1/2|½) <unit>',
    createValue: (count, unit) => multiplyUnit(count + 0.5, unit),
    examples: ['two and a half hours'],
  }),
  defineRule({
    id: 'hours-and-half',
    category: 'length',
    pattern: '<length> and a half',
    createValue: ({ amount, unit }) =>
      unit === 'minute' ? { amount: amount + 30, unit } : multiplyUnit(amount + 0.5, { amount: 1, unit }),
    examples: ['an hour and a half'],
  }),
  defineRule({
    id: 'hours-and-bare-minutes',
    category: 'length',
    pattern: '<length> and? <minute>',
    createValue: ({ amount, unit }, minuteCount) =>
      unit === 'minute' && amount % 60 === 0 && minuteCount % 15 === 0 ? { amount: amount + minuteCount, unit } : null,
    isApplicable: isNotBeforeName,
    examples: ['1 hr 30'],
    counterexamples: ['1 hr 30 guests'],
  }),
  defineRule({
    id: 'hours-and-minutes',
    category: 'length',
    pattern: '<length> and? <number> minutes|minute|mins|min|m',
    createValue: ({ amount, unit }, minuteCount) =>
      unit === 'minute' && amount % 60 === 0 && minuteCount < 60 ? { amount: amount + minuteCount, unit } : null,
    examples: ['1 hour and 15 minutes', '1h 20m'],
  }),
];

export const createDurationRules = (): Rule[] => [
  ...createLengthRules(),
  defineRule({
    id: 'for-length',
    category: 'duration',
    pattern: `(for|for at least|for up to|for no more than|for the next|for next|over the next|lasting|lasts|last|lasting for|lasts for|takes|take|duration|duration :) ${APPROXIMATELY}? <length> long?`,
    createValue: keepValue,
    isApplicable: (tokens, _startIndex, endIndex) =>
      !COMPOUND_HEADS.has(getTokenText(tokens, endIndex)) &&
      !(getTokenText(tokens, endIndex - 2) === 'a' && isEventNoun(getTokenText(tokens, endIndex))),
    examples: ['for 2 hours', 'lasts about an hour', 'for the next six weeks'],
    counterexamples: ['for 5 year olds', 'for a night of music', 'for a day trip'],
  }),
  defineRule({
    id: 'coming-minutes',
    category: 'duration',
    pattern: 'for? the next <length>',
    createValue: (length) => (length.unit === 'minute' ? { ...length, startsNow: true } : null),
    examples: ['the next two hours'],
    counterexamples: ['the next two days'],
  }),
  defineRule({
    id: 'length',
    category: 'duration',
    pattern: '<length> (long|- long)?',
    createValue: keepValue,
    isLatent: returnTrue,
    examples: ['45 min', 'two hours long'],
  }),
  defineRule({
    id: 'all-day',
    category: 'duration',
    pattern: '(all|the whole|the entire|for the whole|for the entire) -? day long?',
    createValue: () => ({ amount: 1, unit: 'day' }),
    examples: ['all day', 'all-day'],
  }),
  defineRule({
    id: 'in-minutes',
    category: 'relativeTime',
    pattern: `(in|within|after|in another|in the next|within the next) ${APPROXIMATELY}? <length> (time|'s time|' time)?`,
    createValue: getMinuteCount,
    examples: ['in 20 minutes', 'in half an hour'],
    counterexamples: ['in 2 days'],
  }),
  defineRule({
    id: 'within-the-hour',
    category: 'relativeTime',
    pattern: '(in the next|within the next|within the) hour',
    createValue: () => 60,
    examples: ['within the hour'],
  }),
  defineRule({
    id: 'minutes-from-now',
    category: 'relativeTime',
    pattern: 'in|for? <length> from now',
    createValue: getMinuteCount,
    examples: ['two hours from now'],
  }),
  defineRule({
    id: 'this-time',
    category: 'relativeTime',
    pattern: 'at|by|around? this time',
    createValue: () => 0,
    isApplicable: (tokens, _startIndex, endIndex) =>
      hasCategory(tokens[endIndex], 'relativeDay') || hasCategory(tokens[endIndex], 'weekday'),
    examples: ['{this time} tomorrow'],
    counterexamples: ['this time it is at 5'],
  }),
  defineRule({
    id: 'starting-now',
    category: 'relativeTime',
    pattern: 'from|starting|between|right now',
    createValue: () => 0,
    isLatent: (_minutes, tokens, startIndex) => tokens[startIndex]?.text !== 'starting',
    examples: ['starting now', '{from now} until 5'],
    counterexamples: ['from now on'],
  }),
];
