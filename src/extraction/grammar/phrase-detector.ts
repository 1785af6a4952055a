import { compileRules, type PatternNode, type PatternTree, WORD_BIT_WIDTH } from './compile-rules';
import type { PhraseSet, Word } from './phrase-set';

interface Phrase {
  pattern: string;
  bit: number;
}

/** Returns the union of the bits of the phrases that continue from `node` at `index`. */
function collectBits(node: PatternNode<Phrase>, words: readonly Word[], index: number): number {
  let bits = 0;
  if (node.rules !== null) for (const phrase of node.rules) bits |= phrase.bit;
  const word = words[index];
  if (word === undefined || (node.wordBits & (1 << word.hash)) === 0) return bits;
  for (
    let transition = node.wordTransitions[(word.hash >> WORD_BIT_WIDTH) & node.bucketMask];
    transition !== undefined;
    transition = transition.next
  ) {
    if (transition.hash === word.hash && transition.word === word.text)
      bits |= collectBits(transition.target, words, index + 1);
  }
  return bits;
}

/** Returns a function that finds, in one pass, the union of the bits of the `phraseSets` that occur in its `words`. */
export function definePhraseDetector(
  phraseSets: [bit: number, phrases: PhraseSet][],
): (words: readonly Word[]) => number {
  let tree: PatternTree<Phrase> | undefined;
  return (words) => {
    tree ??= compileRules(phraseSets.flatMap(([bit, { patterns }]) => patterns.map((pattern) => ({ pattern, bit }))));
    let bits = 0;
    for (let index = 0; index < words.length; index++) {
      if (tree.firstWordFlags[(words[index] as Word).hash] === 1) bits |= collectBits(tree.root, words, index);
    }
    return bits;
  };
}
