import type { Box } from './geometry';
import type { SourceSpan } from '../../domain/source-document';
import { type ParsedLine, parseLine } from '../grammar/parse-line';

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

export function parseFragment(fragment: TextFragment): PageLine {
  const { left, top, right, bottom, textHeight, isRotated, lineIndex, text } = fragment;
  const { tokens, spans } = parseLine(text, lineIndex);
  return { left, top, right, bottom, textHeight, isRotated, lineIndex, text, tokens, spans };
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
