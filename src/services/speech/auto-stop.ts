const FIRST_WORD_TIMEOUT_MILLISECONDS = 5_000;
const SILENCE_TIMEOUT_MILLISECONDS = 2_000;
const MAX_RECORDING_MILLISECONDS = 60_000;
/** The background volume is the minimum of this many recent samples, so it follows the noise of the room. */
const BACKGROUND_SAMPLE_COUNT = 30;
/** A sample that exceeds the background volume by more than this value is speech. */
const SPEECH_VOLUME_MARGIN = 0.25;

interface AutoStop {
  startTimers: () => void;
  handleTranscript: (transcript: string) => void;
  handleVolume: (volume: number) => void;
  clearTimers: () => void;
}

/** Calls `onTimeout` at the time limit, or after silence: an unchanged transcript at background volume. */
export function createAutoStop(onTimeout: (cause: 'silence' | 'time-limit') => void): AutoStop {
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  let latestTranscript = '';
  let recentVolumes = [0];

  function restartSilenceTimer(timeoutMilliseconds: number): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => onTimeout('silence'), timeoutMilliseconds);
  }

  return {
    startTimers() {
      if (latestTranscript === '') restartSilenceTimer(FIRST_WORD_TIMEOUT_MILLISECONDS);
      limitTimer ??= setTimeout(() => onTimeout('time-limit'), MAX_RECORDING_MILLISECONDS);
    },
    handleTranscript(transcript) {
      const trimmedTranscript = transcript.trim();
      if (trimmedTranscript === '' || trimmedTranscript === latestTranscript) return;
      latestTranscript = trimmedTranscript;
      restartSilenceTimer(SILENCE_TIMEOUT_MILLISECONDS);
    },
    handleVolume(volume) {
      recentVolumes = [...recentVolumes, volume].slice(-BACKGROUND_SAMPLE_COUNT);
      const isSpeech = volume > Math.min(...recentVolumes) + SPEECH_VOLUME_MARGIN;
      if (isSpeech && latestTranscript !== '') restartSilenceTimer(SILENCE_TIMEOUT_MILLISECONDS);
    },
    clearTimers() {
      clearTimeout(silenceTimer);
      clearTimeout(limitTimer);
    },
  };
}
