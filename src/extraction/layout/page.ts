import type { Box } from './geometry';
import type { SourceSpan } from '../../domain/source-document';
import { type ParsedLine, parseTokens } from '../grammar/parse-line';
import { tokenizeLine } from '../grammar/tokenize-line';

/** The position of one line of text after skew correction. */
export interface LineBox extends Box {
  /** Height of the text perpendicular to its baseline. Equals the height of the box for one level line. */
  textHeight: number;
  /** The baseline is far from that of the page, as in vertical text or a tilted sticker. */
  isRotated: boolean;
}

export interface TextFragment extends LineBox {
  /** Index in `listDocumentLines`, or a negative key of `SourceMap` for joined or sliced text. */
  lineIndex: number;
  text: string;
}

export interface PageLine extends TextFragment, ParsedLine {}

/** A line during normalization, which moves and then parses it in place. */
export interface LineOutline extends PageLine {
  /** Direction of the baseline in the image, in radians clockwise from the x axis. */
  angle: number;
}

/** For each derived line, the source ranges that its text consists of. One space separates consecutive ranges. */
export type SourceMap = Map<number, SourceSpan[]>;

export interface Page {
  /** Lines that contain text, in reading order: `rows` flattened. */
  lines: PageLine[];
  /** Lines on a common baseline, top to bottom, each row left to right. */
  rows: PageLine[][];
  /** Bounding box of all text. Its origin can be negative. */
  bounds: Box;
  medianTextHeight: number;
  sourceMap: SourceMap;
}

const UNPARSED: never[] = [];

/** The frame is that of the line turned level about its center. `tokens` and `spans` are empty until `parseOutline`. */
export function createOutline(
  text: string,
  lineIndex: number,
  left: number,
  top: number,
  width: number,
  textHeight: number,
  angle: number,
): LineOutline {
  const right = left + width;
  const bottom = top + textHeight;
  return {
    left,
    top,
    right,
    bottom,
    textHeight,
    isRotated: false,
    lineIndex,
    text,
    tokens: UNPARSED,
    spans: UNPARSED,
    angle,
  };
}

/** Sets the `tokens` and `spans` of `outline`. */
export function parseOutline(outline: LineOutline): PageLine {
  const tokens = tokenizeLine(outline.text);
  outline.tokens = tokens;
  outline.spans = parseTokens(tokens, outline.lineIndex);
  return outline;
}

export function convertFragment(fragment: TextFragment): LineOutline {
  const { left, top, right, bottom, textHeight, isRotated, lineIndex, text } = fragment;
  const outline = createOutline(text, lineIndex, left, top, right - left, textHeight, 0);
  outline.bottom = bottom;
  outline.isRotated = isRotated;
  return outline;
}

export function parseFragment(fragment: TextFragment): PageLine {
  return parseOutline(convertFragment(fragment));
}

/** Estimates the box of the characters `[start, end)` of `line`, assuming that all are equally wide. */
export function getTextBox(line: TextFragment, start: number, end: number): LineBox {
  const { left, top, bottom, textHeight, isRotated } = line;
  const characterWidth = (line.right - left) / line.text.length;
  return {
    left: left + start * characterWidth,
    top,
    right: left + end * characterWidth,
    bottom,
    textHeight,
    isRotated,
  };
}
