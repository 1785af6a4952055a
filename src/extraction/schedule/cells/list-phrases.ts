import type { Cell } from './cell';
import { TOKEN_FORMS } from './token-forms';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { createPhrase, type Phrase, splitPhrases } from '../../annotation/phrase';
import { getTokenText, hasCategory, type Token } from '../../grammar/token';
import {
  ENTRY_LABELS,
  FIELD_LABELS,
  MISREAD_BARS,
  NUMBERED_LABELS,
  TRAILING_CONNECTIVES,
} from '../../locales/en/schedule/entry-words';

function isPhraseSeparator({ tokens }: AnnotatedLine, index: number): boolean {
  const { kind, text } = tokens[index] as Token;
  if (kind === 'word') return getTokenText(tokens, index + 1) === ':' && FIELD_LABELS.has(text);
  return text === '•' || (index === 1 && tokens[0]?.kind === 'number' && (text === '.' || text === ']'));
}

/** "Week 2", "Matinee" and "or" order the entries of a schedule without naming them. */
function isEntryLabel({ line: { tokens }, startIndex, endIndex }: Phrase): boolean {
  const tokenCount = endIndex - startIndex;
  if (tokenCount > 2) return false;
  const firstText = getTokenText(tokens, startIndex);
  if (tokenCount === 1) return ENTRY_LABELS.has(firstText);
  return NUMBERED_LABELS.has(firstText) && hasCategory(tokens[startIndex + 1], 'number');
}

/** Returns the text of `cell` outside its field spans, divided at separators and without entry labels. */
export function listPhrases(cell: Cell): Phrase[] {
  const phrases = splitPhrases(cell, cell.tokenForms & TOKEN_FORMS.separatorMark ? isPhraseSeparator : undefined);
  if (cell.fieldSpans.length === 0 && !phrases.some(isEntryLabel)) return phrases;
  return (hasMisreadBars(cell) ? phrases.map(trimMisreadBars) : phrases)
    .map(trimTrailingConnectives)
    .filter((phrase): phrase is Phrase => phrase !== null && !isEntryLabel(phrase));
}

/** OCR reads the bars of "Quiz | 7pm | Hall" as letters. "Physics I 9am" keeps its numeral, since no bar follows. */
function hasMisreadBars({ fieldSpans, tokens }: AnnotatedLine): boolean {
  for (const { endIndex } of fieldSpans) {
    if (tokens[endIndex + 1]?.isCapitalized && MISREAD_BARS.has(getTokenText(tokens, endIndex))) return true;
  }
  return false;
}

function trimMisreadBars(phrase: Phrase): Phrase {
  const { line, startIndex, endIndex } = phrase;
  const countBars = (index: number): number => (MISREAD_BARS.has(getTokenText(line.tokens, index)) ? 1 : 0);
  const leadingCount = startIndex > 0 ? countBars(startIndex) : 0;
  const trailingCount = endIndex < line.tokens.length ? countBars(endIndex - 1) : 0;
  return createPhrase(line, startIndex + leadingCount, endIndex - trailingCount) ?? phrase;
}

/** Removes the words that introduce the following date or time: "Quiz on" becomes "Quiz". */
function trimTrailingConnectives(phrase: Phrase): Phrase | null {
  const { line, startIndex } = phrase;
  let { endIndex } = phrase;
  if (phrase.wordCount === 0) return null;
  if (endIndex === line.tokens.length) return phrase;
  while (endIndex > startIndex && TRAILING_CONNECTIVES.has(getTokenText(line.tokens, endIndex - 1))) endIndex--;
  return endIndex === phrase.endIndex ? phrase : createPhrase(line, startIndex, endIndex);
}
