import { type Cell, hasText } from './cell';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { getLastText, isFunctionWord } from '../../flyer/phrase';
import { getWidth } from '../../layout/geometry';
import { groupParagraphs, isParagraphContinuation } from '../../layout/grouping';

const MIN_SENTENCE_WORD_COUNT = 7;
/** Capitals hide the difference between a sentence and a title, which leaves the length. */
const MIN_CAPITALS_WORD_COUNT = 10;
const MIN_LOWERCASE_RATIO = 0.3;
const MIN_WRAPPED_TOKEN_COUNT = 3;
const SENTENCE_ENDINGS = ['!', '?', ':'];

/** A list item starts with its day or time, possibly after a bullet. */
function startsWithTiming({ daySpans, timeSpans, tokens }: Cell): boolean {
  const firstIndex = tokens[0]?.kind === 'symbol' ? 1 : 0;
  return daySpans[0]?.startIndex === firstIndex || timeSpans[0]?.startIndex === firstIndex;
}

function countLowercaseWords({ tokens }: Cell): number {
  let wordCount = 0;
  for (const token of tokens) if (token.kind === 'word' && !token.isCapitalized) wordCount++;
  return wordCount;
}

function continuesSentence(upper: Cell, lower: Cell): boolean {
  if (upper.tokens.length < MIN_WRAPPED_TOKEN_COUNT || !isParagraphContinuation(upper, lower)) return false;
  if (getLastText(upper) === '.')
    return getLastText(lower) === '.' && !startsWithTiming(lower) && upper.fieldSpans.length === 0;
  if (SENTENCE_ENDINGS.includes(getLastText(upper)) || !hasText(upper) || countLowercaseWords(upper) === 0)
    return false;
  const first = lower.tokens[0];
  if (isFunctionWord(upper.tokens[upper.tokens.length - 1]) || (first?.kind === 'word' && !first.isCapitalized))
    return true;
  const nextWordWidth = (getWidth(lower) * ((first?.end ?? 0) + 3)) / lower.text.length;
  if (upper.right + nextWordWidth < lower.right || first?.kind === 'symbol' || countLowercaseWords(upper) < 2)
    return false;
  if (startsWithTiming(lower))
    return hasCue(upper, CUES.sentenceWord) && lower.tokens.some((token) => token.text === '.');
  return hasCue(upper, CUES.sentenceWord) || upper.fieldSpans.length === 0;
}

function isProse(lines: readonly Cell[]): boolean {
  const first = lines[0];
  const last = lines[lines.length - 1];
  if (!first || !last || first.tokens.length < MIN_WRAPPED_TOKEN_COUNT || startsWithTiming(first)) return false;
  let wordCount = 0;
  let lowercaseCount = 0;
  for (const line of lines) {
    wordCount += line.tokens.filter((token) => token.kind !== 'symbol').length;
    lowercaseCount += countLowercaseWords(line);
  }
  const hasVerb = lines.some((line) => hasCue(line, CUES.sentenceWord));
  const hasPeriod = last.text.endsWith('.') && (getLastText(last) === '.' || hasVerb);
  if (lowercaseCount === 0)
    return wordCount >= MIN_CAPITALS_WORD_COUNT && first.fieldSpans.length === 0 && !/[a-z]/.test(first.text);
  if (hasVerb && (hasPeriod || getLastText(last) === '!')) return true;
  return (
    wordCount >= MIN_SENTENCE_WORD_COUNT &&
    lowercaseCount >= MIN_LOWERCASE_RATIO * wordCount &&
    (hasPeriod ||
      (hasVerb && lowercaseCount * 2 >= wordCount) ||
      (lines.length > 2 && (hasVerb || lowercaseCount * 2 >= wordCount)))
  );
}

/** Sets `isProse` on the lines of running text. Their dates start no row, and their words title none. */
export function markProse(cells: readonly Cell[]): void {
  const passages = groupParagraphs(
    cells.filter((cell) => cell.role === null),
    continuesSentence,
  );
  for (const passage of passages.filter(isProse)) for (const cell of passage) cell.isProse = true;
}
