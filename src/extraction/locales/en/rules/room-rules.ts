import { returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory, isAttached } from '../../../grammar/token';

const ROOM_NOUN = 'room|rm|suite|ste|apt|apartment|unit|flat|building|bldg|floor';

export const createRoomRules = (): Rule[] => [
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
    id: 'spoken-room-number',
    category: 'room',
    pattern: 'room|suite <digitWord> <minute>?',
    createValue: returnTrue,
    isApplicable: (tokens, startIndex) =>
      ['in', 'at', 'conference', 'meeting'].includes(getTokenText(tokens, startIndex - 1)),
    examples: ['in {room two oh four}'],
    counterexamples: ['clean my room two thirty'],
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
