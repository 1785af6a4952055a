import { APPROXIMATELY, isNotCount, keepValue, RANGE_SEPARATOR } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory, type Token } from '../../../grammar/token';
import type { ClockTime, TimeRange } from '../../../grammar/values';

function isDottedTime(token: Token | undefined): boolean {
  return token !== undefined && /\.(?:00|15|30|45)$/.test(token.text);
}

function isPhonePrefix(tokens: readonly Token[], index: number): boolean {
  return /^\d(?!00|15|30|45)\d\d$/.test(getTokenText(tokens, index)) && getTokenText(tokens, index + 2).length === 4;
}

function createRange(start: ClockTime, end: ClockTime): TimeRange {
  return { start, end };
}

export const createTimeRangeRules = (): Rule[] => [
  defineRule({
    id: 'clock-range',
    category: 'clockRange',
    pattern: `<clock> ${RANGE_SEPARATOR} ${APPROXIMATELY}? <clock>`,
    createValue: createRange,
    isApplicable: (tokens, startIndex, endIndex) =>
      isNotCount(tokens, startIndex, endIndex) &&
      !isPhonePrefix(tokens, startIndex) &&
      !(hasCategory(tokens[startIndex], 'year') && hasCategory(tokens[endIndex - 1], 'year')),
    examples: ['7–9pm', '9 till 4', '8:30am to noon'],
    counterexamples: ['5-10 people', '2020-2025', '555-1230'],
  }),
  defineRule({
    id: 'open-clock-range',
    category: 'clockRange',
    pattern: `<clock> ${RANGE_SEPARATOR} close|closing|whenever|dusk|dark`,
    createValue: (start) => ({ start: { ...start, isBare: false }, end: null }),
    examples: ['9 till close'],
  }),
  defineRule({
    id: 'clock-until-late',
    category: 'clockRange',
    pattern: `<clock> ${RANGE_SEPARATOR} late`,
    createValue: (start) => ({
      start: {
        ...start,
        meridiem: start.meridiem ?? (start.hour < 11 && !start.hasLeadingZero ? 'pm' : null),
        isBare: false,
      },
      end: null,
    }),
    examples: ['9 till late'],
  }),
  defineRule({
    id: 'clock-onwards',
    category: 'clockRange',
    pattern: '<clock> onwards|onward',
    createValue: (start) => ({ start, end: null }),
    examples: ['6pm onwards'],
  }),
  defineRule({
    id: 'time-range',
    category: 'timeRange',
    pattern: '<clockRange>',
    createValue: keepValue,
    isLatent: ({ start, end }, tokens, startIndex, endIndex) =>
      start.isBare &&
      (end?.isBare ?? true) &&
      !(isDottedTime(tokens[startIndex]) && isDottedTime(tokens[endIndex - 1])),
    examples: ['7-9pm', '9a-5p', '2 - 4', '2.00 to 3.30'],
    counterexamples: ['won 2-1'],
  }),
  defineRule({
    id: 'from-time-range',
    category: 'timeRange',
    pattern: `(from|at|@|between|around|time :|starting at|starts at) ${APPROXIMATELY}? <clockRange>`,
    createValue: keepValue,
    examples: ['from 2 to 4', 'at 6-8'],
  }),
  defineRule({
    id: 'between-times',
    category: 'timeRange',
    pattern: 'between|from <clock> and|& <clock>',
    createValue: createRange,
    isApplicable: isNotCount,
    examples: ['between 1 and 3'],
    counterexamples: ['between 5 and 10 people'],
  }),
];
