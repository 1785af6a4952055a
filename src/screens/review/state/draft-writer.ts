import { Mutex } from 'async-mutex';

import type { EventContent } from '../../../domain/event-draft';
import type { DraftService } from '../../../services/drafts/draft-service';

interface DraftWrite {
  draftIds: string[];
  changes: Partial<EventContent>;
}

interface DraftWriter {
  enqueueWrite: (write: DraftWrite) => void;
  /** Persists the queue in order. Resolves to `false` at a failure, which leaves that write and later ones queued. */
  flushWrites: () => Promise<boolean>;
}

export function createDraftWriter(draftService: DraftService): DraftWriter {
  const queue: DraftWrite[] = [];
  const mutex = new Mutex();

  async function drainQueue(): Promise<boolean> {
    for (let write = queue[0]; write !== undefined; write = queue[0]) {
      await draftService.updateDrafts(write.draftIds, write.changes);
      queue.shift();
    }
    return true;
  }

  return {
    enqueueWrite: (write) => void queue.push(write),
    flushWrites: () => mutex.runExclusive(drainQueue).catch(() => false),
  };
}
