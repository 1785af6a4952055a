import { compileRules, type PatternNode, type PatternTree, WORD_BIT_WIDTH } from './compile-rules';
import type { Token } from './token';

export type Word = Pick<Token, 'text' | 'hash'>;

interface Phrase {
  pattern: string;
}

/** Returns the index after the longest match that continues from `node` at `index`, and at least `minEndIndex`. */
function findLongestMatch(
  node: PatternNode<Phrase>,
  words: readonly Word[],
  index: number,
  minEndIndex: number,
): number {
  let endIndex = node.rules !== null && index > minEndIndex ? index : minEndIndex;
  const word = words[index];
  if (word === undefined || (node.wordBits & (1 << word.hash)) === 0) return endIndex;
  for (
    let transition = node.wordTransitions[(word.hash >> WORD_BIT_WIDTH) & node.bucketMask];
    transition !== undefined;
    transition = transition.next
  ) {
    if (transition.hash === word.hash && transition.word === word.text)
      endIndex = findLongestMatch(transition.target, words, index + 1, endIndex);
  }
  return endIndex;
}

export class PhraseSet {
  readonly patterns: readonly string[];
  private tree: PatternTree<Phrase> | null = null;

  constructor(patterns: string[]) {
    this.patterns = patterns;
  }

  /** Returns the index after the longest phrase that starts at `index`, or `index` when none does. */
  findEnd(words: readonly Word[], index: number): number {
    const word = index < 0 ? undefined : words[index];
    if (word === undefined) return index;
    const tree = this.tree ?? this.compilePatterns();
    return tree.firstWordFlags[word.hash] === 1 ? findLongestMatch(tree.root, words, index, index) : index;
  }

  startsAt(words: readonly Word[], index: number): boolean {
    return this.findEnd(words, index) > index;
  }

  /** Returns the index of the first phrase at or after `fromIndex`, or -1. */
  findStart(words: readonly Word[], fromIndex = 0): number {
    const { root, firstWordFlags } = this.tree ?? this.compilePatterns();
    for (let index = fromIndex; index < words.length; index++) {
      const mayStartPhrase = firstWordFlags[(words[index] as Word).hash] === 1;
      if (mayStartPhrase && findLongestMatch(root, words, index, index) > index) return index;
    }
    return -1;
  }

  occursIn(words: readonly Word[]): boolean {
    return this.findStart(words) >= 0;
  }

  private compilePatterns(): PatternTree<Phrase> {
    this.tree = compileRules(this.patterns.map((pattern) => ({ pattern })));
    return this.tree;
  }
}

/** `patterns` have the syntax of rule patterns, without categories. They are compiled on first use. */
export function definePhrases(...patterns: string[]): PhraseSet {
  return new PhraseSet(patterns);
}
