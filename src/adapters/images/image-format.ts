import type { ImageSize } from '../../domain/scan';

/** From 0 to 1. Applies to the stored image and to its thumbnail. */
export const JPEG_QUALITY = 0.75;

/** A letter page that fills the frame keeps about 200 dots per inch, enough for OCR of 8-point text. */
const MAX_PIXEL_COUNT = 4_000_000;
/** The pixel limit never takes the short side below this, so the text of a scrolling screenshot stays legible. */
const MIN_LEGIBLE_SHORT_SIDE = 720;
/** Bounds the decoded size of an image of any aspect ratio at 92 MB; Android refuses to draw a bitmap over 100 MB. */
const MAX_LONG_SIDE = 32_000;
const THUMBNAIL_SHORT_SIDE = 192;
const THUMBNAIL_MAX_LONG_SIDE = 2048;

function downscaleSize({ width, height }: ImageSize, maxScale: number): ImageSize {
  const scale = Math.min(maxScale, 1);
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}

/** Keeps the aspect ratio of `sourceSize` and never upscales. */
export function getStoredImageSize(sourceSize: ImageSize): ImageSize {
  const { width, height } = sourceSize;
  const pixelLimitScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const legibleScale = MIN_LEGIBLE_SHORT_SIDE / Math.min(width, height);
  const longSideScale = MAX_LONG_SIDE / Math.max(width, height);
  return downscaleSize(sourceSize, Math.min(Math.max(pixelLimitScale, legibleScale), longSideScale));
}

/** Keeps the aspect ratio of `sourceSize` and never upscales. */
export function getThumbnailSize(sourceSize: ImageSize): ImageSize {
  const { width, height } = sourceSize;
  return downscaleSize(
    sourceSize,
    Math.min(THUMBNAIL_SHORT_SIDE / Math.min(width, height), THUMBNAIL_MAX_LONG_SIDE / Math.max(width, height)),
  );
}
