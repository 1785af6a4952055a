const NON_ASCII = /[^\0-\x7F]/;
const IGNORED_CHARACTERS = /[\p{Mark}\p{Format}\p{Emoji_Modifier}]/gu;
/** Letters that Unicode decomposition does not reduce to their base letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** An emoji, or a character of a script that is written without spaces, is a token by itself. */
const STANDALONE_CHARACTERS =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
const TOKENS = /[\p{Letter}\p{Number}\p{Extended_Pictographic}\p{Regional_Indicator}]+/gu;

/** Removes case, accents, character width and invisible formatting from `text`. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits a result of `foldText` at whitespace and punctuation, which it discards. */
export function splitTokens(foldedText: string): string[] {
  return foldedText.replace(STANDALONE_CHARACTERS, ' $& ').match(TOKENS) ?? [];
}
