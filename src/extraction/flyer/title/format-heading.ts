import { capitalizeHeading } from './capitalize-heading';
import { isMisreadAmpersand } from './phrase-roles';
import type { SourceSpan } from '../../../domain/source-document';
import { CUES } from '../../annotation/cues';
import { getFirstText, hasOpenEnding } from '../../annotation/line-text';
import { countWords, getPhraseSpan, isFunctionWord, type Phrase } from '../../annotation/phrase';
import { getSizeDifference } from '../../layout/line-metrics';
import type { PageLine } from '../../layout/page';
import { ARTICLES } from '../../locales/en/annotation/connective-words';

/** OCR reads a widely tracked word as "H A C K". */
const SPACED_LETTERS = /^(?:[A-Z] ){2,}[A-Z]$/i;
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
    let text = isMisreadAmpersand(line) ? '&' : line.text.slice(span.start, span.end);
    if (text[1] === ' ' && SPACED_LETTERS.test(text)) text = text.split(' ').join('');
    if (isInnerLine && endIndex === tokens.length && startsSubtitle(phrases, index + 1)) text += ':';
    spans.push(span);
    texts.push(text);
  }
  return { texts, spans };
}

/** `pageLines` show which words are acronyms. */
export function formatHeading(
  phrases: readonly Phrase[],
  pageLines: readonly PageLine[] = [],
): { text: string; spans: SourceSpan[] } {
  const { texts, spans } = readHeadingLines(phrases);
  const text = capitalizeHeading(texts, phrases, pageLines);
  return { text: text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text, spans };
}
