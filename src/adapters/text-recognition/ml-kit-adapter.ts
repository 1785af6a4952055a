import type MlKitTextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../../ports/text-recognizer';

export type MlKitLibrary = typeof MlKitTextRecognition;

export function createMlKitAdapter(library: MlKitLibrary): TextRecognizer {
  return {
    async recognizeText(uri) {
      // The library would download an HTTP address.
      if (!uri.startsWith('file://')) throw new TypeError(`uri must be a file URI, received ${uri}`);
      const { blocks } = await library.recognize(uri);
      return {
        blocks: blocks.map((block) => ({
          text: block.text,
          frame: block.frame,
          lines: block.lines.map(({ text, frame, cornerPoints }) => ({
            text,
            frame,
            cornerPoints: cornerPoints?.slice(),
          })),
        })),
      };
    },
  };
}
