import type { SqlReader } from '../../../storage/sql';
import { findPendingOperation } from '../../../storage/sync/pending-operation-repository';
import { listScanIdsPendingDeletion } from '../../../storage/sync/scan-deletion-repository';
import type { SyncContext } from '../sync-context';
import type { CommandFailure } from '../sync-service';

/** The change that the user requested. */
type Intent = { kind: 'save' | 'delete'; draftId: string } | { kind: 'delete-scan'; scanId: string };

async function isIntentPending(reader: SqlReader, intent: Intent): Promise<boolean> {
  if (intent.kind === 'delete-scan') return (await listScanIdsPendingDeletion(reader)).includes(intent.scanId);
  return (await findPendingOperation(reader, intent.draftId))?.kind === intent.kind;
}

/** Queues `command`. After a rejection, the status follows the stored state, so no `failed` command is replayed. */
export function runCommand<Result>(
  { connection, queue }: SyncContext,
  intent: Intent,
  command: () => Promise<Result>,
): Promise<Result | CommandFailure> {
  return queue.runExclusive(async (): Promise<Result | CommandFailure> => {
    try {
      return await command();
    } catch {
      const isPending = await isIntentPending(connection, intent).catch(() => false);
      return { status: isPending ? 'deferred' : 'failed' };
    }
  });
}
