import { getEventContent, type EventContent, type EventDraft } from '../../../domain/event-draft';
import { alignStartToRecurrence } from '../../../domain/recurrence-alignment';
import { listOccurrences } from '../../../domain/recurrence-occurrences';
import { limitRecurrence, planEntrySchedules } from '../../../domain/recurrence-plan';
import type { ReminderChannel } from '../../../domain/reminder';
import type { LinkedEntry } from '../../../storage/sync/linked-entry-repository';
import type { SaveOperation } from '../../../storage/sync/pending-operation-repository';
import type { ServiceContext } from '../../service-context';
import { resolveDestinationId } from '../calendar-access';
import { isSameSchedule } from '../entries/entry-content';
import { planScheduleUpdate, planTextUpdate, replaceReminderAlarm } from '../entries/entry-plan';
import type { LinkedEvent } from '../entries/linked-event';
import { canNotifyOnTime, requestNotificationPermission, selectReminderChannel } from '../reminders/reminder-channel';

/** The values and the entries that a save ends with. */
interface SavePlan {
  content: EventContent;
  entries: LinkedEntry[];
}

function planSave(
  event: LinkedEvent,
  values: EventContent & { calendarId: string },
  supportsDayRules: boolean,
): SavePlan {
  const { draft } = event;
  const isInDestination = draft.calendarEventId !== null && draft.calendarId === values.calendarId;
  const limitedValues = { ...values, recurrence: limitRecurrence(values, supportsDayRules) };
  if (isInDestination && isSameSchedule(draft, limitedValues)) {
    return { content: limitedValues, entries: planTextUpdate(event, limitedValues) };
  }

  const content = alignStartToRecurrence(limitedValues);
  if (listOccurrences(content, 1).length === 0) throw new RangeError(`The rule of draft ${draft.id} has no occurrence`);
  return { content, entries: planScheduleUpdate(event, content, planEntrySchedules(content, supportsDayRules)) };
}

function createOperation(event: LinkedEvent, plan: SavePlan, reminderChannel: ReminderChannel): SaveOperation {
  const { draft } = event;
  const content = getEventContent(plan.content);
  return {
    kind: 'save',
    draftId: draft.id,
    nextDraftId: draft.id,
    previousEntries: event.entries,
    nextEntries: replaceReminderAlarm(plan.entries, draft, content, reminderChannel),
    deletedMarkers: [],
    content,
    submittedContent: content,
    reminderChannel,
    savedAt: draft.savedAt,
  };
}

/** Returns the operation that moves the reminder of `event` to `reminderChannel`, leaving unsaved edits unsaved. */
export function createChannelOperation(event: LinkedEvent, reminderChannel: ReminderChannel): SaveOperation {
  return createOperation(event, { content: event.draft, entries: event.entries }, reminderChannel);
}

/**
 * Returns the operation that writes `values` to the entries of `event` and links them to the draft of `form`.
 * May create a calendar and prompt for notification permission.
 */
export async function prepareSaveOperation(
  context: ServiceContext,
  event: LinkedEvent,
  form: EventDraft,
  values: EventContent,
): Promise<SaveOperation> {
  const { adapters } = context;
  const calendarId = await resolveDestinationId(context, values.calendarId);
  const plan = planSave(event, { ...values, calendarId }, adapters.calendar.supportsDayRules);
  await requestNotificationPermission(adapters, plan.content);
  const channel = await selectReminderChannel(context, event.draft.id, plan.content, await canNotifyOnTime(adapters));
  return {
    ...createOperation(event, plan, channel),
    nextDraftId: form.id,
    submittedContent: getEventContent(form),
    savedAt: adapters.clock.getCurrentTime(),
  };
}
