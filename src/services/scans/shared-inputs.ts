import { Mutex } from 'async-mutex';

import type { ScanInput } from './scan-service';
import { clearShareKey, listSharedScans } from '../../storage/share-key-repository';
import type { ServiceContext } from '../service-context';

/** Delivers each item of the share inbox once, also across launches, and keeps it there until an import consumes it. */
export interface SharedInputs {
  takeInputs: () => Promise<ScanInput[]>;
  /** Returns the key to store with the scan of `input`, or `null` when `input` is not in the inbox. */
  findShareKey: (input: ScanInput) => string | null;
  /** Clears the inbox once every item in it is consumed. `takeInputs` returns `failedInputs` again. Never rejects. */
  releaseInputs: (consumedInputs: ScanInput[], failedInputs: ScanInput[]) => Promise<void>;
}

function getShareKey(input: ScanInput): string {
  return `${input.source}:${input.source === 'photo' ? input.image.uri : input.text}`;
}

export function createSharedInputs({ adapters: { shareInbox }, connection }: ServiceContext): SharedInputs {
  const mutex = new Mutex();
  const inputStates = new Map<string, 'taken' | 'consumed'>();
  let inboxKeys = new Set<string>();

  /** Restores the state of each item that has a scan, and clears the stored key of an item that has left the inbox. */
  async function reconcileStoredKeys(): Promise<void> {
    for (const { shareKey, sourceImageUri } of await listSharedScans(connection)) {
      if (!inboxKeys.has(shareKey)) {
        await connection.runTransaction((transaction) => clearShareKey(transaction, shareKey));
      } else if (!inputStates.has(shareKey)) {
        // After an interrupted image write, reconciliation needs the shared file and then releases it.
        inputStates.set(shareKey, sourceImageUri === null ? 'consumed' : 'taken');
      }
    }
  }

  /** Also deletes the state of the items that have left the inbox, so the same content can be shared again. */
  async function readInbox(): Promise<ScanInput[]> {
    const { images, texts } = await shareInbox.getSharedContent();
    const inputs = [
      ...images.map((image): ScanInput => ({ source: 'photo', image })),
      ...texts.map((text): ScanInput => ({ source: 'text', text })),
    ];
    inboxKeys = new Set(inputs.map(getShareKey));
    for (const key of inputStates.keys()) if (!inboxKeys.has(key)) inputStates.delete(key);
    return inputs;
  }

  /** Reads the inbox again, because a new share may have replaced the consumed items. */
  async function clearConsumedInbox(): Promise<void> {
    const inputs = await readInbox();
    if (inputs.length === 0 || inputs.some((input) => inputStates.get(getShareKey(input)) !== 'consumed')) return;
    await shareInbox.clearSharedContent();
    inputStates.clear();
    inboxKeys.clear();
    await reconcileStoredKeys();
  }

  async function takeInputs(): Promise<ScanInput[]> {
    const inputs = await readInbox();
    await reconcileStoredKeys();
    const newInputs = inputs.filter((input) => !inputStates.has(getShareKey(input)));
    for (const input of newInputs) inputStates.set(getShareKey(input), 'taken');
    // An earlier launch may have ended before it cleared the inbox. After a failure, the next call repeats this.
    if (inputs.length > 0 && newInputs.length === 0) await clearConsumedInbox().catch(() => undefined);
    return newInputs;
  }

  function releaseInputs(consumedInputs: ScanInput[], failedInputs: ScanInput[]): Promise<void> {
    for (const input of consumedInputs) inputStates.set(getShareKey(input), 'consumed');
    for (const input of failedInputs) inputStates.delete(getShareKey(input));
    return clearConsumedInbox();
  }

  return {
    takeInputs: () => mutex.runExclusive(takeInputs),
    findShareKey: (input) => (inboxKeys.has(getShareKey(input)) ? getShareKey(input) : null),
    releaseInputs: (consumedInputs, failedInputs) =>
      mutex.runExclusive(() => releaseInputs(consumedInputs, failedInputs)).catch(() => undefined),
  };
}
