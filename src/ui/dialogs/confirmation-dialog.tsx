import type { ReactElement } from 'react';

import { Dialog } from './dialog';
import { getString } from '../../i18n/get-string';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called whenever the dialog closes, before `onConfirm` too. */
  onDismiss: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = getString('common.cancel'),
  onConfirm,
  onDismiss,
}: ConfirmationDialogProps): ReactElement {
  function confirmAction(): void {
    onDismiss();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onDismiss}
      actions={[
        { label: cancelLabel, variant: 'neutral', onPress: onDismiss },
        { label: confirmLabel, variant: 'destructive', onPress: confirmAction },
      ]}
    />
  );
}
