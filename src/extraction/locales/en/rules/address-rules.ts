import { returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import type { Address } from '../../../grammar/values';
import { AMBIGUOUS_STREET_SUFFIXES, FOUR_DIGIT_POSTCODE_REGIONS, LARGE_CITIES } from '../lexicon/address-words';

const UK_OR_CANADIAN_POSTCODE = /^(?:[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d)$/;
const STREET: Address = { hasStreet: true, hasPostcode: false };
const POSTCODE: Address = { hasStreet: false, hasPostcode: true };
const ROOM_NOUN = 'room|rm|suite|ste|apt|apartment|unit|flat|building|bldg|floor';

function joinTokens(tokens: readonly Token[], startIndex: number, endIndex: number): string {
  return tokens
    .slice(startIndex, endIndex)
    .map((token, offset) => (offset === 0 || isAttached(tokens, startIndex + offset) ? '' : ' ') + token.text)
    .join('');
}

const isAlphanumericPostcode: MatchPredicate = (tokens, startIndex, endIndex) =>
  isAttached(tokens, startIndex) && UK_OR_CANADIAN_POSTCODE.test(joinTokens(tokens, startIndex - 1, endIndex));

/** Rejects "10 minute drive" and "2027 Food Drive", and "3 see Dr Lee" where "Dr" is a title. */
const isStreetAddress: MatchPredicate = (tokens, startIndex, endIndex) => {
  if (hasCategory(tokens[startIndex + 1], 'unit') || ['k', 'km', 'mile'].includes(getTokenText(tokens, startIndex + 1)))
    return false;
  if (
    hasCategory(getToken(tokens, startIndex - 1), 'month') &&
    hasCategory(tokens[startIndex], 'day') &&
    !hasCategory(getToken(tokens, startIndex - 2), 'day') &&
    getTokenText(tokens, startIndex - 2) !== 'of'
  )
    return false;
  // In "12 Elm Rd St Albans" the second suffix starts the town.
  if (
    endIndex - startIndex > 3 &&
    hasCategory(getToken(tokens, endIndex - 2), 'streetSuffix') &&
    !AMBIGUOUS_STREET_SUFFIXES.has(getTokenText(tokens, endIndex - 2))
  )
    return false;
  if (!AMBIGUOUS_STREET_SUFFIXES.has(getTokenText(tokens, endIndex - 1))) return true;
  return (
    getToken(tokens, endIndex - 2)?.kind === 'number' ||
    tokens[endIndex - 1]?.isCapitalized === false ||
    getToken(tokens, endIndex - 2)?.isCapitalized === true
  );
};

/** `extendAddresses` adds the town and joins a street with its postcode. */
export const createAddressRules = (): Rule[] => [
  defineRule({
    id: 'street-address',
    category: 'address',
    pattern: '<digits> <name> <name>? <name>? <name>? <streetSuffix>',
    createValue: () => STREET,
    isApplicable: isStreetAddress,
    examples: ['12 Oak Street', '221B Baker St.', '900 N. Lake Shore Drive'],
    counterexamples: ['a 10 minute drive', 'June 5 Main Street', 'at 3 see Dr Lee'],
  }),
  defineRule({
    id: 'numbered-street-address',
    category: 'address',
    pattern: '<digits> <name>? <ordinal> <streetSuffix>',
    createValue: () => STREET,
    examples: ['350 Fifth Avenue', '18 W. 103rd St'],
  }),
  defineRule({
    id: 'street-address-with-comma',
    category: 'address',
    pattern: '<digits> , <name> <name>? road|street|marg|lane',
    createValue: () => STREET,
    isApplicable: (tokens, startIndex) => startIndex === 0 && !hasCategory(tokens[startIndex], 'year'),
    examples: ['14, Residency Road'],
  }),
  defineRule({
    id: 'suffixless-street-address',
    category: 'address',
    pattern:
      '<digits> (broadway|n broadway|s broadway|e broadway|w broadway|main|n main|s main|e main|w main|el camino real)',
    createValue: () => STREET,
    isApplicable: (tokens, startIndex) =>
      getTokenText(tokens, startIndex).length > 2 && !hasCategory(tokens[startIndex], 'year'),
    examples: ['1560 Broadway', '410 W Main'],
  }),
  defineRule({
    id: 'grid-address',
    category: 'address',
    pattern: '<digits> n|s|e|w|north|south|east|west <digits> n|s|e|w|north|south|east|west',
    createValue: () => STREET,
    examples: ['250 S. 400 E.'],
  }),
  defineRule({
    id: 'highway-address',
    category: 'address',
    pattern: '<digits> (us|state|county|n|s|e|w)? highway|hwy|route|rte <digits>',
    createValue: () => STREET,
    examples: ['4800 State Route 9'],
  }),
  defineRule({
    id: 'house-number-range',
    category: 'address',
    pattern: '<digits> -|/ <address>',
    createValue: (_number, address) => (address.hasStreet ? address : null),
    isApplicable: (tokens, startIndex) => isAttached(tokens, startIndex + 1) && isAttached(tokens, startIndex + 2),
    examples: ['120-124 Oak Street'],
  }),
  defineRule({
    id: 'street-without-number',
    category: 'address',
    pattern: '<streetSuffix>',
    createValue: () => STREET,
    isLatent: returnTrue,
    isApplicable: (tokens, startIndex) =>
      !AMBIGUOUS_STREET_SUFFIXES.has(getTokenText(tokens, startIndex)) &&
      (hasCategory(getToken(tokens, startIndex - 1), 'name') ||
        hasCategory(getToken(tokens, startIndex - 1), 'ordinal')),
    examples: ['Oak {Street}'],
    counterexamples: ['across the street'],
  }),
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
    pattern: '-|,? <digits>',
    createValue: (postcode) => (postcode >= 10_000 && postcode < 1_000_000 ? POSTCODE : null),
    isApplicable: (tokens, startIndex) => LARGE_CITIES.has(getTokenText(tokens, startIndex - 1)),
    examples: ['Pune {- 411001}', 'Denver {80202}'],
    counterexamples: ['order 411001'],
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
  defineRule({
    id: 'room-number',
    category: 'room',
    pattern: `${ROOM_NOUN} (#|:|no|no .)? <letter>? -? <digits> <letter>?`,
    createValue: returnTrue,
    isApplicable: (tokens, _startIndex, endIndex) =>
      tokens[endIndex - 1]?.kind === 'number' || isAttached(tokens, endIndex - 1),
    examples: ['Room 204', 'Suite #3B', 'Rm. B-12'],
  }),
  defineRule({
    id: 'dotted-room-number',
    category: 'room',
    pattern: 'room|rm <letter>? <decimal>',
    createValue: returnTrue,
    examples: ['Room 2.15'],
  }),
  defineRule({
    id: 'numbered-facility',
    category: 'room',
    pattern: 'field|court|ward|studio|pitch|lab|hall|rink|screen|diamond #? <digits>',
    createValue: returnTrue,
    isApplicable: (tokens, startIndex, endIndex) =>
      !hasCategory(tokens[endIndex], 'name') &&
      !hasCategory(tokens[endIndex], 'month') &&
      getTokenText(tokens, endIndex) !== '-' &&
      !hasCategory(tokens[startIndex + 1], 'year'),
    examples: ['Court 2'],
    counterexamples: ['Town Hall 5 May', 'Lab 3 due'],
  }),
  defineRule({
    id: 'lettered-room',
    category: 'room',
    pattern: 'room|hall|studio|suite|building|court|field <letter>',
    createValue: returnTrue,
    isApplicable: (tokens, _startIndex, endIndex) =>
      tokens[endIndex - 1]?.isCapitalized === true && !hasCategory(tokens[endIndex], 'name'),
    examples: ['Hall B'],
    counterexamples: ['building a shed'],
  }),
  defineRule({
    id: 'floor-number',
    category: 'room',
    pattern: '<ordinal> floor|fl',
    createValue: returnTrue,
    examples: ['2nd floor'],
  }),
];
