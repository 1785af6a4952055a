import { Mutex } from 'async-mutex';

import type { LifecycleService } from './lifecycle-service';
import { compactSearchIndex } from '../../storage/search/search-archive';
import { resumeInterruptedScans } from '../scans/resume-scans';
import type { ScanContext } from '../scans/scan-context';
import { deleteOrphanedImages } from '../scans/scan-images';
import type { SyncService } from '../sync/sync-service';

export function createLifecycleService(context: ScanContext, sync: SyncService): LifecycleService {
  const resumptionMutex = new Mutex();
  return {
    openStorage: context.connection.openDatabase,
    async reconcileState() {
      const [, resumption] = await Promise.allSettled([
        sync.reconcileEvents().finally(() => deleteOrphanedImages(context)),
        resumptionMutex.runExclusive(() => resumeInterruptedScans(context)),
      ]);
      return { discardedScanCount: resumption.status === 'fulfilled' ? resumption.value : 0 };
    },
    compactStorage: () => compactSearchIndex(context.connection).catch(() => undefined),
  };
}
