import { convertToTitleCase, hasLowercase } from '../../domain/title-case';
import { restoreCapitals, restoreDigits, restoreLetters } from '../grammar/confusable-glyphs';

const MIXED_GLYPHS = /\d(?:[A-Z]|(?<=[A-Z].))/i;
const WORD_WITH_DIGIT = /\b[a-z]*\d[\da-z]*/gi;
/** "2O27", "5Oth", "l0K", "U1O", but not the room code "L3". */
const MISREAD_NUMBER = /^([ilo](?=\d+$)|[a-hjkmnp-z]?)([\dilo]+)(st|nd|rd|th|k|s)?$/i;
/** Digits inside a word: "R0AD", "N1GHT", "0ak". */
const MISREAD_WORD = /^(?:[a-z]+[015][a-z]{2,}|[a-z]{2,}0[a-z]|[a-z]+00[a-z]+|0[a-z]{2,})$/i;

function repairWord(word: string): string {
  if (!MIXED_GLYPHS.test(word)) return word;
  const number = word.startsWith('0') ? null : MISREAD_NUMBER.exec(word);
  if (number) return `${number[1]}${restoreDigits(number[2] ?? '')}${number[3] ?? ''}`;
  if (!MISREAD_WORD.test(word)) return word;
  return word === word.toUpperCase() || word.startsWith('0') ? restoreCapitals(word) : restoreLetters(word);
}

/** Repairs confusable letters and digits where the rest of their word settles which is meant. */
export function repairGlyphs(text: string): string {
  return MIXED_GLYPHS.test(text) ? text.replace(WORD_WITH_DIGIT, repairWord) : text;
}

/** Returns printed `text` as it is shown in a field. `codes` keep their capitals, and every character keeps its offset. */
export function formatName(text: string, codes?: readonly string[]): string {
  const name = repairGlyphs(text);
  return hasLowercase(name) ? name : convertToTitleCase(name, codes && ((word) => codes.includes(word)));
}
