import { isDraftValid } from '../../../domain/draft-validation';
import { applyUnsavedEdits, type EventContent, type EventDraft } from '../../../domain/event-draft';
import type { ServiceContext } from '../../service-context';
import { findSaveBlocker, hasReadOnlyEntry } from '../calendar-access';
import { requireDraft, type LinkedEvent } from '../entries/linked-event';
import { readEventBack } from '../entries/read-back';
import { completePendingOperation, performOperation } from '../operations/operation-runner';
import { prepareSaveOperation } from '../operations/save-operation';
import { isReminderPast } from '../reminders/reminder-channel';
import type { SaveResult } from '../sync-service';

/** Writes `values`, which derive from `form`, to the entries of `event`. The draft of `form` then owns the entries. */
export async function saveValues(
  context: ServiceContext,
  event: LinkedEvent,
  form: EventDraft,
  values: EventContent = form,
): Promise<SaveResult> {
  if (!isDraftValid(values)) return { status: 'invalid' };
  // An entry in a read-only calendar can be neither updated nor deleted, so a replacement would duplicate it.
  if (await hasReadOnlyEntry(context, event.entries)) return { status: 'read-only' };
  const operation = await prepareSaveOperation(context, event, form, values);
  await performOperation(context, operation);
  return { status: 'saved', isReminderPast: isReminderPast(context.adapters, operation.content) };
}

/** Saves the form of `draftId`, which must have no blocker and no pending operation. */
export async function saveForm(context: ServiceContext, draftId: string): Promise<SaveResult> {
  const event = await readEventBack(context, draftId);
  return saveValues(context, event, applyUnsavedEdits(event.draft));
}

/** Validates `draftId`, resolves its permission and destination, then writes its calendar entries and reminder. */
export async function saveEvent(context: ServiceContext, draftId: string): Promise<SaveResult> {
  const draft = await requireDraft(context.connection, draftId);
  // An invalid draft must not cause a permission prompt.
  if (!isDraftValid(applyUnsavedEdits(draft))) return { status: 'invalid' };
  const blocker = await findSaveBlocker(context, [draft]);
  if (blocker !== null) return blocker;
  await completePendingOperation(context, draftId);
  return saveForm(context, draftId);
}
