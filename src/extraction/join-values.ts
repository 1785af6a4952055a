import type { TextValue } from './assemble-event';

/** Concatenates the texts of `values`. Returns `null` when all are empty. */
export function joinValues(values: readonly (TextValue | null | undefined)[], separator: string): TextValue | null {
  let joined: TextValue | null = null;
  for (const value of values) {
    if (!value?.text) continue;
    joined = joined === null ? value : concatenateValues(joined, value, separator);
  }
  return joined;
}

function concatenateValues(first: TextValue, second: TextValue, separator: string): TextValue {
  return {
    ...first,
    text: first.text + separator + second.text,
    spans: (first.spans ?? []).concat(second.spans ?? []),
  };
}
