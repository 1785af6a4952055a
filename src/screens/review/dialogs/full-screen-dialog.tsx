import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { getString } from '../../../i18n/get-string';
import { IconButton } from '../../../ui/components/icon-button';
import { ScreenFrame } from '../../../ui/components/screen';
import { Text } from '../../../ui/components/text';
import { useDialogRegistration } from '../../../ui/dialogs/dialog-host';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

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
  useDialogRegistration();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={getString('common.close')} onPress={onDismiss} />
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={getString('common.closeDialog')}
        style={styles.modal}
        contentContainerStyle={styles.fill}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <ScreenFrame header={header} footer={footer}>
            {children}
          </ScreenFrame>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.extraSmall },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
