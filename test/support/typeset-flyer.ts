import type { TextBlock } from '../../src/domain/source-document';

const PAGE_WIDTH = 900;
const DEFAULT_TEXT_HEIGHT = 30;
const SECTION_GAP = 70;

/**
 * Returns OCR output for centered `rows`. A row is its text, optionally after a text height: '[90] Spring Gala'.
 * An empty row separates sections, and ' || ' separates columns.
 */
export function typesetFlyer(rows: string[]): TextBlock[] {
  let top = 0;
  return rows.flatMap((row) => {
    const cells = row === '' ? [] : row.split(' || ');
    const lines = cells.map((cell, columnIndex) => {
      const height = Number(/^\[(\d+)\] /.exec(cell)?.[1] ?? DEFAULT_TEXT_HEIGHT);
      const text = cell.replace(/^\[\d+\] /, '');
      const width = text.length * height * (text === text.toUpperCase() ? 0.58 : 0.46);
      const left = (PAGE_WIDTH * (columnIndex + 0.5)) / cells.length - width / 2;
      return { text, frame: { left, top, width, height } };
    });
    top += row === '' ? SECTION_GAP : 1.1 * Math.max(...lines.map((line) => line.frame.height)) + 8;
    return lines.map((line) => ({ ...line, lines: [line] }));
  });
}
