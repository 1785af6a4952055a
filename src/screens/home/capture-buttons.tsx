import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../../i18n/translate';
import { ButtonRow } from '../../ui/components/button-row';
import { IconButton } from '../../ui/components/icon-button';
import { MAIN_BUTTON_SIZE, useColors } from '../../ui/theme';
import type { ScreenProps } from '../routes';

export function CaptureButtons({ navigation }: Pick<ScreenProps<'Home'>, 'navigation'>): ReactElement {
  const colors = useColors();
  return (
    <ButtonRow
      buttons={[
        { icon: 'camera', label: translate('home.snap'), onPress: () => navigation.navigate('CaptureSource') },
        { icon: 'microphone', label: translate('home.speak'), onPress: () => navigation.navigate('VoiceCapture') },
      ]}
    >
      <IconButton
        icon="keyboard-outline"
        color="primary"
        label={translate('home.type')}
        onPress={() => navigation.navigate('TextEntry')}
        style={[styles.typeButton, { backgroundColor: colors.primaryContainer }]}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  typeButton: { minWidth: MAIN_BUTTON_SIZE, minHeight: MAIN_BUTTON_SIZE },
});
