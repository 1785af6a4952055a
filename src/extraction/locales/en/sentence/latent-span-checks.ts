import {
  APPROXIMATION_WORDS,
  BLOCKING_VERBS,
  COUNT_CUES,
  DAY_OFF_MARKS,
  DEADLINE_CUES,
  NUMBERED_NOUNS,
  VIEWING_VERBS,
} from './vocabulary/clause-phrases';
import { DETERMINERS, ITEM_NOUNS } from './vocabulary/command-phrases';
import { WEAK_CORRECTION_CUES } from './vocabulary/speech-phrases';
import type { Span, SpanOf } from '../../../grammar/span';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { isEventNoun } from '../lexicon/event-nouns';

/** What the sentence around a latent span states. */
export interface Surroundings {
  tokens: readonly Token[];
  hasDay: boolean;
  hasDate: boolean;
  hasTime: boolean;
  hasRecurrence: boolean;
  /** A day or time span ends where this span starts, or one punctuation mark before. */
  followsTiming: boolean;
  precedesTiming: boolean;
}

const MAX_NOUN_PHRASE_LENGTH = 3;
const MAX_CUE_DISTANCE = 5;

export function precedesEventNoun(tokens: readonly Token[], { endIndex }: Pick<Span, 'endIndex'>): boolean {
  if (ITEM_NOUNS.startsAt(tokens, endIndex)) return true;
  for (let index = endIndex; index < endIndex + MAX_NOUN_PHRASE_LENGTH && hasCategory(tokens[index], 'name'); index++) {
    if (isEventNoun(getTokenText(tokens, index))) return true;
  }
  return false;
}

/** A range, or an hour with round minutes, is rarely anything but a time: "2-4", "three thirty". */
function hasTimeForm(span: SpanOf<'time'> | SpanOf<'timeRange'>, tokens: readonly Token[]): boolean {
  if (span.kind === 'timeRange' || span.value.meridiem !== null) return true;
  const isInteger = span.endIndex === span.startIndex + 1 && hasCategory(tokens[span.startIndex], 'number');
  return !isInteger && span.value.minute % 5 === 0;
}

function isTime(span: SpanOf<'time'> | SpanOf<'timeRange'>, surroundings: Surroundings): boolean {
  const { tokens, hasDay, hasTime, followsTiming, precedesTiming } = surroundings;
  const { startIndex, endIndex } = span;
  const previousWord = getTokenText(tokens, startIndex - 1);
  // "Q1", "DL 1230".
  const isPartOfCode = isAttached(tokens, startIndex)
    ? previousWord !== ',' && previousWord !== '['
    : previousWord.length === 2 &&
      hasCategory(tokens[startIndex - 1], 'name') &&
      /^\d{3}/.test(getTokenText(tokens, startIndex));
  if (isPartOfCode || hasCategory(tokens[endIndex], 'name') || NUMBERED_NOUNS.has(previousWord)) return false;
  if (hasTime) return previousWord === 'or';
  if (span.kind === 'timeRange' && isEventNoun(previousWord) && getTokenText(tokens, startIndex + 1) !== '-')
    return true;
  if (WEAK_CORRECTION_CUES.findEnd(tokens, startIndex - 2) === startIndex) return true;
  if (hasTimeForm(span, tokens)) return hasDay || previousWord === 'for' || endIndex - startIndex === tokens.length;
  if (span.kind === 'time' && span.value.hour > 12) return false;
  if (APPROXIMATION_WORDS.has(previousWord) && hasDay && tokens[endIndex]?.kind !== 'word') return true;
  if (previousWord !== 'for') return followsTiming || precedesTiming;
  return !tokens.slice(Math.max(0, startIndex - MAX_CUE_DISTANCE), startIndex).some(({ text }) => COUNT_CUES.has(text));
}

function isDuration(span: SpanOf<'duration'>, { tokens, followsTiming }: Surroundings): boolean {
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (getTokenText(tokens, span.endIndex - 1) === 'long') return true;
  // "Block off a week" has a duration, and "add a day trip" has none.
  if (span.value.unit !== 'minute' && span.value.amount === 1)
    return BLOCKING_VERBS.has(previousWord) && !hasCategory(tokens[span.endIndex], 'name');
  if (BLOCKING_VERBS.has(previousWord)) return true;
  if (VIEWING_VERBS.has(previousWord)) return false;
  if (span.value.unit === 'month' || span.value.unit === 'year' || previousWord === 'at') return false;
  if (hasCategory(tokens[span.endIndex], 'name'))
    return (
      span.value.unit !== 'week' &&
      (precedesEventNoun(tokens, span) || (span.value.unit === 'minute' && DETERMINERS.has(previousWord)))
    );
  return followsTiming || (span.value.unit === 'minute' && previousWord !== 'every');
}

function isDate(span: SpanOf<'date'>, { tokens, hasDay, precedesTiming }: Surroundings): boolean {
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (hasDay) return false;
  if (span.value.type === 'weekday' && !hasCategory(tokens[span.startIndex], 'abbreviation')) return true;
  if (span.value.type === 'weekday' && tokens.length === 2 && DAY_OFF_MARKS.has(getTokenText(tokens, 1))) return true;
  if (DETERMINERS.has(previousWord) || hasCategory(tokens[span.endIndex], 'name')) return false;
  // "Dinner Christmas Eve at 6".
  if (span.value.type === 'holiday') return precedesTiming && isEventNoun(previousWord);
  if (span.value.type === 'weekday')
    return span.endIndex === tokens.length || tokens[span.startIndex]?.isCapitalized === true;
  return (
    span.value.type === 'calendar' &&
    tokens[span.startIndex]?.kind === 'number' &&
    (precedesTiming || DEADLINE_CUES.has(previousWord))
  );
}

/** "A weekly meeting" repeats. "The weekly meeting on May 5" is one occurrence. */
function isRecurrence(
  span: SpanOf<'recurrence'>,
  { tokens, hasDay, hasRecurrence, followsTiming }: Surroundings,
): boolean {
  // Beside a stated rule, the adjective that starts a title is part of it: "Quarterly review every three months".
  if (hasRecurrence && span.startIndex === 0 && span.value.frequency !== 'weekly') return false;
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (hasDay && !hasRecurrence && (previousWord === 'the' || previousWord === 'our' || previousWord === "'s"))
    return false;
  return span.startIndex === 0 || followsTiming || precedesEventNoun(tokens, span);
}

export function isConfirmed(span: Span, surroundings: Surroundings): boolean {
  switch (span.kind) {
    case 'time':
    case 'timeRange':
      return isTime(span, surroundings);
    case 'duration':
      return isDuration(span, surroundings);
    case 'date':
      return isDate(span, surroundings);
    case 'period':
      // "Saturdays, May - October".
      if (span.value.monthCount !== undefined) return surroundings.hasRecurrence;
      return (
        span.value.unit === 'year' &&
        surroundings.hasDate &&
        getTokenText(surroundings.tokens, span.endIndex) === 'on' &&
        getTokenText(surroundings.tokens, span.startIndex - 1) === 'in'
      );
    case 'dateRange':
      return !surroundings.hasDay;
    case 'recurrence':
      return isRecurrence(span, surroundings);
    case 'occurrenceCount':
      return (
        surroundings.hasRecurrence &&
        getTokenText(surroundings.tokens, span.endIndex) !== 'a' &&
        !surroundings.precedesTiming
      );
    default:
      return false;
  }
}
