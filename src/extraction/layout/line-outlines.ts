import type { Frame, Point, TextBlock } from '../../domain/source-document';

export interface LineOutline {
  text: string;
  /** Index in `listDocumentLines`. */
  lineIndex: number;
  rectangle: Rectangle;
}

/** A rotated rectangle in image pixels. */
interface Rectangle {
  centerX: number;
  centerY: number;
  length: number;
  textHeight: number;
  /** Direction of the baseline in radians, clockwise from the x axis. */
  angle: number;
}

/** Metrics of the text that stands in for a line without geometry. */
const DEFAULT_TEXT_HEIGHT = 20;
const DEFAULT_CHARACTER_WIDTH = 10;
const DEFAULT_LINE_GAP = 6;

/** Returns the outline of each line that has text. A line without usable geometry is placed below its predecessor. */
export function listLineOutlines(blocks: readonly TextBlock[]): LineOutline[] {
  const outlines: LineOutline[] = [];
  let rectangle: Rectangle | undefined;
  let firstLineIndex = 0;
  for (const block of blocks) {
    for (let index = 0; index < block.lines.length; index++) {
      const line = block.lines[index];
      if (!line || line.text.trim() === '') continue;
      const { text, cornerPoints, frame } = line;
      rectangle =
        convertCornerPoints(cornerPoints) ??
        convertFrame(frame) ??
        convertFrame(sliceBlockFrame(block, index)) ??
        createDefaultRectangle(text, rectangle);
      outlines.push({ text, lineIndex: firstLineIndex + index, rectangle });
    }
    firstLineIndex += block.lines.length;
  }
  return outlines;
}

function convertCornerPoints(points: Point[] = []): Rectangle | null {
  const { 0: topLeft, 1: topRight, 2: bottomRight, 3: bottomLeft } = points;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  const baselineX = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2;
  const baselineY = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2;
  const sideX = (bottomLeft.x - topLeft.x + bottomRight.x - topRight.x) / 2;
  const sideY = (bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) / 2;
  const length = Math.sqrt(baselineX * baselineX + baselineY * baselineY);
  return validateRectangle({
    centerX: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
    centerY: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    length,
    textHeight: (baselineX * sideY - baselineY * sideX) / length,
    angle: Math.atan2(baselineY, baselineX),
  });
}

function convertFrame(frame: Frame | undefined): Rectangle | null {
  if (!frame) return null;
  return validateRectangle({
    centerX: frame.left + frame.width / 2,
    centerY: frame.top + frame.height / 2,
    length: frame.width,
    textHeight: frame.height,
    angle: 0,
  });
}

function validateRectangle(rectangle: Rectangle): Rectangle | null {
  const { centerX, centerY, length, textHeight } = rectangle;
  return length > 0 && textHeight > 0 && Number.isFinite(centerX + centerY + length + textHeight) ? rectangle : null;
}

function sliceBlockFrame({ frame, lines }: TextBlock, index: number): Frame | undefined {
  if (!frame) return undefined;
  const height = frame.height / lines.length;
  return { ...frame, top: frame.top + index * height, height };
}

function createDefaultRectangle(text: string, previous: Rectangle | undefined): Rectangle {
  const length = Math.max(1, text.length) * DEFAULT_CHARACTER_WIDTH;
  const left = previous ? previous.centerX - previous.length / 2 : 0;
  const top = previous ? previous.centerY + previous.textHeight / 2 + DEFAULT_LINE_GAP : 0;
  return {
    centerX: left + length / 2,
    centerY: top + DEFAULT_TEXT_HEIGHT / 2,
    length,
    textHeight: DEFAULT_TEXT_HEIGHT,
    angle: 0,
  };
}
