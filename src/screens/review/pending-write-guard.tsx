import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useReview, useReviewState } from './state/review-context';
import { getString } from '../../i18n/get-string';
import { ConfirmationDialog } from '../../ui/dialogs/confirmation-dialog';
import { useShowSnackbar } from '../../ui/snackbar';
import { useRefreshQueries } from '../../ui/state/queries';

/** A write can outlast the screen. The screen below then shows its result or its failure. */
function useFlushOnUnmount(): void {
  const { store } = useReview();
  const refreshQueries = useRefreshQueries();
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    async function finishWrites(): Promise<void> {
      if (await store.getState().flushWrites()) return refreshQueries();
      const action = { label: getString('common.retry'), onPress: () => void finishWrites() };
      showSnackbar({ message: getString('review.writeFailure.message'), action });
    }
    return () => {
      if (Object.keys(store.getState().editedDrafts).length > 0) void finishWrites();
    };
  }, [refreshQueries, showSnackbar, store]);
}

/** Retries failed writes when the user leaves, and asks for confirmation if they fail again. */
export function PendingWriteGuard(): ReactElement | null {
  const navigation = useNavigation();
  const { flushWrites } = useReview().store.getState();
  const hasWriteFailed = useReviewState((state) => state.hasWriteFailed);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function leaveAfterRetry(action: NavigationAction): Promise<void> {
    if (await flushWrites()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  useFlushOnUnmount();
  usePreventRemove(hasWriteFailed, ({ data }) => void leaveAfterRetry(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmationDialog
      title={getString('review.writeFailure.leaveTitle')}
      message={getString('review.writeFailure.message')}
      confirmLabel={getString('review.writeFailure.leave')}
      cancelLabel={getString('review.writeFailure.stay')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
