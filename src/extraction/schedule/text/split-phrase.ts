import { createFragment, type Fragment, hasNameShape, isAffiliation } from './fragment';
import type { Boundary, Separator } from './score-separator';
import { getWordClasses, WORD_CLASSES } from './word-classes';
import { createPhrase, type Phrase } from '../../annotation/phrase';
import { getTokenText, isAttached, type Token } from '../../grammar/token';
import { SEPARATOR_WORDS } from '../../locales/en/schedule/segment-words';
import type { Cell } from '../cells/cell';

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

function findSeparator(tokens: readonly Token[], index: number): Separator | undefined {
  const { kind, text } = tokens[index] as Token;
  if (kind !== 'symbol') return text.length <= MAX_SEPARATOR_LENGTH ? SEPARATOR_WORDS.get(text) : undefined;
  const separator = SEPARATOR_MARKS.get(text);
  if (text === '.' && isAbbreviation(tokens[index - 1] as Token)) return undefined;
  if (text === '/' && SEPARATOR_WORDS.has(getTokenText(tokens, index - 1))) return undefined;
  const isInsideWord =
    (separator === 'dash' || separator === 'slash') &&
    isAttached(tokens, index) &&
    isAttached(tokens, index + 1) &&
    tokens[index + 1]?.kind !== 'symbol';
  return isInsideWord ? 'hyphen' : separator;
}

/** Divides `phrase` at every possible separator, and appends the results to `fragments` and `boundaries`. */
export function splitPhrase(cell: Cell, phrase: Phrase, fragments: Fragment[], boundaries: Boundary[]): void {
  const { tokens } = cell;
  const { endIndex } = phrase;
  let { startIndex } = phrase;
  const isInFirstPhrase = fragments.length === 0;
  let left: Fragment | undefined;
  let separator: Separator | undefined;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const canDivide = index < endIndex - 1 && tokens.length <= MAX_DIVIDED_TOKEN_COUNT;
    const nextSeparator = canDivide ? findSeparator(tokens, index) : undefined;
    if (!nextSeparator && index < endIndex) continue;
    const part = !left && !nextSeparator ? phrase : createPhrase(cell, startIndex, index);
    if (!part) {
      separator = nextSeparator;
      continue;
    }
    const right = createFragment(cell, part);
    fragments.push(right);
    if (left && (separator === 'comma' || separator === 'bracket') && isAffiliation(right))
      left.isPerson ||= hasNameShape(left);
    if (left && separator) boundaries.push({ left, right, separator, isInFirstPhrase });
    left = right;
    separator = nextSeparator;
    startIndex = separator === 'misreadBar' ? index + 1 : index;
  }
}
