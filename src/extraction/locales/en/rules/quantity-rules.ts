import { hasNoSpaces, returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { hasCategory } from '../../../grammar/token';

const NUMBERED_NOUN = 'age|ages|aged|grade|grades|years|chapter|chapters|page|pages|pp|verse|verses|size|sizes|levels';

const SCRIPTURE_BOOK =
  'genesis|exodus|psalm|psalms|proverbs|isaiah|jeremiah|acts|romans|corinthians|galatians|ephesians|philippians|hebrews|revelation';

export const createQuantityRules = (): Rule[] => [
  defineRule({
    id: 'numbered-range',
    category: 'quantity',
    pattern: `${NUMBERED_NOUN} :|from? <number> -|to|through|and|& <number>`,
    createValue: returnTrue,
    examples: ['ages 5-12', 'chapters 3 to 5'],
  }),
  defineRule({
    id: 'numbered-item',
    category: 'quantity',
    pattern:
      '(age|aged|grade|chapter|page|number|#|episode|season|level|round|part|phase|gate|platform|track|seat|terminal) <digits> <letter>?',
    createValue: returnTrue,
    isApplicable: (tokens, startIndex, endIndex) =>
      hasNoSpaces(tokens, startIndex + 1, endIndex) &&
      (!hasCategory(tokens[endIndex], 'month') || hasCategory(tokens[endIndex + 1], 'day')),
    examples: ['grade 5', 'gate 9A'],
    counterexamples: ['new season 5 March'],
  }),
  defineRule({
    id: 'age-range',
    category: 'quantity',
    pattern: '<number> -|to <number> years|yrs|year|months',
    createValue: returnTrue,
    examples: ['3-5 years'],
  }),
  defineRule({
    id: 'one-on-one',
    category: 'quantity',
    pattern: '(1 on 1|one on one|1 - on - 1|one - on - one|1 : 1|one to one|1 to 1|1 - 1|24/7|7 - eleven)',
    createValue: returnTrue,
    examples: ['1 on 1', '1:1', '24/7'],
  }),
  defineRule({
    id: 'scripture-verse',
    category: 'quantity',
    pattern: `${SCRIPTURE_BOOK} <clock>`,
    createValue: ({ meridiem }) => (meridiem === null ? true : null),
    examples: ['Romans 12:10'],
    counterexamples: ['Lunch 12:10'],
  }),
];
