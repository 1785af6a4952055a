import { correctSkew } from './correct-skew';
import { getBoundingBox, getMedian } from './geometry';
import { joinFragments } from './join-lines';
import { levelRows } from './level-rows';
import { getMinTextHeight } from './line-metrics';
import { listLineOutlines } from './line-outlines';
import { convertFragment, type LineOutline, type Page, parseOutline, type SourceMap, type TextFragment } from './page';
import type { TextBlock } from '../../domain/source-document';

/** Limits for two boxes of one printed line. Distances are multiples of the text height of the smaller box. */
const MAX_WORD_GAP = 0.35;
const MAX_WORD_OVERLAP = 1;
const MAX_WORD_HEIGHT_RATIO = 1.5;

/** Converts OCR output to a deskewed, parsed page. Block boundaries are ignored, because engines disagree on them. */
export function normalizeDocument(blocks: TextBlock[]): Page {
  const sourceMap: SourceMap = new Map();
  const outlines = listLineOutlines(blocks);
  correctSkew(outlines);
  const rows = levelRows(outlines);
  for (const row of rows) if (row.length > 1) joinSplitLines(row, sourceMap);
  const lines = sourceMap.size > 0 ? rows.flat() : outlines;
  for (const line of lines) parseOutline(line);
  return {
    lines,
    rows,
    bounds: getBoundingBox(lines),
    medianTextHeight: getMedian(lines.map((line) => line.textHeight)),
    sourceMap,
  };
}

/** Rejoins, in place, the lines of `row` that the engine split between words. */
function joinSplitLines(row: LineOutline[], sourceMap: SourceMap): void {
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= row.length; endIndex++) {
    if (endIndex < row.length && isSameLine(row[endIndex - 1] as LineOutline, row[endIndex] as LineOutline)) continue;
    if (endIndex - startIndex > 1)
      row.splice(
        startIndex,
        endIndex - startIndex,
        convertFragment(joinFragments(sourceMap, row.slice(startIndex, endIndex))),
      );
    endIndex = ++startIndex;
  }
}

function isSameLine(left: TextFragment, right: TextFragment): boolean {
  const textHeight = getMinTextHeight(left, right);
  const gap = (right.left - left.right) / textHeight;
  return (
    gap <= MAX_WORD_GAP &&
    gap >= -MAX_WORD_OVERLAP &&
    !left.isRotated &&
    !right.isRotated &&
    Math.max(left.textHeight, right.textHeight) <= MAX_WORD_HEIGHT_RATIO * textHeight
  );
}
