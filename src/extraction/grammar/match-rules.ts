import { NAME_CATEGORY_BIT } from './categories';
import { type Automaton, type CategoryTransition, followWord, type PatternState } from './compile-rules';
import type { Rule } from './rule';
import { ANY_FOLLOWER_BITS, CATEGORY_FOLLOWER_BIT } from './start-filter';
import type { Sense, Token } from './token';

export interface Match {
  rule: Rule;
  result: unknown;
  /** Index of the token after the match. */
  endIndex: number;
  isLatent: boolean;
  /** The next match that starts at the same token. */
  next: Match | null;
}

/** The matches that start at one token. The entries of a line form a doubly linked list in text order. */
export interface ChartEntry {
  tokenIndex: number;
  firstMatch: Match;
  left: ChartEntry | null;
  right: ChartEntry | null;
}

interface Matcher {
  tokens: readonly Token[];
  startIndex: number;
  captures: unknown[];
  firstEntry: ChartEntry | null;
  /** The union of the category bits of the matches that are not latent. */
  matchBits: number;
}

/** No rule builds on a longer match, which makes matching linear although rules are recursive. */
const MAX_MATCH_TOKEN_COUNT = 48;

function addMatch(matcher: Matcher, rule: Rule, endIndex: number): void {
  const { tokens, startIndex, captures, firstEntry } = matcher;
  const { isApplicable, isLatent: isLatentMatch } = rule;
  const result = rule.createValue(captures[0], captures[1], captures[2], captures[3]);
  if (result === null || (isApplicable !== undefined && !isApplicable(tokens, startIndex, endIndex))) return;
  const isLatent = isLatentMatch === undefined ? false : isLatentMatch(result, tokens, startIndex, endIndex);
  const match: Match = { rule, result, endIndex, isLatent, next: null };
  if (!isLatent) matcher.matchBits |= rule.categoryBit;
  if (firstEntry === null || firstEntry.tokenIndex > startIndex) {
    matcher.firstEntry = { tokenIndex: startIndex, firstMatch: match, left: null, right: firstEntry };
    if (firstEntry !== null) firstEntry.left = matcher.firstEntry;
    return;
  }
  for (let other = firstEntry.firstMatch; other !== match; other = other.next ??= match) {
    if (other.endIndex === endIndex && other.rule.categoryId === rule.categoryId && other.isLatent === isLatent) return;
  }
}

function followTransitions(matcher: Matcher, first: CategoryTransition<Rule>, value: unknown, nextIndex: number): void {
  const { captures } = matcher;
  for (let transition: typeof first.next = first; transition !== undefined; transition = transition.next) {
    const { target, captureIndex } = transition;
    captures[captureIndex] = value;
    visitState(matcher, target, nextIndex);
    captures[captureIndex] = undefined;
  }
}

function followSenses(matcher: Matcher, state: PatternState<Rule>, { senses }: Token, index: number): void {
  const { categoryTransitions, transitionBits } = state;
  const isLastToken = index + 1 === matcher.tokens.length;
  for (let senseIndex = 0; senseIndex < senses.length; senseIndex++) {
    const sense = senses[senseIndex] as Sense;
    if ((transitionBits & sense.categoryBit) === 0) continue;
    const transition = categoryTransitions[sense.categoryId];
    if (transition === undefined || (isLastToken && !transition.canEndPattern)) continue;
    followTransitions(matcher, transition, sense.value, index + 1);
  }
}

function followMatches(matcher: Matcher, { categoryTransitions }: PatternState<Rule>, index: number): void {
  let entry = matcher.firstEntry;
  while (entry !== null && entry.tokenIndex < index) entry = entry.right;
  if (entry === null || entry.tokenIndex > index) return;
  // From the initial state, the list grows during iteration, so a rule can extend a match that starts at its own token.
  for (let match: Match | null = entry.firstMatch; match !== null; match = match.next) {
    const transition = match.isLatent ? undefined : categoryTransitions[match.rule.categoryId];
    if (transition !== undefined && match.endIndex - matcher.startIndex <= MAX_MATCH_TOKEN_COUNT)
      followTransitions(matcher, transition, match.result, match.endIndex);
  }
}

/** Records the rules that end at `state`, then follows each transition that the input at `index` allows. */
function visitState(matcher: Matcher, state: PatternState<Rule>, index: number): void {
  const { tokens } = matcher;
  const { rules, transitionBits } = state;
  if (rules !== null)
    for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex++) addMatch(matcher, rules[ruleIndex] as Rule, index);
  if (index === tokens.length) return;
  const token = tokens[index] as Token;
  const target = followWord(state, token);
  if (target !== null) visitState(matcher, target, index + 1);
  if ((transitionBits & token.categoryBits) !== 0) followSenses(matcher, state, token, index);
  if ((transitionBits & matcher.matchBits) !== 0) followMatches(matcher, state, index);
}

function createMatcher(tokens: readonly Token[]): Matcher {
  const captures = [undefined, undefined, undefined, undefined];
  return { tokens, startIndex: 0, captures, firstEntry: null, matchBits: 0 };
}

/**
 * Returns the last entry of the chart of every match in `tokens`, or `null` without a match. It works right to left, so
 * the matches that a pattern continues with exist.
 */
export function matchRules(tokens: readonly Token[], automaton: Automaton<Rule>): ChartEntry | null {
  const { initialState, followerBits, hashMask } = automaton;
  const { transitionBits } = initialState;
  let matcher: Matcher | undefined;
  let lastEntry: ChartEntry | null = null;
  let nextTokenBits = 0;
  for (let index = tokens.length - 1; index >= 0; index--) {
    const { hash, categoryBits } = tokens[index] as Token;
    const bits = followerBits[hash & hashMask] as number;
    const mayStartMatch =
      (transitionBits & categoryBits) !== 0 || (bits & nextTokenBits) !== 0 || bits === ANY_FOLLOWER_BITS;
    nextTokenBits = categoryBits > NAME_CATEGORY_BIT ? (1 << hash) | CATEGORY_FOLLOWER_BIT : 1 << hash;
    if (!mayStartMatch) continue;
    matcher ??= createMatcher(tokens);
    matcher.startIndex = index;
    visitState(matcher, initialState, index);
    const { firstEntry } = matcher;
    if (firstEntry?.tokenIndex !== index) continue;
    nextTokenBits |= CATEGORY_FOLLOWER_BIT;
    lastEntry ??= firstEntry;
  }
  return lastEntry;
}
