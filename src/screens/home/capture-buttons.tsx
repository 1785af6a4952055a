import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getString } from '../../i18n/get-string';
import { ButtonRow } from '../../ui/components/button-row';
import { IconButton } from '../../ui/components/icon-button';
import { MAIN_BUTTON_SIZE, useColors } from '../../ui/theme';
import type { ScreenProps } from '../routes';

export function CaptureButtons({ navigation }: Pick<ScreenProps<'Home'>, 'navigation'>): ReactElement {
  const colors = useColors();
  return (
    <ButtonRow
      buttons={[
        { icon: 'camera', label: getString('home.snap'), onPress: () => navigation.navigate('CaptureSource') },
        { icon: 'microphone', label: getString('home.speak'), onPress: () => navigation.navigate('VoiceCapture') },
      ]}
    >
      <IconButton
        icon="keyboard-outline"
        color="primary"
        label={getString('home.type')}
        onPress={() => navigation.navigate('TextEntry')}
        style={[styles.typeButton, { backgroundColor: colors.primaryContainer }]}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  typeButton: { minWidth: MAIN_BUTTON_SIZE, minHeight: MAIN_BUTTON_SIZE },
});
