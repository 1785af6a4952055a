import { findSaveBlocker } from './calendar-access';
import { requireDraft, type LinkedEvent } from './linked-event';
import type { SyncContext } from './operation-queue';
import { performOperation, replayOperation } from './operation-runner';
import { readEventBack } from './read-back';
import { isReminderPast } from './reminder-channel';
import { prepareSaveOperation } from './save-operation';
import type { SaveResult } from './sync-service';
import { isDraftValid } from '../../domain/draft-validation';
import { applyUnsavedEdits, type EventDraft } from '../../domain/event-draft';
import { getDraft } from '../../storage/draft-repository';
import { findPendingOperation } from '../../storage/sync/pending-operation-repository';

/** An entry in a read-only calendar can be neither updated nor deleted, so a replacement would duplicate it. */
async function assertEntriesWritable({ adapters }: SyncContext, { entries }: LinkedEvent): Promise<void> {
  const calendarIds = entries.filter(({ isRemoved }) => !isRemoved).map(({ calendarId }) => calendarId);
  const calendars = calendarIds.length > 0 ? await adapters.calendar.listCalendars() : [];
  const readOnlyCalendar = calendars.find(({ id, isWritable }) => !isWritable && calendarIds.includes(id));
  if (readOnlyCalendar) throw new Error(`Calendar ${readOnlyCalendar.id} is read-only`);
}

async function writeEvent(
  context: SyncContext,
  event: LinkedEvent,
  form: EventDraft,
  values = form,
): Promise<SaveResult> {
  // The values were read after the permission prompt and the read-back, either of which can follow an edit.
  if (!isDraftValid(values)) return { status: 'invalid' };
  await assertEntriesWritable(context, event);
  const operation = await prepareSaveOperation(context, event, form, values);
  await performOperation(context, operation);
  return { status: 'saved', isReminderPast: isReminderPast(context.adapters, operation.content) };
}

/** A notice of a new time seldom repeats the other details, so a blank field keeps the value of `existing`. */
function fillBlankFields(draft: EventDraft, existing: EventDraft): EventDraft {
  const { locationName, address } = draft.locationName || draft.address ? draft : existing;
  const calendarId = draft.calendarId ?? existing.calendarId;
  return { ...draft, locationName, address, calendarId, notes: draft.notes || existing.notes };
}

export async function completePendingOperation(context: SyncContext, draftId: string): Promise<void> {
  const operation = await findPendingOperation(context.connection, draftId);
  if (operation !== null) await replayOperation(context, operation);
}

/** Saves the form of `draftId`, which must have no blocker and no pending operation. */
export async function saveForm(context: SyncContext, draftId: string): Promise<SaveResult> {
  const event = await readEventBack(context, draftId);
  return writeEvent(context, event, applyUnsavedEdits(event.draft));
}

export async function saveEvent(context: SyncContext, draftId: string): Promise<SaveResult> {
  const draft = await requireDraft(context.connection, draftId);
  if (!isDraftValid(applyUnsavedEdits(draft))) return { status: 'invalid' };
  const blocker = await findSaveBlocker(context, [draft]);
  if (blocker !== null) return blocker;
  await completePendingOperation(context, draftId);
  return saveForm(context, draftId);
}

/** Transfers the entries of `existingDraftId` to `draftId`. Once the conflict is gone, this is an ordinary save. */
export async function updateExistingEvent(
  context: SyncContext,
  draftId: string,
  existingDraftId: string,
): Promise<SaveResult> {
  const { connection } = context;
  const draft = await requireDraft(connection, draftId);
  const existing = await getDraft(connection, existingDraftId);
  if (draft.status !== 'draft' || existing?.status !== 'saved') return saveEvent(context, draftId);
  const blocker = await findSaveBlocker(context, [fillBlankFields(draft, existing)]);
  if (blocker !== null) return blocker;

  const pendingOperation =
    (await findPendingOperation(connection, draftId)) ?? (await findPendingOperation(connection, existingDraftId));
  if (pendingOperation !== null) {
    await replayOperation(context, pendingOperation);
    return updateExistingEvent(context, draftId, existingDraftId);
  }
  const event = await readEventBack(context, existingDraftId);
  return writeEvent(context, event, draft, fillBlankFields(draft, event.draft));
}
