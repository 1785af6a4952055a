import { isDaySpan } from '../../grammar/span';
import { getToken, getTokenText, hasCategory } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import type { PageLine } from '../../layout/page';
import { TIME_QUESTIONS } from '../../locales/en/screenshot/conversation-phrases';
import { TIMING_PREPOSITIONS } from '../../locales/en/sentence/vocabulary/clause-phrases';
import { sliceTokens } from '../screen/slice-tokens';
import { isClockToken, isContentWord } from '../screen/token-kinds';

/** AM or PM, and the check marks that OCR reads as a letter or a symbol. */
const MAX_SUFFIX_TOKEN_COUNT = 3;
const MAX_SUFFIX_TOKEN_LENGTH = 2;
/** Multiples of the text height. */
const MAX_WRAPPED_INDENT = 0.25;
const MAX_TIMESTAMP_GAP = 0.6;

/** Returns the index of the clock token that ends `line`, or -1. */
function findTrailingClock({ tokens }: PageLine): number {
  for (let index = tokens.length - 1; index >= 0 && index >= tokens.length - 1 - MAX_SUFFIX_TOKEN_COUNT; index--) {
    const token = tokens[index];
    if (isClockToken(token)) return index;
    if (!token || token.text.length > MAX_SUFFIX_TOKEN_LENGTH || '?!.'.includes(token.text)) break;
  }
  return -1;
}

export function isClockLine(line: PageLine): boolean {
  return isClockToken(line.tokens[0]) && findTrailingClock(line) === 0;
}

/** Returns whether `line` ends with a clock time that no preposition or day connects to its sentence. */
export function hasDetachedClock(line: PageLine): boolean {
  const index = findTrailingClock(line);
  if (index <= 0) return index === 0;
  const previous = getToken(line.tokens, index - 1);
  if (!previous || line.spans.some((span) => span.endIndex === index && isDaySpan(span))) return false;
  if (previous.kind === 'symbol') return !'-@,'.includes(previous.text);
  return previous.kind === 'number' || isContentWord(previous) || hasCategory(previous, 'meridiem');
}

/** People propose multiples of five minutes, so a detached "14:32" is a timestamp even when it is the only one. */
export function hasUnroundedClock(line: PageLine): boolean {
  return hasDetachedClock(line) && !/[05]$/.test(getTokenText(line.tokens, findTrailingClock(line)));
}

/** Returns whether `timestamp` is in the bubble whose text ends with `lastLine`. */
export function isTimestampOf(timestamp: PageLine, lastLine: PageLine): boolean {
  return isSameRow(timestamp, lastLine) || timestamp.top - lastLine.bottom <= MAX_TIMESTAMP_GAP * lastLine.textHeight;
}

/** "Dinner on Friday at" above "7:30". */
export function isWrappedTime({ tokens, spans, left }: PageLine, clockLine: PageLine): boolean {
  const isOpen =
    TIMING_PREPOSITIONS.has(getTokenText(tokens, tokens.length - 1)) ||
    spans.some((span) => span.endIndex === tokens.length && isDaySpan(span));
  return (
    isOpen &&
    Math.abs(clockLine.left - left) < MAX_WRAPPED_INDENT * clockLine.textHeight &&
    !hasUnroundedClock(clockLine)
  );
}

/** "What time?" above a bubble with "7:30". */
export function isTimeAnswer(question: PageLine, clockLine: PageLine): boolean {
  return (
    TIME_QUESTIONS.occursIn(question.tokens) && !isTimestampOf(clockLine, question) && !hasUnroundedClock(clockLine)
  );
}

export function removeTrailingClock(line: PageLine): PageLine {
  const clockIndex = findTrailingClock(line);
  return clockIndex > 0 ? sliceTokens(line, 0, clockIndex) : line;
}
