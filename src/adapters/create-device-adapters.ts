import mlKit from '@react-native-ml-kit/text-recognition';
import { requireNativeModule } from 'expo';
import * as expoCalendar from 'expo-calendar/legacy';
import * as expoClipboard from 'expo-clipboard';
import * as expoCrypto from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as expoHaptics from 'expo-haptics';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as expoLocalization from 'expo-localization';
import * as expoNotifications from 'expo-notifications';
import * as expoSharing from 'expo-sharing';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import * as expoSqlite from 'expo-sqlite';
import { AppState, Image, Linking, Platform } from 'react-native';
import picker from 'react-native-image-crop-picker';

import { createCalendarAdapter } from './calendar/calendar-adapter';
import { createDatabaseAdapter } from './database-adapter';
import { deleteCachedFiles, type FileSystemLibrary } from './file-system';
import { createImagePickerAdapter } from './images/image-picker-adapter';
import { createImageStoreAdapter, type ImageLibrary } from './images/image-store-adapter';
import { createNotificationSchedulerAdapter } from './notification-scheduler-adapter';
import { createShareInboxAdapter } from './sharing/share-inbox-adapter';
import { createShareSheetAdapter } from './sharing/share-sheet-adapter';
import { createSpeechRecognizerAdapter } from './speech/speech-recognizer-adapter';
import { createAppLauncherAdapter } from './system/app-launcher-adapter';
import { createAppLifecycleAdapter } from './system/app-lifecycle-adapter';
import { createClipboardAdapter } from './system/clipboard-adapter';
import { createHapticsAdapter } from './system/haptics-adapter';
import { createIdGeneratorAdapter } from './system/id-generator-adapter';
import { createClockAdapter, createLocalizationAdapter } from './system/localization-adapters';
import { createMlKitAdapter } from './text-recognition/ml-kit-adapter';
import { createVisionAdapter } from './text-recognition/vision-adapter';
import type { PhotoCalendarNativeModule } from '../../modules/photo-calendar-native/types';
import type { Adapters } from '../ports/adapters';

/** Connects each adapter to its library. No other module imports a device library as a value. */
export function createDeviceAdapters(): Adapters {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const iosModule = platform === 'ios' ? requireNativeModule<PhotoCalendarNativeModule>('PhotoCalendarNative') : null;
  const excludeFromBackup = iosModule && ((uri: string): void => iosModule.excludeFromBackup(uri));
  const fileSystem: FileSystemLibrary = { Directory, File, FileMode, Paths, excludeFromBackup };
  const getImageSize: ImageLibrary['getImageSize'] = (uri) => Image.getSize(uri);
  const appLifecycle = createAppLifecycleAdapter(AppState);
  const clock = createClockAdapter(expoLocalization);
  const localization = createLocalizationAdapter(expoLocalization);
  deleteCachedFiles(fileSystem);
  return {
    appLauncher: createAppLauncherAdapter(Linking, platform),
    appLifecycle,
    calendar: createCalendarAdapter(expoCalendar, platform, clock),
    clipboard: createClipboardAdapter(expoClipboard),
    clock,
    database: createDatabaseAdapter(expoSqlite, fileSystem),
    haptics: createHapticsAdapter(expoHaptics),
    idGenerator: createIdGeneratorAdapter(expoCrypto),
    imagePicker: createImagePickerAdapter({ picker, fileSystem, getImageSize }, platform, clock),
    imageStore: createImageStoreAdapter({ ImageManipulator, SaveFormat, getImageSize }, fileSystem),
    localization,
    notificationScheduler: createNotificationSchedulerAdapter(expoNotifications, platform, clock),
    shareInbox: createShareInboxAdapter({ sharing: expoSharing, linking: Linking, fileSystem }, appLifecycle),
    shareSheet: createShareSheetAdapter(expoSharing, fileSystem),
    speechRecognizer: createSpeechRecognizerAdapter(ExpoSpeechRecognitionModule, {
      platform,
      platformVersion: Platform.Version,
      localization,
    }),
    textRecognizer: iosModule ? createVisionAdapter(iosModule) : createMlKitAdapter(mlKit),
  };
}
