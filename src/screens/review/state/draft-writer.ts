import { Mutex } from 'async-mutex';

import type { DraftFlags } from '../../../domain/draft-flags';
import { TEXT_PROPERTIES } from '../../../domain/edits/text-edits';
import type { EventContent } from '../../../domain/event-draft';
import type { DraftService } from '../../../services/drafts/draft-service';

interface DraftWrite {
  draftIds: string[];
  changes: Partial<EventContent>;
  restoredFlags?: DraftFlags;
}

interface DraftWriter {
  enqueueWrite: (write: DraftWrite) => void;
  /** Persists the queue in order. Resolves to `false` at a failure, which leaves that write and later ones queued. */
  flushWrites: () => Promise<boolean>;
  /** Discards the stored and the queued edits of a saved event. A rejection leaves both unchanged. */
  discardEdits: (draftId: string) => Promise<void>;
}

/** Only a text write can be superseded: a timing or a rule also changes the other, depending on the previous value. */
function isSuperseded(write: DraftWrite, laterWrite: DraftWrite): boolean {
  const replacedProperties: string[] = TEXT_PROPERTIES.filter((property) => property in laterWrite.changes);
  return (
    write.draftIds.join() === laterWrite.draftIds.join() &&
    Object.keys(write.changes).every((property) => replacedProperties.includes(property))
  );
}

/** Keystrokes replace each other in the queue, so slow storage builds no backlog. */
export function createDraftWriter(
  draftService: Pick<DraftService, 'discardUnsavedEdits' | 'updateDrafts'>,
): DraftWriter {
  // Iteration over a set includes later additions and skips deletions.
  const queue = new Set<DraftWrite>();
  const mutex = new Mutex();

  function enqueueWrite(write: DraftWrite): void {
    for (const queuedWrite of queue) if (isSuperseded(queuedWrite, write)) queue.delete(queuedWrite);
    queue.add(write);
  }

  async function drainQueue(): Promise<boolean> {
    for (const write of queue) {
      await draftService.updateDrafts(write.draftIds, write.changes, write.restoredFlags);
      queue.delete(write);
    }
    return true;
  }

  async function discardEdits(draftId: string): Promise<void> {
    await draftService.discardUnsavedEdits(draftId);
    for (const write of queue) if (write.draftIds.includes(draftId)) queue.delete(write);
  }

  return {
    enqueueWrite,
    flushWrites: () => mutex.runExclusive(drainQueue).catch(() => false),
    discardEdits: (draftId) => mutex.runExclusive(() => discardEdits(draftId)),
  };
}
