import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from './confirmation-dialog';
import { getString } from '../../i18n/get-string';

/** Asks before the screen is left with text. Submitting replaces the route and passes without a prompt. */
export function DiscardGuard({ hasText }: { hasText: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasText, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });
  if (blockedAction === null) return null;
  return (
    <ConfirmationDialog
      title={getString('common.discardText.title')}
      message={getString('common.discardText.message')}
      confirmLabel={getString('common.discard')}
      cancelLabel={getString('common.discardText.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
