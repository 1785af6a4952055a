import { getBoundingFrame, getLineBox, listSpanBoxes, scaleBox } from './text-geometry';

const HORIZONTAL_LINE = { text: '0123456789', frame: { left: 100, top: 50, width: 200, height: 20 } };
const VERTICAL_LINE = {
  text: '0123456789',
  cornerPoints: [
    { x: 60, y: 100 },
    { x: 60, y: 300 },
    { x: 40, y: 300 },
    { x: 40, y: 100 },
  ],
};

function roundValues(box: object) {
  return Object.fromEntries(Object.entries(box).map(([key, value]) => [key, Math.round(value)]));
}

test('getLineBox returns null for a line without geometry', () => {
  expect(getLineBox({ text: 'text' })).toBeNull();
});

test('listSpanBoxes merges the spans of one line and skips lines without geometry', () => {
  const spans = [
    { lineIndex: 0, start: 6, end: 8 },
    { lineIndex: 0, start: 2, end: 4 },
    { lineIndex: 1, start: 0, end: 4 },
    { lineIndex: 9, start: 0, end: 4 },
  ];
  expect(listSpanBoxes([HORIZONTAL_LINE, { text: 'text' }], spans).map(roundValues)).toEqual([
    { left: 140, top: 50, width: 120, height: 20, rotation: 0 },
  ]);
});

test('a span of a rotated line follows the direction of the text', () => {
  const boxes = listSpanBoxes([VERTICAL_LINE], [{ lineIndex: 0, start: 5, end: 10 }]);
  expect(roundValues(getBoundingFrame(boxes))).toEqual({ left: 40, top: 200, width: 20, height: 100 });
});

test('scaleBox applies the padding after the scale', () => {
  expect(scaleBox({ ...HORIZONTAL_LINE.frame, rotation: 0 }, 0.5, 4)).toEqual({
    left: 46,
    top: 21,
    width: 108,
    height: 18,
    rotation: 0,
  });
});
