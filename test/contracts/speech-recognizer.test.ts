import { createSpeechRecognizerAdapter } from '../../src/adapters/speech/speech-recognizer-adapter';
import type { SpeechRecognizer } from '../../src/ports/speech-recognizer';
import type { PhonePlatform } from '../../src/ports/system';
import { createFakeLocalization } from '../fakes/fake-localization';
import { createFakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';
import { createSpeechModel } from '../library-models/speech-model';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const flushEvents = () => jest.advanceTimersByTimeAsync(100);

function createFakeSubject() {
  const recognizer = createFakeSpeechRecognizer();
  function interruptRecording() {
    recognizer.state.utteranceEnding = 'failure';
    recognizer.speakUtterance('');
  }
  return { recognizer, state: recognizer.state, speakPhrase: recognizer.speakUtterance, interruptRecording };
}

function createAdapterSubject(platform: PhonePlatform, platformVersion = platform === 'ios' ? 18 : 33) {
  const model = createSpeechModel(platform, platformVersion);
  const localization = createFakeLocalization();
  const recognizer = createSpeechRecognizerAdapter(model.library, { platform, platformVersion, localization });
  return { ...model, recognizer, localization, interruptRecording: () => model.emitError('interrupted') };
}

function startRecording(recognizer: SpeechRecognizer) {
  const controller = new AbortController();
  const callbacks = { onStart: jest.fn(), onTranscript: jest.fn(), onVolume: jest.fn() };
  const result = recognizer.transcribeSpeech({ ...callbacks, signal: controller.signal });
  async function waitForResult() {
    await jest.runAllTimersAsync();
    return result;
  }
  function stopRecording() {
    controller.abort();
    return waitForResult();
  }
  return { ...callbacks, controller, waitForResult, stopRecording };
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'iOS 17 adapter', createSubject: () => createAdapterSubject('ios', 17) },
  { name: 'iOS 18 adapter', createSubject: () => createAdapterSubject('ios', 18) },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('SpeechRecognizer contract: $name', ({ createSubject }) => {
  test('onTranscript receives the whole transcript across pauses, and an abort returns it', async () => {
    const { recognizer, speakPhrase } = createSubject();
    const recording = startRecording(recognizer);
    await flushEvents();
    speakPhrase('Dentist tomorrow');
    speakPhrase('at noon');
    await flushEvents();
    expect(await recording.stopRecording()).toEqual({ status: 'transcribed', transcript: 'Dentist tomorrow at noon' });
    expect(recording.onStart).toHaveBeenCalledTimes(1);
    const transcripts = [...new Set(recording.onTranscript.mock.calls.flat())];
    expect(transcripts).toEqual(['Dentist', 'Dentist tomorrow', 'Dentist tomorrow at', 'Dentist tomorrow at noon']);
    const volumes = recording.onVolume.mock.calls.flat();
    expect(Math.min(...volumes)).toBe(0);
    expect(Math.max(...volumes)).toBeGreaterThan(0.5);
    expect(Math.max(...volumes)).toBeLessThanOrEqual(1);
  });

  test.each([0, 5, 100])('an abort after %i ms without speech returns an empty transcript', async (delay) => {
    const recording = startRecording(createSubject().recognizer);
    if (delay > 0) await jest.advanceTimersByTimeAsync(delay);
    expect(await recording.stopRecording()).toEqual({ status: 'transcribed', transcript: '' });
  });

  test('a denied prompt returns permission-denied without calling onStart', async () => {
    const { recognizer, state } = createSubject();
    state.promptAnswer = 'denied';
    const recording = startRecording(recognizer);
    expect(await recording.waitForResult()).toEqual({ status: 'permission-denied' });
    expect(recording.onStart).not.toHaveBeenCalled();
  });

  test('a failure returns the text recognized before it', async () => {
    const { recognizer, speakPhrase, interruptRecording } = createSubject();
    const recording = startRecording(recognizer);
    await flushEvents();
    speakPhrase('Lunch on Friday');
    await flushEvents();
    interruptRecording();
    expect(await recording.waitForResult()).toEqual({ status: 'failed', transcript: 'Lunch on Friday' });
  });

  test('a recording that starts as the previous one stops has its own transcript', async () => {
    const { recognizer, speakPhrase } = createSubject();
    const firstRecording = startRecording(recognizer);
    await flushEvents();
    speakPhrase('first');
    await flushEvents();
    firstRecording.controller.abort();
    const secondRecording = startRecording(recognizer);
    await flushEvents();
    speakPhrase('second');
    await flushEvents();
    expect(await secondRecording.stopRecording()).toEqual({ status: 'transcribed', transcript: 'second' });
    expect(await firstRecording.waitForResult()).toEqual({ status: 'transcribed', transcript: 'first' });
  });
});

describe.each(['ios', 'android'] as const)('speech adapter on %s', (platform) => {
  test.each([
    ['en-GB', ['en-US', 'en-GB'], 'en-GB'],
    ['en-GB', ['en-US'], 'en-US'],
    ['de-DE', ['de-DE', 'en-US'], 'en-US'],
  ])('the device locale %s with the models %j selects %s', async (languageTag, installedLocales, expectedLocale) => {
    const { recognizer, state, localization } = createAdapterSubject(platform);
    localization.state.languageTag = languageTag;
    state.installedLocales = installedLocales;
    startRecording(recognizer);
    await flushEvents();
    expect(state).toMatchObject({ activeLocale: expectedLocale, hasUsedServer: false });
  });

  test('an abort during startup closes the microphone and removes every listener', async () => {
    const { recognizer, state, emitter } = createAdapterSubject(platform);
    const recording = startRecording(recognizer);
    await jest.advanceTimersByTimeAsync(5);
    await recording.stopRecording();
    expect(state.activeLocale).toBeNull();
    expect(emitter.eventNames()).toEqual([]);
  });

  test('a recognizer that never starts times out', async () => {
    const { recognizer, library } = createAdapterSubject(platform);
    library.start = () => undefined;
    expect(await startRecording(recognizer).waitForResult()).toEqual({ status: 'failed', transcript: '' });
  });

  test('a recognizer that ignores stop is aborted and its text is returned', async () => {
    const { recognizer, library, state, speakPhrase } = createAdapterSubject(platform);
    library.stop = () => undefined;
    const recording = startRecording(recognizer);
    await flushEvents();
    speakPhrase('Yoga');
    expect(await recording.stopRecording()).toEqual({ status: 'transcribed', transcript: 'Yoga' });
    expect(state.activeLocale).toBeNull();
  });

  test.each([
    ['no-speech', 'transcribed'],
    ['speech-timeout', 'transcribed'],
    ['not-allowed', 'permission-denied'],
    ['service-not-allowed', platform === 'ios' ? 'service-disabled' : 'permission-denied'],
    ['audio-capture', 'failed'],
    ['busy', 'failed'],
    ['client', 'failed'],
    ['network', 'failed'],
  ] as const)('the error %s without an end event returns the status %s', async (errorCode, status) => {
    const { recognizer, state } = createAdapterSubject(platform);
    state.initializationError = errorCode;
    expect(await startRecording(recognizer).waitForResult()).toMatchObject({ status });
  });
});

describe('speech adapter without on-device recognition', () => {
  test.each([
    ['ios', 18, { installedLocales: ['de-DE'] }, 'service-disabled'],
    ['android', 32, {}, 'unsupported'],
    ['android', 33, { hasOnDeviceRecognizer: false }, 'unsupported'],
    ['android', 33, { installedLocales: ['de-DE'] }, 'model-missing'],
    ['android', 33, { installedLocales: [], rejectsLocaleQuery: true }, 'model-missing'],
  ] as const)('%s %i with %j returns %s and uses no server', async (platform, version, overrides, status) => {
    const { recognizer, state } = createAdapterSubject(platform, version);
    Object.assign(state, overrides);
    expect(await startRecording(recognizer).waitForResult()).toEqual({ status });
    expect(state).toMatchObject({ activeLocale: null, hasUsedServer: false });
  });

  test.each([
    ['download_success', 'installed', 'en-US'],
    ['download_scheduled', 'pending', null],
    ['opened_dialog', 'pending', null],
    [null, 'failed', null],
  ] as const)('downloadOfflineModel maps %s to %s', async (downloadStatus, expectedStatus, expectedLocale) => {
    const { recognizer, state } = createAdapterSubject('android');
    Object.assign(state, { installedLocales: [], downloadStatus });
    expect(await recognizer.downloadOfflineModel()).toBe(expectedStatus);
    startRecording(recognizer);
    await flushEvents();
    expect(state.activeLocale).toBe(expectedLocale);
  });
});
