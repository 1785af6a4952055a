const MINOR_WORDS = new Set('a an and as at but by de for from in of on or the to vs with'.split(' '));
/** Acronyms that contain a vowel, which spelling alone does not reveal. */
const KNOWN_ACRONYMS = new Set(
  `AA AARP AGM AI AIDS AP API ASAP ASL AWS BYO BYOB CEO DEI DIY DNA EDM ESL EU FAFSA FAQ FFA GCSE GED HIV HOA ID IEEE IEP
  II III IRS IV IX LGBTQI LGBTQIA MBA MIT MRI NASA NBA NCAA NYC NYE NYU PE PTA PTO PTSA ROTC STEM UCLA UFC UI UK USA USC
  UX VI VII VIII VIP XI XII YMCA YWCA`.split(/\s+/),
);
const VOWELLESS_ABBREVIATIONS = new Set('BLDG BLVD CTR DR FT JR LN LTD MR MRS MS MT PL RD RM SQ SR ST'.split(' '));
const WORD = /[\dA-Z\u00c0-\u00de]+(?:['’][A-Z]+)?/g;
/** A lowercase letter outside an ordinal suffix. */
const LOWERCASE_LETTER = /(?:^|[^\da-z])[a-z]/;

function isAcronym(word: string): boolean {
  return KNOWN_ACRONYMS.has(word) || (/^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !VOWELLESS_ABBREVIATIONS.has(word));
}

function isInnerWord(word: string, offset: number, text: string): boolean {
  return offset > 1 && text[offset + word.length] === ' ' && /[^:.!?–—-] $/.test(text.slice(offset - 2, offset));
}

function convertWord(word: string, offset: number, text: string): string {
  const lowercaseWord = word.toLowerCase();
  if (/\d/.test(word)) return /^\d+(?:ST|ND|RD|TH|['’]?S)$/.test(word) ? lowercaseWord : word;
  const stem = word.endsWith("'S") || word.endsWith('’S') ? word.slice(0, -2) : word;
  const isRegionCode =
    word.length === 2 &&
    text.startsWith(', ', offset - 2) &&
    /^(?:$|[^ ]| \d)/.test(text.slice(offset + 2, offset + 4));
  if (isAcronym(stem) || isRegionCode) return stem + lowercaseWord.slice(stem.length);
  if (MINOR_WORDS.has(lowercaseWord) && isInnerWord(word, offset, text)) return lowercaseWord;
  const capitalCount = /^[DO]['’]../.test(word) ? 3 : 1;
  return word.slice(0, capitalCount) + lowercaseWord.slice(capitalCount);
}

/** Like `convertCapitalsToTitleCase`, except that the words in `codes` keep their capitals too. */
export function convertCapitalsExcept(text: string, codes: readonly string[]): string {
  if (LOWERCASE_LETTER.test(text)) return text;
  return text.replace(WORD, (word, offset: number) => (codes.includes(word) ? word : convertWord(word, offset, text)));
}

/** Converts `text` to title case when it has no lowercase letter. Acronyms and codes keep their capitals. */
export function convertCapitalsToTitleCase(text: string): string {
  return convertCapitalsExcept(text, []);
}
