import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/** expo-sharing has no option for the display name of its iOS extension, which defaults to the target's name. */
export const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const properties = plist.parse(await readFile(filePath, 'utf8')) as object;
      await writeFile(filePath, plist.build({ ...properties, CFBundleDisplayName: config.name }));
      return modConfig;
    },
  ]);
