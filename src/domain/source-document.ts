export interface Point {
  x: number;
  y: number;
}

/** Axis-aligned rectangle in pixels of the upright image, with a top-left origin. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  frame?: Frame;
  /** Four points, clockwise from the top-left corner of the text. */
  cornerPoints?: Point[];
}

export interface TextBlock {
  text: string;
  frame?: Frame;
  lines: TextLine[];
}

export type SourceDocument = { source: 'voice' | 'text'; text: string } | { source: 'photo'; blocks: TextBlock[] };

/** UTF-16 range `[start, end)` in the unmodified text of line `lineIndex` of `listDocumentLines`. */
export interface SourceSpan {
  lineIndex: number;
  start: number;
  end: number;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
const SPECIAL_WHITESPACE = /[\n\r\u00a0\u2028\u2029\u202f]/;

/** Returns the lines of `document` in input order. */
export function listDocumentLines(document: SourceDocument): TextLine[] {
  if (document.source === 'photo') return document.blocks.flatMap((block) => block.lines);
  if (!SPECIAL_WHITESPACE.test(document.text)) return [{ text: document.text }];
  return document.text
    .replace(NO_BREAK_SPACES, ' ')
    .split(LINE_BREAK)
    .map((text) => ({ text }));
}
