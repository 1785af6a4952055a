import { isSameRow } from '../layout/grouping';
import { joinLines } from '../layout/join-lines';
import type { Page, PageLine } from '../layout/page';
import { CONTINUATIONS } from '../locales/en/flyer/connective-words';

/** Multiple of the text height of the larger word. */
const MAX_WORD_GAP = 0.8;
const MAX_HEIGHT_RATIO = 1.35;
const MAX_TOKEN_COUNT = 3;

function isWordBox({ tokens, spans, isRotated }: PageLine): boolean {
  return tokens.length <= MAX_TOKEN_COUNT && !isRotated && spans.every((span) => span.isLatent);
}

function isConnective({ tokens }: PageLine): boolean {
  return tokens.length === 1 && CONTINUATIONS.has(tokens[0]?.text ?? '');
}

function isNextWord(left: PageLine, right: PageLine, page: Page): boolean {
  if (right.left < left.right - left.textHeight) return false;
  const textHeight = Math.max(left.textHeight, right.textHeight);
  if (textHeight <= page.medianTextHeight || right.left - left.right > MAX_WORD_GAP * textHeight) return false;
  const isSameSize = textHeight <= MAX_HEIGHT_RATIO * Math.min(left.textHeight, right.textHeight);
  return (
    (isSameSize || isConnective(left) || isConnective(right)) &&
    isSameRow(left, right) &&
    isWordBox(left) &&
    isWordBox(right)
  );
}

/** Display type is spaced so widely that engines report each word as a line. Returns `lines` with them rejoined. */
export function joinSpacedWords(page: Page, lines: readonly PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = [];
  let startIndex = 0;
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    if (next && isNextWord(line, next, page)) return;
    joinedLines.push(index > startIndex ? joinLines(page, lines.slice(startIndex, index + 1)) : line);
    startIndex = index + 1;
  });
  return joinedLines;
}
