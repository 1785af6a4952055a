import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DialogModal } from './dialog-modal';
import { getString } from '../../i18n/get-string';
import { Button, type ButtonProps } from '../components/button';
import { Text } from '../components/text';
import { RADIUS, SPACING, useColors } from '../theme';

interface DialogProps {
  title: string;
  message?: string;
  /** Rendered as `text` buttons unless they set `variant`. */
  actions: ButtonProps[];
  /** Called for the backdrop and the system's back action. */
  onDismiss: () => void;
  /** On a narrow window, it takes precedence over the margins. */
  minWidth?: number;
  children?: ReactNode;
}

export function createCancelAction(onPress: () => void, label: string = getString('common.cancel')): ButtonProps {
  return { label, variant: 'neutral', onPress };
}

/** Visible while mounted. `children` render in a portal, outside the contexts of the navigator and the screen. */
export function Dialog({ title, message, actions, onDismiss, minWidth, children }: DialogProps): ReactElement {
  const colors = useColors();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <DialogModal
      title={title}
      onDismiss={onDismiss}
      dialogStyle={styles.dialog}
      style={[styles.modal, { paddingBottom: SPACING.large + keyboardHeight }]}
      contentContainerStyle={[styles.container, { minWidth, backgroundColor: colors.surface }]}
    >
      {/* On iOS, a bounce would cancel a drag inside the dialog. */}
      <ScrollView tabIndex={0} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="text" isCompact {...action} />
        ))}
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  modal: { padding: SPACING.large },
  container: { alignSelf: 'center', width: '100%', maxWidth: 420, maxHeight: '100%', borderRadius: RADIUS.sheet },
  dialog: { flexShrink: 1 },
  heading: { gap: SPACING.small, padding: SPACING.extraLarge, paddingBottom: SPACING.small },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    padding: SPACING.medium,
  },
});
