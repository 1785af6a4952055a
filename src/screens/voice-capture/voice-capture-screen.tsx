import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { LiveTranscript } from './live-transcript';
import { RecordingControls, ResumeControls } from './recording-controls';
import { useDictation } from './use-dictation';
import { getString } from '../../i18n/get-string';
import { Header } from '../../ui/components/header';
import { Screen } from '../../ui/components/screen';
import { StatusScreen } from '../../ui/components/status-screen';
import { type SpeechProblemProps, useSpeechProblem } from '../../ui/speech/use-speech-problem';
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
      <RecordingControls volume={volume} isListening={isListening} onStop={stopRecording} />
    ) : (
      <ResumeControls
        isInterrupted={result.status !== 'transcribed'}
        onResume={resumeRecording}
        onContinue={submitTranscript}
      />
    );

  return (
    <Screen header={<Header title={getString('voiceCapture.title')} />} footer={footer}>
      <LiveTranscript transcript={transcript} />
    </Screen>
  );
}
