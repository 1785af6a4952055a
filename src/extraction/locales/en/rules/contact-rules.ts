import { returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory } from '../../../grammar/token';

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

export const createContactRules = (): Rule[] => [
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
