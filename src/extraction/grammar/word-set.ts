import { internWord } from './word-table';

export interface WordSet {
  has: (word: string) => boolean;
}

export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/).map(internWord);
}

/** Returns the set of the whitespace-separated `words`. It is built on first use, to keep app launch short. */
export function defineWords(words: string): WordSet {
  let wordSet: Set<string> | undefined;
  // One bit per word length, which rules most words out without hashing them.
  let lengthBits = -1;
  const buildSet = (): Set<string> => {
    const wordList = splitWords(words);
    lengthBits = wordList.reduce((bits, word) => bits | (1 << word.length), 0);
    return new Set(wordList);
  };
  return { has: (word) => (lengthBits & (1 << word.length)) !== 0 && (wordSet ??= buildSet()).has(word) };
}
