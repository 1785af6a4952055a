import { importScans } from './import-scans';
import { processScan } from './process-scan';
import type { ScanContext } from './scan-context';
import type { ScanService } from './scan-service';
import { listDrafts } from '../../storage/draft-repository';
import { hasUnsavedScans, listScans } from '../../storage/scan-history';
import { getScan } from '../../storage/scan-repository';
import { updateSettings } from '../../storage/settings-repository';

export function createScanService(context: ScanContext): ScanService {
  const { adapters, connection } = context;
  return {
    importScans: (inputs, options) => importScans(context, inputs, options),
    processScan: context.ensureScanProcessed,
    async selectRosterPerson(scanId, personName) {
      if (personName === null) return processScan(context, scanId, 'everyone');
      try {
        await connection.runTransaction((transaction) => updateSettings(transaction, { rosterName: personName }));
      } catch {
        return { status: 'storage-failed' };
      }
      return processScan(context, scanId, 'stored-person');
    },
    takeSharedInputs: context.sharedInputs.takeInputs,
    listScans: (request) => listScans(connection, request),
    hasUnsavedScans: () => hasUnsavedScans(connection),
    async getScanDetail(scanId) {
      // Both reads enter the connection's queue together, so no transaction commits between them.
      const [scan, drafts] = await Promise.all([getScan(connection, scanId), listDrafts(connection, scanId)]);
      return scan && { scan, drafts };
    },
    resolveImageUri: adapters.imageStore.resolveImageUri,
  };
}
