import { isNotBeforeName, keepValue } from './pattern-parts';
import { createPeriod } from './period-rules';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';
import { createAnaphoricDate, createWeekdayDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';

const LATER = '(later|after that|afterwards)';
/** Words that can follow "the day after" without being its object. */
const NON_OBJECTS = defineWords('at from around by for and i we instead then');

const hasNoObject: MatchPredicate = (tokens, _startIndex, endIndex) =>
  (tokens[endIndex]?.kind !== 'word' && tokens[endIndex]?.kind !== 'number') ||
  getTokenText(tokens, endIndex - 1) === 'that' ||
  NON_OBJECTS.has(getTokenText(tokens, endIndex));

/** Days and times that count from the event before them in the text, and otherwise from the reference time. */
export const createAnaphoricRules = (): Rule[] => [
  defineRule({
    id: 'next-day',
    category: 'date',
    pattern: 'the? next|following day',
    createValue: () => createAnaphoricDate({ amount: 1, unit: 'day' }),
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, startIndex) === 'the' || isNotBeforeName(tokens, startIndex, endIndex),
    examples: ['the next day'],
    counterexamples: ['next day delivery'],
  }),
  defineRule({
    id: 'next-day-part',
    category: 'date',
    pattern: 'the? next|following <dayPartName>',
    createValue: () => createAnaphoricDate({ amount: 1, unit: 'day' }),
    examples: ['the next morning'],
  }),
  defineRule({
    id: 'unit-after',
    category: 'date',
    pattern: 'the <unit> after that?',
    createValue: (unit) => (unit.unit === 'minute' ? null : createAnaphoricDate(unit)),
    isApplicable: hasNoObject,
    examples: ['the day after', 'the week after that'],
    counterexamples: ['the day after my exam', 'the hour after'],
  }),
  defineRule({
    id: 'days-later',
    category: 'date',
    pattern: `in? <length> ${LATER}`,
    createValue: (length) => (length.unit === 'minute' ? null : createAnaphoricDate(length)),
    examples: ['two days later', 'three weeks after that'],
  }),
  defineRule({
    id: 'minutes-later',
    category: 'relativeTime',
    pattern: `in|for? <length> ${LATER}`,
    createValue: ({ amount, unit }) => (unit === 'minute' ? amount : null),
    examples: ['two hours later'],
  }),
  defineRule({
    id: 'following-weekday',
    category: 'date',
    pattern: '(the next|the following|following) <weekday>',
    createValue: (weekday) => ({ ...createWeekdayDate(weekday, 'next'), isAnaphoric: true as const }),
    examples: ['the following Friday'],
  }),
  defineRule({
    id: 'weekday-after',
    category: 'date',
    pattern: 'the <weekday> after that?',
    createValue: (weekday) => ({ ...createWeekdayDate(weekday), isAnaphoric: true as const }),
    isApplicable: hasNoObject,
    examples: ['the Monday after'],
    counterexamples: ['the Monday after lunch'],
  }),
  defineRule({
    id: 'following-period',
    category: 'period',
    pattern: 'the following <unit>',
    createValue: ({ unit }) => {
      const period = createPeriod(unit, 1);
      return period && { ...period, isAnaphoric: true as const };
    },
    examples: ['the following week'],
  }),
  defineRule({
    id: 'that-day-part',
    category: 'dayPart',
    pattern: '(that|later that|earlier that|that same|the same) <dayPartName>',
    createValue: keepValue,
    // "Remind me that morning" states the reminder's time.
    isApplicable: (tokens, startIndex, endIndex) =>
      startIndex > 0 &&
      !['me', 'reminder'].includes(getTokenText(tokens, startIndex - 1)) &&
      !hasCategory(tokens[endIndex], 'name'),
    examples: ['dinner {that evening}'],
    counterexamples: ['remind me that morning', 'at that night club'],
  }),
];
