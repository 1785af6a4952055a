import { findRescheduledEvents } from './rescheduled-events';
import { isSameTitle } from './title-comparison';
import type { EventDraft } from '../../../domain/event-draft';
import type { CalendarEntry } from '../../../ports/calendar';
import { listDrafts } from '../../../storage/draft-repository';
import { listPendingTargetIds } from '../../../storage/sync/pending-operation-repository';
import type { ServiceContext } from '../../service-context';
import { listEntriesOnDates } from '../entries/entry-listing';
import type { DraftConflict } from '../sync-service';

function isDuplicate(draft: EventDraft, entry: CalendarEntry): boolean {
  return entry.start === draft.start && isSameTitle(entry.title, draft.title);
}

/** An all-day event does not occupy the hours of its day. */
function isOverlapping(draft: EventDraft, entry: CalendarEntry): boolean {
  return !draft.allDay && !entry.allDay && entry.start < draft.end && draft.start < entry.end;
}

function findConflict(draft: EventDraft, entries: CalendarEntry[], existingEvent?: EventDraft): DraftConflict | null {
  if (entries.some((entry) => isDuplicate(draft, entry))) return { kind: 'duplicate' };
  if (existingEvent !== undefined) return { kind: 'rescheduled', existingEvent };
  const overlappingEntry = entries.find((entry) => isOverlapping(draft, entry));
  return overlappingEntry ? { kind: 'overlap', entryTitle: overlappingEntry.title } : null;
}

export async function hasDuplicateEntry(
  { adapters: { calendar } }: ServiceContext,
  draft: EventDraft,
): Promise<boolean> {
  const entries = await listEntriesOnDates(calendar, await calendar.listCalendars(), [draft]);
  return entries.some((entry) => isDuplicate(draft, entry));
}

/** Compares the first occurrence of each unsaved draft with the calendar. */
export async function findConflicts(context: ServiceContext, scanId: string): Promise<Record<string, DraftConflict>> {
  const { calendar } = context.adapters;
  if ((await calendar.getPermission()) !== 'granted') return {};
  // A draft with an unfinished save may already have its entry, and would be reported as a duplicate of it.
  const savingIds = await listPendingTargetIds(context.connection);
  const drafts = (await listDrafts(context.connection, scanId)).filter(
    ({ id, status, start, end }) => status === 'draft' && start <= end && !savingIds.includes(id),
  );
  const entries = await listEntriesOnDates(calendar, await calendar.listCalendars(), drafts);
  const rescheduledEvents = await findRescheduledEvents(context, scanId, drafts);
  const conflicts: Record<string, DraftConflict> = {};
  for (const draft of drafts) {
    const conflict = findConflict(draft, entries, rescheduledEvents.get(draft.id));
    if (conflict !== null) conflicts[draft.id] = conflict;
  }
  return conflicts;
}
