import { getStoredImageSize, getThumbnailSize } from './image-format';

test.each([
  ['12-megapixel photo', [4032, 3024], [2309, 1732], [256, 192]],
  ['200-megapixel photo', [12_240, 16_320], [1732, 2309], [192, 256]],
  ['screenshot', [1320, 2868], [1320, 2868], [192, 417]],
  ['scrolling screenshot', [1080, 18_000], [720, 12_000], [123, 2048]],
  ['small image', [120, 80], [120, 80], [120, 80]],
  ['one-pixel strip', [1, 64_000], [1, 32_000], [1, 2048]],
] as const)(
  'a %s of %j is stored at %j with a thumbnail of %j',
  (_kind, [width, height], storedSize, thumbnailSize) => {
    expect(Object.values(getStoredImageSize({ width, height }))).toEqual(storedSize);
    expect(Object.values(getThumbnailSize({ width, height }))).toEqual(thumbnailSize);
  },
);
