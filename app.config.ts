import type { ExpoConfig } from 'expo/config';
// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { BLOCKED_ANDROID_PERMISSIONS, withAndroidPermissions } from './plugins/with-android-permissions';
import { withIosSourceMap } from './plugins/with-ios-source-map';
import { withShareExtensionName } from './plugins/with-share-extension-name';
import { withoutAndroidBackup } from './plugins/without-android-backup';
import { withoutAndroidNetwork } from './plugins/without-android-network';
import { withoutShareReplay } from './plugins/without-share-replay';
import { MAX_IMAGES_PER_IMPORT } from './src/domain/limits';
import permissionTexts from './src/i18n/en/permissions.json';

const APPLICATION_ID = 'app.photocalendar.mobile';
const PRIMARY_COLOR = '#0B6B5D';
/** R8 minifies Android releases, and would remove members that ML Kit loads by reflection and the cropper by JNI. */
const PROGUARD_RULES = `
-keep class com.google.mlkit.** { *; }
-keep class com.google.android.gms.internal.mlkit_** { *; }
-keep class com.yalantis.ucrop.** { *; }
`;

const config: ExpoConfig = {
  name: 'Photo Calendar',
  slug: 'photo-calendar',
  version: '1.0.0',
  scheme: 'photocalendar',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: permissionTexts.camera,
      NSPhotoLibraryUsageDescription: permissionTexts.photoLibrary,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      // The share extension passes content to the app through the defaults of their App Group.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { android: { extraProguardRules: PROGUARD_RULES } }],
    ['expo-calendar', { calendarPermission: permissionTexts.calendar, remindersPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // The interface is English. A right-to-left layout would mirror the highlights on a photo, but not the photo.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsText: true, supportsImageWithMaxCount: MAX_IMAGES_PER_IMPORT },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['image/*', 'text/plain'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: permissionTexts.microphone,
        speechRecognitionPermission: permissionTexts.speechRecognition,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F6F5F1',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#101413' },
      },
    ],
  ],
};

const LOCAL_PLUGINS = [
  withAndroidPermissions,
  withoutAndroidBackup,
  withoutAndroidNetwork,
  withoutShareReplay,
  withIosSourceMap,
  withShareExtensionName,
];

export default LOCAL_PLUGINS.reduce((partialConfig, applyPlugin) => applyPlugin(partialConfig), config);
