import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { generateNativeProject, listLinkedLibraries } from './expo-commands';
import { MAVEN_PERMISSIONS } from './maven-permissions';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const RELEASE_DEPENDENCY = /^ *(?:api|implementation|releaseImplementation)[ (]+['"]([\w.-]+:[\w.-]+)/gm;

const sourceDirectory = path.join(generateNativeProject('android'), 'app/src');
const libraries = listLinkedLibraries('android');

function findLibraryFiles(pattern: string) {
  return libraries
    .flatMap(({ androidDirectories }) => androidDirectories)
    .flatMap((directory) => globSync(pattern, { cwd: directory }).map((filePath) => path.join(directory, filePath)));
}

function readAppManifest(sourceSet: string) {
  return readAndroidManifestAsync(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
}

function listMavenPermissions() {
  return findLibraryFiles('build.gradle*')
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(RELEASE_DEPENDENCY)])
    .flatMap(([, coordinates = '']) => {
      const entry = Object.entries(MAVEN_PERMISSIONS).find(([prefix]) => coordinates.startsWith(prefix));
      assert.ok(entry, `Add the permissions of ${coordinates} to MAVEN_PERMISSIONS`);
      return entry[1];
    });
}

/** Applies the manifests in the manifest merger's order of increasing priority. Maps each name to its maxSdkVersion. */
async function mergePermissions(buildType: 'debug' | 'release') {
  const permissions = new Map(listMavenPermissions().map((name) => [name, 'any']));
  const manifestPaths = [
    ...findLibraryFiles(`src/{main,${buildType}}/AndroidManifest.xml`),
    ...['main', buildType].map((sourceSet) => path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml')),
  ];
  for (const manifestPath of manifestPaths) {
    const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const { 'android:maxSdkVersion': maxSdkVersion = 'any' } = attributes as Record<string, string>;
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.set(attributes['android:name'], maxSdkVersion);
    }
  }
  return Object.fromEntries(permissions);
}

test('the release build has exactly the expected permissions, which exclude INTERNET', async () => {
  assert.deepEqual(await mergePermissions('release'), {
    'android.permission.ACCESS_NETWORK_STATE': 'any',
    'android.permission.CAMERA': 'any',
    'android.permission.POST_NOTIFICATIONS': 'any',
    'android.permission.READ_CALENDAR': 'any',
    'android.permission.READ_EXTERNAL_STORAGE': '29',
    'android.permission.RECEIVE_BOOT_COMPLETED': 'any',
    'android.permission.RECORD_AUDIO': 'any',
    'android.permission.SCHEDULE_EXACT_ALARM': '32',
    'android.permission.USE_EXACT_ALARM': 'any',
    'android.permission.VIBRATE': 'any',
    'android.permission.WRITE_CALENDAR': 'any',
    'android.permission.WRITE_EXTERNAL_STORAGE': '29',
  });
});

test('the debug build keeps INTERNET to reach Metro', async () => {
  assert.equal((await mergePermissions('debug'))['android.permission.INTERNET'], 'any');
});

test('the release manifest removes the telemetry backend', async () => {
  const { manifest } = await readAppManifest('release');
  const attributes = manifest.application?.[0]?.service?.map((service) => ({ ...service.$ }));
  assert.deepEqual(attributes, [
    {
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    },
  ]);
});

test('cloud backup and device transfer exclude all app data', async () => {
  const application = getMainApplicationOrThrow(await readAppManifest('main'));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const document = await XML.readXMLAsync({
    path: path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'),
  });
  const rules = document['data-extraction-rules'] as Record<string, [{ exclude: { $: { domain: string } }[] }]>;
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules[section]?.[0].exclude.map((exclusion) => exclusion.$.domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test('minification keeps the classes of ML Kit and of the cropper', () => {
  const rules = readFileSync(path.join(sourceDirectory, '../proguard-rules.pro'), 'utf8');
  for (const prefix of ['com.google.mlkit.', 'com.google.android.gms.internal.mlkit_', 'com.yalantis.ucrop.']) {
    assert.ok(rules.includes(`-keep class ${prefix}** { *; }`), `No rule keeps ${prefix}`);
  }
});

test('the layout is left-to-right in every device language', async () => {
  assert.equal(getMainApplicationOrThrow(await readAppManifest('main')).$['android:supportsRtl'], 'false');
});

test('Firebase has no configuration file', () => {
  assert.deepEqual(globSync('**/google-services.json', { cwd: path.dirname(sourceDirectory) }), []);
});

test('the main activity receives shared text, one image and several images', async () => {
  const intentFilters = getMainActivityOrThrow(await readAppManifest('main'))['intent-filter'];
  const listMimeTypes = (actionName: string) =>
    intentFilters
      ?.find(({ action }) => action?.[0]?.$['android:name'] === actionName)
      ?.data?.map((element) => element.$['android:mimeType']);
  assert.deepEqual(listMimeTypes('android.intent.action.SEND'), ['image/*', 'text/plain']);
  assert.deepEqual(listMimeTypes('android.intent.action.SEND_MULTIPLE'), ['image/*']);
});

test('the main activity discards a restored share intent before expo-sharing reads it', () => {
  const [activityPath = ''] = globSync(path.join(sourceDirectory, '**/MainActivity.kt'));
  assert.match(readFileSync(activityPath, 'utf8'), /LAUNCHED_FROM_HISTORY.+super\.onCreate/s);
});

test('ML Kit is linked and the Vision module is not', () => {
  const names = libraries.map(({ name }) => name);
  assert.ok(names.includes('@react-native-ml-kit/text-recognition'));
  assert.ok(!names.includes('photo-calendar-native'));
});
