import type { TextBlock } from '../../src/domain/source-document';
import type { TextRecognizer } from '../../src/ports/text-recognizer';

/** `failure` rejects. `pending` stays unsettled until `resolvePending` is called. */
export type RecognitionResult = TextBlock[] | 'failure' | 'pending';

interface TextRecognizerState {
  /** Queue with one result for each call. When it is empty, `defaultResult` applies. */
  results: RecognitionResult[];
  defaultResult: RecognitionResult;
  requestedUris: string[];
}

export interface FakeTextRecognizer extends TextRecognizer {
  state: TextRecognizerState;
  resolvePending: (blocks: TextBlock[]) => void;
}

const PAGE_MARGIN = 60;
const HEADING_HEIGHT = 80;
const BODY_HEIGHT = 36;

/** Returns one block for each line, stacked from the top. The first line is a heading unless `height` overrides it. */
export function createTextBlocks(lines: (string | { text: string; height: number })[]): TextBlock[] {
  let top = PAGE_MARGIN;
  return lines.map((line, lineIndex) => {
    const defaultHeight = lineIndex === 0 ? HEADING_HEIGHT : BODY_HEIGHT;
    const { text, height } = typeof line === 'string' ? { text: line, height: defaultHeight } : line;
    const frame = { left: PAGE_MARGIN, top, width: (text.length * height) / 2, height };
    top += height + BODY_HEIGHT;
    return { text, frame, lines: [{ text, frame }] };
  });
}

/** Returns one block for each cell of a table. */
export function createGridBlocks(rows: string[][]): TextBlock[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => {
      const frame = { left: columnIndex * 250, top: rowIndex * 50, width: text.length * 12, height: 24 };
      return { text, frame, lines: [{ text, frame }] };
    }),
  );
}

export function createTextRecognizerState(overrides: Partial<TextRecognizerState> = {}): TextRecognizerState {
  return { results: [], defaultResult: [], requestedUris: [], ...overrides };
}

export function createFakeTextRecognizer(state = createTextRecognizerState()): FakeTextRecognizer {
  const pendingResolvers: ((result: { blocks: TextBlock[] }) => void)[] = [];
  return {
    state,
    async recognizeText(uri) {
      state.requestedUris.push(uri);
      const result = state.results.shift() ?? state.defaultResult;
      if (result === 'failure') throw new Error(`Text recognition failed for ${uri}`);
      if (result === 'pending') return new Promise((resolve) => pendingResolvers.push(resolve));
      return { blocks: result };
    },
    resolvePending: (blocks) => pendingResolvers.splice(0).forEach((resolve) => resolve({ blocks })),
  };
}
