import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';

import { ProgressScreen } from './progress-screen';
import { RosterPrompt } from './roster-prompt';
import { UnresolvedScan } from './unresolved-scan';
import type { ProcessScanResult } from '../../services/scans/scan-service';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import type { ScreenProps } from '../routes';

interface ScanStepProps extends Pick<ScreenProps<'Processing'>, 'navigation'> {
  scanId: string;
  queuedScanIds?: string[];
  /** Without it, the scan is processed on mount. */
  initialResult?: ProcessScanResult;
}

/** Takes a stored scan to Review, through the roster prompt or a failure where there is one. */
export function ScanStep({ navigation, scanId, queuedScanIds, initialResult }: ScanStepProps): ReactElement {
  const { scans } = useServices();
  const processing = useServiceMutation((rosterAnswer?: { personName: string | null }) =>
    rosterAnswer ? scans.selectRosterPerson(scanId, rosterAnswer.personName) : scans.processScan(scanId),
  );
  const { mutate: processScan } = processing;
  useEffect(() => {
    if (initialResult === undefined) processScan(undefined);
  }, [initialResult, processScan]);

  const latestResult = processing.isError ? ({ status: 'storage-failed' } as const) : processing.data;
  const result = processing.isIdle ? initialResult : latestResult;
  const hasDrafts = result?.status === 'processed' && result.draftCount > 0;
  useFocusEffect(
    useCallback(() => {
      if (hasDrafts) navigation.replace('Review', { scanId, queuedScanIds });
    }, [hasDrafts, navigation, scanId, queuedScanIds]),
  );

  if (result === undefined || hasDrafts) return <ProgressScreen onCancel={() => navigation.goBack()} />;
  if (result.status === 'person-required') {
    return <RosterPrompt personNames={result.personNames} onSelect={(personName) => processScan({ personName })} />;
  }
  // Above the draft limit, keeping every person's events leaves the roster prompt open.
  const isRetryable =
    result.status === 'recognition-failed' ||
    result.status === 'storage-failed' ||
    processing.variables?.personName === null;
  return (
    <UnresolvedScan
      navigation={navigation}
      scanId={scanId}
      queuedScanIds={queuedScanIds}
      problem={result.status === 'processed' ? null : result}
      onRetry={isRetryable ? () => processScan(undefined) : null}
    />
  );
}
