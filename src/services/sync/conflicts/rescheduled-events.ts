import { isSameTitle } from './title-comparison';
import type { EventDraft } from '../../../domain/event-draft';
import { addDays, getStartDate } from '../../../domain/event-timing';
import { listEarlierSavedEvents } from '../../../storage/sync/saved-event-queries';
import type { ServiceContext } from '../../service-context';

function canReplaceEvent(draft: EventDraft, existing: EventDraft): boolean {
  // A single event must not replace a whole series.
  if (existing.recurrence !== null && draft.recurrence === null) return false;
  return existing.start !== draft.start && isSameTitle(existing.title, draft.title);
}

/** Maps the id of each of `drafts` to the saved event of a scan before `scanId` that it moves within its day. */
export async function findRescheduledEvents(
  { adapters, connection }: ServiceContext,
  scanId: string,
  drafts: EventDraft[],
): Promise<Map<string, EventDraft | undefined>> {
  const timeZone = adapters.clock.getTimeZone();
  const datedDrafts = drafts.map((draft) => ({ draft, date: getStartDate(draft, timeZone) }));
  const utcDates = datedDrafts.flatMap(({ date }) => [addDays(date, -1), date, addDays(date, 1)]);
  const savedEvents = await listEarlierSavedEvents(connection, scanId, [...new Set(utcDates)]);
  const candidates = savedEvents.map((event) => ({ event, date: getStartDate(event, timeZone) }));
  return new Map(
    datedDrafts.map(({ draft, date }) => [
      draft.id,
      candidates.find((candidate) => candidate.date === date && canReplaceEvent(draft, candidate.event))?.event,
    ]),
  );
}
