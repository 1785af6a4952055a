import { createUniqueTiming, createUniqueTitle, selectItem, type Action, type ActionContext } from './action-context';
import { captureFlyer } from './simulated-phone';
import { applyUnsavedEdits, type EventContent, type EventDraft } from '../../src/domain/event-draft';
import { addDays } from '../../src/domain/event-timing';
import { createRecurrence } from '../../src/domain/recurrence';
import type { SyncService } from '../../src/services/sync/sync-service';
import { listDrafts, queryDrafts } from '../../src/storage/draft-repository';

/** `unknown`: the command may have taken effect, or may take effect at a later replay. */
type Outcome = 'succeeded' | 'rejected' | 'unknown';

const RECURRENCES = [
  null,
  createRecurrence('monthly'),
  createRecurrence('weekly', { weekdays: [1, 4], count: 4 }),
  createRecurrence('weekly', { weekdays: [2, 7], interval: 2, until: '2027-05-31' }),
  createRecurrence('monthly', { weekdays: [2], weekOrdinals: [2], count: 3 }),
];

function createChanges(context: ActionContext): Partial<EventContent> {
  const { stepIndex, targetSelector, variantSelector } = context;
  const date = addDays('2027-03-03', stepIndex);
  const variants = [
    { title: createUniqueTitle(context) },
    { recurrence: selectItem(RECURRENCES, targetSelector) },
    createUniqueTiming(context),
    { notes: `Notes ${stepIndex}` },
    { allDay: true, start: date, end: addDays(date, 1) },
    { reminderMinutes: selectItem([null, 0, 60, 1440] as const, targetSelector) },
    { calendarId: selectItem(['work', 'personal'], targetSelector) },
  ];
  return selectItem(variants, variantSelector);
}

/** Runs `command` with the fault and concurrency of the step. */
async function runCommand(
  { phone, fault, concurrency }: ActionContext,
  command: (sync: SyncService) => Promise<{ status: string }>,
): Promise<Outcome> {
  const statuses: string[] = [];
  const callCommand = async () => statuses.push((await command(phone.services.sync)).status);
  const faultPoint = await phone.runWithFault(fault, () =>
    Promise.all([
      concurrency === 'reconciliation' && phone.services.lifecycle.reconcileState(),
      concurrency === 'double-tap' && callCommand(),
      callCommand(),
    ]),
  );
  if (statuses.includes('saved') || statuses.includes('deleted')) return 'succeeded';
  const hasCrashed = faultPoint !== null && fault?.kind === 'crash';
  return hasCrashed || statuses.includes('deferred') ? 'unknown' : 'rejected';
}

function expectStatus({ model }: ActionContext, draftId: string, status: 'saved' | 'deleted', outcome: Outcome): void {
  if (outcome === 'succeeded') model.requireValues(draftId, { status });
  if (outcome === 'unknown' && status === 'saved') model.allowValues(draftId, { status });
  if (outcome === 'unknown' && status === 'deleted') model.deletableDraftIds.add(draftId);
}

/** Returns an action that applies `action` to one draft, and does nothing when there is none. */
function createDraftAction(
  action: (context: ActionContext, draft: EventDraft, drafts: EventDraft[]) => unknown,
): Action {
  return async (context) => {
    const drafts = await queryDrafts(context.phone.device.database, "WHERE status != 'deleted' ORDER BY sequence");
    if (drafts.length > 0) await action(context, selectItem(drafts, context.targetSelector), drafts);
  };
}

async function editDraft(context: ActionContext, draft: EventDraft, changes = createChanges(context)): Promise<void> {
  const { phone, model, fault } = context;
  const faultPoint = await phone.runWithFault(fault, () => phone.services.drafts.updateDrafts([draft.id], changes));
  const { recurrence = applyUnsavedEdits(draft).recurrence, title, notes, start, reminderMinutes } = changes;
  const entries = Object.entries({ title, notes, start, reminderMinutes }).filter(([, value]) => value !== undefined);
  (faultPoint === null ? model.requireValues : model.allowValues)(draft.id, Object.fromEntries(entries));
  // A rule moves the start to its first occurrence.
  if (recurrence !== null) model.allowAnyValue(draft.id, 'start');
}

