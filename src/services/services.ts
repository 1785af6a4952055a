import type { Adapters } from '../ports/adapters';
import type { StorageStatus } from '../storage/prepare-database';
import type { DraftService } from './drafts/draft-service';
import type { ExportService } from './export/export-service';
import type { LifecycleService } from './lifecycle/lifecycle-service';
import type { PreviewService } from './preview/preview-service';
import type { PickerFiles } from './scans/picker-files';
import type { ScanService } from './scans/scan-service';
import type { SettingsService } from './settings/settings-service';
import type { SpeechService } from './speech/speech-service';
import type { SyncService } from './sync/sync-service';

export type { StorageStatus };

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
