import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './with-android-source-file';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <service
      android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
      tools:node="remove" />
  </application>
</manifest>
`;

/**
 * Removes network access from release builds; debug builds keep it to reach Metro. Also removes the registry of
 * telemetry backends, so ML Kit discards its usage events instead of attempting an upload.
 */
export const withoutAndroidNetwork: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, { relativePath: 'release/AndroidManifest.xml', content: RELEASE_MANIFEST });