async function saveEvent(context: ActionContext, { id }: EventDraft): Promise<void> {
  expectStatus(context, id, 'saved', await runCommand(context, (sync) => sync.saveEvent(id)));
}

/** What the user does in this app. */
export const APP_ACTIONS: Record<string, Action> = {
  async captureFlyer(context) {
    const { phone, model, fault } = context;
    const title = createUniqueTitle(context);
    await phone.runWithFault(fault, () => captureFlyer(phone, title));
    const [draft] = await queryDrafts(phone.device.database, 'WHERE title = ?', [title]);
    if (draft) model.requireValues(draft.id, { title, status: 'draft' });
  },
  async addDraft(context) {
    const { phone, model, targetSelector, variantSelector } = context;
    const scans = await phone.device.database.queryRows<{ id: string }>(
      "SELECT id FROM scans WHERE status != 'processing' ORDER BY sequence",
    );
    if (scans.length === 0) return;
    const draft = await phone.services.drafts.createBlankDraft(selectItem(scans, targetSelector).id);
    // The scan's deletion may be pending.
    model.deletableDraftIds.add(draft.id);
    model.requireValues(draft.id, { status: 'draft' });
    const recurrence = selectItem(RECURRENCES, variantSelector);
    await editDraft(context, draft, { title: createUniqueTitle(context), ...createUniqueTiming(context), recurrence });
  },
  editDraft: createDraftAction((context, draft) => editDraft(context, draft)),
  saveEvent: createDraftAction(saveEvent),
  editAndSaveEvent: createDraftAction(async (context, draft) => {
    await editDraft({ ...context, fault: null }, draft);
    await saveEvent(context, draft);
  }),
  saveAllEvents: createDraftAction(async (context, { scanId }) => {
    const draftIds = (await listDrafts(context.phone.device.database, scanId)).map(({ id }) => id);
    const outcome = await runCommand(context, async (sync) => {
      const result = await sync.saveAllEvents(draftIds, () => undefined);
      return result.status === 'completed' && result.savedCount === draftIds.length ? { status: 'saved' } : result;
    });
    for (const id of draftIds) expectStatus(context, id, 'saved', outcome === 'succeeded' ? outcome : 'unknown');
  }),
  updateExistingEvent: createDraftAction(async (context, draft, drafts) => {
    const existing = drafts.find(({ status }) => status === 'saved');
    if (draft.status !== 'draft' || existing === undefined) return;
    const { model } = context;
    if (model.exceptionDraftIds.has(existing.id)) model.exceptionDraftIds.add(draft.id);
    const outcome = await runCommand(context, (sync) => sync.updateExistingEvent(draft.id, existing.id));
    expectStatus(context, draft.id, 'saved', outcome);
    // The existing event remains when an interrupted save of the draft completes first.
    if (outcome !== 'rejected') model.deletableDraftIds.add(existing.id);
  }),
  removeDraft: createDraftAction(async ({ phone, model }, { id, status }) => {
    await phone.services.drafts.removeDrafts([id]);
    if (status === 'draft') model.requireValues(id, { status: 'deleted' });
  }),
  deleteEvent: createDraftAction(async (context, { id }) => {
    expectStatus(context, id, 'deleted', await runCommand(context, (sync) => sync.deleteEvent(id)));
  }),
  deleteScan: createDraftAction(async (context, { scanId }) => {
    const drafts = await listDrafts(context.phone.device.database, scanId);
    const outcome = await runCommand(context, (sync) => sync.deleteScan(scanId));
    for (const { id } of drafts) expectStatus(context, id, 'deleted', outcome === 'succeeded' ? outcome : 'unknown');
  }),
  enterForeground: ({ phone, fault }) => phone.runWithFault(fault, () => phone.services.lifecycle.reconcileState()),
  restartApp: ({ phone }) => phone.restartApp(),
};
