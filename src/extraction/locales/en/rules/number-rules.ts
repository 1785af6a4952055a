import { keepValue } from './pattern-parts';
import { expandYear } from '../../../grammar/numeric-senses';
import { defineRule, type Rule } from '../../../grammar/rule';

export const createNumberRules = (): Rule[] => [
  defineRule({
    id: 'compound-number',
    category: 'compoundNumber',
    pattern: '<tensWord> -? <digitWord>',
    createValue: (tens, digit) => tens + digit,
    examples: ['twenty five', 'forty-five'],
  }),
  defineRule({
    id: 'number-in-words',
    category: 'number',
    pattern: '<compoundNumber>',
    createValue: keepValue,
    examples: ['ninety nine'],
  }),
  defineRule({
    id: 'day-in-words',
    category: 'day',
    pattern: '<compoundNumber>',
    createValue: (day) => (day <= 31 ? day : null),
    examples: ['thirty one'],
    counterexamples: ['thirty two'],
  }),
  defineRule({
    id: 'minute-in-words',
    category: 'minute',
    pattern: '<compoundNumber>',
    createValue: (minute) => (minute < 60 ? minute : null),
    examples: ['fifty nine'],
    counterexamples: ['sixty one'],
  }),
  defineRule({
    id: 'minute-with-zero',
    category: 'minute',
    pattern: 'oh|o|zero <digitWord>',
    createValue: keepValue,
    examples: ['oh five'],
  }),
  defineRule({
    id: 'compound-ordinal',
    category: 'compoundOrdinal',
    pattern: '<tensWord> -? <ordinal>',
    createValue: (tens, ordinal) => (ordinal < 10 && tens + ordinal <= 31 ? tens + ordinal : null),
    examples: ['twenty-second', 'thirty first'],
    counterexamples: ['thirty third', 'twenty tenth'],
  }),
  defineRule({
    id: 'ordinal-in-words',
    category: 'ordinal',
    pattern: '<compoundOrdinal>',
    createValue: keepValue,
    examples: ['twenty ninth'],
  }),
  defineRule({
    id: 'ordinal-day-in-words',
    category: 'day',
    pattern: '<compoundOrdinal>',
    createValue: keepValue,
    examples: ['twenty ninth'],
  }),
  defineRule({
    id: 'year-in-pairs',
    category: 'year',
    pattern: 'twenty <number>',
    createValue: (year) => (year >= 10 && year < 60 ? 2000 + year : null),
    examples: ['twenty twenty eight'],
    counterexamples: ['twenty five'],
  }),
  defineRule({
    id: 'year-in-thousands',
    category: 'year',
    pattern: 'two thousand and? <number>',
    createValue: (year) => (year < 100 ? 2000 + year : null),
    examples: ['two thousand and thirty'],
  }),
  defineRule({
    id: 'year-with-apostrophe',
    category: 'year',
    pattern: "' <digits>",
    createValue: (year) => (year >= 10 && year < 100 ? expandYear(year) : null),
    examples: ['’27'],
    counterexamples: ["5'4"],
  }),
];
