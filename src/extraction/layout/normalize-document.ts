import { correctSkew } from './correct-skew';
import { getBoundingBox, getMedian } from './geometry';
import { joinFragments } from './join-lines';
import { levelRows } from './level-rows';
import { listLineOutlines } from './line-outlines';
import { type Page, type PageLine, parseFragment, type SourceMap, type TextFragment } from './page';
import type { TextBlock } from '../../domain/source-document';

/** Limits for two boxes of one printed line. Distances are multiples of the text height of the smaller box. */
const MAX_WORD_GAP = 0.35;
const MAX_WORD_OVERLAP = 1;
const MAX_WORD_HEIGHT_RATIO = 1.5;

/** Converts OCR output to a deskewed, parsed page. Block boundaries are ignored, because engines disagree on them. */
export function normalizeDocument(blocks: TextBlock[]): Page {
  const sourceMap: SourceMap = new Map();
  const rows = levelRows(correctSkew(listLineOutlines(blocks))).map((row) => parseRow(row, sourceMap));
  const lines: PageLine[] = [];
  for (const row of rows) for (const line of row) lines.push(line);
  return {
    lines,
    rows,
    bounds: getBoundingBox(lines),
    medianTextHeight: getMedian(lines.map((line) => line.textHeight)),
    sourceMap,
  };
}

/** Rejoins the lines that the engine split between words, then parses each line. */
function parseRow(row: readonly TextFragment[], sourceMap: SourceMap): PageLine[] {
  if (row.length === 1 && row[0]) return [parseFragment(row[0])];
  const lines: PageLine[] = [];
  let startIndex = 0;
  row.forEach((fragment, index) => {
    const next = row[index + 1];
    if (next && isSameLine(fragment, next)) return;
    lines.push(
      parseFragment(index > startIndex ? joinFragments(sourceMap, row.slice(startIndex, index + 1)) : fragment),
    );
    startIndex = index + 1;
  });
  return lines;
}

function isSameLine(left: TextFragment, right: TextFragment): boolean {
  const textHeight = Math.min(left.textHeight, right.textHeight);
  const gap = (right.left - left.right) / textHeight;
  return (
    gap <= MAX_WORD_GAP &&
    gap >= -MAX_WORD_OVERLAP &&
    !left.isRotated &&
    !right.isRotated &&
    Math.max(left.textHeight, right.textHeight) <= MAX_WORD_HEIGHT_RATIO * textHeight
  );
}
