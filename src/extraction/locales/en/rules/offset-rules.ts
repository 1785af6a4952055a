import { APPROXIMATELY, returnTrue } from './pattern-parts';
import { definePhrases } from '../../../grammar/phrase-set';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory, type Token } from '../../../grammar/token';
import { createDayOffset, type DateExpression, type Duration, type OffsetDate } from '../../../grammar/values';

const STAYS = definePhrases('away|out|off|gone|leave|vacation|holiday|stay|staying|closed|town|office for');

/** The length in "away for 3 days from Monday" measures a stay that starts on the date. */
function isLengthOfStay(tokens: readonly Token[], lengthIndex: number): boolean {
  return getTokenText(tokens, lengthIndex + 1) === 'nights' || STAYS.startsAt(tokens, lengthIndex - 2);
}

/** After "remind me", a length is a lead time unless a task follows the date. */
const isNotReminder: MatchPredicate = (tokens, startIndex, endIndex) =>
  getTokenText(tokens, endIndex) === 'to' ||
  (getTokenText(tokens, startIndex - 1) !== 'me' && getTokenText(tokens, startIndex - 2) !== 'me');

function createOffsetDate(offset: Duration, base: DateExpression | null = null): OffsetDate | null {
  return offset.unit === 'minute' ? null : { type: 'offset', base, offset };
}

export const createOffsetRules = (): Rule[] => [
  defineRule({
    id: 'not-day-but-day-after',
    category: 'date',
    pattern: 'not <date> (, but|but|,) (the day after|the day after that|the next day)',
    createValue: (date) => createDayOffset(1, date),
    examples: ['not tomorrow but the day after'],
  }),
  defineRule({
    id: 'relative-day',
    category: 'date',
    pattern: 'later? <relativeDay>',
    createValue: (dayCount) => createDayOffset(dayCount),
    isLatent: (_date, tokens, startIndex, endIndex) =>
      (tokens[startIndex]?.isCapitalized === true || getTokenText(tokens, endIndex) === 'show') &&
      getTokenText(tokens, startIndex - 1) === 'the' &&
      hasCategory(tokens[endIndex], 'name'),
    examples: ['today', 'later tonight', 'tmrw', 'tomorrrow'],
    counterexamples: ['the Tonight Show'],
  }),
  defineRule({
    id: 'texted-tomorrow',
    category: 'date',
    pattern: '2 morrow|moro|mrw',
    createValue: () => createDayOffset(1),
    examples: ['2morrow'],
  }),
  defineRule({
    id: 'this-day-part',
    category: 'date',
    pattern: 'later? this <dayPartName>',
    createValue: () => createDayOffset(0),
    examples: ['this evening'],
  }),
  defineRule({
    id: 'in-days',
    category: 'date',
    pattern: `in|within|after ${APPROXIMATELY}? <length> (time|'s time|' time)?`,
    createValue: (length) => createOffsetDate(length),
    examples: ['in 3 days', "in two weeks' time", 'in about a month'],
    counterexamples: ['in 3 hours'],
  }),
  defineRule({
    id: 'in-two-lengths',
    category: 'date',
    pattern: 'in <length> and|,? <length>',
    createValue: (first, second) =>
      first.unit === 'minute' ? null : createOffsetDate(second, createOffsetDate(first)),
    examples: ['in a week and two days'],
  }),
  defineRule({
    id: 'days-from-now',
    category: 'date',
    pattern: 'in? <length> (from now|hence)',
    createValue: (length) => createOffsetDate(length),
    examples: ['six weeks from now'],
  }),
  defineRule({
    id: 'days-ago',
    category: 'date',
    pattern: '<length> ago',
    createValue: ({ amount, unit }) => createOffsetDate({ amount: -amount, unit }),
    isLatent: returnTrue,
    examples: ['two days ago'],
  }),
  defineRule({
    id: 'days-after-date',
    category: 'date',
    pattern: 'in? <length> from|after <date>',
    createValue: createOffsetDate,
    isApplicable: (tokens, startIndex) => !isLengthOfStay(tokens, startIndex),
    examples: ['a week from Thursday', '10 days after May 2'],
    counterexamples: ['2 nights from Friday', 'away for 3 days from Monday'],
  }),
  defineRule({
    id: 'weeks-on-date',
    category: 'date',
    pattern: '<length> on? <date>',
    createValue: (length, date) =>
      length.unit === 'week' && (date.type === 'weekday' || date.type === 'offset')
        ? createOffsetDate(length, date)
        : null,
    isApplicable: (tokens, startIndex) =>
      !['for', 'in', 'every', 'once', 'twice', 'times', 'next'].includes(getTokenText(tokens, startIndex - 1)),
    examples: ['a week on Friday', 'two weeks tomorrow'],
    counterexamples: ['once a week on Friday'],
  }),
  defineRule({
    id: 'day-and-week',
    category: 'date',
    pattern: '<relativeDay> week',
    createValue: (dayCount) => createDayOffset(dayCount + 7),
    examples: ['tomorrow week'],
  }),
  defineRule({
    id: 'compound-offset',
    category: 'date',
    pattern: '<length> and <date>',
    createValue: (length, date) =>
      date.type === 'offset' && date.offset.unit !== length.unit
        ? createOffsetDate(date.offset, createOffsetDate(length, date.base))
        : null,
    isApplicable: (tokens, startIndex) => getTokenText(tokens, startIndex - 1) !== 'for',
    examples: ['two weeks and three days from now'],
  }),
  defineRule({
    id: 'days-before-date',
    category: 'date',
    pattern: '<length> (before|prior to) <date>',
    createValue: ({ amount, unit }, date) => createOffsetDate({ amount: -amount, unit }, date),
    isApplicable: isNotReminder,
    examples: ['three days before Easter'],
    counterexamples: ['remind me 3 days before May 2'],
  }),
  defineRule({
    id: 'day-after-date',
    category: 'date',
    pattern: 'the? day after <date>',
    createValue: (date) => createDayOffset(1, date),
    examples: ['the day after tomorrow'],
  }),
  defineRule({
    id: 'day-before-date',
    category: 'date',
    pattern: 'the? day|night before <date>',
    createValue: (date) => createDayOffset(-1, date),
    isApplicable: isNotReminder,
    examples: ['the day before Thanksgiving'],
  }),
];
