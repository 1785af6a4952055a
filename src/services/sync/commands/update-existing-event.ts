import { findSaveBlocker, requestCalendarPermission } from '../calendar-access';
import { saveEvent, saveValues } from './save-event';
import type { EventDraft } from '../../../domain/event-draft';
import { getDraft } from '../../../storage/draft-repository';
import type { ServiceContext } from '../../service-context';
import { requireDraft } from '../entries/linked-event';
import { readEventBack } from '../entries/read-back';
import { completePendingOperation } from '../operations/operation-runner';
import type { SaveResult } from '../sync-service';

/** A notice of a new time seldom repeats the other details, so a blank field keeps the value of `existing`. */
function fillBlankFields(draft: EventDraft, existing: EventDraft): EventDraft {
  const { locationName, address } = draft.locationName || draft.address ? draft : existing;
  const calendarId = draft.calendarId ?? existing.calendarId;
  return { ...draft, locationName, address, calendarId, notes: draft.notes || existing.notes };
}

/** Transfers the entries of `existingDraftId` to `draftId`. Once the conflict is gone, this is an ordinary save. */
export async function updateExistingEvent(
  context: ServiceContext,
  draftId: string,
  existingDraftId: string,
): Promise<SaveResult> {
  if (!(await requestCalendarPermission(context))) return { status: 'permission-denied' };
  await completePendingOperation(context, draftId);
  await completePendingOperation(context, existingDraftId);
  const draft = await requireDraft(context.connection, draftId);
  const existing = await getDraft(context.connection, existingDraftId);
  if (draft.status !== 'draft' || existing?.status !== 'saved') return saveEvent(context, draftId);

  const event = await readEventBack(context, existingDraftId);
  const values = fillBlankFields(draft, event.draft);
  return (await findSaveBlocker(context, [values])) ?? saveValues(context, event, draft, values);
}
