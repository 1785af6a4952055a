import { capitalizeHeading } from './capitalize-heading';
import { isMisreadAmpersand } from './phrase-roles';
import type { SourceSpan } from '../../../domain/source-document';
import { CUES } from '../../annotation/cues';
import { getFirstText, hasOpenEnding } from '../../annotation/line-text';
import { countWords, getPhraseSpan, isFunctionWord, type Phrase } from '../../annotation/phrase';
import { getSizeDifference, isSameBlock } from '../../layout/line-metrics';
import type { PageLine } from '../../layout/page';
import { ARTICLES } from '../../locales/en/annotation/connective-words';

/** OCR reads a widely tracked word as "H A C K". */
const SPACED_LETTERS = /^(?:[A-Z] ){2,}[A-Z]$/i;
/** Fraction of the text height. */
const ROW_TOLERANCE = 0.3;
const MIN_SUBTITLE_WORD_COUNT = 3;
/** Doublings of the text height. */
const MIN_SUBTITLE_SIZE_DIFFERENCE = 0.5;

/** Returns whether `phrases[index]` starts a talk's title below its series, or a description below a name. */
function startsSubtitle(phrases: readonly Phrase[], index: number): boolean {
  const upper = phrases[index - 1] as Phrase;
  const { line } = phrases[index] as Phrase;
  const isSeparate = ARTICLES.has(getFirstText(line))
    ? getSizeDifference(upper.line, line) >= MIN_SUBTITLE_SIZE_DIFFERENCE
    : (upper.lastWordCues & ~(phrases[phrases.length - 1] as Phrase).cues & CUES.eventNoun) !== 0 &&
      !isFunctionWord(line.tokens[0]);
  return (
    isSeparate &&
    !hasOpenEnding(upper.line) &&
    line.tokens[0]?.isCapitalized === true &&
    countWords(phrases.slice(0, index)) > 1 &&
    countWords(phrases.slice(index)) >= MIN_SUBTITLE_WORD_COUNT
  );
}

function isLeftOf(line: PageLine, other: PageLine): boolean {
  const tolerance = ROW_TOLERANCE * line.textHeight;
  return line.right < other.left + tolerance && line.top < other.bottom - tolerance && isSameBlock(other, line);
}

/** A row that rises to the right has its last word first in reading order. */
function sortTiltedRows(phrases: readonly Phrase[]): readonly Phrase[] {
  let sorted = phrases;
  for (let index = 1; index < phrases.length; index++) {
    const phrase = sorted[index] as Phrase;
    let rowIndex = index;
    while (rowIndex > 0 && isLeftOf(phrase.line, (sorted[rowIndex - 1] as Phrase).line)) rowIndex--;
    if (rowIndex < index)
      sorted = [...sorted.slice(0, rowIndex), phrase, ...sorted.slice(rowIndex).filter((other) => other !== phrase)];
  }
  return sorted;
}

/** Returns one text and span per line. Punctuation between lines is kept; around them, only a question mark is. */
export function readHeadingLines(phrases: readonly Phrase[]): { texts: string[]; spans: SourceSpan[] } {
  const spans: SourceSpan[] = [];
  const texts: string[] = [];
  for (let index = 0; index < phrases.length; index++) {
    const { line, startIndex } = phrases[index] as Phrase;
    const { tokens } = line;
    while (index + 1 < phrases.length && phrases[index + 1]?.line === line) index++;
    const { endIndex } = phrases[index] as Phrase;
    const hasInnerMark = spans.length > 0 && startIndex === 1 && tokens[0]?.kind === 'symbol';
    const span = getPhraseSpan({ line, startIndex: hasInnerMark ? 0 : startIndex, endIndex });
    const isInnerLine = index < phrases.length - 1;
    if (endIndex < tokens.length) {
      if (isInnerLine && tokens.slice(endIndex).every(({ kind }) => kind === 'symbol')) span.end = line.text.length;
      else if (line.text.startsWith('?', span.end)) span.end++;
    }
    let text =
      (line.text === '8' && isInnerLine && index > 0) || isMisreadAmpersand(line)
        ? '&'
        : line.text.slice(span.start, span.end);
    if (text[1] === ' ' && SPACED_LETTERS.test(text)) text = text.split(' ').join('');
    if (isInnerLine && endIndex === tokens.length && startsSubtitle(phrases, index + 1)) text += ':';
    spans[spans.length] = span;
    texts[texts.length] = text;
  }
  return { texts, spans };
}

/** `pageLines` show which words are acronyms. */
export function formatHeading(
  phrases: readonly Phrase[],
  pageLines: readonly PageLine[] = [],
): { text: string; spans: SourceSpan[] } {
  const { texts, spans } = readHeadingLines(sortTiltedRows(phrases));
  const text = capitalizeHeading(texts, phrases, pageLines);
  const bracketOffset = text.lastIndexOf('(');
  return { text: bracketOffset < 0 || text.includes(')', bracketOffset) ? text : `${text})`, spans };
}
