import { isLowercaseWord } from '../../annotation/line-text';
import { estimateFontSize } from '../../layout/font-size';
import { getAlignmentOffset, getCenterY, getWidth } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import type { Page, PageLine } from '../../layout/page';

/** Multiples of the page's median text height. */
const MIN_LINE_PITCH = 0.5;
const MAX_LINE_PITCH = 1.7;
const MAX_INDENT = 1;
/** Fraction of the widest line that a line and the next word must fill for the break to be automatic. */
const MIN_WRAPPED_WIDTH = 0.85;
const MIN_SENTENCE_WORD_COUNT = 3;
const LABEL_PREFIX = /^[A-Z][ A-Za-z]{1,14}[:：]/;

/** A tight box understates the size of a line without descenders, which its width reveals. */
function getTypeSize(line: PageLine): number {
  return Math.max(line.textHeight, estimateFontSize(line));
}

/** Compares line centers, because engines differ in how tightly a box fits its letters. */
export function isNextLine(upper: PageLine, lower: PageLine, { medianTextHeight }: Page): boolean {
  const pitch = getCenterY(lower) - getCenterY(upper);
  if (pitch < MIN_LINE_PITCH * medianTextHeight || getAlignmentOffset(upper, lower) > MAX_INDENT * medianTextHeight)
    return false;
  if (pitch <= MAX_LINE_PITCH * medianTextHeight) return true;
  return (
    upper.textHeight > medianTextHeight &&
    pitch <= MAX_LINE_PITCH * getTypeSize(upper) &&
    pitch <= MAX_LINE_PITCH * getTypeSize(lower)
  );
}

/** Groups left-aligned, closely stacked lines: a chat bubble, or a paragraph of an email. */
export function groupTextBlocks(
  page: Page,
  lines: readonly PageLine[],
  startsBlock?: (line: PageLine) => boolean,
): PageLine[][] {
  const maxIndent = MAX_INDENT * page.medianTextHeight;
  return groupParagraphs(
    lines,
    (upper, lower) =>
      Math.abs(lower.left - upper.left) <= maxIndent && isNextLine(upper, lower, page) && !startsBlock?.(lower),
  );
}

export function findWidestLine(lines: readonly PageLine[]): PageLine | undefined {
  let widest = lines[0];
  for (const line of lines) if (widest && line.right - line.left > widest.right - widest.left) widest = line;
  return widest;
}

export function getMaxWidth(lines: readonly PageLine[]): number {
  const widest = findWidestLine(lines);
  return widest ? getWidth(widest) : 0;
}

/** Returns whether `lower` continues the sentence on `upper`, in text that is `maxWidth` pixels wide. */
function isWrapped(upper: PageLine, lower: PageLine, maxWidth: number): boolean {
  if (isLowercaseWord(lower.tokens[0])) return true;
  const wordWidth = (getWidth(lower) * (`${lower.text} `.indexOf(' ') + 1)) / lower.text.length;
  return getWidth(upper) + wordWidth >= MIN_WRAPPED_WIDTH * maxWidth && !LABEL_PREFIX.test(lower.text);
}

/** Splits `block` at each line break that its author typed. */
export function splitParagraphs(block: readonly PageLine[], maxWidth: number): PageLine[][] {
  const paragraphs: PageLine[][] = [];
  let paragraph: PageLine[] = [];
  let upper: PageLine | undefined;
  for (const line of block) {
    if (upper && isWrapped(upper, line, maxWidth)) paragraph.push(line);
    else paragraphs.push((paragraph = [line]));
    upper = line;
  }
  return paragraphs;
}

function countLowercaseWords({ tokens }: PageLine, startIndex: number, endIndex: number): number {
  let wordCount = 0;
  for (let index = startIndex; index < endIndex; index++) if (isLowercaseWord(tokens[index])) wordCount++;
  return wordCount;
}

/** Counts the lowercase words outside dates, times and addresses. */
function countSentenceWords(line: PageLine): number {
  let wordCount = countLowercaseWords(line, 0, line.tokens.length);
  for (const { isLatent, startIndex, endIndex } of line.spans) {
    if (!isLatent) wordCount -= countLowercaseWords(line, startIndex, endIndex);
  }
  return wordCount;
}

export function isSentence(paragraph: readonly PageLine[]): boolean {
  let wordCount = 0;
  for (const line of paragraph) if ((wordCount += countSentenceWords(line)) >= MIN_SENTENCE_WORD_COUNT) return true;
  return false;
}
