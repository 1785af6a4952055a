import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { TranscriptionOptions } from '../../ports/speech-recognizer';
import type { RecordingResult } from '../../services/speech/speech-service';
import { useServices } from '../state/services-context';

type RecorderStatus = 'idle' | 'starting' | 'listening';

interface RecordingListeners extends Pick<TranscriptionOptions, 'onTranscript'> {
  onVolume?: TranscriptionOptions['onVolume'];
  onResult: (result: RecordingResult) => void;
}

interface Recorder {
  status: RecorderStatus;
  /** Does nothing while a recording is in progress. */
  startRecording: (listeners: RecordingListeners) => void;
  stopRecording: () => void;
}

/** Records speech while the screen is focused. */
export function useRecorder(): Recorder {
  const { speech } = useServices();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const controllerRef = useRef<AbortController | null>(null);

  const startRecording = useCallback(
    ({ onTranscript, onVolume, onResult }: RecordingListeners) => {
      if (controllerRef.current !== null) return;
      controllerRef.current = new AbortController();
      setStatus('starting');
      const recording = speech.recordSpeech({
        onTranscript,
        onVolume: (volume) => onVolume?.(volume),
        onStart: () => setStatus('listening'),
        signal: controllerRef.current.signal,
      });
      void recording.then((result) => {
        controllerRef.current = null;
        setStatus('idle');
        onResult(result);
      });
    },
    [speech],
  );
  const stopRecording = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  return { status, startRecording, stopRecording };
}
