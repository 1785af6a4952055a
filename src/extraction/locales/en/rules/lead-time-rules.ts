import { defineRule, type Rule } from '../../../grammar/rule';
import type { Duration } from '../../../grammar/values';
import { MINUTES_PER_DAY } from '../../../resolution/calendar-math';

const DAYS_PER_UNIT = { day: 1, night: 1, week: 7, month: 30, year: 365 };

function getMinuteCount({ amount, unit }: Duration): number {
  return unit === 'minute' ? amount : amount * DAYS_PER_UNIT[unit] * MINUTES_PER_DAY;
}

export const createLeadTimeRules = (): Rule[] => [
  defineRule({
    id: 'length-before',
    category: 'leadTime',
    pattern:
      '(for|about|at least)? <length> (before|before hand|beforehand|prior|prior to|earlier|early|ahead|ahead of|ahead of time|in advance|in advance of)',
    createValue: getMinuteCount,
    examples: ['30 minutes before', 'a day in advance', 'half an hour early'],
  }),
  defineRule({
    id: 'length-of-warning',
    category: 'leadTime',
    pattern: "<length> ('s|')? advance? (warning|reminder|alert|alarm|notice|notification|heads up|heads - up)",
    createValue: getMinuteCount,
    examples: ['15 minute reminder', "an hour's notice"],
  }),
  defineRule({
    id: 'day-before',
    category: 'leadTime',
    pattern: 'the day|night|evening before|prior',
    createValue: () => MINUTES_PER_DAY,
    examples: ['the day before'],
  }),
];
