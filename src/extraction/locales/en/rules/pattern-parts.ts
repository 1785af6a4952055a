import type { MatchPredicate } from '../../../grammar/rule';
import { hasCategory, isAttached } from '../../../grammar/token';

export const RANGE_SEPARATOR = "(-|- -|_|>|=|- >|to|until|through|up to|up until|through to|' until)";
export const LIST_SEPARATOR = '(,|and|&|+|, and|, &)';
export const APPROXIMATELY = '(about|around|approximately|approx|roughly|like|maybe|say)';

export function keepValue<Value>(value: Value): Value {
  return value;
}

export function returnTrue(): true {
  return true;
}

/** A number before an ordinary word usually counts it: "12 guests". */
export const isNotBeforeName: MatchPredicate = (tokens, _startIndex, endIndex) =>
  !hasCategory(tokens[endIndex], 'name');

export const hasNoSpaces: MatchPredicate = (tokens, startIndex, endIndex) => {
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (!isAttached(tokens, index)) return false;
  }
  return true;
};
