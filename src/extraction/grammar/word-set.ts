export interface WordSet {
  has: (word: string) => boolean;
}

export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Returns the set of the whitespace-separated `words`. It is built on first use, to keep app launch short. */
export function defineWords(words: string): WordSet {
  let wordSet: Set<string> | undefined;
  return { has: (word) => (wordSet ??= new Set(splitWords(words))).has(word) };
}
