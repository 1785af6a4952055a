import { Mutex } from 'async-mutex';

import type { ScanInput } from './scan-service';
import type { ShareInbox } from '../../ports/sharing';

/** Delivers each item of the share inbox once, and keeps it there until an import has consumed it. */
export interface SharedInputs {
  takeInputs: () => Promise<ScanInput[]>;
  /** Clears the inbox once every item in it is consumed. `takeInputs` returns `failedInputs` again. Never rejects. */
  releaseInputs: (consumedInputs: ScanInput[], failedInputs: ScanInput[]) => Promise<void>;
}

function getInputKey(input: ScanInput): string {
  return `${input.source}:${input.source === 'photo' ? input.image.uri : input.text}`;
}

export function createSharedInputs(shareInbox: ShareInbox): SharedInputs {
  const mutex = new Mutex();
  const inputStates = new Map<string, 'taken' | 'consumed'>();

  /** Also forgets the items that have left the inbox, so the same content can be shared again. */
  async function readInbox(): Promise<ScanInput[]> {
    const { images, texts } = await shareInbox.getSharedContent();
    const inputs = [
      ...images.map((image): ScanInput => ({ source: 'photo', image })),
      ...texts.map((text): ScanInput => ({ source: 'text', text })),
    ];
    const currentKeys = new Set(inputs.map(getInputKey));
    for (const key of inputStates.keys()) if (!currentKeys.has(key)) inputStates.delete(key);
    return inputs;
  }

  async function takeInputs(): Promise<ScanInput[]> {
    const newInputs = (await readInbox()).filter((input) => !inputStates.has(getInputKey(input)));
    for (const input of newInputs) inputStates.set(getInputKey(input), 'taken');
    return newInputs;
  }

  async function releaseInputs(consumedInputs: ScanInput[], failedInputs: ScanInput[]): Promise<void> {
    for (const input of consumedInputs) inputStates.set(getInputKey(input), 'consumed');
    for (const input of failedInputs) inputStates.delete(getInputKey(input));
    const inputs = await readInbox();
    if (inputs.length === 0 || inputs.some((input) => inputStates.get(getInputKey(input)) !== 'consumed')) return;
    await shareInbox.clearSharedContent();
    inputStates.clear();
  }

  return {
    takeInputs: () => mutex.runExclusive(takeInputs),
    releaseInputs: (consumedInputs, failedInputs) =>
      mutex.runExclusive(() => releaseInputs(consumedInputs, failedInputs)).catch(() => undefined),
  };
}
