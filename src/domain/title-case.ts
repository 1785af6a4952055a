const MINOR_WORD = /^(?:a|an|and|as|at|but|by|de|for|from|in|of|on|or|the|to|vs|with)$/;
/** Acronyms that contain a vowel, which spelling alone does not reveal. */
const KNOWN_ACRONYM =
  /^(?:AA|AARP|AGM|AI|AIDS|AP|API|ASAP|ASL|AWS|BYOB?|CEO|DEI|DIY|DNA|EDM|ESL|EU|FAFSA|FAQ|FFA|GCSE|GED|HIV|HOA|ID|IEEE|IEP|II|III|IRS|IV|IX|LGBTQIA?|MBA|MIT|MRI|NASA|NBA|NCAA|NYC|NYE|NYU|PE|PTA|PTO|PTSA|ROTC|STEM|UCLA|UFC|UI|UK|USA|USC|UX|VI|VII|VIII|VIP|XI|XII|YMCA|YWCA)$/;
const VOWELLESS_ABBREVIATION = /^(?:BLDG|BLVD|CTR|DR|FT|JR|LN|LTD|MR|MRS|MS|MT|PL|RD|RM|SQ|SR|ST)$/;
const WORD = /[\dA-Z\u00c0-\u00de]+(?:['’][A-Z]+)?/g;

function isAcronym(word: string): boolean {
  return KNOWN_ACRONYM.test(word) || (/^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !VOWELLESS_ABBREVIATION.test(word));
}

function convertWord(word: string, offset: number, text: string): string {
  const lowercaseWord = word.toLowerCase();
  if (/\d/.test(word)) return /^\d+(?:ST|ND|RD|TH|['’]?S)$/.test(word) ? lowercaseWord : word;
  const stem = word.replace(/['’]S$/, '');
  const isRegionCode =
    word.length === 2 &&
    text.startsWith(', ', offset - 2) &&
    /^(?:$|[^ ]| \d)/.test(text.slice(offset + 2, offset + 4));
  if (isAcronym(stem) || isRegionCode) return stem + lowercaseWord.slice(stem.length);
  const isInnerWord =
    offset > 1 && /[^:.!?–—-] $/.test(text.slice(offset - 2, offset)) && text[offset + word.length] === ' ';
  if (isInnerWord && MINOR_WORD.test(lowercaseWord)) return lowercaseWord;
  const capitalCount = /^[DO]['’]../.test(word) ? 3 : 1;
  return word.slice(0, capitalCount) + lowercaseWord.slice(capitalCount);
}

/** Converts `text` to title case when it has no lowercase letter. Acronyms and codes keep their capitals. */
export function convertCapitalsToTitleCase(text: string): string {
  return /[a-z]/.test(text.replace(/\d(?:st|nd|rd|th)/g, '')) ? text : text.replace(WORD, convertWord);
}
