import type { CornerPoints } from '@react-native-ml-kit/text-recognition';

import { createCodedError } from './native-responses';
import type { MlKitLibrary } from '../../src/adapters/text-recognition/ml-kit-adapter';
import type { VisionLibrary } from '../../src/adapters/text-recognition/vision-adapter';
import type { TextLine } from '../../src/domain/source-document';

/** A line in an image of `IMAGE_SIZE`, in pixels with a top-left origin. */
export type PrintedLine = Required<TextLine>;

const IMAGE_SIZE = { width: 1000, height: 1600 };

/** A model of the local iOS module. With `lines` set to `null`, recognition fails. */
export function createVisionModel(lines: PrintedLine[] | null): VisionLibrary {
  const { width, height } = IMAGE_SIZE;
  return {
    async recognizeText() {
      if (lines === null) throw createCodedError('ERR_IMAGE_DECODING');
      return {
        ...IMAGE_SIZE,
        lines: lines.map(({ text, cornerPoints }) => ({
          text,
          corners: cornerPoints.map((point) => ({ x: point.x / width, y: (height - point.y) / height })),
        })),
      };
    },
  };
}

/** A model of the ML Kit wrapper. With `lines` set to `null`, recognition fails. */
export function createMlKitModel(lines: TextLine[] | null): MlKitLibrary {
  return {
    async recognize() {
      if (lines === null) throw createCodedError('Text recognition failed');
      const blocks = lines.map(({ text, frame, cornerPoints }) => {
        const element = { text, frame, cornerPoints: cornerPoints as CornerPoints | undefined };
        const recognizedLanguages = [{ languageCode: 'en' }];
        return { ...element, recognizedLanguages, lines: [{ ...element, recognizedLanguages, elements: [element] }] };
      });
      return { text: lines.map(({ text }) => text).join('\n'), blocks };
    },
  };
}
