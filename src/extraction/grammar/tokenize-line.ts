import { normalizeCharacters } from './normalize-characters';
import { scanTokens } from './scan-tokens';
import type { Token } from './token';
import { mayContainOcrError } from '../locales/en/lexicon/ocr-error-hints';
import { repairOcrErrors } from '../locales/en/lexicon/ocr-repairs';

/**
 * Splits `line` into words, numbers and symbols. Letters and digits separate ("7PM"); "7:30" and "3/4" do not.
 * With `isOcrText`, it also repairs misread glyphs and spaces.
 */
export function tokenizeLine(line: string, isOcrText = true): Token[] {
  const text = normalizeCharacters(line);
  const tokens = scanTokens(line, text, isOcrText);
  const repairedText = isOcrText && mayContainOcrError(tokens) ? repairOcrErrors(text) : text;
  return repairedText === text ? tokens : scanTokens(line, repairedText, true);
}
