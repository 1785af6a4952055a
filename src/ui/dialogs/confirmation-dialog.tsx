import type { ReactElement } from 'react';

import { createCancelAction, Dialog } from './dialog';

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
  cancelLabel,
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
        createCancelAction(onDismiss, cancelLabel),
        { label: confirmLabel, variant: 'destructive', onPress: confirmAction },
      ]}
    />
  );
}
