import { useState } from 'react';

/**
 * Returns the candidates to offer instead of `value`. The initial value is one of them, so a second press reverses
 * a choice. A value that the user entered by other means ends the offer. `formatValue` defines equality.
 */
export function useAlternatives<Value>(
  value: Value,
  alternatives: Value[],
  formatValue: (value: Value) => string,
): Value[] {
  const [initialValue] = useState(value);
  if (alternatives.length === 0) return [];
  const candidates = new Map([initialValue, ...alternatives].map((candidate) => [formatValue(candidate), candidate]));
  const currentKey = formatValue(value);
  if (currentKey !== '' && !candidates.has(currentKey)) return [];
  return [...candidates].filter(([key]) => key !== '' && key !== currentKey).map(([, candidate]) => candidate);
}
