import type { SourceSpan } from '../../../domain/source-document';
import { formatName, repairGlyphs } from '../../annotation/format-name';
import { getPhraseSpan, type Phrase } from '../../annotation/phrase';

/** Beside mixed-case lines, a line of capitals up to this length is kept as an acronym. */
const MAX_ACRONYM_LENGTH = 4;

export interface HeadingText {
  text: string;
  /** One per line. */
  spans: SourceSpan[];
}

function formatLines(texts: readonly string[]): string {
  const text = texts.join(' ');
  if (texts.length === 1 || text === text.toUpperCase()) return formatName(text);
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
    const hasFinalMark = endIndex < tokens.length && tokens.slice(endIndex).every(({ kind }) => kind === 'symbol');
    if (hasFinalMark && index < phrases.length - 1) span.end = text.length;
    else if (text.startsWith('?', span.end)) span.end++;
    spans.push(span);
    texts.push(text.slice(span.start, span.end));
  }
  return { text: formatLines(texts), spans };
}
