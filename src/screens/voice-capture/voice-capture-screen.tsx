import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { LiveTranscript } from './live-transcript';
import { useDictation } from './use-dictation';
import { Waveform } from './waveform';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/components/button';
import { ButtonRow } from '../../ui/components/button-row';
import { Header } from '../../ui/components/header';
import { Screen } from '../../ui/components/screen';
import { StatusScreen } from '../../ui/components/status-screen';
import { Text } from '../../ui/components/text';
import { type SpeechProblemProps, useSpeechProblem } from '../../ui/speech/use-speech-problem';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import type { ScreenProps } from '../routes';

/** How long "Keep talking" is offered after an automatic stop. */
const RESUME_TIMEOUT_MILLISECONDS = 3000;

function SpeechProblemScreen(problemProps: SpeechProblemProps): ReactElement {
  return <StatusScreen icon="microphone-off" {...useSpeechProblem(problemProps)} />;
}

export function VoiceCaptureScreen({ navigation }: ScreenProps<'VoiceCapture'>): ReactElement {
  const { transcript, volume, isListening, result, resumeRecording, stopRecording } = useDictation();
  const submitTranscript = useCallback(
    () => navigation.replace('Processing', { inputs: [{ source: 'voice', text: transcript }] }),
    [navigation, transcript],
  );
  useFocusEffect(
    useCallback(() => {
      if (result?.status !== 'transcribed' || transcript === '') return;
      if (result.stopCause === 'user') return submitTranscript();
      const timer = setTimeout(submitTranscript, RESUME_TIMEOUT_MILLISECONDS);
      return () => clearTimeout(timer);
    }, [result, transcript, submitTranscript]),
  );

  if (result !== null && transcript === '') {
    return (
      <SpeechProblemScreen
        status={result.status}
        onRetry={resumeRecording}
        onType={() => navigation.replace('TextEntry')}
      />
    );
  }

  const footer =
    result === null ? (
      <>
        <Waveform volume={volume} />
        <Text variant="caption" color="secondaryText" style={styles.status}>
          {translate(isListening ? 'voiceCapture.listening' : 'voiceCapture.starting')}
        </Text>
        <Button icon="stop" label={translate('voiceCapture.stop')} onPress={stopRecording} />
      </>
    ) : (
      <ResumeControls
        isInterrupted={result.status !== 'transcribed'}
        onResume={resumeRecording}
        onContinue={submitTranscript}
      />
    );

  return (
    <Screen header={<Header title={translate('voiceCapture.title')} />} footer={footer}>
      <LiveTranscript transcript={transcript} />
    </Screen>
  );
}

interface ResumeControlsProps {
  isInterrupted: boolean;
  onResume: () => void;
  onContinue: () => void;
}

function ResumeControls({ isInterrupted, onResume, onContinue }: ResumeControlsProps): ReactElement {
  const message = translate(isInterrupted ? 'voiceCapture.interrupted' : 'voiceCapture.continuing');
  useAnnouncement(message);
  return (
    <>
      <Text variant="caption" color={isInterrupted ? 'warning' : 'secondaryText'} style={styles.status}>
        {message}
      </Text>
      <ButtonRow
        buttons={[
          { variant: 'tonal', icon: 'microphone', label: translate('voiceCapture.keepTalking'), onPress: onResume },
          { label: translate('common.continue'), onPress: onContinue },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: SPACING.medium, textAlign: 'center' },
});
