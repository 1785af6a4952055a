import { findUnmarkedBoundary } from './find-unmarked-boundary';
import { createFragment, type Fragment, hasNameShape, isAffiliation } from './fragment';
import type { Boundary, Separator } from './score-separator';
import { getWordClasses, WORD_CLASSES } from './word-classes';
import { createPhrase, type Phrase } from '../../../annotation/phrase';
import { getTokenText, isAttached, type Token } from '../../../grammar/token';
import { SEPARATOR_WORDS } from '../../../locales/en/schedule/segment-words';
import type { Cell } from '../../cells/cell';

export interface DividedText {
  fragments: Fragment[];
  boundaries: Boundary[];
}

/** A line with more tokens is not divided, since scoring its separators takes quadratic time. */
const MAX_DIVIDED_TOKEN_COUNT = 80;
const MAX_ABBREVIATION_LENGTH = 3;
const MAX_SEPARATOR_LENGTH = Math.max(...Array.from(SEPARATOR_WORDS.keys(), (word) => word.length));

const SEPARATOR_MARKS = new Map<string, Separator>([
  ['-', 'dash'],
  [',', 'comma'],
  [';', 'comma'],
  [':', 'colon'],
  ['.', 'period'],
  ['!', 'period'],
  ['/', 'slash'],
  ['*', 'slash'],
  ['>', 'slash'],
  ['[', 'bracket'],
  [']', 'bracket'],
  ['"', 'quotationMark'],
  ['@', 'atSign'],
]);

function isAbbreviation(token: Token): boolean {
  return token.text.length <= MAX_ABBREVIATION_LENGTH || (getWordClasses(token) & WORD_CLASSES.honorific) !== 0;
}

/** The comma of "42,2" or "1,500". */
function isInsideNumber(tokens: readonly Token[], index: number): boolean {
  return tokens[index - 1]?.kind === 'number' && tokens[index + 1]?.kind === 'number' && isAttached(tokens, index + 1);
}

function findSeparator(tokens: readonly Token[], index: number): Separator | undefined {
  const { kind, text } = tokens[index] as Token;
  if (kind !== 'symbol') return text.length <= MAX_SEPARATOR_LENGTH ? SEPARATOR_WORDS.get(text) : undefined;
  const separator = SEPARATOR_MARKS.get(text);
  if (text === '.' && isAbbreviation(tokens[index - 1] as Token)) return undefined;
  if (text === '/' && SEPARATOR_WORDS.has(getTokenText(tokens, index - 1))) return undefined;
  if (text === ',' && isInsideNumber(tokens, index)) return undefined;
  const isInsideWord =
    (separator === 'dash' || separator === 'slash') &&
    isAttached(tokens, index) &&
    isAttached(tokens, index + 1) &&
    tokens[index + 1]?.kind !== 'symbol';
  return isInsideWord ? 'hyphen' : separator;
}

function appendFragment({ fragments, boundaries }: DividedText, right: Fragment, separator?: Separator): void {
  const left = separator && fragments[fragments.length - 1];
  const isInFirstPhrase = boundaries.length === fragments.length - 1;
  fragments.push(right);
  if (!left) return;
  boundaries.push({ left, right, separator, isInFirstPhrase });
  if (separator !== 'comma' && separator !== 'bracket') return;
  if (isAffiliation(right) || (right.isLocality && separator === 'bracket')) left.isPerson ||= hasNameShape(left);
}

/** Divides `phrase` at every possible separator, and appends the results to `text`. */
export function splitPhrase(cell: Cell, phrase: Phrase, text: DividedText): void {
  const { tokens } = cell;
  const { endIndex } = phrase;
  const separatorEndIndex = tokens.length <= MAX_DIVIDED_TOKEN_COUNT ? endIndex - 1 : 0;
  let { startIndex } = phrase;
  let separator: Separator | undefined;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const nextSeparator = index < separatorEndIndex ? findSeparator(tokens, index) : undefined;
    if (!nextSeparator && index < endIndex) continue;
    const part = separator || nextSeparator ? createPhrase(cell, startIndex, index) : phrase;
    if (part) {
      const fragment = createFragment(cell, part);
      const boundaryIndex = findUnmarkedBoundary(fragment);
      const left = boundaryIndex > 0 && createPhrase(cell, startIndex, boundaryIndex);
      const right = left && createPhrase(cell, boundaryIndex, index);
      appendFragment(text, left ? createFragment(cell, left) : fragment, separator);
      if (right) appendFragment(text, createFragment(cell, right), 'space');
      startIndex = nextSeparator === 'misreadBar' ? index + 1 : index;
    }
    if (part || separator !== 'bracket') separator = nextSeparator;
  }
}
