import { NAME_CATEGORY_ID } from './categories';
import type { TrieNode } from './pattern-trie';
import { getTableLength, hashWord, type Word, WORD_HASH_COUNT } from './word-table';

/** Rules out most positions of a text by their first two words. It cannot confirm a match. */
export interface StartFilter {
  /** At `hash & hashMask` of each pattern's first word, the union of `1 << hash` over the words that can follow it. */
  followerBits: Int32Array;
  hashMask: number;
}

/** Anything can follow, the end of the text included. */
export const ANY_FOLLOWER_BITS = -1;
/** A token or match with a category other than `name` can follow. */
export const CATEGORY_FOLLOWER_BIT = 1;
const SLOT_COUNT_PER_WORD = 16;

function getFollowerBits({ rules, wordEdges, categoryEdges }: TrieNode<unknown>): number {
  if (rules.length > 0 || categoryEdges.some((edge) => edge.categoryId === NAME_CATEGORY_ID)) return ANY_FOLLOWER_BITS;
  let bits = categoryEdges.length > 0 ? CATEGORY_FOLLOWER_BIT : 0;
  for (const { words } of wordEdges) for (const word of words) bits |= 1 << hashWord(word);
  return bits;
}

export function createStartFilter({ wordEdges }: TrieNode<unknown>): StartFilter {
  const wordCount = wordEdges.reduce((count, { words }) => count + words.length, 0);
  const followerBits = new Int32Array(Math.min(WORD_HASH_COUNT, getTableLength(wordCount * SLOT_COUNT_PER_WORD)));
  const hashMask = followerBits.length - 1;
  for (const { words, target } of wordEdges) {
    const bits = getFollowerBits(target);
    for (const word of words) (followerBits[hashWord(word) & hashMask] as number) |= bits;
  }
  return { followerBits, hashMask };
}

/** Returns the first index from `fromIndex` on at which a phrase may start, or -1. */
export function findPossibleStart(filter: StartFilter, words: readonly Word[], fromIndex: number): number {
  const { followerBits, hashMask } = filter;
  const { length } = words;
  let bits = 0;
  for (let index = fromIndex; index < length; index++) {
    const { hash } = words[index] as Word;
    if ((bits & (1 << hash)) !== 0) return index - 1;
    bits = followerBits[hash & hashMask] as number;
  }
  return bits === ANY_FOLLOWER_BITS ? length - 1 : -1;
}
