import { compileRules, type PatternNode, type PatternTree, WORD_BIT_WIDTH } from './compile-rules';
import type { Word } from './phrase-set';

interface Entry<Kind> {
  pattern: string;
  kind: Kind;
  /** Position of `kind` in the table. */
  kindIndex: number;
}

interface LongestMatch<Kind> {
  /** Every entry that ends at `endIndex`. */
  entries: readonly Entry<Kind>[];
  endIndex: number;
}

export interface PhraseMatch<Kind extends string> {
  kind: Kind;
  endIndex: number;
}

export type KindOf<Table> = Table extends PhraseTable<infer Kind> ? Kind : never;

/** Returns the longer of `best` and the longest match that continues from `node` at `index`. */
function extendMatch<Kind>(
  node: PatternNode<Entry<Kind>>,
  words: readonly Word[],
  index: number,
  best: LongestMatch<Kind> | null,
): LongestMatch<Kind> | null {
  let match = best;
  if (node.rules !== null && (best === null || index >= best.endIndex))
    match = { entries: best?.endIndex === index ? best.entries.concat(node.rules) : node.rules, endIndex: index };
  const word = words[index];
  if (word === undefined || (node.wordBits & (1 << word.hash)) === 0) return match;
  let transition = node.wordTransitions[(word.hash >> WORD_BIT_WIDTH) & node.bucketMask];
  for (; transition !== undefined; transition = transition.next) {
    if (transition.hash === word.hash && transition.word === word.text)
      match = extendMatch(transition.target, words, index + 1, match);
  }
  return match;
}

/** A `PhraseSet` whose phrases have kinds. It is compiled on first use. */
export class PhraseTable<Kind extends string> {
  private readonly patternsByKind: Record<Kind, string[]>;
  private tree: PatternTree<Entry<Kind>> | null = null;

  constructor(patternsByKind: Record<Kind, string[]>) {
    this.patternsByKind = patternsByKind;
  }

  /** Returns the longest phrase that starts at `index`, with the first of its kinds. */
  findMatch(words: readonly Word[], index: number): PhraseMatch<Kind> | null {
    const { root, firstWordFlags } = (this.tree ??= this.compilePatterns());
    if (index < 0 || index >= words.length || firstWordFlags[(words[index] as Word).hash] !== 1) return null;
    const match = extendMatch(root, words, index, null);
    if (match === null) return null;
    const { kind } = match.entries.reduce((first, entry) => (entry.kindIndex < first.kindIndex ? entry : first));
    return { kind, endIndex: match.endIndex };
  }

  findFirstMatch(words: readonly Word[]): PhraseMatch<Kind> | null {
    const { firstWordFlags } = (this.tree ??= this.compilePatterns());
    for (let index = 0; index < words.length; index++) {
      const match = firstWordFlags[(words[index] as Word).hash] === 1 ? this.findMatch(words, index) : null;
      if (match !== null) return match;
    }
    return null;
  }

  /** Returns, for each word, the union of `bitsByKind` over the kinds of the longest phrase that covers it. */
  listWordBits(words: readonly Word[], bitsByKind: Record<Kind, number>): number[] {
    const { root, firstWordFlags } = (this.tree ??= this.compilePatterns());
    const wordBits: number[] = [];
    for (let index = 0; index < words.length;) {
      const match = firstWordFlags[(words[index] as Word).hash] === 1 ? extendMatch(root, words, index, null) : null;
      const endIndex = match === null ? index + 1 : match.endIndex;
      let bits = 0;
      if (match !== null) for (const { kind } of match.entries) bits |= bitsByKind[kind];
      while (index < endIndex) wordBits[index++] = bits;
    }
    return wordBits;
  }

  private compilePatterns(): PatternTree<Entry<Kind>> {
    const kinds = Object.keys(this.patternsByKind) as Kind[];
    return compileRules(
      kinds.flatMap((kind, kindIndex) => this.patternsByKind[kind].map((pattern) => ({ pattern, kind, kindIndex }))),
    );
  }
}

/** The patterns have the syntax of rule patterns, without categories. */
export function definePhraseTable<Kind extends string>(patternsByKind: Record<Kind, string[]>): PhraseTable<Kind> {
  return new PhraseTable(patternsByKind);
}
