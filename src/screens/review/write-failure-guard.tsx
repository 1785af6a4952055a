import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useReview, useReviewState } from './state/review-context';
import { translate } from '../../i18n/translate';
import { ConfirmationDialog } from '../../ui/dialogs/confirmation-dialog';

/** Retries failed writes when the user leaves, and asks before it lets go of edits that still cannot be stored. */
export function WriteFailureGuard(): ReactElement | null {
  const navigation = useNavigation();
  const { flushWrites } = useReview().store.getState();
  const hasWriteFailed = useReviewState((state) => state.hasWriteFailed);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function leaveAfterRetry(action: NavigationAction): Promise<void> {
    if (await flushWrites()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  usePreventRemove(hasWriteFailed, ({ data }) => void leaveAfterRetry(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmationDialog
      title={translate('review.writeFailure.leaveTitle')}
      message={translate('review.writeFailure.message')}
      confirmLabel={translate('review.writeFailure.leave')}
      cancelLabel={translate('review.writeFailure.stay')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
