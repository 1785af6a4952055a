import { APPROXIMATELY, isNotCount, keepValue, returnTrue } from './pattern-parts';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
import { type ClockTime, createClockTime, type DayPart } from '../../../grammar/values';
import { isEventNoun } from '../lexicon/event-nouns';

/** Rejects a count, house number, year or name: "at 500 Oak", "by 2030", "at Seven Sisters". */
const isPlausibleTime: MatchPredicate = (tokens, startIndex, endIndex) => {
  const lastToken = tokens[endIndex - 1];
  const lastText = getTokenText(tokens, endIndex - 1);
  const isLongInteger = hasCategory(lastToken, 'digits') && lastText.length > 2 && !lastText.startsWith('0');
  if (
    isLongInteger &&
    (hasCategory(tokens[endIndex], 'name') ||
      (hasCategory(lastToken, 'year') && getTokenText(tokens, startIndex) !== 'at'))
  )
    return false;
  const next = tokens[endIndex];
  const isInProperName =
    lastToken?.isCapitalized === true &&
    tokens[startIndex]?.isCapitalized === false &&
    hasCategory(lastToken, 'number') &&
    hasCategory(next, 'name') &&
    next?.isCapitalized === true;
  return !isInProperName && isNotCount(tokens, startIndex, endIndex);
};

function applyDayPart({ hour, minute, meridiem }: ClockTime, dayPart: DayPart): ClockTime {
  if (meridiem !== null || hour > 12) return createClockTime(hour, minute, meridiem);
  if (dayPart === 'night' && hour === 12) return createClockTime(24, minute);
  return createClockTime(hour, minute, dayPart === 'morning' || (dayPart === 'night' && hour < 5) ? 'am' : 'pm');
}

