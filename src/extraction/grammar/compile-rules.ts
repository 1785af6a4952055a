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

function addPhrase<Rule>(source: PatternNode<Rule>, phrase: string, target: PatternNode<Rule>): void {
  const words = phrase.split(' ');
  const word = internWord(words.pop() ?? '');
  const node = words.reduce((parent, innerWord) => addElement(parent, innerWord, 0), source);
  const hash = hashWord(word);
  const bucketIndex = (hash >> WORD_BIT_WIDTH) & node.bucketMask;
  node.wordBits |= 1 << hash;
  node.wordTransitions[bucketIndex] = { word, hash, target, next: node.wordTransitions[bucketIndex] };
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
    const categoryId = getCategoryId(element.slice(1, -1));
    source.categoryBits |= getCategoryBit(categoryId);
    source.categoryTransitions[categoryId] = { target, captureIndex, next: source.categoryTransitions[categoryId] };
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

export function compileRules<Rule extends { pattern: string }>(rules: readonly Rule[]): PatternNode<Rule> {
  const root = createNode<Rule>(BUCKET_COUNTS.root);
  for (const rule of rules) addRule(root, rule);
  return root;
}
