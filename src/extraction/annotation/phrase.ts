import type { AnnotatedLine } from './annotated-line';
import type { CueMask } from './cues';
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
  const phrase = {
    line,
    startIndex: -1,
    endIndex,
    cues: 0,
    lastWordCues: 0,
    wordCount: 0,
    functionWordCount: 0,
    lowercaseCount: 0,
  };
  for (let index = startIndex; index < endIndex; index++) {
    const token = line.tokens[index];
    if (token === undefined || (token.kind === 'symbol' && token.text !== "'s")) continue;
    if (phrase.startIndex < 0) phrase.startIndex = index;
    phrase.endIndex = index + 1;
    if (token.kind !== 'word') continue;
    phrase.lastWordCues = line.tokenCues[index] ?? 0;
    phrase.cues |= phrase.lastWordCues;
    phrase.wordCount++;
    if (isFunctionWord(token)) phrase.functionWordCount++;
    else if (!token.isCapitalized) phrase.lowercaseCount++;
  }
  return phrase.startIndex < 0 ? null : phrase;
}

/** Returns the phrases between the field spans of `line`, further divided at each token that `isSeparator` accepts. */
export function splitPhrases(
  line: AnnotatedLine,
  isSeparator?: (line: AnnotatedLine, index: number) => boolean,
): Phrase[] {
  if (line.fieldSpans.length === 0 && !isSeparator) {
    const phrase = createPhrase(line, 0, line.tokens.length);
    return phrase ? [phrase] : [];
  }
  const phrases: Phrase[] = [];
  let startIndex = 0;
  let spanIndex = 0;
  for (let index = 0; index <= line.tokens.length; index++) {
    const span = spanIndex < line.fieldSpans.length ? line.fieldSpans[spanIndex] : undefined;
    const isSpanStart = span?.startIndex === index;
    if (!isSpanStart && index < line.tokens.length && !isSeparator?.(line, index)) continue;
    const phrase = index > startIndex && createPhrase(line, startIndex, index);
    if (phrase) phrases.push(phrase);
    if (isSpanStart) {
      index = span.endIndex - 1;
      spanIndex++;
    }
    startIndex = index + 1;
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
  return (
    token?.kind === 'word' &&
    (token.senses.length === 0 || (token.text.length <= 2 && AMBIGUOUS_FUNCTION_WORDS.has(token.text)))
  );
}

/** The span includes the marks that close a bracket or quotation opened inside the phrase. */
export function getPhraseSpan(phrase: Pick<Phrase, 'line' | 'startIndex' | 'endIndex'>): SourceSpan {
  const { line, startIndex, endIndex } = phrase;
  const start = line.tokens[startIndex]?.start ?? 0;
  const end = line.tokens[endIndex - 1]?.end ?? 0;
  let closedEnd = end;
  while (closedEnd < line.text.length && CLOSING_MARKS.includes(line.text.charAt(closedEnd))) closedEnd++;
  const isOpen = closedEnd > end && UNCLOSED_BRACKET.test(line.text.slice(start, end));
  return { lineIndex: line.lineIndex, start, end: isOpen ? closedEnd : end };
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
