import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';
import { Modal, type ModalProps, Portal } from 'react-native-paper';

import { useDialogRegistration } from './dialog-host';
import { getString } from '../../i18n/get-string';
import { useAnnouncement } from '../use-announcement';

interface DialogModalProps extends Pick<ModalProps, 'children' | 'contentContainerStyle' | 'style'> {
  title: string;
  dialogStyle: ViewStyle;
  onDismiss: () => void;
}

/** The behavior of every dialog. It closes when a share or a reminder opens another screen, which it would cover. */
export function DialogModal({
  title,
  dialogStyle,
  onDismiss,
  children,
  ...styleProps
}: DialogModalProps): ReactElement {
  const navigation = useNavigation();
  useDialogRegistration();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => navigation.addListener('blur', () => onDismiss()), [navigation, onDismiss]);
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} overlayAccessibilityLabel={getString('common.closeDialog')} {...styleProps}>
        <View role="dialog" aria-modal aria-label={title} style={dialogStyle}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}
