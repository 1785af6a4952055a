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
const LOWERCASE_SUFFIX = /^\d+(?:ST|ND|RD|TH|['’]?S)$/;
/** The end of "MILO'S" or "O'NEIL". OCR can insert a space before the S. */
const APOSTROPHE_SUFFIX = /^(?:['’] ?S\b|['’][A-Z]+)/i;

/** Character classes, as bit flags. */
const DIGIT = 1;
const LOWERCASE = 2;
const UPPERCASE = 4;
const ASCII_CODE_COUNT = 128;
const ACCENTED_LETTER_CODES = { first: 0xc0, last: 0x24f };

/** Returns whether a word in capitals keeps them. */
type CodePredicate = (word: string) => boolean;

function classifyCharacter(code: number): number {
  if (code >= ASCII_CODE_COUNT && (code < ACCENTED_LETTER_CODES.first || code > ACCENTED_LETTER_CODES.last)) return 0;
  const character = String.fromCharCode(code);
  if (character !== character.toLowerCase()) return UPPERCASE;
  if (character !== character.toUpperCase()) return LOWERCASE;
  return character >= '0' && character <= '9' ? DIGIT : 0;
}

const ASCII_CLASSES = Array.from({ length: ASCII_CODE_COUNT }, (_, code) => classifyCharacter(code));

function isAcronym(word: string): boolean {
  return KNOWN_ACRONYMS.has(word) || (UNPRONOUNCEABLE_WORD.test(word) && !VOWELLESS_ABBREVIATIONS.has(word));
}

function isRegionCode({ length }: string, offset: number, text: string): boolean {
  return (
    length === 2 && text.startsWith(', ', offset - 2) && /^(?:$|[^ ]| \d)/.test(text.slice(offset + 2, offset + 4))
  );
}

function isInnerWord(word: string, offset: number, text: string): boolean {
  const isSpaced = text[offset - 1] === ' ' && text[offset + word.length] === ' ';
  return isSpaced && !':.!?–—-'.includes(text.charAt(offset - 2));
}

function convertLowercaseWord(word: string, offset: number, text: string): string {
  const keepsCase = offset > 0 && (word.length === 1 || text[offset - 1] !== ' ' || MINOR_WORDS.has(word));
  return keepsCase ? word : word.charAt(0).toUpperCase() + word.slice(1);
}

function convertUppercaseWord(word: string, offset: number, text: string, isCode?: CodePredicate): string {
  if (isAcronym(word) || isRegionCode(word, offset, text) || isCode?.(word)) return word;
  const lowercaseWord = word.toLowerCase();
  if (offset > 1 && MINOR_WORDS.has(lowercaseWord) && isInnerWord(word, offset, text)) return lowercaseWord;
  return (word[0] as string) + lowercaseWord.slice(1);
}

/** Converts a word that contains a digit or an apostrophe. */
function convertCompoundWord(word: string, offset: number, text: string, isCode?: CodePredicate): string {
  const lowercaseWord = word.toLowerCase();
  if (word === lowercaseWord) return convertLowercaseWord(word, offset, text);
  if (word !== word.toUpperCase()) return word;
  if (/\d/.test(word)) return LOWERCASE_SUFFIX.test(word) ? lowercaseWord : word;
  const stem = word.endsWith("'S") || word.endsWith('’S') ? word.slice(0, -2) : word;
  const name = convertUppercaseWord(stem, offset, text, isCode) + lowercaseWord.slice(stem.length);
  return /^[DO]['’]../.test(word) ? word.slice(0, 3) + name.slice(3) : name;
}

/** Converts the uppercase and lowercase words of `text`. Acronyms, codes and mixed-case words keep their case. */
export function convertToTitleCase(text: string, isCode?: CodePredicate): string {
  const { length } = text;
  let title = '';
  for (let start = 0, end = 0; start < length; start = ++end) {
    let classes = 0;
    for (; end < length; end++) {
      const code = text.charCodeAt(end);
      const characterClass = ASCII_CLASSES[code] ?? classifyCharacter(code);
      if (characterClass === 0) break;
      classes |= characterClass;
    }
    const nextCharacter = classes !== 0 && end < length ? text[end] : '';
    const suffix = nextCharacter === "'" || nextCharacter === '’' ? APOSTROPHE_SUFFIX.exec(text.slice(end)) : null;
    if (suffix) end += suffix[0].length;
    const word = text.slice(start, end);
    if (suffix || (classes & DIGIT && classes !== DIGIT)) title += convertCompoundWord(word, start, text, isCode);
    else if (classes === UPPERCASE) title += convertUppercaseWord(word, start, text, isCode);
    else title += classes === LOWERCASE ? convertLowercaseWord(word, start, text) : word;
    if (end < length) title += text[end] as string;
  }
  return title;
}

/** Returns whether `text` has a lowercase letter outside the suffix of a number such as "3rd". */
export function hasLowercase(text: string): boolean {
  if (text === text.toUpperCase()) return false;
  let isSuffix = false;
  for (let index = 0; index < text.length; index++) {
    const characterClass = ASCII_CLASSES[text.charCodeAt(index)];
    if (characterClass !== LOWERCASE) isSuffix = characterClass === DIGIT;
    else if (!isSuffix) return true;
  }
  return false;
}

/** Converts `text` to title case when it has no lowercase letter. */
export function convertCapitalsToTitleCase(text: string): string {
  return hasLowercase(text) ? text : convertToTitleCase(text);
}
