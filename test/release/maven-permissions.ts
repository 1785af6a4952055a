import { LAUNCHER_BADGE_PERMISSIONS } from '../../plugins/with-android-permissions';

/**
 * Maps a prefix of Maven coordinates to the permissions that those artifacts and their dependencies declare.
 * Only Gradle can read the artifacts, so docs/release.md has the check against a built app.
 */
export const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.': [],
  'com.android.installreferrer:': ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  'com.caverock:': [],
  'com.facebook.': [],
  'com.github.bumptech.glide:': [],
  'com.github.penfeizhou.android.animation:': [],
  'com.github.yalantis:': [],
  'com.google.android.material:': [],
  'com.google.code.gson:': [],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'com.google.mlkit:text-recognition': ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET'],
  'com.squareup.': ['android.permission.INTERNET'],
  'commons-codec:': [],
  'commons-io:': [],
  'io.github.expo': [],
  'jp.wasabeef:': [],
  'me.leolin:ShortcutBadger': LAUNCHER_BADGE_PERMISSIONS,
  'org.brotli:': [],
  'org.jetbrains.': [],
};
