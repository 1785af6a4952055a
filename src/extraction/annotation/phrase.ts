import type { AnnotatedLine } from './annotated-line';
import type { CueMask } from './cues';
import { PLAIN_WORD_BITS } from './line-text';
import type { SourceSpan } from '../../domain/source-document';
import { hasCategory, type Token } from '../grammar/token';
import { AMBIGUOUS_FUNCTION_WORDS } from '../locales/en/annotation/connective-words';

/** A range of the tokens of one line that starts and ends with a word or a number. */
export interface Phrase {
  line: AnnotatedLine;
  startIndex: number;
  endIndex: number;
  cues: CueMask;
  /** Cues of the last word, which is the head noun of a name. */
  lastWordCues: CueMask;
  wordCount: number;
  functionWordCount: number;
  /** Uncapitalized words other than function words. */
  lowercaseCount: number;
}

const CLOSING_MARKS = '!?)]"”';
const UNCLOSED_BRACKET = /[(["“][^()[\]"“”]*$/;

/** Returns tokens `[startIndex, endIndex)` of `line` without outer punctuation, or `null` when nothing remains. */
export function createPhrase(line: AnnotatedLine, startIndex: number, endIndex: number): Phrase | null {
  const { tokens, tokenCues } = line;
  let firstIndex = -1;
  let lastIndex = -1;
  let cues = 0;
  let lastWordCues = 0;
  let wordCount = 0;
  let functionWordCount = 0;
  let lowercaseCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const token = tokens[index];
    if (!token) break;
    if (token.kind === 'word') {
      lastWordCues = tokenCues[index] as CueMask;
      cues |= lastWordCues;
      wordCount++;
      if (token.categoryBits !== PLAIN_WORD_BITS && isFunctionWord(token)) functionWordCount++;
      else if (!token.isCapitalized) lowercaseCount++;
    } else if (token.kind === 'symbol' && token.text !== "'s") {
      continue;
    }
    if (firstIndex < 0) firstIndex = index;
    lastIndex = index;
  }
  if (firstIndex < 0) return null;
  return {
    line,
    startIndex: firstIndex,
    endIndex: lastIndex + 1,
    cues,
    lastWordCues,
    wordCount,
    functionWordCount,
    lowercaseCount,
  };
}

/** Returns the phrases between the field spans of `line`, further divided at each token that `isSeparator` accepts. */
export function splitPhrases(
  line: AnnotatedLine,
  isSeparator?: (line: AnnotatedLine, index: number) => boolean,
): Phrase[] {
  const { tokens, fieldSpans } = line;
  const phrases: Phrase[] = [];
  for (let startIndex = 0, spanIndex = 0; startIndex < tokens.length;) {
    const span = spanIndex < fieldSpans.length ? fieldSpans[spanIndex] : undefined;
    const textEnd = span ? span.startIndex : tokens.length;
    let endIndex = isSeparator ? startIndex : textEnd;
    while (isSeparator && endIndex < textEnd && !isSeparator(line, endIndex)) endIndex++;
    const phrase = endIndex > startIndex && createPhrase(line, startIndex, endIndex);
    if (phrase) phrases[phrases.length] = phrase;
    if (span && endIndex >= textEnd) {
      startIndex = span.endIndex;
      spanIndex++;
    } else {
      startIndex = endIndex + 1;
    }
  }
  return phrases;
}

/** A month or weekday outside the field spans is usually the remainder of a date that OCR has damaged. */
export function hasCalendarWord({ line: { tokens, spans }, startIndex, endIndex }: Phrase): boolean {
  for (const span of spans) {
    const token = span.startIndex >= startIndex && span.startIndex < endIndex ? tokens[span.startIndex] : undefined;
    if (token && (hasCategory(token, 'month') || hasCategory(token, 'weekday'))) return true;
  }
  return false;
}

export function isFunctionWord(token: Token | undefined): boolean {
  if (!token || token.kind !== 'word') return false;
  return token.categoryBits === 0 || (token.text.length <= 2 && AMBIGUOUS_FUNCTION_WORDS.has(token.text));
}

/** The span includes the marks that close a bracket or quotation opened inside the phrase. */
export function getPhraseSpan(phrase: Pick<Phrase, 'line' | 'startIndex' | 'endIndex'>): SourceSpan {
  const { tokens, text, lineIndex } = phrase.line;
  const start = tokens[phrase.startIndex]?.start ?? 0;
  const end = tokens[phrase.endIndex - 1]?.end ?? 0;
  let closedEnd = end;
  while (closedEnd < text.length && CLOSING_MARKS.includes(text[closedEnd] as string)) closedEnd++;
  const isOpen = closedEnd > end && UNCLOSED_BRACKET.test(text.slice(start, end));
  return { lineIndex, start, end: isOpen ? closedEnd : end };
}

export function getPhraseText(phrase: Phrase): string {
  const { start, end } = getPhraseSpan(phrase);
  return phrase.line.text.slice(start, end);
}

export function countCharacters({ line: { tokens }, startIndex, endIndex }: Phrase): number {
  return (tokens[endIndex - 1] as Token).end - (tokens[startIndex] as Token).start;
}

export function countWords(phrases: readonly Phrase[]): number {
  let wordCount = 0;
  for (const phrase of phrases) wordCount += phrase.wordCount;
  return wordCount;
}
