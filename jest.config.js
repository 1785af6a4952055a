const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@legendapp',
  '@expo',
  'expo',
  'fast-check',
  'pure-rand',
  'react-error-boundary',
  'standard-navigation',
  'color',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

/** Returns the Jest project that renders the app under the preset of `platform`. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker that has rendered the app holds over 1 GB, and a busy machine needs more than the default 500 ms to free it.
  workerGracefulExitTimeout: 5000,
  projects: [
    { ...sharedOptions, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
