/** White, black and middle gray, in order of preference. */
const BACKGROUND_LEVELS = [255, 0, 128] as const;

/** At the highest quality, an edge costs almost as many bytes at half contrast as at full contrast. */
const SAMPLE_JPEG_QUALITY = 1;

export interface JpegOptions {
  /** From 0 to 1. */
  quality: number;
  /** The gray level, from 0 to 255, that replaces transparency. */
  backgroundLevel: number;
}

/**
 * Selects the background on which a transparent image shows the most detail: white for dark text, black for light
 * text and gray for both. The image libraries expose no pixels, so the measure of detail is the byte count of a JPEG.
 */
export async function selectBackgroundLevel(
  countJpegBytes: (options: JpegOptions) => Promise<number>,
): Promise<number> {
  let selection = { backgroundLevel: 0, byteCount: -1 };
  for (const backgroundLevel of BACKGROUND_LEVELS) {
    const byteCount = await countJpegBytes({ quality: SAMPLE_JPEG_QUALITY, backgroundLevel });
    if (byteCount > selection.byteCount) selection = { backgroundLevel, byteCount };
  }
  return selection.backgroundLevel;
}
