import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isContinuation } from '../../annotation/line-text';
import { isFunctionWord } from '../../annotation/phrase';
import { getAlignmentOffset, getHorizontalGap, getVerticalGap } from '../../layout/geometry';

/** A line below this fraction of a heading's text height can be a sticker or a logo between its lines. */
const MIN_PEER_SIZE = 0.6;
/** Multiples of the text height. */
const MAX_PEER_GAP = 0.6;
const MAX_WORD_GAP = 2.5;
const MAX_ROW_OFFSET = 0.4;
/** Lines in reading order. */
const MAX_PEER_DISTANCE = 5;
const MAX_SIDE_BY_SIDE_TOKEN_COUNT = 4;
const MAX_SIDE_BY_SIDE_LENGTH = 20;

/** OCR divides a widely tracked word into many tokens. */
function canBeSideBySide(line: AnnotatedLine, other: AnnotatedLine): boolean {
  const tokenCount = line.tokens.length + other.tokens.length;
  return tokenCount <= MAX_SIDE_BY_SIDE_TOKEN_COUNT || line.text.length + other.text.length <= MAX_SIDE_BY_SIDE_LENGTH;
}

function isPeer(line: AnnotatedLine, other: AnnotatedLine): boolean {
  if (other.textHeight < MIN_PEER_SIZE * line.textHeight || other.isRotated !== line.isRotated) return false;
  const maxGap = MAX_PEER_GAP * line.textHeight;
  if (other.top - line.bottom > maxGap || line.top - other.bottom > maxGap) return false;
  return getHorizontalGap(line, other) <= (canBeSideBySide(line, other) ? maxGap : 0);
}

/** Display words of one row can be spaced too widely to be joined into a line. */
function isWordBeside(line: AnnotatedLine, other: AnnotatedLine): boolean {
  const { textHeight } = line;
  return (
    canBeSideBySide(line, other) &&
    Math.abs(line.top - other.top) + Math.abs(line.bottom - other.bottom) <= MAX_ROW_OFFSET * textHeight &&
    other.fieldSpans.length === 0 &&
    getHorizontalGap(line, other) <= MAX_WORD_GAP * textHeight
  );
}

/** A picture can separate two parts of a title. */
function isDistantPeer(line: AnnotatedLine, other: AnnotatedLine): boolean {
  return other.textHeight >= MIN_PEER_SIZE * line.textHeight && getHorizontalGap(line, other) < 0;
}

/** Returns the first line after or before `lines[index]` that `isMatch` accepts. */
function findLine(
  lines: readonly AnnotatedLine[],
  index: number,
  isBelow: boolean,
  isMatch: (line: AnnotatedLine, other: AnnotatedLine) => boolean,
): AnnotatedLine | undefined {
  const line = lines[index] as AnnotatedLine;
  const maxDistance = Math.min(MAX_PEER_DISTANCE, isBelow ? lines.length - 1 - index : index);
  for (let distance = 1; distance <= maxDistance; distance++) {
    const other = lines[isBelow ? index + distance : index - distance];
    if (other && isMatch(line, other)) return other;
  }
  return undefined;
}

/** Returns whether `smallLine` is read between `line` and `peer`, rather than being a sticker or a logo beside them. */
function isReadBetween(smallLine: AnnotatedLine, line: AnnotatedLine, peer: AnnotatedLine): boolean {
  const { tokens, textHeight } = smallLine;
  if (isContinuation(smallLine) || hasCue(smallLine, CUES.invitation | CUES.credit)) return true;
  if (tokens.every(isFunctionWord) && getHorizontalGap(smallLine, peer) < 0) return true;
  return (
    tokens.length > 1 && getVerticalGap(line, peer) > textHeight && getAlignmentOffset(line, smallLine) < textHeight
  );
}

/**
 * Returns the line that is read after or before `line` in a heading. It need not be the nearest one: display titles
 * are often staggered, overlapping or side by side, with small text between their lines.
 */
export function findAdjacentLine(
  lines: readonly AnnotatedLine[],
  line: AnnotatedLine,
  isBelow: boolean,
): AnnotatedLine | undefined {
  const index = lines.indexOf(line);
  // A neighbor can be missing from `lines` when a caller has removed it.
  if (index < 0 || index === (isBelow ? lines.length - 1 : 0)) return undefined;
  const neighbor = lines[isBelow ? index + 1 : index - 1];
  if (neighbor && isWordBeside(line, neighbor)) return neighbor;
  const nearest = isBelow ? line.below : line.above;
  if (nearest && isPeer(line, nearest)) return nearest;
  const peer = findLine(lines, index, isBelow, isPeer);
  if (!nearest) return peer ?? findLine(lines, index, isBelow, isDistantPeer);
  return !peer || isReadBetween(nearest, line, peer) ? nearest : peer;
}
