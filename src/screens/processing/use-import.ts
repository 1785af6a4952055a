import { useEffect, useState } from 'react';

import type { ImportResult, ScanInput } from '../../services/scans/scan-service';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';

interface ImportState {
  /** `undefined` while the import is in progress. */
  result: ImportResult | undefined;
  completedCount: number;
  cancelImport: () => void;
  retryImport: () => void;
}

function createFailedResult(inputs: ScanInput[]): ImportResult {
  return { status: 'completed', items: inputs.map(() => ({ scanId: null, result: { status: 'storage-failed' } })) };
}

/** Imports `inputs` on mount. Unmounting does not cancel the import, and `onResult` is still called. */
export function useImport(inputs: ScanInput[], onResult: (result: ImportResult) => void): ImportState {
  const { scans } = useServices();
  const [abortController] = useState(() => new AbortController());
  const [completedCount, setCompletedCount] = useState(0);
  const options = { onProgress: (count: number) => setCompletedCount(count), signal: abortController.signal };
  const { mutate: startImport, data: result } = useServiceMutation(
    () => scans.importScans(inputs, options).catch(() => createFailedResult(inputs)),
    onResult,
  );
  useEffect(() => startImport(), [startImport]);
  return { result, completedCount, cancelImport: () => abortController.abort(), retryImport: startImport };
}
