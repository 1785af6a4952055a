import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface SourceFile {
  /** Relative to android/app/src. */
  relativePath: string;
  content: string;
}

export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (config, { relativePath, content }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return modConfig;
    },
  ]);
