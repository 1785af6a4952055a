import { getCategoryBit, getCategoryId } from '../grammar/categories';
import { getTokenValue, type Token } from '../grammar/token';

const NUMERIC_DATE_BIT = getCategoryBit(getCategoryId('numericDate'));

/** Returns whether the first numeric date with only one reading ("14/1") has its day first, or `undefined` without one. */
export function inferIsDayFirst(lines: readonly { tokens: readonly Token[] }[]): boolean | undefined {
  for (const { tokens } of lines) {
    for (const token of tokens) {
      if ((token.categoryBits & NUMERIC_DATE_BIT) === 0) continue;
      const date = getTokenValue(token, 'numericDate');
      if (date === undefined || date.day <= 12) continue;
      const firstNumber = parseInt(token.text, 10);
      if (firstNumber !== date.year) return firstNumber === date.day;
    }
  }
  return undefined;
}
