const MINOR_WORDS = new Set('a an and as at but by de for from in of on or the to vs with'.split(' '));
/** Acronyms that contain a vowel, which spelling alone does not reveal. */
const KNOWN_ACRONYMS = new Set(
  `AA AARP AGM AI AIDS AP API ASAP ASL AWS BYO BYOB CEO DEI DIY DNA EDM ESL EU FAFSA FAQ FFA GCSE GED GIS HIV HOA IBM ID
  IEEE IEP II III IRS IV IX LGBTQI LGBTQIA MBA MIT MRI NASA NBA NCAA NYC NYE NYU PE PTA PTO PTSA ROTC STEM UCLA UFC UI
  UK USA USC UX VI VII VIII VIP XI XII YMCA YWCA`.split(/\s+/),
);
const VOWELLESS_ABBREVIATIONS = new Set('BLDG BLVD CTR DR FT JR LN LTD MR MRS MS MT PL RD RM SQ SR ST'.split(' '));
/** Consonants only, or a short word that starts as no English word does: "CNI". */
const UNPRONOUNCEABLE_WORD = /^(?:[B-DF-HJ-NP-TV-XZ]+|(?!S|[GK]N|.[HLRW])[B-DF-HJ-NP-TV-XZ]{2}[A-Z]{1,2})$/;
/** Most words: five or more letters with an early vowel, which no rule for short words or digits concerns. */
const PLAIN_WORD = /^(?=.{1,3}[AEIOUY])[A-Z]{5,}$/;
const WORD = /[\dA-Za-z\u00c0-\u024f]+(?:['’] ?[Ss]\b|['’][A-Za-z]+)?/g;
/** A lowercase letter outside an ordinal suffix. */
const LOWERCASE_LETTER = /(?:^|[^\da-z])[a-z]/;

/** Returns whether a word in capitals keeps them. */
type CodePredicate = (word: string) => boolean;

function isAcronym(word: string): boolean {
  return KNOWN_ACRONYMS.has(word) || (UNPRONOUNCEABLE_WORD.test(word) && !VOWELLESS_ABBREVIATIONS.has(word));
}

function isRegionCode({ length }: string, offset: number, text: string): boolean {
  return (
    length === 2 && text.startsWith(', ', offset - 2) && /^(?:$|[^ ]| \d)/.test(text.slice(offset + 2, offset + 4))
  );
}

function isInnerWord(word: string, offset: number, text: string): boolean {
  return offset > 1 && text[offset + word.length] === ' ' && /[^:.!?–—-] $/.test(text.slice(offset - 2, offset));
}

function convertWord(word: string, offset: number, text: string, isCode?: CodePredicate): string {
  const lowercaseWord = word.toLowerCase();
  const isMinorWord = MINOR_WORDS.has(lowercaseWord);
  if (word === lowercaseWord) {
    const keepsCase = offset > 0 && (isMinorWord || word.length === 1 || text[offset - 1] !== ' ');
    return keepsCase ? word : word.charAt(0).toUpperCase() + word.slice(1);
  }
  if (word !== word.toUpperCase()) return word;
  if (PLAIN_WORD.test(word))
    return KNOWN_ACRONYMS.has(word) || isCode?.(word) ? word : word.charAt(0) + lowercaseWord.slice(1);
  if (/\d/.test(word)) return /^\d+(?:ST|ND|RD|TH|['’]?S)$/.test(word) ? lowercaseWord : word;
  const stem = word.endsWith("'S") || word.endsWith('’S') ? word.slice(0, -2) : word;
  if (isAcronym(stem) || isRegionCode(word, offset, text) || isCode?.(stem))
    return stem + lowercaseWord.slice(stem.length);
  if (isMinorWord && isInnerWord(word, offset, text)) return lowercaseWord;
  const capitalCount = (word[1] === "'" || word[1] === '’') && /^[DO].../.test(word) ? 3 : 1;
  return word.slice(0, capitalCount) + lowercaseWord.slice(capitalCount);
}

/** Converts the uppercase and lowercase words of `text`. Acronyms, codes and mixed-case words keep their case. */
export function convertToTitleCase(text: string, isCode?: CodePredicate): string {
  return text.replace(WORD, (word, offset: number) => convertWord(word, offset, text, isCode));
}

export function hasLowercase(text: string): boolean {
  return LOWERCASE_LETTER.test(text);
}

/** Converts `text` to title case when it has no lowercase letter. */
export function convertCapitalsToTitleCase(text: string): string {
  return hasLowercase(text) ? text : convertToTitleCase(text);
}
