import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { RecordingResult } from '../../services/speech/speech-service';
import { Dialog } from '../../ui/dialogs/dialog';
import { useRecorder } from '../../ui/speech/use-recorder';
import { type SpeechProblemProps, useSpeechProblem } from '../../ui/speech/use-speech-problem';

interface VoiceSearch {
  isRecording: boolean;
  /** The text of the current recording so far. */
  transcript: string;
  toggleRecording: () => void;
  /** Explains a recording that produced no text. */
  dialog: ReactElement | null;
}

function SpeechProblemDialog({
  onDismiss,
  ...problemProps
}: SpeechProblemProps & { onDismiss: () => void }): ReactElement {
  return <Dialog {...useSpeechProblem(problemProps)} onDismiss={onDismiss} />;
}

/** `onType` is called when the user chooses to type after a failure. */
export function useVoiceSearch(onChangeQuery: (query: string) => void, onType: () => void): VoiceSearch {
  const navigation = useNavigation();
  const { status, startRecording, stopRecording } = useRecorder();
  const [transcript, setTranscript] = useState('');
  const [problemStatus, setProblemStatus] = useState<RecordingResult['status'] | null>(null);
  const closeDialog = (): void => setProblemStatus(null);
  const isRecording = status !== 'idle';

  function applyRecordingResult(result: RecordingResult): void {
    if ('transcript' in result && result.transcript.trim() !== '') onChangeQuery(result.transcript);
    else if (navigation.isFocused()) setProblemStatus(result.status);
  }

  function applyTranscript(text: string): void {
    setTranscript(text);
    onChangeQuery(text);
  }

  function startVoiceSearch(): void {
    closeDialog();
    setTranscript('');
    startRecording({ onTranscript: applyTranscript, onResult: applyRecordingResult });
  }

  function startTyping(): void {
    closeDialog();
    onType();
  }

  return {
    isRecording,
    transcript,
    toggleRecording: isRecording ? stopRecording : startVoiceSearch,
    dialog: problemStatus && (
      <SpeechProblemDialog
        status={problemStatus}
        onRetry={startVoiceSearch}
        onType={startTyping}
        onDismiss={closeDialog}
      />
    ),
  };
}
