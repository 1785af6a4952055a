import { createSpeechService } from './create-speech-service';
import { createFakeAdapters } from '../../../test/fakes/create-fake-adapters';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the callbacks that the service passed to the recognizer, so that a test can emit its events. */
function startRecording() {
  const adapters = createFakeAdapters();
  const controller = new AbortController();
  const listeners = { onStart: jest.fn(), onTranscript: jest.fn(), onVolume: jest.fn() };
  let recognizer;
  adapters.speechRecognizer.transcribeSpeech = (options) =>
    new Promise((resolve) => {
      recognizer = { ...options, resolve };
      options.signal.addEventListener('abort', () => resolve({ status: 'transcribed', transcript: 'Dentist' }));
    });
  const result = createSpeechService({ adapters }).recordSpeech({ ...listeners, signal: controller.signal });
  return { recognizer, result, controller, listeners, haptics: adapters.haptics.state };
}

function emitVolumes(recognizer, volumes, durationMilliseconds) {
  for (let index = 0; index < durationMilliseconds / 100; index += 1) {
    jest.advanceTimersByTime(100);
    recognizer.onVolume(volumes[index % volumes.length]);
  }
}

function expectStopAfter(recognizer, milliseconds) {
  jest.advanceTimersByTime(milliseconds - 1);
  expect(recognizer.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(recognizer.signal.aborted).toBe(true);
}

test('without a word, recording stops 5 seconds after the microphone opens', async () => {
  const { recognizer, result } = startRecording();
  jest.advanceTimersByTime(90_000);
  recognizer.onStart();
  recognizer.onTranscript('');
  emitVolumes(recognizer, [0, 0.9], 4000);
  expectStopAfter(recognizer, 1000);
  expect(await result).toMatchObject({ stopCause: 'silence' });
});

test('recording stops 2 seconds after the last change of the transcript', async () => {
  const { recognizer, result } = startRecording();
  recognizer.onStart();
  jest.advanceTimersByTime(4900);
  recognizer.onTranscript('Dentist');
  emitVolumes(recognizer, [0.05, 0.15], 1500);
  recognizer.onTranscript('Dentist');
  expectStopAfter(recognizer, 500);
  expect(await result).toEqual({ status: 'transcribed', transcript: 'Dentist', stopCause: 'silence' });
});

test('speech volume postpones the stop while the transcript is unchanged', () => {
  const { recognizer } = startRecording();
  recognizer.onStart();
  recognizer.onTranscript('Dentist');
  emitVolumes(recognizer, [0.1, 0.8], 6000);
  expectStopAfter(recognizer, 2000);
});

test('steady noise is background volume', () => {
  const { recognizer } = startRecording();
  recognizer.onStart();
  emitVolumes(recognizer, [0.5, 0.6], 3000);
  recognizer.onTranscript('Dentist');
  emitVolumes(recognizer, [0.5, 0.6], 1900);
  expectStopAfter(recognizer, 100);
});

test('continuous speech stops at 60 seconds', async () => {
  const { recognizer, result } = startRecording();
  recognizer.onStart();
  for (let second = 1; second < 60; second += 1) {
    jest.advanceTimersByTime(1000);
    recognizer.onTranscript(`Word ${second}`);
  }
  expectStopAfter(recognizer, 1000);
  expect(await result).toMatchObject({ stopCause: 'time-limit' });
});

test('forwards events, plays both haptics and clears its timers when the user stops', async () => {
  const { recognizer, result, controller, listeners, haptics } = startRecording();
  recognizer.onStart();
  recognizer.onTranscript('Dentist');
  recognizer.onVolume(0.7);
  expect(haptics.events).toEqual(['recording-started']);
  controller.abort();

  expect(await result).toMatchObject({ stopCause: 'user' });
  expect(haptics.events).toEqual(['recording-started', 'recording-stopped']);
  expect(Object.values(listeners).map((listener) => listener.mock.calls)).toEqual([[[]], [['Dentist']], [[0.7]]]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a denied permission plays no haptics', async () => {
  const { recognizer, result, haptics } = startRecording();
  recognizer.resolve({ status: 'permission-denied' });
  expect(await result).toEqual({ status: 'permission-denied', stopCause: 'system' });
  expect(haptics.events).toEqual([]);
});
