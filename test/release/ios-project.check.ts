import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';

import { generateNativeProject, listLinkedLibraries } from './expo-commands';
import { MAX_IMAGES_PER_IMPORT } from '../../src/domain/limits';
import permissionTexts from '../../src/i18n/en/permissions.json';

/** iOS has no network permission. Add a library here only after checking that it contacts no server by itself. */
const ALLOWED_LIBRARIES = `
  @expo/dom-webview @expo/log-box expo expo-application expo-asset expo-calendar expo-clipboard expo-constants
  expo-crypto expo-dev-client expo-dev-launcher expo-dev-menu expo-dev-menu-interface expo-file-system expo-font
  expo-haptics expo-image expo-image-loader expo-image-manipulator expo-json-utils expo-keep-awake expo-localization
  expo-manifests expo-modules-core expo-modules-jsi expo-notifications expo-sharing expo-speech-recognition
  expo-splash-screen expo-sqlite expo-status-bar expo-system-ui expo-updates-interface photo-calendar-native
  react-native-gesture-handler react-native-image-crop-picker react-native-keyboard-controller react-native-reanimated
  react-native-safe-area-context react-native-screens react-native-worklets
`.split(/\s+/);

const projectDirectory = generateNativeProject('ios');
const libraryNames = listLinkedLibraries('ios').map(({ name }) => name);

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPropertyList(relativePath: string) {
  // The parser's objects have no prototype, which `deepEqual` would report as a difference.
  return structuredClone(plist.parse(readProjectFile(relativePath)));
}

test('the Vision module is linked and ML Kit is not', () => {
  assert.ok(libraryNames.includes('photo-calendar-native'));
  assert.ok(!libraryNames.includes('@react-native-ml-kit/text-recognition'));
});

test('every linked library is in ALLOWED_LIBRARIES', () => {
  const unexpectedNames = libraryNames.filter((name) => !ALLOWED_LIBRARIES.includes(name));
  assert.deepEqual(unexpectedNames, []);
});

test('Info.plist has exactly the expected permission texts and no background mode', () => {
  const { NSLocalNetworkUsageDescription, ...properties } = readPropertyList('PhotoCalendar/Info.plist');
  const usageEntries = Object.entries(properties).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(Object.fromEntries(usageEntries), {
    NSCalendarsFullAccessUsageDescription: permissionTexts.calendar,
    NSCalendarsUsageDescription: permissionTexts.calendar,
    NSCameraUsageDescription: permissionTexts.camera,
    NSMicrophoneUsageDescription: permissionTexts.microphone,
    NSPhotoLibraryUsageDescription: permissionTexts.photoLibrary,
    NSSpeechRecognitionUsageDescription: permissionTexts.speechRecognition,
  });
  assert.equal(properties.UIBackgroundModes, undefined);
  // A build phase removes the development client's text from release builds.
  assert.match(NSLocalNetworkUsageDescription, /^Expo Dev Launcher/);
  assert.match(readProjectFile('PhotoCalendar.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
});

test('the App Group is the only entitlement of the app and of its share extension', () => {
  const appGroupId = readPropertyList('PhotoCalendar/Info.plist').ExpoShareIntoAppGroupId;
  for (const target of ['PhotoCalendar', 'expo-sharing-extension']) {
    assert.deepEqual(readPropertyList(`${target}/${target}.entitlements`), {
      'com.apple.security.application-groups': [appGroupId],
    });
  }
});

test('release builds write a source map, so their bytecode matches the size that check:bundles measures', () => {
  assert.match(
    readProjectFile('PhotoCalendar.xcodeproj/project.pbxproj'),
    /SOURCEMAP_FILE = [^}]+\};\s+name = Release/,
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  const manifest = readPropertyList('PhotoCalendar/PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
});

test('the share extension has the name of the app and accepts text and images', () => {
  const properties = readPropertyList('expo-sharing-extension/Info.plist');
  assert.equal(properties.CFBundleDisplayName, 'Photo Calendar');
  assert.deepEqual(properties.NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsImageWithMaxCount: MAX_IMAGES_PER_IMPORT,
  });
});
