import type { TextValue } from './assemble-event';

/** Concatenates the texts and spans of two values. The other evidence is that of `first`. */
export function appendValue(first: TextValue | null, second: TextValue, separator: string): TextValue {
  if (first === null) return second;
  const { text, spans = [], trace, alternatives, reason } = first;
  return { text: text + separator + second.text, spans: spans.concat(second.spans ?? []), trace, alternatives, reason };
}

/** Concatenates the texts of `values`. Returns `null` when all are empty. */
export function joinValues(values: readonly (TextValue | null | undefined)[], separator: string): TextValue | null {
  let joined: TextValue | null = null;
  for (const value of values) if (value?.text) joined = appendValue(joined, value, separator);
  return joined;
}
