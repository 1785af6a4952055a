import { type Automaton, compileRules, followWord, type PatternState } from './compile-rules';
import type { PhraseSet } from './phrase-set';
import { findPossibleStart } from './start-filter';
import type { Word } from './word-table';

interface Phrase {
  pattern: string;
  bit: number;
}

function collectBits(automaton: Automaton<Phrase>, words: readonly Word[]): number {
  let bits = 0;
  let startIndex = findPossibleStart(automaton, words, 0);
  for (; startIndex >= 0; startIndex = findPossibleStart(automaton, words, startIndex + 1)) {
    let state: PatternState<Phrase> | null = automaton.initialState;
    for (let index = startIndex; index < words.length; index++) {
      state = followWord(state, words[index] as Word);
      if (state === null) break;
      if (state.rules !== null) for (const { bit } of state.rules) bits |= bit;
    }
  }
  return bits;
}

/** Returns a function that finds, in one pass, the union of the bits of the `phraseSets` that occur in its `words`. */
export function definePhraseDetector(
  phraseSets: [bit: number, phrases: PhraseSet][],
): (words: readonly Word[]) => number {
  const listPhrases = (): Phrase[] =>
    phraseSets.flatMap(([bit, { patterns }]) => patterns.map((pattern) => ({ pattern, bit })));
  let automaton: Automaton<Phrase> | undefined;
  return (words) => collectBits((automaton ??= compileRules(listPhrases())), words);
}
