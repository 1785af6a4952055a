import type { EventDraft } from '../../domain/event-draft';
import type { EventSchedule, Recurrence } from '../../domain/recurrence';
import type { DeviceCalendar } from '../../ports/calendar';
import type { PermissionState } from '../../ports/permission';

/** A precondition that stops a save before any change. */
export type SaveBlocker =
  | { status: 'permission-denied' }
  /** Several calendars are writable and `Settings.defaultCalendarId` names none. Store one, then save again. */
  | { status: 'calendar-required'; calendars: DeviceCalendar[] };

export type CommandFailure =
  /** The operation is rolled back and never replayed. The draft keeps its values. */
  | { status: 'failed' }
  /** The operation is stored, and a full disk allows neither its result nor a rollback. Reconciliation completes it. */
  | { status: 'deferred' };

export type SaveResult =
  | { status: 'saved'; isReminderPast: boolean }
  | { status: 'invalid' }
  /** An entry of the event is in a calendar that has become read-only. */
  | { status: 'read-only' }
  | CommandFailure
  | SaveBlocker;

export interface SaveAllReport {
  status: 'completed';
  savedCount: number;
  failedCount: number;
  deferredCount: number;
  invalidCount: number;
  /** Drafts that were skipped because the calendar already holds them. */
  duplicateCount: number;
  pastReminderCount: number;
}

export type SaveAllResult = SaveAllReport | SaveBlocker;

export type DeleteResult =
  /** With `hasReadOnlyEntry`, an entry remains in a calendar that has become read-only. */
  { status: 'deleted'; hasReadOnlyEntry: boolean } | { status: 'permission-denied' } | CommandFailure;

export interface CalendarAccess {
  permission: PermissionState;
  /** Writable calendars, the system default first. Empty without permission. */
  calendars: DeviceCalendar[];
  /** Destination of a draft whose `calendarId` is `null`; `null` while it is undecided. */
  defaultCalendarId: string | null;
}

export type DraftConflict =
  /** The calendar holds an entry with the same title and start. */
  | { kind: 'duplicate' }
  /** A saved event of an earlier scan has the same title and day, at another time. */
  | { kind: 'rescheduled'; existingEvent: EventDraft }
  | { kind: 'overlap'; entryTitle: string };

/**
 * Operations that keep the database, the device calendar and the reminders consistent. They run one at a time.
 * Saves, deletions and reconciliation never reject.
 */
export interface SyncService {
  /** Never prompts. */
  getCalendarAccess: () => Promise<CalendarAccess>;
  requestCalendarAccess: () => Promise<CalendarAccess>;
  /** Returns the rule that saving `schedule` stores: its own, or a shorter one where this calendar cannot hold that. */
  limitRecurrence: (schedule: EventSchedule) => Recurrence | null;
  /** Creates a draft's entries, applies a saved event's `unsavedEdits`, or recreates a removed entry. May prompt. */
  saveEvent: (draftId: string) => Promise<SaveResult>;
  saveAllEvents: (
    draftIds: string[],
    onProgress: (completedCount: number, totalCount: number) => void,
  ) => Promise<SaveAllResult>;
  /** Resolves a `rescheduled` conflict: `draftId` replaces the existing event, which fills its blank fields. */
  updateExistingEvent: (draftId: string, existingDraftId: string) => Promise<SaveResult>;
  deleteEvent: (draftId: string) => Promise<DeleteResult>;
  /** Needs calendar permission only when the scan has saved events. */
  deleteScan: (scanId: string) => Promise<DeleteResult>;
  /** Maps the id of each conflicting unsaved draft to its conflict. Empty without permission; never prompts. */
  findConflicts: (scanId: string) => Promise<Record<string, DraftConflict>>;
  /** Replays pending operations, reads upcoming events back and recomputes reminders. */
  reconcileEvents: () => Promise<void>;
}
