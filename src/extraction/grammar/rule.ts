import { type Category, type CategoryValues, getCategoryBit, getCategoryId, SPAN_GROUPS } from './categories';
import type { Token } from './token';

/** The value types of the `<category>` elements of `Pattern`, in order. */
type Captures<Pattern> = Pattern extends `${string}<${infer Name extends Category}>${infer Rest}`
  ? [CategoryValues[Name] | (Rest extends `?${string}` ? undefined : never), ...Captures<Rest>]
  : [];

/** A condition on the match of `tokens` from `startIndex` up to `endIndex`, exclusive. */
export type MatchPredicate = (tokens: readonly Token[], startIndex: number, endIndex: number) => boolean;

interface RuleDefinition<Name extends Category, Pattern extends string, Values extends unknown[]> {
  id: string;
  category: Name;
  /**
   * Space-separated elements: a token's text, `one|another`, `(several words|other words)`, or a `<category>`.
   * A trailing `?` makes an element optional.
   */
  pattern: Pattern;
  /** Receives the value of each `<category>` element. Returning `null` rejects the match. */
  createValue: (...values: Values) => CategoryValues[Name] | null;
  /** Returning `false` rejects the match. */
  isApplicable?: MatchPredicate;
  /** A latent match needs confirmation from its context, and no other rule builds on it. */
  isLatent?: (value: CategoryValues[Name], ...match: Parameters<MatchPredicate>) => boolean;
  /** Texts that the rule matches. Braces delimit the match when the text includes context. */
  examples: string[];
  /** Texts in which the rule has no match, or only latent ones. */
  counterexamples?: string[];
}

export interface Rule extends RuleDefinition<Category, string, unknown[]> {
  categoryId: number;
  categoryBit: number;
  producesSpan: boolean;
}

/** Checks the parameters of `createValue` against `pattern` at compile time. */
export function defineRule<Name extends Category, const Pattern extends string>(
  definition: RuleDefinition<Name, Pattern, Captures<Pattern>>,
): Rule {
  const { id, category, pattern, createValue, isApplicable, isLatent, examples, counterexamples } =
    definition as unknown as Rule;
  // Every rule gets the same object shape, which keeps the matcher's property reads monomorphic.
  return {
    id,
    category,
    categoryId: getCategoryId(category),
    categoryBit: getCategoryBit(getCategoryId(category)),
    producesSpan: category in SPAN_GROUPS,
    pattern,
    createValue,
    isApplicable,
    isLatent,
    examples,
    counterexamples,
  };
}
