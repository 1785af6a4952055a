import { createUniqueTiming, createUniqueTitle, selectItem, type Action, type ActionContext } from './action-context';
import { USER_ALARM_MINUTES } from './invariants';
import { applyUnsavedEdits, type EventDraft } from '../../src/domain/event-draft';
import { addDays, addMilliseconds } from '../../src/domain/event-timing';
import { MILLISECONDS_PER_MINUTE } from '../../src/domain/time';
import type { CalendarEntry } from '../../src/ports/calendar';
import { queryDrafts } from '../../src/storage/draft-repository';
import { listLinkedEntries } from '../../src/storage/sync/linked-entry-repository';
import { findPendingOperation } from '../../src/storage/sync/pending-operation-repository';

interface EntryOwner {
  draft: EventDraft;
  markers: (string | null)[];
  hasPendingOperation: boolean;
}

const FOREIGN_ALARM_MINUTES = 10;
const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London', 'America/New_York'];
const PERMISSIONS = ['denied', 'granted', 'granted', 'undetermined'] as const;

/** During a pending "Update existing", an entry has two owners. */
async function listOwners({ phone: { device } }: ActionContext, entry: CalendarEntry): Promise<EntryOwner[]> {
  const owners: EntryOwner[] = [];
  for (const draft of await queryDrafts(device.database, '')) {
    const operation = await findPendingOperation(device.database, draft.id);
    const links = operation
      ? [...operation.previousEntries, ...operation.nextEntries]
      : await listLinkedEntries(device.database, draft.id);
    owners.push({ draft, markers: links.map(({ marker }) => marker), hasPendingOperation: operation !== null });
  }
  return owners.filter(({ markers }) => markers.includes(entry.marker));
}

/** Returns an action that applies `action` to one of this app's entries, and does nothing when there is none. */
function createEntryAction(
  action: (context: ActionContext, entry: CalendarEntry, owners: EntryOwner[]) => unknown,
): Action {
  return async (context) => {
    const entries = context.phone.device.calendar.state.entries.filter(({ marker }) => marker !== null);
    const entry = selectItem(entries, context.targetSelector);
    if (entry) action(context, entry, await listOwners(context, entry));
  };
}

/** Accepts the values of both `entry` and its draft, because the app may or may not have read `entry`. */
function allowException({ model }: ActionContext, entry: CalendarEntry, { draft }: EntryOwner): void {
  model.exceptionDraftIds.add(draft.id);
  for (const { title, notes, start } of [entry, draft]) model.allowValues(draft.id, { title, notes, start });
}

/** Applies the edit to every entry of the owner. The draft must follow, except in fields that the user is editing. */
function editEvent(context: ActionContext, owner: EntryOwner, changes: Partial<CalendarEntry & EventDraft>): void {
  const { draft, markers } = owner;
  const { calendar } = context.phone.device;
  for (const { id } of calendar.state.entries.filter(({ marker }) => markers.includes(marker))) {
    calendar.editEntry(id, changes);
  }
  for (const field of ['title', 'notes', 'start'] as const) {
    if (field in changes && draft.unsavedEdits?.[field] === undefined) {
      context.model.requireValues(draft.id, { [field]: changes[field] });
    }
  }
  if (applyUnsavedEdits(draft).recurrence !== null) context.model.allowAnyValue(draft.id, 'start');
}

function removeEntry(context: ActionContext, entry: CalendarEntry, owners: EntryOwner[]): void {
  context.phone.device.calendar.removeEntry(entry.id);
  context.model.removedEntries.push(entry);
  for (const owner of owners) allowException(context, entry, owner);
}

/** Copies all but one value of `original`. Under its id, a copy with only other notes is `original` after an edit. */
function addForeignEntry(context: ActionContext, original: CalendarEntry): void {
  const { calendar } = context.phone.device;
  const end = original.allDay ? addDays(original.end, 5) : addMilliseconds(original.end, MILLISECONDS_PER_MINUTE);
  const alarmMinutes = [FOREIGN_ALARM_MINUTES];
  const differences = [
    { title: 'Lunch' },
    createUniqueTiming(context),
    { end },
    { location: 'Room 4' },
    { alarmMinutes },
  ];
  const difference = selectItem(differences, context.variantSelector);
  calendar.addExternalEntry({ ...original, ...difference, marker: null });
  context.model.foreignEntries.push(JSON.parse(JSON.stringify(calendar.state.entries.at(-1))));
}

/** What the user, other apps and the system do outside this app. */
export const EXTERNAL_ACTIONS: Record<string, Action> = {
  editEntry: createEntryAction((context, entry, owners) => {
    const variants = [
      { title: createUniqueTitle(context) },
      createUniqueTiming(context),
      { notes: `External ${context.stepIndex}` },
    ];
    const changes = selectItem(variants, context.variantSelector);
    Object.assign(entry, changes);
    for (const owner of owners) {
      const isSeriesMove = 'start' in changes && owner.draft.recurrence !== null;
      if (owner.hasPendingOperation || isSeriesMove) allowException(context, entry, owner);
      else editEvent(context, owner, changes);
    }
  }),
  addAlarm: createEntryAction((_context, entry) => {
    entry.alarmMinutes = [...new Set([...entry.alarmMinutes, USER_ALARM_MINUTES])];
  }),
  removeEntry: createEntryAction(removeEntry),
  async restoreEntry(context) {
    const { calendar } = context.phone.device;
    const entry = context.model.removedEntries.pop();
    if (entry === undefined || calendar.state.entries.some(({ marker }) => marker === entry.marker)) return;
    // An entry that is restored after its event was deleted or saved again is the user's own duplicate.
    const [owner] = await listOwners(context, entry);
    if (owner === undefined || owner.hasPendingOperation) return;
    calendar.addExternalEntry(entry);
    allowException(context, entry, owner);
  },
  addForeignEntry: createEntryAction(addForeignEntry),
  /** On Android, a new entry takes the id of the newest entry once that is removed. */
  replaceWithForeignEntry: createEntryAction((context, entry, owners) => {
    removeEntry(context, entry, owners);
    addForeignEntry(context, entry);
  }),
  reassignEntryIds: ({ phone }) => phone.device.calendar.reassignEntryIds(),
  changeCalendarPermission({ phone, variantSelector }) {
    phone.device.calendar.state.permission = selectItem(PERMISSIONS, variantSelector);
  },
  changeNotificationPermission({ phone, variantSelector }) {
    phone.device.notificationScheduler.state.permission = selectItem(PERMISSIONS, variantSelector);
  },
  changeTimeZone({ phone, variantSelector }) {
    phone.device.clock.state.timeZone = selectItem(TIME_ZONES, variantSelector);
  },
  advanceTime({ phone }) {
    phone.device.clock.advanceTime(3_600_000);
    phone.device.notificationScheduler.deliverDueNotifications();
  },
};