export const createTimeRules = (): Rule[] => [
  defineRule({
    id: 'time',
    category: 'time',
    pattern: '<clock>',
    createValue: keepValue,
    isLatent: (clock, tokens, startIndex, endIndex) =>
      clock.isBare || (getTokenText(tokens, startIndex) === 'midnight' && isEventNoun(getTokenText(tokens, endIndex))),
    isApplicable: (tokens, startIndex, endIndex) =>
      endIndex - startIndex > 1 || !hasCategory(tokens[startIndex], 'year'),
    examples: ['19:30', 'noon', '7'],
    counterexamples: ['7 dwarfs', 'Midnight Mass', '7.30'],
  }),
  defineRule({
    id: 'at-time',
    category: 'time',
    pattern: `(at|@|around|by|from|before|after|time :) ${APPROXIMATELY}? <clock>`,
    createValue: keepValue,
    isApplicable: isPlausibleTime,
    examples: ['at 7', '@ 7.30', 'at about nine thirty'],
    counterexamples: ['around 10 people', 'at 500 Oak', 'by 2030', 'at Seven Sisters'],
  }),
  defineRule({
    id: 'start-time',
    category: 'time',
    pattern: '(start|starts|starting|start time|begins|beginning) (at|@|:|is|of|from)? <clock>',
    createValue: keepValue,
    isApplicable: isPlausibleTime,
    examples: ['starts 8', 'Start time: 08:15'],
  }),
  defineRule({
    id: 'show-time',
    category: 'time',
    pattern: '(show|showtime|music|kickoff|kick off|kick - off) at|@|:? <clock>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex) =>
      startIndex > 0 &&
      (getToken(tokens, startIndex - 1)?.kind !== 'word' || hasCategory(getToken(tokens, startIndex - 1), 'meridiem')),
    examples: ['doors 7, {show 8}'],
    counterexamples: ['talent show at 8'],
  }),
  defineRule({
    id: 'iso-time',
    category: 'time',
    pattern: 't <clock>',
    createValue: (clock) => ({ ...clock, hasLeadingZero: true }),
    isApplicable: (tokens, startIndex) => hasCategory(getToken(tokens, startIndex - 1), 'numericDate'),
    examples: ['2027-03-14{T10:30}'],
  }),
  defineRule({
    id: 'doors-time',
    category: 'doorsTime',
    pattern: '(doors|door|drs|gates|gate opens) open|opens|opening? at|@|:|from|-? <clock>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex) =>
      getTokenText(tokens, startIndex - 1) !== 'the' || getTokenText(tokens, startIndex + 1) !== 'at',
    examples: ['Doors 7', 'DRS 7:00PM', 'doors open at 6:30pm'],
  }),
  defineRule({
    id: 'time-doors',
    category: 'doorsTime',
    pattern: '<clock> doors',
    createValue: (clock) => (clock.isBare ? null : clock),
    isApplicable: (tokens, _startIndex, endIndex) => [',', '•', '/'].includes(getTokenText(tokens, endIndex)),
    examples: ['{7pm doors}, 8pm show'],
    counterexamples: ['Show 8pm Doors 7pm'],
  }),
  defineRule({
    id: 'arrival-for-start',
    category: 'time',
    pattern: 'at? <clock> for <clock>',
    createValue: (arrival, start) => {
      const leadMinutes = (start.hour - arrival.hour) * 60 + start.minute - arrival.minute;
      const isArrival = leadMinutes > 0 && (leadMinutes < 60 || (leadMinutes === 60 && !start.isBare));
      return isArrival ? createClockTime(start.hour, start.minute, start.meridiem ?? arrival.meridiem) : null;
    },
    isApplicable: isNotCount,
    examples: ['6.45 for 7', '7pm for 7.30pm'],
    counterexamples: ['at 7 for 8', '1:30 for 2 hours'],
  }),
  defineRule({
    id: 'end-time',
    category: 'endTime',
    pattern: `(until|up until|to :|arrive :|arrives :|end|ends|ending|end time|finish|finishes|finishing) (at|@|:|is|of|by)? ${APPROXIMATELY}? <clock>`,
    createValue: keepValue,
    isApplicable: isPlausibleTime,
    examples: ['until 5', 'Ends: 17:45'],
  }),
  defineRule({
    id: 'spoken-end-time',
    category: 'endTime',
    pattern: '(be over at|be over by|is over at|will be done at|will be done by|goes to|runs to) <clock>',
    createValue: keepValue,
    isApplicable: isPlausibleTime,
    examples: ['it will {be over at 4}', 'it {goes to 4}'],
    counterexamples: ['goes to 4 people'],
  }),
  defineRule({
    id: 'clock-day-part',
    category: 'clock',
    pattern: '<clock> (in the|in|at) <dayPartName>',
    createValue: applyDayPart,
    isApplicable: (tokens, startIndex) =>
      !hasCategory(getToken(tokens, startIndex - 1), 'month') ||
      hasCategory(getToken(tokens, startIndex - 2), 'day') ||
      getTokenText(tokens, startIndex - 2) === 'of',
    examples: ['6 in the morning', 'eleven at night'],
    counterexamples: ['June 6 in the morning'],
  }),
  defineRule({
    id: 'clock-in-meridiem',
    category: 'clock',
    pattern: '<clock> in the <meridiem>',
    createValue: (clock, meridiem) => applyDayPart(clock, meridiem === 'am' ? 'morning' : 'afternoon'),
    examples: ['8 in the am'],
  }),
  defineRule({
    id: 'meridiem-day-part',
    category: 'dayPart',
    pattern: '(in the)? <meridiem>',
    createValue: (meridiem) => (meridiem === 'am' ? 'morning' : 'afternoon'),
    isApplicable: (tokens, startIndex, endIndex) =>
      endIndex - startIndex > 2 || hasCategory(getToken(tokens, startIndex - 1), 'relativeDay'),
    examples: ['in the am', 'tomorrow {pm}'],
    counterexamples: ['I am'],
  }),
  defineRule({
    id: 'first-thing',
    category: 'dayPart',
    pattern: 'first thing',
    createValue: () => 'morning',
    isApplicable: (tokens, startIndex) => getTokenText(tokens, startIndex - 1) !== 'the',
    examples: ['{first thing} tomorrow'],
    counterexamples: ['the first thing to do'],
  }),
  defineRule({
    id: 'spaced-lunchtime',
    category: 'dayPartName',
    pattern: 'lunch -? time',
    createValue: () => 'midday',
    examples: ['lunch time'],
  }),
  defineRule({
    id: 'in-day-part',
    category: 'dayPart',
    pattern: '(in the|at|around|during the|for the|first thing in the|the whole|the entire) early|late? <dayPartName>',
    createValue: keepValue,
    isApplicable: (tokens, _startIndex, endIndex) =>
      !tokens[endIndex - 1]?.isCapitalized || !hasCategory(tokens[endIndex], 'name'),
    examples: ['in the afternoon', 'at lunchtime'],
    counterexamples: ['at Night Owl'],
  }),
  defineRule({
    id: 'whole-day-part',
    category: 'dayPart',
    pattern: 'all <dayPartName>',
    createValue: (dayPart) => (dayPart === 'night' ? null : dayPart),
    examples: ['all morning'],
    counterexamples: ['all night'],
  }),
  defineRule({
    id: 'day-part',
    category: 'dayPart',
    pattern: 'early|late? <dayPartName>',
    createValue: keepValue,
    isLatent: returnTrue,
    examples: ['evening'],
    counterexamples: ['quiz night'],
  }),
];
