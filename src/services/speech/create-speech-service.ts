import { createAutoStop } from './auto-stop';
import type { RecordingResult, SpeechService, StopCause } from './speech-service';
import type { Adapters } from '../../ports/adapters';
import type { TranscriptionOptions } from '../../ports/speech-recognizer';
import type { ServiceContext } from '../service-context';

async function recordSpeech(
  { haptics, speechRecognizer }: Adapters,
  options: TranscriptionOptions,
): Promise<RecordingResult> {
  const controller = new AbortController();
  let stopCause: StopCause | undefined;
  let hasStarted = false;

  function stopRecording(cause: StopCause): void {
    stopCause ??= cause;
    controller.abort();
  }

  const autoStop = createAutoStop(stopRecording);
  options.signal.addEventListener('abort', () => stopRecording('user'));
  if (options.signal.aborted) stopRecording('user');

  const result = await speechRecognizer.transcribeSpeech({
    signal: controller.signal,
    onStart() {
      hasStarted = true;
      autoStop.startTimers();
      haptics.playFeedback('recording-started');
      options.onStart();
    },
    onTranscript(transcript) {
      autoStop.handleTranscript(transcript);
      options.onTranscript(transcript);
    },
    onVolume(volume) {
      autoStop.handleVolume(volume);
      options.onVolume(volume);
    },
  });
  autoStop.clearTimers();
  if (hasStarted) haptics.playFeedback('recording-stopped');
  return { ...result, stopCause: stopCause ?? 'system' };
}

export function createSpeechService({ adapters }: ServiceContext): SpeechService {
  return {
    recordSpeech: (options) => recordSpeech(adapters, options),
    downloadOfflineModel: adapters.speechRecognizer.downloadOfflineModel,
  };
}
