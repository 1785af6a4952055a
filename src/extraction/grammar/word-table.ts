export interface Word {
  text: string;
  /** `hashWord(text)`. */
  hash: number;
}

/**
 * A hash table with linear probing. Unlike a `Map`, it reuses the hash that a token carries. Each slot is a word's hash,
 * text and value in consecutive elements, so a lookup reads one cache line. Its length is a power of two.
 */
export type WordTable<Value> = readonly (number | string | Value | null)[];

const SLOT_LENGTH = 4;

export const WORD_HASH_COUNT = 8192;
export const WORD_HASH_MASK = WORD_HASH_COUNT - 1;
export const WORD_HASH_MULTIPLIER = 101;

/** With `prefixHash`, returns the hash of that prefix followed by `text`. */
export function hashWord(text: string, prefixHash = 0): number {
  let hash = prefixHash;
  for (let offset = 0; offset < text.length; offset++)
    hash = (hash * WORD_HASH_MULTIPLIER + text.charCodeAt(offset)) & WORD_HASH_MASK;
  return hash;
}

/** Returns the smallest power of two above `slotCount`. */
export function getTableLength(slotCount: number): number {
  return 1 << (32 - Math.clz32(slotCount));
}

const internedWords = new Map<string, string>();

/** Returns the one string that all vocabulary uses for `word`, which lets engines compare it by reference. */
export function internWord(word: string): string {
  const internedWord = internedWords.get(word);
  if (internedWord === undefined) internedWords.set(word, word);
  return internedWord ?? word;
}

export function createWordTable<Value>(valuesByWord: ReadonlyMap<string, Value>): WordTable<Value> {
  const length = SLOT_LENGTH * getTableLength(2 * valuesByWord.size);
  const table = new Array<WordTable<Value>[number]>(length).fill(null);
  valuesByWord.forEach((value, text) => {
    const hash = hashWord(text);
    let index = (hash * SLOT_LENGTH) % length;
    while (table[index] !== null) index = (index + SLOT_LENGTH) % length;
    table[index] = hash;
    table[index + 1] = internWord(text);
    table[index + 2] = value;
  });
  return table;
}

export function findWordValue<Value>(table: WordTable<Value>, text: string, hash: number): Value | null {
  const indexMask = table.length - 1;
  for (let index = (hash * SLOT_LENGTH) & indexMask; ; index = (index + SLOT_LENGTH) & indexMask) {
    const slotHash = table[index];
    if (slotHash === null) return null;
    if (slotHash === hash && table[index + 1] === text) return table[index + 2] as Value;
  }
}
