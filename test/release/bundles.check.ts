import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, runCommand } from './expo-commands';

const MAX_BYTECODE_BYTES = 7_000_000;
/** The Hermes compiler has no executable for Linux on Arm. There, the size is estimated from the minified source. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
const BYTECODE_BYTES_PER_SOURCE_BYTE = 1.3;

const outputDirectory = createTemporaryDirectory();
runCommand([
  ...['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', outputDirectory],
  ...['--source-maps', '--dump-assetmap', ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'])],
]);

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const bundlePath: string = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  const sourcePaths: string[] = readOutputJson(`${bundlePath}.map`).sources;

  test(`the ${platform} bundle holds the device adapters and nothing from dev/ or test/`, () => {
    assert.ok(sourcePaths.includes('/src/adapters/create-device-adapters.ts'));
    const developmentPaths = sourcePaths.filter((sourcePath) =>
      /^\/(?:dev|test|e2e|bench|scripts)\/|\.test\./.test(sourcePath),
    );
    assert.deepEqual(developmentPaths, []);
  });

  test(`the ${platform} bundle imports Paper by component and not through its index`, () => {
    const indexPaths = sourcePaths.filter((sourcePath) =>
      /\/react-native-paper\/(?:src|lib\/\w+)\/index\./.test(sourcePath),
    );
    assert.deepEqual(
      indexPaths,
      [],
      'An imported name, such as MD3DarkTheme, has no mapping in react-native-paper/babel',
    );
  });

  test(`the ${platform} bundle holds only the English strings of the date picker`, () => {
    const translationNames = sourcePaths
      .filter((sourcePath) => /\/react-native-paper-dates\/.*\/translations\//.test(sourcePath))
      .map((sourcePath) => path.parse(sourcePath).name);
    assert.deepEqual(translationNames.sort(), ['en', 'utils']);
  });

  test(`the ${platform} bytecode is at most ${MAX_BYTECODE_BYTES} bytes`, (context) => {
    const { size } = statSync(path.join(outputDirectory, bundlePath));
    const byteCount = CAN_COMPILE_BYTECODE ? size : Math.round(size * BYTECODE_BYTES_PER_SOURCE_BYTE);
    context.diagnostic(`${platform}: ${byteCount} bytes, ${CAN_COMPILE_BYTECODE ? 'measured' : 'estimated'}`);
    assert.ok(byteCount <= MAX_BYTECODE_BYTES, `The ${platform} bytecode has ${byteCount} bytes`);
  });
}

test('MaterialCommunityIcons is the only bundled font', () => {
  const assets = Object.values<{ name: string; type: string }>(readOutputJson('assetmap.json'));
  const fontNames = assets.filter(({ type }) => ['otf', 'ttf'].includes(type)).map(({ name }) => name);
  assert.deepEqual(fontNames, ['MaterialCommunityIcons']);
});
