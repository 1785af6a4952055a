import { compileRules, type PatternTree } from './compile-rules';
import { matchRules } from './match-rules';
import type { Rule } from './rule';
import { selectSpans } from './select-spans';
import type { Span } from './span';
import type { Token } from './token';
import { tokenizeLine } from './tokenize-line';
import { confirmAdjacentSpans } from '../locales/en/refiners/confirm-adjacent-spans';
import { extendAddresses } from '../locales/en/refiners/extend-addresses';
import { markRangeEnds } from '../locales/en/refiners/mark-range-ends';
import { listRules } from '../locales/en/rules/list-rules';

export interface ParsedLine {
  text: string;
  lineIndex: number;
  tokens: Token[];
  /** In text order, without overlaps. */
  spans: Span[];
}

let patternTree: PatternTree<Rule> | undefined;

/** Returns the spans of `tokens`. The result depends on neither the reference date nor the region. */
export function parseTokens(tokens: readonly Token[], lineIndex: number): Span[] {
  patternTree ??= compileRules(listRules());
  const spans = selectSpans(tokens, matchRules(tokens, patternTree), lineIndex);
  if (spans.length === 0) return spans;
  if (spans.length > 1) {
    confirmAdjacentSpans(tokens, spans);
    markRangeEnds(tokens, spans);
  }
  return extendAddresses(tokens, spans);
}

export function parseLine(text: string, lineIndex: number): ParsedLine {
  const tokens = tokenizeLine(text);
  return { text, lineIndex, tokens, spans: parseTokens(tokens, lineIndex) };
}
