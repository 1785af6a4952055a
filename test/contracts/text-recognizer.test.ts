import { createMlKitAdapter } from '../../src/adapters/text-recognition/ml-kit-adapter';
import { createVisionAdapter } from '../../src/adapters/text-recognition/vision-adapter';
import { createFakeTextRecognizer, createTextRecognizerState } from '../fakes/fake-text-recognizer';
import { createMlKitModel, createVisionModel, type PrintedLine } from '../library-models/text-recognition-models';

const IMAGE_URI = 'file:///documents/images/scan-1.jpg';
const SKEWED_LINE: PrintedLine = {
  text: 'Spring Fair',
  frame: { left: 100, top: 40, width: 610, height: 140 },
  cornerPoints: [
    { x: 110, y: 40 },
    { x: 710, y: 100 },
    { x: 700, y: 180 },
    { x: 100, y: 120 },
  ],
};

function createFakeSubject(lines: PrintedLine[] | null) {
  const blocks = lines?.map((line) => ({ text: line.text, frame: line.frame, lines: [line] }));
  return createFakeTextRecognizer(createTextRecognizerState({ defaultResult: blocks ?? 'failure' }));
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  {
    name: 'Vision adapter',
    createSubject: (lines: PrintedLine[] | null) => createVisionAdapter(createVisionModel(lines)),
  },
  {
    name: 'ML Kit adapter',
    createSubject: (lines: PrintedLine[] | null) => createMlKitAdapter(createMlKitModel(lines)),
  },
])('TextRecognizer contract: $name', ({ createSubject }) => {
  test('frames and corner points are in pixels with a top-left origin', async () => {
    expect(await createSubject([SKEWED_LINE]).recognizeText(IMAGE_URI)).toEqual({
      blocks: [{ text: 'Spring Fair', frame: SKEWED_LINE.frame, lines: [SKEWED_LINE] }],
    });
  });

  test('an image without text has no blocks', async () => {
    expect(await createSubject([]).recognizeText(IMAGE_URI)).toEqual({ blocks: [] });
  });

  test('a recognition failure rejects', async () => {
    await expect(createSubject(null).recognizeText(IMAGE_URI)).rejects.toThrow();
  });
});

describe('ML Kit adapter', () => {
  test('a line without geometry keeps its text', async () => {
    const recognizer = createMlKitAdapter(createMlKitModel([{ text: 'Noon' }]));
    expect(await recognizer.recognizeText(IMAGE_URI)).toEqual({
      blocks: [{ text: 'Noon', lines: [{ text: 'Noon' }] }],
    });
  });

  test('an HTTP URI is rejected before it reaches the library', async () => {
    const recognize = jest.fn();
    await expect(createMlKitAdapter({ recognize }).recognizeText('https://example.com/a.jpg')).rejects.toThrow(
      'file URI',
    );
    expect(recognize).not.toHaveBeenCalled();
  });
});
