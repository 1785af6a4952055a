import { hasCategory, type Token } from '../../grammar/token';

/** OCR reads an icon as a symbol or as a word of up to this length. */
export const MAX_ICON_LENGTH = 1;

/** Returns whether `token` is a word other than a date, a time, a function word or a misread icon. */
export function isContentWord(token: Token): boolean {
  return token.kind === 'word' && token.text.length > MAX_ICON_LENGTH && hasCategory(token, 'name');
}

/** Apps print every time of day with a colon, so "7pm" and "7.30" are never timestamps. */
export function isClockToken(token: Token | undefined): boolean {
  return token !== undefined && token.kind === 'number' && token.text.includes(':');
}
