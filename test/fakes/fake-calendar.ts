import { listEntryOccurrences } from './entry-occurrences';
import { createFakePermissionGate, createPermissionGateState, type PermissionGateState } from './fake-permission-gate';
import type { Calendar, CalendarEntry, CalendarEntryContent, DeviceCalendar } from '../../src/ports/calendar';
import type { PhonePlatform } from '../../src/ports/system';

export interface CalendarState extends PermissionGateState {
  /** Android drops day rules and reuses the highest entry id. iOS reads no time zone back. */
  platform: PhonePlatform;
  calendars: DeviceCalendar[];
  entries: CalendarEntry[];
  issuedIdCount: number;
}

type ExternalEntry = Partial<CalendarEntry> & Pick<CalendarEntry, 'title' | 'start' | 'end'>;

/** The functions beyond the port simulate other apps, so they need no permission. */
export interface FakeCalendar extends Calendar {
  state: CalendarState;
  /** Adds an unmarked entry, by default to the first calendar. Returns its id. */
  addExternalEntry: (entry: ExternalEntry) => string;
  editEntry: (entryId: string, changes: Partial<CalendarEntry>) => void;
  removeEntry: (entryId: string) => void;
  /** Gives every entry a new id, as a full account synchronization does. */
  reassignEntryIds: () => void;
}

export function createDeviceCalendar(overrides: Partial<DeviceCalendar> = {}): DeviceCalendar {
  return {
    id: 'personal',
    title: 'Personal',
    color: '#1A73E8',
    accountName: 'On this phone',
    isWritable: true,
    isVisible: true,
    isDefault: false,
    ...overrides,
  };
}

export function createCalendarState(overrides: Partial<CalendarState> = {}): CalendarState {
  return {
    ...createPermissionGateState(),
    platform: 'ios',
    calendars: [createDeviceCalendar({ isDefault: true })],
    entries: [],
    issuedIdCount: 0,
    ...overrides,
  };
}

function copyEntry(entry: CalendarEntry): CalendarEntry {
  return JSON.parse(JSON.stringify(entry)) as CalendarEntry;
}

/** `getTimeZone` returns the zone in which `listEvents` places all-day entries. */
export function createFakeCalendar(
  state = createCalendarState(),
  getTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone,
): FakeCalendar {
  function assertPermission(): void {
    if (state.permission !== 'granted') throw new Error(`Calendar permission is ${state.permission}`);
  }

  function assertWritable(calendarId: string): void {
    assertPermission();
    if (!state.calendars.some(({ id, isWritable }) => id === calendarId && isWritable)) {
      throw new Error(`Calendar ${calendarId} is missing or read-only`);
    }
  }

  function findEntry(entryId: string): CalendarEntry | undefined {
    return state.entries.find(({ id }) => id === entryId);
  }

  function createEntryId(): string {
    if (state.platform === 'ios') return `entry-${++state.issuedIdCount}`;
    return String(state.entries.reduce((maxId, { id }) => Math.max(maxId, Number(id)), 0) + 1);
  }

  function buildEntry(id: string, calendarId: string, content: CalendarEntryContent): CalendarEntry {
    const entry = copyEntry({ ...content, id, calendarId });
    if (state.platform === 'ios' || entry.recurrence === null) return entry;
    if (entry.allDay && entry.recurrence.until === null && entry.recurrence.count === null) {
      throw new Error('An all-day series needs until or count on Android');
    }
    return { ...entry, recurrence: { ...entry.recurrence, weekdays: [], weekOrdinals: [], monthDays: [] } };
  }

  function insertEntry(calendarId: string, content: CalendarEntryContent): string {
    const entryId = createEntryId();
    state.entries.push(buildEntry(entryId, calendarId, content));
    return entryId;
  }

  function readEntry(entry: CalendarEntry): CalendarEntry {
    return { ...copyEntry(entry), timeZone: state.platform === 'ios' || entry.allDay ? null : entry.timeZone };
  }

  function removeEntry(entryId: string): void {
    const index = state.entries.findIndex(({ id }) => id === entryId);
    if (index >= 0) state.entries.splice(index, 1);
  }

  return {
    ...createFakePermissionGate(state),
    state,
    get supportsDayRules() {
      return state.platform === 'ios';
    },
    get reusesEntryIds() {
      return state.platform === 'android';
    },
    async listCalendars() {
      assertPermission();
      return state.calendars.map((calendar) => ({ ...calendar }));
    },
    async createLocalCalendar() {
      assertPermission();
      const id = `local-${++state.issuedIdCount}`;
      state.calendars.push(createDeviceCalendar({ id, title: 'Photo Calendar', color: '#0B6B5D' }));
      return id;
    },
    async createEvent(calendarId, content) {
      assertWritable(calendarId);
      return insertEntry(calendarId, content);
    },
    async getEvent(entryId) {
      assertPermission();
      const entry = findEntry(entryId);
      return entry ? readEntry(entry) : null;
    },
    async updateEvent(entryId, content) {
      assertPermission();
      const entry = findEntry(entryId);
      if (!entry) return 'not-found';
      assertWritable(entry.calendarId);
      Object.assign(entry, buildEntry(entryId, entry.calendarId, content));
      return 'updated';
    },
    async deleteEvent(entryId) {
      assertPermission();
      removeEntry(entryId);
    },
    async listEvents(calendarIds, rangeStart, rangeEnd) {
      assertPermission();
      const visibleIds = state.calendars.filter(({ isVisible }) => isVisible).map(({ id }) => id);
      return state.entries
        .filter(({ calendarId }) => calendarIds.includes(calendarId) && visibleIds.includes(calendarId))
        .flatMap((entry) =>
          listEntryOccurrences(entry, rangeStart, rangeEnd, getTimeZone()).map((timing) =>
            readEntry({ ...entry, ...timing }),
          ),
        );
    },
    addExternalEntry: ({ calendarId = state.calendars[0]?.id ?? '', ...content }) =>
      insertEntry(calendarId, {
        allDay: false,
        timeZone: getTimeZone(),
        location: '',
        notes: '',
        recurrence: null,
        alarmMinutes: [],
        marker: null,
        ...content,
      }),
    editEntry(entryId, changes) {
      const entry = findEntry(entryId);
      if (!entry) throw new Error(`Calendar entry ${entryId} does not exist`);
      Object.assign(entry, changes);
    },
    removeEntry,
    reassignEntryIds() {
      for (const entry of state.entries) entry.id = createEntryId();
    },
  };
}
