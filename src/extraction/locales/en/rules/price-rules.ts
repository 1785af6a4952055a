import { hasNoSpaces, returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';

const CURRENCY_SYMBOL = '$|£|€|₹|rs|usd|inr';

export const createPriceRules = (): Rule[] => [
  defineRule({
    id: 'integer-price',
    category: 'price',
    pattern: `${CURRENCY_SYMBOL} <digits>`,
    createValue: returnTrue,
    examples: ['$10', '£ 5'],
  }),
  defineRule({
    id: 'decimal-price',
    category: 'price',
    pattern: `${CURRENCY_SYMBOL} <decimal>`,
    createValue: returnTrue,
    examples: ['$7.30'],
  }),
  defineRule({
    id: 'price-pair',
    category: 'price',
    pattern: `${CURRENCY_SYMBOL} <numericDate>`,
    createValue: returnTrue,
    examples: ['$10/12'],
  }),
  defineRule({
    id: 'price-continuation',
    category: 'price',
    pattern: '<price> -|, <digits>',
    createValue: returnTrue,
    isApplicable: hasNoSpaces,
    examples: ['$5-10', '$1,200'],
  }),
  defineRule({
    id: 'price-in-words',
    category: 'price',
    pattern: '<number> dollars|dollar|bucks|euros|quid|€',
    createValue: returnTrue,
    examples: ['twelve dollars'],
  }),
];
