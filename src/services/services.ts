import type { EventDraft } from '../domain/event-draft';
import type { Settings } from '../domain/settings';
import type { Adapters } from '../ports/adapters';
import type { StorageStatus } from '../storage/prepare-database';
import type { DraftService } from './drafts/draft-service';
import type { PickerFiles } from './scans/picker-files';
import type { ScanService } from './scans/scan-service';
import type { SpeechService } from './speech/speech-service';
import type { SyncService } from './sync/sync-service';

export type { StorageStatus };

interface ReconciliationReport {
  /** Photo scans that were deleted because their interrupted image write could not be repeated. */
  discardedScanCount: number;
}

export interface LifecycleService {
  /** Opens and migrates the database. Other services require the status `ready`. A repeated call retries. */
  openStorage: () => Promise<StorageStatus>;
  /**
   * Reconciles events, resumes interrupted scans and deletes orphaned files. Runs after launch and on foreground.
   * Never rejects: the next call repeats a step that failed.
   */
  reconcileState: () => Promise<ReconciliationReport>;
}

export interface SettingsService {
  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

type PreviewResult = { status: 'extracted'; drafts: EventDraft[] } | { status: 'text-too-long'; textLength: number };

export interface PreviewService {
  /** Returns the drafts that `text` would produce, without storing them. Runs on every keystroke. */
  previewEvents: (source: 'voice' | 'text', text: string, settings: Settings) => PreviewResult;
}

export interface ExportService {
  /** Opens the share sheet with one iCalendar file that holds `drafts`. Rejects when sharing fails. */
  shareEvents: (drafts: EventDraft[]) => Promise<void>;
}

/** Ports that screens call directly, because no rule applies to them. */
export interface DeviceFacilities extends Pick<
  Adapters,
  'appLauncher' | 'appLifecycle' | 'clipboard' | 'clock' | 'haptics' | 'localization'
> {
  imagePicker: PickerFiles['imagePicker'];
  subscribeToNotificationTaps: Adapters['notificationScheduler']['subscribeToTaps'];
  subscribeToShares: Adapters['shareInbox']['subscribeToShares'];
}

/** Everything that screens can call. */
export interface Services {
  device: DeviceFacilities;
  drafts: DraftService;
  exporter: ExportService;
  lifecycle: LifecycleService;
  preview: PreviewService;
  scans: ScanService;
  settings: SettingsService;
  speech: SpeechService;
  sync: SyncService;
}
