import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from './confirmation-dialog';
import { translate } from '../../i18n/translate';

/** Asks before the screen is left with text. Submitting replaces the route and passes without a question. */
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
      title={translate('common.discardText.title')}
      message={translate('common.discardText.message')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('common.discardText.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
