import { createFakePermissionGate, createPermissionGateState, type PermissionGateState } from './fake-permission-gate';
import { createListenerSet } from './listener-set';
import type {
  ModelDownloadStatus,
  SpeechRecognizer,
  TranscriptionOptions,
  TranscriptionResult,
} from '../../src/ports/speech-recognizer';

export interface SpeechRecognizerState extends PermissionGateState {
  availability: 'available' | 'model-missing' | 'unsupported' | 'service-disabled';
  /** Queue with one utterance for each recording. When it is empty, the user is silent. */
  utterances: string[];
  wordIntervalMilliseconds: number;
  /** What follows an utterance: `silence` until the signal aborts, or a `failure`. */
  utteranceEnding: 'silence' | 'failure';
  downloadStatus: ModelDownloadStatus;
  isRecording: boolean;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  state: SpeechRecognizerState;
  /** Emits `utterance` word by word in the current recording, or queues it for the next one. */
  speakUtterance: (utterance: string) => void;
}

export function createSpeechRecognizerState(overrides: Partial<SpeechRecognizerState> = {}): SpeechRecognizerState {
  return {
    ...createPermissionGateState(),
    availability: 'available',
    utterances: [],
    wordIntervalMilliseconds: 1,
    utteranceEnding: 'silence',
    downloadStatus: 'installed',
    isRecording: false,
    ...overrides,
  };
}

/** Varies with the length of `word`, so that a waveform moves. */
function getWordVolume(word: string): number {
  return Math.min(0.5 + word.length * 0.05, 1);
}

export function createFakeSpeechRecognizer(state = createSpeechRecognizerState()): FakeSpeechRecognizer {
  const utteranceListeners = createListenerSet<string>();

  function recordSpeech({
    onStart,
    onTranscript,
    onVolume,
    signal,
  }: TranscriptionOptions): Promise<TranscriptionResult> {
    return new Promise((resolve) => {
      const emittedWords: string[] = [];
      const queuedWords: string[] = [];
      let timer: ReturnType<typeof setInterval> | undefined;

      function stopRecording(status: 'transcribed' | 'failed'): void {
        clearInterval(timer);
        unsubscribe();
        state.isRecording = utteranceListeners.hasListeners();
        resolve({ status, transcript: emittedWords.join(' ') });
      }

      function endUtterance(): void {
        clearInterval(timer);
        onVolume(0);
        if (state.utteranceEnding === 'failure') stopRecording('failed');
      }

      function emitNextWord(): void {
        const word = queuedWords.shift();
        if (word === undefined) return endUtterance();
        emittedWords.push(word);
        onVolume(getWordVolume(word));
        onTranscript(emittedWords.join(' '));
      }

      function startUtterance(utterance: string): void {
        queuedWords.push(...(utterance.match(/\S+/g) ?? []));
        clearInterval(timer);
        timer = setInterval(emitNextWord, state.wordIntervalMilliseconds);
      }

      const unsubscribe = utteranceListeners.addListener(startUtterance);
      signal.addEventListener('abort', () => stopRecording('transcribed'));
      state.isRecording = true;
      startUtterance(state.utterances.shift() ?? '');
      onStart();
    });
  }

  return {
    state,
    async transcribeSpeech(options) {
      if (state.availability !== 'available') return { status: state.availability };
      const permission = await createFakePermissionGate(state).requestPermission();
      if (permission !== 'granted') return { status: 'permission-denied' };
      if (options.signal.aborted) return { status: 'transcribed', transcript: '' };
      return recordSpeech(options);
    },
    async downloadOfflineModel() {
      if (state.downloadStatus === 'installed') state.availability = 'available';
      return state.downloadStatus;
    },
    speakUtterance(utterance) {
      if (utteranceListeners.hasListeners()) utteranceListeners.callListeners(utterance);
      else state.utterances.push(utterance);
    },
  };
}
