import { Mutex } from 'async-mutex';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { runSpeechSession, type SessionLibrary, type SessionResult } from './speech-session';
import type { SpeechRecognizer, TranscriptionOptions, TranscriptionResult } from '../../ports/speech-recognizer';
import type { Localization, PhonePlatform } from '../../ports/system';

export type SpeechLibrary = SessionLibrary &
  Pick<
    typeof ExpoSpeechRecognitionModule,
    | 'androidTriggerOfflineModelDownload'
    | 'getSupportedLocales'
    | 'requestMicrophonePermissionsAsync'
    | 'setAudioSessionActiveIOS'
    | 'supportsOnDeviceRecognition'
  >;

interface SpeechEnvironment {
  platform: PhonePlatform;
  /** The API level on Android. */
  platformVersion: number | string;
  localization: Localization;
}

/** The extractor reads English only. */
const FALLBACK_LOCALE = 'en-US';
/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

function convertToResult({ transcript, errorCode }: SessionResult, platform: PhonePlatform): TranscriptionResult {
  if (errorCode === null) return { status: 'transcribed', transcript };
  if (transcript !== '') return { status: 'failed', transcript };
  switch (errorCode) {
    case 'not-allowed':
      return { status: 'permission-denied' };
    case 'service-not-allowed':
      return { status: platform === 'ios' ? 'service-disabled' : 'permission-denied' };
    // iOS installs a language's model only when the user enables Dictation in that language.
    case 'language-not-supported':
      return { status: platform === 'ios' ? 'service-disabled' : 'model-missing' };
    default:
      return { status: 'failed', transcript };
  }
}

/** Never uses a server. On iOS this relies on the library's patch, which rejects a locale without a local model. */
export function createSpeechRecognizerAdapter(
  library: SpeechLibrary,
  { platform, platformVersion, localization }: SpeechEnvironment,
): SpeechRecognizer {
  // The library has one recognizer, and its events do not identify their session.
  const sessionMutex = new Mutex();

  /** iOS is checked for each locale when the session starts; the library's check covers only the device's locale. */
  function isOnDeviceRecognitionPossible(): boolean {
    return (
      platform === 'ios' || (Number(platformVersion) >= MIN_ANDROID_API_LEVEL && library.supportsOnDeviceRecognition())
    );
  }

  /** Returns the English locales to try, the device's regional variant first. */
  async function listCandidateLocales(): Promise<string[]> {
    const regionalLocale = localization.getLocalePreferences().languageTag.replace(/^[a-z]+/, 'en');
    const preferredLocales = [...new Set([regionalLocale, FALLBACK_LOCALE])];
    // iOS reports every supported locale as installed, and some Android recognizers reject the query.
    const support = platform === 'android' ? await library.getSupportedLocales({}).catch(() => null) : null;
    if (support === null) return preferredLocales;
    const installedLocales = support.installedLocales.filter((locale) => locale.startsWith('en-'));
    return [
      ...new Set([...preferredLocales.filter((locale) => installedLocales.includes(locale)), ...installedLocales]),
    ];
  }

  /** Lets the audio of other apps resume; the library leaves the iOS audio session active. */
  function releaseAudioSession(): void {
    try {
      library.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // Deactivation fails while the audio engine is still stopping, which does not affect the transcript.
    }
  }

  async function transcribeSpeech(options: TranscriptionOptions): Promise<TranscriptionResult> {
    if (!isOnDeviceRecognitionPossible()) return { status: 'unsupported' };
    if (!(await library.requestMicrophonePermissionsAsync()).granted) return { status: 'permission-denied' };
    let result: SessionResult = { transcript: '', errorCode: 'language-not-supported' };
    for (const locale of await listCandidateLocales()) {
      if (options.signal.aborted) return { status: 'transcribed', transcript: '' };
      result = await runSpeechSession(library, locale, options);
      if (result.errorCode !== 'language-not-supported') break;
    }
    if (platform === 'ios') releaseAudioSession();
    return convertToResult(result, platform);
  }

  return {
    transcribeSpeech: (options) =>
      sessionMutex.runExclusive(() => transcribeSpeech(options)).catch(() => ({ status: 'failed', transcript: '' })),
    downloadOfflineModel: () =>
      library.androidTriggerOfflineModelDownload({ locale: FALLBACK_LOCALE }).then(
        ({ status }) => (status === 'download_success' ? 'installed' : 'pending'),
        () => 'failed',
      ),
  };
}
