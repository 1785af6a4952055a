import { listEntriesOnDates } from './entries/entry-listing';
import type { DraftConflict } from './sync-service';
import type { EventDraft } from '../../domain/event-draft';
import { addDays, getDatePart, getStartDate } from '../../domain/event-timing';
import { foldText, splitTokens } from '../../domain/text-folding';
import type { CalendarEntry } from '../../ports/calendar';
import { getDraft, listDrafts } from '../../storage/draft-repository';
import { listEarlierSavedEvents } from '../../storage/sync/saved-event-queries';
import type { ServiceContext } from '../service-context';

/** Like search, title comparison ignores case, accents, spacing and punctuation. */
function normalizeTitle(title: string): string {
  return splitTokens(foldText(title)).join('') || title.trim();
}

function isSameTitle(left: string, right: string): boolean {
  return left.trim() !== '' && normalizeTitle(left) === normalizeTitle(right);
}

function isDuplicate(draft: EventDraft, entry: CalendarEntry): boolean {
  return entry.start === draft.start && isSameTitle(entry.title, draft.title);
}

/** An all-day event does not occupy the hours of its day. */
function isOverlapping(draft: EventDraft, entry: CalendarEntry): boolean {
  return !draft.allDay && !entry.allDay && entry.start < draft.end && draft.start < entry.end;
}

async function findRescheduledEvent(context: ServiceContext, draft: EventDraft): Promise<EventDraft | null> {
  const { adapters, connection } = context;
  const timeZone = adapters.clock.getTimeZone();
  const date = getStartDate(draft, timeZone);
  for (const candidate of await listEarlierSavedEvents(connection, draft.scanId, addDays(date, -1), addDays(date, 2))) {
    if (candidate.start === draft.start || !isSameTitle(candidate.title, draft.title)) continue;
    const existing = getStartDate(candidate, timeZone) === date ? await getDraft(connection, candidate.id) : null;
    // A single event must not replace a whole series.
    if (existing !== null && (existing.recurrence === null || draft.recurrence !== null)) return existing;
  }
  return null;
}

async function findConflict(
  context: ServiceContext,
  draft: EventDraft,
  entries: CalendarEntry[],
): Promise<DraftConflict | null> {
  if (entries.some((entry) => isDuplicate(draft, entry))) return { kind: 'duplicate' };
  const existingEvent = await findRescheduledEvent(context, draft);
  if (existingEvent !== null) return { kind: 'rescheduled', existingEvent };
  const overlappingEntry = entries.find((entry) => isOverlapping(draft, entry));
  return overlappingEntry ? { kind: 'overlap', entryTitle: overlappingEntry.title } : null;
}

export async function hasDuplicateEntry(
  { adapters: { calendar } }: ServiceContext,
  draft: EventDraft,
): Promise<boolean> {
  const entries = await listEntriesOnDates(calendar, await calendar.listCalendars(), draft);
  return entries.some((entry) => isDuplicate(draft, entry));
}

/** Compares the first occurrence of each unsaved draft with the calendar. Drafts on the same dates share a listing. */
export async function findConflicts(context: ServiceContext, scanId: string): Promise<Record<string, DraftConflict>> {
  const { calendar } = context.adapters;
  if ((await calendar.getPermission()) !== 'granted') return {};
  const calendars = await calendar.listCalendars();
  const listings = new Map<string, CalendarEntry[]>();
  const conflicts: Record<string, DraftConflict> = {};
  for (const draft of await listDrafts(context.connection, scanId)) {
    if (draft.status !== 'draft' || draft.end < draft.start) continue;
    const listingKey = getDatePart(draft.start) + getDatePart(draft.end);
    const entries = listings.get(listingKey) ?? (await listEntriesOnDates(calendar, calendars, draft));
    listings.set(listingKey, entries);
    const conflict = await findConflict(context, draft, entries);
    if (conflict !== null) conflicts[draft.id] = conflict;
  }
  return conflicts;
}
