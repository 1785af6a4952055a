/* eslint-disable regexp/use-ignore-case -- The `i` flag makes this search several times slower. */
/** Anything but printable ASCII, and the ASCII characters that have a canonical form. */
const VARIANT_CHARACTER = /[^\x20-\x27\x2a-\x5fa-z]/;
const VARIANT_CHARACTERS = new RegExp(VARIANT_CHARACTER, 'g');

/** Each canonical character with its variants. Patterns reserve parentheses and `|`, so tokens never contain them. */
const CHARACTER_VARIANTS = {
  '-': '\u2010\u2011\u2012\u2013\u2014\u2015\u2212~\u301c\uff5e\u2192\u4e00\u30fc',
  "'": '\u2018\u2019\u02bc\u2032`\u00b4',
  '"': '\u201c\u201d\u201e\u00ab\u00bb',
  '[': '({\uff08',
  ']': ')}\uff09',
  '•': '•|\u00b7\u2219\u25aa\u25cf\u25e6\u30fb\uff5c',
  ',': '\u3001\uff0c',
};
const CANONICAL_CHARACTERS = new Map(
  Object.entries(CHARACTER_VARIANTS).flatMap(([canonical, variants]) =>
    variants.split('').map((variant) => [variant, canonical] as const),
  ),
);
const INVISIBLE_CHARACTER = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

function normalizeCharacter(character: string): string {
  const canonical = CANONICAL_CHARACTERS.get(character);
  if (canonical !== undefined) return canonical;
  if (INVISIBLE_CHARACTER.test(character)) return ' ';
  const compatibilityForm = character.normalize('NFKC');
  return (compatibilityForm.length === 1 ? compatibilityForm : character).toLowerCase().charAt(0);
}

/** Returns `text` in lowercase with canonical punctuation and digits. Every character keeps its offset. */
export function normalizeCharacters(text: string): string {
  return (VARIANT_CHARACTER.test(text) ? text.replace(VARIANT_CHARACTERS, normalizeCharacter) : text).toLowerCase();
}
