export interface TranscriptionOptions {
  /** Receives the whole transcript after each interim result. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 (silence) to 1. */
  onVolume: (volume: number) => void;
  /** Called when the microphone opens, after any permission prompt. */
  onStart: () => void;
  /** Aborting stops the recording. The result then holds the text recognized so far. */
  signal: AbortSignal;
}

export type TranscriptionResult =
  /** `transcript` is empty when no speech was recognized. */
  | { status: 'transcribed'; transcript: string }
  | { status: 'permission-denied' }
  /** The offline model is not installed; `downloadOfflineModel` can request it. */
  | { status: 'model-missing' }
  /** The device cannot recognize speech without a server. */
  | { status: 'unsupported' }
  /** The system's dictation service is turned off. */
  | { status: 'service-disabled' }
  /** A transient failure. `transcript` holds the text recognized before it. */
  | { status: 'failed'; transcript: string };

export type ModelDownloadStatus = 'installed' | 'pending' | 'failed';

export interface SpeechRecognizer {
  /** Requests permission, then recognizes speech on the device until `signal` aborts or the OS stops. Never rejects. */
  transcribeSpeech: (options: TranscriptionOptions) => Promise<TranscriptionResult>;
  /** Asks the OS to download its offline model. */
  downloadOfflineModel: () => Promise<ModelDownloadStatus>;
}
