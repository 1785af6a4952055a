import { createPickerFiles, type PickerFiles } from './picker-files';
import { processScan } from './process-scan';
import type { ProcessScanResult } from './scan-service';
import { createSharedInputs, type SharedInputs } from './shared-inputs';
import type { ServiceContext } from '../service-context';

/** The in-memory state that imports and reconciliation share during one launch. */
export interface ScanContext extends ServiceContext {
  pickerFiles: PickerFiles;
  sharedInputs: SharedInputs;
  /** Scans that belong to a running import, and are therefore not interrupted. */
  importingScanIds: Set<string>;
  /** Scans whose image is being written. A write can outlast its cancelled import and its scan. */
  imageWriteScanIds: Set<string>;
  /** Calls `processScan` for the stored person. Concurrent calls with the same `scanId` share one run. */
  ensureScanProcessed: (scanId: string) => Promise<ProcessScanResult>;
}

export function createScanContext(context: ServiceContext): ScanContext {
  const activeRuns = new Map<string, Promise<ProcessScanResult>>();
  return {
    ...context,
    pickerFiles: createPickerFiles(context.adapters.imagePicker),
    sharedInputs: createSharedInputs(context),
    importingScanIds: new Set(),
    imageWriteScanIds: new Set(),
    ensureScanProcessed(scanId) {
      const run =
        activeRuns.get(scanId) ??
        processScan(context, scanId, 'stored-person').finally(() => activeRuns.delete(scanId));
      activeRuns.set(scanId, run);
      return run;
    },
  };
}
