import type { Scan } from '../../domain/scan';
import { listDocumentLines } from '../../domain/source-document';
import type { Adapters } from '../../ports/adapters';

export const RECOGNITION_TIMEOUT_MILLISECONDS = 60_000;

/** Returns `scan` with the text of its image, recognizing it unless an earlier run stored it. */
export async function recognizeScan({ imageStore, textRecognizer }: Adapters, scan: Scan): Promise<Scan> {
  if (scan.source !== 'photo' || scan.blocks.length > 0) return scan;
  if (scan.imagePath === null) throw new Error(`Scan ${scan.id} has no stored image`);
  const recognition = textRecognizer.recognizeText(imageStore.resolveImageUri(scan.imagePath));
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `Recognition of scan ${scan.id} exceeded ${RECOGNITION_TIMEOUT_MILLISECONDS} ms`;
    timer = setTimeout(() => reject(new Error(message)), RECOGNITION_TIMEOUT_MILLISECONDS);
  });
  const { blocks } = await Promise.race([recognition, timeout]).finally(() => clearTimeout(timer));
  const lines = listDocumentLines({ source: 'photo', blocks });
  return { ...scan, blocks, rawText: lines.map((line) => line.text).join('\n') };
}
