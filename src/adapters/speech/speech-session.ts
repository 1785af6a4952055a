import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createTranscriptBuffer } from './transcript-buffer';
import type { TranscriptionOptions } from '../../ports/speech-recognizer';

export type SessionLibrary = Pick<typeof ExpoSpeechRecognitionModule, 'abort' | 'addListener' | 'start' | 'stop'>;

export interface SessionResult {
  transcript: string;
  errorCode: ExpoSpeechRecognitionErrorCode | null;
}

const START_TIMEOUT_MILLISECONDS = 10_000;
/** Time allowed for the `end` event after a stop or an error. iOS omits the event when initialization fails. */
const END_TIMEOUT_MILLISECONDS = 1500;
const VOLUME_INTERVAL_MILLISECONDS = 100;
const MIN_NATIVE_VOLUME = -2;
const MAX_NATIVE_VOLUME = 10;
/** These codes report only that no further text was recognized. */
const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

/** Android exceeds the documented range. */
function normalizeVolume(nativeVolume: number): number {
  return Math.min(Math.max((nativeVolume - MIN_NATIVE_VOLUME) / (MAX_NATIVE_VOLUME - MIN_NATIVE_VOLUME), 0), 1);
}

/** Runs one on-device recognition. Resolves once, with the microphone closed and every listener removed. */
export function runSpeechSession(
  library: SessionLibrary,
  locale: string,
  { onStart, onTranscript, onVolume, signal }: TranscriptionOptions,
): Promise<SessionResult> {
  return new Promise((resolve) => {
    const transcriptBuffer = createTranscriptBuffer();
    let phase: 'starting' | 'recording' | 'ending' = 'starting';
    let errorCode: SessionResult['errorCode'] = null;
    let timer = setTimeout(abortSession, START_TIMEOUT_MILLISECONDS);

    function finishSession(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopRecording);
      for (const subscription of subscriptions) subscription.remove();
      resolve({ transcript: transcriptBuffer.getText(), errorCode: phase === 'starting' ? 'unknown' : errorCode });
    }

    function abortSession(): void {
      finishSession();
      library.abort();
    }

    function waitForEnd(): void {
      phase = 'ending';
      clearTimeout(timer);
      timer = setTimeout(abortSession, END_TIMEOUT_MILLISECONDS);
    }

    /** Deferred while starting: on iOS, a `stop` that overtakes `start` leaves the microphone open. */
    function stopRecording(): void {
      if (phase !== 'recording') return;
      waitForEnd();
      library.stop();
    }

    const subscriptions = [
      library.addListener('start', () => {
        if (phase !== 'starting') return;
        phase = 'recording';
        clearTimeout(timer);
        if (signal.aborted) stopRecording();
        else onStart();
      }),
      library.addListener('result', ({ results, isFinal }) => {
        transcriptBuffer.addResult(results[0]?.transcript ?? '', isFinal);
        onTranscript(transcriptBuffer.getText());
      }),
      library.addListener('volumechange', ({ value }) => onVolume(normalizeVolume(value))),
      library.addListener('error', ({ error }) => {
        // Android can answer `stop` with the error `client`. `aborted` belongs to the previous session.
        if (phase === 'ending' || error === 'aborted') return;
        if (!SILENCE_ERROR_CODES.includes(error)) errorCode = error;
        waitForEnd();
      }),
      library.addListener('end', () => {
        // Android can emit `end` twice, so one that precedes `start` belongs to the previous session.
        if (phase !== 'starting') finishSession();
      }),
    ];
    signal.addEventListener('abort', stopRecording);
    library.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MILLISECONDS },
    });
  });
}
