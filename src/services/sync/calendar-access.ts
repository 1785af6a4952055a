import type { CalendarAccess, SaveBlocker } from './sync-service';
import { applyUnsavedEdits, type EventDraft } from '../../domain/event-draft';
import type { DeviceCalendar } from '../../ports/calendar';
import { getSettings } from '../../storage/settings-repository';
import type { LinkedEntry } from '../../storage/sync/linked-entry-repository';
import type { ServiceContext } from '../service-context';

function compareCalendars(left: DeviceCalendar, right: DeviceCalendar): number {
  return Number(right.isDefault) - Number(left.isDefault) || Number(right.isVisible) - Number(left.isVisible);
}

/** A hidden calendar is a destination only by the user's choice, because an event in it seems not to be saved. */
function listVisibleCalendars(calendars: DeviceCalendar[]): DeviceCalendar[] {
  return calendars.filter(({ isVisible }) => isVisible);
}

export async function getCalendarAccess({ adapters, connection }: ServiceContext): Promise<CalendarAccess> {
  const permission = await adapters.calendar.getPermission();
  if (permission !== 'granted') return { permission, calendars: [], defaultCalendarId: null };

  const calendars = (await adapters.calendar.listCalendars()).filter(({ isWritable }) => isWritable);
  const { defaultCalendarId } = await getSettings(connection);
  const visibleCalendars = listVisibleCalendars(calendars);
  const soleCalendar = visibleCalendars.length === 1 ? visibleCalendars[0] : undefined;
  const defaultCalendar = calendars.find(({ id }) => id === defaultCalendarId) ?? soleCalendar;
  return { permission, calendars: calendars.sort(compareCalendars), defaultCalendarId: defaultCalendar?.id ?? null };
}

/** Prompts unless access is already granted. Resolves to whether it is granted afterwards. */
export async function requestCalendarPermission({ adapters: { calendar } }: ServiceContext): Promise<boolean> {
  return (await calendar.getPermission()) === 'granted' || (await calendar.requestPermission()) === 'granted';
}

function findDestinationId(access: CalendarAccess, calendarId: string | null): string | null {
  return access.calendars.some(({ id }) => id === calendarId) ? calendarId : access.defaultCalendarId;
}

/** Requests calendar permission, then checks that each of `drafts` has a destination. */
export async function findSaveBlocker(context: ServiceContext, drafts: EventDraft[]): Promise<SaveBlocker | null> {
  if (!(await requestCalendarPermission(context))) return { status: 'permission-denied' };
  const access = await getCalendarAccess(context);
  const isDestinationMissing = drafts.some(
    (draft) => findDestinationId(access, applyUnsavedEdits(draft).calendarId) === null,
  );
  const { calendars } = access;
  return isDestinationMissing && listVisibleCalendars(calendars).length > 0
    ? { status: 'calendar-required', calendars }
    : null;
}

/** Resolves to `calendarId` if it is writable, else to the default. Creates a calendar when none is eligible. */
export async function resolveDestinationId(context: ServiceContext, calendarId: string | null): Promise<string> {
  const access = await getCalendarAccess(context);
  const destinationId = findDestinationId(access, calendarId);
  if (destinationId !== null) return destinationId;
  if (listVisibleCalendars(access.calendars).length === 0) return context.adapters.calendar.createLocalCalendar();
  throw new Error(`calendarId ${calendarId} is not writable and no default calendar is set`);
}

/** Resolves to whether one of `entries` is in a calendar that has become read-only. */
export async function hasReadOnlyEntry({ adapters }: ServiceContext, entries: LinkedEntry[]): Promise<boolean> {
  const calendarIds = entries.filter(({ isRemoved }) => !isRemoved).map(({ calendarId }) => calendarId);
  const calendars = calendarIds.length > 0 ? await adapters.calendar.listCalendars() : [];
  return calendars.some(({ id, isWritable }) => !isWritable && calendarIds.includes(id));
}
