import { isNotBeforeName, returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached } from '../../../grammar/token';
import type { Address } from '../../../grammar/values';
import { AMBIGUOUS_STREET_SUFFIXES } from '../lexicon/address-words';

const STREET: Address = { hasStreet: true, hasPostcode: false };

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

const startsField: MatchPredicate = (tokens, startIndex) =>
  ['', ',', '•', 'at'].includes(getTokenText(tokens, startIndex - 1)) && !hasCategory(tokens[startIndex], 'year');

const hasCompassAbbreviation: MatchPredicate = (tokens, startIndex) => {
  const compassPoint = tokens[startIndex + 1];
  return compassPoint?.isCapitalized === true && compassPoint.end - compassPoint.start === 'N.'.length;
};

/** `extendAddresses` adds the town and joins a street with its postcode. */
export const createStreetRules = (): Rule[] => [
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
    id: 'spoken-street-address',
    category: 'address',
    pattern: '<number> <name> <name>? street|road|avenue|lane',
    createValue: () => STREET,
    isApplicable: (tokens, startIndex) =>
      tokens[startIndex]?.kind === 'word' && getTokenText(tokens, startIndex - 1) === 'at',
    examples: ['at {twelve elm street}'],
    counterexamples: ['one long road'],
  }),
  defineRule({
    id: 'numbered-street-address',
    category: 'address',
    pattern: '<digits> <name>? <ordinal> <streetSuffix>',
    createValue: () => STREET,
    examples: ['350 Fifth Avenue', '18 W. 103rd St'],
  }),
  defineRule({
    id: 'possessive-street-address',
    category: 'address',
    pattern: "<digits> <name> <name>? 's <streetSuffix>",
    createValue: () => STREET,
    isApplicable: isStreetAddress,
    examples: ["100 St. Mary's Road"],
  }),
  defineRule({
    id: 'lettered-street-address',
    category: 'address',
    pattern: '<digits> a <name> <name>? <streetSuffix>',
    createValue: () => STREET,
    isApplicable: (tokens, startIndex, endIndex) =>
      isAttached(tokens, startIndex + 1) && isStreetAddress(tokens, startIndex, endIndex),
    examples: ['12A High Street'],
    counterexamples: ['at 12 a short walk'],
  }),
  defineRule({
    id: 'month-street-address',
    category: 'address',
    pattern: '<digits> <month> street|avenue|ave|road|rd|lane',
    createValue: () => STREET,
    isApplicable: isNotBeforeName,
    examples: ['20 May Street'],
    counterexamples: ['20 May Street Fair'],
  }),
  defineRule({
    id: 'definite-street-address',
    category: 'address',
    pattern: '<digits> the broadway|green|avenue|crescent|parade|square|esplanade|strand|close',
    createValue: () => STREET,
    isApplicable: startsField,
    examples: ['14 The Green'],
    counterexamples: ['May 14 The Green'],
  }),
  defineRule({
    id: 'prefixed-street-address',
    category: 'address',
    pattern: '<digits> (avenue|avenue of the|rue|calle|camino|paseo|avenida) <name>',
    createValue: () => STREET,
    isApplicable: (tokens, startIndex, endIndex) =>
      tokens[endIndex - 1]?.isCapitalized === true && startsField(tokens, startIndex, endIndex),
    examples: ['300 Avenue B', '7800 Camino Real'],
    counterexamples: ['May 3 Avenue Q'],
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
    id: 'compass-street-address',
    category: 'address',
    pattern: '<digits> n|s|e|w <name>',
    createValue: () => STREET,
    isApplicable: hasCompassAbbreviation,
    examples: ['12 N. Elm'],
    counterexamples: ['at 12 w Ann'],
  }),
  defineRule({
    id: 'compass-numbered-street-address',
    category: 'address',
    pattern: '<digits> n|s|e|w <ordinal>',
    createValue: () => STREET,
    isApplicable: hasCompassAbbreviation,
    examples: ['410 W. 3rd'],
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
    pattern:
      '<digits> (us|state|county|n|s|e|w)? (highway|hwy|route|rte|county road|county rd|state road|us -) <digits>',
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
];
