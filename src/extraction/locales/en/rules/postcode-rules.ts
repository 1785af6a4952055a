import { returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import type { Address } from '../../../grammar/values';
import { FOUR_DIGIT_POSTCODE_REGIONS, LARGE_CITIES } from '../lexicon/address-words';

const UK_OR_CANADIAN_POSTCODE = /^(?:[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d)$/;

const POSTCODE: Address = { hasStreet: false, hasPostcode: true };

function joinTokens(tokens: readonly Token[], startIndex: number, endIndex: number): string {
  return tokens
    .slice(startIndex, endIndex)
    .map((token, offset) => (offset === 0 || isAttached(tokens, startIndex + offset) ? '' : ' ') + token.text)
    .join('');
}

const isAlphanumericPostcode: MatchPredicate = (tokens, startIndex, endIndex) =>
  isAttached(tokens, startIndex) && UK_OR_CANADIAN_POSTCODE.test(joinTokens(tokens, startIndex - 1, endIndex));

export const createPostcodeRules = (): Rule[] => [
  defineRule({
    id: 'region-postcode',
    category: 'address',
    pattern: '<region> ,|.? <digits>',
    createValue: () => POSTCODE,
    isApplicable: (tokens, startIndex, endIndex) => {
      const digitCount = getTokenText(tokens, endIndex - 1).length;
      if (!tokens[startIndex]?.isCapitalized && !hasCategory(tokens[startIndex], 'name')) return false;
      return (
        digitCount === 5 || (digitCount === 4 && FOUR_DIGIT_POSTCODE_REGIONS.has(getTokenText(tokens, startIndex)))
      );
    },
    examples: ['IL 62701', 'Texas, 78701', 'NSW 2010'],
    counterexamples: ['in 10000 steps', 'CA 2027'],
  }),
  defineRule({
    id: 'extended-zip-code',
    category: 'address',
    pattern: '<address> - <digits>',
    createValue: (address) => (address.hasPostcode ? address : null),
    isApplicable: (tokens, _startIndex, endIndex) =>
      isAttached(tokens, endIndex - 1) && getTokenText(tokens, endIndex - 1).length === 4,
    examples: ['IL 62701-1234'],
  }),
  defineRule({
    id: 'uk-postcode',
    category: 'address',
    pattern: '<digits> <letter>? <digits> <name>',
    createValue: () => POSTCODE,
    isApplicable: isAlphanumericPostcode,
    examples: ['BS{1 4DJ}', 'SW{1A 2AA}'],
    counterexamples: ['B2 7pm'],
  }),
  defineRule({
    id: 'uk-postcode-ordinal-form',
    category: 'address',
    pattern: '<digits> <letter>? <ordinal>',
    createValue: () => POSTCODE,
    isApplicable: isAlphanumericPostcode,
    examples: ['BS{1 4ST}'],
  }),
  defineRule({
    id: 'canadian-postcode',
    category: 'address',
    pattern: '<digits> <letter> <digits> <letter> <digits>',
    createValue: () => POSTCODE,
    isApplicable: isAlphanumericPostcode,
    examples: ['M{5V 2T6}'],
  }),
  defineRule({
    id: 'city-postcode',
    category: 'address',
    pattern: '-|,? <postcodeDigits>',
    createValue: () => POSTCODE,
    isApplicable: (tokens, startIndex) => LARGE_CITIES.has(getTokenText(tokens, startIndex - 1)),
    examples: ['Pune {- 411001}', 'Denver {80202}'],
    counterexamples: ['order 411001'],
  }),
  defineRule({
    id: 'spaced-city-postcode',
    category: 'address',
    pattern: '-|,? <digits> <digits>',
    createValue: () => POSTCODE,
    isApplicable: (tokens, startIndex, endIndex) =>
      LARGE_CITIES.has(getTokenText(tokens, startIndex - 1)) &&
      /^\d{3} \d{3}$/.test(joinTokens(tokens, endIndex - 2, endIndex)) &&
      tokens[endIndex]?.kind !== 'number',
    examples: ['Pune {- 411 001}'],
    counterexamples: ['Denver 303 555 0100'],
  }),
  defineRule({
    id: 'town-region',
    category: 'address',
    pattern: ', <region>',
    createValue: () => ({ hasStreet: false, hasPostcode: false }),
    isLatent: returnTrue,
    isApplicable: (tokens, startIndex, endIndex) =>
      getToken(tokens, startIndex - 1)?.isCapitalized === true &&
      hasCategory(getToken(tokens, startIndex - 1), 'name') &&
      tokens[endIndex - 1]?.isCapitalized === true &&
      !hasCategory(tokens[endIndex], 'name'),
    examples: ['Salem{, OR}'],
    counterexamples: ['Tea, or coffee'],
  }),
];
