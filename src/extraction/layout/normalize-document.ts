import { listDocumentLines, type TextBlock } from '../../domain/source-document';
import { getBoundingBox, getMedian } from './geometry';
import { groupRows } from './grouping';
import { listLineOutlines } from './line-outlines';
import type { Page, PageLine } from './page';
import { correctSkew } from './skew';

/** Converts OCR output to a deskewed page. Block boundaries are ignored, because engines disagree on them. */
export function normalizeDocument(blocks: TextBlock[]): Page {
  const documentLines = listDocumentLines({ source: 'photo', blocks });
  const lines = correctSkew(listLineOutlines(blocks))
    .map((box, lineIndex): PageLine => ({ ...box, lineIndex, text: documentLines[lineIndex]?.text ?? '' }))
    .filter((line) => line.text.trim() !== '');
  const rows = groupRows(lines);
  return {
    lines: rows.flat(),
    rows,
    bounds: getBoundingBox(lines),
    medianTextHeight: getMedian(lines.map((line) => line.textHeight)),
  };
}
