import { convertCapitalsToTitleCase } from '../../domain/title-case';

/** A zero between letters, or before the rest of a word: "R0AD", "0ak". */
const ZERO_IN_WORD = /([a-z]|\b)0(?=[a-z]{2,}\b)|([a-z]{2})0(?=[a-z]\b)/gi;
/** A letter O inside a year or after a digit at the end of a word: "2O27", "U1O". */
const LETTER_IN_NUMBER = /(\d)o(?=\d|\b)/gi;

function restoreLetter(match: string): string {
  const prefix = match.slice(0, -1);
  return prefix + (prefix === prefix.toUpperCase() ? 'O' : 'o');
}

/** Repairs the confusion of `O` and `0` where the surrounding characters settle it. */
export function repairGlyphs(text: string): string {
  return /0[a-z]|\do/i.test(text) ? text.replace(ZERO_IN_WORD, restoreLetter).replace(LETTER_IN_NUMBER, '$010') : text;
}

/** Returns printed `text` as it is shown in a field. Every character keeps its offset. */
export function formatName(text: string): string {
  return convertCapitalsToTitleCase(repairGlyphs(text));
}
