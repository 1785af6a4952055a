import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Waveform } from './waveform';
import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { ButtonRow } from '../../ui/components/button-row';
import { Text } from '../../ui/components/text';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

interface RecordingControlsProps {
  volume: SharedValue<number>;
  isListening: boolean;
  onStop: () => void;
}

/** Announces nothing, because the microphone would record the screen reader. */
export function RecordingControls({ volume, isListening, onStop }: RecordingControlsProps): ReactElement {
  return (
    <>
      <Waveform volume={volume} />
      <Text variant="caption" color="secondaryText" style={styles.status}>
        {getString(isListening ? 'voiceCapture.listening' : 'voiceCapture.starting')}
      </Text>
      <Button icon="stop" label={getString('voiceCapture.stop')} onPress={onStop} />
    </>
  );
}

interface ResumeControlsProps {
  isInterrupted: boolean;
  onResume: () => void;
  onContinue: () => void;
}

export function ResumeControls({ isInterrupted, onResume, onContinue }: ResumeControlsProps): ReactElement {
  const message = getString(isInterrupted ? 'voiceCapture.interrupted' : 'voiceCapture.continuing');
  useAnnouncement(message);
  return (
    <>
      <Text variant="caption" color={isInterrupted ? 'warning' : 'secondaryText'} style={styles.status}>
        {message}
      </Text>
      <ButtonRow
        buttons={[
          { variant: 'tonal', icon: 'microphone', label: getString('voiceCapture.keepTalking'), onPress: onResume },
          { label: getString('common.continue'), onPress: onContinue },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: SPACING.medium, textAlign: 'center' },
});
