import { type Automaton, compileRules } from './compile-rules';
import { matchRules } from './match-rules';
import type { Rule } from './rule';
import { selectSpans } from './select-spans';
import type { Span } from './span';
import type { Token } from './token';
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

let automaton: Automaton<Rule> | undefined;

/** Returns the spans of `tokens`. The result depends on neither the reference date nor the region. */
export function parseTokens(tokens: readonly Token[], lineIndex: number): Span[] {
  automaton ??= compileRules(listRules());
  const lastEntry = matchRules(tokens, automaton);
  if (lastEntry === null) return [];
  const spans = selectSpans(tokens, lastEntry, lineIndex);
  if (spans.length > 1) {
    confirmAdjacentSpans(tokens, spans);
    markRangeEnds(tokens, spans);
  }
  for (const { kind } of spans) if (kind === 'address') return extendAddresses(tokens, spans);
  return spans;
}
