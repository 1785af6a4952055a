import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getString } from '../../../i18n/get-string';
import { HeaderFrame } from '../../../ui/components/header';
import { ScreenFrame } from '../../../ui/components/screen';
import { DialogModal } from '../../../ui/dialogs/dialog-modal';

interface FullScreenDialogProps {
  title: string;
  /** A control at the end of the header. */
  trailing?: ReactNode;
  footer: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Unlike a centered dialog, it does not move its controls when the height of its content changes. */
export function FullScreenDialog({
  title,
  trailing,
  footer,
  onDismiss,
  children,
}: FullScreenDialogProps): ReactElement {
  const closeAction = { icon: 'close', label: getString('common.close'), onPress: onDismiss } as const;
  return (
    <DialogModal
      title={title}
      onDismiss={onDismiss}
      style={styles.modal}
      contentContainerStyle={styles.container}
      dialogStyle={styles.dialog}
    >
      <ScreenFrame
        header={<HeaderFrame title={title} leadingAction={closeAction} trailing={trailing} />}
        footer={footer}
      >
        {children}
      </ScreenFrame>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, the inner layer of Paper's modal surface grows only for `height`, not for `flex`.
  container: { height: '100%' },
  dialog: { flex: 1 },
});
