import { hasNoSpaces } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { type ClockTime, createBareClockTime, createClockTime, type Meridiem } from '../../../grammar/values';

function addMeridiem({ hour, minute, meridiem: statedMeridiem }: ClockTime, meridiem: Meridiem): ClockTime | null {
  if (statedMeridiem !== null) return null;
  return createClockTime(hour, minute, hour > 12 ? null : meridiem);
}

/** Returns the time `minuteCount` minutes from the full hour `clock`. */
function addMinutes({ hour, minute, meridiem }: ClockTime, minuteCount: number): ClockTime | null {
  if (minute !== 0 || Math.abs(minuteCount) > 30) return null;
  if (minuteCount >= 0) return createClockTime(hour, minuteCount, meridiem);
  if (hour === 12 && meridiem !== null) return createClockTime(11, 60 + minuteCount, meridiem === 'pm' ? 'am' : 'pm');
  return createClockTime(hour === 1 ? 12 : hour - 1, 60 + minuteCount, meridiem);
}

/** Returns whether the number at `index` is the day of a month after it that has no other day. */
function precedesItsMonth(tokens: readonly Token[], index: number): boolean {
  const monthIndex = index + (getTokenText(tokens, index + 1) === '-' ? 2 : 1);
  if (!hasCategory(tokens[index], 'day') || !hasCategory(tokens[monthIndex], 'month')) return false;
  return !hasCategory(tokens[monthIndex + 1], 'day') || hasCategory(tokens[monthIndex + 2], 'meridiem');
}

