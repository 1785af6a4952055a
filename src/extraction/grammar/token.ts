import type { Category, CategoryValues } from './categories';

/** One meaning of a token: "second" is both the ordinal 2 and day 2. */
export type Sense = { [Name in Category]: { category: Name; value: CategoryValues[Name] } }[Category];

/** Adds `sense` to the lexicon entry of each of the whitespace-separated `words`. */
export type AddSense = (words: string, sense: Sense) => void;

export interface Token {
  kind: 'word' | 'number' | 'symbol';
  /** Lowercase text after `normalizeCharacters` and OCR repair, without an abbreviation's period. */
  text: string;
  /** Character range `[start, end)` in the unmodified line. */
  start: number;
  end: number;
  isCapitalized: boolean;
  senses: readonly Sense[];
}

export function getTokenValue<Name extends Category>(
  token: Token | undefined,
  category: Name,
): CategoryValues[Name] | undefined {
  if (token === undefined) return undefined;
  for (const sense of token.senses) {
    if (sense.category === category) return sense.value as CategoryValues[Name];
  }
  return undefined;
}

export function hasCategory(token: Token | undefined, category: Category): boolean {
  return getTokenValue(token, category) !== undefined;
}

/** Returns the text of `tokens[index]`, or the empty string when `index` is out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return index < 0 ? '' : (tokens[index]?.text ?? '');
}

/** Returns whether no whitespace separates `tokens[index]` from the previous token. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}
