import type { PhotoCalendarNativeModule, VisionLine } from '../../../modules/photo-calendar-native/types';
import type { ImageSize } from '../../domain/scan';
import type { TextBlock } from '../../domain/source-document';
import type { TextRecognizer } from '../../ports/text-recognizer';

export type VisionLibrary = Pick<PhotoCalendarNativeModule, 'recognizeText'>;

/** Vision does not group lines, so each line is a block. */
function convertToBlock({ text, corners }: VisionLine, { width, height }: ImageSize): TextBlock {
  const cornerPoints = corners.map((corner) => ({
    x: Math.round(corner.x * width),
    y: Math.round((1 - corner.y) * height),
  }));
  const xValues = cornerPoints.map((point) => point.x);
  const yValues = cornerPoints.map((point) => point.y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const frame = { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
  return { text, frame, lines: [{ text, frame, cornerPoints }] };
}

export function createVisionAdapter(library: VisionLibrary): TextRecognizer {
  return {
    async recognizeText(uri) {
      const { lines, ...imageSize } = await library.recognizeText(uri);
      return { blocks: lines.map((line) => convertToBlock(line, imageSize)) };
    },
  };
}
