import type { DraftConfidence, DraftEvidence } from './field-evidence';
import type { Recurrence } from './recurrence';
import type { ReminderChannel, ReminderMinutes } from './reminder';
import type { EventTiming, Instant } from './time';

/** The values of an event that the user edits and the calendar receives. */
export interface EventContent extends EventTiming {
  title: string;
  /** IANA zone in which `recurrence` is evaluated. All-day events do not depend on it. */
  timeZone: string;
  locationName: string | null;
  address: string | null;
  notes: string;
  reminderMinutes: ReminderMinutes | null;
  recurrence: Recurrence | null;
  /** Destination calendar. On an unsaved draft, `null` selects the default calendar. */
  calendarId: string | null;
}

type DraftStatus = 'draft' | 'saved' | 'deleted';

/** With status `saved`, the content fields hold the values last synchronized with the calendar. */
export interface EventDraft extends EventContent {
  id: string;
  scanId: string;
  confidence: DraftConfidence;
  evidence: DraftEvidence;
  /** IANA zone that the source names for the event's time. */
  statedTimeZone: string | null;
  /** The person whose shift this is, in a roster of several people. */
  personName: string | null;
  status: DraftStatus;
  /** Fields of a saved event that the user has edited and not yet saved. */
  unsavedEdits: Partial<EventContent> | null;
  /** Id of the first calendar entry of the event. */
  calendarEventId: string | null;
  /** The entry was deleted outside this app. Saving the event again recreates it. */
  isRemovedFromCalendar: boolean;
  reminderChannel: ReminderChannel;
  notificationId: string | null;
  savedAt: Instant | null;
}

type EventLocation = Pick<EventContent, 'locationName' | 'address'>;

const LOCATION_SEPARATOR = ', ';

/** Returns only the `EventContent` properties of `event`. */
export function getEventContent(event: EventContent): EventContent {
  return {
    title: event.title,
    allDay: event.allDay,
    start: event.start,
    end: event.end,
    timeZone: event.timeZone,
    locationName: event.locationName,
    address: event.address,
    notes: event.notes,
    reminderMinutes: event.reminderMinutes,
    recurrence: event.recurrence,
    calendarId: event.calendarId,
  };
}

/** Returns `draft` with the values that its form shows. */
export function applyUnsavedEdits(draft: EventDraft): EventDraft {
  return draft.unsavedEdits === null ? draft : { ...draft, ...draft.unsavedEdits };
}

export function isInCalendar({ status, isRemovedFromCalendar }: EventDraft): boolean {
  return status === 'saved' && !isRemovedFromCalendar;
}

/** Returns the address, else the location name, else `null` when both are blank. */
export function getNavigationDestination({ address, locationName }: EventContent): string | null {
  return [address, locationName].map((value) => value?.trim()).find(Boolean) ?? null;
}

/** Returns the location name, else the address, for a caption that has room for one. */
export function getLocationLabel({ locationName, address }: EventContent): string | null {
  return locationName || address;
}

/** Joins the location name and the address for a calendar's single location field. */
export function formatLocation({ locationName, address }: EventContent): string {
  return [locationName, address]
    .map((value) => value?.trim())
    .filter(Boolean)
    .join(LOCATION_SEPARATOR);
}

/** Reverses `formatLocation`, dividing `location` at the part of `previous` that it still contains. */
export function parseLocation(location: string, previous: EventLocation): EventLocation {
  const { locationName, address } = previous;
  if (address && (LOCATION_SEPARATOR + location).endsWith(LOCATION_SEPARATOR + address)) {
    return { locationName: location.slice(0, -(LOCATION_SEPARATOR + address).length) || null, address };
  }
  if (locationName && location.startsWith(locationName + LOCATION_SEPARATOR)) {
    return { locationName, address: location.slice((locationName + LOCATION_SEPARATOR).length) || null };
  }
  return { locationName: location || null, address: null };
}
