import type { TextBlock } from '../domain/source-document';

export interface TextRecognizer {
  /** `uri` comes from `ImageStore.resolveImageUri`. Rejects when recognition fails. */
  recognizeText: (uri: string) => Promise<{ blocks: TextBlock[] }>;
}
