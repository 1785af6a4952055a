import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { RecordingResult } from '../../services/speech/speech-service';
import { useRecorder } from '../../ui/speech/use-recorder';

type DictationResult = Pick<RecordingResult, 'status' | 'stopCause'>;

interface Dictation {
  /** The text of every recording so far. */
  transcript: string;
  volume: SharedValue<number>;
  isListening: boolean;
  /** The result of the last recording, or `null` while one is in progress. */
  result: DictationResult | null;
  /** Starts another recording, which appends to `transcript`. */
  resumeRecording: () => void;
  stopRecording: () => void;
}

/** Starts recording on mount. */
export function useDictation(): Dictation {
  const navigation = useNavigation();
  const { status, startRecording, stopRecording } = useRecorder();
  const [transcript, setTranscript] = useState('');
  const [result, setResult] = useState<DictationResult | null>(null);
  const volume = useSharedValue(0);

  const recordSegment = useCallback(
    (prefix: string) => {
      const updateTranscript = (segment: string): void => setTranscript(`${prefix} ${segment.trim()}`.trim());
      startRecording({
        onTranscript: updateTranscript,
        onVolume: (level) => volume.set(level),
        onResult: (recordingResult) => {
          if ('transcript' in recordingResult) updateTranscript(recordingResult.transcript);
          volume.set(0);
          // A screen that opens above this one interrupts the recording, possibly in mid-sentence.
          setResult(navigation.isFocused() ? recordingResult : { status: 'failed', stopCause: 'system' });
        },
      });
    },
    [navigation, startRecording, volume],
  );
  useEffect(() => recordSegment(''), [recordSegment]);

  return {
    transcript,
    volume,
    isListening: status === 'listening',
    result: status === 'idle' ? result : null,
    resumeRecording: () => recordSegment(transcript),
    stopRecording,
  };
}
