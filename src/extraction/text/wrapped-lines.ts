import type { SourceSpan, TextLine } from '../../domain/source-document';

/** One line, or several that a mail program wrapped, joined with spaces. `lineIndex` is that of the first. */
interface Paragraph {
  text: string;
  lineIndex: number;
}

/** Mail programs wrap near column 72, so a shorter line ends where its author ended it. */
const MIN_WRAPPED_LINE_LENGTH = 55;
const MAX_WRAPPED_LINE_LENGTH = 80;
const UNFINISHED_END = /(?:,|\b(?:the|an?|at|on|in|for|from|to|of|and|with|is|be|our|this|next))\s*$/;

function continuesLine(previousText: string, text: string): boolean {
  if (previousText.length < MIN_WRAPPED_LINE_LENGTH || previousText.length > MAX_WRAPPED_LINE_LENGTH) return false;
  if (UNFINISHED_END.test(previousText)) return /^\w/.test(text);
  return /^[a-z]/.test(text) && /[A-Z.]/.test(previousText);
}

export function joinWrappedLines(lines: readonly TextLine[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let paragraph: Paragraph | undefined;
  let previousText = '';
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const { text } = lines[lineIndex] as TextLine;
    if (paragraph && continuesLine(previousText, text)) paragraph.text += ` ${text}`;
    else paragraphs.push((paragraph = { text, lineIndex }));
    previousText = text;
  }
  return paragraphs;
}

/** Returns a function that converts a span in a paragraph to spans in the `lines` that it was joined from. */
export function createSpanSplitter(lines: readonly TextLine[]): (span: SourceSpan) => SourceSpan[] {
  const lineOffsets: number[] = [];
  const lineIndexByOffset: number[] = [];
  lines.forEach(({ text }, lineIndex) => {
    lineOffsets.push(lineIndexByOffset.length);
    for (let column = 0; column <= text.length; column++) lineIndexByOffset.push(lineIndex);
  });
  return (span) => {
    const paragraphOffset = lineOffsets[span.lineIndex] ?? 0;
    const firstIndex = lineIndexByOffset[paragraphOffset + span.start] ?? 0;
    const lastIndex = lineIndexByOffset[paragraphOffset + span.end] ?? 0;
    return lines.slice(firstIndex, lastIndex + 1).map(({ text }, index) => {
      const shift = paragraphOffset - (lineOffsets[firstIndex + index] ?? 0);
      return {
        lineIndex: firstIndex + index,
        start: Math.max(0, span.start + shift),
        end: Math.min(text.length, span.end + shift),
      };
    });
  };
}
