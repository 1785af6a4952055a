import { IANAZone } from 'luxon';

import type {
  BoundedEventDetails,
  CalendarLibrary,
  CalendarStrategy,
  MarkedNotes,
  NativeEvent,
} from './calendar-library';
import { addDays } from '../../domain/event-timing';
import { MILLISECONDS_PER_DAY } from '../../domain/time';

/** Part of the stored format, so it is not translated. */
const MARKER_LABEL = 'Photo Calendar ID: ';
const MARKER_PATTERN = new RegExp(`(?:\\r?\\n){0,2}${MARKER_LABEL}([\\w.-]+)`, 'g');
const LISTING_PADDING_MILLISECONDS = 7 * MILLISECONDS_PER_DAY;
/** Lengths of the ranges in which an occurrence of a series is searched. Users can delete the first ones. */
const OCCURRENCE_SEARCH_DAYS = [2, 70, 800];

/** The last marker counts, because notes can be pasted from another entry. Users can also type after it. */
function parseMarkedNotes(text: string): MarkedNotes {
  const match = [...text.matchAll(MARKER_PATTERN)].pop();
  if (!match) return { notes: text, marker: null };
  return { notes: text.slice(0, match.index) + text.slice(match.index + match[0].length), marker: match[1] ?? null };
}

function getDurationMilliseconds({ startDate, endDate }: Pick<NativeEvent, 'startDate' | 'endDate'>): number {
  return new Date(endDate).getTime() - new Date(startDate).getTime();
}

/** An unbounded or account-synchronized series stores DURATION instead of DTEND, which the library does not read. */
function isStoredWithDuration(storedEvent: NativeEvent): boolean {
  return storedEvent.endDate === '';
}

export function createAndroidCalendarStrategy(library: CalendarLibrary): CalendarStrategy {
  /** Resolves to 0 when no occurrence is listed, as in a hidden calendar. */
  async function findSeriesDuration({ id, calendarId, startDate }: NativeEvent): Promise<number> {
    const rangeStart = new Date(startDate);
    for (const dayCount of OCCURRENCE_SEARCH_DAYS) {
      const rangeEnd = new Date(rangeStart.getTime() + dayCount * MILLISECONDS_PER_DAY);
      const events = await library.getEventsAsync([calendarId], rangeStart, rangeEnd);
      const occurrence = events.find((event) => event.id === id);
      if (occurrence) return getDurationMilliseconds(occurrence);
    }
    return 0;
  }

  /** The provider rejects DTEND beside DURATION, and the library writes DURATION only for an unbounded rule. */
  async function updateSeriesWithDuration(storedEvent: NativeEvent, details: BoundedEventDetails): Promise<void> {
    const rule = details.recurrenceRule;
    if (rule && getDurationMilliseconds(details) !== (await findSeriesDuration(storedEvent))) {
      const unboundedRule = { frequency: rule.frequency, interval: rule.interval };
      await library.updateEventAsync(storedEvent.id, { ...details, recurrenceRule: unboundedRule });
    }
    await library.updateEventAsync(storedEvent.id, { ...details, endDate: undefined });
  }

  return {
    supportsDayRules: false,
    reusesEntryIds: true,
    getAllDayTimeZone: () => 'UTC',
    // Other apps can store identifiers such as "GMT+05:30".
    readTimeZone: ({ timeZone }) => (IANAZone.create(timeZone).isValid ? timeZone : null),
    readMarkedNotes: ({ notes }) => parseMarkedNotes(notes ?? ''),
    buildMarkedNotes({ notes, marker }) {
      if (marker === null) return { notes };
      return { notes: notes === '' ? MARKER_LABEL + marker : `${notes}\n\n${MARKER_LABEL}${marker}` };
    },
    buildAllDayBounds: (firstDate, lastDate) => ({
      startDate: new Date(`${firstDate}T00:00:00Z`),
      endDate: new Date(`${addDays(lastDate, 1)}T00:00:00Z`),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    }),
    findDefaultCalendarId(calendars) {
      const candidates = calendars.filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible);
      return Promise.resolve((candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0])?.id);
    },
    createLocalCalendar: (title, color) =>
      library.createCalendarAsync({
        title,
        color,
        name: title,
        ownerAccount: title,
        accessLevel: library.CalendarAccessLevel.OWNER,
        source: { name: title, type: 'LOCAL', isLocalAccount: true },
        isVisible: true,
        isSynced: true,
      }),
    async listOccurrences(calendarIds, rangeStart, rangeEnd) {
      // The library returns only the occurrences that lie wholly inside its range.
      const events = await library.getEventsAsync(
        calendarIds,
        new Date(rangeStart.getTime() - LISTING_PADDING_MILLISECONDS),
        new Date(rangeEnd.getTime() + LISTING_PADDING_MILLISECONDS),
      );
      // A separately edited occurrence is a row of its own.
      return events.map((event) => ({ ...event, id: event.originalId ?? event.id }));
    },
    async resolveEndDate(storedEvent) {
      if (!isStoredWithDuration(storedEvent)) return storedEvent.endDate;
      return new Date(new Date(storedEvent.startDate).getTime() + (await findSeriesDuration(storedEvent)));
    },
    async updateEvent(storedEvent, details) {
      const isRuleBounded = (details.recurrenceRule?.endDate ?? details.recurrenceRule?.occurrence) !== undefined;
      if (isRuleBounded && isStoredWithDuration(storedEvent)) await updateSeriesWithDuration(storedEvent, details);
      else await library.updateEventAsync(storedEvent.id, details);
    },
  };
}
