import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { createCodedError, createPermissionResponse } from './native-responses';
import type { SpeechLibrary } from '../../src/adapters/speech/speech-recognizer-adapter';
import type { PhonePlatform } from '../../src/ports/system';
import {
  createFakePermissionGate,
  createPermissionGateState,
  type PermissionGateState,
} from '../fakes/fake-permission-gate';

interface SpeechModelState extends PermissionGateState {
  hasOnDeviceRecognizer: boolean;
  installedLocales: string[];
  rejectsLocaleQuery: boolean;
  /** `null` makes the download request reject. */
  downloadStatus: 'download_success' | 'download_scheduled' | 'opened_dialog' | null;
  /** When set, `start` emits only this error, without `end`. */
  initializationError: ExpoSpeechRecognitionErrorCode | null;
  /** The locale of the running recognition, or `null` while the microphone is closed. */
  activeLocale: string | null;
  hasUsedServer: boolean;
}

interface SpeechModel {
  library: SpeechLibrary;
  state: SpeechModelState;
  emitter: EventEmitter;
  /** Emits an interim result for each word of `phrase`, then pauses. */
  speakPhrase: (phrase: string) => void;
  emitError: (error: ExpoSpeechRecognitionErrorCode) => void;
}

const SUPPORTED_LOCALES = ['de-DE', 'en-AU', 'en-GB', 'en-US'];

/** A model of expo-speech-recognition with its patch. `version` is the iOS version or the Android API level. */
export function createSpeechModel(platform: PhonePlatform, version: number): SpeechModel {
  const state: SpeechModelState = {
    ...createPermissionGateState(),
    hasOnDeviceRecognizer: true,
    installedLocales: ['en-US'],
    rejectsLocaleQuery: false,
    downloadStatus: 'download_success',
    initializationError: null,
    activeLocale: null,
    hasUsedServer: false,
  };
  const emitter = new EventEmitter();
  const reportsSegments = platform === 'android' || version >= 18;
  let segmentWords: string[] = [];

  /** Events reach JavaScript asynchronously and in order. */
  function emitEvent(name: string, payload?: object): void {
    // Node's emitter throws for an `error` event without a listener.
    setTimeout(() => emitter.listenerCount(name) > 0 && emitter.emit(name, payload));
  }

  function emitResult(isFinal: boolean): void {
    const results = segmentWords.length > 0 ? [{ transcript: segmentWords.join(' ') }] : [];
    emitEvent('result', { results, isFinal });
    if (isFinal) segmentWords = [];
  }

  function endRecognition(): void {
    state.activeLocale = null;
    segmentWords = [];
    emitEvent('audioend');
    emitEvent('end');
    if (platform === 'android') emitEvent('end');
  }

  function emitError(error: ExpoSpeechRecognitionErrorCode): void {
    emitEvent('error', { error });
    endRecognition();
  }

  function startRecognition({ lang = '', requiresOnDeviceRecognition }: ExpoSpeechRecognitionOptions): void {
    if (state.initializationError) return emitEvent('error', { error: state.initializationError });
    if (state.permission !== 'granted') return emitError('not-allowed');
    if (!requiresOnDeviceRecognition || (platform === 'android' && version < 33)) state.hasUsedServer = true;
    else if (!state.installedLocales.includes(lang)) return emitError('language-not-supported');
    state.activeLocale = lang;
    for (const name of platform === 'ios' ? ['start', 'audiostart'] : ['audiostart', 'start']) emitEvent(name);
  }

  const library: SpeechLibrary = {
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => void emitter.off(name, listener) };
    },
    // Starting is asynchronous, so an immediate `stop` overtakes it.
    start: (options) => void setTimeout(() => startRecognition(options), 10),
    stop() {
      if (platform === 'android') return emitError('client');
      emitResult(true);
      endRecognition();
    },
    abort: () => emitError('aborted'),
    supportsOnDeviceRecognition: () => state.hasOnDeviceRecognizer,
    setAudioSessionActiveIOS() {
      if (state.activeLocale !== null) throw new Error('Cannot deactivate an audio session with running I/O');
    },
    requestMicrophonePermissionsAsync: async () =>
      createPermissionResponse(await createFakePermissionGate(state).requestPermission()),
    async getSupportedLocales() {
      if (state.rejectsLocaleQuery) throw createCodedError('error_14');
      return {
        locales: SUPPORTED_LOCALES,
        installedLocales: platform === 'ios' ? SUPPORTED_LOCALES : state.installedLocales,
      };
    },
    async androidTriggerOfflineModelDownload({ locale }) {
      if (platform === 'ios' || state.downloadStatus === null) throw createCodedError('not_supported');
      if (state.downloadStatus === 'download_success') state.installedLocales.push(locale);
      return { status: state.downloadStatus, message: '' };
    },
  };

  return {
    library,
    state,
    emitter,
    emitError,
    speakPhrase(phrase) {
      for (const word of phrase.split(' ')) {
        segmentWords.push(word);
        emitEvent('volumechange', { value: platform === 'ios' ? 7 : 12 });
        emitResult(false);
      }
      emitEvent('volumechange', { value: platform === 'ios' ? -2 : -5 });
      if (reportsSegments) emitResult(true);
    },
  };
}
