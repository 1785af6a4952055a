import type { TextFragment } from './page';

/** Typical advance widths of a proportional font, in hundredths of an em. */
const CHARACTER_WIDTHS = { narrow: 28, regular: 55, capital: 68, wide: 86 };
/** The margin that an OCR box adds at both ends together, in the same unit. */
const BOX_MARGIN = 20;
const ASCII_CODE_COUNT = 128;
const CHARACTER_CODE_COUNT = 0x10000;
const MAX_SMALLER_SIZE_RATIO = 0.92;

function getCharacterWidth(character: string): number {
  if (" ilrtfjI.,:;'!|()-/".includes(character)) return CHARACTER_WIDTHS.narrow;
  if ('mwMW@'.includes(character)) return CHARACTER_WIDTHS.wide;
  return character >= 'A' && character <= 'Z' ? CHARACTER_WIDTHS.capital : CHARACTER_WIDTHS.regular;
}

const WIDTHS_BY_CODE = new Uint8Array(CHARACTER_CODE_COUNT).fill(CHARACTER_WIDTHS.regular);
for (let code = 0; code < ASCII_CODE_COUNT; code++) WIDTHS_BY_CODE[code] = getCharacterWidth(String.fromCharCode(code));

/** Estimates the font size of a line from its width. Unlike its height, that does not depend on descenders. */
export function estimateFontSize({ text, left, right }: TextFragment): number {
  let width = BOX_MARGIN;
  for (let index = text.length; index-- > 0;) width += WIDTHS_BY_CODE[text.charCodeAt(index)] as number;
  return (100 * (right - left)) / width;
}

export function hasSmallerFont(line: TextFragment, otherLine: TextFragment): boolean {
  return estimateFontSize(line) <= MAX_SMALLER_SIZE_RATIO * estimateFontSize(otherLine);
}
