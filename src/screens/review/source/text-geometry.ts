import type { ViewStyle } from 'react-native';

import type { Frame, Point, SourceSpan, TextLine } from '../../../domain/source-document';

/** A frame that is rotated clockwise around its center by `rotation` radians. */
export interface TextBox extends Frame {
  rotation: number;
}

export function getCenter({ left, top, width, height }: Frame): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

function createBox(center: Point, width: number, height: number, rotation: number): TextBox {
  return { left: center.x - width / 2, top: center.y - height / 2, width, height, rotation };
}

/** Returns `null` for a line without geometry. */
export function getLineBox({ frame, cornerPoints = [] }: TextLine): TextBox | null {
  const [topLeft, topRight, bottomRight] = cornerPoints;
  if (!topLeft || !topRight || !bottomRight) return frame ? { ...frame, rotation: 0 } : null;
  return createBox(
    { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    Math.hypot(bottomRight.x - topRight.x, bottomRight.y - topRight.y),
    Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  );
}

/** Recognizers report no character positions, so every character is assumed to have the same width. */
function sliceBox(lineBox: TextBox, startFraction: number, endFraction: number): TextBox {
  const { width, height, rotation } = lineBox;
  const { x, y } = getCenter(lineBox);
  const offset = ((startFraction + endFraction - 1) / 2) * width;
  const center = { x: x + offset * Math.cos(rotation), y: y + offset * Math.sin(rotation) };
  return createBox(center, (endFraction - startFraction) * width, height, rotation);
}

/** Returns one box for each line that `spans` refer to, from its first span to its last. */
export function listSpanBoxes(lines: TextLine[], spans: SourceSpan[]): TextBox[] {
  return [...new Set(spans.map((span) => span.lineIndex))].flatMap((lineIndex) => {
    const line = lines[lineIndex];
    const lineBox = line ? getLineBox(line) : null;
    if (!line || !lineBox) return [];
    const offsets = spans.filter((span) => span.lineIndex === lineIndex).flatMap(({ start, end }) => [start, end]);
    return sliceBox(lineBox, Math.min(...offsets) / line.text.length, Math.max(...offsets) / line.text.length);
  });
}

/** Returns `box` multiplied by `scale`, then extended by `padding` on every side. */
export function scaleBox(box: TextBox, scale: number, padding: number): TextBox {
  const { x, y } = getCenter(box);
  const center = { x: x * scale, y: y * scale };
  return createBox(center, box.width * scale + 2 * padding, box.height * scale + 2 * padding, box.rotation);
}

/** Returns the smallest axis-aligned frame that contains `boxes`, which must not be empty. */
export function getBoundingFrame(boxes: TextBox[]): Frame {
  const frames = boxes.map((box) => {
    const cosine = Math.abs(Math.cos(box.rotation));
    const sine = Math.abs(Math.sin(box.rotation));
    return createBox(getCenter(box), box.width * cosine + box.height * sine, box.width * sine + box.height * cosine, 0);
  });
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

export function getBoxStyle({ rotation, ...frame }: TextBox): ViewStyle {
  return { position: 'absolute', ...frame, transform: [{ rotate: `${rotation}rad` }] };
}
