import type { ChartEntry, Match } from './match-rules';
import type { Span } from './span';
import { getTokenValue, type Token } from './token';

const WEIGHTS = {
  contentToken: 100,
  /** Punctuation or a function word. */
  connectiveToken: 10,
  /** Subtracted per span, so that one span outranks two that cover the same tokens. */
  spanPenalty: 2,
  /** Multiplies the score of a match that is not latent. */
  confirmedFactor: 4,
};

/** The best selection among the tokens from `startIndex` on, as a linked list. */
interface Selection {
  score: number;
  startIndex: number;
  match: Match;
  rest: Selection | null;
  /** The best selection among the tokens after `startIndex`. */
  laterBest: Selection | null;
}

function scoreMatch(tokens: readonly Token[], startIndex: number, { endIndex, isLatent }: Match): number {
  let score = -WEIGHTS.spanPenalty;
  for (let index = startIndex; index < endIndex; index++) {
    score += (tokens[index] as Token).categoryBits === 0 ? WEIGHTS.connectiveToken : WEIGHTS.contentToken;
  }
  return isLatent ? score : score * WEIGHTS.confirmedFactor;
}

function createSpan(tokens: readonly Token[], lineIndex: number, { startIndex, match }: Selection): Span {
  const { rule, endIndex } = match;
  const lastToken = tokens[endIndex - 1] as Token;
  return {
    kind: rule.category,
    value: match.result,
    lineIndex,
    start: (tokens[startIndex] as Token).start,
    end: lastToken.end,
    startIndex,
    endIndex,
    isLatent: match.isLatent,
    ruleId: rule.id,
    dayPart: getTokenValue(lastToken, 'dayPartName'),
  } as Span;
}

/** On equal scores the longest match wins, then the rule with the lowest id. */
function winsTie(match: Match, rival: Match): boolean {
  return match.endIndex === rival.endIndex ? match.rule.id < rival.rule.id : match.endIndex > rival.endIndex;
}

/** Returns the best selection among the tokens from `entry` on. On equal scores the leftmost match wins. */
function extendSelection(tokens: readonly Token[], entry: ChartEntry, laterBest: Selection | null): Selection | null {
  const startIndex = entry.tokenIndex;
  let bestScore = laterBest === null ? 0 : laterBest.score;
  let bestMatch: Match | null = null;
  let bestRest: Selection | null = null;
  for (let match: Match | null = entry.firstMatch; match !== null; match = match.next) {
    if (!match.rule.producesSpan) continue;
    let rest = laterBest;
    while (rest !== null && rest.startIndex < match.endIndex) rest = rest.laterBest;
    const score = scoreMatch(tokens, startIndex, match) + (rest === null ? 0 : rest.score);
    if (score < bestScore || (score === bestScore && bestMatch !== null && !winsTie(match, bestMatch))) continue;
    bestScore = score;
    bestMatch = match;
    bestRest = rest;
  }
  return bestMatch === null ? laterBest : { score: bestScore, startIndex, match: bestMatch, rest: bestRest, laterBest };
}

/** Returns the non-overlapping matches that together explain the most text (weighted interval scheduling). */
export function selectSpans(tokens: readonly Token[], lastEntry: ChartEntry | null, lineIndex: number): Span[] {
  let best: Selection | null = null;
  for (let entry = lastEntry; entry !== null; entry = entry.left) best = extendSelection(tokens, entry, best);
  if (best === null) return [];
  const spans = [createSpan(tokens, lineIndex, best)];
  for (let selection = best.rest; selection !== null; selection = selection.rest)
    spans.push(createSpan(tokens, lineIndex, selection));
  return spans;
}
