import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PhonePlatform } from '../../src/ports/system';

interface LinkedLibrary {
  name: string;
  /** Empty on iOS. */
  androidDirectories: string[];
}

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins', 'src'];

/** Runs an installed executable offline and returns its standard output. */
export function runCommand(commandArguments: string[], workingDirectory = REPOSITORY_DIRECTORY): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'photo-calendar-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Generates the native project from a copy of the sources, and returns the project's directory. */
export function generateNativeProject(platform: PhonePlatform): string {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runCommand(['expo', 'prebuild', '--no-install', '--platform', platform], directory);
  return path.join(directory, platform);
}

/** Returns the Expo modules and React Native libraries that autolinking adds to the native project. */
export function listLinkedLibraries(platform: PhonePlatform): LinkedLibrary[] {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(runCommand(['expo-modules-autolinking', command, '--platform', platformName, '--json']));
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  };
  const { dependencies } = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  };
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
