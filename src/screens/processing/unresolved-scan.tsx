import type { ReactElement } from 'react';

import { describeProblem, type ScanProblem } from './scan-problem';
import { translate } from '../../i18n/translate';
import type { ButtonProps } from '../../ui/components/button';
import { StatusScreen } from '../../ui/components/status-screen';
import { useShowSnackbar } from '../../ui/snackbar';
import { useServices } from '../../ui/state/services-context';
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
  const showSnackbar = useShowSnackbar();

  function leaveScan(): void {
    if (navigation.isFocused() && !openNextQueuedScan(navigation, queuedScanIds)) navigation.goBack();
  }

  const creation = useServiceMutation(
    () => drafts.createBlankDraft(scanId),
    () => navigation.isFocused() && navigation.replace('Review', { scanId, isBlank: true, queuedScanIds }),
  );
  const deletion = useServiceMutation(
    () => sync.deleteScan(scanId),
    ({ status }) => (status === 'deleted' ? leaveScan() : showSnackbar({ message: translate('event.deleteFailed') })),
  );

  const isDisabled = creation.isPending || deletion.isPending;
  const actions: ButtonProps[] = onRetry
    ? [
        { label: translate('common.retry'), onPress: onRetry },
        { label: translate('processing.keepForLater'), onPress: leaveScan },
      ]
    : [{ label: translate('processing.createBlank'), isDisabled, onPress: creation.mutate }];
  const description = problem
    ? describeProblem(problem)
    : {
        title: translate('processing.problem.no-events.title'),
        message: translate('processing.problem.no-events.message'),
      };
  return (
    <StatusScreen
      icon={problem ? 'alert-circle-outline' : 'calendar-search'}
      {...description}
      actions={[
        ...actions,
        { variant: 'destructive', label: translate('common.discard'), isDisabled, onPress: deletion.mutate },
      ]}
    />
  );
}
