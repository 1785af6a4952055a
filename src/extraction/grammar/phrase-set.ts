import { compileRules, type PatternNode, WORD_BIT_WIDTH } from './compile-rules';
import type { Token } from './token';

export type Word = Pick<Token, 'text' | 'hash'>;

interface Phrase {
  pattern: string;
}

/** Returns the index after the longest match that continues from `node` at `index`, or -1. */
function findLongestMatch(node: PatternNode<Phrase>, words: readonly Word[], index: number): number {
  let endIndex = node.rules === null ? -1 : index;
  const word = words[index];
  if (word === undefined || (node.wordBits & (1 << word.hash)) === 0) return endIndex;
  for (
    let transition = node.wordTransitions[(word.hash >> WORD_BIT_WIDTH) & node.bucketMask];
    transition !== undefined;
    transition = transition.next
  ) {
    if (transition.hash === word.hash && transition.word === word.text)
      endIndex = Math.max(endIndex, findLongestMatch(transition.target, words, index + 1));
  }
  return endIndex;
}

export class PhraseSet {
  readonly patterns: readonly string[];
  private root: PatternNode<Phrase> | null = null;
  /** `root.wordBits`, or every bit before compilation. */
  private firstWordBits = -1;

  constructor(patterns: string[]) {
    this.patterns = patterns;
  }

  /** Returns the index after the longest phrase that starts at `index`, or `index` when none does. */
  findEnd(words: readonly Word[], index: number): number {
    const word = index < 0 ? undefined : words[index];
    if (word === undefined || (this.firstWordBits & (1 << word.hash)) === 0) return index;
    const root = this.root ?? this.compilePatterns();
    if (root.wordTransitions[word.hash >> WORD_BIT_WIDTH] === undefined) return index;
    return Math.max(index, findLongestMatch(root, words, index));
  }

  startsAt(words: readonly Word[], index: number): boolean {
    return this.findEnd(words, index) > index;
  }

  occursIn(words: readonly Word[]): boolean {
    const root = this.root ?? this.compilePatterns();
    for (let index = 0; index < words.length; index++) {
      const mayStartPhrase = root.wordTransitions[(words[index] as Word).hash >> WORD_BIT_WIDTH] !== undefined;
      if (mayStartPhrase && findLongestMatch(root, words, index) > index) return true;
    }
    return false;
  }

  private compilePatterns(): PatternNode<Phrase> {
    this.root = compileRules(this.patterns.map((pattern) => ({ pattern })));
    this.firstWordBits = this.root.wordBits;
    return this.root;
  }
}

/** `patterns` have the syntax of rule patterns, without categories. They are compiled on first use. */
export function definePhrases(...patterns: string[]): PhraseSet {
  return new PhraseSet(patterns);
}
