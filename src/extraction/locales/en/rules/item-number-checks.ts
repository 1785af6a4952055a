import { startsTimeRange } from './date-sequence-checks';
import { definePhrases } from '../../../grammar/phrase-set';
import type { MatchPredicate } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

const SERIES_ITEM_NOUNS = defineWords('day night week session class lesson lecture module unit game match');
const HOUR_SUFFIXES = definePhrases(
  "am|pm|o'clock|ish|noon",
  ':? 00|15|30|45',
  'in the morning|afternoon|evening',
  'at night',
);

function isDetachedSeparator(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  return (text === '-' || text === '/') && !(isAttached(tokens, index) && isAttached(tokens, index + 1));
}

/** Returns whether the tokens at `index` make the number before them an hour: "7p", "7 pm", "7 till 9". */
function continuesTime(tokens: readonly Token[], index: number): boolean {
  const isAttachedWord = tokens[index]?.kind === 'word' && isAttached(tokens, index);
  return isAttachedWord || HOUR_SUFFIXES.startsAt(tokens, index) || startsTimeRange(tokens, index);
}

function startsDayOfMonth(tokens: readonly Token[], index: number): boolean {
  const dayIndex = getTokenText(tokens, index) === 'the' ? index + 1 : index;
  const token = tokens[dayIndex];
  if (!hasCategory(token, 'day')) return false;
  if (hasCategory(token, 'ordinal')) return true;
  return token?.kind === 'number' && !continuesTime(tokens, dayIndex + 1);
}

/** In "Day 1 March 5" and "Pottery 2 - May 8", the number before the month counts items of a series. */
export const isItemNumberBeforeMonth: MatchPredicate = (tokens, startIndex, endIndex) =>
  startsDayOfMonth(tokens, endIndex) &&
  !hasCategory(tokens[startIndex], 'ordinal') &&
  !hasCategory(getToken(tokens, startIndex - 1), 'weekday') &&
  (isDetachedSeparator(tokens, startIndex + 1) || SERIES_ITEM_NOUNS.has(getTokenText(tokens, startIndex - 1)));

/** "Day 1 - 5 March" is one day of a series, whereas "Open Day 1 - 5 March" and "Week 1-5 March" are ranges. */
export const isItemNumberBeforeDate: MatchPredicate = (tokens, startIndex) =>
  SERIES_ITEM_NOUNS.has(getTokenText(tokens, startIndex - 1)) &&
  getToken(tokens, startIndex - 2)?.kind !== 'word' &&
  !hasCategory(tokens[startIndex], 'ordinal') &&
  isDetachedSeparator(tokens, startIndex + 1);
