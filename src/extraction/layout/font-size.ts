import { getWidth } from './geometry';
import type { TextFragment } from './page';

/** Typical advance widths of a proportional font, in ems. */
const CHARACTER_WIDTHS = { narrow: 0.28, regular: 0.55, capital: 0.68, wide: 0.86 };
/** The margin that an OCR box adds at both ends together, in ems. */
const BOX_MARGIN = 0.2;
const ASCII_CODE_COUNT = 128;
const MAX_SMALLER_SIZE_RATIO = 0.92;

function getCharacterWidth(character: string): number {
  if (" ilrtfjI.,:;'!|()-/".includes(character)) return CHARACTER_WIDTHS.narrow;
  if ('mwMW@'.includes(character)) return CHARACTER_WIDTHS.wide;
  return character >= 'A' && character <= 'Z' ? CHARACTER_WIDTHS.capital : CHARACTER_WIDTHS.regular;
}

const WIDTHS_BY_CODE = Array.from({ length: ASCII_CODE_COUNT }, (_, code) =>
  getCharacterWidth(String.fromCharCode(code)),
);

/** Estimates the font size of `line` from its width. Unlike its height, that does not depend on descenders. */
export function estimateFontSize(line: TextFragment): number {
  const { text } = line;
  let emCount = BOX_MARGIN;
  for (let index = 0; index < text.length; index++)
    emCount += WIDTHS_BY_CODE[text.charCodeAt(index)] ?? CHARACTER_WIDTHS.regular;
  return getWidth(line) / emCount;
}

export function hasSmallerFont(line: TextFragment, otherLine: TextFragment): boolean {
  return estimateFontSize(line) <= MAX_SMALLER_SIZE_RATIO * estimateFontSize(otherLine);
}
