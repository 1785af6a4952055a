import { convertToTitleCase } from '../../../domain/title-case';
import { repairGlyphs } from '../../annotation/format-name';
import { countWords, type Phrase } from '../../annotation/phrase';
import type { PageLine } from '../../layout/page';
import { EMPHASIZED_WORDS } from '../../locales/en/annotation/connective-words';

const MAX_ACRONYM_LENGTH = 4;
/** In a longer heading, a capital among lowercase words marks a proper name. */
const MAX_NAME_WORD_COUNT = 4;
/** Excludes "MOVIE in the PARK" and "3rd". */
const MIXED_CASE = /[a-z]{4}|[A-Z][a-z]| x /;
/** "lsland". */
const MISREAD_INITIAL = /^l(?=[cdmnrst])/;
const CAPITALS_RUN = /\b[A-Z]{2,}(?: [A-Z]{2,})*\b/g;

/** Mixed-case text prints `word` in capitals, and not its neighbors. */
function isPrintedAcronym(word: string, lines: readonly PageLine[]): boolean {
  for (const { text, tokens } of lines)
    if (tokens.length > 1 && text.includes(word) && MIXED_CASE.test(text) && text.match(CAPITALS_RUN)?.includes(word))
      return true;
  return false;
}

/** Returns whether `text` is in title case or sentence case throughout, unlike "Friendly chess Tournament". */
function hasUniformCase(text: string, phrases: readonly Phrase[]): boolean {
  if (phrases.every(({ lowercaseCount }) => lowercaseCount === 0)) return true;
  return !/^[a-z]/.test(text) && (countWords(phrases) > MAX_NAME_WORD_COUNT || !/ [A-Z][a-z]/.test(text));
}

/** Joins `texts`, which are the lines of `phrases`, in one letter case. */
export function capitalizeHeading(
  texts: readonly string[],
  phrases: readonly Phrase[],
  pageLines: readonly PageLine[],
): string {
  const text = repairGlyphs(texts.join(' '));
  const mixedTexts = texts.filter((part) => MIXED_CASE.test(part));
  const capitalsLineCount = texts.length - mixedTexts.length;
  if (capitalsLineCount === 0 && hasUniformCase(text, phrases)) return text;
  return convertToTitleCase(text[0] === 'l' ? text.replace(MISREAD_INITIAL, 'I') : text, (word) => {
    for (const part of mixedTexts) if (part.includes(word)) return true;
    if (word.length > MAX_ACRONYM_LENGTH || EMPHASIZED_WORDS.has(word.toLowerCase())) return false;
    // "ABBA" above "Forever".
    const isOnlyCapitalsLine =
      capitalsLineCount === 1 &&
      mixedTexts.length > 0 &&
      phrases.some(({ line, cues }) => line.text === word && cues === 0);
    return isOnlyCapitalsLine || isPrintedAcronym(word, pageLines);
  });
}
