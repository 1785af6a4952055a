import { getCategoryBit } from './categories';
import { createPatternTrie, type TrieNode } from './pattern-trie';
import { createStartFilter, type StartFilter } from './start-filter';
import { createWordTable, findWordValue, hashWord, type Word, type WordTable } from './word-table';

export interface CategoryTransition<Rule> {
  target: PatternState<Rule>;
  captureIndex: number;
  /** A pattern ends at `target`, or at the target of a later transition of the list. */
  canEndPattern: boolean;
  next: CategoryTransition<Rule> | undefined;
}

/** A set of trie nodes, merged so that each word has one transition. */
export interface PatternState<Rule> {
  /** The rules whose pattern ends here. */
  rules: Rule[] | null;
  /** Built when the input first reaches the state. */
  wordTargets: WordTable<PatternState<Rule>> | null;
  /** Includes `1 << hash` for each word of `wordTargets`. It can rule a word out but cannot confirm it. */
  wordBits: number;
  /** The union of the `getCategoryBit` of each category transition. */
  transitionBits: number;
  /** Indexed by category id. */
  categoryTransitions: (CategoryTransition<Rule> | undefined)[];
  nodes: TrieNode<Rule>[];
  /** Every state of the automaton, keyed by its only node or by the ids of its nodes. */
  states: Map<unknown, PatternState<Rule>>;
}

export interface Automaton<Rule> extends StartFilter {
  initialState: PatternState<Rule>;
}

function createState<Rule>(states: PatternState<Rule>['states'], nodes: TrieNode<Rule>[]): PatternState<Rule> {
  const categoryTransitions: PatternState<Rule>['categoryTransitions'] = [];
  let transitionBits = 0;
  let rules: Rule[] | null = null;
  for (const node of nodes) {
    if (node.rules.length > 0) rules = rules === null ? node.rules : rules.concat(node.rules);
    for (const { categoryId, captureIndex, target } of node.categoryEdges) {
      const next = categoryTransitions[categoryId];
      const targetState = getState(states, [target]);
      const canEndPattern = targetState.rules !== null || next?.canEndPattern === true;
      categoryTransitions[categoryId] = { target: targetState, captureIndex, canEndPattern, next };
      transitionBits |= getCategoryBit(categoryId);
    }
  }
  return { rules, wordBits: -1, wordTargets: null, transitionBits, categoryTransitions, nodes, states };
}

function getState<Rule>(states: PatternState<Rule>['states'], nodes: TrieNode<Rule>[]): PatternState<Rule> {
  const key = nodes.length === 1 ? nodes[0] : nodes.map(({ id }) => id).join();
  let state = states.get(key);
  if (state === undefined) states.set(key, (state = createState(states, nodes)));
  return state;
}

function addWordTargets<Rule>(state: PatternState<Rule>): WordTable<PatternState<Rule>> {
  const nodesByWord = new Map<string, TrieNode<Rule>[]>();
  for (const { wordEdges } of state.nodes) {
    for (const { words, target } of wordEdges) {
      for (const word of words) nodesByWord.set(word, nodesByWord.get(word)?.concat(target) ?? [target]);
    }
  }
  const targets = new Map<string, PatternState<Rule>>();
  state.wordBits = 0;
  nodesByWord.forEach((nodes, word) => {
    targets.set(word, getState(state.states, nodes));
    state.wordBits |= 1 << hashWord(word);
  });
  state.wordTargets = createWordTable(targets);
  return state.wordTargets;
}

/** Returns the state after `word`, or `null` when no pattern continues with it. */
export function followWord<Rule>(state: PatternState<Rule>, word: Word): PatternState<Rule> | null {
  const { hash } = word;
  if ((state.wordBits & (1 << hash)) === 0) return null;
  return findWordValue(state.wordTargets ?? addWordTargets(state), word.text, hash);
}

export function compileRules<Rule extends { pattern: string }>(rules: readonly Rule[]): Automaton<Rule> {
  const root = createPatternTrie(rules);
  const { followerBits, hashMask } = createStartFilter(root);
  return { initialState: getState<Rule>(new Map(), [root]), followerBits, hashMask };
}
