import { getToken, getTokenText, hasCategory } from '../../grammar/token';
import { getWidth } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import type { PageLine } from '../../layout/page';
import { isDaySpan } from '../../grammar/span';
import { parseTokens } from '../../grammar/parse-line';
import { isContentWord } from '../screen/line-roles';
import { isClockToken } from '../screen/timestamps';

/** AM or PM, and the check marks that OCR reads as a letter or a symbol. */
const MAX_SUFFIX_TOKEN_COUNT = 3;
const MAX_SUFFIX_TOKEN_LENGTH = 2;
/** Multiple of the text height. */
const MAX_TIMESTAMP_GAP = 0.6;

/** Returns the index of the clock token that ends `line`, or -1. */
export function findTrailingClock({ tokens }: PageLine): number {
  for (let index = tokens.length - 1; index >= 0 && index >= tokens.length - 1 - MAX_SUFFIX_TOKEN_COUNT; index--) {
    const token = tokens[index];
    if (isClockToken(token)) return index;
    if (!token || token.text.length > MAX_SUFFIX_TOKEN_LENGTH || '?!.'.includes(token.text)) break;
  }
  return -1;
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

/** Digits are wider than the average letter, so a line of digits that is narrower per character has smaller type. */
export function isSmallType(line: PageLine, bodyCharacterWidth: number): boolean {
  return getWidth(line) / line.text.length < bodyCharacterWidth;
}

export function removeTrailingClock(line: PageLine): PageLine {
  const clockIndex = findTrailingClock(line);
  if (clockIndex <= 0) return line;
  const tokens = line.tokens.slice(0, clockIndex);
  const hasOtherSpans = line.spans.some(({ startIndex }) => startIndex < clockIndex);
  return {
    ...line,
    text: line.text.slice(0, tokens[clockIndex - 1]?.end),
    tokens,
    spans: hasOtherSpans ? parseTokens(tokens, line.lineIndex) : [],
  };
}
