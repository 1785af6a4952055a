import type { ReactElement } from 'react';

import { describeProblem, type ScanProblem } from './scan-problem';
import { getString } from '../../i18n/get-string';
import type { ButtonProps } from '../../ui/components/button';
import { StatusScreen } from '../../ui/components/status-screen';
import { SourcePreview } from '../../ui/scans/source-preview';
import { useScanDetailQuery } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useDeleteMutation } from '../../ui/state/use-delete-mutation';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import type { ScreenProps } from '../routes';
import { openNextQueuedScan } from '../scan-queue';

interface UnresolvedScanProps extends Pick<ScreenProps<'Processing'>, 'navigation'> {
  scanId: string;
  queuedScanIds: string[] | undefined;
  /** `null` when processing succeeded and found no event. */
  problem: ScanProblem | null;
  /** `null` when another attempt would give the same result. */
  onRetry: (() => void) | null;
}

/** Offers the next steps for a stored scan that has no drafts. */
export function UnresolvedScan({
  navigation,
  scanId,
  queuedScanIds,
  problem,
  onRetry,
}: UnresolvedScanProps): ReactElement {
  const { drafts, sync } = useServices();
  const scan = useScanDetailQuery(scanId).data?.scan;

  function leaveScan(): void {
    if (navigation.isFocused() && !openNextQueuedScan(navigation, queuedScanIds)) navigation.goBack();
  }

  const creation = useServiceMutation(
    () => drafts.createBlankDraft(scanId),
    () => navigation.isFocused() && navigation.replace('Review', { scanId, isBlank: true, queuedScanIds }),
  );
  const deletion = useDeleteMutation(() => sync.deleteScan(scanId), leaveScan);

  const isDisabled = creation.isPending || deletion.isPending;
  const actions: ButtonProps[] = onRetry
    ? [
        { label: getString('common.retry'), onPress: onRetry },
        { label: getString('processing.keepForLater'), onPress: leaveScan },
      ]
    : [{ label: getString('processing.createBlank'), isDisabled, onPress: creation.mutate }];
  const description = problem
    ? describeProblem(problem)
    : {
        title: getString('processing.problem.no-events.title'),
        message: getString('processing.problem.no-events.message'),
      };
  return (
    <StatusScreen
      icon={problem ? 'alert-circle-outline' : 'calendar-search'}
      {...description}
      actions={[
        ...actions,
        { variant: 'destructive', label: getString('common.discard'), isDisabled, onPress: deletion.mutate },
      ]}
    >
      {scan && <SourcePreview scan={scan} onOpenImage={() => navigation.navigate('ImageViewer', { scanId })} />}
    </StatusScreen>
  );
}
