import { diffEntryContent } from './entry-content';
import { createEntryLocator, type LocatedEntry } from './entry-locator';
import type { Adapters } from '../../../ports/adapters';
import type { Calendar } from '../../../ports/calendar';
import type { EntryContent, LinkedEntry } from '../../../storage/sync/linked-entry-repository';
import type { PendingOperation } from '../../../storage/sync/pending-operation-repository';

/** Before a `replay`, the operation may have been partly applied, and the user may have edited its entries. */
export type Attempt = 'first' | 'replay';

export interface WriteReport {
  /** An obsolete entry remains, because its calendar is read-only. */
  hasReadOnlyEntry: boolean;
}

function findByMarker(entries: LinkedEntry[], marker: string): LinkedEntry | undefined {
  return entries.find((entry) => entry.marker === marker);
}

function listTargetEntries({ kind, previousEntries, nextEntries }: PendingOperation): LinkedEntry[] {
  return { save: nextEntries, rollback: previousEntries, delete: [] }[kind];
}

function listSourceEntries({ kind, previousEntries, nextEntries }: PendingOperation): LinkedEntry[] {
  return { save: previousEntries, rollback: nextEntries, delete: [...previousEntries, ...nextEntries] }[kind];
}

/** Lists the entries that `operation` deletes. */
export function listObsoleteEntries(operation: PendingOperation): LinkedEntry[] {
  const targets = listTargetEntries(operation);
  return listSourceEntries(operation).filter(({ marker }) => !findByMarker(targets, marker));
}

/** Returns `target` with the edits that another app has made to `current` since it equalled `baseline`. */
function mergeExternalEdits(target: EntryContent, baseline: EntryContent, current: EntryContent): EntryContent {
  // Android writes alarms in a second step, so after an interruption a missing alarm is not an external edit.
  const addedAlarms = current.alarmMinutes.filter((minutes) => !baseline.alarmMinutes.includes(minutes));
  const alarmMinutes = [...new Set([...target.alarmMinutes, ...addedAlarms])];
  return { ...target, ...diffEntryContent(baseline, current), alarmMinutes };
}

async function updateEntry(calendar: Calendar, current: LocatedEntry, content: EntryContent): Promise<void> {
  if (diffEntryContent(current.content, content) === null) return;
  const result = await calendar.updateEvent(current.entryId, { ...content, marker: current.marker });
  if (result === 'not-found') throw new Error(`Calendar entry ${current.entryId} was deleted during its update`);
}

/**
 * Makes the calendar hold the entries that `operation` ends with, creating before deleting. Idempotent.
 * Records each id and each deletion in `operation` at once, because a rollback needs them after a partial failure.
 */
export async function writeEntries(
  adapters: Adapters,
  operation: PendingOperation,
  attempt: Attempt,
): Promise<WriteReport> {
  const { calendar } = adapters;
  const { locateEntry, findCalendar } = await createEntryLocator(adapters);
  const isReplay = attempt === 'replay';
  const searchRange = isReplay ? 'wide' : 'none';
  // A calendar that has become read-only must not block a rollback or a deletion forever.
  const isWritable = ({ calendarId }: LinkedEntry): boolean => findCalendar(calendarId)?.isWritable === true;

  for (const target of listTargetEntries(operation)) {
    const { marker, content } = target;
    if (operation.kind === 'rollback' && !isWritable(target)) continue;
    const source = findByMarker(listSourceEntries(operation), marker);
    // An entry without a marker is identified by its values, which are those of `source` until it is updated.
    const current = (await locateEntry(target, searchRange)) ?? (source ? await locateEntry(source, 'none') : null);
    if (current !== null) {
      const baseline = (source ?? target).content;
      target.entryId = current.entryId;
      await updateEntry(calendar, current, isReplay ? mergeExternalEdits(content, baseline, current.content) : content);
    } else if (target.entryId === null || operation.deletedMarkers.includes(marker)) {
      target.entryId = await calendar.createEvent(target.calendarId, { ...content, marker });
    } else if (operation.kind === 'save' && !isReplay && !target.isRemoved) {
      throw new Error(`Calendar entry ${target.entryId} cannot be found in calendar ${target.calendarId}`);
    }
  }

  let hasReadOnlyEntry = false;
  for (const obsoleteEntry of listObsoleteEntries(operation)) {
    const current = await locateEntry(obsoleteEntry, searchRange);
    if (current === null) continue;
    if (isWritable(current)) {
      await calendar.deleteEvent(current.entryId);
      operation.deletedMarkers.push(current.marker);
    } else {
      hasReadOnlyEntry = true;
    }
  }
  return { hasReadOnlyEntry };
}
