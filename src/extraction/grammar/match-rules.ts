import { getCategoryBit } from './categories';
import { type CategoryTransition, type PatternNode, type PatternTree, WORD_BIT_WIDTH } from './compile-rules';
import type { Rule } from './rule';
import type { Sense, Token } from './token';

export interface Match {
  rule: Rule;
  value: unknown;
  /** Index of the token after the match. */
  endIndex: number;
  isLatent: boolean;
  /** The next match that starts at the same token. */
  next: Match | null;
}

/** A token and the matches that start at it. */
export interface ChartEntry {
  token: Token;
  firstMatch: Match | null;
  /** The bits of the categories of the token's senses and matches. */
  categoryBits: number;
  wordBit: number;
}

interface MatcherState {
  tokens: readonly Token[];
  chart: ChartEntry[];
  startIndex: number;
  captures: unknown[];
}

/** Bounds the work per token, which makes matching linear although rules are recursive. */
const MAX_MATCH_TOKEN_COUNT = 48;

function addMatch({ tokens, chart, startIndex, captures }: MatcherState, rule: Rule, endIndex: number): void {
  const value = rule.createValue(captures[0], captures[1], captures[2], captures[3]);
  const entry = chart[startIndex];
  if (value === null || entry === undefined || rule.isApplicable?.(tokens, startIndex, endIndex) === false) return;
  const isLatent = rule.isLatent?.(value, tokens, startIndex, endIndex) ?? false;
  let lastMatch: Match | null = null;
  for (let match = entry.firstMatch; match !== null; match = match.next) {
    if (match.endIndex === endIndex && match.rule.categoryId === rule.categoryId && match.isLatent === isLatent) return;
    lastMatch = match;
  }
  const match = { rule, value, endIndex, isLatent, next: null };
  if (lastMatch === null) entry.firstMatch = match;
  else lastMatch.next = match;
  entry.categoryBits |= getCategoryBit(rule.categoryId);
}

function canContinue(node: PatternNode<Rule>, entry: ChartEntry | undefined): boolean {
  return entry !== undefined && ((node.wordBits & entry.wordBit) | (node.categoryBits & entry.categoryBits)) !== 0;
}

function followTransitions(
  state: MatcherState,
  first: CategoryTransition<Rule> | undefined,
  value: unknown,
  nextIndex: number,
): void {
  for (let transition = first; transition !== undefined; transition = transition.next) {
    if (transition.target.rules === null && !canContinue(transition.target, state.chart[nextIndex])) continue;
    state.captures[transition.captureIndex] = value;
    visitNode(state, transition.target, nextIndex);
    state.captures[transition.captureIndex] = undefined;
  }
}

function followCategories(
  state: MatcherState,
  { categoryTransitions, categoryBits }: PatternNode<Rule>,
  entry: ChartEntry,
  index: number,
): void {
  const { senses } = entry.token;
  for (let senseIndex = 0; senseIndex < senses.length; senseIndex++) {
    const sense = senses[senseIndex] as Sense;
    if ((categoryBits & sense.categoryBit) === 0) continue;
    const transition = categoryTransitions[sense.categoryId];
    if (transition !== undefined) followTransitions(state, transition, sense.value, index + 1);
  }
  // At the root, the list grows during iteration, so a rule can extend a match that starts at the same token.
  for (let match = entry.firstMatch; match !== null; match = match.next) {
    const transition = match.isLatent ? undefined : categoryTransitions[match.rule.categoryId];
    if (transition !== undefined) followTransitions(state, transition, match.value, match.endIndex);
  }
}

function followWord(state: MatcherState, node: PatternNode<Rule>, { text, hash }: Token, index: number): void {
  for (
    let transition = node.wordTransitions[(hash >> WORD_BIT_WIDTH) & node.bucketMask];
    transition !== undefined;
    transition = transition.next
  ) {
    if (transition.hash === hash && transition.word === text) visitNode(state, transition.target, index + 1);
  }
}

/** Records the rules that end at `node`, then follows each transition that the input at `index` allows. */
function visitNode(state: MatcherState, node: PatternNode<Rule>, index: number): void {
  if (index - state.startIndex > MAX_MATCH_TOKEN_COUNT) return;
  const { rules } = node;
  if (rules !== null)
    for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex++) addMatch(state, rules[ruleIndex] as Rule, index);
  const entry = state.chart[index];
  if (entry === undefined) return;
  if ((node.wordBits & entry.wordBit) !== 0) followWord(state, node, entry.token, index);
  if ((node.categoryBits & entry.categoryBits) !== 0) followCategories(state, node, entry, index);
}

function createChartEntry(token: Token): ChartEntry {
  return { token, firstMatch: null, categoryBits: token.categoryBits, wordBit: 1 << token.hash };
}

/** Returns every match in `tokens`. It works right to left, so the matches that a pattern continues with exist. */
export function matchRules(tokens: readonly Token[], { root, firstWordFlags }: PatternTree<Rule>): ChartEntry[] {
  const chart = tokens.map(createChartEntry);
  const state: MatcherState = { tokens, chart, startIndex: 0, captures: [undefined, undefined, undefined, undefined] };
  for (let index = tokens.length - 1; index >= 0; index--) {
    state.startIndex = index;
    const entry = chart[index] as ChartEntry;
    if (firstWordFlags[entry.token.hash] === 1) followWord(state, root, entry.token, index);
    if ((root.categoryBits & entry.categoryBits) !== 0) followCategories(state, root, entry, index);
  }
  return chart;
}
