import { type Automaton, compileRules, followWord, type PatternState } from './compile-rules';
import { findPossibleStart } from './start-filter';
import type { Word } from './word-table';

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

function findLongestMatch<Kind>(
  initialState: PatternState<Entry<Kind>>,
  words: readonly Word[],
  startIndex: number,
): LongestMatch<Kind> | null {
  let match: LongestMatch<Kind> | null = null;
  let state: PatternState<Entry<Kind>> | null = initialState;
  for (let index = startIndex; index < words.length;) {
    state = followWord(state, words[index++] as Word);
    if (state === null) break;
    if (state.rules !== null) match = { entries: state.rules, endIndex: index };
  }
  return match;
}

/** A `PhraseSet` whose phrases have kinds. It is compiled on first use. */
export class PhraseTable<Kind extends string> {
  private readonly patternsByKind: Record<Kind, string[]>;
  private automaton: Automaton<Entry<Kind>> | null = null;

  constructor(patternsByKind: Record<Kind, string[]>) {
    this.patternsByKind = patternsByKind;
  }

  /** Returns the longest phrase that starts at `index`, with the first of its kinds. */
  findMatch(words: readonly Word[], index: number): PhraseMatch<Kind> | null {
    const { initialState, followerBits, hashMask } = (this.automaton ??= this.compilePatterns());
    if (index < 0 || index >= words.length || followerBits[(words[index] as Word).hash & hashMask] === 0) return null;
    const match = findLongestMatch(initialState, words, index);
    if (match === null) return null;
    let first = match.entries[0] as Entry<Kind>;
    for (const entry of match.entries) if (entry.kindIndex < first.kindIndex) first = entry;
    return { kind: first.kind, endIndex: match.endIndex };
  }

  findFirstMatch(words: readonly Word[]): PhraseMatch<Kind> | null {
    const automaton = (this.automaton ??= this.compilePatterns());
    let index = findPossibleStart(automaton, words, 0);
    for (; index >= 0; index = findPossibleStart(automaton, words, index + 1)) {
      const match = this.findMatch(words, index);
      if (match !== null) return match;
    }
    return null;
  }

  /** Returns, for each word, the union of `bitsByKind` over the kinds of the longest phrase that covers it. */
  listWordBits(words: readonly Word[], bitsByKind: Record<Kind, number>): number[] {
    const { initialState, followerBits, hashMask } = (this.automaton ??= this.compilePatterns());
    const wordBits: number[] = [];
    for (let index = 0; index < words.length;) {
      const mayStartPhrase = followerBits[(words[index] as Word).hash & hashMask] !== 0;
      const match = mayStartPhrase ? findLongestMatch(initialState, words, index) : null;
      const endIndex = match === null ? index + 1 : match.endIndex;
      let bits = 0;
      if (match !== null) for (const { kind } of match.entries) bits |= bitsByKind[kind];
      while (index < endIndex) wordBits[index++] = bits;
    }
    return wordBits;
  }

  private compilePatterns(): Automaton<Entry<Kind>> {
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
