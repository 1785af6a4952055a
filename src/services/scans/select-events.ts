import { filterEventsByPerson, isSamePerson, listPersonNames } from './roster';
import type { ProcessScanResult } from './scan-service';
import { convertToLocalDate } from '../../domain/event-timing';
import { MAX_DRAFTS_PER_SCAN } from '../../domain/limits';
import { getSourceDocument, type Scan } from '../../domain/scan';
import type { Settings } from '../../domain/settings';
import type { LocalDate } from '../../domain/time';
import { extractEvents } from '../../extraction/extract-events';
import type { ExtractedEvent } from '../../extraction/types';

const PAST_DATE_CONFIDENCE = 0.5;

/** Whose events a roster of several people produces. `stored-person` is `Settings.rosterName`. */
export type RosterScope = 'stored-person' | 'everyone';

export interface EventSelection {
  result: ProcessScanResult;
  /** The events that become drafts, or `null` when the scan stays in `processing`. */
  events: ExtractedEvent[] | null;
}

interface SelectionOptions {
  locale: string;
  settings: Settings;
  rosterScope: RosterScope;
}

/** The extractor compares dates with the reference time only, which precedes `scanDate` for an old image. */
function flagPastDate(event: ExtractedEvent, scanDate: LocalDate): ExtractedEvent {
  const lastDate = event.recurrence === null ? event.end : event.recurrence.until;
  if (lastDate === null || lastDate >= scanDate || event.fields.start.reason !== null) return event;
  const start = { ...event.fields.start, confidence: PAST_DATE_CONFIDENCE, reason: { code: 'date-past' as const } };
  return { ...event, fields: { ...event.fields, start } };
}

function applyDraftLimit(events: ExtractedEvent[]): EventSelection {
  return events.length > MAX_DRAFTS_PER_SCAN
    ? { result: { status: 'too-many-events', eventCount: events.length }, events: [] }
    : { result: { status: 'processed', draftCount: events.length }, events };
}

/** Extracts the events of a recognized scan, then applies the roster's person and the draft limit, in that order. */
export function selectEvents(scan: Scan, { locale, settings, rosterScope }: SelectionOptions): EventSelection {
  const { defaultDurationMinutes, rosterName } = settings;
  const { referenceTime: now, timeZone } = scan;
  const extraction = extractEvents(getSourceDocument(scan), { now, timeZone, locale, defaultDurationMinutes });
  if (extraction.status === 'text-too-long') return { result: extraction, events: [] };

  const scanDate = convertToLocalDate(scan.createdAt, timeZone);
  const events = extraction.events.map((event) => flagPastDate(event, scanDate));
  const personNames = listPersonNames(events);
  if (personNames.length < 2) return applyDraftLimit(events);
  if (rosterScope === 'everyone') {
    const selection = applyDraftLimit(events);
    // Above the limit the roster prompt stays open, because one person's events may fit.
    return selection.result.status === 'processed' ? selection : { ...selection, events: null };
  }
  if (rosterName === null || !personNames.some((personName) => isSamePerson(personName, rosterName))) {
    return { result: { status: 'person-required', personNames }, events: null };
  }
  return applyDraftLimit(filterEventsByPerson(events, rosterName));
}
