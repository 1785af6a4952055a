import { getImageTransform } from './image-viewport';

const IMAGE = { width: 1000, height: 2000 };
const VIEWPORT = { width: 400, height: 200 };

function createBox(left: number, top: number, width: number, height: number) {
  return { left, top, width, height, rotation: 0 };
}

test('without targets the whole image is centered', () => {
  expect(getImageTransform(IMAGE, VIEWPORT, [])).toEqual({ scale: 0.1, left: 150, top: 0 });
});

test('a legible target is centered vertically in an image that covers the viewport', () => {
  expect(getImageTransform(IMAGE, VIEWPORT, [createBox(100, 950, 600, 100)])).toEqual({
    scale: 0.4,
    left: 0,
    top: -300,
  });
});

test('small text is enlarged to a legible height', () => {
  expect(getImageTransform(IMAGE, VIEWPORT, [createBox(450, 992, 100, 16)])).toEqual({
    scale: 1,
    left: -300,
    top: -900,
  });
});

test('a target in a corner leaves no gap at the edges of the viewport', () => {
  expect(getImageTransform(IMAGE, VIEWPORT, [createBox(0, 1984, 100, 16)])).toEqual({ scale: 1, left: 0, top: -1800 });
});

test('distant targets are both inside the viewport', () => {
  const { scale, top } = getImageTransform(IMAGE, VIEWPORT, [createBox(0, 200, 100, 20), createBox(0, 1500, 100, 20)]);
  expect(top + 200 * scale).toBeGreaterThanOrEqual(0);
  expect(top + 1520 * scale).toBeLessThanOrEqual(VIEWPORT.height);
});
