import type { StorageStatus } from '../../storage/prepare-database';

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
  /** Compacts the search index in short steps, without blocking other calls. Never rejects: the next call resumes. */
  compactStorage: () => Promise<void>;
}
