import { isDraftValid } from '../../../domain/draft-validation';
import { applyUnsavedEdits } from '../../../domain/event-draft';
import { findSaveBlocker } from '../calendar-access';
import { runCommand } from './run-command';
import { saveForm, saveValues } from './save-event';
import { getDrafts } from '../../../storage/draft-repository';
import { hasDuplicateEntry } from '../conflicts/find-conflicts';
import { requireDraft } from '../entries/linked-event';
import { completePendingOperation } from '../operations/operation-runner';
import type { SyncContext } from '../sync-context';
import type { SaveAllReport, SaveAllResult, SaveBlocker, SaveResult } from '../sync-service';

type DraftResult = SaveResult | { status: 'duplicate' };

async function findBatchBlocker(context: SyncContext, draftIds: string[]): Promise<SaveBlocker | null> {
  const drafts = await getDrafts(context.connection, draftIds);
  const validDrafts = drafts.filter((draft) => isDraftValid(applyUnsavedEdits(draft)));
  return validDrafts.length > 0 ? findSaveBlocker(context, validDrafts) : null;
}

async function saveUnlessDuplicate(context: SyncContext, draftId: string): Promise<DraftResult> {
  await completePendingOperation(context, draftId);
  const draft = await requireDraft(context.connection, draftId);
  if (!isDraftValid(applyUnsavedEdits(draft))) return { status: 'invalid' };
  if (draft.status === 'saved') return saveForm(context, draftId);
  if (await hasDuplicateEntry(context, draft)) return { status: 'duplicate' };
  return saveValues(context, { draft, entries: [] }, draft);
}

function createReport(results: DraftResult[]): SaveAllReport {
  const countStatus = (status: DraftResult['status']): number =>
    results.filter((result) => result.status === status).length;
  return {
    status: 'completed',
    savedCount: countStatus('saved'),
    failedCount: countStatus('failed') + countStatus('read-only'),
    deferredCount: countStatus('deferred'),
    invalidCount: countStatus('invalid'),
    duplicateCount: countStatus('duplicate'),
    pastReminderCount: results.filter((result) => result.status === 'saved' && result.isReminderPast).length,
  };
}

/** Queues each draft as a task of its own, so a failure affects no other draft. */
export async function saveAllEvents(
  context: SyncContext,
  draftIds: string[],
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<SaveAllResult> {
  // If the check fails, each draft reports its own result.
  const blocker = await context.queue.runExclusive(() => findBatchBlocker(context, draftIds)).catch(() => null);
  if (blocker !== null) return blocker;

  const results: DraftResult[] = [];
  for (const draftId of draftIds) {
    results.push(await runCommand(context, { kind: 'save', draftId }, () => saveUnlessDuplicate(context, draftId)));
    onProgress(results.length, draftIds.length);
  }
  return createReport(results);
}
