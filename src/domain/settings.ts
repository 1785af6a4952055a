import type { ReminderMinutes } from './reminder';

export interface Settings {
  defaultCalendarId: string | null;
  defaultDurationMinutes: number;
  defaultReminderMinutes: ReminderMinutes | null;
  /** The name that the user last selected in a roster of several people. */
  rosterName: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultCalendarId: null,
  defaultDurationMinutes: 60,
  defaultReminderMinutes: 30,
  rosterName: null,
};
