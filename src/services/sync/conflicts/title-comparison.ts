import { foldText, splitTokens } from '../../../domain/text-folding';

function normalizeTitle(title: string): string {
  return splitTokens(foldText(title)).join('') || title.trim();
}

/** Like search, ignores case, accents, spacing and punctuation. A blank title equals no other. */
export function isSameTitle(left: string, right: string): boolean {
  return left.trim() !== '' && normalizeTitle(left) === normalizeTitle(right);
}
