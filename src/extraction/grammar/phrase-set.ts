import { type Automaton, compileRules, followWord, type PatternState } from './compile-rules';
import { findPossibleStart } from './start-filter';
import type { Word } from './word-table';

interface Phrase {
  pattern: string;
}

/** Returns the index after the longest phrase that starts at `startIndex`, or `startIndex` when none does. */
function findLongestEnd(initialState: PatternState<Phrase>, words: readonly Word[], startIndex: number): number {
  let endIndex = startIndex;
  let state: PatternState<Phrase> | null = initialState;
  for (let index = startIndex; index < words.length;) {
    state = followWord(state, words[index++] as Word);
    if (state === null) break;
    if (state.rules !== null) endIndex = index;
  }
  return endIndex;
}

export class PhraseSet {
  readonly patterns: readonly string[];
  private automaton: Automaton<Phrase> | null = null;

  constructor(patterns: string[]) {
    this.patterns = patterns;
  }

  /** Returns the index after the longest phrase that starts at `index`, or `index` when none does. */
  findEnd(words: readonly Word[], index: number): number {
    if (index < 0 || index >= words.length) return index;
    const automaton = this.automaton ?? this.compilePatterns();
    const mayStartPhrase = automaton.followerBits[(words[index] as Word).hash & automaton.hashMask] !== 0;
    return mayStartPhrase ? findLongestEnd(automaton.initialState, words, index) : index;
  }

  startsAt(words: readonly Word[], index: number): boolean {
    return this.findEnd(words, index) > index;
  }

  /** Returns the index of the first phrase at or after `fromIndex`, or -1. */
  findStart(words: readonly Word[], fromIndex = 0): number {
    const automaton = this.automaton ?? this.compilePatterns();
    let index = findPossibleStart(automaton, words, fromIndex);
    while (index >= 0 && findLongestEnd(automaton.initialState, words, index) === index)
      index = findPossibleStart(automaton, words, index + 1);
    return index;
  }

  occursIn(words: readonly Word[]): boolean {
    return this.findStart(words) >= 0;
  }

  private compilePatterns(): Automaton<Phrase> {
    this.automaton = compileRules(this.patterns.map((pattern) => ({ pattern })));
    return this.automaton;
  }
}

/** `patterns` have the syntax of rule patterns, without categories. They are compiled on first use. */
export function definePhrases(...patterns: string[]): PhraseSet {
  return new PhraseSet(patterns);
}
