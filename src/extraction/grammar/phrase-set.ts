import { compileRules, type PatternNode } from './compile-rules';

interface Phrase {
  pattern: string;
}

type Words = readonly { text: string }[];

export interface PhraseSet {
  /** Returns the index after the longest phrase that starts at `index`, or `index` when none does. */
  findEnd: (words: Words, index: number) => number;
  startsAt: (words: Words, index: number) => boolean;
}

function findLongestMatch(node: PatternNode<Phrase>, words: Words, index: number): number {
  let endIndex = node.rules.length > 0 ? index : -1;
  const word = index < 0 ? undefined : words[index];
  const targets = word && node.wordTransitions?.get(word.text);
  if (targets) for (const target of targets) endIndex = Math.max(endIndex, findLongestMatch(target, words, index + 1));
  return endIndex;
}

/** `patterns` have the syntax of rule patterns, without categories. They are compiled on first use. */
export function definePhrases(...patterns: string[]): PhraseSet {
  let root: PatternNode<Phrase> | undefined;
  const getRoot = (): PatternNode<Phrase> => (root ??= compileRules(patterns.map((pattern) => ({ pattern }))));
  return {
    findEnd: (words, index) => Math.max(index, findLongestMatch(root ?? getRoot(), words, index)),
    startsAt: (words, index) => findLongestMatch(root ?? getRoot(), words, index) > index,
  };
}
