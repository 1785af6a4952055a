import { groupColumns, groupParagraphs } from './grouping';
import { joinLines, mapToSourceSpans, sliceLine } from './join-lines';
import { normalizeDocument } from './normalize-document';
import type { PageLine } from './page';
import type { TextLine } from '../../domain/source-document';

function createLine(text: string, left: number, top: number, width = 200) {
  return { text, frame: { left, top, width, height: 20 } };
}

function normalizeLines(lines: TextLine[]) {
  return normalizeDocument([{ text: '', lines }]);
}

function listTexts(groups: PageLine[][]) {
  return groups.map((lines) => lines.map((line) => line.text));
}

/** Shears the position of `line`, then rotates it about the origin. Engines report rectangles even under shear. */
function skewLine({ text, frame }: ReturnType<typeof createLine>, angle: number, shear: number) {
  const left = frame.left + shear * frame.top;
  const corners = [
    [left, frame.top],
    [left + frame.width, frame.top],
    [left + frame.width, frame.top + frame.height],
    [left, frame.top + frame.height],
  ];
  const cornerPoints = corners.map(([x, y]) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  }));
  return { text, cornerPoints };
}

const COLUMN_LINES = [0, 1, 2].flatMap((row) => [
  createLine(`b${row}`, 600, row * 30),
  createLine(`a${row}`, 0, row * 30),
]);
const EXPECTED_COLUMNS = [
  ['a0', 'a1', 'a2'],
  ['b0', 'b1', 'b2'],
];

test.each([0.15, -0.1, Math.PI / 2, 3])('a rotation by %d radians and a shear are removed', (angle) => {
  const page = normalizeLines(COLUMN_LINES.map((line) => skewLine(line, angle, 0.08)));
  expect(listTexts(page.rows)).toEqual([
    ['a0', 'b0'],
    ['a1', 'b1'],
    ['a2', 'b2'],
  ]);
  expect(page.medianTextHeight).toBeCloseTo(20);
  expect(page.rows[2][0].left).toBeCloseTo(page.rows[0][0].left);
});

test('side-by-side text forms separate paragraphs and columns', () => {
  const { lines } = normalizeLines(COLUMN_LINES);
  expect(listTexts(groupParagraphs(lines))).toEqual(EXPECTED_COLUMNS);
  expect(listTexts(groupColumns(lines))).toEqual(EXPECTED_COLUMNS);
});

test('lines without usable geometry keep their order and their index', () => {
  const page = normalizeLines([
    { text: 'first' },
    { text: ' ' },
    createLine('second', NaN, 0),
    { text: 'third', cornerPoints: [] },
  ]);
  expect(page.rows).toMatchObject([[{ lineIndex: 0 }], [{ lineIndex: 2 }], [{ lineIndex: 3 }]]);
});

test('lines without a frame divide the frame of their block', () => {
  const frame = { left: 0, top: 100, width: 300, height: 80 };
  const page = normalizeDocument([{ text: '', frame, lines: [{ text: 'first' }, { text: 'second' }] }]);
  expect(page.lines).toMatchObject([
    { top: 100, textHeight: 40 },
    { top: 140, textHeight: 40 },
  ]);
});

test.each([
  ['Red F', 'Foxes'],
  ['Red', 'd Foxes'],
  ['Red', 'Foxes'],
])('the overlapping boxes %j and %j form one line', (leftText, rightText) => {
  const page = normalizeLines([createLine(leftText, 0, 0, 60), createLine(rightText, 52, 0, 60)]);
  expect(listTexts(page.rows)).toEqual([['Red Foxes']]);
});

test('a span of a slice of joined lines maps back to the original lines', () => {
  const page = normalizeLines([createLine('due March', 0, 0), createLine('20 or later', 0, 30)]);
  const slice = sliceLine(page, joinLines(page, page.lines), 4, 12);
  expect(mapToSourceSpans(page.sourceMap, slice.spans)).toEqual([
    { lineIndex: 0, start: 4, end: 9 },
    { lineIndex: 1, start: 0, end: 2 },
  ]);
});

test('converging rows are leveled', () => {
  const lines = [-2, -1, 0, 1, 2].flatMap((row) =>
    [-500, -100, 300].map((left) => {
      const getCorner = (x: number, offset: number) => ({ x, y: row * (200 + 0.03 * x) + offset });
      const cornerPoints = [
        getCorner(left, 0),
        getCorner(left + 200, 0),
        getCorner(left + 200, 20),
        getCorner(left, 20),
      ];
      return { text: 'cell', cornerPoints };
    }),
  );
  expect(normalizeLines(lines).rows.map((row) => row.length)).toEqual([3, 3, 3, 3, 3]);
});

test.each([
  ['slanted', 0.025, 0],
  ['converging', 0, 0.012],
])('%s rows are leveled although each of their lines is reported as level', (_name, slope, slopeStep) => {
  const lines = [-2, -1, 0, 1, 2].flatMap((row) =>
    [0, 250, 500, 750].map((left) => createLine(`r${row}`, left, row * 60 + (slope + slopeStep * row) * left, 60)),
  );
  expect(listTexts(normalizeLines(lines).rows)).toEqual([-2, -1, 0, 1, 2].map((row) => Array(4).fill(`r${row}`)));
});

test('tight slanted rows are leveled although their ends overlap the next row', () => {
  const rowIndexes = [0, 1, 2, 3, 4, 5];
  const lines = rowIndexes.flatMap((row) =>
    [0, 80, 200, 560, 680, 760].map((left) => createLine(`r${row}`, left, row * 20 - 0.021 * left, 50)),
  );
  expect(listTexts(normalizeLines(lines).rows)).toEqual(rowIndexes.map((row) => Array(6).fill(`r${row}`)));
});
