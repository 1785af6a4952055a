import type { SourceSpan } from '../../domain/source-document';
import { getCategoryBit, getCategoryId } from '../grammar/categories';
import type { Token } from '../grammar/token';
import type { PageLine } from '../layout/page';
import { CONTINUATIONS, OPEN_ENDINGS } from '../locales/en/annotation/connective-words';

/** The `categoryBits` of most words: those that can be part of a name and have no other sense. */
export const PLAIN_WORD_BITS = getCategoryBit(getCategoryId('name'));

export function getLineSpan({ lineIndex, text }: PageLine): SourceSpan {
  return { lineIndex, start: 0, end: text.length };
}

export function getFirstText({ tokens }: PageLine): string {
  return tokens[0]?.text ?? '';
}

export function getLastText({ tokens }: PageLine): string {
  return tokens[tokens.length - 1]?.text ?? '';
}

export function isUppercase({ text }: PageLine): boolean {
  return text === text.toUpperCase();
}

export function isLowercaseWord(token: Token | undefined): boolean {
  return token !== undefined && !token.isCapitalized && token.kind === 'word';
}

/** Returns whether the last word of `line` requires a next line. */
export function hasOpenEnding(line: PageLine): boolean {
  return OPEN_ENDINGS.has(getLastText(line));
}

/** Returns whether the first word of `line` requires a previous line. */
export function isContinuation(line: PageLine): boolean {
  return CONTINUATIONS.has(getFirstText(line));
}
