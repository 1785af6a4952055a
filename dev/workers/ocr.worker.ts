import { Mutex } from 'async-mutex';
import { expose } from 'comlink';

import { createOcrEngine } from './ocr-engine';
import type { TextRecognizer } from '../../src/ports/text-recognizer';
import { decodeImage, drawImage } from '../adapters/canvas';

const enginePromise = createOcrEngine();
/** An inference session rejects concurrent runs. */
const mutex = new Mutex();

const textRecognizer: TextRecognizer = {
  recognizeText: (uri) =>
    mutex.runExclusive(async () => {
      const [engine, bitmap] = await Promise.all([enginePromise, decodeImage(uri)]);
      const pixels = drawImage(bitmap, bitmap).getImageData(0, 0, bitmap.width, bitmap.height);
      return { blocks: await engine.recognizePixels(pixels) };
    }),
};

expose(textRecognizer);
