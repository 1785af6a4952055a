import * as onnxRuntime from 'onnxruntime-web/wasm';
import {
  DetectionService,
  normalizeInputToRgb,
  RecognitionService,
  type OrtInferenceSession,
  type OrtModule,
  type RecognitionResult,
} from 'paddleocr';

import type { TextBlock, TextLine } from '../../src/domain/source-document';

const DETECTION_OPTIONS = {
  limitType: 'resize_long',
  textPixelThreshold: 0.1,
  boxScoreThreshold: 0.5,
  unclipRatio: 1.7,
  paddingBoxHorizontal: 0,
  paddingBoxVertical: 0,
} as const;
const DETECTION_LONG_SIDE = 1280;
/** A tall screenshot exceeds `DETECTION_LONG_SIDE` rather than become narrower than this. */
const DETECTION_MIN_SHORT_SIDE = 560;
const MIN_LINE_CONFIDENCE = 0.5;
const MIN_BLANK_PROBABILITY = 0.5;
const MIN_SPACE_PROBABILITY = 0.015;

interface OcrEngine {
  recognizePixels: (pixels: ImageData) => Promise<TextBlock[]>;
}

const runtime = onnxRuntime as unknown as OrtModule;

function fetchAsset(fileName: string): Promise<Response> {
  return fetch(`/vendor/${fileName}`);
}

async function createSession(fileName: string): Promise<OrtInferenceSession> {
  return runtime.InferenceSession.create(await (await fetchAsset(fileName)).arrayBuffer());
}

/** The model underrates spaces in Latin text. Blank is its first class and space its last. */
function restoreSpaces(probabilities: Float32Array, classCount: number): void {
  for (let blankIndex = 0; blankIndex < probabilities.length; blankIndex += classCount) {
    const spaceIndex = blankIndex + classCount - 1;
    const isBlank = (probabilities[blankIndex] ?? 0) > MIN_BLANK_PROBABILITY;
    if (isBlank && (probabilities[spaceIndex] ?? 0) > MIN_SPACE_PROBABILITY) probabilities[spaceIndex] = 1;
  }
}

function addSpaceCorrection(session: OrtInferenceSession, classCount: number): OrtInferenceSession {
  return {
    inputNames: session.inputNames,
    outputNames: session.outputNames,
    run: async (feeds) => {
      const outputs = await session.run(feeds);
      for (const { data } of Object.values(outputs)) restoreSpaces(data as Float32Array, classCount);
      return outputs;
    },
  };
}

function convertToBlock({ text, box }: RecognitionResult): TextBlock {
  const line: TextLine = {
    text: text.replace(/ +/g, ' ').trim(),
    frame: { left: box.x, top: box.y, width: box.width, height: box.height },
    cornerPoints: box.points?.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })),
  };
  return { text: line.text, frame: line.frame, lines: [line] };
}

function getDetectionLongSide({ width, height }: ImageData): number {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.round(Math.max(DETECTION_LONG_SIDE, DETECTION_MIN_SHORT_SIDE * aspectRatio));
}

/** Loads the PP-OCRv4 models. */
export async function createOcrEngine(): Promise<OcrEngine> {
  const charactersDictionary = [...(await (await fetchAsset('dictionary.txt')).text()).trimEnd().split(/\r?\n/), ' '];
  const detector = new DetectionService(runtime, await createSession('detection.onnx'), DETECTION_OPTIONS);
  const session = addSpaceCorrection(await createSession('recognition.onnx'), charactersDictionary.length + 1);
  const recognizer = new RecognitionService(runtime, session, { charactersDictionary });

  return {
    recognizePixels: async (pixels) => {
      const { width, height, data } = pixels;
      const image = normalizeInputToRgb({ width, height, data: new Uint8Array(data.buffer) });
      const results: RecognitionResult[] = [];
      // One call per box, because a batch pads each box to the width of the widest.
      for (const box of await detector.run(image, { maxSideLength: getDetectionLongSide(pixels) })) {
        results.push(...(await recognizer.run(image, [box])));
      }
      return results
        .filter(({ text, confidence }) => text.trim() && confidence >= MIN_LINE_CONFIDENCE)
        .map(convertToBlock);
    },
  };
}
