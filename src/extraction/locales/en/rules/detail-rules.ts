import { hasNoSpaces, returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';

const CURRENCY_SYMBOL = '$|£|€|₹|rs|usd|inr';
const NUMBERED_NOUN = 'age|ages|aged|grade|grades|years|chapter|chapters|page|pages|pp|verse|verses|size|sizes|levels';
const SCRIPTURE_BOOK =
  'genesis|exodus|psalm|psalms|proverbs|isaiah|jeremiah|acts|romans|corinthians|galatians|ephesians|philippians|hebrews|revelation';

function createDigitCountPredicate(minCount: number, maxCount: number): MatchPredicate {
  return (tokens, startIndex, endIndex) => {
    let digitCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      if (tokens[index]?.kind === 'number') digitCount += getTokenText(tokens, index).length;
    }
    return digitCount >= minCount && digitCount <= maxCount && getTokenText(tokens, endIndex - 1).length >= 3;
  };
}

const hasPhoneDigitCount = createDigitCountPredicate(10, 13);

const createContactRules = (): Rule[] => [
  defineRule({
    id: 'link',
    category: 'link',
    pattern: '<url>',
    createValue: returnTrue,
    examples: ['https://example.com/3/14', 'www.example.org', 'example.com/may-5'],
    counterexamples: ['at 5.Come early'],
  }),
  defineRule({
    id: 'email-address',
    category: 'contact',
    pattern: '<emailAddress>',
    createValue: () => 'email',
    examples: ['may5@example.org'],
    counterexamples: ['lunch@noon'],
  }),
  defineRule({
    id: 'phone-number',
    category: 'contact',
    pattern: '(+|1 -|+ 1|+ 1 -)? <phoneNumber>',
    createValue: () => 'phone',
    examples: ['555-010-1230', '1-800-555-0100', '5550101230'],
  }),
  defineRule({
    id: 'phone-with-area-code',
    category: 'contact',
    pattern: '(+ 1)? [ <digits> ] -? <digits> -|.? <digits>?',
    createValue: () => 'phone',
    isApplicable: hasPhoneDigitCount,
    examples: ['(555) 010-1230'],
  }),
  defineRule({
    id: 'grouped-phone-number',
    category: 'contact',
    pattern: '<digits> <digits> -? <digits>?',
    createValue: () => 'phone',
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, startIndex).length >= 3 &&
      !hasCategory(tokens[startIndex], 'year') &&
      hasPhoneDigitCount(tokens, startIndex, endIndex),
    examples: ['020 7946 0100', '07700 900123'],
    counterexamples: ['2027 1900-2100'],
  }),
  defineRule({
    id: 'international-phone-number',
    category: 'contact',
    pattern: '+ <digits> -? <digits> <digits>? <digits>?',
    createValue: () => 'phone',
    isApplicable: hasPhoneDigitCount,
    examples: ['+44 20 7946 0100'],
  }),
  defineRule({
    id: 'local-phone-number',
    category: 'contact',
    pattern: '<digits> - <digits>',
    createValue: (exchange, line) =>
      exchange >= 200 && exchange <= 999 && ((exchange % 100) % 15 !== 0 || (line % 100) % 15 !== 0) ? 'phone' : null,
    isApplicable: createDigitCountPredicate(7, 7),
    examples: ['555-0123'],
    counterexamples: ['930-1130'],
  }),
];

const createPriceRules = (): Rule[] => [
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

const createQuantityRules = (): Rule[] => [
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

export const createDetailRules = (): Rule[] => [
  ...createContactRules(),
  ...createPriceRules(),
  ...createQuantityRules(),
];
