import type { Instant, Weekday } from '../domain/time';

export type PhonePlatform = 'ios' | 'android';

export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime: () => Instant;
  /** Returns the device's current IANA zone. */
  getTimeZone: () => string;
}

export interface LocalePreferences {
  /** BCP 47 tag whose region is the device's region setting. */
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface Localization {
  /** Reads the device's current settings on each call. */
  getLocalePreferences: () => LocalePreferences;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  createId: () => string;
}

export interface AppLauncher {
  openMaps: (destination: string) => Promise<'opened' | 'unavailable'>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface Clipboard {
  /** Resolves to plain text, which is empty when the clipboard has none. */
  readText: () => Promise<string>;
}

export type HapticEvent = 'saved' | 'recording-started' | 'recording-stopped';

export interface Haptics {
  /** Never throws, also on a device without a vibrator. */
  playFeedback: (event: HapticEvent) => void;
}
