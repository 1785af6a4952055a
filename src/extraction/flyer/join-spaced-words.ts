import { isContinuation } from '../annotation/line-text';
import { getHorizontalGap, getVerticalGap } from '../layout/geometry';
import { joinLines } from '../layout/join-lines';
import { findLineRight } from '../layout/neighbors';
import type { Page, PageLine } from '../layout/page';

/** Multiple of the text height of the larger word. */
const MAX_WORD_GAP = 0.8;
const MAX_HEIGHT_RATIO = 1.35;
/** Fraction of the text height of the smaller word. */
const MIN_VERTICAL_OVERLAP = 0.6;
const MAX_TOKEN_COUNT = 3;

function isWordBox({ tokens, spans, isRotated }: PageLine): boolean {
  return tokens.length <= MAX_TOKEN_COUNT && !isRotated && (spans.length === 0 || spans.every((span) => span.isLatent));
}

function isConnective(line: PageLine): boolean {
  return line.tokens.length === 1 && isContinuation(line);
}

function isNextWord(left: PageLine, right: PageLine): boolean {
  const maxHeight = Math.max(left.textHeight, right.textHeight);
  const minHeight = Math.min(left.textHeight, right.textHeight);
  return (
    right.left - left.right <= MAX_WORD_GAP * maxHeight &&
    -getVerticalGap(left, right) >= MIN_VERTICAL_OVERLAP * minHeight &&
    (maxHeight <= MAX_HEIGHT_RATIO * minHeight || isConnective(left) || isConnective(right))
  );
}

function isBeside(line: PageLine, next: PageLine): boolean {
  return next.top < line.bottom && getHorizontalGap(line, next) > -line.textHeight;
}

/** Returns the short, large lines that stand beside the previous or the next such line in reading order. */
function listWords({ medianTextHeight }: Page, lines: readonly PageLine[]): PageLine[] {
  const words: PageLine[] = [];
  let previous: PageLine | undefined;
  for (const line of lines) {
    if (!isWordBox(line) || (MAX_HEIGHT_RATIO * line.textHeight <= medianTextHeight && !isConnective(line))) continue;
    if (previous && isBeside(previous, line)) {
      if (words.length === 0 || words[words.length - 1] !== previous) words.push(previous);
      words.push(line);
    }
    previous = line;
  }
  return words;
}

/** Display type is spaced so widely that engines report each word as a line. Returns `lines` with them rejoined. */
export function joinSpacedWords(page: Page, lines: readonly PageLine[]): readonly PageLine[] {
  const words = listWords(page, lines);
  if (words.length < 2) return lines;
  const nextWords = new Map<PageLine, PageLine>();
  const innerWords = new Set<PageLine>();
  for (let index = 0; index < words.length; index++) {
    const word = words[index] as PageLine;
    const isDisplayWord = word.textHeight > page.medianTextHeight || isConnective(word);
    const right = isDisplayWord ? findLineRight(words, index) : undefined;
    if (!right || innerWords.has(right) || !isNextWord(word, right)) continue;
    nextWords.set(word, right);
    innerWords.add(right);
  }
  if (nextWords.size === 0) return lines;
  return lines
    .filter((line) => !innerWords.has(line))
    .map((line) => {
      const row = [line];
      for (let word = nextWords.get(line); word; word = nextWords.get(word)) row.push(word);
      return row.length > 1 ? joinLines(page, row) : line;
    });
}
