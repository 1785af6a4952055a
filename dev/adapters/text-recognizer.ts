import { wrap, type Remote } from 'comlink';

import type { TextRecognizer } from '../../src/ports/text-recognizer';

/** Runs PP-OCR in a worker, which starts on the first call. */
export function createBrowserTextRecognizer(): TextRecognizer {
  let worker: Remote<TextRecognizer> | undefined;
  return {
    recognizeText: (uri) => {
      worker ??= wrap<TextRecognizer>(new Worker('/vendor/ocr.worker.js', { type: 'module' }));
      return worker.recognizeText(uri);
    },
  };
}
