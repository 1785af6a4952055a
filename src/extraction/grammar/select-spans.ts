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
  next: Selection | undefined;
  /** The best selection among the tokens after `startIndex`. */
  laterBest: Selection | undefined;
}

function scoreMatch(tokens: readonly Token[], startIndex: number, match: Match): number {
  let score = -WEIGHTS.spanPenalty;
  for (let index = startIndex; index < match.endIndex; index++) {
    score += tokens[index]?.senses.length === 0 ? WEIGHTS.connectiveToken : WEIGHTS.contentToken;
  }
  return match.isLatent ? score : score * WEIGHTS.confirmedFactor;
}

function createSpan(tokens: readonly Token[], lineIndex: number, { startIndex, match }: Selection): Span {
  return {
    kind: match.rule.category,
    value: match.value,
    lineIndex,
    start: tokens[startIndex]?.start,
    end: tokens[match.endIndex - 1]?.end,
    startIndex,
    endIndex: match.endIndex,
    isLatent: match.isLatent,
    ruleId: match.rule.id,
    dayPart: getTokenValue(tokens[match.endIndex - 1], 'dayPartName'),
  } as Span;
}

/** On equal scores the leftmost match wins, then the longest, then the rule with the lowest id. */
function isBetterSelection(score: number, startIndex: number, match: Match, best: Selection): boolean {
  if (score !== best.score) return score > best.score;
  if (startIndex !== best.startIndex) return true;
  return match.endIndex === best.match.endIndex
    ? match.rule.id < best.match.rule.id
    : match.endIndex > best.match.endIndex;
}

/** Returns the non-overlapping matches that together explain the most text (weighted interval scheduling). */
export function selectSpans(tokens: readonly Token[], chart: readonly ChartEntry[], lineIndex: number): Span[] {
  let best: Selection | undefined;
  for (let startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
    // Selections are linked, because Hermes takes quadratic time to fill an array in descending index order.
    const laterBest = best;
    for (let match = chart[startIndex]?.firstMatch; match; match = match.next) {
      if (!match.rule.producesSpan) continue;
      let next = laterBest;
      while (next && next.startIndex < match.endIndex) next = next.laterBest;
      const score = scoreMatch(tokens, startIndex, match) + (next?.score ?? 0);
      if (!best || isBetterSelection(score, startIndex, match, best))
        best = { score, startIndex, match, next, laterBest };
    }
  }
  const spans: Span[] = [];
  for (let selection = best; selection; selection = selection.next)
    spans.push(createSpan(tokens, lineIndex, selection));
  return spans;
}
