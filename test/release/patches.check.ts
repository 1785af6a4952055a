import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { REPOSITORY_DIRECTORY } from './expo-commands';
import packageManifest from '../../package.json';

const BINARY_PATTERNS = { android: '**/*.aar', ios: '{prebuilds,spm.config.json}' };

function findInstalledFiles(pattern: string) {
  return globSync(path.join(REPOSITORY_DIRECTORY, 'node_modules', pattern));
}

function readInstalledSource(pattern: string) {
  const [filePath] = findInstalledFiles(pattern);
  assert.ok(filePath, `No installed file matches ${pattern}`);
  return readFileSync(filePath, 'utf8');
}

test('no precompiled binary bypasses a patch', () => {
  for (const patchPath of globSync(path.join(REPOSITORY_DIRECTORY, 'patches/*.patch'))) {
    const [name = ''] = path.basename(patchPath).split('+');
    const patch = readFileSync(patchPath, 'utf8');
    for (const platform of ['android', 'ios'] as const) {
      const isBuiltFromSource = packageManifest.expo.autolinking[platform].buildFromSource.includes(name);
      if (!patch.includes(`${name}/${platform}/`) || isBuiltFromSource) continue;
      assert.deepEqual(findInstalledFiles(`${name}/${BINARY_PATTERNS[platform]}`), []);
    }
  }
});

test("another app's malformed row does not fail a calendar listing on Android", () => {
  assert.match(readInstalledSource('expo-calendar/android/**/event/extensions/CursorExtensions.kt'), /runCatching/);
  assert.match(
    readInstalledSource('expo-calendar/android/**/modules/calendar/extensions/CursorExtensions.kt'),
    /orEmpty/,
  );
});

test('iOS speech recognition rejects a recognizer without on-device support before it creates a request', () => {
  const source = readInstalledSource('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');
  assert.match(source, /&& !recognizer\.supportsOnDeviceRecognition \{[^}]+return\s+\}\s+do \{\s+let request =/);
  assert.match(source, /\n {4}request\.requiresOnDeviceRecognition = options\.requiresOnDeviceRecognition\n/);
});

test('iOS speech recognition allows haptic feedback while recording', () => {
  const source = readInstalledSource('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');
  assert.match(source, /setAllowHapticsAndSystemSoundsDuringRecording\(true\)/);
});

test('Android speech recognition writes no transcript to the system log by default', () => {
  assert.doesNotMatch(
    readInstalledSource('expo-speech-recognition/android/**/ExpoSpeechService.kt'),
    /^ *Log\.d\(.*message\)/m,
  );
});

test('the Android picker writes camera photos, library copies and conversions to its private cache directory', () => {
  const privateDirectory = /getCacheDir\(\), "react-native-image-crop-picker/g;
  const countMatches = (fileName: string) =>
    readInstalledSource(`react-native-image-crop-picker/android/**/${fileName}`).match(privateDirectory)?.length;
  assert.equal(countMatches('ImageCropPicker.java'), 2);
  assert.equal(countMatches('Compression.java'), 1);
  assert.match(readInstalledSource('react-native-image-crop-picker/android/src/main/res/xml/*.xml'), /<cache-path/);
});

test('an unreadable image does not fail a whole selection', () => {
  assert.match(
    readInstalledSource('react-native-image-crop-picker/ios/**/ImageCropPicker.mm'),
    /if \(imageData != nil\) @auto/,
  );
  assert.match(
    readInstalledSource('react-native-image-crop-picker/android/**/ImageCropPicker.java'),
    /try \{\s+getAsyncSelection\(activity, clipData/,
  );
});

test('transparency survives the picker and the cropper', () => {
  const readPickerSource = (fileName: string) =>
    readInstalledSource(`react-native-image-crop-picker/android/**/${fileName}`);
  assert.match(readPickerSource('Compression.java'), /hasAlpha\(\) \? Bitmap\.CompressFormat\.PNG/);
  assert.match(readPickerSource('ImageCropPicker.java'), /isPng \? Bitmap\.CompressFormat\.PNG/);
  assert.match(
    readInstalledSource('react-native-image-crop-picker/ios/**/ImageCropPicker.mm'),
    /UIImagePNGRepresentation\(resizedImage\)/,
  );
});

test('the backgroundLevel option replaces transparency in a JPEG on both platforms', () => {
  for (const extension of ['kt', 'swift']) {
    const readSource = (name: string) =>
      readInstalledSource(`expo-image-manipulator/{android,ios}/**/${name}.${extension}`);
    assert.match(readSource('ImageManipulatorArguments'), /@Field\s+va[lr] backgroundLevel: Int/);
    assert.match(readSource('ImageManipulatorModule'), /compositeOverGray\(image\.ref/);
  }
});
