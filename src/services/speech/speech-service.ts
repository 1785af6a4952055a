import type { ModelDownloadStatus, TranscriptionOptions, TranscriptionResult } from '../../ports/speech-recognizer';

export type StopCause = 'user' | 'silence' | 'time-limit' | 'system';

export type RecordingResult = TranscriptionResult & { stopCause: StopCause };

export interface SpeechService {
  /** Transcribes with the automatic stops, and plays haptic feedback when recording starts and stops. */
  recordSpeech: (options: TranscriptionOptions) => Promise<RecordingResult>;
  downloadOfflineModel: () => Promise<ModelDownloadStatus>;
}
