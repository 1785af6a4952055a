import { getCategoryId } from './categories';

interface WordEdge<Rule> {
  words: string[];
  target: TrieNode<Rule>;
}

interface CategoryEdge<Rule> {
  categoryId: number;
  /** Position of the element's value among the arguments of `createValue`. */
  captureIndex: number;
  target: TrieNode<Rule>;
}

/** A node of the prefix tree of patterns. Several edges of one node can accept the same word. */
export interface TrieNode<Rule> {
  id: number;
  wordEdges: WordEdge<Rule>[];
  categoryEdges: CategoryEdge<Rule>[];
  /** The rules whose pattern ends here. */
  rules: Rule[];
}

/** Keyed by a node's id and a pattern element, so that patterns share the nodes of a common prefix. */
type Children<Rule> = Map<string, TrieNode<Rule>>;

const PATTERN_ELEMENT = /\([^()]+\)\??|\S+/g;

function createNode<Rule>(id: number): TrieNode<Rule> {
  return { id, wordEdges: [], categoryEdges: [], rules: [] };
}

function addPhrases<Rule>(
  children: Children<Rule>,
  source: TrieNode<Rule>,
  phrases: string[],
  target: TrieNode<Rule>,
): void {
  source.wordEdges.push({ words: phrases.filter((phrase) => !phrase.includes(' ')), target });
  for (const phrase of phrases) {
    if (!phrase.includes(' ')) continue;
    const leadingWords = phrase.split(' ');
    const words = leadingWords.splice(-1);
    leadingWords.reduce((node, word) => addElement(children, node, word, 0), source).wordEdges.push({ words, target });
  }
}

/** Returns the node that `element` leads to from `source`, creating it if necessary. */
function addElement<Rule>(
  children: Children<Rule>,
  source: TrieNode<Rule>,
  element: string,
  captureIndex: number,
): TrieNode<Rule> {
  const isCategory = element.startsWith('<');
  const key = `${source.id} ${isCategory ? element + captureIndex : element}`;
  const existingTarget = children.get(key);
  if (existingTarget) return existingTarget;

  const target = createNode<Rule>(children.size + 1);
  children.set(key, target);
  if (isCategory) source.categoryEdges.push({ categoryId: getCategoryId(element.slice(1, -1)), captureIndex, target });
  else addPhrases(children, source, (element.startsWith('(') ? element.slice(1, -1) : element).split('|'), target);
  return target;
}

export function createPatternTrie<Rule extends { pattern: string }>(rules: readonly Rule[]): TrieNode<Rule> {
  const root = createNode<Rule>(0);
  const children: Children<Rule> = new Map();
  for (const rule of rules) {
    let nodes = [root];
    let captureIndex = 0;
    for (const element of rule.pattern.match(PATTERN_ELEMENT) ?? []) {
      const isOptional = element.endsWith('?');
      const requiredElement = isOptional ? element.slice(0, -1) : element;
      const targets = nodes.map((node) => addElement(children, node, requiredElement, captureIndex));
      nodes = isOptional ? nodes.concat(targets.filter((target) => !nodes.includes(target))) : targets;
      if (element.startsWith('<')) captureIndex++;
    }
    for (const node of nodes) node.rules.push(rule);
  }
  return root;
}
