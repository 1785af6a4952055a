import { getCategoryBit } from './categories';
import type { PatternNode, Transition } from './compile-rules';
import type { Rule } from './rule';
import type { Token } from './token';

export interface Match {
  rule: Rule;
  value: unknown;
  /** Index of the token after the match. */
  endIndex: number;
  isLatent: boolean;
}

/** The matches that start at each token index. */
export type Chart = (Match[] | undefined)[];

interface MatcherState {
  tokens: readonly Token[];
  chart: Chart;
  /** The bits of the categories that start at each token index. */
  categoryBits: number[];
  startIndex: number;
  captures: unknown[];
}

/** Bounds the work per token, which makes matching linear although rules are recursive. */
const MAX_MATCH_TOKEN_COUNT = 48;

function addMatch(
  { tokens, chart, categoryBits, startIndex, captures }: MatcherState,
  rule: Rule,
  endIndex: number,
): void {
  const value = rule.createValue(captures[0], captures[1], captures[2], captures[3]);
  if (value === null || rule.isApplicable?.(tokens, startIndex, endIndex) === false) return;
  const isLatent = rule.isLatent?.(value, tokens, startIndex, endIndex) ?? false;
  const matches = (chart[startIndex] ??= []);
  for (const match of matches) {
    if (match.endIndex === endIndex && match.rule.categoryId === rule.categoryId && match.isLatent === isLatent) return;
  }
  matches.push({ rule, value, endIndex, isLatent });
  categoryBits[startIndex] = (categoryBits[startIndex] ?? 0) | getCategoryBit(rule.categoryId);
}

function addMatches(state: MatcherState, rules: Rule[], endIndex: number): void {
  for (const rule of rules) addMatch(state, rule, endIndex);
}

function followTransitions(
  state: MatcherState,
  transitions: Transition<Rule>[],
  value: unknown,
  nextIndex: number,
): void {
  for (const { target, captureIndex } of transitions) {
    state.captures[captureIndex] = value;
    visitNode(state, target, nextIndex);
    state.captures[captureIndex] = undefined;
  }
}

function followCategories(
  state: MatcherState,
  categoryTransitions: (Transition<Rule>[] | undefined)[],
  token: Token,
  index: number,
): void {
  for (const sense of token.senses) {
    const transitions = categoryTransitions[sense.categoryId];
    if (transitions) followTransitions(state, transitions, sense.value, index + 1);
  }
  const matches = state.chart[index];
  if (matches === undefined) return;
  // At the root, `matches` grows during iteration, so a rule can extend a match that starts at the same token.
  for (const match of matches) {
    const transitions = match.isLatent ? undefined : categoryTransitions[match.rule.categoryId];
    if (transitions) followTransitions(state, transitions, match.value, match.endIndex);
  }
}

/** Records the rules that end at `node`, then follows each transition that the input at `index` allows. */
function visitNode(state: MatcherState, node: PatternNode<Rule>, index: number): void {
  if (index - state.startIndex > MAX_MATCH_TOKEN_COUNT) return;
  if (node.rules !== null) addMatches(state, node.rules, index);
  const token = state.tokens[index];
  if (token === undefined) return;
  const transitions = node.wordTransitions[token.hash];
  if (transitions)
    for (const { word, target } of transitions) if (word === token.text) visitNode(state, target, index + 1);
  if (node.categoryTransitions !== null && (node.categoryBits & (state.categoryBits[index] ?? 0)) !== 0) {
    followCategories(state, node.categoryTransitions, token, index);
  }
}

function getSenseBits({ senses }: Token): number {
  let bits = 0;
  for (const { categoryId } of senses) bits |= getCategoryBit(categoryId);
  return bits;
}

/** Returns every match in `tokens`. It works right to left, so the matches that a pattern continues with exist. */
export function matchRules(tokens: readonly Token[], root: PatternNode<Rule>): Chart {
  // Hermes moves a sparse array's elements on each write below its first index, so the array must be filled.
  const chart: Chart = new Array<undefined>(tokens.length).fill(undefined);
  const captures = [undefined, undefined, undefined, undefined];
  const state: MatcherState = { tokens, chart, categoryBits: tokens.map(getSenseBits), startIndex: 0, captures };
  for (let index = tokens.length - 1; index >= 0; index--) {
    state.startIndex = index;
    visitNode(state, root, index);
  }
  return chart;
}
