import { createDraftService } from './drafts/create-draft-service';
import { createExportService } from './export/create-export-service';
import { createLifecycleService } from './lifecycle/create-lifecycle-service';
import { createPreviewService } from './preview/create-preview-service';
import { createScanService } from './scans/create-scan-service';
import { createScanContext } from './scans/scan-context';
import type { Services } from './services';
import { createSettingsService } from './settings/create-settings-service';
import { createSpeechService } from './speech/create-speech-service';
import { createSyncService } from './sync/create-sync-service';
import type { Adapters } from '../ports/adapters';
import { createConnection } from '../storage/connection';

/** Performs no I/O. Call `lifecycle.openStorage` before any service that reads or writes data. */
export function createServices(adapters: Adapters): Services {
  const context = { adapters, connection: createConnection(adapters.database) };
  const scanContext = createScanContext(context);
  const sync = createSyncService(context);
  return {
    device: {
      appLauncher: adapters.appLauncher,
      appLifecycle: adapters.appLifecycle,
      clipboard: adapters.clipboard,
      clock: adapters.clock,
      haptics: adapters.haptics,
      imagePicker: scanContext.pickerFiles.imagePicker,
      localization: adapters.localization,
      subscribeToNotificationTaps: adapters.notificationScheduler.subscribeToTaps,
      subscribeToShares: adapters.shareInbox.subscribeToShares,
    },
    drafts: createDraftService(context),
    exporter: createExportService(context),
    lifecycle: createLifecycleService(scanContext, sync),
    preview: createPreviewService(context),
    scans: createScanService(scanContext),
    settings: createSettingsService(context),
    speech: createSpeechService(context),
    sync,
  };
}
