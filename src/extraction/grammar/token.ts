import { type Category, type CategoryValues, getCategoryBit, getCategoryId } from './categories';
import { hashWord, type Word } from './word-table';

/** One meaning of a token: "second" is both the ordinal 2 and day 2. */
export interface Sense {
  category: Category;
  categoryId: number;
  categoryBit: number;
  value: unknown;
}

/** Adds a sense to the lexicon entry of each of the whitespace-separated `words`. */
export type AddSense = <Name extends Category>(words: string, category: Name, value: CategoryValues[Name]) => void;

export interface Meaning {
  senses: readonly Sense[];
  /** The union of the `categoryBit` of `senses`. */
  categoryBits: number;
}

/** The canonical text and the meaning of a listed spelling. */
export interface Lexeme extends Word {
  meaning: Meaning;
}

/** Its `text` is lowercase, after `normalizeCharacters` and OCR repair, without an abbreviation's period. */
export interface Token extends Word, Meaning {
  kind: 'word' | 'number' | 'symbol';
  /** Character range `[start, end)` in the unmodified line. */
  start: number;
  end: number;
  isCapitalized: boolean;
}

export function createSense<Name extends Category>(category: Name, value: CategoryValues[Name]): Sense {
  const categoryId = getCategoryId(category);
  return { category, categoryId, categoryBit: getCategoryBit(categoryId), value };
}

export function createMeaning(senses: readonly Sense[]): Meaning {
  let categoryBits = 0;
  for (const sense of senses) categoryBits |= sense.categoryBit;
  return { senses, categoryBits };
}

export function createLexeme(text: string, senses: readonly Sense[]): Lexeme {
  return { text, hash: hashWord(text), meaning: createMeaning(senses) };
}

export function getTokenValue<Name extends Category>(
  token: Token | undefined,
  category: Name,
): CategoryValues[Name] | undefined {
  if (token === undefined) return undefined;
  const { senses } = token;
  for (let index = 0; index < senses.length; index++) {
    const sense = senses[index] as Sense;
    if (sense.category === category) return sense.value as CategoryValues[Name];
  }
  return undefined;
}

export function hasCategory(token: Token | undefined, category: Category): boolean {
  return getTokenValue(token, category) !== undefined;
}

/** Avoids reading an `index` out of range, which engines treat as a slow property lookup. */
export function getToken(tokens: readonly Token[], index: number): Token | undefined {
  return index >= 0 && index < tokens.length ? tokens[index] : undefined;
}

/** Returns the text of `tokens[index]`, or the empty string when `index` is out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return index >= 0 && index < tokens.length ? (tokens[index] as Token).text : '';
}

/** Returns whether no whitespace separates `tokens[index]` from the previous token. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}
