import { diffEntryContent } from './entry-content';
import { createEntryLocator, type EntryLocator, type SearchRange } from './entry-locator';
import { findExternalEdits } from './external-edits';
import { getLinkedEvent, requireDraft, storeLinkedEvent, type LinkedEvent } from './linked-event';
import { diffEventContent } from '../../../domain/edits/draft-changes';
import { applyUnsavedEdits } from '../../../domain/event-draft';
import type { Transaction } from '../../../storage/sql';
import type { LinkedEntry } from '../../../storage/sync/linked-entry-repository';
import type { ServiceContext } from '../../service-context';

interface ReadBackOptions {
  locator?: EntryLocator;
  /** The search range for an entry that is already known as removed. Defaults to `wide`. */
  removedEntryRange?: SearchRange;
}

async function readEntry(locator: EntryLocator, entry: LinkedEntry, searchRange: SearchRange): Promise<LinkedEntry> {
  const locatedEntry = await locator.locateEntry(entry, searchRange);
  if (locatedEntry !== null) return locatedEntry;
  // A missing or hidden calendar cannot be searched, so absence from it does not prove a removal.
  return locator.findCalendar(entry.calendarId)?.isVisible ? { ...entry, isRemoved: true } : entry;
}

function isEntryUnchanged(previous: LinkedEntry, current = previous): boolean {
  return (
    previous.entryId === current.entryId &&
    previous.calendarId === current.calendarId &&
    previous.isRemoved === current.isRemoved &&
    diffEntryContent(previous.content, current.content) === null
  );
}

async function storeExternalEdits(
  transaction: Transaction,
  event: LinkedEvent,
  currentEntries: LinkedEntry[],
): Promise<LinkedEvent> {
  const edits = findExternalEdits(event, currentEntries);
  // The draft is read again, because its form may have been edited during the calendar calls.
  const draft = { ...(await requireDraft(transaction, event.draft.id)), ...edits };
  const unsavedEdits = diffEventContent(draft, applyUnsavedEdits(draft));
  await storeLinkedEvent(transaction, draft.id, currentEntries, { ...edits, unsavedEdits });
  return getLinkedEvent(transaction, draft.id);
}

/** Stores what other apps have done to the entries of `draftId`, which must have no pending operation. */
export async function readEventBack(
  { adapters, connection }: ServiceContext,
  draftId: string,
  { locator, removedEntryRange = 'wide' }: ReadBackOptions = {},
): Promise<LinkedEvent> {
  const event = await getLinkedEvent(connection, draftId);
  const currentEntries: LinkedEntry[] = [];
  for (const entry of event.entries) {
    locator ??= await createEntryLocator(adapters);
    currentEntries.push(await readEntry(locator, entry, entry.isRemoved ? removedEntryRange : 'wide'));
  }
  if (event.entries.every((entry, index) => isEntryUnchanged(entry, currentEntries[index]))) return event;
  return connection.runTransaction((transaction) => storeExternalEdits(transaction, event, currentEntries));
}
