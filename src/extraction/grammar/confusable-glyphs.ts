const DIGITS_BY_LETTER: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8', g: '9' };
const LETTERS_BY_DIGIT: Record<string, [uppercase: string, lowercase: string]> = {
  0: ['O', 'o'],
  1: ['I', 'l'],
  5: ['S', 's'],
};

/** Replaces the letters that OCR reads for digits. Every character keeps its offset. */
export function restoreDigits(text: string): string {
  return text.replace(/[oilsbg]/gi, (letter) => DIGITS_BY_LETTER[letter.toLowerCase()] ?? letter);
}

/** Replaces the digits that OCR reads for lowercase letters. */
export function restoreLetters(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit]?.[1] ?? digit);
}

/** Replaces the digits that OCR reads for capitals. */
export function restoreCapitals(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit]?.[0] ?? digit);
}
