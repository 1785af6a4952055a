import { isMisreadAmpersand } from './phrase-roles';
import type { SourceSpan } from '../../../domain/source-document';
import { formatName, repairGlyphs } from '../../annotation/format-name';
import { getPhraseSpan, type Phrase } from '../../annotation/phrase';

/** Beside mixed-case lines, a line of capitals up to this length is kept as an acronym. */
const MAX_ACRONYM_LENGTH = 4;
const SPACED_LETTERS = /^(?:[A-Z] ){2,}[A-Z]$/i;

export interface HeadingText {
  text: string;
  /** One per line. */
  spans: SourceSpan[];
}

/** OCR reads a widely tracked word as "H A C K". */
function joinSpacedLetters(text: string): string {
  return text[1] === ' ' && SPACED_LETTERS.test(text) ? text.split(' ').join('') : text;
}

function formatLines(texts: readonly string[]): string {
  if (texts.length === 1) return formatName(texts[0] as string);
  const text = texts.join(' ');
  if (text === text.toUpperCase()) return formatName(text);
  return texts.map((part) => (part.length > MAX_ACRONYM_LENGTH ? formatName(part) : repairGlyphs(part))).join(' ');
}

/** Punctuation between the lines of a heading belongs to it; around it, only a question mark does. */
export function formatHeading(phrases: readonly Phrase[]): HeadingText {
  const spans: SourceSpan[] = [];
  const texts: string[] = [];
  for (let index = 0; index < phrases.length; index++) {
    const { line, startIndex } = phrases[index] as Phrase;
    while (index + 1 < phrases.length && phrases[index + 1]?.line === line) index++;
    const { endIndex } = phrases[index] as Phrase;
    const span = getPhraseSpan({ line, startIndex, endIndex });
    const { tokens, text } = line;
    if (spans.length > 0 && startIndex === 1 && tokens[0]?.kind === 'symbol') span.start = 0;
    if (endIndex < tokens.length) {
      const isInnerLine = index < phrases.length - 1;
      if (isInnerLine && tokens.slice(endIndex).every(({ kind }) => kind === 'symbol')) span.end = text.length;
      else if (text.startsWith('?', span.end)) span.end++;
    }
    spans.push(span);
    texts.push(isMisreadAmpersand(line) ? '&' : joinSpacedLetters(text.slice(span.start, span.end)));
  }
  return { text: formatLines(texts), spans };
}
