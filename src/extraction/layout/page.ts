import type { Box } from './geometry';

/** The position of one line of text after skew correction. */
export interface LineBox extends Box {
  /** Height of the text perpendicular to its baseline. Equals the height of the box for level text. */
  textHeight: number;
  /** The baseline is far from that of the page, as in vertical text or a tilted sticker. */
  isRotated: boolean;
}

export interface PageLine extends LineBox {
  /** Index in `listDocumentLines`, for source spans. */
  lineIndex: number;
  text: string;
}

export interface Page {
  /** Lines that contain text, in reading order: `rows` flattened. */
  lines: PageLine[];
  /** Lines on a common baseline, top to bottom, each row left to right. */
  rows: PageLine[][];
  /** Bounding box of all text. Its origin can be negative. */
  bounds: Box;
  medianTextHeight: number;
}