export const createClockRules = (): Rule[] => [
  defineRule({
    id: 'spelled-meridiem',
    category: 'meridiem',
    pattern: '<meridiemLetter> (m|. m|. m .)',
    createValue: (meridiem) => meridiem,
    examples: ['p m', 'a . m'],
  }),
  defineRule({
    id: 'clock-meridiem',
    category: 'clock',
    pattern: '<clock> :|.? <meridiem>',
    createValue: addMeridiem,
    examples: ['7pm', '7:30 a.m.', '730PM', '7.15 pm', 'seven thirty p m', '1O:3O AM', 'l0am'],
    counterexamples: ['45 pm'],
  }),
  defineRule({
    id: 'clock-meridiem-letter',
    category: 'clock',
    pattern: '<clock> <meridiemLetter>',
    createValue: (clock, meridiem) =>
      clock.meridiem === null && clock.hour <= 12
        ? { ...clock, meridiem, isBare: clock.isBare && meridiem === 'am' }
        : null,
    isApplicable: (tokens, _startIndex, endIndex) => isAttached(tokens, endIndex - 1),
    examples: ['6p', '10:15a'],
    counterexamples: ['at 6 a friend visits'],
  }),
  defineRule({
    id: 'spaced-clock',
    category: 'clock',
    pattern: '<hour> :|; <minute>',
    createValue: (hour, minute) => createClockTime(hour, minute),
    isApplicable: (tokens, startIndex, endIndex) =>
      tokens[startIndex]?.kind === 'number' && !precedesItsMonth(tokens, endIndex - 1),
    examples: ['7 : 30', '7;30', '{7: 30} May 5'],
    counterexamples: ['Week 1: 17 May', 'Week 3: 17-May', 'Session 2: 21 June 7pm'],
  }),
  defineRule({
    id: 'clock-with-other-separator',
    category: 'clock',
    pattern: '<hour> ,|.|- <minute> <meridiem>',
    createValue: (hour, minute, meridiem) =>
      hour <= 12 && minute % 15 === 0 ? createClockTime(hour, minute, meridiem) : null,
    examples: ['7, 30 pm', '7-30pm'],
    counterexamples: ['May 7, 10 am'],
  }),
  defineRule({
    id: 'clock-with-h',
    category: 'clock',
    pattern: '<hour> h <minute>?',
    createValue: (hour, minute) =>
      hour > 12 || (hour > 5 && minute !== undefined)
        ? { ...createClockTime(hour, minute ?? 0), hasLeadingZero: true }
        : null,
    isApplicable: hasNoSpaces,
    examples: ['19h30', '19h'],
    counterexamples: ['2h'],
  }),
  defineRule({
    id: 'hour-minute',
    category: 'clock',
    pattern: '<hour> <minute>',
    createValue: (hour, minute) => createBareClockTime(hour, minute),
    isApplicable: (tokens, startIndex, endIndex) => tokens[startIndex]?.kind === tokens[endIndex - 1]?.kind,
    examples: ['nine forty five', 'six oh five', '9 30', '6 oh 5'],
    counterexamples: ['9 thirty'],
  }),
  defineRule({
    id: 'joined-hour-minute',
    category: 'clock',
    pattern: '<hour> -|and <minute>',
    createValue: (hour, minute) => (hour <= 12 && minute > 12 ? createBareClockTime(hour, minute) : null),
    isApplicable: (tokens, startIndex) => tokens[startIndex]?.kind === 'word',
    examples: ['six-fifteen'],
    counterexamples: ['6-15', 'nine and eleven'],
  }),
  defineRule({
    id: 'hour-hundred',
    category: 'clock',
    pattern: '<hour> hundred',
    createValue: (hour) => createBareClockTime(hour, 0),
    examples: ['fourteen hundred'],
  }),
  defineRule({
    id: 'spoken-leading-zero',
    category: 'clock',
    pattern: 'oh|zero <hour> hundred',
    createValue: (hour) => (hour < 10 ? createClockTime(hour, 0, 'am') : null),
    examples: ['oh six hundred'],
  }),
  defineRule({
    id: 'military-hours',
    category: 'clock',
    pattern: '<clock> hours|hrs|hr|h',
    createValue: (clock) => ({ ...clock, hasLeadingZero: true, isBare: false }),
    isApplicable: (tokens, _startIndex, endIndex) =>
      /^(?:\d\d[:.]?\d\d|hundred)$/.test(getTokenText(tokens, endIndex - 2)),
    examples: ['1400 hours', '09:30 hrs'],
    counterexamples: ['2 hours', '1.25 hours'],
  }),
  defineRule({
    id: 'hour-oclock',
    category: 'clock',
    pattern: "<clock> (o'clock|o clock|o ' clock|ish|- ish|sharp|on the dot)",
    createValue: (clock) => ({ ...clock, isBare: false }),
    examples: ['4 o’clock', '7ish', '8 sharp'],
  }),
  defineRule({
    id: 'twelve-noon',
    category: 'clock',
    pattern: '<clock> noon|midday|nn',
    createValue: ({ hour, minute }) => (hour === 12 ? createClockTime(12, minute, 'pm') : null),
    examples: ['12 noon'],
    counterexamples: ['May 5 noon'],
  }),
  defineRule({
    id: 'spaced-midday',
    category: 'clock',
    pattern: '(mid day|mid - day|noon time|high noon)',
    createValue: () => createClockTime(12, 0, 'pm'),
    isApplicable: (tokens, startIndex) => tokens[startIndex]?.isCapitalized === false,
    examples: ['mid-day'],
    counterexamples: ['High Noon'],
  }),
  defineRule({
    id: 'twelve-midnight',
    category: 'clock',
    pattern: '<clock> midnight',
    createValue: ({ hour, minute }) => (hour === 12 ? createClockTime(24, minute) : null),
    examples: ['12:00 midnight'],
  }),
  defineRule({
    id: 'end-of-business',
    category: 'clock',
    pattern: '(eod|end of day|end of the day|the end of the day|close of business)',
    createValue: () => createClockTime(5, 0, 'pm'),
    isApplicable: (tokens, startIndex) =>
      getTokenText(tokens, startIndex - 1) !== 'at' && getTokenText(tokens, startIndex - 2) !== 'at',
    examples: ['EOD', 'close of business'],
    counterexamples: ['at the end of the day'],
  }),
  defineRule({
    id: 'half-past',
    category: 'clock',
    pattern: 'half (past|- past|after)? <clock>',
    createValue: (clock) => addMinutes(clock, 30),
    examples: ['half past two', 'half seven'],
  }),
  defineRule({
    id: 'quarter-past',
    category: 'clock',
    pattern: 'a? quarter past|after <clock>',
    createValue: (clock) => addMinutes(clock, 15),
    examples: ['a quarter past 3'],
  }),
  defineRule({
    id: 'quarter-to',
    category: 'clock',
    pattern: 'a? quarter to|until|of|before <clock>',
    createValue: (clock) => addMinutes(clock, -15),
    examples: ['quarter to noon'],
  }),
  defineRule({
    id: 'minutes-past',
    category: 'clock',
    pattern: '<number> minutes|mins? past|after <clock>',
    createValue: (minuteCount, clock) => (minuteCount % 5 === 0 ? addMinutes(clock, minuteCount) : null),
    examples: ['ten past four', '20 minutes after 6'],
  }),
  defineRule({
    id: 'minutes-to',
    category: 'clock',
    pattern: '<number> minutes|mins? to|until|of <clock>',
    createValue: (minuteCount, clock) => (minuteCount % 5 === 0 ? addMinutes(clock, -minuteCount) : null),
    // "Ten to four" is a range unless it follows "at" and has no AM or PM.
    isApplicable: (tokens, startIndex, endIndex) =>
      getTokenText(tokens, startIndex) === 'twenty' ||
      (hasCategory(tokens[startIndex + 1], 'unit') && getTokenText(tokens, startIndex + 2) === 'to') ||
      (tokens[startIndex]?.kind === 'word' &&
        getTokenText(tokens, startIndex - 1) === 'at' &&
        !hasCategory(tokens[endIndex - 1], 'meridiem') &&
        !hasCategory(tokens[endIndex], 'meridiem')),
    examples: ['twenty to six', '5 minutes to 9', 'at {ten to four}'],
    counterexamples: ['from ten to four', 'at 10 to 4', 'at ten to eleven am'],
  }),
];
