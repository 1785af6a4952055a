import type { MatchPredicate } from '../../../grammar/rule';
import { getTokenText, hasCategory, isAttached } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

export const RANGE_SEPARATOR = "(-|- -|_|>|=|- >|to|until|through|up to|up until|through to|' until)";
export const LIST_SEPARATOR = '(,|and|&|+|, and|, &)';
export const EVERY_OTHER = '(every other|every second|every alternate|alternate|alternating)';
export const APPROXIMATELY = '(about|around|approximately|approx|roughly|like|maybe|say|exactly)';

export function keepValue<Value>(value: Value): Value {
  return value;
}

export function returnTrue(): true {
  return true;
}

/** A number before an ordinary word usually counts it: "12 guests". */
export const isNotBeforeName: MatchPredicate = (tokens, _startIndex, endIndex) =>
  !hasCategory(tokens[endIndex], 'name');

/** A detached "st" or "rd" is an ordinal suffix, unless it may stand for "Saint", "Street" or "Road". */
export const endsWithOrdinalSuffix: MatchPredicate = (tokens, startIndex, endIndex) => {
  const suffix = tokens[endIndex - 1];
  if (suffix?.text !== 'st' && suffix?.text !== 'rd') return true;
  const agreesWithNumber = getTokenText(tokens, endIndex - 2).endsWith(suffix.text === 'st' ? '1' : '3');
  return agreesWithNumber && !suffix.isCapitalized && isNotBeforeName(tokens, startIndex, endIndex);
};

export const hasNoSpaces: MatchPredicate = (tokens, startIndex, endIndex) => {
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (!isAttached(tokens, index)) return false;
  }
  return true;
};

const COUNTED_NOUNS =
  defineWords(`people persons guests kids children students players dollars bucks pounds euros percent %
  miles km degrees items tickets seats pages points different locations places of`);

/** Rejects "at 5 dollars" and "around 10 people". */
export const isNotCount: MatchPredicate = (tokens, _startIndex, endIndex) =>
  !hasCategory(tokens[endIndex - 1], 'number') ||
  !(COUNTED_NOUNS.has(getTokenText(tokens, endIndex)) || hasCategory(tokens[endIndex], 'unit'));

/** Completes "not this Friday" or "not this week". */
export const BUT_THE_NEXT =
  '(, but|but|,) (next|the next|the next one|the following|the following one|the one after|the one after that|the week after)';
