import { hasCategory, type Token } from '../../grammar/token';

/** The kinds of token that a line can contain, as bit flags. A line without a kind skips the rules that need it. */
export const TOKEN_FORMS = {
  lowercaseWord: 1,
  number: 2,
  /** "10.04". */
  dottedNumber: 4,
  /** A symbol that can divide a line into phrases. */
  separatorMark: 8,
};

export function isDottedNumber(token: Token): boolean {
  return token.kind === 'number' && token.text.length > 2 && hasCategory(token, 'dottedDate');
}

/** Returns the union of the `TOKEN_FORMS` flags of `tokens`. */
export function getTokenForms(tokens: readonly Token[]): number {
  let forms = 0;
  for (const token of tokens) {
    if (token.isCapitalized) continue;
    const { kind, text } = token;
    if (kind === 'word') forms |= TOKEN_FORMS.lowercaseWord;
    else if (kind === 'number') forms |= TOKEN_FORMS.number | (isDottedNumber(token) ? TOKEN_FORMS.dottedNumber : 0);
    else if (text === '•' || text === ':' || (token === tokens[1] && (text === '.' || text === ']')))
      forms |= TOKEN_FORMS.separatorMark;
  }
  return forms;
}

/** Returns the index of the first token after a leading bullet. */
export function skipBullet(tokens: readonly Token[]): number {
  const text = tokens[0]?.text;
  return text === '•' || text === '-' ? 1 : 0;
}
