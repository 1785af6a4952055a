import { getCategoryBit, getCategoryId } from './categories';
import { hashWord, WORD_HASH_COUNT } from './token';
import { internWord } from './word-set';

// Transitions form linked lists, which the matcher traverses faster than arrays.

export interface CategoryTransition<Rule> {
  target: PatternNode<Rule>;
  /** Position of a `<category>` element's value among the arguments of `createValue`. */
  captureIndex: number;
  next: CategoryTransition<Rule> | undefined;
}

interface WordTransition<Rule> {
  word: string;
  hash: number;
  target: PatternNode<Rule>;
  next: WordTransition<Rule> | undefined;
}

/** A node of the prefix tree of all patterns. The root indexes the rules by their first token. */
export interface PatternNode<Rule> {
  /** Indexed by `(hashWord(word) >> WORD_BIT_WIDTH) & bucketMask`. */
  wordTransitions: (WordTransition<Rule> | undefined)[];
  bucketMask: number;
  /** The union of `1 << hashWord(word)` over the word transitions. It can rule a word out but cannot confirm it. */
  wordBits: number;
  /** Indexed by category id. */
  categoryTransitions: (CategoryTransition<Rule> | undefined)[];
  /** The union of the `getCategoryBit` of each category transition. */
  categoryBits: number;
  /** The rules whose pattern ends here. */
  rules: Rule[] | null;
  /** Keyed by pattern element, so that patterns share the nodes of a common prefix. */
  children: Map<string, PatternNode<Rule>> | null;
}

export interface PatternTree<Rule> {
  root: PatternNode<Rule>;
  /** 1 at the `hashWord` of each pattern's first word. It can rule a word out but cannot confirm it. */
  firstWordFlags: Uint8Array;
}

const PATTERN_ELEMENT = /\([^()]+\)\??|\S+/g;

/** The number of low bits of a word's hash that select its bit in `wordBits`. */
export const WORD_BIT_WIDTH = 5;
const BUCKET_COUNTS = { root: WORD_HASH_COUNT >> WORD_BIT_WIDTH, inner: 16 };

function createNode<Rule>(bucketCount: number): PatternNode<Rule> {
  return {
    wordBits: 0,
    categoryBits: 0,
    rules: null,
    wordTransitions: [],
    bucketMask: bucketCount - 1,
    categoryTransitions: [],
    children: null,
  };
}

function addWordTransition<Rule>(source: PatternNode<Rule>, word: string, target: PatternNode<Rule>): void {
  const hash = hashWord(word);
  const bucketIndex = (hash >> WORD_BIT_WIDTH) & source.bucketMask;
  source.wordBits |= 1 << hash;
  source.wordTransitions[bucketIndex] = { word, hash, target, next: source.wordTransitions[bucketIndex] };
}

function addCategoryTransition<Rule>(
  source: PatternNode<Rule>,
  categoryId: number,
  captureIndex: number,
  target: PatternNode<Rule>,
): void {
  source.categoryBits |= getCategoryBit(categoryId);
  source.categoryTransitions[categoryId] = { target, captureIndex, next: source.categoryTransitions[categoryId] };
}

function addPhrase<Rule>(source: PatternNode<Rule>, phrase: string, target: PatternNode<Rule>): void {
  const words = phrase.split(' ');
  const word = internWord(words.pop() ?? '');
  const node = words.reduce((parent, innerWord) => addElement(parent, innerWord, 0), source);
  addWordTransition(node, word, target);
}

/** Returns the node that `element` leads to from `source`, creating it if necessary. */
function addElement<Rule>(source: PatternNode<Rule>, element: string, captureIndex: number): PatternNode<Rule> {
  const isCategory = element.startsWith('<');
  const key = isCategory ? element + captureIndex : element;
  source.children ??= new Map();
  const existingTarget = source.children.get(key);
  if (existingTarget) return existingTarget;

  const target = createNode<Rule>(BUCKET_COUNTS.inner);
  source.children.set(key, target);
  if (isCategory) {
    addCategoryTransition(source, getCategoryId(element.slice(1, -1)), captureIndex, target);
  } else {
    for (const phrase of element.replace(/[()]/g, '').split('|')) addPhrase(source, phrase, target);
  }
  return target;
}

function addRule<Rule extends { pattern: string }>(root: PatternNode<Rule>, rule: Rule): void {
  let nodes = [root];
  let captureIndex = 0;
  for (const element of rule.pattern.match(PATTERN_ELEMENT) ?? []) {
    const isOptional = element.endsWith('?');
    const targets = nodes.map((node) => addElement(node, isOptional ? element.slice(0, -1) : element, captureIndex));
    nodes = isOptional ? Array.from(new Set([...nodes, ...targets])) : targets;
    if (element.startsWith('<')) captureIndex++;
  }
  for (const node of nodes) (node.rules ??= []).push(rule);
}

/** Returns a node that accepts what any of `nodes` accepts, with one transition per word. */
function mergeNodes<Rule>(nodes: readonly PatternNode<Rule>[], bucketCount: number): PatternNode<Rule> {
  const mergedNode = createNode<Rule>(bucketCount);
  const targetsByWord = new Map<string, PatternNode<Rule>[]>();
  for (const { rules, wordTransitions, categoryTransitions } of nodes) {
    if (rules !== null) (mergedNode.rules ??= []).push(...rules);
    categoryTransitions.forEach((first, categoryId) => {
      for (let transition = first; transition; transition = transition.next)
        addCategoryTransition(mergedNode, categoryId, transition.captureIndex, transition.target);
    });
    wordTransitions.forEach((first) => {
      for (let transition = first; transition; transition = transition.next)
        targetsByWord.set(transition.word, [...(targetsByWord.get(transition.word) ?? []), transition.target]);
    });
  }
  targetsByWord.forEach((targets, word) => {
    const target = targets.length === 1 ? (targets[0] as PatternNode<Rule>) : mergeNodes(targets, BUCKET_COUNTS.inner);
    addWordTransition(mergedNode, word, target);
  });
  return mergedNode;
}

function createFirstWordFlags<Rule>({ wordTransitions }: PatternNode<Rule>): Uint8Array {
  const flags = new Uint8Array(WORD_HASH_COUNT);
  wordTransitions.forEach((first) => {
    for (let transition = first; transition; transition = transition.next) flags[transition.hash] = 1;
  });
  return flags;
}

export function compileRules<Rule extends { pattern: string }>(rules: readonly Rule[]): PatternTree<Rule> {
  const unmergedRoot = createNode<Rule>(BUCKET_COUNTS.root);
  for (const rule of rules) addRule(unmergedRoot, rule);
  // Many different first elements contain a word such as "the", and each would cost the matcher a visit.
  const root = mergeNodes([unmergedRoot], BUCKET_COUNTS.root);
  return { root, firstWordFlags: createFirstWordFlags(root) };
}
