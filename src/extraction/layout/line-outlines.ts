import type { Box } from './geometry';
import { createOutline, type LineOutline } from './page';
import type { Frame, TextBlock, TextLine } from '../../domain/source-document';

/** Metrics of the text that stands in for a line without geometry. */
const DEFAULT_TEXT_HEIGHT = 20;
const DEFAULT_CHARACTER_WIDTH = 10;
const DEFAULT_LINE_GAP = 6;

/** Returns the outline of each line that has text. A line without usable geometry is placed below its predecessor. */
export function listLineOutlines(blocks: readonly TextBlock[]): LineOutline[] {
  const outlines: LineOutline[] = [];
  let outline: LineOutline | undefined;
  let lineIndex = 0;
  for (const block of blocks) {
    const { lines } = block;
    for (let index = 0; index < lines.length; index++, lineIndex++) {
      const line = lines[index];
      if (!line || line.text.trim() === '') continue;
      outline =
        convertCornerPoints(line, lineIndex) ??
        convertFrame(line, lineIndex, line.frame) ??
        convertFrame(line, lineIndex, sliceBlockFrame(block, index)) ??
        createDefaultOutline(line, lineIndex, outline);
      outlines.push(outline);
    }
  }
  return outlines;
}

function convertCornerPoints({ text, cornerPoints }: TextLine, lineIndex: number): LineOutline | null {
  if (!cornerPoints) return null;
  const { 0: topLeft, 1: topRight, 2: bottomRight, 3: bottomLeft } = cornerPoints;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  // The baseline and the side are half the sum and half the difference of the diagonals.
  const fallingX = bottomRight.x - topLeft.x;
  const fallingY = bottomRight.y - topLeft.y;
  const baselineX = (fallingX + topRight.x - bottomLeft.x) / 2;
  const baselineY = (fallingY + topRight.y - bottomLeft.y) / 2;
  const sideX = fallingX - baselineX;
  const sideY = fallingY - baselineY;
  const width = Math.sqrt(baselineX * baselineX + baselineY * baselineY);
  const height = (baselineX * sideY - baselineY * sideX) / width;
  const left = (topLeft.x + topRight.x + sideX - width) / 2;
  const top = (topLeft.y + topRight.y + sideY - height) / 2;
  if (!(height > 0 && Number.isFinite(left + top))) return null;
  return createOutline(text, lineIndex, left, top, width, height, Math.atan2(baselineY, baselineX));
}

function convertFrame({ text }: TextLine, lineIndex: number, frame: Frame | undefined): LineOutline | null {
  if (!frame) return null;
  const { left, top, width, height } = frame;
  const isValid = width > 0 && height > 0 && Number.isFinite(left + top + width + height);
  return isValid ? createOutline(text, lineIndex, left, top, width, height, 0) : null;
}

function sliceBlockFrame({ frame, lines }: TextBlock, index: number): Frame | undefined {
  if (!frame) return undefined;
  const height = frame.height / lines.length;
  return { ...frame, top: frame.top + index * height, height };
}

function createDefaultOutline({ text }: TextLine, lineIndex: number, previous: Box | undefined): LineOutline {
  const top = previous ? previous.bottom + DEFAULT_LINE_GAP : 0;
  const width = text.length * DEFAULT_CHARACTER_WIDTH;
  return createOutline(text, lineIndex, previous?.left ?? 0, top, width, DEFAULT_TEXT_HEIGHT, 0);
}
