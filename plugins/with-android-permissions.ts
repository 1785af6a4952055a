import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Declared by ShortcutBadger, a dependency of expo-notifications. */
export const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Permissions that Expo's template or a library's Maven dependency declares and the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Firebase Messaging, a dependency of expo-notifications
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a dependency of expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];

const THROUGH_ANDROID_10 = { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' };

/** Permissions that a library needs and either does not declare or declares for too many API levels. */
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.CAMERA' },
  { 'android:name': 'android.permission.READ_EXTERNAL_STORAGE', ...THROUGH_ANDROID_10 },
  { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', ...THROUGH_ANDROID_10 },
  // Without one of these two, Android 12 and later delays reminders.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

export const withAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSION_ATTRIBUTES.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter((element) => !names.includes(element.$['android:name'])),
      ...PERMISSION_ATTRIBUTES.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
